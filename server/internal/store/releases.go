package store

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

const refreshCatalogSummariesSQL = `
UPDATE artists SET
    release_count = (SELECT count(*) FROM releases WHERE artist_id = artists.id),
    cover_key = coalesce((
        SELECT cover_key FROM releases WHERE artist_id = artists.id AND cover_key <> ''
        ORDER BY original_date DESC, id DESC LIMIT 1
    ), '')
WHERE id = ANY(?)`

// CreateReleases inserts releases with their tracks and an unchecked listing on
// every platform. It returns ErrDuplicate when the artist already has one of the UPCs.
func (s *Store) CreateReleases(ctx context.Context, releases []model.Release) error {
	for index := range releases {
		release := &releases[index]
		for _, platform := range model.AllPlatforms {
			release.Listings = append(release.Listings, model.NewListing(*release, platform))
		}
	}
	if err := s.db.WithContext(ctx).Create(releases).Error; err != nil {
		return wrapError(err, "create %d releases", len(releases))
	}
	artistIDs := lo.UniqMap(releases, func(release model.Release, _ int) string { return release.ArtistID })
	return s.refreshCatalogSummaries(ctx, artistIDs...)
}

// refreshCatalogSummaries follows each write that adds or removes a release, or changes
// its date or cover. The caller holds the artists' locks.
func (s *Store) refreshCatalogSummaries(ctx context.Context, artistIDs ...string) error {
	err := s.db.WithContext(ctx).Exec(refreshCatalogSummariesSQL, formatIDArray(artistIDs)).Error
	return wrapError(err, "refresh catalog summaries of %d artists", len(artistIDs))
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
