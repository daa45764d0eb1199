package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestApplyObservation_ComparesWithValueThatCompletedTheBaseline(t *testing.T) {
	restricted := buildChangedLookup(setPlayability(0, model.PlaybackRestricted))
	testCases := map[string][]model.Lookup{
		"date shown late":    {buildChangedLookup(setDate("")), foundLookup, buildChangedLookup(setDate("2025"))},
		"restriction lifted": {restricted, foundLookup, restricted},
	}
	for name, lookups := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"open details_changed"}, simulateLookups(lookups...).describeAlerts())
		})
	}
}

func TestApplyObservation_NewBaselineClosesChangeWithoutClaimingItWasReverted(t *testing.T) {
	retitled := buildChangedLookup(setTitle("Undertow II"))
	simulator := simulateLookups(foundLookup, retitled)
	simulator.updateListing(expireEdition)

	simulator.applyLookups(retitled)

	assert.Equal(t, []string{"resolved details_changed"}, simulator.describeAlerts())
	assert.Nil(t, simulator.alerts[0].CauseEndedAt)
}

func TestApplyObservation_LateTrackIsNoChangeOnlyOnYouTube(t *testing.T) {
	for platform, expectedAlertCount := range map[model.PlatformCode]int{"youtube_music": 0, "spotify": 1} {
		t.Run(string(platform), func(t *testing.T) {
			simulator := newSimulator()
			simulator.updateListing(func(listing *model.Listing) { listing.Platform = platform })

			simulator.applyLookups(buildChangedLookup(removeLastTrack), foundLookup)

			assert.Len(t, simulator.alerts, expectedAlertCount)
		})
	}
}

func TestAcceptDetailChange_MakesEveryChangedValueTheBaseline(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(
		setTitle("Undertow II"), setDate("2025"), setCredit("Lanterns"), removeLastTrack, setPlayability(0, model.PlaybackRestricted),
	))

	simulator.dismissAlerts()

	assert.Equal(t, model.ListingLive, simulator.getListing().State)
	assert.Equal(t, &model.Snapshot{Title: "Undertow II", Date: "2025", ArtistName: "Lanterns", TrackCount: 2, RestrictedTrackCount: 1}, simulator.getListing().Baseline)
}

func TestAcceptDetailChange_LaterChangeRaisesNewAlert(t *testing.T) {
	simulator := simulateLookups(foundLookup, buildChangedLookup(setTitle("Undertow II")))
	simulator.dismissAlerts()

	simulator.applyLookups(buildChangedLookup(setTitle("Undertow II")), buildChangedLookup(setTitle("Undertow III")))

	assert.Equal(t, []string{"dismissed details_changed", "open details_changed"}, simulator.describeAlerts())
	assert.Equal(t, []model.ListingEventType{"first_seen", "changed", "changed"}, simulator.eventTypes)
}

func TestAcceptDetailChange_IsNotLaterReportedAsReverted(t *testing.T) {
	retitled := buildChangedLookup(setTitle("Undertow II"))
	simulator := simulateLookups(foundLookup, retitled)
	simulator.dismissAlerts()

	simulator.applyLookups(retitled)

	assert.Nil(t, simulator.alerts[0].CauseEndedAt)
}

func TestAcceptDetailChange_KeepsRemovedListingMissing(t *testing.T) {
	listing, _ := detection.AcceptDetailChange(removedListing, model.Alert{})

	assert.Equal(t, model.ListingMissing, listing.State)
}
