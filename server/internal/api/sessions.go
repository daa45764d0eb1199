package api

import (
	"context"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/auth"
)

func (s *server) RequestSignInCode(ctx context.Context, request contract.RequestSignInCodeRequestObject) (contract.RequestSignInCodeResponseObject, error) {
	err := s.Auth.RequestCode(ctx, auth.FlowApp, request.Body.Email, getGinContext(ctx).ClientIP())
	return contract.RequestSignInCode204Response{}, err
}

func (s *server) VerifySignInCode(ctx context.Context, request contract.VerifySignInCodeRequestObject) (contract.VerifySignInCodeResponseObject, error) {
	grant, err := s.Auth.VerifyCode(ctx, auth.FlowApp, request.Body.Email, request.Body.Code)
	return contract.VerifySignInCode200JSONResponse{Token: grant.Token, AccountID: grant.AccountID}, err
}

func (s *server) SignOut(ctx context.Context, _ contract.SignOutRequestObject) (contract.SignOutResponseObject, error) {
	return contract.SignOut204Response{}, s.Auth.SignOut(ctx, getSession(ctx))
}
