package website_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/notify"
)

func TestSetup_EachStepLeadsToTheNext(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 1)
	f.completeSignIn(t, f.openPage(t, "/web/sign-up"), "new@example.com")

	current := f.submitForm(t, f.openPage(t, "/web/plan"), "Start free trial", nil)
	current = f.submitForm(t, current, "Add artist", url.Values{"name": {catalogtest.ArtistName}})
	current = f.submitForm(t, current, "Save and continue", url.Values{"distributorId": {"distrokid"}})
	current = f.finishProgress(t, f.submitForm(t, current, "Find releases", url.Values{"link": {f.GetSpotifyLink(catalogtest.ArtistName)}}))
	f.finishProgress(t, f.submitForm(t, current, "Import ticked releases", nil))

	assert.Equal(t, "You’re all set", f.openPage(t, "/web/setup").getText("h1"))
}

func TestPlan_CanceledPlanNamesWhomToContact(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.accounts.SetPlan(t.Context(), catalogtest.Email, "Artist", model.PlanCanceled))

	assert.Contains(t, f.openPage(t, "/web/plan").getText("main"), "Write to help@stillspin.example")
}

func TestDeletion_NeedsTheTypedWord(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, "/web/plan/deletion"), "Delete my account", url.Values{"confirmation": {"yes"}})

	assert.Equal(t, "Type DELETE in capital letters. Nothing was changed.", result.getText("#confirmation-error"))
	assert.Nil(t, f.getAccount(t).DeletionRequestedAt)
}

func TestDeletion_IsRecordedAndSignsOut(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, "/web/plan/deletion"), "Delete my account", url.Values{"confirmation": {"DELETE"}})

	assert.Equal(t, "/web/sign-in", result.path)
	assert.NotNil(t, f.getAccount(t).DeletionRequestedAt)
}

func TestDeletion_CanBeCanceledAfterSigningIn(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.accounts.RequestDeletion(t.Context(), f.Account.ID))

	f.submitForm(t, f.completeSignIn(t, f.openPage(t, "/web/artists"), catalogtest.Email), "Cancel deletion", nil)

	assert.Nil(t, f.getAccount(t).DeletionRequestedAt)
}

func TestUnsubscribe_TakesEffectOnlyAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	confirmation := f.openPage(t, f.getUnsubscribePath(secret))
	require.True(t, f.getAccount(t).Prefs.EmailAlerts)

	f.submitForm(t, confirmation, "Turn off email alerts", nil)

	assert.False(t, f.getAccount(t).Prefs.EmailAlerts)
}

func TestUnsubscribe_AcceptsOneClickRequestWithoutSession(t *testing.T) {
	f := newFixture(t)
	f.signOut(t)

	response := f.recordResponse(newRequest(t, http.MethodPost, f.getUnsubscribePath(secret), "List-Unsubscribe=One-Click"))

	assert.Equal(t, http.StatusOK, response.Code)
	assert.False(t, f.getAccount(t).Prefs.EmailAlerts)
}

func TestUnsubscribe_RejectsTokenOfAnotherSecret(t *testing.T) {
	f := newFixture(t)

	result := f.postValues(t, f.getUnsubscribePath("another secret"), nil)

	assert.Equal(t, "That link doesn’t work", result.getText("h1"))
	assert.True(t, f.getAccount(t).Prefs.EmailAlerts)
}

func (f *fixture) getUnsubscribePath(tokenSecret string) string {
	return "/web/unsubscribe?token=" + notify.CreateUnsubscribeToken([]byte(tokenSecret), f.Account.ID)
}
