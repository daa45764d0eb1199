package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseToken_RequiresAlgorithmIssuerAndExpiry(t *testing.T) {
	service := &Service{tokenKey: []byte("key"), now: time.Now}
	expiry := time.Now().Add(time.Hour).Unix()
	tests := map[string]struct {
		method      jwt.SigningMethod
		claims      jwt.MapClaims
		expectedErr error
	}{
		"valid":           {jwt.SigningMethodHS256, jwt.MapClaims{"aud": "app", "iss": "stillspin", "exp": expiry}, nil},
		"other algorithm": {jwt.SigningMethodHS512, jwt.MapClaims{"aud": "app", "iss": "stillspin", "exp": expiry}, jwt.ErrTokenSignatureInvalid},
		"other issuer":    {jwt.SigningMethodHS256, jwt.MapClaims{"aud": "app", "iss": "other", "exp": expiry}, jwt.ErrTokenInvalidIssuer},
		"no expiry":       {jwt.SigningMethodHS256, jwt.MapClaims{"aud": "app", "iss": "stillspin"}, jwt.ErrTokenRequiredClaimMissing},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(test.method, test.claims).SignedString(service.tokenKey)
			require.NoError(t, err)

			_, err = service.parseToken(AudienceApp, token)

			assert.ErrorIs(t, err, test.expectedErr)
		})
	}
}
