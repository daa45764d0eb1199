package transport

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"

	"stillspin.app/server/internal/model"
)

const (
	// assumedTokenLifetime applies to a token response without expires_in.
	assumedTokenLifetime = time.Hour
	// renewalPercent is how much of its lifetime a token has used when it is renewed.
	renewalPercent = 90
)

// requestToken redeems the refresh token that the platform issued last. Without
// one, or after invalid_grant, it starts again from the operator's credentials.
func (credential *oauthCredential) requestToken(ctx context.Context, client *Client, refreshToken string) (storedToken, error) {
	httpClient := *client.httpClient
	if alias := credential.grant.AccessTokenAlias; alias != "" {
		httpClient.Transport = tokenFieldRenamer{alias: alias, next: httpClient.Transport}
	}
	ctx = context.WithValue(ctx, oauth2.HTTPClient, &httpClient)

	if refreshToken != "" && refreshToken != credential.grant.RefreshToken {
		token, err := credential.redeemRefreshToken(ctx, refreshToken)
		if !isInvalidGrant(err) {
			return client.convertTokenResult(token, err)
		}
	}
	if credential.grant.RefreshToken != "" {
		return client.convertTokenResult(credential.redeemRefreshToken(ctx, credential.grant.RefreshToken))
	}
	return credential.exchangeClientCredentials(ctx, client)
}

func (credential *oauthCredential) redeemRefreshToken(ctx context.Context, refreshToken string) (*oauth2.Token, error) {
	config := oauth2.Config{
		ClientID:     credential.clientID,
		ClientSecret: credential.clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: credential.grant.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
	}
	if credential.grant.RefreshesWithBasicAuth {
		config.Endpoint.AuthStyle = oauth2.AuthStyleInHeader
	}
	return config.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
}

// exchangeClientCredentials runs under the token lock, so it can read the counter before it adds to it.
func (credential *oauthCredential) exchangeClientCredentials(ctx context.Context, client *Client) (storedToken, error) {
	counterKey := credential.tokenKey + ":exchanges:" + time.Now().UTC().Format("2006-01-02T15")
	exchangeCount, err := client.state.increment(ctx, counterKey, 0, time.Hour)
	if err != nil {
		return storedToken{}, err
	}
	if limit := credential.grant.MaxExchangesPerHour; limit > 0 && exchangeCount >= limit {
		return storedToken{}, NewError(model.ReasonCredentialsRejected, "no usable token after %d exchanges in this hour", limit)
	}
	config := clientcredentials.Config{
		ClientID:     credential.clientID,
		ClientSecret: credential.clientSecret,
		TokenURL:     credential.grant.TokenURL,
		Scopes:       credential.grant.Scopes,
		AuthStyle:    oauth2.AuthStyleInHeader,
	}
	token, err := client.convertTokenResult(config.Token(ctx))
	if asError(err).IsRetryable {
		return storedToken{}, err
	}
	_, counterErr := client.state.increment(ctx, counterKey, 1, time.Hour)
	return token, errors.Join(err, counterErr)
}

func (client *Client) convertTokenResult(token *oauth2.Token, err error) (storedToken, error) {
	if err != nil {
		return storedToken{}, client.convertTokenError(err)
	}
	now := time.Now()
	lifetime := assumedTokenLifetime
	if !token.Expiry.IsZero() {
		lifetime = token.Expiry.Sub(now)
	}
	return storedToken{
		AccessToken:  token.AccessToken,
		RefreshToken: token.RefreshToken,
		RenewAt:      now.Add(lifetime / 100 * renewalPercent),
		ExpiresAt:    now.Add(lifetime),
	}, nil
}

// convertTokenError drops the text of an oauth2.RetrieveError, which quotes the response body.
func (client *Client) convertTokenError(err error) error {
	rejection, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return convertNetworkError(err)
	}
	response := Response{StatusCode: rejection.Response.StatusCode, Header: rejection.Response.Header, Body: rejection.Body}
	switch {
	case response.StatusCode == http.StatusTooManyRequests:
		return client.classifyResponse(response)
	case response.StatusCode >= http.StatusInternalServerError:
		return classifyStatus(response)
	default:
		detail := fmt.Sprintf("token endpoint rejected the credentials with HTTP %d", response.StatusCode)
		return &Error{Reason: model.ReasonCredentialsRejected, Detail: detail, RetryAfter: client.options.DefaultPause}
	}
}

// isInvalidGrant searches the body, because SoundCloud puts error codes in "error" or in "error_code".
func isInvalidGrant(err error) bool {
	rejection, ok := errors.AsType[*oauth2.RetrieveError](err)
	return ok && bytes.Contains(rejection.Body, []byte(`"invalid_grant"`))
}

// tokenFieldRenamer gives x/oauth2 the standard name of the access token field.
type tokenFieldRenamer struct {
	alias string
	next  http.RoundTripper
}

func (renamer tokenFieldRenamer) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := renamer.next.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, err
	}
	body = bytes.Replace(body, []byte(strconv.Quote(renamer.alias)), []byte(`"access_token"`), 1)
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}
