package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

// buildMove returns a move with rows on Spotify and the following platforms, where the release has listing.
func buildMove(listing model.Listing, rows ...model.MovePlatform) model.Move {
	move := model.Move{NewDistributorID: "amuse", Release: new(buildRelease()), Kit: model.MoveKit{Recordings: buildRelease().Recordings()}}
	for index, row := range rows {
		listing.Platform, row.Platform = model.AllPlatforms[index], model.AllPlatforms[index]
		move.Release.Listings = append(move.Release.Listings, listing)
		move.Platforms = append(move.Platforms, row)
	}
	return move
}

func buildRow(state model.MovePlatformState, changes ...editionChange) model.MovePlatform {
	return model.MovePlatform{State: state, NewEdition: new(buildNewVersion(changes...))}
}

func finishMove(listing model.Listing, rows ...model.MovePlatform) detection.Adoption {
	return detection.AdoptNewVersion(model.NewArtist("account", "Harbor Lanterns"), buildMove(listing, rows...), startTime)
}

// finishMoveEarly returns a simulator whose move was finished before its new version was seen.
func finishMoveEarly() *simulator {
	simulator := simulateLookups(foundLookup)
	simulator.state.Listings[releaseID] = finishMove(simulator.getListing(), waitingRow).Release.Listings[0]
	return simulator
}

func TestAdoptNewVersion_TakesMostCommonValidUPC(t *testing.T) {
	matched, mismatching := buildRow("matched", setNewUPC), buildRow("mismatch", setUPC("700000000023"))
	otherMatched := buildRow("matched", setUPC("700000000030"))
	testCases := map[string]struct {
		rows     []model.MovePlatform
		expected model.UPC
	}{
		"majority":                       {[]model.MovePlatform{otherMatched, matched, matched, buildRow("matched")}, "700000000016"},
		"match over mismatch majority":   {[]model.MovePlatform{mismatching, mismatching, matched}, "700000000016"},
		"mismatch when no match has one": {[]model.MovePlatform{buildRow("matched", setUPC("")), mismatching}, "700000000023"},
		"wrong check digit":              {[]model.MovePlatform{buildRow("matched", setUPC("700000000017"))}, "400000000015"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, finishMove(liveListing, testCase.rows...).Release.UPC)
		})
	}
}

func TestAdoptNewVersion_TakesDistributorAndShownISRCs(t *testing.T) {
	release := finishMove(liveListing, buildRow("matched", setISRCs("QZNEW2700001", ""))).Release

	assert.Equal(t, new("amuse"), release.DistributorID)
	assert.Equal(t, model.ISRC("QZNEW2700001"), release.Tracks[0].ISRC)
	assert.Equal(t, model.ISRC("ZZTST2400002"), release.Tracks[1].ISRC)
}

func TestAdoptNewVersion_SwitchesChangedListingToNewVersion(t *testing.T) {
	row := buildRow("matched")

	adoption := finishMove(model.Listing{State: "changed", Edition: foundLookup.Edition, LastSeenAt: &startTime}, row)

	baseline := &model.Snapshot{Title: "Undertow", Date: "2024-03-15", ArtistName: "Harbor Lanterns", TrackCount: 3}
	expected := model.Listing{Platform: "spotify", State: "live", Edition: row.NewEdition, Baseline: baseline, LastSeenAt: &startTime}
	assert.Equal(t, []model.Listing{expected}, adoption.Release.Listings)
	assert.Equal(t, []model.PlatformCode{"spotify"}, adoption.SwitchedPlatforms)
	assert.Equal(t, []model.ListingEvent{{Type: "moved", OccurredAt: startTime}}, adoption.Events)
}

func TestAdoptNewVersion_KeepsListingWithNothingToReplace(t *testing.T) {
	row := buildRow("matched")
	testCases := map[string]struct {
		listing model.Listing
		row     model.MovePlatform
	}{
		"already the new version": {model.Listing{Platform: "spotify", State: "changed", Edition: row.NewEdition}, row},
		"never live":              {model.Listing{Platform: "spotify", State: "missing"}, waitingRow},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []model.Listing{testCase.listing}, finishMove(testCase.listing, testCase.row).Release.Listings)
		})
	}
}

func TestListMoveClaims_ClaimsEachISRCOutsideTheCatalogOnce(t *testing.T) {
	listing := model.Listing{Edition: new(buildEdition(setISRCs("QZOLD2400001")))}
	row := buildRow("matched", setISRCs("QZNEW2700001", ""))

	claims := detection.ListMoveClaims(buildMove(listing, row, row), buildRelease().Recordings())

	assert.Equal(t, []model.ClaimedRecording{
		{ISRC: "QZNEW2700001", Title: "Slack Water", Claim: "mine"},
		{ISRC: "QZOLD2400001", Title: "Slack Water", Claim: "mine"},
	}, claims)
}

func TestApplyObservation_OnlySameRecordingsReplaceOldVersionAfterEarlyFinish(t *testing.T) {
	testCases := map[string]struct {
		edition        model.Edition
		expectedAlerts []string
	}{
		"same ISRCs":                   {buildNewVersion(setNewUPC), nil},
		"clean edition with own ISRCs": {buildNewVersion(setNewUPC, setNewISRCs), []string{"open release_removed"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := finishMoveEarly()
			lookup := model.Lookup{Outcome: model.OutcomeAbsent, OtherEditions: []model.Edition{testCase.edition}}

			simulator.applyLookups(absentLookup, lookup)

			assert.Equal(t, testCase.expectedAlerts, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_OtherEditionHidesNoTakedownOutsideAMove(t *testing.T) {
	lookup := model.Lookup{Outcome: model.OutcomeAbsent, OtherEditions: []model.Edition{buildNewVersion(setNewUPC)}}

	simulator := simulateLookups(foundLookup, lookup, lookup)

	assert.Equal(t, []string{"open release_removed"}, simulator.describeAlerts())
}
