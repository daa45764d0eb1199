package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// EnqueueCheckNotification queues a check's email and push messages, unless the
// check has nothing to report. Call it in the transaction that finishes the check.
func (s *Store) EnqueueCheckNotification(ctx context.Context, accountID, artistID, checkID string, launchedReleaseIDs []string, now time.Time) error {
	var alertCount int64
	err := s.db.WithContext(ctx).Model(&model.Alert{}).Scopes(reportedByCheck(artistID, checkID)).Count(&alertCount).Error
	if err != nil {
		return wrapError(err, "count alerts of check %s", checkID)
	}
	if alertCount == 0 && len(launchedReleaseIDs) == 0 {
		return nil
	}
	var entries []model.OutboxEntry
	for _, kind := range []model.OutboxKind{model.OutboxCheckEmail, model.OutboxCheckPush} {
		entry := newOutboxEntry(accountID, kind, now)
		entry.ArtistID = &artistID
		entry.CheckID = &checkID
		entry.LaunchedReleaseIDs = launchedReleaseIDs
		entries = append(entries, entry)
	}
	err = s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(entries).Error
	return wrapError(err, "enqueue notification of check %s", checkID)
}

// EnqueueDeletionConfirmation queues the only email that an account receives while its deletion is pending.
func (s *Store) EnqueueDeletionConfirmation(ctx context.Context, accountID string, now time.Time) error {
	entry := newOutboxEntry(accountID, model.OutboxDeletionEmail, now)
	return wrapError(s.db.WithContext(ctx).Create(&entry).Error, "enqueue deletion confirmation of account %s", accountID)
}

func newOutboxEntry(accountID string, kind model.OutboxKind, now time.Time) model.OutboxEntry {
	return model.OutboxEntry{ID: model.NewID(), AccountID: accountID, Kind: kind, NextAttemptAt: now, CreatedAt: now}
}

// ClaimOutboxEntry locks the longest-due entry of kind until the transaction
// ends. It returns model.ErrNotFound when other workers hold every due entry.
func (s *Store) ClaimOutboxEntry(ctx context.Context, kind model.OutboxKind, now time.Time) (model.OutboxEntry, error) {
	var entry model.OutboxEntry
	err := s.db.WithContext(ctx).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("kind = ? AND next_attempt_at <= ?", kind, now).
		Order("next_attempt_at, id").
		Take(&entry).Error
	return entry, wrapError(err, "claim %s outbox entry", kind)
}

// PostponeOutboxEntry records a failed delivery.
func (s *Store) PostponeOutboxEntry(ctx context.Context, entryID string, nextAttemptAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.OutboxEntry{}).Where("id = ?", entryID).
		Updates(map[string]any{"failure_count": gorm.Expr("failure_count + 1"), "next_attempt_at": nextAttemptAt}).Error
	return wrapError(err, "postpone outbox entry %s", entryID)
}

// DeleteOutboxEntry removes a delivered or abandoned entry.
func (s *Store) DeleteOutboxEntry(ctx context.Context, entryID string) error {
	err := s.db.WithContext(ctx).Where("id = ?", entryID).Delete(&model.OutboxEntry{}).Error
	return wrapError(err, "delete outbox entry %s", entryID)
}
