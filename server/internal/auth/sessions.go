package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	// SessionIdleTimeout is how long a session lasts without a request.
	SessionIdleTimeout = 30 * 24 * time.Hour
	// lastUseResolution spares most requests the write of their session's last use.
	lastUseResolution = time.Hour
	// tokenLifetime ends even a session that is in constant use.
	tokenLifetime = 365 * 24 * time.Hour
	issuer        = "stillspin"
)

// Audience is where a token is valid. A website cookie is no bearer token, and the reverse.
type Audience string

const (
	AudienceApp     Audience = "app"
	AudienceWebsite Audience = "website"
)

// Only the website can cancel a deletion, so only it admits an account that is pending one.
func (audience Audience) admitsAccount(account model.Account) bool {
	return audience == AudienceWebsite || account.DeletionRequestedAt == nil
}

// Grant is the result of a sign-in.
type Grant struct {
	Token     string
	AccountID string
}

// Authenticate returns the token's session with its account, or ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, audience Audience, token string) (model.Session, error) {
	sessionID, err := s.parseToken(audience, token)
	if err != nil {
		return model.Session{}, ErrUnauthorized
	}
	session, err := s.store.GetSession(ctx, sessionID)
	if err != nil {
		return model.Session{}, replaceNotFound(err, ErrUnauthorized)
	}
	idleDuration := s.now().Sub(session.LastUsedAt)
	if idleDuration > SessionIdleTimeout || !audience.admitsAccount(session.Account) {
		return model.Session{}, ErrUnauthorized
	}
	if idleDuration < lastUseResolution {
		return session, nil
	}
	return session, s.store.UpdateSessionLastUse(ctx, session.ID, s.now())
}

// SignOut revokes the session's token and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session model.Session) error {
	if err := s.store.DeleteSession(ctx, session.ID); err != nil {
		return err
	}
	s.events.CloseSessionSockets(ctx, session.AccountID, session.ID)
	return nil
}

// createSession gives session its ID, stores it and signs its token.
func (s *Service) createSession(ctx context.Context, database *store.Store, audience Audience, session model.Session) (Grant, error) {
	session.ID = model.NewID()
	session.LastUsedAt = s.now()
	if err := database.CreateSession(ctx, &session); err != nil {
		return Grant{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID,
		Issuer:    issuer,
		Audience:  jwt.ClaimStrings{string(audience)},
		ExpiresAt: jwt.NewNumericDate(s.now().Add(tokenLifetime)),
	}).SignedString(s.tokenKey)
	if err != nil {
		return Grant{}, fmt.Errorf("sign token: %w", err)
	}
	return Grant{Token: token, AccountID: session.AccountID}, nil
}

func (s *Service) parseToken(audience Audience, token string) (sessionID string, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithIssuer(issuer),
		jwt.WithAudience(string(audience)),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	return claims.ID, err
}
