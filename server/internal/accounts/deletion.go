package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// RequestDeletion records the request, revokes every token and queues a confirmation,
// in one transaction. Checks and other notifications skip an account with a recorded
// request. Repeating the request does not postpone the purge.
func (s *Service) RequestDeletion(ctx context.Context, accountID string) error {
	err := s.changeAccount(ctx, accountID, func(tx *store.Store, account model.Account) error {
		if err := tx.DeleteAccountSessions(ctx, accountID); err != nil {
			return err
		}
		if account.DeletionRequestedAt != nil {
			return nil
		}
		now := s.now()
		if err := tx.SetDeletionRequestTime(ctx, accountID, &now); err != nil {
			return err
		}
		return tx.EnqueueDeletionConfirmation(ctx, accountID, now)
	})
	if err != nil {
		return err
	}
	s.events.CloseAccountSockets(ctx, accountID)
	return nil
}

// CancelDeletion withdraws a deletion request. It returns model.ErrInvalidState
// after the grace period, when the purge may have begun.
func (s *Service) CancelDeletion(ctx context.Context, accountID string) error {
	return s.changeAccount(ctx, accountID, func(tx *store.Store, account model.Account) error {
		if account.DeletionRequestedAt != nil && !account.DeletionRequestedAt.After(s.getPurgeCutoff()) {
			return fmt.Errorf("cancel deletion of account %s after the grace period: %w", accountID, model.ErrInvalidState)
		}
		return tx.SetDeletionRequestTime(ctx, accountID, nil)
	})
}

// PurgeDeletedAccounts deletes the files and rows of every account whose grace period
// has ended. An account that fails is left for the next call and stops no other.
func (s *Service) PurgeDeletedAccounts(ctx context.Context) error {
	accountIDs, err := s.store.ListAccountIDsToPurge(ctx, s.getPurgeCutoff())
	if err != nil {
		return err
	}
	var purgeErrors []error
	for _, accountID := range accountIDs {
		purgeErrors = append(purgeErrors, s.purgeAccount(ctx, accountID))
	}
	return errors.Join(purgeErrors...)
}

// purgeAccount deletes the files first, because only the row leads a retry to them.
func (s *Service) purgeAccount(ctx context.Context, accountID string) error {
	if err := s.bucket.DeleteAccountCovers(ctx, accountID); err != nil {
		return fmt.Errorf("purge account %s: %w", accountID, err)
	}
	return s.store.DeleteAccount(ctx, accountID)
}

func (s *Service) getPurgeCutoff() time.Time {
	return s.now().Add(-model.DeletionGracePeriod)
}
