package check_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
)

// requireCheckEvent fails the test unless the service that run receives publishes a check event.
func requireCheckEvent(t *testing.T, f *checktest.Fixture, run func(*check.Service) error) {
	recorder := eventstest.NewRecorder(t)
	f.Events = recorder.Bus
	require.NoError(t, run(createSecondService(f).Checks))
	recorder.WaitForEvent(t, f.Artist.AccountID, model.Event{Topic: model.TopicCheck, ArtistID: f.Artist.ID})
}

func TestStartArtistCheck_PublishesStart(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)

	requireCheckEvent(t, f, func(checks *check.Service) error { return checks.StartArtistCheck(t.Context(), f.Artist.ID) })
}

func TestQueueDueChecks_PublishesStart(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Clock.Advance(2 * time.Hour)

	requireCheckEvent(t, f, func(checks *check.Service) error { return checks.QueueDueChecks(t.Context()) })
}

func TestRunJob_PublishesEachPlatformOfUserCheck(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	checkID := requestCheck(t, f, f.AddRelease(1)).ID

	requireCheckEvent(t, f, func(checks *check.Service) error { return checks.RunJob(t.Context(), checkID, model.PlatformSpotify) })

	assert.Equal(t, model.CheckRunning, f.GetCheck(checkID).State)
}

func TestRunJob_PublishesEndOfScheduledCheck(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Clock.Advance(2 * time.Hour)
	checkID := queueDueCheck(t, f).ID

	requireCheckEvent(t, f, func(checks *check.Service) error { return checks.RunJob(t.Context(), checkID, model.PlatformSpotify) })
}

func TestRequestReleaseCheck_PublishesStart(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)

	requireCheckEvent(t, f, func(checks *check.Service) error {
		_, err := checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, f.AddRelease(1).ID)
		return err
	})
}

func TestSetNotDelivered_PublishesChange(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)

	requireCheckEvent(t, f, func(checks *check.Service) error {
		return checks.SetNotDelivered(t.Context(), f.Artist.AccountID, f.AddRelease(1).ID, model.PlatformPandora, true)
	})
}
