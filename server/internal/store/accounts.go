package store

import (
	"context"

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
