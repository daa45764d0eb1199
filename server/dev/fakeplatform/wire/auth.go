package wire

import "net/http"

// The credentials that every fake platform accepts.
//
//nolint:gosec // These values grant access to the fake platforms only.
const (
	ClientID     = "fake-client-id"
	ClientSecret = "fake-client-secret"
	APIKey       = "fake-api-key"
	RefreshToken = "fake-refresh-token"
	AccessToken  = "fake-access-token"
)

// TokenPath is the path of every token endpoint.
const TokenPath = "/oauth/token" //nolint:gosec // A URL path, not a credential.

const tokenLifetimeSeconds = 3600

// RefreshableToken is a token response that includes a refresh token.
var RefreshableToken = OK(Object{"access_token": AccessToken, "refresh_token": RefreshToken, "token_type": "bearer", "expires_in": tokenLifetimeSeconds})

// IssueToken serves the OAuth client credentials grant with HTTP Basic authentication.
func IssueToken(request *http.Request) Response {
	clientID, clientSecret, _ := request.BasicAuth()
	if clientID != ClientID || clientSecret != ClientSecret {
		return Response{Status: http.StatusUnauthorized, Body: Object{"error": "invalid_client"}}
	}
	if request.PostFormValue("grant_type") != "client_credentials" {
		return Response{Status: http.StatusBadRequest, Body: Object{"error": "unsupported_grant_type"}}
	}
	return OK(Object{"access_token": AccessToken, "token_type": "Bearer", "expires_in": tokenLifetimeSeconds})
}

// RedeemRefreshToken serves the OAuth refresh token grant with the client secret in the form.
func RedeemRefreshToken(request *http.Request) Response {
	if request.PostFormValue("refresh_token") != RefreshToken || request.PostFormValue("client_secret") != ClientSecret {
		return Response{Status: http.StatusBadRequest, Body: Object{"error": "invalid_grant"}}
	}
	return RefreshableToken
}

// HasBearerToken reports whether the request carries AccessToken.
func HasBearerToken(request *http.Request) bool {
	return request.Header.Get("Authorization") == "Bearer "+AccessToken
}

// RequireAuthorization passes authorized requests to next and answers the others with rejection.
func RequireAuthorization(isAuthorized func(*http.Request) bool, rejection Response, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if !isAuthorized(request) {
			rejection.ServeHTTP(writer, request)
			return
		}
		next.ServeHTTP(writer, request)
	})
}
