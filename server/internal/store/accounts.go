package store

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// CreateAccount inserts account. It returns ErrDuplicate when the email is taken.
func (s *Store) CreateAccount(ctx context.Context, account *model.Account) error {
	return wrapError(s.db.WithContext(ctx).Create(account).Error, "create account %s", account.ID)
}

// GetAccount returns the account with accountID.
func (s *Store) GetAccount(ctx context.Context, accountID string) (model.Account, error) {
	var account model.Account
	err := s.db.WithContext(ctx).Where("id = ?", accountID).Take(&account).Error
	return account, wrapError(err, "get account %s", accountID)
}

// GetAccountByEmail returns the account with an address in the form of model.ParseEmail.
func (s *Store) GetAccountByEmail(ctx context.Context, email string) (model.Account, error) {
	var account model.Account
	err := s.db.WithContext(ctx).Where("email = ?", email).Take(&account).Error
	return account, wrapError(err, "get account by email")
}

// LockAccount returns the account and holds its row lock until the transaction ends.
func (s *Store) LockAccount(ctx context.Context, accountID string) (model.Account, error) {
	var account model.Account
	err := s.db.WithContext(ctx).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ?", accountID).
		Take(&account).Error
	return account, wrapError(err, "lock account %s", accountID)
}

// UpdatePlan writes the account's plan name, plan status and trial end.
func (s *Store) UpdatePlan(ctx context.Context, account model.Account) error {
	result := s.db.WithContext(ctx).Select("plan_name", "plan_status", "trial_ends_at").Updates(&account)
	return wrapError(requireAffectedRow(result), "update plan of account %s", account.ID)
}

// UpdatePrefs writes the fields of update that are not nil.
func (s *Store) UpdatePrefs(ctx context.Context, accountID string, update model.PrefsUpdate) error {
	err := s.db.WithContext(ctx).Table("accounts").Where("id = ?", accountID).Updates(&update).Error
	return wrapError(err, "update prefs of account %s", accountID)
}

// SetDeletionRequestTime records a deletion request, or cancels it for a nil requestedAt.
func (s *Store) SetDeletionRequestTime(ctx context.Context, accountID string, requestedAt *time.Time) error {
	result := s.db.WithContext(ctx).Model(&model.Account{}).Where("id = ?", accountID).Update("deletion_requested_at", requestedAt)
	return wrapError(requireAffectedRow(result), "set deletion request time of account %s", accountID)
}

// ListAccountIDsToPurge returns the accounts whose deletion was requested at or before cutoff.
func (s *Store) ListAccountIDsToPurge(ctx context.Context, cutoff time.Time) ([]string, error) {
	var accountIDs []string
	err := s.db.WithContext(ctx).Model(&model.Account{}).Where("deletion_requested_at <= ?", cutoff).Pluck("id", &accountIDs).Error
	return accountIDs, wrapError(err, "list accounts to purge")
}

// DeleteAccount deletes an account and, by cascade, every row that belongs to it.
func (s *Store) DeleteAccount(ctx context.Context, accountID string) error {
	return wrapError(s.db.WithContext(ctx).Where("id = ?", accountID).Delete(&model.Account{}).Error, "delete account %s", accountID)
}
