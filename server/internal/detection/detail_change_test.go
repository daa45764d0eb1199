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
			s := simulateLookups(foundLookup, buildChangedLookup(testCase.change))

			require.Len(t, s.alerts, 1)
			assert.Equal(t, []model.FieldChange{testCase.expectedChange}, s.alerts[0].Evidence.Changes)
			assert.Equal(t, testCase.expectedSeverity, s.alerts[0].Severity)
			assert.Equal(t, model.ListingChanged, s.getListing().State)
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
	s := simulateLookups(foundLookup, buildChangedLookup(removeLastTrack))
	s.alerts[0].ReadAt = &startTime

	s.applyLookups(buildChangedLookup(removeLastTrack, setTitle("Undertow II")))

	require.Len(t, s.alerts, 1)
	assert.Len(t, s.alerts[0].Evidence.Changes, 2)
	assert.Equal(t, model.SeverityMedium, s.alerts[0].Severity)
	assert.Equal(t, new("check-3"), s.alerts[0].RaisedByCheckID)
	assert.Nil(t, s.alerts[0].ReadAt)
}

func TestApplyObservation_OnlyReturnToBaselineResolvesDetailChange(t *testing.T) {
	testCases := map[model.ReleaseDate]string{"2024-03-15": "resolved details_changed", "2024-03-22": "open details_changed", "": "open details_changed"}
	for date, expectedAlert := range testCases {
		t.Run(string(date), func(t *testing.T) {
			s := simulateLookups(foundLookup, buildChangedLookup(setDate("2024-03-22")))

			s.applyLookups(buildChangedLookup(setDate(date)))

			assert.Equal(t, []string{expectedAlert}, s.describeAlerts())
		})
	}
}

func TestAcceptDetailChange_MakesEveryChangedValueTheBaseline(t *testing.T) {
	s := simulateLookups(foundLookup, buildChangedLookup(
		setTitle("Undertow II"), setDate("2025"), setCredit("Lanterns"), removeLastTrack, setPlayability(0, model.PlaybackRestricted),
	))

	s.dismissAlerts()

	assert.Equal(t, model.ListingLive, s.getListing().State)
	assert.Equal(t, &model.Snapshot{Title: "Undertow II", Date: "2025", ArtistName: "Lanterns", TrackCount: 2, RestrictedTrackCount: 1}, s.getListing().Baseline)
}

func TestAcceptDetailChange_LaterChangeRaisesNewAlert(t *testing.T) {
	s := simulateLookups(foundLookup, buildChangedLookup(setTitle("Undertow II")))
	s.dismissAlerts()

	s.applyLookups(buildChangedLookup(setTitle("Undertow II")), buildChangedLookup(setTitle("Undertow III")))

	assert.Equal(t, []string{"dismissed details_changed", "open details_changed"}, s.describeAlerts())
	assert.Equal(t, []model.ListingEventType{"first_seen", "changed", "changed"}, s.eventTypes)
}
