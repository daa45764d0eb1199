package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_OverlapStartsWithCorrectDelivery(t *testing.T) {
	unverifiable := buildNewVersion(setUPC(""), setISRCs("", "", ""))
	redelivery := buildNewVersion(setID("redelivery"))
	testCases := map[string]struct {
		first, second model.Edition
		expectedHour  int
	}{
		"unchanged version":          {buildNewVersion(), buildNewVersion(), 2},
		"unchanged and unverifiable": {unverifiable, unverifiable, 2},
		"replaced ID":                {buildNewVersion(), redelivery, 2},
		"replaced and unverifiable":  {unverifiable, redelivery, 3},
		"corrected date":             {buildNewVersion(setDate("2027")), buildNewVersion(), 3},
		"corrected ISRCs":            {buildNewVersion(setNewISRCs), redelivery, 3},
		"corrected profile":          {buildNewVersion(setCredit("Harbor Lanterns", namesakeProfile)), buildNewVersion(), 3},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)

			simulator.applyLookups(buildOverlapLookup(testCase.first), buildOverlapLookup(testCase.second))

			assert.Equal(t, testCase.expectedHour, simulator.getMovePlatform().FoundAt.Hour())
		})
	}
}

func TestApplyObservation_SelectsBestOfTwoNewVersions(t *testing.T) {
	setLaterID := setID("later")
	testCases := map[string]struct {
		known, later model.Edition
		expectedID   string
	}{
		"match over mismatch":       {buildNewVersion(setDate("2027")), buildNewVersion(setLaterID, setNewISRCs), "later"},
		"new UPC over ISRC warning": {buildNewVersion(setNewISRCs), buildNewVersion(setLaterID, setNewUPC), "later"},
		"known match over mismatch": {buildNewVersion(), buildNewVersion(setLaterID, setDate("2027")), "new"},
		"fewer differences":         {buildNewVersion(setNewUPC), buildNewVersion(setLaterID), "later"},
		"known version in a tie":    {buildNewVersion(), buildNewVersion(setLaterID), "new"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)

			simulator.applyLookups(buildOverlapLookup(testCase.known), buildOverlapLookup(testCase.later, testCase.known))

			assert.Equal(t, testCase.expectedID, simulator.getMovePlatform().NewEdition.ID)
		})
	}
}

func TestConfirmMovePlatform_HoldsUntilContradicted(t *testing.T) {
	unverifiable := buildNewVersion(setUPC(""), setISRCs("", "", ""))
	mismatching := buildNewVersion(setID("recoded"), setNewUPC, setNewISRCs)
	misfiled := buildNewVersion(setCredit("Harbor Lanterns", namesakeProfile))
	testCases := map[string]struct {
		lookups       []model.Lookup
		expectedState model.MovePlatformState
	}{
		"platform kept its ID":            {[]model.Lookup{foundLookup, foundLookup}, "matched"},
		"unverifiable version":            {[]model.Lookup{buildOverlapLookup(unverifiable), buildOverlapLookup(unverifiable)}, "matched"},
		"unverifiable version disappears": {[]model.Lookup{buildOverlapLookup(unverifiable), foundLookup}, "waiting"},
		"mismatching version":             {[]model.Lookup{buildOverlapLookup(mismatching)}, "mismatch"},
		"mismatch beside unverifiable":    {[]model.Lookup{buildOverlapLookup(unverifiable, mismatching)}, "mismatch"},
		"version on another profile":      {[]model.Lookup{buildOverlapLookup(misfiled)}, "found"},
		"kept ID is missed once":          {[]model.Lookup{absentLookup, foundLookup}, "matched"},
		"kept ID is taken down":           {[]model.Lookup{absentLookup, absentLookup}, "waiting"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.confirmMovePlatform()

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, simulator.getMovePlatform().State)
		})
	}
}

func TestConfirmMovePlatform_HoldsWhileChecksSeeTheSame(t *testing.T) {
	testCases := map[string]model.Lookup{
		"version on another profile":   buildOverlapLookup(buildNewVersion(setCredit("Harbor Lanterns", namesakeProfile))),
		"version that no search finds": absentLookup,
	}
	for name, lookup := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.applyLookups(lookup, lookup)
			simulator.confirmMovePlatform()

			simulator.applyLookups(lookup, lookup)

			assert.Equal(t, model.MovePlatformMatched, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_NewIDWithoutOverlapIsUnverifiedOnlyInDistributorSwitch(t *testing.T) {
	for reason, expected := range map[model.MoveReason]model.MovePlatformState{"distributor_switch": "found", "reupload": "matched"} {
		t.Run(string(reason), func(t *testing.T) {
			simulator := startMove(reason, foundLookup, absentLookup, absentLookup)

			simulator.applyLookups(absentLookup, buildFoundLookup(buildNewVersion(setUPC(""))))

			assert.Equal(t, expected, simulator.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_NewVersionOnNamesakeProfileStopsAtFound(t *testing.T) {
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)

	simulator.applyLookups(buildOverlapLookup(buildNewVersion(setCredit("Harbor Lanterns", namesakeProfile))))

	row := simulator.getMovePlatform()
	assert.Equal(t, model.MovePlatformFound, row.State)
	assert.Equal(t, model.UnverifiedWrongProfile, row.UnverifiedReason)
}

func TestApplyObservation_OldVersionWithReplacedIDTakesOverNoMatch(t *testing.T) {
	newVersion, oldVersion := buildNewVersion(setNewISRCs), buildEdition(setID("replaced"))
	testCases := map[string][]model.Lookup{
		"between two checks": {buildFoundLookup(newVersion, oldVersion)},
		"after an absence":   {buildFoundLookup(newVersion), buildFoundLookup(newVersion, oldVersion)},
	}
	for name, lookups := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := startMove(model.MoveDistributorSwitch, foundLookup)
			simulator.applyLookups(buildOverlapLookup(newVersion))

			simulator.applyLookups(lookups...)

			assert.Equal(t, "new", simulator.getMovePlatform().NewEdition.ID)
		})
	}
}

func TestApplyObservation_OldVersionWithReplacedIDHidesNoLossOfTheNewVersion(t *testing.T) {
	oldVersion := buildEdition(setID("replaced"))
	simulator := startMove(model.MoveDistributorSwitch, foundLookup)
	simulator.applyLookups(buildOverlapLookup(buildNewVersion()), buildFoundLookup(oldVersion, buildNewVersion()))

	simulator.applyLookups(buildFoundLookup(oldVersion))

	assert.Equal(t, model.MovePlatformWaiting, simulator.getMovePlatform().State)
}
