package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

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
			simulator := newSimulator()
			simulator.scanEditions(buildForeignEdition())

			simulator.applyScan(testCase.scan)

			assert.Equal(t, []string{testCase.expectedAlert}, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_RestoresExpiredEvidenceWithoutReopeningAlert(t *testing.T) {
	simulator := newSimulator()
	simulator.scanEditions(buildForeignEdition())
	simulator.dismissAlerts()
	simulator.alerts[0].Evidence = model.Evidence{IsExpired: true}

	simulator.scanEditions(buildForeignEdition())

	assert.Equal(t, []string{"dismissed foreign_release"}, simulator.describeAlerts())
	assert.Equal(t, "Deep Sleep", simulator.alerts[0].Evidence.FoundTitle)
}

func TestApplyObservation_ScanResolvesNoOtherKindOfAlert(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup, absentLookup)
	input := simulator.buildNextInput(inconclusiveLookup)
	input.Observation.ProfileScan = &model.ProfileScan{}

	simulator.applyInput(input)

	assert.Equal(t, []string{"open release_removed"}, simulator.describeAlerts())
}

func TestApplyObservation_IgnoresScanOlderThanTheStoredOne(t *testing.T) {
	simulator := newSimulator()
	staleInput := simulator.buildNextInput(foundLookup)
	staleInput.Observation.ProfileScan = &model.ProfileScan{}
	simulator.scanEditions(buildForeignEdition())

	simulator.applyInput(staleInput)

	assert.Equal(t, []string{"open foreign_release"}, simulator.describeAlerts())
}

func TestApplyObservation_IncompleteScanKeepsEarlierEditions(t *testing.T) {
	simulator := newSimulator()
	simulator.scanEditions(buildEdition())

	simulator.applyScan(model.ProfileScan{Editions: []model.Edition{buildForeignEdition()}, Failure: &model.Failure{Reason: model.ReasonTimeout}})

	assert.Equal(t, []model.Edition{buildForeignEdition(), buildEdition()}, simulator.state.ArtistPlatform.ScannedEditions)
	assert.Equal(t, model.ReasonTimeout, simulator.state.ArtistPlatform.ScanFailureReason)
}

func TestApplyObservation_ClaimedReleaseIsNotReportedAsGoneFromProfile(t *testing.T) {
	simulator := newSimulator()
	simulator.scanEditions(buildForeignEdition())
	simulator.state.Claims = []model.ClaimedRecording{{Title: "Deep Sleep"}}

	simulator.scanEditions(buildForeignEdition())

	assert.Equal(t, []string{"resolved foreign_release"}, simulator.describeAlerts())
	assert.Nil(t, simulator.alerts[0].CauseEndedAt)
}

func TestApplyObservation_RecordsWhenForeignReleaseLeftProfile(t *testing.T) {
	simulator := newSimulator()
	simulator.scanEditions(buildEdition(), buildForeignEdition())

	simulator.scanEditions(buildEdition())

	assert.Equal(t, &simulator.now, simulator.alerts[0].CauseEndedAt)
}
