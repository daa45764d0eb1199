package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

var (
	setNewUPC   = setUPC("700000000016")
	setNewISRCs = setISRCs("QZNEW2700001", "QZNEW2700002", "QZNEW2700003")
)

func buildNewVersion(changes ...editionChange) model.Edition {
	return buildEdition(append([]editionChange{setID("new")}, changes...)...)
}

// buildOverlapLookup shows the old version beside newVersions.
func buildOverlapLookup(newVersions ...model.Edition) model.Lookup {
	return buildFoundLookup(buildEdition(), newVersions...)
}

func TestApplyObservation_FollowsBothVersionsOverTime(t *testing.T) {
	overlap, mismatch := buildOverlapLookup(buildNewVersion()), buildOverlapLookup(buildNewVersion(setDate("2027")))
	onlyNew, onlyMismatch := buildFoundLookup(buildNewVersion()), buildFoundLookup(buildNewVersion(setDate("2027")))
	onlyNewUPC := model.Lookup{Outcome: model.OutcomeAbsent, OtherEditions: []model.Edition{buildNewVersion(setNewUPC)}, IsEditionSearchComplete: true}
	failedSearch := model.Lookup{Outcome: model.OutcomeFound, Edition: new(buildEdition())}
	partialSearch := model.Lookup{Outcome: model.OutcomeFound, Edition: new(buildEdition()), OtherEditions: overlap.OtherEditions}
	onlyRetitled := buildFoundLookup(buildNewVersion(setTitle("Undertow II")))
	absentAndFailedSearch := model.Lookup{Outcome: model.OutcomeAbsent}
	testCases := map[string]struct {
		lookups        []model.Lookup
		expectedState  model.MovePlatformState
		expectedAlerts []string
	}{
		"only the old version":           {[]model.Lookup{foundLookup}, "waiting", nil},
		"same UPC without overlap":       {[]model.Lookup{onlyNew, onlyNew}, "found", nil},
		"overlap seen later":             {[]model.Lookup{onlyNew, overlap}, "matched", nil},
		"new UPC without overlap":        {[]model.Lookup{onlyNewUPC, onlyNewUPC}, "matched", nil},
		"old removed after overlap":      {[]model.Lookup{overlap, onlyNew, onlyNew}, "matched", nil},
		"new version disappears":         {[]model.Lookup{overlap, foundLookup}, "waiting", nil},
		"both versions disappear":        {[]model.Lookup{overlap, absentLookup, absentLookup}, "waiting", []string{"open release_removed"}},
		"old removed while search fails": {[]model.Lookup{overlap, absentAndFailedSearch, absentAndFailedSearch}, "matched", nil},
		"mismatch while search fails":    {[]model.Lookup{mismatch, failedSearch}, "mismatch", []string{"open move_mismatch"}},
		"mismatch outlives old version":  {[]model.Lookup{mismatch, onlyMismatch, onlyMismatch}, "mismatch", []string{"open move_mismatch"}},
		"mismatch replaces old version":  {[]model.Lookup{onlyMismatch}, "mismatch", []string{"open move_mismatch"}},
		"new version's date changes":     {[]model.Lookup{overlap, onlyNew, onlyMismatch}, "mismatch", []string{"open move_mismatch"}},
		"new version's title changes":    {[]model.Lookup{overlap, onlyNew, onlyRetitled}, "matched", []string{"open details_changed"}},
		"found by a partial search":      {[]model.Lookup{partialSearch}, "matched", nil},
		"corrected in a partial search":  {[]model.Lookup{mismatch, partialSearch}, "matched", []string{"resolved move_mismatch"}},
		"mismatch corrected":             {[]model.Lookup{mismatch, onlyMismatch, onlyNew, onlyNew}, "matched", []string{"resolved move_mismatch"}},
		"changed old version gets a new ID": {
			[]model.Lookup{buildChangedLookup(setTitle("Undertow II")), buildFoundLookup(buildNewVersion(setTitle("Undertow II")))},
			"found", []string{"open details_changed"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
			assert.Equal(t, testCase.expectedAlerts, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_ReturningListingIsNewVersionOnlyInReuploadAfterConfirmedAbsence(t *testing.T) {
	testCases := map[string]struct {
		reason        model.MoveReason
		misses        []model.Lookup
		expectedState model.MovePlatformState
	}{
		"re-upload after takedown": {model.MoveReupload, []model.Lookup{absentLookup, absentLookup}, "matched"},
		"re-upload after one miss": {model.MoveReupload, []model.Lookup{absentLookup}, "waiting"},
		"switch after takedown":    {model.MoveDistributorSwitch, []model.Lookup{absentLookup, absentLookup}, "waiting"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(testCase.reason, foundLookup)

			simulator.applyLookups(append(testCase.misses, foundLookup, foundLookup)...)

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_TracksWhetherOldVersionIsLive(t *testing.T) {
	buildDuplicateLookup := func(upc model.UPC) model.Lookup {
		return buildFoundLookup(buildNewVersion(), buildEdition(setID("duplicate"), setUPC(upc)))
	}
	onlyNew := buildFoundLookup(buildNewVersion())
	testCases := map[string]struct {
		lookups  []model.Lookup
		expected bool
	}{
		"removed":                     {[]model.Lookup{onlyNew}, false},
		"unseen while search fails":   {[]model.Lookup{{Outcome: model.OutcomeAbsent}}, true},
		"back while search fails":     {[]model.Lookup{onlyNew, {Outcome: model.OutcomeFound, Edition: foundLookup.Edition}}, true},
		"listed under another UPC":    {[]model.Lookup{buildChangedLookup(setNewUPC)}, true},
		"duplicate with the same UPC": {[]model.Lookup{buildDuplicateLookup("400000000015")}, true},
		"duplicate without a UPC":     {[]model.Lookup{buildDuplicateLookup("")}, true},
		"duplicate with another UPC":  {[]model.Lookup{buildDuplicateLookup("700000000016")}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.getMovePlatform().OldEditionIDs = []string{"old", "duplicate"}

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expected, simulator.getMovePlatform().IsOldVersionLive)
		})
	}
}

func TestApplyObservation_ListingMovesOnlyWhenNewVersionReplacesIt(t *testing.T) {
	testCases := map[string]struct {
		lookup   model.Lookup
		expected []model.ListingEventType
	}{
		"both versions":    {buildOverlapLookup(buildNewVersion()), []model.ListingEventType{"first_seen"}},
		"old duplicate":    {buildChangedLookup(setID("duplicate")), []model.ListingEventType{"first_seen"}},
		"only new version": {buildFoundLookup(buildNewVersion()), []model.ListingEventType{"first_seen", "moved"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.getMovePlatform().OldEditionIDs = []string{"old", "duplicate"}

			simulator.applyLookups(testCase.lookup, testCase.lookup)

			assert.Equal(t, testCase.expected, simulator.eventTypes)
		})
	}
}

func TestApplyObservation_AnotherCatalogReleaseIsNoCandidate(t *testing.T) {
	testCases := map[string]struct {
		otherUPC       model.UPC
		otherEditionID string
		expectedState  model.MovePlatformState
	}{
		"its UPC":     {"700000000016", "other", "waiting"},
		"its listing": {"700000000023", "new", "waiting"},
		"neither":     {"700000000023", "other", "mismatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.state.Releases = append(simulator.state.Releases, model.Release{ID: "clean", UPC: testCase.otherUPC})
			simulator.state.Listings["clean"] = model.Listing{Edition: &model.Edition{ID: testCase.otherEditionID}}

			simulator.applyLookups(buildOverlapLookup(buildNewVersion(setNewUPC, setNewISRCs)))

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_NewVersionWithAnotherUPCBecomesTheListing(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)

	simulator.applyLookups(model.Lookup{Outcome: model.OutcomeAbsent, OtherEditions: []model.Edition{buildNewVersion(setNewUPC)}})

	assert.Equal(t, "new", simulator.getListing().Edition.ID)
}

func TestApplyObservation_ReuploadUnderOldIDIsNoDetailChange(t *testing.T) {
	simulator := startMove(model.MoveReupload, foundLookup, absentLookup, absentLookup)

	simulator.applyLookups(buildChangedLookup(setTitle("Undertow II")))

	assert.Equal(t, []string{"resolved release_removed"}, simulator.describeAlerts())
}

func TestApplyObservation_FirstListingOnAPlatformHasNotMoved(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, absentLookup)

	simulator.applyLookups(foundLookup)

	assert.Equal(t, []model.ListingEventType{"first_seen"}, simulator.eventTypes)
}

func TestApplyObservation_AnotherCatalogReleaseIsNoCandidateUnderANewID(t *testing.T) {
	cleanTracks := buildRelease().Tracks
	cleanTracks[0].ISRC = "QZNEW2700001"
	cleanEdition := buildNewVersion(setNewUPC, setISRCs("QZNEW2700001"))
	testCases := map[string]struct {
		otherTracks []model.Track
		otherLookup model.Lookup
	}{
		"its ISRCs":                 {cleanTracks, absentLookup},
		"its listing in this check": {nil, buildFoundLookup(cleanEdition)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.state.Releases = append(simulator.state.Releases, model.Release{ID: "clean", Tracks: testCase.otherTracks})
			input := simulator.buildNextInput(buildOverlapLookup(cleanEdition))
			input.Observation.Lookups["clean"] = testCase.otherLookup

			simulator.applyInput(input)

			assert.Equal(t, model.MovePlatformWaiting, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_AnotherReleaseWithTheSameISRCsHidesNoCandidate(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)
	simulator.state.Releases = append(simulator.state.Releases, model.Release{ID: "reissue", Tracks: buildRelease().Tracks})

	simulator.applyLookups(buildOverlapLookup(buildNewVersion(setNewUPC)))

	assert.Equal(t, model.MovePlatformMatched, simulator.getMovePlatform().State)
}
