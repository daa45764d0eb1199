package check_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

func TestRunJob_RepeatedJobSendsNoRequest(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	finishedCheck := f.RunChecks(1)
	f.Platforms.ResetRequestCounts()

	require.NoError(t, f.Checks.RunJob(t.Context(), finishedCheck.ID, model.PlatformSpotify))

	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformSpotify])
	assert.Equal(t, finishedCheck, f.GetCheck(finishedCheck.ID))
}

func TestRunJob_OnlyTheFirstOfOverlappingAttemptsCommits(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	queuedCheck := requestCheck(t, f, release)
	runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) {
		f.Apply(fakeplatform.ScenarioRestore, model.PlatformSpotify, release)
		require.NoError(t, f.Checks.RunJob(t.Context(), queuedCheck.ID, model.PlatformSpotify))
	})

	runQueuedJobs(t, f)

	assert.Empty(t, f.ListAlerts())
	assert.Equal(t, model.CheckDone, f.GetCheck(queuedCheck.ID).State)
}

func TestRunJob_OverlappingChecksCountOneMiss(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	requestCheck(t, f, release)
	f.Clock.Advance(time.Second)
	f.RunCheckNow()
	f.Clock.Advance(time.Second)

	runQueuedJobs(t, f)

	assert.Equal(t, 1, f.GetListing(release, model.PlatformSpotify).Misses.MissCount)
}

func TestRunJob_StaleObservationDoesNotOverwriteNewerOne(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	requestCheck(t, f, release)
	runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) {
		f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
		f.RunChecks(2)
	})

	runQueuedJobs(t, f)

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.PlatformSpotify), f.GetOpenAlertKinds())
}

func TestRunJob_ObservesAgainWhenMarketChangesMeanwhile(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioMarketBlock, model.PlatformSpotify, release)
	requestCheck(t, f, release)
	runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) { setMarket(f, "DE") })

	runQueuedJobs(t, f)

	assert.Equal(t, model.ListingLive, f.GetListing(release, model.PlatformSpotify).State)
}

func TestRunJob_IgnoresScanOfProfileRemovedMeanwhile(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, release)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) { f.SetProfiles(model.PlatformSpotify) })

	runQueuedJobs(t, f)

	assert.Empty(t, f.ListAlerts())
	assert.Zero(t, countStoredScans(t, f))
}

func TestRunJob_PlatformWithoutClientIsNotConfigured(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformPandora)
	delete(f.Clients, model.PlatformPandora)

	f.RunChecks(1)

	state, reason := f.GetListing(release, model.PlatformPandora).GetDisplayState(false, f.Now())
	assert.Equal(t, model.ListingUnknown, state)
	assert.Equal(t, model.ReasonNotConfigured, reason)
}

func TestRunJob_SendsNoRequestAfterDeletionWasRequested(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	f.AddRelease(1)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	require.NoError(t, f.Store.SetDeletionRequestTime(t.Context(), f.Artist.AccountID, new(f.Now())))

	runQueuedJobs(t, f)

	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformSpotify])
	assert.Empty(t, f.ListUnfinishedChecks())
}

func TestRunJob_SendsNoRequestToPlatformTurnedOffWhileQueued(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	requestCheck(t, f, f.AddRelease(1))
	f.SetMonitoredPlatforms(model.PlatformDeezer)

	runQueuedJobs(t, f)

	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformSpotify])
}

func TestRunJob_FailsWhenCanceled(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	checkID := requestCheck(t, f, f.AddRelease(1)).ID
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, f.Checks.RunJob(ctx, checkID, model.PlatformSpotify), context.Canceled)
}
