package detection_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

var namesakeProfile = model.Profile{ID: "namesake", Name: "Harbor Lanterns", URL: "https://example.test/namesake"}

// adoptProfiles checks one release for each of lookups and returns the artist's profiles afterwards.
func adoptProfiles(artistPlatform model.ArtistPlatform, lookups ...model.Lookup) []model.Profile {
	s := newSimulator()
	s.state.ArtistPlatform, s.state.Releases = artistPlatform, nil
	input := s.buildNextInput(absentLookup)
	for index, lookup := range lookups {
		release := model.Release{ID: strconv.Itoa(index)}
		s.state.Releases = append(s.state.Releases, release)
		s.state.Listings[release.ID] = model.NewListing(release, model.PlatformSpotify)
		input.Observation.Lookups[release.ID] = lookup
	}
	return s.applyInput(input).ArtistPlatform.Profiles
}

func TestApplyObservation_AdoptsProfileWithArtistNameOnMostListings(t *testing.T) {
	collaboration := buildChangedLookup(setCredit("", otherProfile, artistProfile))
	namesake := buildChangedLookup(setCredit("", namesakeProfile))
	sharedChannel := buildChangedLookup(setCredit("", model.Profile{ID: "shared", Name: "Harbor Lanterns", IsShared: true}))
	testCases := map[string]struct {
		lookups  []model.Lookup
		expected []model.Profile
	}{
		"most listings":              {[]model.Lookup{namesake, foundLookup, foundLookup}, []model.Profile{artistProfile}},
		"half of the listings":       {[]model.Lookup{namesake, foundLookup}, nil},
		"constant collaborator":      {[]model.Lookup{collaboration, collaboration}, []model.Profile{artistProfile}},
		"shared channel":             {[]model.Lookup{sharedChannel}, nil},
		"most releases are absent":   {[]model.Lookup{foundLookup, absentLookup, absentLookup}, []model.Profile{artistProfile}},
		"most listings are not read": {[]model.Lookup{namesake, inconclusiveLookup, inconclusiveLookup}, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, adoptProfiles(model.ArtistPlatform{}, testCase.lookups...))
		})
	}
}

func TestApplyObservation_DoesNotAdoptProfileThatUserRemoved(t *testing.T) {
	assert.Empty(t, adoptProfiles(model.ArtistPlatform{IsProfileSetByUser: true}, foundLookup))
}

func TestApplyObservation_ReportsListingOnAnotherProfile(t *testing.T) {
	jointProfile := model.Profile{ID: "joint", Name: "Mira Voss & Harbor Lanterns"}
	creditOnTrack := func(edition *model.Edition) { edition.Tracks[0].ProfileIDs = []string{"own"} }
	matchByTitle := func(edition *model.Edition) { edition.MatchedBy = model.MatchedByTitle }
	testCases := map[string]struct {
		lookup         model.Lookup
		expectedAlerts []string
	}{
		"namesake":                   {buildChangedLookup(setCredit("Harbor Lanterns", namesakeProfile)), []string{"open misfiled_release"}},
		"namesake on the album only": {buildChangedLookup(setCredit("Harbor Lanterns", namesakeProfile), creditOnTrack), []string{"open misfiled_release"}},
		"unrelated artist":           {buildChangedLookup(setCredit("Mira Voss", otherProfile)), []string{"open misfiled_release"}},
		"Various Artists":            {buildChangedLookup(setCredit("Various Artists", sharedProfile)), nil},
		"no profile shown":           {buildChangedLookup(setCredit("Harbor Lanterns")), nil},
		"joint profile":              {buildChangedLookup(setCredit(jointProfile.Name, jointProfile)), nil},
		"credited on a track":        {buildChangedLookup(setCredit("Mira Voss", otherProfile), creditOnTrack), nil},
		"only first credit shown":    {buildChangedLookup(setCredit("Mira Voss", otherProfile), matchByTitle), nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedAlerts, simulateLookups(testCase.lookup).describeAlerts())
		})
	}
}

func TestApplyObservation_MisfiledReleaseIsOneAlertWithBothProfiles(t *testing.T) {
	s := simulateLookups(foundLookup, buildChangedLookup(setCredit("Mira Voss", otherProfile)))

	assert.Equal(t, []string{"open misfiled_release"}, s.describeAlerts())
	assert.Equal(t, "https://example.test/own", s.alerts[0].Evidence.ProfileURL)
	assert.Equal(t, "https://example.test/other", s.alerts[0].Evidence.FoundProfileURL)
}

func TestApplyObservation_ListingWithoutCreditsDoesNotResolveMisfiling(t *testing.T) {
	s := simulateLookups(buildChangedLookup(setCredit("Harbor Lanterns", namesakeProfile)), buildChangedLookup(setCredit("Harbor Lanterns")))

	assert.Equal(t, []string{"open misfiled_release"}, s.describeAlerts())
}
