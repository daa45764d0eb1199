package store

import (
	"context"
	"time"

	"stillspin.app/server/internal/model"
)

// CreateSession inserts session.
func (s *Store) CreateSession(ctx context.Context, session *model.Session) error {
	return wrapError(s.db.WithContext(ctx).Omit("Account").Create(session).Error, "create session")
}

// GetSession returns a session with its account, in one statement.
func (s *Store) GetSession(ctx context.Context, sessionID string) (model.Session, error) {
	var session model.Session
	err := s.db.WithContext(ctx).InnerJoins("Account").Where("sessions.id = ?", sessionID).Take(&session).Error
	return session, wrapError(err, "get session")
}

// UpdateSessionLastUse restarts a session's idle period at now.
func (s *Store) UpdateSessionLastUse(ctx context.Context, sessionID string, now time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.Session{}).Where("id = ?", sessionID).Update("last_used_at", now).Error
	return wrapError(err, "update last use of session")
}

// DeleteSession deletes a session with its device, web links and child sessions.
func (s *Store) DeleteSession(ctx context.Context, sessionID string) error {
	return wrapError(s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&model.Session{}).Error, "delete session")
}

// DeleteAccountSessions deletes every session of an account.
func (s *Store) DeleteAccountSessions(ctx context.Context, accountID string) error {
	err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Delete(&model.Session{}).Error
	return wrapError(err, "delete sessions of account %s", accountID)
}

// DeleteIdleSessions deletes the sessions last used before cutoff.
func (s *Store) DeleteIdleSessions(ctx context.Context, cutoff time.Time) error {
	return wrapError(s.db.WithContext(ctx).Where("last_used_at < ?", cutoff).Delete(&model.Session{}).Error, "delete idle sessions")
}
