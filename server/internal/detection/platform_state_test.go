package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestNeedsEditionSearch_AfterEarlyFinishOnlyUntilNewVersionIsFound(t *testing.T) {
	testCases := map[string]struct {
		lookups  []model.Lookup
		expected bool
	}{
		"old version is live":   {[]model.Lookup{foundLookup}, false},
		"old version is absent": {[]model.Lookup{absentLookup}, true},
		"new version is absent": {[]model.Lookup{buildFoundLookup(buildNewVersion()), absentLookup}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := finishMoveEarly()

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expected, simulator.state.NeedsEditionSearch(releaseID))
		})
	}
}

func TestNeedsEditionSearch_DuringMove(t *testing.T) {
	assert.True(t, startMove(model.MoveDistributorSwitch, foundLookup).state.NeedsEditionSearch(releaseID))
}

func TestGetNewEditionID_ReadsRowOfOwnPlatform(t *testing.T) {
	state := detection.PlatformState{
		ArtistPlatform: model.ArtistPlatform{Platform: model.PlatformAppleMusic},
		Moves:          map[string]model.Move{releaseID: buildMove(liveListing, waitingRow, buildRow("matched"))},
	}

	assert.Equal(t, "new", state.GetNewEditionID(releaseID))
}

func TestListEditions_OmitsReleaseThatWasNeverFound(t *testing.T) {
	simulator := simulateLookups(foundLookup)
	simulator.state.Releases = append(simulator.state.Releases, model.Release{ID: "undelivered"})

	assert.Equal(t, []model.Edition{buildEdition()}, simulator.state.ListEditions())
}
