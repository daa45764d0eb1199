package model

import (
	"net/mail"
	"strings"
)

// maxEmailByteCount is the longest address that SMTP can deliver to.
const maxEmailByteCount = 254

// ParseEmail returns one bare address, trimmed and in lower case, or a *ValidationError.
func ParseEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(removeInvisibleMarks(text)))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailByteCount {
		return "", &ValidationError{Field: "email", Message: "Enter an email address like name@example.com."}
	}
	return email, nil
}
