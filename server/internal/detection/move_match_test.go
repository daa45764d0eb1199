package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_ComparesNewVersionWithKit(t *testing.T) {
	testCases := map[string]struct {
		edition        model.Edition
		expectedState  model.MovePlatformState
		hasISRCWarning bool
	}{
		"same codes":                   {buildNewVersion(), "matched", false},
		"new UPC":                      {buildNewVersion(setNewUPC), "matched", false},
		"no UPC shown":                 {buildNewVersion(setUPC("")), "matched", false},
		"new ISRCs":                    {buildNewVersion(setNewISRCs), "matched", true},
		"new UPC and ISRCs":            {buildNewVersion(setNewUPC, setNewISRCs), "mismatch", false},
		"new UPC and one new ISRC":     {buildNewVersion(setNewUPC, setISRCs("QZNEW2700001")), "mismatch", false},
		"new date":                     {buildNewVersion(setDate("2027-03-01")), "mismatch", false},
		"coarser date":                 {buildNewVersion(setDate("2024")), "matched", false},
		"no identifiers":               {buildNewVersion(setUPC(""), setISRCs("", "", "")), "found", false},
		"some ISRCs not shown":         {buildNewVersion(setUPC(""), setISRCs("")), "found", false},
		"new UPC without ISRCs":        {buildNewVersion(setNewUPC, setISRCs("", "", "")), "found", false},
		"one new and one unshown ISRC": {buildNewVersion(setUPC(""), setISRCs("", "QZNEW2700002")), "mismatch", false},
		"one track fewer":              {buildNewVersion(setUPC(""), removeLastTrack), "mismatch", false},
		"one track more":               {buildNewVersion(setUPC(""), setTracks(append(buildEdition().Tracks, foreignTrack)...)), "mismatch", false},
		"compilation":                  {buildNewVersion(setNewUPC, setTitle("Coastal Hits"), setTracks(foreignTrack, buildEdition().Tracks[0])), "waiting", false},
		"title track as a single":      {buildNewVersion(setNewUPC, setTracks(buildEdition().Tracks[0])), "waiting", false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)

			simulator.applyLookups(buildOverlapLookup(testCase.edition))

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
			assert.Equal(t, testCase.hasISRCWarning, simulator.getMovePlatform().HasISRCWarning)
		})
	}
}

func TestApplyObservation_DescribesMismatch(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)

	simulator.applyLookups(buildOverlapLookup(buildNewVersion(setNewUPC, setNewISRCs, setDate("2027-03-01"))))

	require.Len(t, simulator.alerts, 1)
	assert.Equal(t, new("move"), simulator.alerts[0].MoveID)
	assert.Equal(t, model.SeverityHigh, simulator.alerts[0].Severity)
	assert.Equal(t, []model.FieldChange{
		{Field: "upc", Before: "400000000015", After: "700000000016"},
		{Field: "isrcs", Before: "ZZTST2400001,ZZTST2400002,ZZTST2400003", After: "QZNEW2700001,QZNEW2700002,QZNEW2700003"},
		{Field: "date", Before: "2024-03-15", After: "2027-03-01"},
	}, simulator.alerts[0].Evidence.Changes)
}

func TestApplyObservation_DeliveryDateIsUnverifiableAndNoDetailChange(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)
	simulator.capabilities.HasOriginalDate = false
	newVersion := buildNewVersion(setDate("2027-03-01"))

	simulator.applyLookups(buildOverlapLookup(newVersion), buildFoundLookup(newVersion), buildFoundLookup(newVersion))

	assert.Equal(t, model.MovePlatformMatched, simulator.getMovePlatform().State)
	assert.True(t, simulator.getMovePlatform().IsDateUnverifiable)
	assert.Empty(t, simulator.alerts)
}

func TestApplyObservation_ComparesKitThatLacksISRCs(t *testing.T) {
	testCases := map[string]struct {
		missingISRCCount int
		edition          model.Edition
		expectedState    model.MovePlatformState
	}{
		"one missing":           {1, buildNewVersion(setUPC("")), "found"},
		"none on either side":   {3, buildNewVersion(setUPC(""), setISRCs("", "", "")), "found"},
		"none, and UPC differs": {3, buildNewVersion(setNewUPC), "mismatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			for index := range testCase.missingISRCCount {
				simulator.state.Moves[releaseID].Kit.Recordings[index].ISRC = ""
			}

			simulator.applyLookups(buildOverlapLookup(testCase.edition))

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_ListsNoDifferenceForEqualOrUnshownUPC(t *testing.T) {
	for _, upc := range []model.UPC{"400000000015", ""} {
		simulator := startMove(model.MoveDistributorSwitch, foundLookup)

		simulator.applyLookups(buildOverlapLookup(buildNewVersion(setUPC(upc))))

		assert.Empty(t, simulator.getMovePlatform().Differences, upc)
	}
}

func TestApplyObservation_AcceptsOriginalDateOrDateShownBeforeTheMove(t *testing.T) {
	testCases := map[string]struct {
		oldDate, newDate model.ReleaseDate
		expectedState    model.MovePlatformState
	}{
		"date shown before":    {"2024-03-14", "2024-03-14", "matched"},
		"original date":        {"2024-03-14", "2024-03-15", "matched"},
		"no date shown before": {"", "2027-03-01", "mismatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			oldVersion := buildEdition(setDate(testCase.oldDate))
			simulator := startMove(model.MoveDistributorSwitch, buildFoundLookup(oldVersion))

			simulator.applyLookups(buildFoundLookup(oldVersion, buildNewVersion(setDate(testCase.newDate))))

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_UnshownDateIsUnverifiable(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)

	simulator.applyLookups(buildOverlapLookup(buildNewVersion(setDate(""))))

	assert.True(t, simulator.getMovePlatform().IsDateUnverifiable)
}
