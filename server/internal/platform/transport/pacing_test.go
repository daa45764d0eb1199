package transport_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

func respondWithRetryAfter(status int, retryAfter string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", retryAfter)
		writer.WriteHeader(status)
	}
}

func TestPause_RetryAfterStopsEveryWorker(t *testing.T) {
	cases := []struct {
		name     string
		handle   http.HandlerFunc
		expected model.UnknownReason
	}{
		{"429 with seconds", respondWithRetryAfter(429, "86400"), model.ReasonRateLimited},
		{"429 with a date", respondWithRetryAfter(429, time.Now().Add(time.Hour).UTC().Format(http.TimeFormat)), model.ReasonRateLimited},
		{"503", respondWithRetryAfter(503, "3600"), model.ReasonUnavailable},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server, options := startServer(t, testCase.handle), newSharedOptions(t)
			options.DefaultPause = time.Nanosecond
			require.Error(t, sendRequest(t, newClient(t, server, transport.API{}, options)))

			err := sendRequest(t, newClient(t, server, transport.API{}, options))

			assert.Equal(t, testCase.expected, transport.GetReason(err))
			assert.EqualValues(t, 1, server.requestCount.Load())
		})
	}
}

func TestPause_LeavesOtherPlatformsRunning(t *testing.T) {
	server, options := startServer(t, respondInSequence(respondWith(429, ``), respondWith(200, `{}`))), newSharedOptions(t)
	require.Error(t, sendRequest(t, newClient(t, server, transport.API{Platform: model.PlatformTidal}, options)))

	assert.NoError(t, sendRequest(t, newClient(t, server, transport.API{Platform: model.PlatformDeezer}, options)))
}

func TestPause_EndsAlthoughRequestsKeepArriving(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, options transport.Options) {
		options.DefaultPause = 50 * time.Millisecond
		client := newClient(t, startServer(t, respondInSequence(respondWith(429, ``), respondWith(200, `{}`))), transport.API{}, options)

		assert.Eventually(t, func() bool { return sendRequest(t, client) == nil }, 30*time.Second, time.Millisecond)
	})
}

func TestPacing_DelaysRequestsAfterTheBurst(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, options transport.Options) {
		client := newClient(t, startServer(t, respondWith(200, `{}`)), transport.API{RequestsPerSecond: 50}, options)
		start := time.Now()

		for range 8 {
			require.NoError(t, sendRequest(t, client))
		}

		assert.Greater(t, time.Since(start), 55*time.Millisecond)
	})
}

func TestPacing_WorkersShareOneRate(t *testing.T) {
	server, options := startServer(t, respondWith(200, `{}`)), newSharedOptions(t)

	for range 8 {
		_ = sendRequest(t, newClient(t, server, transport.API{RequestsPerSecond: 0.001}, options))
	}

	assert.EqualValues(t, 5, server.requestCount.Load())
}

func TestPacing_FailsAtOnceWhenTheDelayOutlastsTheDeadline(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, options transport.Options) {
		client := newClient(t, startServer(t, respondWith(200, `{}`)), transport.API{RequestsPerSecond: 1.0 / 29}, options)
		ctx, cancel := context.WithTimeout(t.Context(), 25*time.Second)
		defer cancel()
		for range 5 {
			require.NoError(t, sendRequest(t, client))
		}

		err := client.GetJSON(ctx, "/albums", nil, new(any))

		assert.Equal(t, model.ReasonRateLimited, transport.GetReason(err))
	})
}

func TestQuota_CountsEveryWorkersAttempts(t *testing.T) {
	server, options := startServer(t, respondWith(503, ``)), newSharedOptions(t)
	api := transport.API{SelectQuota: func(string) transport.Quota { return transport.Quota{Name: "units", DailyLimit: 4, Location: time.UTC} }}
	require.Error(t, sendRequest(t, newClient(t, server, api, options)))

	err := sendRequest(t, newClient(t, server, api, options))

	assert.Equal(t, model.ReasonQuotaExhausted, transport.GetReason(err))
	assert.EqualValues(t, 4, server.requestCount.Load())
}

func TestGetJSON_SendsNothingWhileRedisFails(t *testing.T) {
	server, options := startServer(t, respondWith(200, `{}`)), newSharedOptions(t)
	require.NoError(t, options.Redis.Close())

	err := sendRequest(t, newClient(t, server, transport.API{}, options))

	assert.Equal(t, model.ReasonUnavailable, transport.GetReason(err))
	assert.Zero(t, server.requestCount.Load())
}
