// Package events tells an account's open apps which data to fetch again. A Bus
// publishes to Redis from any process, and each Hub relays to its own WebSockets.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/model"
)

// Channel is the Redis channel that carries every Message.
const Channel = "stillspin:events"

const publishTimeout = 2 * time.Second

// Message is an event for an account's sockets or, without Event, the order to close them.
type Message struct {
	AccountID string `json:"accountId"`
	// SessionID, when set, limits the message to one session's sockets.
	SessionID string       `json:"sessionId,omitempty"`
	Event     *model.Event `json:"event,omitempty"`
}

// MarshalBinary lets go-redis encode the message.
func (message Message) MarshalBinary() ([]byte, error) {
	return json.Marshal(message)
}

// Bus publishes after a write has committed, so it logs a failure instead of
// returning it. A Hub makes its clients refetch when Redis is back.
type Bus struct {
	redis redis.UniversalClient
	log   *slog.Logger
}

// NewBus returns a bus that publishes through client.
func NewBus(client redis.UniversalClient, log *slog.Logger) *Bus {
	return &Bus{redis: client, log: log}
}

// Publish sends event to every socket of the account.
func (bus *Bus) Publish(ctx context.Context, accountID string, event model.Event) {
	bus.publishMessage(ctx, Message{AccountID: accountID, Event: &event})
}

// CloseSessionSockets disconnects a revoked session.
func (bus *Bus) CloseSessionSockets(ctx context.Context, accountID, sessionID string) {
	bus.publishMessage(ctx, Message{AccountID: accountID, SessionID: sessionID})
}

// CloseAccountSockets disconnects every session of the account.
func (bus *Bus) CloseAccountSockets(ctx context.Context, accountID string) {
	bus.publishMessage(ctx, Message{AccountID: accountID})
}

func (bus *Bus) publishMessage(ctx context.Context, message Message) {
	// Other devices need the message even when the requesting client has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := bus.redis.Publish(ctx, Channel, message).Err(); err != nil {
		bus.log.Warn("publish event", "account_id", message.AccountID, "error", err)
	}
}
