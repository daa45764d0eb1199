package api

import (
	"context"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) BeginPasskeySignIn(ctx context.Context, _ contract.BeginPasskeySignInRequestObject) (contract.BeginPasskeySignInResponseObject, error) {
	challenge, err := s.Auth.BeginPasskeySignIn(ctx, getGinContext(ctx).ClientIP())
	return contract.BeginPasskeySignIn200JSONResponse{ChallengeID: challenge.ID, Options: challenge.Options}, err
}

func (s *server) FinishPasskeySignIn(ctx context.Context, request contract.FinishPasskeySignInRequestObject) (contract.FinishPasskeySignInResponseObject, error) {
	grant, err := s.Auth.FinishPasskeySignIn(ctx, request.Body.ChallengeID, request.Body.Credential)
	return contract.FinishPasskeySignIn200JSONResponse{Token: grant.Token, AccountID: grant.AccountID}, err
}

func (s *server) BeginPasskeyRegistration(ctx context.Context, _ contract.BeginPasskeyRegistrationRequestObject) (contract.BeginPasskeyRegistrationResponseObject, error) {
	challenge, err := s.Auth.BeginPasskeyRegistration(ctx, getSession(ctx).Account)
	return contract.BeginPasskeyRegistration200JSONResponse{ChallengeID: challenge.ID, Options: challenge.Options}, err
}

func (s *server) FinishPasskeyRegistration(ctx context.Context, request contract.FinishPasskeyRegistrationRequestObject) (contract.FinishPasskeyRegistrationResponseObject, error) {
	body := request.Body
	passkey, err := s.Auth.FinishPasskeyRegistration(ctx, getSession(ctx).Account, body.Name, body.ChallengeID, body.Credential)
	return contract.FinishPasskeyRegistration201JSONResponse(convertPasskey(passkey)), err
}

func (s *server) ListPasskeys(ctx context.Context, _ contract.ListPasskeysRequestObject) (contract.ListPasskeysResponseObject, error) {
	passkeys, err := s.Store.ListPasskeys(ctx, getAccountID(ctx))
	return contract.ListPasskeys200JSONResponse{Items: convertItems(passkeys, convertPasskey)}, err
}

func (s *server) DeletePasskey(ctx context.Context, request contract.DeletePasskeyRequestObject) (contract.DeletePasskeyResponseObject, error) {
	return contract.DeletePasskey204Response{}, s.Store.DeletePasskey(ctx, getAccountID(ctx), request.ID)
}

func convertPasskey(passkey model.Passkey) contract.Passkey {
	return contract.Passkey{ID: passkey.ID, Name: passkey.Name, CreatedAt: passkey.CreatedAt, LastUsedAt: passkey.LastUsedAt}
}
