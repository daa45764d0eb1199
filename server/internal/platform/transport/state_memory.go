package transport

import (
	"context"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

// memoryStore serves short-lived commands that run without Redis. It never frees expired entries.
type memoryStore struct {
	limiter    *rate.Limiter
	tokenMutex sync.Mutex

	entriesMutex sync.Mutex
	entries      map[string]memoryEntry
}

type memoryEntry struct {
	value     []byte
	count     int
	expiresAt time.Time
}

func newMemoryStore(requestsPerSecond float64) *memoryStore {
	return &memoryStore{
		limiter: rate.NewLimiter(rate.Limit(requestsPerSecond), burstSize),
		entries: map[string]memoryEntry{},
	}
}

func (store *memoryStore) get(_ context.Context, key string) ([]byte, error) {
	store.entriesMutex.Lock()
	defer store.entriesMutex.Unlock()
	return store.getUnexpiredEntry(key).value, nil
}

func (store *memoryStore) set(_ context.Context, key string, value []byte, lifetime time.Duration) error {
	store.entriesMutex.Lock()
	defer store.entriesMutex.Unlock()
	store.entries[key] = memoryEntry{value: value, expiresAt: time.Now().Add(lifetime)}
	return nil
}

func (store *memoryStore) increment(_ context.Context, key string, amount int, lifetime time.Duration) (int, error) {
	store.entriesMutex.Lock()
	defer store.entriesMutex.Unlock()
	count := store.getUnexpiredEntry(key).count + amount
	store.entries[key] = memoryEntry{count: count, expiresAt: time.Now().Add(lifetime)}
	return count, nil
}

func (store *memoryStore) reserveRequest(_ context.Context, maxDelay time.Duration) (time.Duration, error) {
	reservation := store.limiter.Reserve()
	delay := reservation.Delay()
	if delay > maxDelay {
		reservation.Cancel()
	}
	return delay, nil
}

func (store *memoryStore) lockToken(context.Context, time.Duration) (func(), error) {
	store.tokenMutex.Lock()
	return store.tokenMutex.Unlock, nil
}

func (store *memoryStore) getUnexpiredEntry(key string) memoryEntry {
	if entry := store.entries[key]; time.Now().Before(entry.expiresAt) {
		return entry
	}
	return memoryEntry{}
}
