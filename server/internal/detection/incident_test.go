package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestIsPlatformIncident_NeedsMoreThanHalfAcrossFiveAccounts(t *testing.T) {
	testCases := map[string]struct {
		absentCount, accountCount int
		expected                  bool
	}{
		"more than half": {51, 5, true},
		"exactly half":   {50, 5, false},
		"four accounts":  {100, 4, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			total := model.AbsenceSample{CheckedListingCount: 100, AbsentListingCount: testCase.absentCount}

			assert.Equal(t, testCase.expected, detection.IsPlatformIncident(total, testCase.accountCount))
		})
	}
}

func TestSampleAbsences_CountsConclusiveLookupsOfPreviouslyLiveListings(t *testing.T) {
	listings := map[string]model.Listing{"found": liveListing, "absent": liveListing, "failed": liveListing, "removed": removedListing, "never": neverLiveListing}
	lookups := map[string]model.Lookup{"found": foundLookup, "absent": absentLookup, "failed": inconclusiveLookup, "removed": absentLookup, "never": absentLookup}

	sample := detection.SampleAbsences(listings, model.Observation{Lookups: lookups})

	assert.Equal(t, model.AbsenceSample{CheckedListingCount: 2, AbsentListingCount: 1}, sample)
}

func discardAbsences(lookup model.Lookup) model.Lookup {
	return detection.DiscardAbsences(model.Observation{Lookups: map[string]model.Lookup{releaseID: lookup}}).Lookups[releaseID]
}

func TestDiscardAbsences_MakesMissInconclusive(t *testing.T) {
	expected := model.Lookup{Outcome: "inconclusive", Failure: &model.Failure{Reason: "platform_incident"}}

	assert.Equal(t, expected, discardAbsences(absentLookup))
}

func TestDiscardAbsences_KeepsEditionWithIncompleteSearch(t *testing.T) {
	expected := model.Lookup{Outcome: "found", Edition: foundLookup.Edition, IsEditionSearchComplete: false}

	assert.Equal(t, expected, discardAbsences(foundLookup))
}

func TestDiscardAbsences_DoesNotResolveWrongCredit(t *testing.T) {
	simulator := newSimulator()
	simulator.scanEditions(buildForeignEdition())

	simulator.applyScan(*detection.DiscardAbsences(model.Observation{ProfileScan: &model.ProfileScan{}}).ProfileScan)

	assert.Equal(t, []string{"open foreign_release"}, simulator.describeAlerts())
}
