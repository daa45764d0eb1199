package transport

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

// stateStore holds what all users of one platform have in common.
type stateStore interface {
	// get returns nil for a key that is absent or expired.
	get(ctx context.Context, key string) ([]byte, error)
	set(ctx context.Context, key string, value []byte, lifetime time.Duration) error
	// increment adds amount to a counter and returns the sum.
	increment(ctx context.Context, key string, amount int, lifetime time.Duration) (int, error)
	// reserveRequest returns the delay until the rate allows a request. It reserves
	// nothing when that delay exceeds maxDelay.
	reserveRequest(ctx context.Context, maxDelay time.Duration) (time.Duration, error)
	// lockToken serializes token renewals. The lock of a crashed process ends after lifetime.
	lockToken(ctx context.Context, lifetime time.Duration) (unlock func(), err error)
}

func newStateStore(redisClient redis.UniversalClient, api API) stateStore {
	if redisClient == nil {
		return newMemoryStore(api.RequestsPerSecond)
	}
	return newRedisStore(redisClient, api)
}

// LoadValue decodes the value that any worker stored under key, and reports whether there is one.
func (client *Client) LoadValue(ctx context.Context, key string, value any) (bool, error) {
	encodedValue, err := client.state.get(ctx, key)
	if err != nil || encodedValue == nil {
		return false, err
	}
	if err := json.Unmarshal(encodedValue, value); err != nil {
		return false, fmt.Errorf("decode shared value %s: %w", key, err)
	}
	return true, nil
}

// StoreValue shares value, as JSON, with all workers of this platform for lifetime.
func (client *Client) StoreValue(ctx context.Context, key string, value any, lifetime time.Duration) error {
	encodedValue, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode shared value %s: %w", key, err)
	}
	return client.state.set(ctx, key, encodedValue, lifetime)
}
