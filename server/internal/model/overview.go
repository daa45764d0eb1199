package model

import (
	"cmp"
	"slices"
	"time"
)

// Overview summarizes an artist's listings by release and by monitored platform.
type Overview struct {
	ReleaseCount          int
	LiveEverywhereCount   int
	MissingSomewhereCount int
	// TakenDownCount counts the releases that are missing where they used to be live.
	TakenDownCount int
	UpcomingCount  int
	Platforms      []PlatformOverview
}

// PlatformSummary is an artist's profile state and open alerts on one platform.
type PlatformSummary struct {
	Platform           PlatformCode
	HasProfile         bool
	ScanFailureReason  UnknownReason
	OpenAlertCount     int
	OpenHighAlertCount int
}

// PlatformOverview is one platform's part of an Overview.
type PlatformOverview struct {
	PlatformSummary
	// Status is grey instead of green while UnknownReason is set.
	Status       ArtistStatus
	LiveCount    int
	MissingCount int
	UnknownCount int
	// UnknownReason is set when any listing lacks a current, conclusive result.
	UnknownReason UnknownReason
}

// BuildOverview summarizes releases with their listings. platforms has an entry
// for each of the artist's monitored platforms, in their order.
func BuildOverview(account Account, artist ArtistSummary, platforms []PlatformSummary, releases []Release, now time.Time) Overview {
	overview := Overview{ReleaseCount: len(releases), Platforms: make([]PlatformOverview, len(platforms))}
	for index, summary := range platforms {
		overview.Platforms[index].PlatformSummary = summary
		if len(releases) == 0 {
			overview.Platforms[index].UnknownReason = ReasonNotCheckedYet
		}
	}
	for _, release := range releases {
		coverage := release.GetCoverage(artist.Artist, now)
		overview.addRelease(coverage, release.IsUpcoming(now))
		for _, displayed := range coverage.Listings {
			overview.Platforms[slices.Index(artist.MonitoredPlatforms, displayed.Listing.Platform)].addListing(displayed)
		}
	}
	for index := range overview.Platforms {
		overview.Platforms[index].setStatus(artist.IsMonitoring(account, now), artist.IsCheckOverdue(account, now))
	}
	return overview
}

func (overview *Overview) addRelease(coverage Coverage, isUpcoming bool) {
	isMissing := func(displayed DisplayedListing) bool { return displayed.State == ListingMissing }
	isTakenDown := func(displayed DisplayedListing) bool { return isMissing(displayed) && displayed.Listing.HasBeenLive() }
	switch {
	case isUpcoming:
		overview.UpcomingCount++
	case slices.ContainsFunc(coverage.Listings, isMissing):
		overview.MissingSomewhereCount++
	case coverage.LiveCount > 0 && coverage.LiveCount == coverage.MonitoredCount:
		overview.LiveEverywhereCount++
	}
	if slices.ContainsFunc(coverage.Listings, isTakenDown) {
		overview.TakenDownCount++
	}
}

func (platform *PlatformOverview) addListing(displayed DisplayedListing) {
	platform.UnknownReason = cmp.Or(platform.UnknownReason, displayed.UnknownReason)
	switch {
	case displayed.State.IsLive():
		platform.LiveCount++
	case displayed.State == ListingMissing:
		platform.MissingCount++
	case displayed.State == ListingUnknown:
		platform.UnknownCount++
	}
}

func (platform *PlatformOverview) setStatus(isMonitoring, isCheckOverdue bool) {
	if isCheckOverdue {
		platform.UnknownReason = cmp.Or(platform.UnknownReason, ReasonOverdue)
	}
	platform.Status = GetArtistStatus(isMonitoring, platform.OpenAlertCount, platform.OpenHighAlertCount)
	if platform.Status == StatusGreen && platform.UnknownReason != "" {
		platform.Status = StatusGrey
	}
}
