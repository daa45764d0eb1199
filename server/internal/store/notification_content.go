package store

import (
	"context"

	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// A delayed notification must still be true when it is delivered, so it leaves
// out an alert that has closed and a return after which the release went again.
const reportedByCheckSQL = `
alerts.artist_id = @artistID
AND jsonb_exists((SELECT monitored_platforms FROM artists WHERE id = @artistID), alerts.platform::text)
AND (
    alerts.raised_by_check_id = @checkID AND alerts.state = 'open'
    OR alerts.ended_by_check_id = @checkID AND alerts.type = 'takedown' AND NOT EXISTS (
        SELECT FROM alerts AS recurrences
        WHERE recurrences.is_current AND recurrences.id <> alerts.id
          AND (recurrences.artist_id, recurrences.platform, recurrences.type, recurrences.subject)
            = (alerts.artist_id, alerts.platform, alerts.type, alerts.subject)
    )
)`

func reportedByCheck(artistID, checkID string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(reportedByCheckSQL, map[string]any{"artistID": artistID, "checkID": checkID})
	}
}

// ListNotifiableAlerts returns the alerts that a check raised and the takedowns
// that it ended, each with its Release.
func (s *Store) ListNotifiableAlerts(ctx context.Context, artistID, checkID string) ([]model.Alert, error) {
	var alerts []model.Alert
	err := s.db.WithContext(ctx).Scopes(reportedByCheck(artistID, checkID)).Preload("Release").Order("platform, id").Find(&alerts).Error
	return alerts, wrapError(err, "list alerts of check %s", checkID)
}

// ListAlertGroupsByID returns the artist's groups among groupIDs, most severe first, without FirstAlert.
func (s *Store) ListAlertGroupsByID(ctx context.Context, artistID string, groupIDs []string) ([]model.AlertGroup, error) {
	var groups []model.AlertGroup
	err := s.db.WithContext(ctx).
		Where("artist_id = ? AND id IN ?", artistID, groupIDs).
		Order("severity DESC, alert_count DESC, id").
		Find(&groups).Error
	return groups, wrapError(err, "list %d alert groups of artist %s", len(groupIDs), artistID)
}

// ListLaunchedReleases returns the artist's releases among releaseIDs that have no takedown.
func (s *Store) ListLaunchedReleases(ctx context.Context, artistID string, releaseIDs []string) ([]model.Release, error) {
	var releases []model.Release
	err := s.db.WithContext(ctx).
		Where("artist_id = ? AND id IN ?", artistID, releaseIDs).
		Where("NOT EXISTS (SELECT FROM alerts WHERE release_id = releases.id AND kind = ? AND is_current)", model.KindReleaseRemoved).
		Order("title, id").
		Find(&releases).Error
	return releases, wrapError(err, "list launched releases of artist %s", artistID)
}
