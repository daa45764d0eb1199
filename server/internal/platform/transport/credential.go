package transport

import (
	"crypto/ecdsa"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const signedTokenLifetime = 12 * time.Hour

// Credential authenticates requests. See NewOAuth, NewSignedJWT and NewQueryKey.
type Credential interface {
	// authorize adds the credential to request. A renewable credential replaces
	// rejectedToken and returns the access token that it used; others return "".
	authorize(client *Client, request *http.Request, rejectedToken string) (accessToken string, err error)
}

type queryKey struct {
	parameter string
	key       string
}

// NewQueryKey returns a credential that sends an API key as a query parameter.
func NewQueryKey(parameter, key string) Credential {
	return queryKey{parameter: parameter, key: key}
}

func (credential queryKey) authorize(_ *Client, request *http.Request, _ string) (string, error) {
	query := request.URL.Query()
	query.Set(credential.parameter, credential.key)
	request.URL.RawQuery = query.Encode()
	return "", nil
}

type signedJWT struct {
	tokens oauth2.TokenSource
}

// NewSignedJWT returns a credential that signs its own ES256 bearer tokens. Line
// breaks in privateKeyPEM may be written as \n, for single-line environment files.
func NewSignedJWT(issuer, keyID, privateKeyPEM string) (Credential, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(strings.ReplaceAll(privateKeyPEM, `\n`, "\n")))
	if err != nil {
		return nil, fmt.Errorf("parse private key: %w", err)
	}
	signer := jwtSigner{issuer: issuer, keyID: keyID, privateKey: privateKey}
	firstToken, err := signer.Token()
	if err != nil {
		return nil, err
	}
	return signedJWT{tokens: oauth2.ReuseTokenSourceWithExpiry(firstToken, signer, signedTokenLifetime/2)}, nil
}

func (credential signedJWT) authorize(_ *Client, request *http.Request, _ string) (string, error) {
	token, err := credential.tokens.Token()
	if err != nil {
		return "", err
	}
	token.SetAuthHeader(request)
	return "", nil
}

type jwtSigner struct {
	issuer     string
	keyID      string
	privateKey *ecdsa.PrivateKey
}

// Token implements oauth2.TokenSource.
func (signer jwtSigner) Token() (*oauth2.Token, error) {
	now := time.Now()
	expiry := now.Add(signedTokenLifetime)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{
		Issuer:    signer.issuer,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(expiry),
	})
	token.Header["kid"] = signer.keyID
	signedToken, err := token.SignedString(signer.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign ES256 token: %w", err)
	}
	return &oauth2.Token{AccessToken: signedToken, Expiry: expiry}, nil
}
