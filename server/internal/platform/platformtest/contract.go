package platformtest

import "testing"

// Contract describes what one platform shows, which selects the cases that apply to its adapter.
type Contract struct {
	Adapter
	// ShowsUnplayableAlbum means that an album without a playable track is absent.
	ShowsUnplayableAlbum bool
	// ShowsUnplayableTrack means that each track of a live album is playable or unplayable.
	ShowsUnplayableTrack bool
	// AppliesMarket means that an album withheld from the market is absent there.
	AppliesMarket bool
	// ShowsMarketBlock means that such a lookup also reports the block as its cause.
	ShowsMarketBlock bool
	// ShowsGuestAppearances means that a scan includes other artists' albums with a track that credits the profile.
	ShowsGuestAppearances bool
	// ProfilePageSize is the number of one-track releases on a page of the profile.
	ProfilePageSize int
	// TrackPageSize is the number of tracks on a page of an album, or 0 when tracks are not listed.
	TrackPageSize int
	// RepeatRequestCount is the cost of a repeat check of 20 unchanged releases of 10 tracks, with a scan.
	RepeatRequestCount int
}

// RunContract runs the cases that every adapter must pass.
func RunContract(t *testing.T, contract Contract) {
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
		{name: "shows a changed title", run: contract.testTitleChange},
		{name: "reports a listed but unplayable album as absent", run: contract.testUnplayableAlbum, isSkipped: !contract.ShowsUnplayableAlbum},
		{name: "marks an unplayable track", run: contract.testUnplayableTrack, isSkipped: !contract.ShowsUnplayableTrack},
		{name: "reports a release blocked in the market as absent", run: contract.testMarketBlock, isSkipped: !contract.AppliesMarket},
		{name: "reads an album of several pages", run: contract.testTrackPages, isSkipped: contract.TrackPageSize == 0},
		{name: "tells a single from its album", run: contract.testSingleBesideAlbum},
		{name: "reports a takedown although a recording stays on another release", run: contract.testTakedownBesideSharedRecording},
		{name: "reports a takedown beside another release with the same titles", run: contract.testTakedownBesideCleanEdition},
		{name: "ignores a stranger's single with the same title", run: contract.testStrangerWithSameTitle},
		{name: "shows a release filed under a namesake", run: contract.testNamesakeProfile},
		{name: "names the profile when the artist has no ID yet", run: contract.testLookupWithoutProfile},
		{name: "reports a bare UPC as absent only if it can search for one", run: contract.testLookupWithOnlyUPC},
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
		{name: "keeps a repeat check within its request count", run: contract.testRepeatRequestCount},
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
