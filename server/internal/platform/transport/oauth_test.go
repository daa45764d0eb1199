package transport_test

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

// oauthFixture is an API and its token endpoint.
type oauthFixture struct {
	apiServer *testServer
	config    platform.OAuthConfig
	grant     transport.OAuthGrant
	options   transport.Options
	// grants receives the refresh token of each token request, or else its grant type.
	grants chan string
}

// newOAuthFixture starts an API that accepts only validToken.
func newOAuthFixture(t *testing.T, validToken string, tokenHandlers ...http.HandlerFunc) *oauthFixture {
	grants := make(chan string, 100)
	handleToken := respondInSequence(tokenHandlers...)
	tokenServer := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		grants <- cmp.Or(request.PostFormValue("refresh_token"), request.PostFormValue("grant_type"))
		handleToken(writer, request)
	})
	apiServer := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		isAuthorized := request.Header.Get("Authorization") == "Bearer "+validToken
		status := http.StatusUnauthorized
		if isAuthorized {
			status = http.StatusOK
		}
		respondWith(status, `{}`)(writer, request)
	})
	config := platform.OAuthConfig{TokenURL: tokenServer.URL, ClientID: "id", ClientSecret: secret}
	return &oauthFixture{apiServer: apiServer, config: config, options: newSharedOptions(t), grants: grants}
}

func (fixture *oauthFixture) newWorker(t *testing.T) *transport.Client {
	return newClient(t, fixture.apiServer, transport.API{Credential: transport.NewOAuth(fixture.config, fixture.grant)}, fixture.options)
}

func (fixture *oauthFixture) listGrants() []string {
	close(fixture.grants)
	return lo.ChannelToSlice(fixture.grants)
}

// makeRenewalDue moves the stored token's renewal time into the past.
func (fixture *oauthFixture) makeRenewalDue(t *testing.T) {
	client, prefix := fixture.newWorker(t), transport.GetRedisKeyPrefix(model.PlatformSpotify)
	keys := fixture.options.Redis.Keys(t.Context(), prefix+"token:????????").Val()
	require.Len(t, keys, 1)
	key := strings.TrimPrefix(keys[0], prefix)
	var token map[string]any
	_, err := client.LoadValue(t.Context(), key, &token)
	require.NoError(t, err)
	token["renewAt"] = time.Time{}
	require.NoError(t, client.StoreValue(t.Context(), key, token, time.Hour))
}

func issueToken(number int) http.HandlerFunc {
	return respondWith(200, fmt.Sprintf(`{"access_token":"access-%d","refresh_token":"refresh-%d","expires_in":3600}`, number, number))
}

func TestOAuth_ConcurrentWorkersRedeemARefreshTokenOnce(t *testing.T) {
	fixture := newOAuthFixture(t, "access-2", issueToken(1), issueToken(2), issueToken(3))
	var requests sync.WaitGroup

	for range 4 {
		worker := fixture.newWorker(t)
		for range 4 {
			requests.Go(func() { assert.NoError(t, sendRequest(t, worker)) })
		}
	}
	requests.Wait()

	assert.Equal(t, []string{"client_credentials", "refresh-1"}, fixture.listGrants())
}

func TestOAuth_ReusesTokenWithoutRedis(t *testing.T) {
	fixture := newOAuthFixture(t, "access-1", issueToken(1))
	fixture.options = newLocalOptions()
	worker := fixture.newWorker(t)

	require.NoError(t, sendRequest(t, worker))
	require.NoError(t, sendRequest(t, worker))

	assert.Equal(t, []string{"client_credentials"}, fixture.listGrants())
}

func TestOAuth_Repeated401RenewsOnceAndPauses(t *testing.T) {
	fixture := newOAuthFixture(t, "none", issueToken(1), issueToken(2), issueToken(3))

	for range 3 {
		assert.Equal(t, model.ReasonCredentialsRejected, transport.GetReason(sendRequest(t, fixture.newWorker(t))))
	}

	assert.Equal(t, []string{"client_credentials", "refresh-1"}, fixture.listGrants())
}

func TestOAuth_ExchangesAgainAfterInvalidGrant(t *testing.T) {
	fixture := newOAuthFixture(t, "access-2", issueToken(1), respondWith(400, `{"error":"invalid_grant"}`), issueToken(2))

	require.NoError(t, sendRequest(t, fixture.newWorker(t)))

	assert.Equal(t, []string{"client_credentials", "refresh-1", "client_credentials"}, fixture.listGrants())
}

func TestOAuth_KeepsCurrentTokenWhileTheTokenEndpointFails(t *testing.T) {
	fixture := newOAuthFixture(t, "access-1", issueToken(1), respondWith(503, ``))
	require.NoError(t, sendRequest(t, fixture.newWorker(t)))
	fixture.makeRenewalDue(t)

	require.NoError(t, sendRequest(t, fixture.newWorker(t)))

	assert.Equal(t, []string{"client_credentials", "refresh-1"}, fixture.listGrants())
}

func TestOAuth_ExchangeLimitHoldsAcrossRestarts(t *testing.T) {
	fixture := newOAuthFixture(t, "none", respondWith(401, `{"error":"invalid_client"}`))
	fixture.grant.MaxExchangesPerHour, fixture.options.DefaultPause = 2, time.Nanosecond

	for range 10 {
		require.Error(t, sendRequest(t, fixture.newWorker(t)))
	}

	// A new hour can begin during the test.
	assert.Contains(t, []int{2, 3, 4}, len(fixture.listGrants()))
}

func TestOAuth_ConfiguredRefreshTokenReplacesClientCredentials(t *testing.T) {
	fixture := newOAuthFixture(t, "access-1", issueToken(1))
	fixture.grant.RefreshToken = "operator-token"

	require.NoError(t, sendRequest(t, fixture.newWorker(t)))

	assert.Equal(t, []string{"operator-token"}, fixture.listGrants())
}

func TestOAuth_ChangedSecretDiscardsTheStoredToken(t *testing.T) {
	fixture := newOAuthFixture(t, "access-1", issueToken(1))
	require.NoError(t, sendRequest(t, fixture.newWorker(t)))
	fixture.config.ClientSecret = "rotated"

	require.NoError(t, sendRequest(t, fixture.newWorker(t)))

	assert.Equal(t, []string{"client_credentials", "client_credentials"}, fixture.listGrants())
}

func TestOAuth_TokenErrorOmitsTheResponseBody(t *testing.T) {
	fixture := newOAuthFixture(t, "none", respondWith(400, `{"error":"invalid_client","error_description":"`+secret+`"}`))

	err := sendRequest(t, fixture.newWorker(t))

	assert.EqualError(t, err, "GET /v1/albums: get access token: token endpoint rejected the credentials with HTTP 400")
}

func TestOAuth_404FromTheTokenEndpointIsNoAbsence(t *testing.T) {
	err := sendRequest(t, newOAuthFixture(t, "none", respondWith(404, `{}`)).newWorker(t))

	require.Error(t, err)
	assert.NotErrorIs(t, err, platform.ErrNotFound)
}
