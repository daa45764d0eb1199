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
	"stillspin.app/server/internal/moves"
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

func TestPruneOldData_RemovesOnlyYouTubeDataAfterThirtyDaysWithoutRefresh(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	request := moves.Request{ReleaseID: release.ID, Reason: model.MoveDistributorSwitch, NewDistributorID: "amuse", ExpectedDate: "2030-01-01"}
	_, err := moves.NewService(f.Store, f.Events, f.Now).Start(t.Context(), f.Artist.AccountID, request)
	require.NoError(t, err)
	f.Apply(fakeplatform.ScenarioTitleChange, fakeplatform.AllPlatforms, release)
	f.Apply(fakeplatform.ScenarioMoveMatch, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)
	f.Clock.Advance(thirtyDays)
	for _, source := range platformDataSources {
		require.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, source, "youtube_music"), source)
	}

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	for _, source := range platformDataSources {
		assert.Equal(t, 0, storetest.CountRows(t, f.DatabaseURL, source, "youtube_music"), source)
		assert.Equal(t, 1, storetest.CountRows(t, f.DatabaseURL, source, "spotify"), source)
	}
}

func TestPruneOldData_KeepsEvidenceThatChecksRefresh(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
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
	f, release := checktest.NewLiveFixture(t)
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
	f, _ := checktest.NewLiveFixture(t)
	f.Clock.Advance(7 * 24 * time.Hour)
	f.RunChecks(1)

	require.NoError(t, f.Checks.PruneOldData(t.Context()))

	assert.Equal(t, 1, f.CountChecks())
}
