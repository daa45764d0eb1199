package applemusic

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"strings"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
)

// The developer account whose tokens the fake accepts.
const (
	TeamID = "FAKETEAM01"
	KeyID  = "FAKEKEY001"
)

var getPrivateKey = sync.OnceValue(func() *ecdsa.PrivateKey {
	return lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
})

// EncodePrivateKey returns the content of the account's .p8 file. The key is generated once per process.
func EncodePrivateKey() string {
	block := &pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(getPrivateKey()))}
	return string(pem.EncodeToMemory(block))
}

func hasDeveloperToken(request *http.Request) bool {
	token, err := jwt.Parse(
		strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "),
		func(*jwt.Token) (any, error) { return getPrivateKey().Public(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}),
		jwt.WithIssuer(TeamID),
		jwt.WithExpirationRequired(),
	)
	return err == nil && token.Header["kid"] == KeyID
}
