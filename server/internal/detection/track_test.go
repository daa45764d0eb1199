package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_FollowsTwoMissRuleForTracks(t *testing.T) {
	playable := foundLookup
	unplayable := buildChangedLookup(setPlayability(2, model.Unplayable))
	unknown := buildChangedLookup(setPlayability(2, model.PlayabilityUnknown))
	restricted := buildChangedLookup(setPlayability(2, model.PlaybackRestricted))
	removed := buildChangedLookup(removeLastTrack)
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
		"back":                     {[]model.Lookup{playable, unplayable, unplayable, playable}, nil, []string{"resolved track_unplayable"}},
		"restricted playback":      {[]model.Lookup{playable, restricted, restricted}, nil, []string{"open details_changed"}},
		"removed from track list":  {[]model.Lookup{playable, removed, removed}, nil, []string{"open details_changed"}},
		"first miss, then removed": {[]model.Lookup{playable, unplayable, removed, removed}, nil, []string{"open details_changed"}},
		"takedown, then removed":   {[]model.Lookup{playable, unplayable, unplayable, removed}, []string{"track-3"}, []string{"open track_unplayable"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := simulateLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedTrackIDs, s.getListing().ListUnplayableTrackIDs())
			assert.Equal(t, testCase.expectedAlerts, s.describeAlerts())
		})
	}
}

func TestApplyObservation_TrackTakedownNamesTrackAndOnlyAShownMarket(t *testing.T) {
	for playability, expectedMarket := range map[model.Playability]string{model.Unplayable: "", model.BlockedInMarket: "US"} {
		t.Run(string(playability), func(t *testing.T) {
			missLookup := buildChangedLookup(setPlayability(2, playability))

			s := simulateLookups(foundLookup, missLookup, missLookup)

			assert.Equal(t, []model.Recording{{Title: "Landfall", ISRC: "ZZTST2400003"}}, s.alerts[0].Evidence.Recordings)
			assert.Equal(t, expectedMarket, s.alerts[0].Evidence.Market)
		})
	}
}

func TestApplyObservation_SecondTrackAlertsAfterFirstWasDismissed(t *testing.T) {
	oneTrackGone := buildChangedLookup(setPlayability(2, model.Unplayable))
	twoTracksGone := buildChangedLookup(setPlayability(2, model.Unplayable), setPlayability(1, model.Unplayable))
	s := simulateLookups(foundLookup, oneTrackGone, oneTrackGone)
	s.dismissAlerts()

	s.applyLookups(twoTracksGone, twoTracksGone)

	assert.Equal(t, []string{"dismissed track_unplayable", "open track_unplayable"}, s.describeAlerts())
}
