package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

var (
	setNewUPC   = setUPC("700000000016")
	setNewISRCs = setISRCs("QZNEW2700001", "QZNEW2700002", "QZNEW2700003")
)

func buildNewVersion(changes ...editionChange) model.Edition {
	return buildEdition(append([]editionChange{setID("new")}, changes...)...)
}

// buildOverlapLookup shows the old version beside newVersions.
func buildOverlapLookup(newVersions ...model.Edition) model.Lookup {
	return buildFoundLookup(buildEdition(), newVersions...)
}

func startMove(reason model.MoveReason, earlierLookups ...model.Lookup) *simulator {
	s := simulateLookups(earlierLookups...)
	release := buildRelease()
	s.state.Moves = map[string]model.Move{releaseID: {
		Reason:    reason,
		Kit:       model.MoveKit{UPC: release.UPC, OriginalDate: release.OriginalDate, Recordings: release.Recordings()},
		Platforms: []model.MovePlatform{detection.StartMovePlatform(release, s.getListing(), nil)},
	}}
	return s
}

func (s *simulator) getMovePlatform() *model.MovePlatform {
	return &s.state.Moves[releaseID].Platforms[0]
}

func TestApplyObservation_ComparesNewVersionWithKit(t *testing.T) {
	testCases := map[string]struct {
		edition        model.Edition
		expectedState  model.MovePlatformState
		hasISRCWarning bool
	}{
		"same codes":               {buildNewVersion(), "matched", false},
		"new UPC":                  {buildNewVersion(setNewUPC), "matched", false},
		"no UPC shown":             {buildNewVersion(setUPC("")), "matched", false},
		"new ISRCs":                {buildNewVersion(setNewISRCs), "matched", true},
		"new UPC and ISRCs":        {buildNewVersion(setNewUPC, setNewISRCs), "mismatch", false},
		"new UPC and one new ISRC": {buildNewVersion(setNewUPC, setISRCs("QZNEW2700001")), "mismatch", false},
		"new date":                 {buildNewVersion(setDate("2027-03-01")), "mismatch", false},
		"coarser date":             {buildNewVersion(setDate("2024")), "matched", false},
		"no identifiers":           {buildNewVersion(setUPC(""), setISRCs("", "", "")), "found", false},
		"some ISRCs not shown":     {buildNewVersion(setUPC(""), setISRCs("")), "found", false},
		"compilation":              {buildNewVersion(setNewUPC, setTitle("Coastal Hits"), setTracks(foreignTrack, buildEdition().Tracks[0])), "waiting", false},
		"title track as a single":  {buildNewVersion(setNewUPC, setTracks(buildEdition().Tracks[0])), "waiting", false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := startMove(model.MoveDistributorSwitch, foundLookup)

			s.applyLookups(buildOverlapLookup(testCase.edition))

			assert.Equal(t, testCase.expectedState, s.getMovePlatform().State)
			assert.Equal(t, testCase.hasISRCWarning, s.getMovePlatform().HasISRCWarning)
		})
	}
}

func TestApplyObservation_FollowsBothVersionsOverTime(t *testing.T) {
	overlap, mismatch := buildOverlapLookup(buildNewVersion()), buildOverlapLookup(buildNewVersion(setDate("2027")))
	onlyNew, onlyMismatch := buildFoundLookup(buildNewVersion()), buildFoundLookup(buildNewVersion(setDate("2027")))
	onlyNewUPC := model.Lookup{Outcome: model.OutcomeAbsent, OtherEditions: []model.Edition{buildNewVersion(setNewUPC)}, IsEditionSearchComplete: true}
	failedSearch := model.Lookup{Outcome: model.OutcomeFound, Edition: new(buildEdition())}
	absentAndFailedSearch := model.Lookup{Outcome: model.OutcomeAbsent}
	testCases := map[string]struct {
		lookups        []model.Lookup
		expectedState  model.MovePlatformState
		expectedAlerts []string
	}{
		"only the old version":           {[]model.Lookup{foundLookup}, "waiting", nil},
		"same UPC without overlap":       {[]model.Lookup{onlyNew, onlyNew}, "found", nil},
		"new UPC without overlap":        {[]model.Lookup{onlyNewUPC, onlyNewUPC}, "matched", nil},
		"old removed after overlap":      {[]model.Lookup{overlap, onlyNew, onlyNew}, "matched", nil},
		"new version disappears":         {[]model.Lookup{overlap, foundLookup}, "waiting", nil},
		"both versions disappear":        {[]model.Lookup{overlap, absentLookup, absentLookup}, "waiting", []string{"open release_removed"}},
		"old removed while search fails": {[]model.Lookup{overlap, absentAndFailedSearch, absentAndFailedSearch}, "matched", nil},
		"mismatch while search fails":    {[]model.Lookup{mismatch, failedSearch}, "mismatch", []string{"open move_mismatch"}},
		"mismatch outlives old version":  {[]model.Lookup{mismatch, onlyMismatch, onlyMismatch}, "mismatch", []string{"open move_mismatch"}},
		"mismatch corrected":             {[]model.Lookup{mismatch, onlyMismatch, onlyNew, onlyNew}, "matched", []string{"resolved move_mismatch"}},
		"changed old version gets a new ID": {
			[]model.Lookup{buildChangedLookup(setTitle("Undertow II")), buildFoundLookup(buildNewVersion(setTitle("Undertow II")))},
			"found", []string{"open details_changed"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := startMove(model.MoveDistributorSwitch, foundLookup)

			s.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, s.getMovePlatform().State)
			assert.Equal(t, testCase.expectedAlerts, s.describeAlerts())
		})
	}
}

func TestApplyObservation_ReturningListingIsNewVersionOnlyInReuploadAfterConfirmedAbsence(t *testing.T) {
	testCases := map[string]struct {
		reason        model.MoveReason
		misses        []model.Lookup
		expectedState model.MovePlatformState
	}{
		"re-upload after takedown": {model.MoveReupload, []model.Lookup{absentLookup, absentLookup}, "matched"},
		"re-upload after one miss": {model.MoveReupload, []model.Lookup{absentLookup}, "waiting"},
		"switch after takedown":    {model.MoveDistributorSwitch, []model.Lookup{absentLookup, absentLookup}, "waiting"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := startMove(testCase.reason, foundLookup)

			s.applyLookups(append(testCase.misses, foundLookup, foundLookup)...)

			assert.Equal(t, testCase.expectedState, s.getMovePlatform().State)
		})
	}
}

func TestApplyObservation_MismatchIsHighAndListsExpectedBesideFound(t *testing.T) {
	s := startMove(model.MoveDistributorSwitch, foundLookup)

	s.applyLookups(buildOverlapLookup(buildNewVersion(setNewUPC, setNewISRCs, setDate("2027-03-01"))))

	require.Len(t, s.alerts, 1)
	assert.Equal(t, model.SeverityHigh, s.alerts[0].Severity)
	assert.Equal(t, []model.FieldChange{
		{Field: "upc", Before: "400000000015", After: "700000000016"},
		{Field: "isrcs", Before: "ZZTST2400001,ZZTST2400002,ZZTST2400003", After: "QZNEW2700001,QZNEW2700002,QZNEW2700003"},
		{Field: "date", Before: "2024-03-15", After: "2027-03-01"},
	}, s.alerts[0].Evidence.Changes)
}

func TestApplyObservation_AcceptsDateThatPlatformShowedBeforeTheMove(t *testing.T) {
	oldVersion := buildEdition(setDate("2024-03-14"))
	s := startMove(model.MoveDistributorSwitch, buildFoundLookup(oldVersion))

	s.applyLookups(buildFoundLookup(oldVersion, buildNewVersion(setDate("2024-03-14"))))

	assert.Equal(t, model.MovePlatformMatched, s.getMovePlatform().State)
}

func TestApplyObservation_DeliveryDateIsUnverifiableAndNoDetailChange(t *testing.T) {
	s := startMove(model.MoveDistributorSwitch, foundLookup)
	s.capabilities.HasOriginalDate = false
	newVersion := buildNewVersion(setDate("2027-03-01"))

	s.applyLookups(buildOverlapLookup(newVersion), buildFoundLookup(newVersion), buildFoundLookup(newVersion))

	assert.Equal(t, model.MovePlatformMatched, s.getMovePlatform().State)
	assert.True(t, s.getMovePlatform().IsDateUnverifiable)
	assert.Empty(t, s.alerts)
}

func TestApplyObservation_AnotherCatalogReleaseIsNoCandidate(t *testing.T) {
	s := startMove(model.MoveDistributorSwitch, foundLookup)
	s.state.Releases = append(s.state.Releases, model.Release{ID: "clean-edition", UPC: "700000000016"})

	s.applyLookups(buildOverlapLookup(buildNewVersion(setNewUPC, setNewISRCs)))

	assert.Equal(t, model.MovePlatformWaiting, s.getMovePlatform().State)
}

func TestConfirmMovePlatform_HoldsUntilAMismatchIsSeen(t *testing.T) {
	testCases := map[string]struct {
		lookup        model.Lookup
		expectedState model.MovePlatformState
	}{
		"platform kept its ID": {foundLookup, "matched"},
		"unverifiable version": {buildOverlapLookup(buildNewVersion(setUPC(""), setISRCs("", "", ""))), "matched"},
		"mismatching version":  {buildOverlapLookup(buildNewVersion(setNewUPC, setNewISRCs)), "mismatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := startMove(model.MoveDistributorSwitch, foundLookup)
			confirmedRow, err := detection.ConfirmMovePlatform(*s.getMovePlatform(), s.now)
			require.NoError(t, err)
			*s.getMovePlatform() = confirmedRow

			s.applyLookups(testCase.lookup, testCase.lookup)

			assert.Equal(t, testCase.expectedState, s.getMovePlatform().State)
		})
	}
}
