package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestApplyObservation_FollowsTwoMissRule(t *testing.T) {
	found, absent, blocked, inconclusive := foundLookup, absentLookup, blockedLookup, inconclusiveLookup
	testCases := map[string]struct {
		lookups        []model.Lookup
		expectedState  model.ListingState
		expectedReason model.UnknownReason
		expectedAlerts []string
	}{
		"found":                       {[]model.Lookup{found}, "live", "", nil},
		"never live":                  {[]model.Lookup{absent, absent}, "missing", "", nil},
		"first miss":                  {[]model.Lookup{found, absent}, "unknown", "confirming", nil},
		"second miss":                 {[]model.Lookup{found, absent, absent}, "missing", "", []string{"open release_removed"}},
		"third miss":                  {[]model.Lookup{found, absent, absent, absent}, "missing", "", []string{"open release_removed"}},
		"hit between misses":          {[]model.Lookup{found, absent, found, absent}, "unknown", "confirming", nil},
		"inconclusive":                {[]model.Lookup{found, inconclusive, inconclusive}, "live", "timeout", nil},
		"inconclusive between misses": {[]model.Lookup{found, absent, inconclusive, absent}, "missing", "", []string{"open release_removed"}},
		"inconclusive after takedown": {[]model.Lookup{found, absent, absent, inconclusive}, "missing", "timeout", []string{"open release_removed"}},
		"back":                        {[]model.Lookup{found, absent, absent, found}, "live", "", []string{"resolved release_removed"}},
		"blocked in market":           {[]model.Lookup{found, blocked, blocked}, "missing", "", []string{"open market_blocked"}},
		"blocked, then removed": {
			[]model.Lookup{found, blocked, blocked, absent}, "missing", "", []string{"resolved market_blocked", "open release_removed"},
		},
		"recurrence": {
			[]model.Lookup{found, absent, absent, found, absent, absent}, "missing", "", []string{"resolved release_removed", "open release_removed"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := simulateLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, s.getListing().State)
			assert.Equal(t, testCase.expectedReason, s.getListing().UnknownReason)
			assert.Equal(t, testCase.expectedAlerts, s.describeAlerts())
		})
	}
}

func TestApplyObservation_TakedownIsHighAndShowsItsTimes(t *testing.T) {
	s := simulateLookups(foundLookup, absentLookup, absentLookup)

	assert.Equal(t, model.SeverityHigh, s.alerts[0].Severity)
	assert.Equal(t, model.Evidence{
		URL: "https://example.test/old", LastSeenAt: new(startTime.Add(time.Hour)), FirstMissedAt: new(startTime.Add(2 * time.Hour)),
	}, s.alerts[0].Evidence)
}

func TestApplyObservation_MarketBlockNamesTheCountry(t *testing.T) {
	s := simulateLookups(foundLookup, blockedLookup, blockedLookup)

	assert.Equal(t, "US", s.alerts[0].Evidence.Market)
}

func TestApplyObservation_OnlyAnEndedCauseIsRecordedAsOver(t *testing.T) {
	s := simulateLookups(foundLookup, blockedLookup, blockedLookup, absentLookup, foundLookup)

	assert.Nil(t, s.alerts[0].EndedByCheckID)
	assert.Equal(t, new("check-5"), s.alerts[1].EndedByCheckID)
}

func TestApplyObservation_CheckThatStartedBeforeTheFirstMissDoesNotConfirmIt(t *testing.T) {
	s := simulateLookups(foundLookup, absentLookup)
	input := s.buildNextInput(absentLookup)
	input.Check.StartedAt = s.getListing().Misses.LastMissedAt.Add(-time.Second)

	result := s.applyInput(input)

	assert.Empty(t, s.alerts)
	assert.True(t, result.NeedsConfirmation)
}

func TestApplyObservation_IgnoresObservationOlderThanTheStoredOne(t *testing.T) {
	s := simulateLookups(foundLookup)
	staleInput := s.buildNextInput(foundLookup)
	s.applyLookups(absentLookup, absentLookup)

	s.applyInput(staleInput)

	assert.Equal(t, []string{"open release_removed"}, s.describeAlerts())
}

func TestApplyObservation_ListingGoesStaleADayAfterItsLastResultWasDue(t *testing.T) {
	s := simulateLookups(foundLookup, inconclusiveLookup)

	assert.Equal(t, startTime.Add(26*time.Hour), *s.getListing().StaleAt)
}

func TestApplyObservation_UpcomingReleaseRaisesNothing(t *testing.T) {
	s := newSimulator()
	s.state.Releases[0].OriginalDate = "2027-04-01"

	s.applyLookups(foundLookup, buildChangedLookup(setTitle("Undertow II"), setCredit("Mira Voss", otherProfile)), absentLookup, absentLookup)

	assert.Empty(t, s.alerts)
}

func TestResetPendingMisses_RequiresTwoNewMisses(t *testing.T) {
	for name, missLookup := range map[string]model.Lookup{"release": absentLookup, "track": buildChangedLookup(setPlayability(0, model.Unplayable))} {
		t.Run(name, func(t *testing.T) {
			s := simulateLookups(foundLookup, missLookup)

			s.state.Listings[releaseID] = detection.ResetPendingMisses(s.getListing())
			s.applyLookups(missLookup, missLookup)

			assert.Equal(t, new("check-4"), s.alerts[0].RaisedByCheckID)
		})
	}
}

func TestResetForNewMarket_NeitherRaisesNorResolvesAlerts(t *testing.T) {
	retitled := buildChangedLookup(setTitle("Sog"))
	testCases := map[string]struct {
		oldMarketLookups []model.Lookup
		newMarketLookup  model.Lookup
		expectedAlerts   []string
	}{
		"absent from the new market": {[]model.Lookup{foundLookup}, absentLookup, nil},
		"track not licensed there":   {[]model.Lookup{foundLookup}, buildChangedLookup(setPlayability(0, model.Unplayable)), nil},
		"localized title":            {[]model.Lookup{foundLookup}, retitled, nil},
		"still taken down":           {[]model.Lookup{foundLookup, absentLookup, absentLookup}, absentLookup, []string{"open release_removed"}},
		"still changed":              {[]model.Lookup{foundLookup, retitled}, retitled, []string{"open details_changed"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := simulateLookups(testCase.oldMarketLookups...)

			s.state.Listings[releaseID] = detection.ResetForNewMarket(s.getListing())
			s.applyLookups(testCase.newMarketLookup, testCase.newMarketLookup)

			assert.Equal(t, testCase.expectedAlerts, s.describeAlerts())
		})
	}
}
