package transport_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/platform/transport"
)

func TestNewSignedJWT_SignsWithASingleLineKey(t *testing.T) {
	privateKey := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	keyPEM := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(privateKey))})
	credential, err := transport.NewSignedJWT("TEAM", "KEY", strings.ReplaceAll(string(keyPEM), "\n", `\n`))
	require.NoError(t, err)
	server := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_ = json.NewEncoder(writer).Encode(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
	})
	var signedToken string

	require.NoError(t, newClient(t, server, transport.API{Credential: credential}, newLocalOptions()).GetJSON(t.Context(), "/albums", nil, &signedToken))

	getKey := func(*jwt.Token) (any, error) { return &privateKey.PublicKey, nil }
	token, err := jwt.Parse(signedToken, getKey, jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM"), jwt.WithExpirationRequired())
	require.NoError(t, err)
	assert.Equal(t, "KEY", token.Header["kid"])
}
