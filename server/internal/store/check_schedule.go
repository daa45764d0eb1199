package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// The plan condition is the negation of model.Account.IsReadOnly.
const isScheduledArtistSQL = `
monitoring_on AND EXISTS (
    SELECT FROM accounts
    WHERE accounts.id = artists.account_id AND deletion_requested_at IS NULL
      AND (plan_status IN ('active', 'past_due') OR plan_status = 'trial' AND trial_ends_at > ?)
)`

// LockDueArtists locks up to limit artists whose next check or confirmation is due,
// and skips those that another transaction has locked.
func (s *Store) LockDueArtists(ctx context.Context, now time.Time, limit int) ([]model.Artist, error) {
	var artists []model.Artist
	err := s.selectScheduledArtists(ctx, now).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
		Where("next_check_at <= ? OR confirmation_at <= ?", now, now).
		Order("least(next_check_at, confirmation_at)").Limit(limit).
		Find(&artists).Error
	return artists, wrapError(err, "lock due artists")
}

// IsArtistScheduled reports whether the artist's settings and account allow scheduled checks.
func (s *Store) IsArtistScheduled(ctx context.Context, artistID string, now time.Time) (bool, error) {
	var artistCount int64
	err := s.selectScheduledArtists(ctx, now).Where("id = ?", artistID).Count(&artistCount).Error
	return artistCount > 0, wrapError(err, "read schedule of artist %s", artistID)
}

// CountScheduledArtists returns the number of artists that scheduled checks look up on platform.
func (s *Store) CountScheduledArtists(ctx context.Context, platform model.PlatformCode, now time.Time) (int, error) {
	var artistCount int64
	err := s.selectScheduledArtists(ctx, now).
		Where("next_check_at IS NOT NULL AND jsonb_exists(monitored_platforms, ?)", platform).
		Count(&artistCount).Error
	return int(artistCount), wrapError(err, "count artists scheduled on %s", platform)
}

// GetCheckedArtist returns the artist of a check, for a worker that acts for no account.
func (s *Store) GetCheckedArtist(ctx context.Context, check model.Check) (model.Artist, error) {
	var artist model.Artist
	err := s.db.WithContext(ctx).Where("id = ?", check.ArtistID).Take(&artist).Error
	return artist, wrapError(err, "get artist of check %s", check.ID)
}

// UpdateArtistSchedule writes the columns that checks maintain. The caller holds the artist's lock.
func (s *Store) UpdateArtistSchedule(ctx context.Context, artist model.Artist) error {
	err := s.db.WithContext(ctx).Select("last_check_at", "next_check_at", "confirmation_at", "has_check_failed").Updates(&artist).Error
	return wrapError(err, "update schedule of artist %s", artist.ID)
}

func (s *Store) selectScheduledArtists(ctx context.Context, now time.Time) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Artist{}).Where(isScheduledArtistSQL, now)
}
