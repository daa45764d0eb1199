package store

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// HasReleases reports whether the artist's catalog has any release.
func (s *Store) HasReleases(ctx context.Context, artistID string) (bool, error) {
	var hasReleases bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM releases WHERE artist_id = ?)", artistID).Scan(&hasReleases).Error
	return hasReleases, wrapError(err, "find a release of artist %s", artistID)
}

// ListCatalog returns all of an artist's releases with their tracks, in order of creation.
func (s *Store) ListCatalog(ctx context.Context, artistID string) ([]model.Release, error) {
	var releases []model.Release
	err := s.db.WithContext(ctx).Scopes(preloadTracks).Where("artist_id = ?", artistID).Order("id").Find(&releases).Error
	return releases, wrapError(err, "list catalog of artist %s", artistID)
}

// UpdateReleaseDetails writes the release's columns and replaces its tracks. Call it in a transaction.
func (s *Store) UpdateReleaseDetails(ctx context.Context, release model.Release) error {
	db := s.db.WithContext(ctx)
	result := db.Select("title", "type", "upc", "original_date", "cover_key", "distributor_id", "is_awaiting_launch").Updates(&release)
	if err := requireAffectedRow(result); err != nil {
		return wrapError(err, "update release %s", release.ID)
	}
	if err := db.Where("release_id = ?", release.ID).Delete(&model.Track{}).Error; err != nil {
		return wrapError(err, "delete tracks of release %s", release.ID)
	}
	if err := db.Create(release.Tracks).Error; err != nil {
		return wrapError(err, "create tracks of release %s", release.ID)
	}
	return s.refreshCatalogSummaries(ctx, release.ArtistID)
}

// ReplaceListings inserts listings in place of the release's listings on the same
// platforms, whose history is deleted with them. Call it in a transaction.
func (s *Store) ReplaceListings(ctx context.Context, releaseID string, listings []model.Listing) error {
	platforms := lo.Map(listings, func(listing model.Listing, _ int) model.PlatformCode { return listing.Platform })
	if err := s.db.WithContext(ctx).Where("release_id = ? AND platform IN ?", releaseID, platforms).Delete(&model.Listing{}).Error; err != nil {
		return wrapError(err, "delete listings of release %s", releaseID)
	}
	return wrapError(s.db.WithContext(ctx).Create(listings).Error, "create listings of release %s", releaseID)
}

// DeleteRelease deletes a release with the rows that depend on it, including the alert
// groups that had only its alerts. Call it in a transaction.
func (s *Store) DeleteRelease(ctx context.Context, release model.Release) error {
	if err := requireAffectedRow(s.db.WithContext(ctx).Where("id = ?", release.ID).Delete(&model.Release{})); err != nil {
		return wrapError(err, "delete release %s", release.ID)
	}
	err := s.db.WithContext(ctx).
		Where("artist_id = ? AND NOT EXISTS (SELECT FROM alerts WHERE group_id = alert_groups.id)", release.ArtistID).
		Delete(&model.AlertGroup{}).Error
	if err != nil {
		return wrapError(err, "delete alert groups of release %s", release.ID)
	}
	return s.refreshCatalogSummaries(ctx, release.ArtistID)
}

// DeleteArtist deletes an artist with the rows that depend on it.
func (s *Store) DeleteArtist(ctx context.Context, artistID string) error {
	return wrapError(requireAffectedRow(s.db.WithContext(ctx).Where("id = ?", artistID).Delete(&model.Artist{})), "delete artist %s", artistID)
}
