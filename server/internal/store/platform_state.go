package store

import (
	"context"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

const sumRecentAbsencesSQL = `
SELECT coalesce(sum(checked_listing_count), 0) AS checked_listing_count,
       coalesce(sum(absent_listing_count), 0) AS absent_listing_count,
       count(DISTINCT account_id) FILTER (WHERE absent_listing_count > 0) AS affected_account_count
FROM artist_platforms JOIN artists ON artists.id = artist_id
WHERE platform = ? AND observed_at >= ?`

// AbsenceTotal sums the absence samples of many artists.
type AbsenceTotal struct {
	model.AbsenceSample
	AffectedAccountCount int
}

// GetArtistPlatform returns the artist's profiles and last scan on platform.
func (s *Store) GetArtistPlatform(ctx context.Context, artistID string, platform model.PlatformCode) (model.ArtistPlatform, error) {
	var artistPlatform model.ArtistPlatform
	err := s.db.WithContext(ctx).Where("artist_id = ? AND platform = ?", artistID, platform).Take(&artistPlatform).Error
	return artistPlatform, wrapError(err, "get artist %s on %s", artistID, platform)
}

// UpdateArtistPlatform writes next. It leaves the scan, which is large, alone when it equals that of previous.
func (s *Store) UpdateArtistPlatform(ctx context.Context, previous, next model.ArtistPlatform) error {
	omittedColumns := []string{"artist_id", "platform"}
	if hasSameJSON(previous.ScannedEditions, next.ScannedEditions) {
		omittedColumns = append(omittedColumns, "scanned_editions")
	}
	err := s.db.WithContext(ctx).Select("*").Omit(omittedColumns...).Updates(&next).Error
	return wrapError(err, "update artist %s on %s", next.ArtistID, next.Platform)
}

// SumRecentAbsences totals the samples of the artists that were checked on platform since cutoff.
func (s *Store) SumRecentAbsences(ctx context.Context, platform model.PlatformCode, cutoff time.Time) (AbsenceTotal, error) {
	var total AbsenceTotal
	err := s.db.WithContext(ctx).Raw(sumRecentAbsencesSQL, platform, cutoff).Scan(&total).Error
	return total, wrapError(err, "sum recent absences on %s", platform)
}

// ListReleasesOnPlatform returns an artist's releases, or only the one with a non-nil
// releaseID, each with its tracks and its listing on platform.
func (s *Store) ListReleasesOnPlatform(ctx context.Context, artistID string, releaseID *string, platform model.PlatformCode) ([]model.Release, error) {
	query := s.db.WithContext(ctx).Scopes(preloadTracks).Preload("Listings", "platform = ?", platform).Where("artist_id = ?", artistID)
	if releaseID != nil {
		query = query.Where("id = ?", *releaseID)
	}
	var releases []model.Release
	err := query.Order("id").Find(&releases).Error
	return releases, wrapError(err, "list releases of artist %s on %s", artistID, platform)
}

// ListReleasesWithListings returns an artist's releases with their listings on every
// platform, without tracks, editions and baselines.
func (s *Store) ListReleasesWithListings(ctx context.Context, artistID string) ([]model.Release, error) {
	var releases []model.Release
	err := s.db.WithContext(ctx).
		Preload("Listings", func(db *gorm.DB) *gorm.DB { return db.Omit("edition", "baseline") }).
		Where("artist_id = ?", artistID).
		Find(&releases).Error
	return releases, wrapError(err, "list listings of artist %s", artistID)
}

// HasLaunchingRelease reports whether one of the artist's releases is past its date and still awaits its launch.
func (s *Store) HasLaunchingRelease(ctx context.Context, artistID string, now time.Time) (bool, error) {
	var dates []model.ReleaseDate
	err := s.db.WithContext(ctx).Model(&model.Release{}).Where("artist_id = ? AND is_awaiting_launch", artistID).Pluck("original_date", &dates).Error
	hasBegun := lo.SomeBy(dates, func(date model.ReleaseDate) bool { return date.HasBegunEverywhere(now) })
	return hasBegun, wrapError(err, "list launch dates of artist %s", artistID)
}

// MarkReleasesLaunched ends the no-show watch of releaseIDs.
func (s *Store) MarkReleasesLaunched(ctx context.Context, releaseIDs []string) error {
	err := s.db.WithContext(ctx).Model(&model.Release{}).Where("id = ANY(?)", formatIDArray(releaseIDs)).Update("is_awaiting_launch", false).Error
	return wrapError(err, "mark %d releases launched", len(releaseIDs))
}

// ListClaimedRecordings returns the recordings outside the catalog that are the artist's own.
func (s *Store) ListClaimedRecordings(ctx context.Context, artistID string) ([]model.ClaimedRecording, error) {
	var claims []model.ClaimedRecording
	err := s.db.WithContext(ctx).Where("artist_id = ?", artistID).Find(&claims).Error
	return claims, wrapError(err, "list claimed recordings of artist %s", artistID)
}
