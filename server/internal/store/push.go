package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// RegisterDevice binds an installation's token to sessionID and unbinds it from
// the account's earlier sessions.
func (s *Store) RegisterDevice(ctx context.Context, accountID, sessionID, token string, now time.Time) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Where("account_id = ? AND token = ? AND session_id <> ?", accountID, token, sessionID).Delete(&model.Device{}).Error
		if err != nil {
			return err
		}
		device := model.Device{SessionID: sessionID, AccountID: accountID, Token: token, RegisteredAt: now}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&device).Error
	})
	return wrapError(err, "register device of session %s", sessionID)
}

// ListDevices returns the account's registered installations.
func (s *Store) ListDevices(ctx context.Context, accountID string) ([]model.Device, error) {
	var devices []model.Device
	err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Find(&devices).Error
	return devices, wrapError(err, "list devices of account %s", accountID)
}

// CreatePushMessages inserts messages. Each replaces its device's undisplayed
// message about the same alert group, which is out of date.
func (s *Store) CreatePushMessages(ctx context.Context, messages []model.PushMessage) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "alert_group_id"}, {Name: "session_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "title", "body", "created_at"}),
	}).Create(messages).Error
	return wrapError(err, "create %d push messages", len(messages))
}

// ListPushMessages returns the messages that the session's device has not displayed, oldest first.
func (s *Store) ListPushMessages(ctx context.Context, sessionID string) ([]model.PushMessage, error) {
	var messages []model.PushMessage
	err := s.db.WithContext(ctx).Where("session_id = ?", sessionID).Order("id").Find(&messages).Error
	return messages, wrapError(err, "list push messages of session %s", sessionID)
}

// DeletePushMessage removes one of the session's messages.
func (s *Store) DeletePushMessage(ctx context.Context, sessionID, messageID string) error {
	result := s.db.WithContext(ctx).Where("id = ? AND session_id = ?", messageID, sessionID).Delete(&model.PushMessage{})
	return wrapError(requireAffectedRow(result), "delete push message %s", messageID)
}

// DeletePushMessagesBefore removes the messages that were created before cutoff.
func (s *Store) DeletePushMessagesBefore(ctx context.Context, cutoff time.Time) error {
	err := s.db.WithContext(ctx).Where("created_at < ?", cutoff).Delete(&model.PushMessage{}).Error
	return wrapError(err, "delete push messages before %s", cutoff)
}
