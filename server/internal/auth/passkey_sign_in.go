package auth

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"stillspin.app/server/internal/model"
)

// BeginPasskeySignIn creates a challenge that any discoverable passkey can sign.
func (s *Service) BeginPasskeySignIn(ctx context.Context, clientIP string) (Challenge, error) {
	if err := s.limitClientRequests(ctx, clientIP); err != nil {
		return Challenge{}, err
	}
	assertion, sessionData, err := s.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	return s.createChallenge(ctx, assertion.Response, sessionData)
}

// FinishPasskeySignIn exchanges a signed challenge, once, for an app session.
func (s *Service) FinishPasskeySignIn(ctx context.Context, challengeID string, response json.RawMessage) (Grant, error) {
	sessionData, err := s.consumeChallenge(ctx, challengeID)
	if err != nil {
		return Grant{}, err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(response)
	if err != nil {
		return Grant{}, fmt.Errorf("%w: %w", ErrPasskeyRejected, err)
	}
	passkey, err := s.store.GetPasskeyByCredentialID(ctx, assertion.RawID)
	if err != nil {
		return Grant{}, replaceNotFound(err, fmt.Errorf("%w: credential is not registered", ErrPasskeyRejected))
	}
	account, err := s.store.GetAccount(ctx, passkey.AccountID)
	if err != nil {
		return Grant{}, err
	}
	if passkey.Credential, err = s.verifyAssertion(account, passkey, sessionData, assertion); err != nil {
		return Grant{}, err
	}
	if !AudienceApp.admitsAccount(account) {
		return Grant{}, ErrDeletionPending
	}

	passkey.LastUsedAt = new(s.now())
	if err := s.store.UpdatePasskeyUse(ctx, passkey); err != nil {
		return Grant{}, err
	}
	return s.createSession(ctx, s.store, AudienceApp, model.Session{AccountID: account.ID})
}

// verifyAssertion returns the passkey's credential with its new counter and flags.
func (s *Service) verifyAssertion(
	account model.Account, passkey model.Passkey, sessionData webauthn.SessionData, assertion *protocol.ParsedCredentialAssertionData,
) (json.RawMessage, error) {
	getUser := func(_, _ []byte) (webauthn.User, error) { return newPasskeyUser(account, passkey) }
	credential, err := s.relyingParty.ValidateDiscoverableLogin(getUser, sessionData, assertion)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrPasskeyRejected, err)
	}
	if credential.Authenticator.CloneWarning {
		return nil, fmt.Errorf("%w: signature counter did not increase", ErrPasskeyRejected)
	}
	return json.Marshal(credential)
}
