package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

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
	simulator := simulateLookups(foundLookup, buildChangedLookup(setCredit("Mira Voss", otherProfile)))

	require.Len(t, simulator.alerts, 1)
	assert.Equal(t, model.Evidence{
		URL:             "https://example.test/old",
		FoundTitle:      "Undertow",
		FoundArtistName: "Mira Voss",
		FoundProfileURL: "https://example.test/other",
		ProfileURL:      "https://example.test/own",
		MatchedBy:       "upc",
	}, simulator.alerts[0].Evidence)
}

func TestApplyObservation_OnlyArtistCreditResolvesMisfiling(t *testing.T) {
	testCases := map[string]model.Lookup{
		"resolved misfiled_release": foundLookup,
		"open misfiled_release":     buildChangedLookup(setCredit("Harbor Lanterns")),
	}
	for expectedAlert, lookup := range testCases {
		t.Run(expectedAlert, func(t *testing.T) {
			simulator := simulateLookups(buildChangedLookup(setCredit("Harbor Lanterns", namesakeProfile)), lookup)

			assert.Equal(t, []string{expectedAlert}, simulator.describeAlerts())
		})
	}
}
