package notify_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/notify"
	"stillspin.app/server/internal/notify/notifytest"
)

func TestSendSignInCode_PutsCodeInSubjectAndBothParts(t *testing.T) {
	mailer, inbox := notifytest.NewMailer(t)

	require.NoError(t, mailer.SendSignInCode(t.Context(), "owner@example.com", "048291"))

	messages := inbox.ListMessages("owner@example.com")
	require.Len(t, messages, 1)
	assert.Equal(t, "048291 is your Stillspin code", messages[0].Subject)
	assert.Contains(t, messages[0].Text, "048291")
	assert.Contains(t, messages[0].HTML, ">048291<")
}

func TestSendSignInCode_ReturnsRefusal(t *testing.T) {
	mailer, inbox := notifytest.NewMailer(t)
	inbox.SetAvailable(false)

	assert.ErrorContains(t, mailer.SendSignInCode(t.Context(), "owner@example.com", "048291"), "451")
}

func TestSendSignInCode_RefusesServerWithoutSTARTTLS(t *testing.T) {
	_, inbox := notifytest.NewMailer(t)
	config := inbox.GetSMTPConfig()
	config.Security = notify.SecuritySTARTTLS
	mailer, err := notify.NewMailer(config)
	require.NoError(t, err)

	assert.ErrorContains(t, mailer.SendSignInCode(t.Context(), "owner@example.com", "048291"), "STARTTLS")
}

func TestNewMailer_NamesInvalidVariable(t *testing.T) {
	for variableName, config := range map[string]notify.SMTPConfig{
		"MAIL_FROM":     {Host: "localhost", Port: 587, Security: "tls", From: "Stillspin"},
		"SMTP_SECURITY": {Host: "localhost", Port: 587, Security: "ssl", From: "alerts@example.com"},
		"SMTP_PORT":     {Host: "localhost", Port: 70000, Security: "tls", From: "alerts@example.com"},
	} {
		_, err := notify.NewMailer(config)

		assert.ErrorContains(t, err, variableName)
	}
}
