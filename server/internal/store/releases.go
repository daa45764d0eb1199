package store

import (
	"context"

	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// CreateReleases inserts releases with their tracks and an unchecked listing on
// every platform. It returns ErrDuplicate when the artist already has one of the UPCs.
func (s *Store) CreateReleases(ctx context.Context, releases []model.Release) error {
	for index := range releases {
		release := &releases[index]
		for _, platform := range model.AllPlatforms {
			release.Listings = append(release.Listings, model.NewListing(*release, platform))
		}
	}
	return wrapError(s.db.WithContext(ctx).Create(releases).Error, "create %d releases", len(releases))
}

// GetRelease returns one of the account's releases with its tracks and all its listings.
func (s *Store) GetRelease(ctx context.Context, accountID, releaseID string) (model.Release, error) {
	var release model.Release
	err := s.db.WithContext(ctx).
		Scopes(ownedByAccount(accountID), preloadTracks).
		Preload("Listings", func(db *gorm.DB) *gorm.DB { return db.Order("platform") }).
		Where("id = ?", releaseID).
		Take(&release).Error
	return release, wrapError(err, "get release %s", releaseID)
}

func preloadTracks(db *gorm.DB) *gorm.DB {
	return db.Preload("Tracks", func(db *gorm.DB) *gorm.DB { return db.Order("position") })
}

// RequireReleases returns model.ErrNotFound unless each of the distinct releaseIDs is the artist's.
func (s *Store) RequireReleases(ctx context.Context, artistID string, releaseIDs []string) error {
	var releaseCount int64
	err := s.db.WithContext(ctx).Model(&model.Release{}).
		Where("artist_id = ? AND id = ANY(?)", artistID, formatIDArray(releaseIDs)).
		Count(&releaseCount).Error
	if err == nil && int(releaseCount) != len(releaseIDs) {
		err = model.ErrNotFound
	}
	return wrapError(err, "get %d releases of artist %s", len(releaseIDs), artistID)
}
