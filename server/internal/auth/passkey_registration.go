package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// BeginPasskeyRegistration creates a challenge for an authenticator that holds none
// of the account's passkeys.
func (s *Service) BeginPasskeyRegistration(ctx context.Context, account model.Account) (Challenge, error) {
	passkeys, err := s.store.ListPasskeys(ctx, account.ID)
	if err != nil {
		return Challenge{}, err
	}
	user, err := newPasskeyUser(account, passkeys...)
	if err != nil {
		return Challenge{}, err
	}
	creation, sessionData, err := s.relyingParty.BeginRegistration(user, webauthn.WithExclusions(user.credentials.CredentialDescriptors()))
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey registration: %w", err)
	}
	return s.createChallenge(ctx, creation.Response, sessionData)
}

// FinishPasskeyRegistration stores the passkey in an authenticator's response.
func (s *Service) FinishPasskeyRegistration(
	ctx context.Context, account model.Account, name, challengeID string, response json.RawMessage,
) (model.Passkey, error) {
	passkey := model.Passkey{ID: model.NewID(), AccountID: account.ID, Name: strings.TrimSpace(name), CreatedAt: s.now()}
	if passkey.Name == "" {
		return model.Passkey{}, &model.ValidationError{Field: "name", Message: "Enter a name for the passkey."}
	}
	sessionData, err := s.consumeChallenge(ctx, challengeID)
	if err != nil {
		return model.Passkey{}, err
	}
	credential, err := s.verifyAttestation(account, sessionData, response)
	if err != nil {
		return model.Passkey{}, fmt.Errorf("%w: %w", ErrPasskeyRejected, err)
	}

	passkey.CredentialID = credential.ID
	if passkey.Credential, err = json.Marshal(credential); err != nil {
		return model.Passkey{}, fmt.Errorf("encode passkey %s: %w", passkey.ID, err)
	}
	err = s.store.CreatePasskey(ctx, passkey)
	if errors.Is(err, store.ErrDuplicate) {
		return model.Passkey{}, fmt.Errorf("%w: credential is already registered", ErrPasskeyRejected)
	}
	return passkey, err
}

func (s *Service) verifyAttestation(account model.Account, sessionData webauthn.SessionData, response json.RawMessage) (*webauthn.Credential, error) {
	attestation, err := protocol.ParseCredentialCreationResponseBytes(response)
	if err != nil {
		return nil, err
	}
	return s.relyingParty.CreateCredential(passkeyUser{account: account}, sessionData, attestation)
}
