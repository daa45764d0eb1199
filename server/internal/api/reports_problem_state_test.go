package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (f *fixture) getProblemState(reportID string) model.ProblemState {
	return decodeBody[contract.Report](f.get("/reports/" + reportID)).ProblemState
}

func TestGetReport_ProblemStateFollowsEndAndRecurrence(t *testing.T) {
	tests := map[fakeplatform.Scenario]model.ReportKind{
		fakeplatform.ScenarioTakedown:        model.ReportMissingRelease,
		fakeplatform.ScenarioTrackUnplayable: model.ReportMissingRelease,
		fakeplatform.ScenarioTitleChange:     model.ReportWrongDetails,
		fakeplatform.ScenarioNamesakeProfile: model.ReportWrongProfile,
	}
	for scenario, kind := range tests {
		t.Run(string(scenario), func(t *testing.T) {
			f := newFixtureOn(t, model.PlatformSpotify)
			f.detectScenario(scenario, model.PlatformSpotify)
			report := f.createReport(object{"kind": kind, "platforms": []string{"spotify"}, "alertGroupId": f.getOnlyAlertGroup().ID})

			actual := []model.ProblemState{report.ProblemState}
			for _, nextScenario := range []fakeplatform.Scenario{fakeplatform.ScenarioRestore, scenario} {
				f.detectScenario(nextScenario, model.PlatformSpotify)
				actual = append(actual, f.getProblemState(report.ID))
			}

			assert.Equal(t, []model.ProblemState{"present", "ended", "present"}, actual)
		})
	}
}

func TestGetReport_ProblemIsPresentWhileAnyListingIsMissing(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	assert.Equal(t, model.ProblemPresent, f.createReport(object{"platforms": []string{"spotify", "deezer"}}).ProblemState)
}

func TestGetReport_ProblemWithoutAlertEndsWhenListingReturns(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)
	report := f.createSentReport()

	f.applyScenario(fakeplatform.ScenarioRestore, model.PlatformDeezer)
	f.runCheck()

	assert.Equal(t, model.ProblemEnded, f.getProblemState(report.ID))
}

func TestGetReport_DismissingDetailChangeDoesNotEndProblem(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTitleChange, model.PlatformDeezer)
	groupID := f.getOnlyAlertGroup().ID
	report := f.createReport(object{"kind": "wrong_details", "alertGroupId": groupID})

	f.patch("/alert-groups/"+groupID, object{"state": "dismissed"}).requireSuccess()
	f.runCheck()

	assert.NotEqual(t, model.ProblemEnded, f.getProblemState(report.ID))
}

func TestGetReport_ProblemIsUnknownWhereChecksCannotSeeIt(t *testing.T) {
	tests := map[string]struct {
		kind    model.ReportKind
		arrange func(*fixture)
	}{
		"copy":                {model.ReportCopy, func(*fixture) {}},
		"never seen missing":  {model.ReportMissingRelease, func(*fixture) {}},
		"no linked alert":     {model.ReportWrongDetails, func(*fixture) {}},
		"platform turned off": {model.ReportMissingRelease, func(f *fixture) { f.turnDeezerOff() }},
		"stale listing":       {model.ReportMissingRelease, func(f *fixture) { f.advanceClock(26 * time.Hour) }},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixtureOn(t, model.PlatformDeezer)
			f.runCheck()
			test.arrange(f)

			assert.Equal(t, model.ProblemUnknown, f.createReport(object{"kind": test.kind}).ProblemState)
		})
	}
}
