package check_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

func TestRequestReleaseCheck_FiftySimultaneousRequestsCreateOneRecord(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)

	requestErrors := lo.Compact(parallel.Times(50, func(int) error {
		_, err := f.Checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, release.ID)
		return err
	}))

	require.Equal(t, 1, f.CountChecks())
	require.Len(t, requestErrors, 49)
	var runningError *check.RunningError
	require.ErrorAs(t, requestErrors[0], &runningError)
	assert.Equal(t, f.ListUnfinishedChecks()[0].ID, runningError.Check.ID)
}

func TestRequestReleaseCheck_RefusesWithinCooldown(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)
	requestCheck(t, f, release)
	runQueuedJobs(t, f)
	f.Clock.Advance(5 * time.Minute)

	_, err := f.Checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, release.ID)

	var cooldownError *check.CooldownError
	require.ErrorAs(t, err, &cooldownError)
	assert.Equal(t, 10*time.Minute, cooldownError.NextAllowedAt.Sub(f.Now()))
	assert.Equal(t, 1, f.CountChecks())
}

func TestRequestReleaseCheck_AllowsAnotherCheck(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		fault fakeplatform.Fault
		delay time.Duration
	}{
		"after the cooldown":   {fakeplatform.FaultNone, 15 * time.Minute},
		"after a failed check": {fakeplatform.FaultServerError, time.Second},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := checktest.NewFixture(t)
			release := f.AddRelease(1)
			f.Platforms.SetFault(fakeplatform.AllPlatforms, testCase.fault)
			requestCheck(t, f, release)
			runQueuedJobs(t, f)
			f.Clock.Advance(testCase.delay)

			requestCheck(t, f, release)

			assert.Equal(t, 2, f.CountChecks())
		})
	}
}

func TestRequestReleaseCheck_ChecksOnlyThatRelease(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release, otherRelease := f.AddRelease(1), f.AddRelease(2)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Equal(t, 8, f.GetCoverage(release).LiveCount)
	assert.Equal(t, 0, f.GetCoverage(otherRelease).LiveCount)
}

func TestRequestReleaseCheck_WorksWithMonitoringOff(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)
	turnMonitoringOff(f)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Equal(t, 8, f.GetCoverage(release).LiveCount)
}

func TestRequestReleaseCheck_HidesAnotherAccountsRelease(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	otherRelease := f.WithNewAccount("Other Artist").AddRelease(1)

	_, err := f.Checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, otherRelease.ID)

	assert.ErrorIs(t, err, model.ErrNotFound)
}

func TestRequestReleaseCheck_LimitsEachReleaseSeparately(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	requestCheck(t, f, f.AddRelease(1))

	requestCheck(t, f, f.AddRelease(2))

	assert.Equal(t, 2, f.CountChecks())
}

func TestRequestReleaseCheck_CooldownRunsFromNewestCheck(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	for range 2 {
		f.Clock.Advance(time.Hour)
		requestCheck(t, f, release)
		runQueuedJobs(t, f)
	}

	_, err := f.Checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, release.ID)

	assert.ErrorAs(t, err, new(*check.CooldownError))
}

func TestRequestReleaseCheck_AsksPlatformWithoutUPCsAboutOneRelease(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformYouTubeMusic)
	f.AddRelease(2)
	var request platform.Request
	runAfterNextObservation(f, model.PlatformYouTubeMusic, func(sentRequest platform.Request) { request = sentRequest })

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Len(t, request.Releases, 1)
}
