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

func TestDiscardAbsences_NeitherConfirmsMissNorResolvesWrongCredit(t *testing.T) {
	s := newSimulator()
	s.scanEditions(buildForeignEdition())
	s.applyLookups(absentLookup)
	input := s.buildNextInput(absentLookup)
	input.Observation.ProfileScan = &model.ProfileScan{}

	input.Observation = detection.DiscardAbsences(input.Observation)
	s.applyInput(input)

	assert.Equal(t, []string{"open foreign_release"}, s.describeAlerts())
}
