package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"net/url"
	"time"

	"stillspin.app/server/internal/model"
)

const (
	webLinkLifetime = 60 * time.Second
	webLinkPath     = "/web/enter"
)

// CreateWebLink returns an address that signs the session's user in to the website
// and opens page, for one of the account's artists unless artistID is empty.
func (s *Service) CreateWebLink(ctx context.Context, session model.Session, page model.WebPage, artistID string) (string, error) {
	token := rand.Text()
	query := url.Values{"token": {token}, "page": {string(page)}}
	if artistID != "" {
		if _, err := s.store.GetArtist(ctx, session.AccountID, artistID); err != nil {
			return "", err
		}
		query.Set("artist", artistID)
	}
	link := model.WebLink{TokenHash: hashLinkToken(token), SessionID: session.ID, ExpiresAt: s.now().Add(webLinkLifetime)}
	if err := s.store.CreateWebLink(ctx, link); err != nil {
		return "", err
	}
	linkURL := s.publicURL.JoinPath(webLinkPath)
	linkURL.RawQuery = query.Encode()
	return linkURL.String(), nil
}

// RedeemWebLink exchanges a link's token, once, for a website session. That session
// ends with the app's, so a sign-out leaves no valid cookie in the in-app browser.
func (s *Service) RedeemWebLink(ctx context.Context, token string) (Grant, error) {
	link, err := s.store.ConsumeWebLink(ctx, hashLinkToken(token), s.now())
	if err != nil {
		return Grant{}, replaceNotFound(err, ErrUnauthorized)
	}
	parent, err := s.store.GetSession(ctx, link.SessionID)
	if err != nil {
		return Grant{}, replaceNotFound(err, ErrUnauthorized)
	}
	return s.createSession(ctx, s.store, AudienceWebsite, model.Session{AccountID: parent.AccountID, ParentSessionID: &parent.ID})
}

func hashLinkToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
