package transport

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/singleflight"

	"stillspin.app/server/internal/platform"
)

const (
	// renewalTimeout covers the wait for the lock, a refresh and an exchange.
	renewalTimeout = 45 * time.Second
	// storedTokenLifetime keeps a refresh token long after its access token has expired.
	storedTokenLifetime = 30 * 24 * time.Hour
)

// OAuthGrant describes how a platform issues access tokens.
type OAuthGrant struct {
	// TokenURL is the production token endpoint.
	TokenURL string
	Scopes   []string
	// RefreshToken, when set, is used instead of the client-credentials grant.
	RefreshToken string
	// RefreshesWithBasicAuth moves the client secret of a refresh from the form to the header.
	RefreshesWithBasicAuth bool
	// Scheme precedes the token in the Authorization header. The default is "Bearer".
	Scheme string
	// AccessTokenAlias is another name that the platform uses for the access_token field.
	AccessTokenAlias string
	// MaxExchangesPerHour limits all workers' client-credentials exchanges. 0 means no limit.
	MaxExchangesPerHour int
}

type oauthCredential struct {
	grant        OAuthGrant
	clientID     string
	clientSecret string
	// tokenKey depends on the credentials, so that changing them discards the stored token.
	tokenKey string
	renewals singleflight.Group
}

type storedToken struct {
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`
	RenewAt      time.Time `json:"renewAt"`
	ExpiresAt    time.Time `json:"expiresAt"`
}

func (token storedToken) isFresh(rejectedToken string) bool {
	return token.AccessToken != rejectedToken && time.Now().Before(token.RenewAt)
}

func (token storedToken) isUsable(rejectedToken string) bool {
	return token.AccessToken != rejectedToken && time.Now().Before(token.ExpiresAt)
}

// NewOAuth returns a credential whose access token all workers share.
func NewOAuth(config platform.OAuthConfig, grant OAuthGrant) Credential {
	grant.TokenURL = cmp.Or(config.TokenURL, grant.TokenURL)
	grant.Scheme = cmp.Or(grant.Scheme, "Bearer")
	digest := sha256.Sum256(fmt.Appendln(nil, grant.TokenURL, config.ClientID, config.ClientSecret, grant.RefreshToken))
	return &oauthCredential{
		grant:        grant,
		clientID:     config.ClientID,
		clientSecret: config.ClientSecret,
		tokenKey:     fmt.Sprintf("token:%.4x", digest),
	}
}

func (credential *oauthCredential) authorize(client *Client, request *http.Request, rejectedToken string) (string, error) {
	token, err := credential.getToken(request.Context(), client, rejectedToken)
	if err != nil {
		return "", fmt.Errorf("get access token: %w", err)
	}
	request.Header.Set("Authorization", credential.grant.Scheme+" "+token.AccessToken)
	return token.AccessToken, nil
}

func (credential *oauthCredential) getToken(ctx context.Context, client *Client, rejectedToken string) (storedToken, error) {
	var token storedToken
	if _, err := client.LoadValue(ctx, credential.tokenKey, &token); err != nil || token.isFresh(rejectedToken) {
		return token, err
	}
	// The renewal outlives ctx, because abandoning it would lose a single-use refresh token.
	results := credential.renewals.DoChan(rejectedToken, func() (any, error) {
		renewalContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), renewalTimeout)
		defer cancel()
		return credential.renewToken(renewalContext, client, rejectedToken)
	})
	select {
	case <-ctx.Done():
		return storedToken{}, ctx.Err()
	case result := <-results:
		return result.Val.(storedToken), result.Err
	}
}

func (credential *oauthCredential) renewToken(ctx context.Context, client *Client, rejectedToken string) (storedToken, error) {
	unlock, err := client.state.lockToken(ctx, renewalTimeout)
	if err != nil {
		return storedToken{}, err
	}
	defer unlock()

	// The previous holder of the lock may have renewed the token.
	var current storedToken
	if _, err := client.LoadValue(ctx, credential.tokenKey, &current); err != nil || current.isFresh(rejectedToken) {
		return current, err
	}
	renewed, err := credential.requestToken(ctx, client, current.RefreshToken)
	if asError(err).IsRetryable && current.isUsable(rejectedToken) {
		return current, nil
	}
	if err != nil {
		return storedToken{}, err
	}
	return renewed, client.StoreValue(ctx, credential.tokenKey, renewed, storedTokenLifetime)
}
