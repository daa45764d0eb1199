package detection_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

var foreignTrack = model.EditionTrack{Title: "Deep Sleep", ISRC: "QMFOR2600001"}

func buildForeignEdition(changes ...editionChange) model.Edition {
	return buildEdition(slices.Concat([]editionChange{setID("foreign"), setUPC("700000000016"), setTitle("Deep Sleep"), setTracks(foreignTrack)}, changes)...)
}

func TestApplyObservation_RaisesWrongCreditOnlyForForeignRecordings(t *testing.T) {
	guestTrack := model.EditionTrack{Title: "Deep Sleep", ISRC: "QMFOR2600001", ProfileIDs: []string{"own"}}
	testCases := map[string]struct {
		edition            model.Edition
		expectedAlertCount int
	}{
		"foreign ISRC":                      {buildForeignEdition(), 1},
		"own title with foreign ISRC":       {buildForeignEdition(setTracks(model.EditionTrack{Title: "Landfall", ISRC: "QMFOR2600001"})), 1},
		"own recording on another release":  {buildForeignEdition(setISRCs("ZZTST2400003")), 0},
		"own UPC with an unknown recording": {buildForeignEdition(setUPC("400000000015")), 0},
		"foreign title without ISRC":        {buildForeignEdition(setISRCs("")), 1},
		"own title with a featured artist":  {buildForeignEdition(setTracks(model.EditionTrack{Title: "Landfall (feat. Mira Voss)"})), 0},
		"own title in another version form": {buildForeignEdition(setTracks(model.EditionTrack{Title: "Riptide - Live"})), 0},
		"foreign album without tracks":      {buildForeignEdition(setTracks()), 1},
		"own album title without tracks":    {buildForeignEdition(setTracks(), setTitle("Undertow")), 0},
		"uncredited track of another":       {buildForeignEdition(setCredit("Mira Voss", otherProfile)), 0},
		"compilation without profiles":      {buildForeignEdition(setCredit("Various Artists")), 0},
		"credited track without profiles":   {buildForeignEdition(setCredit("Various Artists"), setTracks(guestTrack)), 1},
		"artist's name without profiles":    {buildForeignEdition(setCredit("Harbor Lanterns")), 1},
		"own listing's ID":                  {buildForeignEdition(setID("old")), 0},
		"uncredited track of a namesake":    {buildForeignEdition(setCredit("Harbor Lanterns", namesakeProfile)), 0},
		"credited track of another":         {buildForeignEdition(setCredit("Mira Voss", otherProfile), setTracks(guestTrack)), 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := newSimulator()

			simulator.scanEditions(buildEdition(), testCase.edition)

			assert.Len(t, simulator.alerts, testCase.expectedAlertCount)
		})
	}
}

func TestApplyObservation_WrongCreditIsOneMediumAlertThatListsForeignTracks(t *testing.T) {
	tracks := setTracks(foreignTrack, buildEdition().Tracks[0], model.EditionTrack{Title: "Deeper Sleep", ISRC: "QMFOR2600002"})
	simulator := newSimulator()

	simulator.scanEditions(buildForeignEdition(tracks), buildForeignEdition(tracks, setID("lossless")))

	require.Len(t, simulator.alerts, 1)
	assert.Equal(t, model.SeverityMedium, simulator.alerts[0].Severity)
	assert.Equal(t, []model.Recording{{Title: "Deep Sleep", ISRC: "QMFOR2600001"}, {Title: "Deeper Sleep", ISRC: "QMFOR2600002"}}, simulator.alerts[0].Evidence.Recordings)
}

func TestApplyObservation_WrongCreditSaysWhatWasCompared(t *testing.T) {
	for isrc, expected := range map[model.ISRC]model.MatchMethod{"": "title", "QMFOR2600001": "isrc"} {
		t.Run(string(expected), func(t *testing.T) {
			simulator := newSimulator()

			simulator.scanEditions(buildForeignEdition(setISRCs(isrc)))

			assert.Equal(t, expected, simulator.alerts[0].Evidence.MatchedBy)
			assert.Equal(t, isrc, simulator.alerts[0].Evidence.FoundISRC)
		})
	}
}

func TestApplyObservation_SoundCloudUploadIsForeignOnlyWithISRC(t *testing.T) {
	for isrc, expectedAlertCount := range map[model.ISRC]int{"": 0, "QMFOR2600001": 1} {
		t.Run(string(isrc), func(t *testing.T) {
			simulator := newSimulator()
			simulator.state.ArtistPlatform.Platform = model.PlatformSoundCloud

			simulator.scanEditions(buildForeignEdition(setISRCs(isrc)))

			assert.Len(t, simulator.alerts, expectedAlertCount)
		})
	}
}

func TestApplyObservation_RecordingOfCatalogOrListingIsNotForeign(t *testing.T) {
	for name, isrc := range map[string]model.ISRC{"catalog": "ZZTST2400001", "listing": "QMFOR2600001"} {
		t.Run(name, func(t *testing.T) {
			simulator := newSimulator()
			input := simulator.buildNextInput(buildChangedLookup(setISRCs("QMFOR2600001")))
			input.Observation.ProfileScan = &model.ProfileScan{Editions: []model.Edition{buildForeignEdition(setISRCs(isrc))}}

			simulator.applyInput(input)

			assert.Empty(t, simulator.alerts)
		})
	}
}

func TestApplyObservation_OnlyNewVersionOfMovingReleaseIsNotForeign(t *testing.T) {
	recoded := buildNewVersion(setNewUPC, setNewISRCs)
	moveAfterDuplicate := startMove(model.MoveDistributorSwitch, foundLookup)
	moveAfterDuplicate.getMovePlatform().OldEditionIDs = []string{"old", recoded.ID}
	testCases := map[string]struct {
		simulator          *simulator
		edition            model.Edition
		expectedAlertCount int
	}{
		"new version":                  {startMove(model.MoveDistributorSwitch, foundLookup), recoded, 0},
		"unrelated release":            {startMove(model.MoveDistributorSwitch, foundLookup), buildForeignEdition(), 1},
		"version from before the move": {moveAfterDuplicate, recoded, 1},
		"no move":                      {newSimulator(), recoded, 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			testCase.simulator.scanEditions(testCase.edition)

			assert.Len(t, testCase.simulator.alerts, testCase.expectedAlertCount)
		})
	}
}

func TestApplyObservation_ClaimedRecordingIsNotForeign(t *testing.T) {
	testCases := map[string]struct{ claimedISRC, shownISRC model.ISRC }{
		"same ISRC":                  {"QMFOR2600001", "QMFOR2600001"},
		"claimed by title":           {"", "QMFOR2600001"},
		"platform that has no ISRCs": {"QMFOR2600001", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := newSimulator()
			simulator.state.Claims = []model.ClaimedRecording{{Title: "Deep Sleep", ISRC: testCase.claimedISRC}}

			simulator.scanEditions(buildForeignEdition(setISRCs(testCase.shownISRC)))

			assert.Empty(t, simulator.alerts)
		})
	}
}

func TestApplyObservation_ClaimWithoutISRCCoversOnlyItsTitle(t *testing.T) {
	simulator := newSimulator()
	simulator.state.Claims = []model.ClaimedRecording{{Title: "Rain Sounds"}}

	simulator.scanEditions(buildForeignEdition(setISRCs("")))

	assert.Len(t, simulator.alerts, 1)
}
