package store

import (
	"context"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

const startCheckPlatformSQL = `
WITH started AS (
    UPDATE check_platforms SET state = 'running', attempt_count = attempt_count + 1, lease_expires_at = ?
    WHERE check_id = ? AND platform = ? AND finished_at IS NULL
    RETURNING check_id
), running AS (
    UPDATE checks SET state = 'running' WHERE id = (SELECT check_id FROM started) AND state = 'queued'
)
SELECT * FROM checks WHERE id = (SELECT check_id FROM started)`

const renewExpiredCheckLeasesSQL = `
WITH expired AS (
    SELECT check_id, platform FROM check_platforms
    WHERE finished_at IS NULL AND lease_expires_at <= ?
    ORDER BY lease_expires_at LIMIT ?
    FOR UPDATE SKIP LOCKED
)
UPDATE check_platforms SET lease_expires_at = ? FROM expired
WHERE check_platforms.check_id = expired.check_id AND check_platforms.platform = expired.platform
RETURNING check_platforms.*`

const failUnfinishedCheckPlatformsSQL = `
WITH failed AS (
    UPDATE check_platforms SET state = 'failed', unknown_reason = 'timeout', finished_at = ?
    WHERE check_id = ? AND finished_at IS NULL
    RETURNING check_id, platform
)
UPDATE listings SET unknown_reason = 'timeout'
FROM failed JOIN checks ON checks.id = failed.check_id
WHERE checks.release_id IS NULL AND NOT checks.is_confirmation
  AND listings.artist_id = checks.artist_id AND listings.platform = failed.platform
  AND listings.unknown_reason = '' AND listings.observed_at < checks.started_at`

// QueueDepth is the work that waits for a worker on one platform.
type QueueDepth struct {
	Platform    model.PlatformCode
	QueuedCount int
}

// StartCheckPlatform marks one platform of a check as running and returns the check
// without its platforms. It returns model.ErrNotFound when that platform has finished.
func (s *Store) StartCheckPlatform(ctx context.Context, checkID string, platform model.PlatformCode, leaseEnd time.Time) (model.Check, error) {
	var check model.Check
	result := s.db.WithContext(ctx).Raw(startCheckPlatformSQL, leaseEnd, checkID, platform).Scan(&check)
	return check, wrapError(requireAffectedRow(result), "start check %s on %s", checkID, platform)
}

// ExtendCheckLease shows that a worker is still running one platform of a check.
func (s *Store) ExtendCheckLease(ctx context.Context, checkID string, platform model.PlatformCode, leaseEnd time.Time) error {
	err := s.selectUnfinishedCheckPlatforms(ctx, checkID).Where("platform = ?", platform).Update("lease_expires_at", leaseEnd).Error
	return wrapError(err, "extend lease of check %s on %s", checkID, platform)
}

// RenewExpiredCheckLeases leases up to limit unfinished rows whose lease has expired until
// leaseEnd. It returns their checks, each with only those rows as its Platforms.
func (s *Store) RenewExpiredCheckLeases(ctx context.Context, now, leaseEnd time.Time, limit int) ([]model.Check, error) {
	var parts []model.CheckPlatform
	err := s.db.WithContext(ctx).Raw(renewExpiredCheckLeasesSQL, now, limit, leaseEnd).Scan(&parts).Error
	if err != nil || len(parts) == 0 {
		return nil, wrapError(err, "renew expired check leases")
	}
	partsByCheckID := lo.GroupBy(parts, func(part model.CheckPlatform) string { return part.CheckID })
	var checks []model.Check
	err = s.db.WithContext(ctx).Where("id = ANY(?)", formatIDArray(lo.Keys(partsByCheckID))).Order("started_at").Find(&checks).Error
	for index := range checks {
		checks[index].Platforms = partsByCheckID[checks[index].ID]
	}
	return checks, wrapError(err, "list checks with expired leases")
}

// FinishCheckPlatform records a platform's outcome. It returns model.ErrNotFound when
// another attempt has recorded one, in which case the transaction must change nothing.
func (s *Store) FinishCheckPlatform(ctx context.Context, part model.CheckPlatform) error {
	result := s.selectUnfinishedCheckPlatforms(ctx, part.CheckID).
		Where("platform = ?", part.Platform).
		Select("state", "found_count", "absent_count", "inconclusive_count", "unknown_reason", "finished_at").
		Updates(part)
	return wrapError(requireAffectedRow(result), "finish check %s on %s", part.CheckID, part.Platform)
}

// FailUnfinishedCheckPlatforms records a timeout for each platform of a check that has no outcome.
// A full check also records it on the listings that it left unchecked, so that they claim no all-clear.
func (s *Store) FailUnfinishedCheckPlatforms(ctx context.Context, checkID string, now time.Time) error {
	err := s.db.WithContext(ctx).Exec(failUnfinishedCheckPlatformsSQL, now, checkID).Error
	return wrapError(err, "fail unfinished platforms of check %s", checkID)
}

// ListQueueDepths returns an entry for each platform that has queued work.
func (s *Store) ListQueueDepths(ctx context.Context) ([]QueueDepth, error) {
	var depths []QueueDepth
	err := s.db.WithContext(ctx).Model(&model.CheckPlatform{}).
		Select("platform, count(*) AS queued_count").
		Where("finished_at IS NULL AND state = ?", model.CheckQueued).
		Group("platform").
		Scan(&depths).Error
	return depths, wrapError(err, "list queue depths")
}

func (s *Store) selectUnfinishedCheckPlatforms(ctx context.Context, checkID string) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.CheckPlatform{}).Where("check_id = ? AND finished_at IS NULL", checkID)
}
