package store

import (
	"context"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// CreateCheck inserts check with its platforms.
func (s *Store) CreateCheck(ctx context.Context, check model.Check) error {
	return wrapError(s.db.WithContext(ctx).Create(&check).Error, "create check of artist %s", check.ArtistID)
}

// GetCheck returns one of the account's checks with its platforms.
func (s *Store) GetCheck(ctx context.Context, accountID, checkID string) (model.Check, error) {
	var check model.Check
	err := s.db.WithContext(ctx).Scopes(ownedByAccount(accountID), preloadPlatforms).Where("id = ?", checkID).Take(&check).Error
	return check, wrapError(err, "get check %s", checkID)
}

// FindLastUserCheck returns the release's newest "Check now" with its platforms, or nil.
func (s *Store) FindLastUserCheck(ctx context.Context, releaseID string) (*model.Check, error) {
	var checks []*model.Check
	err := s.db.WithContext(ctx).Scopes(preloadPlatforms).
		Where("release_id = ?", releaseID).
		Order("started_at DESC, id DESC").Limit(1).
		Find(&checks).Error
	return lo.FirstOrEmpty(checks), wrapError(err, "find last check of release %s", releaseID)
}

// ListUnfinishedChecks returns the checks of requester that started before cutoff, without their platforms.
func (s *Store) ListUnfinishedChecks(ctx context.Context, requester model.CheckRequester, cutoff time.Time) ([]model.Check, error) {
	var checks []model.Check
	err := s.db.WithContext(ctx).Where("finished_at IS NULL AND requested_by = ? AND started_at < ?", requester, cutoff).Find(&checks).Error
	return checks, wrapError(err, "list unfinished checks requested by %s", requester)
}

// UpdateCheckResult writes the check's state, error and finish time.
func (s *Store) UpdateCheckResult(ctx context.Context, check model.Check) error {
	err := s.db.WithContext(ctx).Select("state", "error", "finished_at").Updates(&check).Error
	return wrapError(err, "update result of check %s", check.ID)
}

// DeleteChecksFinishedBefore deletes old checks with their platforms.
func (s *Store) DeleteChecksFinishedBefore(ctx context.Context, cutoff time.Time) error {
	return wrapError(s.db.WithContext(ctx).Where("finished_at < ?", cutoff).Delete(&model.Check{}).Error, "delete old checks")
}

func preloadPlatforms(db *gorm.DB) *gorm.DB {
	return db.Preload("Platforms", func(db *gorm.DB) *gorm.DB { return db.Order("platform") })
}
