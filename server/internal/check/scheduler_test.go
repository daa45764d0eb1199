package check_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

func createDueArtists(t testing.TB, f *checktest.Fixture, artistCount int) {
	for index := range artistCount {
		artist := model.NewArtist(f.Artist.AccountID, fmt.Sprintf("Artist %d", index))
		artist.NextCheckAt = new(f.Now())
		require.NoError(t, f.Store.CreateArtist(t.Context(), &artist))
	}
}

func TestQueueDueChecks_TakedownRightAfterCheckAlertsWithin75Minutes(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)

	for range 75 {
		f.Clock.Advance(time.Minute)
		runDueChecks(t, f)
	}

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.AllPlatforms...), f.GetOpenAlertKinds())
	assert.Equal(t, 3, f.CountChecks())
}

func TestQueueDueChecks_SpreadsNextChecksAroundTheInterval(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	createDueArtists(t, f, 30)

	require.NoError(t, f.Checks.QueueDueChecks(t.Context()))

	artists, err := f.Store.ListArtists(t.Context(), f.Artist.AccountID)
	require.NoError(t, err)
	delays := lo.Map(artists, func(artist model.Artist, _ int) time.Duration { return artist.NextCheckAt.Sub(f.Now()) })
	assert.GreaterOrEqual(t, lo.Min(delays), 57*time.Minute)
	assert.LessOrEqual(t, lo.Max(delays), 63*time.Minute)
	assert.Greater(t, lo.Max(delays)-lo.Min(delays), time.Minute)
}

func TestQueueDueChecks_ConfirmationCoversOnlyFirstMisses(t *testing.T) {
	t.Parallel()
	for _, scenario := range []fakeplatform.Scenario{fakeplatform.ScenarioTakedown, fakeplatform.ScenarioTrackUnplayable} {
		t.Run(string(scenario), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
			f.AddRelease(2)
			f.Apply(scenario, model.PlatformSpotify, release)
			f.RunChecks(1)
			f.Clock.Advance(10 * time.Minute)
			var request platform.Request
			runAfterNextObservation(f, model.PlatformSpotify, func(sentRequest platform.Request) { request = sentRequest })

			confirmation := queueDueCheck(t, f)
			runQueuedJobs(t, f)

			assert.Len(t, confirmation.Platforms, 1)
			assert.Len(t, request.Releases, 1)
			assert.False(t, request.ScanProfile)
			assert.Len(t, f.ListAlerts(), 1)
		})
	}
}

func TestQueueDueChecks_ConfirmationWaitsForItsDelay(t *testing.T) {
	t.Parallel()
	f := newFixtureWithFirstMiss(t)
	f.Clock.Advance(9 * time.Minute)

	require.NoError(t, f.Checks.QueueDueChecks(t.Context()))

	assert.Empty(t, f.ListUnfinishedChecks())
}

func TestQueueDueChecks_SkipsConfirmationOfMissThatEnded(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioRestore, model.PlatformSpotify, release)
	requestCheck(t, f, release)
	runQueuedJobs(t, f)
	f.Clock.Advance(10 * time.Minute)

	require.NoError(t, f.Checks.QueueDueChecks(t.Context()))

	assert.Empty(t, f.ListUnfinishedChecks())
	assert.Nil(t, f.GetArtistSummary().ConfirmationAt)
}

func TestQueueDueChecks_FollowsPlanAndSettings(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		statement          string
		expectedCheckCount int
	}{
		"past due":       {"UPDATE accounts SET plan_status = 'past_due'", 1},
		"running trial":  {"UPDATE accounts SET plan_status = 'trial', trial_ends_at = now() + interval '1 day'", 1},
		"ended trial":    {"UPDATE accounts SET plan_status = 'trial', trial_ends_at = now() - interval '1 day'", 0},
		"canceled plan":  {"UPDATE accounts SET plan_status = 'canceled'", 0},
		"canceled trial": {"UPDATE accounts SET plan_status = 'canceled', trial_ends_at = now() + interval '1 day'", 0},
		"no plan":        {"UPDATE accounts SET plan_status = 'none'", 0},
		"deletion":       {"UPDATE accounts SET deletion_requested_at = now()", 0},
		"monitoring off": {"UPDATE artists SET monitoring_on = false", 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := checktest.NewFixture(t)
			createDueArtists(t, f, 1)
			storetest.ExecuteSQL(t, f.DatabaseURL, testCase.statement)
			storetest.CreateAccount(t, f.Store, "active@example.test")

			require.NoError(t, f.Checks.QueueDueChecks(t.Context()))

			assert.Len(t, f.ListUnfinishedChecks(), testCase.expectedCheckCount)
		})
	}
}

func TestQueueDueChecks_TwoSchedulersQueueEachArtistOnce(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	createDueArtists(t, f, 70)

	schedulerErrors := parallel.Times(2, func(int) error { return f.Checks.QueueDueChecks(t.Context()) })

	require.NoError(t, errors.Join(schedulerErrors...))
	artistIDs := lo.Map(f.ListUnfinishedChecks(), func(queuedCheck model.Check, _ int) string { return queuedCheck.ArtistID })
	assert.Len(t, artistIDs, 70)
	assert.Empty(t, lo.FindDuplicates(artistIDs))
}

func TestQueueDueChecks_ConfirmationHasItsOwnQueue(t *testing.T) {
	t.Parallel()
	f := newFixtureWithFirstMiss(t)
	f.Clock.Advance(10 * time.Minute)

	queueDueCheck(t, f)

	assert.Len(t, listPendingTasks(t, f, "check:confirmation:spotify"), 1)
}

func TestQueueDueChecks_ConfirmsMissOfArtistWithoutNextCheck(t *testing.T) {
	t.Parallel()
	f := newFixtureWithFirstMiss(t)
	storetest.ExecuteSQL(t, f.DatabaseURL, "UPDATE artists SET next_check_at = NULL")
	f.Clock.Advance(10 * time.Minute)

	assert.True(t, queueDueCheck(t, f).IsConfirmation)
}

func TestQueueDueChecks_SkipsLockedArtist(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Clock.Advance(2 * time.Hour)

	f.RunLocked(func(ctx context.Context, _ *store.Store, _ model.Artist) error { return f.Checks.QueueDueChecks(ctx) })

	assert.Empty(t, f.ListUnfinishedChecks())
}

func TestRunScheduler_EndsTimedOutCheck(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	checkID := requestCheck(t, f, f.AddRelease(1)).ID
	f.Clock.Advance(4 * time.Minute)

	startScheduler(t, f)

	f.WaitUntil(func() bool { return f.GetCheck(checkID).State == model.CheckFailed })
}

func TestRunScheduler_PrunesOldChecks(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	turnMonitoringOff(f)
	f.Clock.Advance(thirtyDays)

	startScheduler(t, f)

	f.WaitUntil(func() bool { return f.CountChecks() == 0 })
}
