package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

func (f *fixture) createCheck() contract.Check {
	return decodeBody[contract.Check](f.post("/releases/"+f.release.ID+"/checks", nil))
}

// runUserCheck starts the workers and returns the finished "Check now".
func (f *fixture) runUserCheck() contract.Check {
	checkID := f.createCheck().ID
	workerResult := make(chan error)
	go func() { workerResult <- f.dependencies.Checks.RunWorkers(f.t.Context()) }()
	f.t.Cleanup(func() { require.NoError(f.t, <-workerResult) })

	require.Eventually(f.t, func() bool {
		check, err := f.database.GetCheck(f.t.Context(), f.account.ID, checkID)
		return err == nil && check.FinishedAt != nil
	}, waitTimeout, pollInterval)
	return decodeBody[contract.Check](f.get("/checks/" + checkID))
}

func TestCreateCheck_QueuesCheckThatReleaseShows(t *testing.T) {
	f := newFixture(t)

	check := f.createCheck()

	assert.Equal(t, model.CheckQueued, check.State)
	assert.Equal(t, &check, f.getRelease().LastUserCheck)
}

func TestCreateCheck_ReturnsRunningCheckInConflict(t *testing.T) {
	f := newFixture(t)
	running := f.createCheck()

	body := f.post("/releases/"+f.release.ID+"/checks", nil).assertError(409, "check_running")

	assert.Equal(t, &running, body.Check)
}

func TestCreateCheck_AfterFiveMinutesNamesNextTimeAndCreatesNoRecord(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runUserCheck()
	f.advanceClock(5 * time.Minute)

	result := f.post("/releases/"+f.release.ID+"/checks", nil)

	assert.Equal(t, new(startTime.Add(15*time.Minute)), result.assertError(429, "checked_recently").NextAllowedAt)
	assert.Equal(t, "600", result.Header().Get("Retry-After"))
	assert.Equal(t, 1, f.countRows("checks"))
}

func TestGetCheck_ShowsOutcomePerPlatform(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
	f.applyScenario(fakeplatform.ScenarioOutage, model.PlatformDeezer)

	check := f.runUserCheck()

	assert.Equal(t, model.CheckDone, check.State)
	assert.Equal(t, []contract.CheckPlatform{
		{Platform: "spotify", State: "done", FoundCount: 1},
		{Platform: "deezer", State: "failed", InconclusiveCount: 1, UnknownReason: new(model.ReasonUnavailable)},
	}, check.Platforms)
}
