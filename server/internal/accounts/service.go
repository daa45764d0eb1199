// Package accounts holds the rules for an account's plan, prefs, artist settings
// and deletion, which the API, the website and the command line share.
package accounts

import (
	"context"
	"time"

	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// CoverBucket stores the files that a purge must delete.
type CoverBucket interface {
	DeleteAccountCovers(ctx context.Context, accountID string) error
}

// Service changes accounts. Its callers refuse the writes that a read-only plan does not allow.
type Service struct {
	store  *store.Store
	events *events.Bus
	bucket CoverBucket
	now    func() time.Time
}

// NewService returns a Service that publishes its changes on bus.
func NewService(database *store.Store, bus *events.Bus, bucket CoverBucket, now func() time.Time) *Service {
	return &Service{store: database, events: bus, bucket: bucket, now: now}
}

// UpdatePrefs applies update and returns all of the account's prefs.
func (s *Service) UpdatePrefs(ctx context.Context, accountID string, update model.PrefsUpdate) (model.Prefs, error) {
	if update.CurrentArtistID != nil {
		if _, err := s.store.GetArtist(ctx, accountID, *update.CurrentArtistID); err != nil {
			return model.Prefs{}, err
		}
	}
	if err := s.store.UpdatePrefs(ctx, accountID, update); err != nil {
		return model.Prefs{}, err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicPrefs})
	account, err := s.store.GetAccount(ctx, accountID)
	return account.Prefs, err
}

// changeAccount runs change in a transaction that holds the account's row lock.
func (s *Service) changeAccount(ctx context.Context, accountID string, change func(tx *store.Store, account model.Account) error) error {
	return s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		account, err := tx.LockAccount(ctx, accountID)
		if err != nil {
			return err
		}
		return change(tx, account)
	})
}
