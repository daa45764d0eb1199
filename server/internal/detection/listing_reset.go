package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// ResetPendingMisses returns listing without its unconfirmed misses, for a platform
// that is turned on again. Confirmed absences stay, as their alerts do.
func ResetPendingMisses(listing model.Listing) model.Listing {
	if listing.Misses.IsPending() {
		listing.Misses = model.MissStreak{}
		listing.UnknownReason = model.ReasonNotCheckedYet
	}
	listing.TrackMisses = lo.Map(listing.TrackMisses, func(miss model.TrackMiss, _ int) model.TrackMiss {
		if miss.IsPending() {
			miss.MissStreak = model.MissStreak{}
		}
		return miss
	})
	return listing
}

// ResetForNewMarket returns listing as unchecked, because a release that was never
// available in the new market has not been taken down there. Whatever has an alert
// stays until a check sees the problem end.
func ResetForNewMarket(listing model.Listing) model.Listing {
	if isRemoved(listing) {
		return listing
	}
	// Titles and dates differ between storefronts.
	if listing.State != model.ListingChanged {
		listing.Baseline = nil
	}
	listing.State, listing.UnknownReason = model.ListingUnknown, model.ReasonNotCheckedYet
	listing.LastSeenAt, listing.StaleAt = nil, nil
	listing.Misses = model.MissStreak{}
	listing.IsBlockedInMarket = false
	listing.TrackMisses = lo.Filter(listing.TrackMisses, func(miss model.TrackMiss, _ int) bool { return miss.IsConfirmed() })
	return listing
}
