package transport_test

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

func echoRequestURI(writer http.ResponseWriter, request *http.Request) {
	_ = json.NewEncoder(writer).Encode(request.RequestURI)
}

func TestGetJSON_KeepsTheBasePathOnTheConfiguredHost(t *testing.T) {
	client := newClient(t, startServer(t, echoRequestURI), transport.API{}, newLocalOptions())
	var actual string

	err := client.GetJSON(t.Context(), "/albums/a%2Fb", url.Values{"market": {"US"}}, &actual)

	require.NoError(t, err)
	assert.Equal(t, "/v1/albums/a%2Fb?market=US", actual)
}

func TestGetJSON_ClassifiesFailures(t *testing.T) {
	cases := []struct {
		name                 string
		handle               http.HandlerFunc
		expectedReason       model.UnknownReason
		expectedRequestCount int32
	}{
		{"400", respondWith(400, `{}`), model.ReasonInvalidResponse, 1},
		{"401", respondWith(401, ``), model.ReasonCredentialsRejected, 1},
		{"403", respondWith(403, `{}`), model.ReasonCredentialsRejected, 1},
		{"404 without JSON", respondWith(404, `<html>`), model.ReasonInvalidResponse, 1},
		{"429", respondWith(429, `Too many requests`), model.ReasonRateLimited, 1},
		{"503", respondWith(503, `{}`), model.ReasonUnavailable, 3},
		{"HTML inside 200", respondWith(200, `<html>`), model.ReasonInvalidResponse, 1},
		{"oversized body", respondWith(200, `{}`+strings.Repeat(" ", 16<<20)), model.ReasonInvalidResponse, 1},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := startServer(t, testCase.handle)

			err := sendRequest(t, newClient(t, server, transport.API{}, newLocalOptions()))

			assert.Equal(t, testCase.expectedReason, transport.GetReason(err))
			assert.Equal(t, testCase.expectedRequestCount, server.requestCount.Load())
		})
	}
}

func TestGetJSON_404WithJSONIsNotFound(t *testing.T) {
	client := newClient(t, startServer(t, respondWith(404, `{}`)), transport.API{}, newLocalOptions())

	assert.ErrorIs(t, sendRequest(t, client), platform.ErrNotFound)
}

func TestGetJSON_RetriesAnErrorThatTheAdapterFindsInside200(t *testing.T) {
	server := startServer(t, respondInSequence(respondWith(200, `"busy"`), respondWith(200, `"album"`)))
	classify := func(response transport.Response) error {
		if string(response.Body) == `"busy"` {
			return &transport.Error{IsRetryable: true}
		}
		return nil
	}
	var actual string

	err := newClient(t, server, transport.API{Classify: classify}, newLocalOptions()).GetJSON(t.Context(), "/albums", nil, &actual)

	require.NoError(t, err)
	assert.Equal(t, "album", actual)
}

func TestGetJSON_RetryDelayEndsAtTheDeadline(t *testing.T) {
	client := newClient(t, startServer(t, respondWith(503, ``)), transport.API{}, transport.Options{RetryDelay: time.Minute})
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	err := client.GetJSON(ctx, "/albums", nil, new(any))

	assert.Equal(t, model.ReasonTimeout, transport.GetReason(err))
}

func TestGetJSON_ErrorOmitsTheAPIKey(t *testing.T) {
	cases := map[string]http.HandlerFunc{
		"timeout":           func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() },
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"key in the body":   respondWith(400, `{"message":"invalid key `+secret+`"}`),
		"malformed redirect": func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Location", "/%zz?"+request.URL.RawQuery)
			writer.WriteHeader(http.StatusFound)
		},
	}
	for name, handle := range cases {
		t.Run(name, func(t *testing.T) {
			options := newLocalOptions()
			options.RequestTimeout = 50 * time.Millisecond
			api := transport.API{Credential: transport.NewQueryKey("key", secret)}

			err := sendRequest(t, newClient(t, startServer(t, handle), api, options))

			require.Error(t, err)
			assert.NotContains(t, transport.ToFailure(err).Detail, secret)
		})
	}
}

func TestGetJSON_DoesNotFollowARedirectToAnotherHost(t *testing.T) {
	otherServer := startServer(t, respondWith(200, `{}`))
	server := startServer(t, http.RedirectHandler(otherServer.URL, http.StatusFound).ServeHTTP)

	err := sendRequest(t, newClient(t, server, transport.API{}, newLocalOptions()))

	assert.Equal(t, model.ReasonInvalidResponse, transport.GetReason(err))
	assert.Zero(t, otherServer.requestCount.Load())
}

func TestGetLinkJSON_ResolvesLinkOnTheConfiguredHost(t *testing.T) {
	server := startServer(t, echoRequestURI)
	client := newClient(t, server, transport.API{}, newLocalOptions())
	links := map[string]string{
		"configured host":   server.URL + "/v1/albums?offset=5&limit=5",
		"production host":   "https://api.example.invalid/v1/albums?offset=5",
		"with base path":    "/v1/albums?offset=5",
		"without base path": "/albums?offset=5",
	}
	for name, link := range links {
		t.Run(name, func(t *testing.T) {
			var actual string

			err := client.GetLinkJSON(t.Context(), link, url.Values{"limit": {"50"}}, &actual)

			require.NoError(t, err)
			assert.Equal(t, "/v1/albums?limit=50&offset=5", actual)
		})
	}
}

func TestGetLinkJSON_RefusesAnotherHost(t *testing.T) {
	otherServer := startServer(t, respondWith(200, `{}`))
	client := newClient(t, startServer(t, respondWith(200, `{}`)), transport.API{}, newLocalOptions())

	err := client.GetLinkJSON(t.Context(), otherServer.URL+"/v1/albums", nil, new(any))

	assert.Equal(t, model.ReasonInvalidResponse, transport.GetReason(err))
	assert.Zero(t, otherServer.requestCount.Load())
}

func TestGetLinkJSON_MissingPageIsNoAbsence(t *testing.T) {
	client := newClient(t, startServer(t, respondWith(404, `{}`)), transport.API{}, newLocalOptions())

	err := client.GetLinkJSON(t.Context(), "/albums?offset=5", nil, new(any))

	require.Error(t, err)
	assert.NotErrorIs(t, err, platform.ErrNotFound)
}

func TestPostJSON_SendsTheBodyAgainOnARetry(t *testing.T) {
	echoBody := func(writer http.ResponseWriter, request *http.Request) { _, _ = io.Copy(writer, request.Body) }
	client := newClient(t, startServer(t, respondInSequence(respondWith(503, ``), echoBody)), transport.API{}, newLocalOptions())
	var actual string

	err := client.PostJSON(t.Context(), "/search", "query", &actual)

	require.NoError(t, err)
	assert.Equal(t, "query", actual)
}

func TestGetJSON_RemovesNULFromStrings(t *testing.T) {
	client := newClient(t, startServer(t, respondWith(200, `"Gl\u0000ass \\u0000"`)), transport.API{}, newLocalOptions())
	var actual string

	require.NoError(t, client.GetJSON(t.Context(), "/albums", nil, &actual))

	assert.Equal(t, `Glass \u0000`, actual)
}
