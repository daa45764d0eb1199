package check_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

const minimumInterval = 48 * time.Hour

type pacedClient struct {
	platform.Client
}

func (pacedClient) GetMinimumInterval(context.Context, int) time.Duration {
	return minimumInterval
}

func createPacedFixture(t *testing.T) (*checktest.Fixture, model.Release) {
	f, release := checktest.NewLiveFixture(t)
	f.Clients[model.PlatformYouTubeMusic] = pacedClient{Client: f.Clients[model.PlatformYouTubeMusic]}
	return f, release
}

// runScheduledCheckAfter returns the YouTube Music result of the check that is due after delay.
func runScheduledCheckAfter(t *testing.T, f *checktest.Fixture, delay time.Duration) model.CheckPlatform {
	f.Clock.Advance(delay)
	scheduledCheck := queueDueCheck(t, f)
	runQueuedJobs(t, f)
	return getPlatformResult(f.GetCheck(scheduledCheck.ID), model.PlatformYouTubeMusic)
}

func TestDeferral_SkipsPlatformWithoutFailure(t *testing.T) {
	t.Parallel()
	f, _ := createPacedFixture(t)
	f.Platforms.ResetRequestCounts()

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, model.CheckDone, result.State)
	assert.Equal(t, model.ReasonDeferred, result.UnknownReason)
	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformYouTubeMusic])
}

func TestDeferral_KeepsListingsFromGoingStale(t *testing.T) {
	t.Parallel()
	f, release := createPacedFixture(t)

	runScheduledCheckAfter(t, f, 20*time.Hour)
	runScheduledCheckAfter(t, f, 20*time.Hour)

	assert.Equal(t, 8, f.GetCoverage(release).LiveCount)
}

func TestDeferral_EndsAfterMinimumInterval(t *testing.T) {
	t.Parallel()
	f, _ := createPacedFixture(t)
	runScheduledCheckAfter(t, f, minimumInterval/2)

	result := runScheduledCheckAfter(t, f, minimumInterval/2)

	assert.Equal(t, 1, result.FoundCount)
}

func TestDeferral_DoesNotDelayFirstCheckOfNewRelease(t *testing.T) {
	t.Parallel()
	f, _ := createPacedFixture(t)
	f.AddRelease(2)

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, 2, result.FoundCount)
}

func TestDeferral_DoesNotApplyToUserCheckOrConfirmation(t *testing.T) {
	t.Parallel()
	f, release := createPacedFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformYouTubeMusic, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)
	runScheduledCheckAfter(t, f, 10*time.Minute)

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.PlatformYouTubeMusic), f.GetOpenAlertKinds())
}
