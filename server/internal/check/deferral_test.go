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
	"stillspin.app/server/internal/store/storetest"
)

const minimumInterval = 48 * time.Hour

type pacedClient struct {
	platform.Client
}

func (pacedClient) GetMinimumInterval(context.Context, int) time.Duration {
	return minimumInterval
}

func newPacedFixture(t *testing.T) (*checktest.Fixture, model.Release) {
	f, release := checktest.NewLiveFixture(t, model.PlatformYouTubeMusic)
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
	f, _ := newPacedFixture(t)
	f.Platforms.ResetRequestCounts()

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, model.CheckDone, result.State)
	assert.Equal(t, model.ReasonDeferred, result.UnknownReason)
	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformYouTubeMusic])
}

func TestDeferral_KeepsListingsFromGoingStale(t *testing.T) {
	t.Parallel()
	f, release := newPacedFixture(t)

	runScheduledCheckAfter(t, f, 20*time.Hour)
	runScheduledCheckAfter(t, f, 20*time.Hour)

	assert.Equal(t, 1, f.GetCoverage(release).LiveCount)
}

func TestDeferral_EndsAfterMinimumInterval(t *testing.T) {
	t.Parallel()
	f, _ := newPacedFixture(t)
	runScheduledCheckAfter(t, f, minimumInterval/2)

	result := runScheduledCheckAfter(t, f, minimumInterval/2)

	assert.Equal(t, 1, result.FoundCount)
}

func TestDeferral_DoesNotDelayFirstCheckOfNewRelease(t *testing.T) {
	t.Parallel()
	f, _ := newPacedFixture(t)
	f.AddRelease(2)

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, 2, result.FoundCount)
}

func TestDeferral_DoesNotApplyToUserCheckOrConfirmation(t *testing.T) {
	t.Parallel()
	f, release := newPacedFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformYouTubeMusic, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)
	runScheduledCheckAfter(t, f, 10*time.Minute)

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.PlatformYouTubeMusic), f.GetOpenAlertKinds())
}

func TestDeferral_DoesNotDelaySecondMiss(t *testing.T) {
	t.Parallel()
	f, release := newPacedFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformYouTubeMusic, release)
	f.RunChecks(1)

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, 1, result.AbsentCount)
}

func TestDeferral_LeavesStaleListingStale(t *testing.T) {
	t.Parallel()
	f, release := newPacedFixture(t)

	runScheduledCheckAfter(t, f, 26*time.Hour)

	assert.Zero(t, f.GetCoverage(release).LiveCount)
}

func TestDeferral_LetsListingGoStaleAfterFailedLookup(t *testing.T) {
	t.Parallel()
	f, release := newPacedFixture(t)
	f.Apply(fakeplatform.ScenarioOutage, model.PlatformYouTubeMusic, release)
	f.RunChecks(1)

	runScheduledCheckAfter(t, f, 20*time.Hour)
	runScheduledCheckAfter(t, f, 20*time.Hour)

	assert.Zero(t, f.GetCoverage(release).LiveCount)
}

func TestDeferral_PostponesStalenessOfOnlyItsArtistAndPlatform(t *testing.T) {
	t.Parallel()
	f, _ := newPacedFixture(t)
	f.WithNewAccount("Other Artist").AddRelease(100)
	staleAt := f.Now().Add(3 * time.Hour)
	storetest.ExecuteSQL(t, f.DatabaseURL, "UPDATE listings SET unknown_reason = '', stale_at = $1", staleAt)

	runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, "listings WHERE stale_at > $1", staleAt))
}

func TestDeferral_DoesNotDelayFirstScheduledCheck(t *testing.T) {
	t.Parallel()
	f, _ := newPacedFixture(t)
	storetest.ExecuteSQL(t, f.DatabaseURL, "UPDATE artist_platforms SET observed_at = NULL")

	result := runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.Equal(t, 1, result.FoundCount)
}

func TestDeferral_BesideUnconfiguredPlatformIsNoFailure(t *testing.T) {
	t.Parallel()
	f, _ := newPacedFixture(t)
	f.SetMonitoredPlatforms(model.PlatformYouTubeMusic, model.PlatformPandora)
	delete(f.Clients, model.PlatformPandora)

	runScheduledCheckAfter(t, f, 2*time.Hour)

	assert.False(t, f.GetArtistSummary().HasCheckFailed)
}
