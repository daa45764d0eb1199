package checktest

import (
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

var wholeList = store.PageRequest{Limit: 1000}

// GetArtistSummary returns the stored artist with its counts.
func (f *Fixture) GetArtistSummary() model.ArtistSummary {
	summary, err := f.Store.GetArtistSummary(f.t.Context(), f.Artist.AccountID, f.Artist.ID)
	require.NoError(f.t, err)
	return summary
}

// GetRelease returns the stored release with its tracks and listings.
func (f *Fixture) GetRelease(release model.Release) model.Release {
	stored, err := f.Store.GetRelease(f.t.Context(), f.Artist.AccountID, release.ID)
	require.NoError(f.t, err)
	return stored
}

// GetListing returns the release's stored listing on one platform.
func (f *Fixture) GetListing(release model.Release, code model.PlatformCode) model.Listing {
	return f.GetRelease(release).GetListing(code)
}

// GetCoverage returns the release's "live on N of M".
func (f *Fixture) GetCoverage(release model.Release) model.Coverage {
	return f.GetRelease(release).GetCoverage(f.Artist, f.Now())
}

// GetCheck returns the stored check with its platforms.
func (f *Fixture) GetCheck(checkID string) model.Check {
	stored, err := f.Store.GetCheck(f.t.Context(), f.Artist.AccountID, checkID)
	require.NoError(f.t, err)
	return stored
}

// ListUnfinishedChecks returns the queued and running checks of all accounts, without their platforms.
func (f *Fixture) ListUnfinishedChecks() []model.Check {
	return lo.FlatMap([]model.CheckRequester{model.RequestedBySchedule, model.RequestedByUser}, func(requester model.CheckRequester, _ int) []model.Check {
		checks, err := f.Store.ListUnfinishedChecks(f.t.Context(), requester, f.Now().Add(time.Second))
		require.NoError(f.t, err)
		return checks
	})
}

// ListAlerts returns the alerts that the user sees, in every state, oldest first.
func (f *Fixture) ListAlerts() []model.Alert {
	page, err := f.Store.ListAlerts(f.t.Context(), f.Artist, store.AlertFilter{}, wholeList)
	require.NoError(f.t, err)
	slices.Reverse(page.Items)
	return page.Items
}

// GetOpenAlertKinds returns the kinds of the open alerts on each platform that has one.
func (f *Fixture) GetOpenAlertKinds() map[model.PlatformCode][]model.AlertKind {
	alerts := lo.Filter(f.ListAlerts(), func(alert model.Alert, _ int) bool { return alert.State == model.AlertOpen })
	return lo.GroupByMap(alerts, func(alert model.Alert) (model.PlatformCode, model.AlertKind) { return alert.Platform, alert.Kind })
}

// ListAlertGroups returns the rows of the Alerts tab.
func (f *Fixture) ListAlertGroups() []model.AlertGroup {
	page, err := f.Store.ListAlertGroups(f.t.Context(), f.Artist.AccountID, store.AlertFilter{}, wholeList)
	require.NoError(f.t, err)
	return page.Items
}

// ListEventTypes returns a listing's history, oldest first.
func (f *Fixture) ListEventTypes(release model.Release, code model.PlatformCode) []model.ListingEventType {
	page, err := f.Store.ListListingEvents(f.t.Context(), f.Artist.AccountID, release.ID, code, wholeList)
	require.NoError(f.t, err)
	slices.Reverse(page.Items)
	return lo.Map(page.Items, func(event model.ListingEvent, _ int) model.ListingEventType { return event.Type })
}

// CountNotifications returns the number of emails that checks have queued for the artist.
func (f *Fixture) CountNotifications() int {
	return storetest.CountRows(f.t, f.DatabaseURL, "outbox_entries WHERE kind = 'check_email' AND artist_id = $1", f.Artist.ID)
}

// CountChecks returns the number of the artist's check records.
func (f *Fixture) CountChecks() int {
	return storetest.CountRows(f.t, f.DatabaseURL, "checks WHERE artist_id = $1", f.Artist.ID)
}
