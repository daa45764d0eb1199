package notify_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDeletionEmail_NamesPurgeDateAndCancelLink(t *testing.T) {
	f := newFixture(t)
	f.requestDeletion()

	message := f.deliverOneEmail()

	for _, body := range []string{message.Text, message.HTML} {
		assert.Contains(t, body, "7 Feb 2027")
		assert.Contains(t, body, "https://stillspin.example/web/plan")
	}
}

func TestDeletionEmail_IgnoresEmailAlertsPreference(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE accounts SET email_alerts = false")
	f.requestDeletion()

	assert.Equal(t, "Your Stillspin account will be deleted", f.deliverOneEmail().Subject)
}

func TestDeletionEmail_IsDroppedAfterCancellation(t *testing.T) {
	f := newFixture(t)
	f.requestDeletion()
	f.executeSQL("UPDATE accounts SET deletion_requested_at = NULL")

	assert.Empty(t, f.deliverEntries())
}
