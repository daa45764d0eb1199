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
	simulator := newSimulator()
	simulator.state.ArtistPlatform, simulator.state.Releases = artistPlatform, nil
	input := simulator.buildNextInput(absentLookup)
	for index, lookup := range lookups {
		release := model.Release{ID: strconv.Itoa(index)}
		simulator.state.Releases = append(simulator.state.Releases, release)
		simulator.state.Listings[release.ID] = model.NewListing(release, model.PlatformSpotify)
		input.Observation.Lookups[release.ID] = lookup
	}
	return simulator.applyInput(input).ArtistPlatform.Profiles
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

func TestApplyObservation_CheckOfOneReleaseAdoptsNoProfile(t *testing.T) {
	simulator := newSimulator()
	simulator.state.ArtistPlatform.Profiles = nil
	input := simulator.buildNextInput(foundLookup)
	input.Check.RequestedBy = model.RequestedByUser

	assert.Empty(t, simulator.applyInput(input).ArtistPlatform.Profiles)
}
