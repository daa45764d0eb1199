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
		"credited track of another":         {buildForeignEdition(setCredit("Mira Voss", otherProfile), setTracks(guestTrack)), 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := newSimulator()

			s.scanEditions(buildEdition(), testCase.edition)

			assert.Len(t, s.alerts, testCase.expectedAlertCount)
		})
	}
}

func TestApplyObservation_WrongCreditIsOneMediumAlertThatListsForeignTracks(t *testing.T) {
	tracks := setTracks(foreignTrack, buildEdition().Tracks[0], model.EditionTrack{Title: "Deeper Sleep", ISRC: "QMFOR2600002"})
	s := newSimulator()

	s.scanEditions(buildForeignEdition(tracks), buildForeignEdition(tracks, setID("lossless")))

	require.Len(t, s.alerts, 1)
	assert.Equal(t, model.SeverityMedium, s.alerts[0].Severity)
	assert.Equal(t, []model.Recording{{Title: "Deep Sleep", ISRC: "QMFOR2600001"}, {Title: "Deeper Sleep", ISRC: "QMFOR2600002"}}, s.alerts[0].Evidence.Recordings)
}

func TestApplyObservation_WrongCreditSaysWhenTitlesWereCompared(t *testing.T) {
	s := newSimulator()

	s.scanEditions(buildForeignEdition(setISRCs("")))

	assert.Equal(t, model.MatchedByTitle, s.alerts[0].Evidence.MatchedBy)
}

func TestApplyObservation_SoundCloudUploadWithoutISRCIsNotForeign(t *testing.T) {
	s := newSimulator()
	s.state.ArtistPlatform.Platform = model.PlatformSoundCloud

	s.scanEditions(buildForeignEdition(setISRCs("")))

	assert.Empty(t, s.alerts)
}

func TestApplyObservation_ClaimedRecordingIsNotForeign(t *testing.T) {
	testCases := map[string]struct{ claimedISRC, shownISRC model.ISRC }{
		"same ISRC":                  {"QMFOR2600001", "QMFOR2600001"},
		"claimed by title":           {"", "QMFOR2600001"},
		"platform that has no ISRCs": {"QMFOR2600001", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := newSimulator()
			s.state.Claims = []model.ClaimedRecording{{Title: "Deep Sleep", ISRC: testCase.claimedISRC}}

			s.scanEditions(buildForeignEdition(setISRCs(testCase.shownISRC)))

			assert.Empty(t, s.alerts)
		})
	}
}

func TestApplyObservation_OnlyCompleteScanWithoutForeignReleaseResolvesIt(t *testing.T) {
	testCases := map[string]struct {
		scan          model.ProfileScan
		expectedAlert string
	}{
		"gone":            {model.ProfileScan{}, "resolved foreign_release"},
		"incomplete scan": {model.ProfileScan{Failure: &model.Failure{Reason: model.ReasonTimeout}}, "open foreign_release"},
		"replaced ID":     {model.ProfileScan{Editions: []model.Edition{buildForeignEdition(setID("replacement"))}}, "open foreign_release"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := newSimulator()
			s.scanEditions(buildForeignEdition())

			s.applyScan(testCase.scan)

			assert.Equal(t, []string{testCase.expectedAlert}, s.describeAlerts())
		})
	}
}

func TestApplyObservation_RestoresExpiredEvidenceWithoutReopeningAlert(t *testing.T) {
	s := newSimulator()
	s.scanEditions(buildForeignEdition())
	s.dismissAlerts()
	s.alerts[0].Evidence = model.Evidence{IsExpired: true}

	s.scanEditions(buildForeignEdition())

	assert.Equal(t, []string{"dismissed foreign_release"}, s.describeAlerts())
	assert.Equal(t, "Deep Sleep", s.alerts[0].Evidence.FoundTitle)
}
