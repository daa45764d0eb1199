// Package notifytest connects a real Mailer to an in-memory inbox.
package notifytest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/internal/notify"
)

// NewMailer returns a mailer and the inbox that receives its mail until the test ends.
func NewMailer(t testing.TB) (*notify.Mailer, *fakemail.Inbox) {
	t.Helper()
	inbox, err := fakemail.Start()
	require.NoError(t, err)
	t.Cleanup(inbox.Close)
	mailer, err := notify.NewMailer(inbox.GetSMTPConfig())
	require.NoError(t, err)
	return mailer, inbox
}
