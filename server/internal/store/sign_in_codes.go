package store

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// ReplaceSignInCode stores an address's newest code. A resend keeps the failure count and the lock.
func (s *Store) ReplaceSignInCode(ctx context.Context, code model.SignInCode) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"code_hash", "expires_at"}),
	}).Create(&code).Error
	return wrapError(err, "replace sign-in code")
}

// LockSignInCode returns an address's code and holds its row lock until the
// transaction ends, so that simultaneous attempts are counted one at a time.
func (s *Store) LockSignInCode(ctx context.Context, email string) (model.SignInCode, error) {
	var code model.SignInCode
	err := s.db.WithContext(ctx).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("email = ?", email).
		Take(&code).Error
	return code, wrapError(err, "lock sign-in code")
}

// UpdateSignInFailures writes the code's failure count and lock.
func (s *Store) UpdateSignInFailures(ctx context.Context, code model.SignInCode) error {
	return wrapError(s.db.WithContext(ctx).Select("failure_count", "locked_until").Updates(&code).Error, "update sign-in failures")
}

// DeleteSignInCode deletes an address's code.
func (s *Store) DeleteSignInCode(ctx context.Context, email string) error {
	return wrapError(s.db.WithContext(ctx).Where("email = ?", email).Delete(&model.SignInCode{}).Error, "delete sign-in code")
}

// DeleteExpiredSignInRows deletes the codes, rate limit windows, web links and
// passkey challenges that have expired at now.
func (s *Store) DeleteExpiredSignInRows(ctx context.Context, now time.Time) error {
	for _, table := range []any{&model.SignInCode{}, &model.RateLimitWindow{}, &model.WebLink{}, &model.PasskeyChallenge{}} {
		if err := s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(table).Error; err != nil {
			return wrapError(err, "delete expired rows of %T", table)
		}
	}
	return nil
}
