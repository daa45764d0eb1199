package store

import (
	"context"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// The app's clock type has millisecond precision, so detected_at is compared at that precision.
const detectedUntilCondition = "date_trunc('milliseconds', alerts.detected_at) <= ?"

const markUnreadAlertsReadSQL = `
UPDATE alerts SET read_at = ?
WHERE alerts.artist_id = ? AND alerts.platform IN ?
  AND alerts.read_at IS NULL AND ` + detectedUntilCondition + `
RETURNING alerts.group_id`

// AlertSelection is the alerts of one group that a user's action applies to.
type AlertSelection struct {
	GroupID string
	// AlertID, when set, selects that alert only.
	AlertID   string
	Platforms []model.PlatformCode
	// DetectedUntil, when set, leaves out the alerts that were detected after it.
	DetectedUntil *time.Time
}

func (selection AlertSelection) applyTo(db *gorm.DB) *gorm.DB {
	db = db.Where("group_id = ? AND platform IN ?", selection.GroupID, selection.Platforms)
	if selection.AlertID != "" {
		db = db.Where("id = ?", selection.AlertID)
	}
	if selection.DetectedUntil != nil {
		db = db.Where(detectedUntilCondition, *selection.DetectedUntil)
	}
	return db
}

// AdvanceAlertReadTime sets the selected alerts' read time unless they have a newer one.
func (s *Store) AdvanceAlertReadTime(ctx context.Context, selection AlertSelection, readAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.Alert{}).
		Scopes(selection.applyTo).
		Update("read_at", gorm.Expr("greatest(read_at, ?)", readAt)).Error
	return wrapError(err, "mark alerts of group %s read", selection.GroupID)
}

// MarkUnreadAlertsRead marks the artist's unread alerts on monitored platforms, up
// to a detection time, and returns the IDs of their groups.
func (s *Store) MarkUnreadAlertsRead(ctx context.Context, artist model.Artist, readAt, detectedUntil time.Time) ([]string, error) {
	var groupIDs []string
	err := s.db.WithContext(ctx).Raw(markUnreadAlertsReadSQL, readAt, artist.ID, artist.MonitoredPlatforms, detectedUntil).Find(&groupIDs).Error
	return lo.Uniq(groupIDs), wrapError(err, "mark alerts of artist %s read", artist.ID)
}

// CloseSelectedAlerts gives the selected open alerts a closed state and returns them.
// They stay current, so that the same facts do not raise them again.
func (s *Store) CloseSelectedAlerts(ctx context.Context, selection AlertSelection, state model.AlertState, now time.Time) ([]model.Alert, error) {
	var alerts []model.Alert
	err := s.db.WithContext(ctx).Model(&alerts).
		Clauses(clause.Returning{}).
		Scopes(selection.applyTo).
		Where("state = ?", model.AlertOpen).
		Updates(map[string]any{"state": state, "closed_at": now}).Error
	return alerts, wrapError(err, "close alerts of group %s", selection.GroupID)
}

// ListSelectedAlerts returns the selected alerts in every state.
func (s *Store) ListSelectedAlerts(ctx context.Context, selection AlertSelection) ([]model.Alert, error) {
	var alerts []model.Alert
	err := s.db.WithContext(ctx).Scopes(selection.applyTo).Find(&alerts).Error
	return alerts, wrapError(err, "list alerts of group %s", selection.GroupID)
}

// AddClaimedRecordings inserts the recordings that are not claimed yet.
func (s *Store) AddClaimedRecordings(ctx context.Context, recordings []model.ClaimedRecording) error {
	if len(recordings) == 0 {
		return nil
	}
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(recordings).Error
	return wrapError(err, "add %d claimed recordings", len(recordings))
}
