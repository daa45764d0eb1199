package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

// launchTime is when 2027-03-05 begins in the last time zone.
var launchTime = time.Date(2027, time.March, 5, 12, 0, 0, 0, time.UTC)

var (
	liveListing         = model.Listing{State: model.ListingLive, LastSeenAt: &startTime}
	unreachableListing  = model.Listing{State: model.ListingLive, LastSeenAt: &startTime, UnknownReason: model.ReasonTimeout}
	removedListing      = model.Listing{State: model.ListingMissing, LastSeenAt: &startTime, ObservedAt: &launchTime}
	blockedListing      = model.Listing{State: model.ListingMissing, LastSeenAt: &startTime, IsBlockedInMarket: true}
	neverLiveListing    = model.Listing{State: model.ListingMissing, ObservedAt: &launchTime}
	notDeliveredListing = model.Listing{State: model.ListingMissing, ObservedAt: &launchTime, IsNotDelivered: true}
	notRecheckedListing = model.Listing{State: model.ListingMissing, ObservedAt: &startTime}
	resetListing        = model.Listing{State: model.ListingUnknown, ObservedAt: &launchTime}
	unconfiguredListing = model.Listing{State: model.ListingUnknown, UnknownReason: model.ReasonNotConfigured}
)

// buildListedRelease returns a release with listings on Spotify, Apple Music and the following platforms.
func buildListedRelease(id string, listings []model.Listing) model.Release {
	release := model.Release{ID: id}
	for index, listing := range listings {
		listing.ReleaseID, listing.Platform = id, model.AllPlatforms[index]
		release.Listings = append(release.Listings, listing)
	}
	return release
}

func evaluateLaunch(listings, earlierListings []model.Listing, now time.Time) detection.LaunchResult {
	release := buildListedRelease(releaseID, listings)
	release.OriginalDate, release.IsAwaitingLaunch = "2027-03-05", true
	releases := []model.Release{release, buildListedRelease("earlier", earlierListings)}
	return detection.EvaluateLaunches(model.NewArtist("account", "Harbor Lanterns"), releases, nil, "check", now)
}

func TestEvaluateLaunches_RaisesNoShowWhereReleaseIsExpected(t *testing.T) {
	live, absent := liveListing, neverLiveListing
	testCases := map[string]struct {
		listings, earlierListings []model.Listing
		expectedPlatforms         []model.PlatformCode
	}{
		"platform carries other releases":  {[]model.Listing{live, absent}, []model.Listing{live, live}, []model.PlatformCode{"apple_music"}},
		"platform carries none":            {[]model.Listing{live, absent}, []model.Listing{live, absent}, nil},
		"taken down after it was live":     {[]model.Listing{live, removedListing}, []model.Listing{live, live}, nil},
		"reset by a change of market":      {[]model.Listing{live, resetListing}, []model.Listing{live, live}, nil},
		"marked as not delivered":          {[]model.Listing{live, notDeliveredListing}, []model.Listing{live, live}, nil},
		"not checked since the date began": {[]model.Listing{live, notRecheckedListing}, []model.Listing{live, live}, nil},
		"first release live somewhere":     {[]model.Listing{live, absent, absent}, nil, nil},
		"first release absent everywhere":  {[]model.Listing{absent, unconfiguredListing, unconfiguredListing}, nil, []model.PlatformCode{"spotify"}},
		"first release and one outage":     {[]model.Listing{absent, absent, notRecheckedListing}, nil, []model.PlatformCode{"spotify", "apple_music"}},
		"first release and few answers":    {[]model.Listing{absent, notRecheckedListing, notRecheckedListing}, nil, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var platforms []model.PlatformCode
			for _, alert := range evaluateLaunch(testCase.listings, testCase.earlierListings, launchTime).Alerts.Raised {
				platforms = append(platforms, alert.Platform)
			}

			assert.Equal(t, testCase.expectedPlatforms, platforms)
		})
	}
}

func TestEvaluateLaunches_LaunchesWhenLiveEverywhereAfterTheDateBegan(t *testing.T) {
	testCases := map[string]struct {
		secondListing model.Listing
		now           time.Time
		expectedIDs   []string
	}{
		"live everywhere":             {liveListing, launchTime, []string{releaseID}},
		"live wherever delivered":     {notDeliveredListing, launchTime, []string{releaseID}},
		"absent from one platform":    {neverLiveListing, launchTime, nil},
		"date not begun in last zone": {liveListing, launchTime.Add(-time.Second), nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			result := evaluateLaunch([]model.Listing{liveListing, testCase.secondListing}, nil, testCase.now)

			assert.Equal(t, testCase.expectedIDs, result.LaunchedReleaseIDs)
		})
	}
}

func TestEvaluateLaunches_DoesNotLaunchWhileMostPlatformsLackTheRelease(t *testing.T) {
	live, absent := liveListing, neverLiveListing
	testCases := map[string]struct {
		listings    []model.Listing
		expectedIDs []string
	}{
		"absent from one that carries nothing": {[]model.Listing{live, live, absent}, []string{releaseID}},
		"absent from the carrying platform":    {[]model.Listing{absent, live, live}, nil},
		"absent from most":                     {[]model.Listing{live, absent, absent}, nil},
		"most are unchecked":                   {[]model.Listing{live, resetListing, resetListing}, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			result := evaluateLaunch(testCase.listings, []model.Listing{live}, launchTime)

			assert.Equal(t, testCase.expectedIDs, result.LaunchedReleaseIDs)
		})
	}
}

func TestEvaluateLaunches_RaisesNoShowOnlyForAwaitedDayOnMonitoredPlatform(t *testing.T) {
	testCases := map[string]struct {
		date               model.ReleaseDate
		isAwaitingLaunch   bool
		monitoredPlatform  model.PlatformCode
		expectedAlertCount int
	}{
		"awaited day":             {"2027-03-05", true, "spotify", 1},
		"imported after its date": {"2027-03-05", false, "spotify", 0},
		"date without a day":      {"2027-03", true, "spotify", 0},
		"platform turned off":     {"2027-03-05", true, "deezer", 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			artist := model.Artist{MonitoredPlatforms: []model.PlatformCode{testCase.monitoredPlatform}}
			release := buildListedRelease(releaseID, []model.Listing{neverLiveListing})
			release.OriginalDate, release.IsAwaitingLaunch = testCase.date, testCase.isAwaitingLaunch

			result := detection.EvaluateLaunches(artist, []model.Release{release}, nil, "check", launchTime)

			assert.Len(t, result.Alerts.Raised, testCase.expectedAlertCount)
		})
	}
}

func TestEvaluateLaunches_ExpectsFirstReleaseOnEveryPlatform(t *testing.T) {
	result := evaluateLaunch([]model.Listing{liveListing, liveListing, neverLiveListing}, nil, launchTime)

	assert.Empty(t, result.LaunchedReleaseIDs)
}
