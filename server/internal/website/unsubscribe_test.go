package website_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/notify"
)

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
