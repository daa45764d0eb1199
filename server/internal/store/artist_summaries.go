package store

import (
	"context"

	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// RefreshAlertGroups and refreshCatalogSummaries maintain the other counts as columns of artists.
const artistSummaryColumns = `artists.*,
(SELECT min(started_at) FROM checks
 WHERE artist_id = artists.id AND release_id IS NULL AND finished_at IS NULL) AS checking_since,
(SELECT count(*) FROM reports WHERE artist_id = artists.id AND state <> 'closed') AS open_report_count,
(SELECT count(*) FROM moves WHERE artist_id = artists.id AND ended_at IS NULL) AS active_move_count`

const listPlatformSummariesSQL = `
SELECT platform, scan_failure_reason, profiles -> 0 IS NOT NULL AS has_profile,
       open_alert_count, open_high_alert_count
FROM artist_platforms
LEFT JOIN (
    SELECT platform, count(*) AS open_alert_count, count(*) FILTER (WHERE severity = 'high') AS open_high_alert_count
    FROM alerts
    WHERE artist_id = @ID AND is_current AND state = 'open'
    GROUP BY platform
) AS alert_counts USING (platform)
WHERE artist_id = @ID AND platform IN @MonitoredPlatforms
ORDER BY platform`

// ListArtistSummaries returns the account's artists by name, with their counts.
func (s *Store) ListArtistSummaries(ctx context.Context, accountID string) ([]model.ArtistSummary, error) {
	var summaries []model.ArtistSummary
	err := s.selectArtistSummaries(ctx, accountID).Order(artistOrder).Find(&summaries).Error
	return summaries, wrapError(err, "list artist summaries of account %s", accountID)
}

// GetArtistSummary returns one of the account's artists with its counts.
func (s *Store) GetArtistSummary(ctx context.Context, accountID, artistID string) (model.ArtistSummary, error) {
	var summary model.ArtistSummary
	err := s.selectArtistSummaries(ctx, accountID).Where("id = ?", artistID).Take(&summary).Error
	return summary, wrapError(err, "get summary of artist %s", artistID)
}

func (s *Store) selectArtistSummaries(ctx context.Context, accountID string) *gorm.DB {
	return s.db.WithContext(ctx).Table("artists").Select(artistSummaryColumns).Where("account_id = ?", accountID)
}

// ListPlatformSummaries returns a summary for each of the artist's monitored platforms.
func (s *Store) ListPlatformSummaries(ctx context.Context, artist model.Artist) ([]model.PlatformSummary, error) {
	var summaries []model.PlatformSummary
	err := s.db.WithContext(ctx).Raw(listPlatformSummariesSQL, artist).Find(&summaries).Error
	return summaries, wrapError(err, "list platform summaries of artist %s", artist.ID)
}
