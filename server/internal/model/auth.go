package model

import (
	"encoding/json"
	"time"
)

// Session is one sign-in to the app or the website. Deleting it revokes its token.
type Session struct {
	ID        string
	AccountID string
	// ParentSessionID is the app session whose web link opened this website session.
	ParentSessionID *string
	LastUsedAt      time.Time

	Account Account
}

// SignInCode is the newest code that was emailed to one address.
type SignInCode struct {
	Email     string `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
	// FailureCount counts wrong codes since the last lock, across resends.
	FailureCount int
	LockedUntil  *time.Time
}

// RateLimitWindow counts the hits on one key until ExpiresAt.
type RateLimitWindow struct {
	Key       string `gorm:"primaryKey"`
	HitCount  int
	ExpiresAt time.Time
}

// WebLink is a single-use token that signs an app session's user in to the website.
type WebLink struct {
	TokenHash []byte
	SessionID string
	ExpiresAt time.Time
}

// Passkey is a WebAuthn credential of one account.
type Passkey struct {
	ID           string
	AccountID    string
	Name         string
	CredentialID []byte
	// Credential is the whole webauthn.Credential, whose flags every sign-in verifies.
	Credential json.RawMessage `gorm:"serializer:json"`
	CreatedAt  time.Time
	LastUsedAt *time.Time
}

// PasskeyChallenge is a WebAuthn ceremony that awaits its single response.
type PasskeyChallenge struct {
	ID string
	// SessionData is the ceremony's webauthn.SessionData.
	SessionData json.RawMessage `gorm:"serializer:json"`
	ExpiresAt   time.Time
}
