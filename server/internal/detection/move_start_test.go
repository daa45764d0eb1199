package detection_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestStartMovePlatform_RecordsOnlyVersionsOfTheRelease(t *testing.T) {
	setForeignTracks := setTracks(foreignTrack, foreignTrack, foreignTrack)
	testCases := map[string]struct {
		edition   model.Edition
		isVersion bool
	}{
		"same UPC":                   {buildEdition(setTitle("Other"), setForeignTracks), true},
		"same recordings":            {buildEdition(setNewUPC, setTitle("Other")), true},
		"same title and track count": {buildEdition(setNewUPC, setForeignTracks), true},
		"same title without tracks":  {buildEdition(setNewUPC, setTracks()), true},
		"same track count":           {buildEdition(setNewUPC, setTitle("Other"), setForeignTracks), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			row := detection.StartMovePlatform(buildRelease(), model.Listing{}, []model.Edition{testCase.edition})

			assert.Equal(t, testCase.isVersion, slices.Contains(row.OldEditionIDs, "old"))
		})
	}
}

func TestStartMovePlatform_MatchesReleaseWithoutTracksByTitle(t *testing.T) {
	row := detection.StartMovePlatform(model.Release{Title: "Undertow"}, model.Listing{}, []model.Edition{buildEdition()})

	assert.Equal(t, []string{"old"}, row.OldEditionIDs)
}

func TestApplyObservation_FirstListingAfterTheStartIsNewOnlyAfterAnAbsence(t *testing.T) {
	expired := startMove(model.MoveDistributorSwitch)
	expired.updateListing(func(listing *model.Listing) { listing.LastSeenAt = &startTime })
	newMarket := startMove(model.MoveDistributorSwitch, buildChangedLookup(setID("other-storefront")))
	newMarket.state.Listings[releaseID] = detection.ResetForNewMarket(newMarket.getListing())
	testCases := map[string]struct {
		simulator     *simulator
		expectedState model.MovePlatformState
	}{
		"absent before":   {startMove(model.MoveDistributorSwitch, absentLookup), "matched"},
		"never checked":   {startMove(model.MoveDistributorSwitch), "waiting"},
		"expired edition": {expired, "waiting"},
		"new market":      {newMarket, "waiting"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			testCase.simulator.applyLookups(foundLookup)

			assert.Equal(t, testCase.expectedState, testCase.simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_KnownNewVersionSurvivesChangeOfMarket(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)
	simulator.applyLookups(buildOverlapLookup(buildNewVersion()))
	simulator.state.Listings[releaseID] = detection.ResetForNewMarket(simulator.getListing())

	simulator.applyLookups(buildOverlapLookup(buildNewVersion()))

	assert.Equal(t, model.MovePlatformMatched, simulator.getMovePlatform().State)
}

func TestApplyObservation_DuplicateInTheFirstSearchIsNewOnlyAfterAProfileScan(t *testing.T) {
	duplicateLookup := buildOverlapLookup(buildNewVersion())
	testCases := map[string]struct {
		scannedAt     *time.Time
		lookups       []model.Lookup
		expectedState model.MovePlatformState
	}{
		"scanned":                     {&startTime, []model.Lookup{duplicateLookup}, "matched"},
		"never scanned":               {nil, []model.Lookup{duplicateLookup, duplicateLookup}, "waiting"},
		"never scanned, later search": {nil, []model.Lookup{foundLookup, duplicateLookup}, "matched"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			move := simulator.state.Moves[releaseID]
			move.CreatedAt = simulator.now.Add(time.Minute)
			simulator.state.Moves[releaseID], simulator.state.ArtistPlatform.ScannedAt = move, testCase.scannedAt

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}
