package platformtest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

type contract struct {
	features
	code model.PlatformCode
}

// RunContract runs the cases that every adapter must pass.
func RunContract(t *testing.T, code model.PlatformCode) {
	require.Contains(t, featuresByPlatform, code)
	contract := contract{features: featuresByPlatform[code], code: code}
	cases := []struct {
		name      string
		run       func(t *testing.T)
		isSkipped bool
	}{
		{name: "finds a live release", run: contract.testFound},
		{name: "reports the identifiers that it declares", run: contract.testIdentifiers},
		{name: "returns the same edition on a repeat check", run: contract.testUnchanged},
		{name: "reports a release that was never delivered as absent", run: contract.testNeverDelivered},
		{name: "reports only the removed release as absent", run: contract.testTakedown},
		{name: "finds a restored release", run: contract.testRestored},
		{name: "follows a replaced ID", run: contract.testReplacedID},
		{name: "follows a redelivery that restores a removed track", run: contract.testCompleteRedelivery},
		{name: "shows a changed title", run: contract.testTitleChange},
		{name: "reports a listed but unplayable album as absent", run: contract.testUnplayableAlbum, isSkipped: !contract.ShowsUnplayableAlbum},
		{name: "marks an unplayable track", run: contract.testUnplayableTrack, isSkipped: !contract.ShowsUnplayableTrack},
		{name: "marks an unplayable track under a replaced ID", run: contract.testUnplayableTrackWithReplacedID, isSkipped: !contract.CountsUnplayableTracks},
		{name: "reports a release blocked in the market as absent", run: contract.testMarketBlock, isSkipped: !contract.AppliesMarket},
		{name: "reads an album of several pages", run: contract.testTrackPages, isSkipped: contract.TrackPageSize == 0},
		{name: "tells a single from its album", run: contract.testSingleBesideAlbum},
		{name: "reports a takedown although a recording stays on another release", run: contract.testTakedownBesideSharedRecording},
		{name: "reports a takedown beside another release with the same titles", run: contract.testTakedownBesideCleanEdition},
		{name: "tells an album from a clean edition with most of its ISRCs", run: contract.testAlbumBesideCleanEdition, isSkipped: contract.MatchesByTitle},
		{name: "reports a takedown beside a clean edition outside the catalog", run: contract.testUnknownCleanEdition, isSkipped: contract.MatchesByTitle},
		{name: "reports an undelivered clean edition as absent", run: contract.testUndeliveredCleanEdition, isSkipped: contract.MatchesByTitle},
		{name: "ignores another artist's single with the same title", run: contract.testForeignSingleWithSameTitle},
		{name: "shows a release filed under a namesake", run: contract.testNamesakeProfile},
		{name: "names the profile when the artist has no ID yet", run: contract.testLookupWithoutProfile},
		{name: "reports no miss for a live release with only its UPC", run: contract.testLiveReleaseWithOnlyUPC},
		{name: "reports an unknown UPC as absent only if it can search for one", run: contract.testUnknownReleaseWithOnlyUPC},
		{name: "is inconclusive during a fault", run: contract.testFaults},
		{name: "finds no other edition before a move", run: contract.testNoOtherEdition},
		{name: "finds the new edition during a move", run: contract.testOtherEditions},
		{name: "follows the new edition when the old one is removed", run: contract.testOldEditionRemoved},
		{name: "scans own and foreign releases", run: contract.testScan},
		{name: "scans guest appearances", run: contract.testGuestAppearance, isSkipped: !contract.ShowsGuestAppearances},
		{name: "drops a removed release from the scan", run: contract.testScanAfterRemoval},
		{name: "scans no profile without an ID", run: contract.testScanWithoutProfile},
		{name: "fails the scan of a profile that does not exist", run: contract.testScanOfDeletedProfile},
		{name: "scans a profile of several pages", run: contract.testProfilePages},
		{name: "marks the scan incomplete when a later page fails", run: contract.testLaterPageScan},
		{name: "reports no miss when a later page fails", run: contract.testLaterPageLookups},
	}
	for _, testCase := range cases {
		if testCase.isSkipped {
			continue
		}
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			testCase.run(t)
		})
	}
}
