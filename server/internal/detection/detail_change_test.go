package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_ReportsChangedField(t *testing.T) {
	testCases := []struct {
		change           editionChange
		expectedChange   model.FieldChange
		expectedSeverity model.Severity
	}{
		{setTitle("Undertow II - EP"), model.FieldChange{Field: "title", Before: "Undertow", After: "Undertow II"}, "medium"},
		{setDate("2024-03-22"), model.FieldChange{Field: "date", Before: "2024-03-15", After: "2024-03-22"}, "medium"},
		{setCredit("Harbour Lanterns"), model.FieldChange{Field: "artistName", Before: "Harbor Lanterns", After: "Harbour Lanterns"}, "low"},
		{removeLastTrack, model.FieldChange{Field: "trackCount", Before: "3", After: "2"}, "low"},
		{setPlayability(0, model.PlaybackRestricted), model.FieldChange{Field: "playback", Before: "0", After: "1"}, "low"},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.expectedChange.Field), func(t *testing.T) {
			simulator := simulateLookups(foundLookup, buildChangedLookup(testCase.change))

			require.Len(t, simulator.alerts, 1)
			assert.Equal(t, []model.FieldChange{testCase.expectedChange}, simulator.alerts[0].Evidence.Changes)
			assert.Equal(t, testCase.expectedSeverity, simulator.alerts[0].Severity)
			assert.Equal(t, model.ListingChanged, simulator.getListing().State)
		})
	}
}

func TestApplyObservation_IgnoresDifferenceInPresentation(t *testing.T) {
	testCases := map[string][2]editionChange{
		"Unicode form":          {setTitle("Caf\u00e9"), setTitle("Cafe\u0301")},
		"whitespace":            {setTitle("Low Tide"), setTitle(" Low\u00a0 Tide")},
		"store suffix":          {setTitle("Undertow"), setTitle("Undertow - Single")},
		"date precision":        {setDate("2024-03-15"), setDate("2024")},
		"order of artist names": {setCredit("Harbor Lanterns, Mira Voss"), setCredit("Mira Voss & Harbor Lanterns")},
		"omitted title":         {setTitle("Undertow"), setTitle("")},
		"omitted date":          {setDate("2024-03-15"), setDate("")},
		"omitted artist name":   {setCredit("Harbor Lanterns"), setCredit("")},
		"omitted tracks":        {setID("old"), setTracks()},
		"replaced ID":           {setID("old"), setID("replacement")},
	}
	for name, changes := range testCases {
		t.Run(name, func(t *testing.T) {
			first, second := buildChangedLookup(changes[0]), buildChangedLookup(changes[1])

			assert.Empty(t, simulateLookups(first, second).alerts)
			assert.Empty(t, simulateLookups(second, first).alerts)
		})
	}
}

func TestApplyObservation_FurtherChangeJoinsOpenAlertAndNotifiesAgain(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(removeLastTrack))
	simulator.alerts[0].ReadAt = &startTime

	simulator.applyLookups(buildChangedLookup(removeLastTrack, setTitle("Undertow II")))

	require.Len(t, simulator.alerts, 1)
	assert.Len(t, simulator.alerts[0].Evidence.Changes, 2)
	assert.Equal(t, model.SeverityMedium, simulator.alerts[0].Severity)
	assert.Equal(t, new("check-3"), simulator.alerts[0].RaisedByCheckID)
	assert.Nil(t, simulator.alerts[0].ReadAt)
}

func TestApplyObservation_OnlyReturnToBaselineResolvesDetailChange(t *testing.T) {
	testCases := map[model.ReleaseDate]string{"2024-03-15": "resolved details_changed", "2024-03-22": "open details_changed", "": "open details_changed"}
	for date, expectedAlert := range testCases {
		t.Run(string(date), func(t *testing.T) {
			simulator := simulateLookups(foundLookup, buildChangedLookup(setDate("2024-03-22")))

			simulator.applyLookups(buildChangedLookup(setDate(date)))

			assert.Equal(t, []string{expectedAlert}, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_OmittedFieldDoesNotResolveItsChange(t *testing.T) {
	testCases := map[string][2]editionChange{
		"title":       {setTitle("Undertow II"), setTitle("")},
		"artist name": {setCredit("Lanterns"), setCredit("")},
		"track count": {removeLastTrack, setTracks()},
	}
	for name, changes := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := simulateLookups(foundLookup, buildChangedLookup(changes[0]), buildChangedLookup(changes[1]))

			assert.Equal(t, []string{"open details_changed"}, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_FieldsThatReplacementOmitsAreNoChange(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(setID("replacement"), setTitle(""), setCredit(""), setTracks()))

	assert.Empty(t, simulator.alerts)
}

func TestApplyObservation_PartlyRevertedChangeUpdatesAlertWithoutNotifying(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(removeLastTrack, setTitle("Undertow II")))

	simulator.applyLookups(buildChangedLookup(removeLastTrack))

	assert.Equal(t, model.FieldTrackCount, simulator.alerts[0].Evidence.Field)
	assert.Equal(t, new("check-2"), simulator.alerts[0].RaisedByCheckID)
}

func TestApplyObservation_AlertFollowsNewURLOfListing(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(removeLastTrack))

	simulator.applyLookups(buildChangedLookup(removeLastTrack, func(edition *model.Edition) { edition.URL = "https://example.test/new" }))

	assert.Equal(t, "https://example.test/new", simulator.alerts[0].Evidence.URL)
}

func TestApplyObservation_ReplacementInheritsNoOmittedField(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(setID("replacement"), setDate("")))

	assert.Empty(t, simulator.getListing().Edition.Date)
}
