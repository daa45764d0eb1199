package store_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

var (
	firstDetectionTime  = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)
	secondDetectionTime = firstDetectionTime.Add(time.Minute)
)

// alertGroupFixture holds two alerts of one group, which a test changes before it inserts them.
type alertGroupFixture struct {
	databaseURL               string
	database                  *store.Store
	artist                    model.Artist
	spotifyAlert, deezerAlert model.Alert
}

func newAlertGroupFixture(t *testing.T) *alertGroupFixture {
	t.Helper()
	t.Parallel()
	f := &alertGroupFixture{databaseURL: storetest.AcquireSchema(t)}
	f.database = storetest.OpenStore(t, f.databaseURL)
	account := storetest.CreateAccount(t, f.database, "owner@example.test")
	f.artist = storetest.CreateArtist(t, f.database, account.ID, "Harbor Lanterns")
	release := storetest.CreateRelease(t, f.database, f.artist.ID, "Undertow", 1)
	f.spotifyAlert = storetest.BuildTakedownAlert(release, model.PlatformSpotify, firstDetectionTime)
	f.deezerAlert = storetest.BuildTakedownAlert(release, model.PlatformDeezer, secondDetectionTime)
	f.deezerAlert.GroupID = f.spotifyAlert.GroupID
	return f
}

func (f *alertGroupFixture) insertAndRefresh(t *testing.T) model.AlertGroup {
	t.Helper()
	storetest.CreateAlerts(t, f.database, f.artist.AccountID, f.deezerAlert, f.spotifyAlert)
	group, err := f.database.GetAlertGroup(t.Context(), f.artist.AccountID, f.spotifyAlert.GroupID)
	require.NoError(t, err)
	return group
}

func closeTestAlert(alert *model.Alert, state model.AlertState) {
	alert.State, alert.ClosedAt = state, &secondDetectionTime
}

func TestRefreshAlertGroups_SummarizesAlerts(t *testing.T) {
	f := newAlertGroupFixture(t)
	f.spotifyAlert.Severity = model.SeverityLow

	group := f.insertAndRefresh(t)

	assert.Equal(t, 2, group.AlertCount)
	assert.Equal(t, 1, group.ReleaseCount)
	assert.Equal(t, []model.PlatformCode{"spotify", "deezer"}, group.Platforms)
	assert.Equal(t, model.SeverityHigh, group.Severity)
	assert.Equal(t, secondDetectionTime, group.DetectedAt.UTC())
}

func TestRefreshAlertGroups_DescribesOnlyOpenAlertsWhileAnyIsOpen(t *testing.T) {
	f := newAlertGroupFixture(t)
	closeTestAlert(&f.spotifyAlert, model.AlertResolved)

	group := f.insertAndRefresh(t)

	assert.Equal(t, model.AlertOpen, group.State)
	assert.Equal(t, []model.PlatformCode{"deezer"}, group.Platforms)
	assert.Equal(t, f.deezerAlert.ID, group.FirstAlert.ID)
}

func TestRefreshAlertGroups_IsResolvedOnlyWhenAllAlertsAre(t *testing.T) {
	for _, state := range []model.AlertState{model.AlertResolved, model.AlertDismissed} {
		t.Run(string(state), func(t *testing.T) {
			f := newAlertGroupFixture(t)
			closeTestAlert(&f.spotifyAlert, model.AlertResolved)
			closeTestAlert(&f.deezerAlert, state)

			assert.Equal(t, state, f.insertAndRefresh(t).State)
		})
	}
}

func TestRefreshAlertGroups_PrefersFirstAlertWhoseCauseContinues(t *testing.T) {
	f := newAlertGroupFixture(t)
	closeTestAlert(&f.spotifyAlert, model.AlertDismissed)
	closeTestAlert(&f.deezerAlert, model.AlertDismissed)
	f.spotifyAlert.CauseEndedAt = &secondDetectionTime

	assert.Equal(t, f.deezerAlert.ID, f.insertAndRefresh(t).FirstAlert.ID)
}

func TestRefreshAlertGroups_PrefersFirstAlertWithMostUnplayableTracks(t *testing.T) {
	f := newAlertGroupFixture(t)
	f.spotifyAlert.Kind, f.deezerAlert.Kind = model.KindTrackUnplayable, model.KindTrackUnplayable
	f.spotifyAlert.Evidence.Recordings = []model.Recording{{Title: "Riptide"}}
	f.deezerAlert.Evidence.Recordings = []model.Recording{{Title: "Riptide"}, {Title: "Landfall"}}

	assert.Equal(t, f.deezerAlert.ID, f.insertAndRefresh(t).FirstAlert.ID)
}

func TestRefreshAlertGroups_IsUnreadWhileAnyAlertIs(t *testing.T) {
	f := newAlertGroupFixture(t)
	f.spotifyAlert.ReadAt = &secondDetectionTime

	assert.Nil(t, f.insertAndRefresh(t).ReadAt)
}

func TestRefreshAlertGroups_AcceptsMoreIDsThanStatementParameters(t *testing.T) {
	f := newAlertGroupFixture(t)
	groupIDs := lo.Times(70_000, func(int) string { return model.NewID() })

	assert.NoError(t, f.database.RefreshAlertGroups(t.Context(), groupIDs))
}

func TestRefreshArtistAlertGroups_LeavesOutUnmonitoredPlatforms(t *testing.T) {
	f := newAlertGroupFixture(t)
	f.insertAndRefresh(t)
	f.artist.MonitoredPlatforms = []model.PlatformCode{model.PlatformDeezer}
	require.NoError(t, f.database.UpdateArtistSettings(t.Context(), f.artist))

	require.NoError(t, f.database.RefreshArtistAlertGroups(t.Context(), f.artist.ID))

	group, err := f.database.GetAlertGroup(t.Context(), f.artist.AccountID, f.deezerAlert.GroupID)
	require.NoError(t, err)
	assert.Equal(t, []model.PlatformCode{"deezer"}, group.Platforms)
}

func TestRefreshArtistAlertGroups_ClearsCountsAfterLastGroupIsDeleted(t *testing.T) {
	f := newAlertGroupFixture(t)
	f.insertAndRefresh(t)
	storetest.ExecuteSQL(t, f.databaseURL, "DELETE FROM alert_groups")

	require.NoError(t, f.database.RefreshArtistAlertGroups(t.Context(), f.artist.ID))

	summary, err := f.database.GetArtistSummary(t.Context(), f.artist.AccountID, f.artist.ID)
	require.NoError(t, err)
	assert.Zero(t, summary.OpenAlertCount)
}
