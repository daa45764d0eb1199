package transport_test

import (
	"cmp"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const secret = "top-secret"

// testServer is an API on loopback that counts its requests.
type testServer struct {
	*httptest.Server
	requestCount atomic.Int32
}

func startServer(t *testing.T, handle http.HandlerFunc) *testServer {
	server := &testServer{}
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.requestCount.Add(1)
		writer.Header().Set("Content-Type", "application/json")
		handle(writer, request)
	}))
	t.Cleanup(server.Close)
	return server
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// respondInSequence uses each handler once, and then repeats the last.
func respondInSequence(handlers ...http.HandlerFunc) http.HandlerFunc {
	var requestCount atomic.Int32
	return func(writer http.ResponseWriter, request *http.Request) {
		handlers[min(int(requestCount.Add(1)), len(handlers))-1](writer, request)
	}
}

func newLocalOptions() transport.Options {
	return transport.Options{RetryDelay: time.Microsecond, DefaultPause: time.Hour}
}

// newSharedOptions returns options under which several clients act as several workers.
func newSharedOptions(t *testing.T) transport.Options {
	options := newLocalOptions()
	options.Redis = redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { _ = options.Redis.Close() })
	return options
}

// runWithEachStore runs test with its state in the process, and in Redis.
func runWithEachStore(t *testing.T, test func(t *testing.T, options transport.Options)) {
	t.Run("memory", func(t *testing.T) { test(t, newLocalOptions()) })
	t.Run("redis", func(t *testing.T) { test(t, newSharedOptions(t)) })
}

func newClient(t *testing.T, server *testServer, api transport.API, options transport.Options) *transport.Client {
	api.Platform, api.BaseURL = cmp.Or(api.Platform, model.PlatformSpotify), "https://api.example.invalid/v1"
	client, err := transport.New(api, platform.ConnectionConfig{BaseURL: server.URL}, options)
	require.NoError(t, err)
	return client
}

func sendRequest(t *testing.T, client *transport.Client) error {
	return client.GetJSON(t.Context(), "/albums", nil, new(any))
}
