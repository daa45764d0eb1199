package check_test

import (
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func listPendingTasks(t *testing.T, f *checktest.Fixture, queue string) []*asynq.TaskInfo {
	tasks, err := asynq.NewInspectorFromRedisClient(f.Redis).ListPendingTasks(queue)
	require.NoError(t, err)
	return tasks
}

func TestRecoverChecks_LimitsAttemptsOfJob(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		attemptCount   int
		expectedReason model.UnknownReason
	}{
		"the fifth attempt calls the platform": {attemptCount: 4},
		"the sixth attempt is inconclusive":    {attemptCount: 5, expectedReason: model.ReasonUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t, model.PlatformDeezer)
			require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
			require.NoError(t, f.Redis.FlushAll(t.Context()).Err())
			storetest.ExecuteSQL(t, f.DatabaseURL, "UPDATE check_platforms SET attempt_count = $1", testCase.attemptCount)
			f.Clock.Advance(time.Minute)

			require.NoError(t, f.Checks.RecoverChecks(t.Context()))

			f.StartWorkers()
			f.WaitForChecks()
			assert.Equal(t, testCase.expectedReason, f.GetListing(release, model.PlatformDeezer).UnknownReason)
		})
	}
}

func TestRecoverChecks_RecordsTimeoutOnUncheckedListings(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Clock.Advance(2 * time.Hour)
	require.NoError(t, f.Checks.RunJob(t.Context(), queueDueCheck(t, f).ID, model.PlatformSpotify))
	f.Clock.Advance(61 * time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	assert.Equal(t, model.ReasonTimeout, f.GetListing(release, model.PlatformDeezer).UnknownReason)
	assert.Empty(t, f.GetListing(release, model.PlatformSpotify).UnknownReason)
}

func TestRecoverChecks_EnqueuesJobsAgainAfterRedisIsEmptied(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	require.NoError(t, f.Redis.FlushAll(t.Context()).Err())
	f.Clock.Advance(time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	f.StartWorkers()
	f.WaitForChecks()
	assert.Equal(t, 8, f.GetCoverage(release).LiveCount)
}

func TestRecoverChecks_EnqueuesJobOfDeadWorkerButNotJobsThatWait(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	userCheck := requestCheck(t, f, f.AddRelease(1))
	_, err := f.Store.StartCheckPlatform(t.Context(), userCheck.ID, model.PlatformSpotify, f.Now().Add(30*time.Second))
	require.NoError(t, err)
	f.Clock.Advance(time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	tasks := listPendingTasks(t, f, "check:user")
	require.Len(t, tasks, 9)
	assert.Equal(t, userCheck.ID+":spotify:1", tasks[8].ID)
}

func TestRecoverChecks_FinishesTimedOutCheckWithItsAlerts(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	userCheck := requestCheck(t, f, release)
	require.NoError(t, f.Checks.RunJob(t.Context(), userCheck.ID, model.PlatformSpotify))
	f.Clock.Advance(4 * time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	result := f.GetCheck(userCheck.ID)
	assert.Equal(t, model.CheckDone, result.State)
	assert.Equal(t, model.CheckDone, getPlatformResult(result, model.PlatformSpotify).State)
	assert.Equal(t, model.ReasonTimeout, getPlatformResult(result, model.PlatformDeezer).UnknownReason)
	assert.Equal(t, 1, f.CountNotifications())
}

func TestRecoverChecks_EnqueuesNeitherRunningNorFinishedJob(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	userCheck := requestCheck(t, f, f.AddRelease(1))
	require.NoError(t, f.Checks.RunJob(t.Context(), userCheck.ID, model.PlatformDeezer))
	f.Clock.Advance(time.Minute)
	_, err := f.Store.StartCheckPlatform(t.Context(), userCheck.ID, model.PlatformSpotify, f.Now().Add(30*time.Second))
	require.NoError(t, err)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	assert.Len(t, listPendingTasks(t, f, "check:user"), 8)
}

func TestRecoverChecks_GivesScheduledCheckAnHour(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	f.Clock.Advance(59 * time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	assert.Len(t, f.ListUnfinishedChecks(), 1)
}

func TestRecoverChecks_TimeoutMarksOnlyItsArtistAndPlatform(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	addOtherLiveAccount(f)
	f.SetMonitoredPlatforms(model.PlatformSpotify)
	f.Clock.Advance(time.Minute)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))
	f.Clock.Advance(61 * time.Minute)

	require.NoError(t, f.Checks.RecoverChecks(t.Context()))

	assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, "listings WHERE unknown_reason = 'timeout'"))
}
