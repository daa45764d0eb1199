package store

import (
	"context"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// ListCurrentAlerts returns the artist's alerts on platforms that describe the present facts, open or closed.
func (s *Store) ListCurrentAlerts(ctx context.Context, artistID string, platforms ...model.PlatformCode) ([]model.Alert, error) {
	var alerts []model.Alert
	err := s.db.WithContext(ctx).Where("artist_id = ? AND platform IN ? AND is_current", artistID, platforms).Order("platform, id").Find(&alerts).Error
	return alerts, wrapError(err, "list current alerts of artist %s", artistID)
}

// CreateRaisedAlerts inserts alerts and the groups that they start.
func (s *Store) CreateRaisedAlerts(ctx context.Context, alerts []model.Alert, newGroups []model.AlertGroup) error {
	if err := s.db.WithContext(ctx).Create(newGroups).Error; err != nil {
		return wrapError(err, "create %d alert groups", len(newGroups))
	}
	return wrapError(s.db.WithContext(ctx).Create(alerts).Error, "create %d alerts", len(alerts))
}

// UpdateAlerts rewrites alerts whole. The caller read them under the artist's lock.
func (s *Store) UpdateAlerts(ctx context.Context, alerts []model.Alert) error {
	return wrapError(overwriteRows(ctx, s, alerts), "update %d alerts", len(alerts))
}

// WithdrawAlerts withdraws those of the artist's current alerts for which isObsolete is true, and refreshes their groups.
func (s *Store) WithdrawAlerts(ctx context.Context, artistID string, now time.Time, isObsolete func(model.Alert) bool) error {
	alerts, err := s.ListCurrentAlerts(ctx, artistID, model.AllPlatforms...)
	if err != nil {
		return err
	}
	alerts = lo.FilterMap(alerts, func(alert model.Alert, _ int) (model.Alert, bool) { return alert.Withdraw(now), isObsolete(alert) })
	if err := s.UpdateAlerts(ctx, alerts); err != nil {
		return err
	}
	return s.RefreshAlertGroups(ctx, lo.UniqMap(alerts, func(alert model.Alert, _ int) string { return alert.GroupID }))
}

// ListOpenAlertGroups returns the artist's groups that have an open alert on a monitored platform, oldest first.
func (s *Store) ListOpenAlertGroups(ctx context.Context, artistID string) ([]model.AlertGroup, error) {
	var groups []model.AlertGroup
	err := s.db.WithContext(ctx).Where("artist_id = ? AND state = ?", artistID, model.AlertOpen).Order("detected_at").Find(&groups).Error
	return groups, wrapError(err, "list open alert groups of artist %s", artistID)
}

// UpdateLikelyCause sets the probable reason for a group of takedowns.
func (s *Store) UpdateLikelyCause(ctx context.Context, groupID string, cause model.LikelyCause) error {
	err := s.db.WithContext(ctx).Model(&model.AlertGroup{}).Where("id = ?", groupID).Update("likely_cause", cause).Error
	return wrapError(err, "update likely cause of alert group %s", groupID)
}
