package notify

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"strings"
)

// ErrInvalidUnsubscribeToken means that the token was not signed with this server's secret.
var ErrInvalidUnsubscribeToken = errors.New("invalid unsubscribe token")

// CreateUnsubscribeToken returns a URL-safe token that only turns off the account's
// email alerts. It never expires, because the link in an old email must still work.
func CreateUnsubscribeToken(secret []byte, accountID string) string {
	signature := hmac.New(sha256.New, secret)
	signature.Write([]byte("unsubscribe:" + accountID))
	return accountID + "." + base64.RawURLEncoding.EncodeToString(signature.Sum(nil))
}

// ParseUnsubscribeToken returns the account ID of a valid token.
func ParseUnsubscribeToken(secret []byte, token string) (string, error) {
	accountID, _, _ := strings.Cut(token, ".")
	if !hmac.Equal([]byte(token), []byte(CreateUnsubscribeToken(secret, accountID))) {
		return "", ErrInvalidUnsubscribeToken
	}
	return accountID, nil
}
