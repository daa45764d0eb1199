// Package auth signs users in to the app and the website, by emailed code, passkey
// or web link, and verifies the revocable session tokens that result.
package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"golang.org/x/crypto/hkdf"

	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/store"
)

const keyByteCount = 32

// Config holds the operator's sign-in settings.
type Config struct {
	// Secret is the source of the keys for codes and tokens. Changing it signs everyone out.
	Secret string
	// PublicURL is the server's address. Its host is the passkeys' relying party,
	// so changing the host invalidates every passkey.
	PublicURL string
	// ExtraPasskeyOrigins are web origins besides PublicURL that can use the passkeys.
	ExtraPasskeyOrigins []string `env:"PASSKEY_EXTRA_ORIGINS"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	// AndroidCertificateFingerprints are the SHA-256 fingerprints of the app's
	// signing certificates, as colon-separated hexadecimal.
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	// ClientRequestLimit is how many sign-ins one IP address can start in 15 minutes.
	ClientRequestLimit int `env:"SIGN_IN_CLIENT_REQUEST_LIMIT" envDefault:"50"`
}

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Store  *store.Store
	Mailer Mailer
	Events *events.Bus
	Now    func() time.Time
}

// Service holds the sign-in rules that the API and the website share.
type Service struct {
	store              *store.Store
	mailer             Mailer
	events             *events.Bus
	now                func() time.Time
	publicURL          *url.URL
	clientRequestLimit int
	apps               appIdentity
	relyingParty       *webauthn.WebAuthn
	codeKey            []byte
	tokenKey           []byte
}

// NewService validates config and derives the service's keys from its secret.
func NewService(config Config, dependencies Dependencies) (*Service, error) {
	codeKey, tokenKey, err := deriveKeys(config.Secret)
	if err != nil {
		return nil, err
	}
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil {
		return nil, fmt.Errorf("parse public URL: %w", err)
	}
	apps, err := parseAppIdentity(config)
	if err != nil {
		return nil, err
	}
	relyingParty, err := newRelyingParty(publicURL, config.ExtraPasskeyOrigins, apps)
	if err != nil {
		return nil, fmt.Errorf("configure passkeys for %s: %w", publicURL, err)
	}
	return &Service{
		store:              dependencies.Store,
		mailer:             dependencies.Mailer,
		events:             dependencies.Events,
		now:                dependencies.Now,
		publicURL:          publicURL,
		clientRequestLimit: config.ClientRequestLimit,
		apps:               apps,
		relyingParty:       relyingParty,
		codeKey:            codeKey,
		tokenKey:           tokenKey,
	}, nil
}

// PruneExpired deletes idle sessions and expired codes, links, challenges and rate limits.
func (s *Service) PruneExpired(ctx context.Context) error {
	if err := s.store.DeleteIdleSessions(ctx, s.now().Add(-SessionIdleTimeout)); err != nil {
		return err
	}
	return s.store.DeleteExpiredSignInRows(ctx, s.now())
}

func deriveKeys(secret string) (codeKey, tokenKey []byte, err error) {
	if len(secret) < keyByteCount {
		return nil, nil, fmt.Errorf("secret has %d bytes, expected at least %d", len(secret), keyByteCount)
	}
	keys := make([]byte, 2*keyByteCount)
	if _, err := io.ReadFull(hkdf.New(sha256.New, []byte(secret), nil, []byte("stillspin auth")), keys); err != nil {
		return nil, nil, fmt.Errorf("derive keys: %w", err)
	}
	return keys[:keyByteCount], keys[keyByteCount:], nil
}
