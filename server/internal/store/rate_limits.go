package store

import (
	"context"
	"database/sql"
	"time"

	"stillspin.app/server/internal/model"
)

const recordRateLimitHitSQL = `
INSERT INTO rate_limit_windows AS stored (key, hit_count, expires_at) VALUES (@key, 1, @expiresAt)
ON CONFLICT (key) DO UPDATE
SET hit_count = CASE WHEN stored.expires_at > @now THEN stored.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
RETURNING *`

// RecordRateLimitHit atomically adds a hit to the key's window and returns the
// window. The first hit after an expiry opens a new window of the given duration.
func (s *Store) RecordRateLimitHit(ctx context.Context, key string, duration time.Duration, now time.Time) (model.RateLimitWindow, error) {
	var window model.RateLimitWindow
	err := s.db.WithContext(ctx).
		Raw(recordRateLimitHitSQL, sql.Named("key", key), sql.Named("now", now), sql.Named("expiresAt", now.Add(duration))).
		Find(&window).Error
	return window, wrapError(err, "record rate limit hit")
}

// GetRateLimitWindow returns the key's window, which has no hits when none is open at now.
func (s *Store) GetRateLimitWindow(ctx context.Context, key string, now time.Time) (model.RateLimitWindow, error) {
	var window model.RateLimitWindow
	err := s.db.WithContext(ctx).Where("key = ? AND expires_at > ?", key, now).Find(&window).Error
	return window, wrapError(err, "get rate limit window")
}
