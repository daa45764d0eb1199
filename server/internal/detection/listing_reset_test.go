package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestResetPendingMisses_RequiresTwoNewMisses(t *testing.T) {
	for name, missLookup := range map[string]model.Lookup{"release": absentLookup, "track": buildChangedLookup(setPlayability(0, model.Unplayable))} {
		t.Run(name, func(t *testing.T) {
			simulator := simulateLookups(foundLookup, missLookup)

			simulator.state.Listings[releaseID] = detection.ResetPendingMisses(simulator.getListing())
			simulator.applyLookups(missLookup, missLookup)

			assert.Equal(t, new("check-4"), simulator.alerts[0].RaisedByCheckID)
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
			simulator := simulateLookups(testCase.oldMarketLookups...)

			simulator.state.Listings[releaseID] = detection.ResetForNewMarket(simulator.getListing())
			simulator.applyLookups(testCase.newMarketLookup, testCase.newMarketLookup)

			assert.Equal(t, testCase.expectedAlerts, simulator.describeAlerts())
		})
	}
}

var (
	pendingStreak   = model.MissStreak{MissCount: 1}
	confirmedStreak = model.MissStreak{MissCount: 2}
)

func TestResetPendingMisses_ShowsFirstMissAsUnchecked(t *testing.T) {
	listing := model.Listing{State: "unknown", UnknownReason: "confirming", Misses: pendingStreak}

	assert.Equal(t, model.ReasonNotCheckedYet, detection.ResetPendingMisses(listing).UnknownReason)
}

func TestResetPendingMisses_KeepsConfirmedMisses(t *testing.T) {
	listing := model.Listing{State: "missing", Misses: confirmedStreak, TrackMisses: []model.TrackMiss{{MissStreak: confirmedStreak}}}

	assert.Equal(t, listing, detection.ResetPendingMisses(listing))
}

func TestResetForNewMarket_KeepsOnlyConfirmedTrackMissesOfBlockedListing(t *testing.T) {
	listing := blockedListing
	listing.Misses, listing.TrackMisses = confirmedStreak, []model.TrackMiss{{MissStreak: pendingStreak}, {MissStreak: confirmedStreak}}

	actual := detection.ResetForNewMarket(listing)

	expectedMisses := []model.TrackMiss{{MissStreak: confirmedStreak}}
	assert.Equal(t, model.Listing{State: "unknown", UnknownReason: "not_checked_yet", TrackMisses: expectedMisses}, actual)
}

func TestResetForNewMarket_KeepsRemovedListing(t *testing.T) {
	assert.Equal(t, removedListing, detection.ResetForNewMarket(removedListing))
}
