package auth

import (
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"stillspin.app/server/internal/model"
)

const challengeLifetime = 5 * time.Minute

// Challenge starts a WebAuthn ceremony.
type Challenge struct {
	ID string
	// Options is in WebAuthn's JSON form, without the publicKey wrapper.
	Options json.RawMessage
}

func newRelyingParty(publicURL *url.URL, extraOrigins []string, apps appIdentity) (*webauthn.WebAuthn, error) {
	return webauthn.New(&webauthn.Config{
		RPID:            publicURL.Hostname(),
		RPDisplayName:   "Stillspin",
		RPOrigins:       append([]string{publicURL.Scheme + "://" + publicURL.Host}, extraOrigins...),
		RPOpaqueOrigins: apps.listAndroidOrigins(),
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		// No extension output is read, so one that a phone adds unrequested must not fail the ceremony.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
}

func (s *Service) createChallenge(ctx context.Context, options any, sessionData *webauthn.SessionData) (Challenge, error) {
	optionsJSON, err := json.Marshal(options)
	if err != nil {
		return Challenge{}, fmt.Errorf("encode passkey options: %w", err)
	}
	sessionJSON, err := json.Marshal(sessionData)
	if err != nil {
		return Challenge{}, fmt.Errorf("encode passkey session data: %w", err)
	}
	stored := model.PasskeyChallenge{ID: model.NewID(), SessionData: sessionJSON, ExpiresAt: s.now().Add(challengeLifetime)}
	return Challenge{ID: stored.ID, Options: optionsJSON}, s.store.CreatePasskeyChallenge(ctx, stored)
}

func (s *Service) consumeChallenge(ctx context.Context, challengeID string) (webauthn.SessionData, error) {
	var sessionData webauthn.SessionData
	stored, err := s.store.ConsumePasskeyChallenge(ctx, challengeID, s.now())
	if err != nil {
		return sessionData, replaceNotFound(err, fmt.Errorf("%w: challenge is expired or already used", ErrPasskeyRejected))
	}
	if err := json.Unmarshal(stored.SessionData, &sessionData); err != nil {
		return sessionData, fmt.Errorf("decode passkey challenge %s: %w", challengeID, err)
	}
	return sessionData, nil
}

// passkeyUser implements webauthn.User.
type passkeyUser struct {
	account     model.Account
	credentials webauthn.Credentials
}

func newPasskeyUser(account model.Account, passkeys ...model.Passkey) (passkeyUser, error) {
	user := passkeyUser{account: account, credentials: make(webauthn.Credentials, len(passkeys))}
	for index, passkey := range passkeys {
		if err := json.Unmarshal(passkey.Credential, &user.credentials[index]); err != nil {
			return passkeyUser{}, fmt.Errorf("decode passkey %s: %w", passkey.ID, err)
		}
	}
	return user, nil
}

func (user passkeyUser) WebAuthnID() []byte                         { return []byte(user.account.ID) }
func (user passkeyUser) WebAuthnName() string                       { return user.account.Email }
func (user passkeyUser) WebAuthnDisplayName() string                { return user.account.Email }
func (user passkeyUser) WebAuthnCredentials() []webauthn.Credential { return user.credentials }
