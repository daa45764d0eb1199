package website_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/triage"
)

func TestAlert_OpeningMarksItReadForTheApp(t *testing.T) {
	f := newFixture(t)
	group := f.raiseTakedown(t)

	f.openPage(t, "/web/alerts/"+group.ID)

	assert.NotNil(t, f.GetAlertGroup(t, group.ID).FirstAlert.ReadAt)
	f.Recorder.WaitForEvent(t, f.Account.ID, model.Event{Topic: model.TopicAlerts, ArtistID: f.Artist.ID})
}

func TestAlerts_ShowTheAppsReadMark(t *testing.T) {
	f := newFixture(t)
	alertID := f.raiseTakedown(t).FirstAlert.ID
	require.Equal(t, "Unread", f.openPage(t, "/web/alerts").getText("h2"))

	require.NoError(t, f.triage.UpdateAlert(t.Context(), f.Account.ID, alertID, triage.Update{ReadAt: new(f.Now())}))

	assert.Equal(t, "Read", f.openPage(t, "/web/alerts").getText("h2"))
}

func TestAlerts_CanBeMarkedReadWithoutAPlan(t *testing.T) {
	f := newFixture(t)
	group := f.raiseTakedown(t)
	f.cancelPlan(t)

	f.submitForm(t, f.openPage(t, "/web/alerts"), "Mark all read", nil)

	assert.NotNil(t, f.GetAlertGroup(t, group.ID).ReadAt)
}

func TestAlert_ShowsValueBeforeChange(t *testing.T) {
	f := newFixture(t)
	group := f.RaiseAlert(t, fakeplatform.ScenarioTitleChange, model.PlatformSpotify, f.CreateRelease(t, f.PublishRelease(1, 1)).UPC)

	assert.Equal(t, "Release 1", f.openPage(t, "/web/alerts/"+group.ID).getText("del"))
}

func TestAlert_ButtonClosesIt(t *testing.T) {
	tests := map[string]model.AlertState{"Mark resolved": "resolved", "Dismiss": "dismissed", "This is mine": "dismissed"}
	for label, expected := range tests {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			group := f.RaiseAlert(t, fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, f.CreateRelease(t, f.PublishRelease(1, 1)).UPC)

			f.submitForm(t, f.openPage(t, "/web/alerts/"+group.ID), label, nil)

			assert.Equal(t, expected, f.GetAlertGroup(t, group.ID).State)
		})
	}
}

func TestAlert_DismissalLeavesLaterAlertOpen(t *testing.T) {
	f := newFixture(t)
	upc := f.CreateRelease(t, f.PublishRelease(1, 1)).UPC
	group := f.RaiseAlert(t, fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, upc)
	outdatedPage := f.openPage(t, "/web/alerts/"+group.ID)
	f.RaiseAlert(t, fakeplatform.ScenarioWrongCredit, model.PlatformDeezer, upc)

	f.submitForm(t, outdatedPage, "Dismiss", nil)

	openGroups := f.ListOpenAlertGroups(t)
	require.Len(t, openGroups, 1)
	assert.Equal(t, []model.PlatformCode{model.PlatformDeezer}, openGroups[0].Platforms)
}

func TestAlerts_ClosedListCannotMarkOpenAlertsRead(t *testing.T) {
	f := newFixture(t)
	dismissal := triage.Update{State: new(model.AlertDismissed)}
	require.NoError(t, f.triage.UpdateAlertGroup(t.Context(), f.Account.ID, f.raiseTakedown(t).ID, dismissal))

	list := f.openPage(t, "/web/alerts?state=dismissed")

	require.Equal(t, "Unread", list.getText("h2"))
	assert.NotContains(t, list.getText("body"), "Mark all read")
}
