package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// minEverywherePlatformCount is the number of takedowns from which "everywhere" says more than "on one platform".
const minEverywherePlatformCount = 2

// GetLikelyCause returns the probable reason for the removal of removedReleaseIDs.
// releases is the artist's whole catalog with Listings on every platform.
func GetLikelyCause(artist model.Artist, releases []model.Release, removedReleaseIDs []string) model.LikelyCause {
	var isAnyReleaseAvailable, isRemovedReleaseAvailable, isRemovedEverywhere bool
	removedReleases := lo.Keyify(removedReleaseIDs)
	for _, release := range releases {
		listings := listCheckableListings(artist, release)
		isAvailable := isLikelyAvailable(listings)
		isAnyReleaseAvailable = isAnyReleaseAvailable || isAvailable
		if !lo.HasKey(removedReleases, release.ID) {
			continue
		}
		if isAvailable {
			isRemovedReleaseAvailable = true
		} else if lo.CountBy(listings, isRemoved) >= minEverywherePlatformCount {
			isRemovedEverywhere = true
		}
	}

	switch {
	case isRemovedEverywhere && !isAnyReleaseAvailable:
		return model.CauseDistributorAccount
	case isRemovedEverywhere:
		return model.CauseReleaseClaim
	case isRemovedReleaseAvailable:
		return model.CauseDelivery
	default:
		return model.CauseNone
	}
}

// isLikelyAvailable lets unconfirmed live states outnumber the removals, so that an outage does not change the cause.
func isLikelyAvailable(listings []model.Listing) bool {
	return slices.ContainsFunc(listings, isKnownToBeAvailable) || lo.CountBy(listings, isLive) > lo.CountBy(listings, isRemoved)
}

// isKnownToBeAvailable ignores a live state that the last lookup could not confirm.
func isKnownToBeAvailable(listing model.Listing) bool {
	return listing.UnknownReason == "" && (listing.State.IsLive() || listing.IsBlockedInMarket)
}

func isRemoved(listing model.Listing) bool {
	return listing.HasBeenLive() && listing.State == model.ListingMissing && !listing.IsBlockedInMarket
}
