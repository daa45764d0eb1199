package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_FollowsTwoMissRuleForTracks(t *testing.T) {
	playable := foundLookup
	unplayable := buildChangedLookup(setPlayability(2, model.Unplayable))
	unknown := buildChangedLookup(setPlayability(2, model.PlayabilityUnknown))
	restricted := buildChangedLookup(setPlayability(2, model.PlaybackRestricted))
	removed := buildChangedLookup(removeLastTrack)
	blocked := buildChangedLookup(setPlayability(2, model.BlockedInMarket))
	withoutISRCs := buildChangedLookup(setISRCs("", "", ""), setPlayability(2, model.Unplayable))
	testCases := map[string]struct {
		lookups          []model.Lookup
		expectedTrackIDs []string
		expectedAlerts   []string
	}{
		"first miss":               {[]model.Lookup{playable, unplayable}, nil, nil},
		"second miss":              {[]model.Lookup{playable, unplayable, unplayable}, []string{"track-3"}, []string{"open track_unplayable"}},
		"matched by title":         {[]model.Lookup{playable, withoutISRCs, withoutISRCs}, []string{"track-3"}, []string{"open track_unplayable"}},
		"hit between misses":       {[]model.Lookup{playable, unplayable, playable, unplayable}, nil, nil},
		"unknown is no miss":       {[]model.Lookup{playable, unplayable, unknown}, nil, nil},
		"unknown is no hit":        {[]model.Lookup{playable, unplayable, unplayable, unknown}, []string{"track-3"}, []string{"open track_unplayable"}},
		"never playable":           {[]model.Lookup{unplayable, unplayable, unplayable}, []string{"track-3"}, nil},
		"unknown between misses":   {[]model.Lookup{playable, unplayable, unknown, unplayable}, []string{"track-3"}, []string{"open track_unplayable"}},
		"never listed as playable": {[]model.Lookup{removed, unplayable, unplayable}, []string{"track-3"}, []string{"open details_changed"}},
		"always blocked":           {[]model.Lookup{blocked, blocked}, []string{"track-3"}, nil},
		"only unknown":             {[]model.Lookup{playable, unknown, unknown}, nil, nil},
		"back":                     {[]model.Lookup{playable, unplayable, unplayable, playable}, nil, []string{"resolved track_unplayable"}},
		"restricted playback":      {[]model.Lookup{playable, restricted, restricted}, nil, []string{"open details_changed"}},
		"removed from track list":  {[]model.Lookup{playable, removed, removed}, nil, []string{"open details_changed"}},
		"first miss, then removed": {[]model.Lookup{playable, unplayable, removed, removed}, nil, []string{"open details_changed"}},
		"takedown, then removed":   {[]model.Lookup{playable, unplayable, unplayable, removed}, []string{"track-3"}, []string{"open track_unplayable"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := simulateLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedTrackIDs, simulator.getListing().ListUnplayableTrackIDs())
			assert.Equal(t, testCase.expectedAlerts, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_TrackTakedownNamesTrackAndOnlyAShownMarket(t *testing.T) {
	for playability, expectedMarket := range map[model.Playability]string{model.Unplayable: "", model.BlockedInMarket: "US"} {
		t.Run(string(playability), func(t *testing.T) {
			missLookup := buildChangedLookup(setPlayability(2, playability))

			simulator := simulateLookups(foundLookup, missLookup, missLookup)

			assert.Equal(t, []model.Recording{{Title: "Landfall", ISRC: "ZZTST2400003"}}, simulator.alerts[0].Evidence.Recordings)
			assert.Equal(t, expectedMarket, simulator.alerts[0].Evidence.Market)
		})
	}
}

func TestApplyObservation_SecondTrackAlertsAfterFirstWasDismissed(t *testing.T) {
	oneTrackGone := buildChangedLookup(setPlayability(2, model.Unplayable))
	twoTracksGone := buildChangedLookup(setPlayability(2, model.Unplayable), setPlayability(1, model.Unplayable))
	simulator := simulateLookups(foundLookup, oneTrackGone, oneTrackGone)
	simulator.dismissAlerts()

	simulator.applyLookups(twoTracksGone, twoTracksGone)

	assert.Equal(t, []string{"dismissed track_unplayable", "open track_unplayable"}, simulator.describeAlerts())
}

func TestApplyObservation_TrackThatLeftTheListNeedsNoConfirmation(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(setPlayability(2, model.Unplayable)), buildChangedLookup(removeLastTrack))

	assert.False(t, simulator.getListing().NeedsConfirmation())
}

func TestApplyObservation_FirstTrackMissNeedsConfirmationBesideConfirmedOne(t *testing.T) {
	oneTrackGone := buildChangedLookup(setPlayability(2, model.Unplayable))
	twoTracksGone := buildChangedLookup(setPlayability(2, model.Unplayable), setPlayability(1, model.Unplayable))
	simulator := simulateLookups(foundLookup, oneTrackGone, oneTrackGone)

	result := simulator.applyInput(simulator.buildNextInput(twoTracksGone))

	assert.True(t, result.NeedsConfirmation)
}

func TestApplyObservation_TrackWithheldSinceBeforeReleaseDayIsNoTakedown(t *testing.T) {
	for _, playability := range []model.Playability{model.Unplayable, model.BlockedInMarket} {
		t.Run(string(playability), func(t *testing.T) {
			withheld := buildChangedLookup(setPlayability(2, playability))
			simulator := newSimulator()
			simulator.state.Releases[0].OriginalDate = "2027-03-05"
			simulator.applyLookups(withheld)
			simulator.now = launchTime

			simulator.applyLookups(withheld, withheld)

			assert.Empty(t, simulator.alerts)
		})
	}
}

func TestApplyObservation_PairsUnplayableTrackWithCatalogTrack(t *testing.T) {
	first, second := buildEdition().Tracks[0], buildEdition().Tracks[1]
	renamed := model.EditionTrack{Title: "Harbor", Playability: model.Unplayable}
	countFourTracks := func(edition *model.Edition) { edition.TrackCount = 4 }
	countThreeTracks := func(edition *model.Edition) { edition.TrackCount = 3 }
	testCases := map[string]struct {
		lookup           model.Lookup
		expectedTrackIDs []string
	}{
		"only unpaired track":       {buildChangedLookup(setTracks(second, renamed, first)), []string{"track-3"}},
		"edition has more tracks":   {buildChangedLookup(setTracks(first, second, renamed), countFourTracks), nil},
		"edition withholds a track": {buildChangedLookup(setTracks(first, renamed), countThreeTracks), nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := newSimulator()
			simulator.state.Releases[0].Tracks[2].ISRC = ""

			simulator.applyLookups(testCase.lookup)

			assert.Equal(t, testCase.expectedTrackIDs, simulator.getListing().ListUnplayableTrackIDs())
		})
	}
}

func TestApplyObservation_TrackTakedownShowsItsTimes(t *testing.T) {
	missLookup := buildChangedLookup(setPlayability(2, model.Unplayable))

	evidence := simulateLookups(foundLookup, missLookup, missLookup).alerts[0].Evidence

	assert.Equal(t, new(startTime.Add(time.Hour)), evidence.LastSeenAt)
	assert.Equal(t, new(startTime.Add(2*time.Hour)), evidence.FirstMissedAt)
}
