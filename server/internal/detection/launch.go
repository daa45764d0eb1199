package detection

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// permanentReasons describe a platform that no later check can answer for without a change of settings.
var permanentReasons = []model.UnknownReason{model.ReasonNotConfigured, model.ReasonProfileRequired, model.ReasonMarketUnsupported}

// LaunchResult is what release day brought for an artist.
type LaunchResult struct {
	Alerts AlertChanges
	// LaunchedReleaseIDs are now live everywhere that they are expected.
	LaunchedReleaseIDs []string
}

// EvaluateLaunches raises a no-show alert wherever a new release is expected and still
// absent. releases is the artist's whole catalog with Listings on every platform.
func EvaluateLaunches(
	artist model.Artist, releases []model.Release, currentAlerts []model.Alert, checkID string, now time.Time,
) LaunchResult {
	var result LaunchResult
	var noShows findings
	for _, release := range releases {
		if !release.IsAwaitingLaunch || release.IsUpcoming(now) {
			continue
		}
		listings := listCheckableListings(artist, release)
		carryingPlatforms := listCarryingPlatforms(releases, release.ID)
		isFirstRelease := len(carryingPlatforms) == 0
		expectedListings := lo.Filter(listings, func(listing model.Listing, _ int) bool {
			return isFirstRelease || carryingPlatforms[listing.Platform]
		})
		if isLiveEverywhere(listings, expectedListings) {
			result.LaunchedReleaseIDs = append(result.LaunchedReleaseIDs, release.ID)
		}
		for _, listing := range listNoShows(release, expectedListings, isFirstRelease) {
			noShows.addPresent(newListingAlert(model.KindReleaseNoShow, listing))
		}
	}
	result.Alerts = reconcileAlerts(currentAlerts, noShows, checkID, now)
	return result
}

// isLiveEverywhere also requires most of all listings, because the artist's other releases can be on a single platform.
func isLiveEverywhere(listings, expectedListings []model.Listing) bool {
	return lo.EveryBy(expectedListings, isLive) && 2*lo.CountBy(listings, isLive) > len(listings)
}

func listNoShows(release model.Release, listings []model.Listing, isFirstRelease bool) []model.Listing {
	if !release.OriginalDate.HasDayPrecision() {
		return nil
	}
	absentListings := lo.Filter(listings, func(listing model.Listing, _ int) bool {
		return listing.State == model.ListingMissing && !listing.HasBeenLive() && !release.IsUpcoming(lo.FromPtr(listing.ObservedAt))
	})
	// Nothing shows where a first release was delivered, so only its absence everywhere
	// counts. A majority of answers is enough: one platform's outage must not hide it.
	isAbsentEverywhere := 2*len(absentListings) > len(listings) && !slices.ContainsFunc(listings, model.Listing.HasBeenLive)
	if isFirstRelease && !isAbsentEverywhere {
		return nil
	}
	return absentListings
}

// listCarryingPlatforms returns the platforms on which another of the artist's releases is live.
func listCarryingPlatforms(releases []model.Release, excludedReleaseID string) map[model.PlatformCode]bool {
	platforms := map[model.PlatformCode]bool{}
	for _, release := range releases {
		for _, listing := range release.Listings {
			if release.ID != excludedReleaseID && wasLive(listing) {
				platforms[listing.Platform] = true
			}
		}
	}
	return platforms
}

func listCheckableListings(artist model.Artist, release model.Release) []model.Listing {
	return lo.Filter(release.Listings, func(listing model.Listing, _ int) bool {
		return isMonitored(artist, listing) && !slices.Contains(permanentReasons, listing.UnknownReason)
	})
}

func isMonitored(artist model.Artist, listing model.Listing) bool {
	return artist.IsMonitoredOn(listing.Platform) && !listing.IsNotDelivered
}
