package store

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// Alerts and their groups are listed unread first, then newest first.
const (
	unreadFirstOrder             = "read_at IS NULL DESC, detected_at DESC, id DESC"
	unreadFirstAfterKeyCondition = "(read_at IS NULL, detected_at, id) < (@IsUnread, @Time, @ID)"
)

var alertKeyset = keyset[model.Alert]{
	order:             unreadFirstOrder,
	afterKeyCondition: unreadFirstAfterKeyCondition,
	getKey: func(alert model.Alert) pageKey {
		return pageKey{IsUnread: alert.ReadAt == nil, Time: alert.DetectedAt, ID: uuid.MustParse(alert.ID)}
	},
}

var alertGroupKeyset = keyset[model.AlertGroup]{
	order:             unreadFirstOrder,
	afterKeyCondition: unreadFirstAfterKeyCondition,
	getKey: func(group model.AlertGroup) pageKey {
		return pageKey{IsUnread: group.ReadAt == nil, Time: group.DetectedAt, ID: uuid.MustParse(group.ID)}
	},
}

// AlertFilter limits a list of alerts or groups by its non-empty fields.
type AlertFilter struct {
	ArtistID string
	// GroupID applies to alerts only.
	GroupID string
	Type    model.AlertType
	State   model.AlertState
}

// ListAlerts returns the artist's alerts on monitored platforms, with their releases.
func (s *Store) ListAlerts(ctx context.Context, artist model.Artist, filter AlertFilter, request PageRequest) (Page[model.Alert], error) {
	query := s.db.WithContext(ctx).
		Preload("Release").
		Where("artist_id = ? AND platform IN ?", artist.ID, artist.MonitoredPlatforms).
		Where(filter)
	page, err := alertKeyset.findPage(query, request)
	return page, wrapError(err, "list alerts of artist %s", artist.ID)
}

// GetAlert returns one of the account's alerts with its release.
func (s *Store) GetAlert(ctx context.Context, accountID, alertID string) (model.Alert, error) {
	var alert model.Alert
	err := s.db.WithContext(ctx).Preload("Release").Scopes(ownedByAccount(accountID)).Where("id = ?", alertID).Take(&alert).Error
	return alert, wrapError(err, "get alert %s", alertID)
}

// ListAlertGroups returns the account's visible groups, each with its first alert and that alert's release.
func (s *Store) ListAlertGroups(ctx context.Context, accountID string, filter AlertFilter, request PageRequest) (Page[model.AlertGroup], error) {
	page, err := alertGroupKeyset.findPage(s.selectVisibleAlertGroups(ctx, accountID).Where(filter), request)
	// A release can be removed, with its alerts, between the query and its preload.
	page.Items = slices.DeleteFunc(page.Items, func(group model.AlertGroup) bool { return group.FirstAlert == nil })
	return page, wrapError(err, "list alert groups of account %s", accountID)
}

// GetAlertGroup returns one group as ListAlertGroups does.
func (s *Store) GetAlertGroup(ctx context.Context, accountID, groupID string) (model.AlertGroup, error) {
	var group model.AlertGroup
	err := s.selectVisibleAlertGroups(ctx, accountID).Where("id = ?", groupID).Take(&group).Error
	if err == nil && group.FirstAlert == nil {
		err = model.ErrNotFound
	}
	return group, wrapError(err, "get alert group %s", groupID)
}

// RequireAlertGroup returns model.ErrNotFound unless the group, visible or not, is the artist's.
func (s *Store) RequireAlertGroup(ctx context.Context, artistID, groupID string) error {
	err := s.db.WithContext(ctx).Select("id").Where("id = ? AND artist_id = ?", groupID, artistID).Take(&model.AlertGroup{}).Error
	return wrapError(err, "get alert group %s", groupID)
}

func (s *Store) selectVisibleAlertGroups(ctx context.Context, accountID string) *gorm.DB {
	return s.db.WithContext(ctx).Preload("FirstAlert.Release").Where("account_id = ? AND alert_count > 0", accountID)
}
