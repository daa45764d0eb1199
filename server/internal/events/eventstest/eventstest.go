// Package eventstest runs the event bus and hub for other packages' tests.
package eventstest

import (
	"encoding/json"
	"log/slog"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
)

const waitTimeout = 20 * time.Second

// Recorder receives what its Bus publishes.
type Recorder struct {
	Bus      *events.Bus
	messages <-chan *redis.Message
}

// NewRecorder returns a recorder on its own Redis.
func NewRecorder(t testing.TB) *Recorder {
	t.Helper()
	client := fakeredis.NewClient(t)
	subscription := client.Subscribe(t.Context(), events.Channel)
	t.Cleanup(func() { require.NoError(t, subscription.Close()) })
	_, err := subscription.Receive(t.Context())
	require.NoError(t, err)
	return &Recorder{Bus: events.NewBus(client, slog.New(slog.DiscardHandler)), messages: subscription.Channel()}
}

// WaitForEvent consumes messages up to the expected one, and fails the test when it does not arrive.
func (recorder *Recorder) WaitForEvent(t testing.TB, accountID string, expected model.Event) {
	t.Helper()
	timeout := time.After(waitTimeout)
	for {
		select {
		case received := <-recorder.messages:
			var message events.Message
			require.NoError(t, json.Unmarshal([]byte(received.Payload), &message))
			if message.AccountID == accountID && message.Event != nil && *message.Event == expected {
				return
			}
		case <-timeout:
			t.Fatalf("event %+v was not published for account %s", expected, accountID)
		}
	}
}

// StartHub returns a subscribed hub that runs until the test ends.
func StartHub(t testing.TB, client redis.UniversalClient) *events.Hub {
	t.Helper()
	hub := events.NewHub(client, slog.New(slog.DiscardHandler))
	result := make(chan error)
	go func() { result <- hub.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
	select {
	case <-hub.Subscribed():
	case <-time.After(waitTimeout):
		t.Fatal("hub did not subscribe to Redis")
	}
	return hub
}
