package check_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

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
