package check_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

const thirtyDays = 30 * 24 * time.Hour

// platformDataSources select, by table, the rows that hold catalog data of platform $1.
var platformDataSources = []string{
	"listings WHERE platform = $1 AND (edition IS NOT NULL OR baseline IS NOT NULL)",
	"artist_platforms WHERE platform = $1 AND scanned_editions IS NOT NULL",
	"alerts WHERE platform = $1 AND evidence::text LIKE '%Remastered%'",
	"listing_events JOIN listings ON listings.id = listing_id WHERE platform = $1 AND changes IS NOT NULL",
	"move_platforms WHERE platform = $1 AND (new_edition IS NOT NULL OR old_date <> '')",
}

// newFixtureWithPlatformData has one row of Spotify and one of YouTube Music in each of platformDataSources.
func newFixtureWithPlatformData(t *testing.T) *checktest.Fixture {
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformYouTubeMusic)
	startMove(t, f, release)
	f.Apply(fakeplatform.ScenarioTitleChange, fakeplatform.AllPlatforms, release)
	f.Apply(fakeplatform.ScenarioMoveMatch, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)
	return f
}

func TestPruneOldData_KeepsRecentYouTubeData(t *testing.T) {
	t.Parallel()
	f := newFixtureWithPlatformData(t)
	dismissAlerts(t, f)
	f.Clock.Advance(28 * 24 * time.Hour)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	for _, source := range platformDataSources {
		assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, source, "youtube_music"), source)
	}
}

func TestPruneOldData_KeepsOldEditionIDsOfActiveMove(t *testing.T) {
	t.Parallel()
	f := newFixtureWithPlatformData(t)
	f.Clock.Advance(thirtyDays)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, "move_platforms WHERE platform = 'youtube_music' AND old_edition_ids IS NOT NULL"))
}

func TestPruneOldData_RemovesOnlyYouTubeDataAfterThirtyDaysWithoutRefresh(t *testing.T) {
	t.Parallel()
	f := newFixtureWithPlatformData(t)
	f.Clock.Advance(thirtyDays)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	for _, source := range platformDataSources {
		assert.Equal(t, 0, storetest.CountRows(t, f.DatabaseURL, source, "youtube_music"), source)
		assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, source, "spotify"), source)
	}
}

func TestPruneOldData_KeepsEvidenceThatChecksRefresh(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformYouTubeMusic)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformYouTubeMusic, release)
	f.Apply(fakeplatform.ScenarioWrongCredit, model.PlatformYouTubeMusic, release)
	f.RunChecks(1)
	f.Clock.Advance(thirtyDays)
	f.RunChecks(1)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	assert.Equal(t, []bool{false, false}, lo.Map(f.ListAlerts(), func(alert model.Alert, _ int) bool { return alert.Evidence.IsExpired }))
}

func TestPruneOldData_ExpiredTakedownStillResolves(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformYouTubeMusic)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformYouTubeMusic, release)
	f.RunChecks(2)
	f.Clock.Advance(thirtyDays)
	require.NoError(t, f.Checks.PruneOldData(t.Context()))
	f.RunChecks(1)
	require.True(t, f.ListAlerts()[0].Evidence.IsExpired)

	f.Apply(fakeplatform.ScenarioRestore, model.PlatformYouTubeMusic, release)
	f.RunChecks(1)

	alerts := f.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, model.AlertResolved, alerts[0].State)
}

func TestPruneOldData_DeletesChecksAfterAWeek(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Clock.Advance(7 * 24 * time.Hour)
	f.RunChecks(1)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	assert.Equal(t, 1, f.CountChecks())
}
