package transport

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/go-redsync/redsync/v4"
	"github.com/go-redsync/redsync/v4/redis/goredis/v9"
	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/model"
)

// reserveScript is the generic cell rate algorithm, in microseconds on Redis's clock.
// The key holds the time at which all reserved requests would have been sent without a burst.
var reserveScript = redis.NewScript(`
local interval, burst_size, max_delay = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
local clock = redis.call('TIME')
local now = tonumber(clock[1]) * 1000000 + tonumber(clock[2])
local finish = math.max(now, tonumber(redis.call('GET', KEYS[1]) or 0)) + interval
local delay = math.max(0, finish - burst_size * interval - now)
if delay <= max_delay then
  redis.call('SET', KEYS[1], string.format('%.0f', finish), 'PX', math.ceil((finish - now) / 1000) + 1)
end
return delay
`)

// GetRedisKeyPrefix returns the prefix of every Redis key that holds state of a platform.
func GetRedisKeyPrefix(code model.PlatformCode) string {
	return "stillspin:platform:" + string(code) + ":"
}

type redisStore struct {
	client            redis.UniversalClient
	locks             *redsync.Redsync
	keyPrefix         string
	requestsPerSecond float64
}

func newRedisStore(client redis.UniversalClient, api API) *redisStore {
	return &redisStore{
		client:            client,
		locks:             redsync.New(goredis.NewPool(client)),
		keyPrefix:         GetRedisKeyPrefix(api.Platform),
		requestsPerSecond: api.RequestsPerSecond,
	}
}

func (store *redisStore) get(ctx context.Context, key string) ([]byte, error) {
	value, err := store.client.Get(ctx, store.keyPrefix+key).Bytes()
	if errors.Is(err, redis.Nil) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get %s from Redis: %w", key, err)
	}
	return value, nil
}

func (store *redisStore) set(ctx context.Context, key string, value []byte, lifetime time.Duration) error {
	if err := store.client.Set(ctx, store.keyPrefix+key, value, lifetime).Err(); err != nil {
		return fmt.Errorf("set %s in Redis: %w", key, err)
	}
	return nil
}

func (store *redisStore) increment(ctx context.Context, key string, amount int, lifetime time.Duration) (int, error) {
	transaction := store.client.TxPipeline()
	count := transaction.IncrBy(ctx, store.keyPrefix+key, int64(amount))
	transaction.Expire(ctx, store.keyPrefix+key, lifetime)
	if _, err := transaction.Exec(ctx); err != nil {
		return 0, fmt.Errorf("increment %s in Redis: %w", key, err)
	}
	return int(count.Val()), nil
}

func (store *redisStore) reserveRequest(ctx context.Context, maxDelay time.Duration) (time.Duration, error) {
	interval := time.Duration(float64(time.Second) / store.requestsPerSecond)
	keys := []string{store.keyPrefix + "rate"}
	microseconds, err := reserveScript.Run(ctx, store.client, keys, interval.Microseconds(), burstSize, maxDelay.Microseconds()).Int64()
	if err != nil {
		return 0, fmt.Errorf("reserve a request in Redis: %w", err)
	}
	return time.Duration(microseconds) * time.Microsecond, nil
}

func (store *redisStore) lockToken(ctx context.Context, lifetime time.Duration) (func(), error) {
	mutex := store.locks.NewMutex(store.keyPrefix+"token-lock", redsync.WithExpiry(lifetime), redsync.WithTries(math.MaxInt))
	if err := mutex.LockContext(ctx); err != nil {
		return nil, fmt.Errorf("acquire the token lock in Redis: %w", err)
	}
	// A lock that cannot be released expires.
	return func() { _, _ = mutex.UnlockContext(ctx) }, nil
}
