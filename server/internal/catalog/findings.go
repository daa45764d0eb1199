package catalog

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// correction is a release before and after the user's change. Both have their Listings.
type correction struct {
	before, after model.Release
}

// discardFindings removes what checks concluded from the details that were wrong.
func (change correction) discardFindings(ctx context.Context, tx *store.Store, now time.Time) error {
	var newListings []model.Listing
	for _, previous := range change.before.Listings {
		if change.invalidatesListing(previous) {
			listing := model.NewListing(change.after, previous.Platform)
			listing.IsNotDelivered = previous.IsNotDelivered
			newListings = append(newListings, listing)
		}
	}
	if err := tx.ReplaceListings(ctx, change.after.ID, newListings); err != nil {
		return err
	}
	return tx.WithdrawAlerts(ctx, change.after.ArtistID, now, change.invalidatesAlert)
}

// invalidatesListing reports whether the listing may describe another release, whose
// absence or removal would otherwise become a takedown of this one.
func (change correction) invalidatesListing(listing model.Listing) bool {
	if change.before.UPC == change.after.UPC {
		return false
	}
	isMatchedByUPC := listing.Edition == nil || listing.Edition.MatchedBy == model.MatchedByUPC
	return isMatchedByUPC || !model.IsSameText(change.before.Title, change.after.Title)
}

func (change correction) invalidatesAlert(alert model.Alert) bool {
	if lo.FromPtr(alert.ReleaseID) != change.before.ID {
		return false
	}
	listing := change.before.GetListing(alert.Platform)
	switch {
	case change.invalidatesListing(listing):
		return true
	case alert.Kind == model.KindReleaseNoShow:
		return change.after.IsAwaitingLaunch && change.before.OriginalDate != change.after.OriginalDate
	case alert.Kind == model.KindTrackUnplayable:
		// The next check would otherwise announce that a removed track is playable again.
		return lo.NoneBy(change.after.Tracks, func(track model.Track) bool { return slices.Contains(listing.ListUnplayableTrackIDs(), track.ID) })
	default:
		return false
	}
}

// withdrawAlertsOnOwnReleases closes the foreign-release alerts about releases that are now
// in the catalog, which the next scan would otherwise report as gone from the profile.
// Whole groups are closed, because some platforms expose no UPC.
func withdrawAlertsOnOwnReleases(ctx context.Context, tx *store.Store, artistID string, releases []model.Release, now time.Time) error {
	alerts, err := tx.ListCurrentAlerts(ctx, artistID, model.AllPlatforms...)
	if err != nil {
		return err
	}
	releasesByUPC := lo.KeyBy(releases, func(release model.Release) model.UPC { return release.UPC })
	groupIDs := lo.FilterMap(alerts, func(alert model.Alert, _ int) (string, bool) {
		return alert.GroupID, alert.Kind == model.KindForeignRelease && lo.HasKey(releasesByUPC, alert.Evidence.FoundUPC)
	})
	return tx.WithdrawAlerts(ctx, artistID, now, func(alert model.Alert) bool { return slices.Contains(groupIDs, alert.GroupID) })
}
