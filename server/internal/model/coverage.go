package model

import "time"

// Coverage is where a release is live, as in "live on N of M".
type Coverage struct {
	// Listings has an entry for each monitored platform.
	Listings  []DisplayedListing
	LiveCount int
	// MonitoredCount leaves out the platforms marked as not delivered.
	MonitoredCount int
}

// DisplayedListing is a listing with the results of its GetDisplayState.
type DisplayedListing struct {
	Listing       *Listing
	State         ListingState
	UnknownReason UnknownReason
}

// GetCoverage returns what users see of the loaded listings at now.
func (release Release) GetCoverage(artist Artist, now time.Time) Coverage {
	coverage := Coverage{Listings: make([]DisplayedListing, 0, len(artist.MonitoredPlatforms))}
	isUpcoming := release.IsUpcoming(now)
	for index := range release.Listings {
		listing := &release.Listings[index]
		if !artist.IsMonitoredOn(listing.Platform) {
			continue
		}
		state, reason := listing.GetDisplayState(isUpcoming, now)
		coverage.Listings = append(coverage.Listings, DisplayedListing{Listing: listing, State: state, UnknownReason: reason})
		if state.IsLive() {
			coverage.LiveCount++
		}
		if state != ListingNotDelivered {
			coverage.MonitoredCount++
		}
	}
	return coverage
}
