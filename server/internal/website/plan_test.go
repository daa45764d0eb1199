package website_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalog/catalogtest"
)

func TestPlan_CanceledPlanNamesWhomToContact(t *testing.T) {
	f := newFixture(t)
	f.cancelPlan(t)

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
