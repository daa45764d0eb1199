package notify_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/notify"
)

func TestParseUnsubscribeToken_ReturnsAccountID(t *testing.T) {
	accountID, err := notify.ParseUnsubscribeToken(testSecret, notify.CreateUnsubscribeToken(testSecret, "account-1"))

	require.NoError(t, err)
	assert.Equal(t, "account-1", accountID)
}

func TestParseUnsubscribeToken_RejectsInvalidToken(t *testing.T) {
	for name, token := range map[string]string{
		"empty":           "",
		"unsigned":        "account-1",
		"another account": strings.Replace(notify.CreateUnsubscribeToken(testSecret, "account-1"), "account-1", "account-2", 1),
		"another secret":  notify.CreateUnsubscribeToken([]byte("other"), "account-1"),
	} {
		_, err := notify.ParseUnsubscribeToken(testSecret, token)

		assert.ErrorIs(t, err, notify.ErrInvalidUnsubscribeToken, name)
	}
}
