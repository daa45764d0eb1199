package notify

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	pollInterval    = 500 * time.Millisecond
	firstRetryDelay = 5 * time.Second
	// maxRetryDoublingCount limits the retry delay to about 11 minutes.
	maxRetryDoublingCount = 7
	// deliveryDeadline is how long an email is retried and a push message waits for its device.
	deliveryDeadline = 7 * 24 * time.Hour
)

// Dependencies are what an Outbox needs.
type Dependencies struct {
	Store  *store.Store
	Mailer *Mailer
	Events *events.Bus
	// PublicURL is the origin of the links in emails.
	PublicURL string
	// Secret signs unsubscribe tokens.
	Secret []byte
	Now    func() time.Time
	Log    *slog.Logger
}

// Outbox delivers the entries that other transactions have queued. Any number of
// processes can run one.
type Outbox struct {
	dependencies Dependencies
}

// deliverFunc returns nil without sending when the account's prefs or state exclude the entry.
type deliverFunc func(outbox *Outbox, ctx context.Context, tx *store.Store, account model.Account, entry model.OutboxEntry) error

var deliverFuncsByKind = map[model.OutboxKind]deliverFunc{
	model.OutboxCheckEmail:    (*Outbox).sendCheckEmail,
	model.OutboxCheckPush:     (*Outbox).createPushMessages,
	model.OutboxDeletionEmail: (*Outbox).sendDeletionEmail,
}

// NewOutbox returns an outbox that delivers nothing until Run or DeliverDueEntries is called.
func NewOutbox(dependencies Dependencies) *Outbox {
	return &Outbox{dependencies: dependencies}
}

// Run delivers entries until ctx ends. Each kind has its own loop, so that a slow
// SMTP server delays no push message.
func (outbox *Outbox) Run(ctx context.Context) error {
	var loops sync.WaitGroup
	for kind := range deliverFuncsByKind {
		loops.Go(func() { outbox.pollEntries(ctx, kind) })
	}
	loops.Wait()
	return nil
}

// DeliverDueEntries attempts each due entry once. A failed delivery is postponed, not returned.
func (outbox *Outbox) DeliverDueEntries(ctx context.Context) error {
	var err error
	for kind := range deliverFuncsByKind {
		err = errors.Join(err, outbox.deliverEntriesOfKind(ctx, kind))
	}
	return err
}

// PrunePushMessages removes the messages that no device fetched within deliveryDeadline.
func (outbox *Outbox) PrunePushMessages(ctx context.Context) error {
	return outbox.dependencies.Store.DeletePushMessagesBefore(ctx, outbox.dependencies.Now().Add(-deliveryDeadline))
}

func (outbox *Outbox) pollEntries(ctx context.Context, kind model.OutboxKind) {
	for {
		if err := outbox.deliverEntriesOfKind(ctx, kind); err != nil {
			outbox.dependencies.Log.Error("process outbox", "kind", kind, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
	}
}

func (outbox *Outbox) deliverEntriesOfKind(ctx context.Context, kind model.OutboxKind) error {
	for ctx.Err() == nil {
		// A shutdown between sending and committing would send the email twice.
		err := outbox.processNextEntry(context.WithoutCancel(ctx), kind)
		if errors.Is(err, model.ErrNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// processNextEntry holds the entry's row lock while it sends, so a crash releases the entry at once.
func (outbox *Outbox) processNextEntry(ctx context.Context, kind model.OutboxKind) error {
	var entry model.OutboxEntry
	err := outbox.dependencies.Store.RunInTransaction(ctx, func(tx *store.Store) (err error) {
		if entry, err = tx.ClaimOutboxEntry(ctx, kind, outbox.dependencies.Now()); err != nil {
			return err
		}
		if err := outbox.deliverEntry(ctx, tx, entry); err != nil {
			return outbox.recordFailure(ctx, tx, entry, err)
		}
		return tx.DeleteOutboxEntry(ctx, entry.ID)
	})
	if err == nil && kind == model.OutboxCheckPush {
		outbox.dependencies.Events.Publish(ctx, entry.AccountID, model.Event{Topic: model.TopicPush})
	}
	return err
}

// deliverEntry uses a savepoint, so that tx can still record a failed statement.
func (outbox *Outbox) deliverEntry(ctx context.Context, tx *store.Store, entry model.OutboxEntry) error {
	return tx.RunInTransaction(ctx, func(savepoint *store.Store) error {
		account, err := savepoint.GetAccount(ctx, entry.AccountID)
		if err != nil {
			return err
		}
		return deliverFuncsByKind[entry.Kind](outbox, ctx, savepoint, account, entry)
	})
}

func (outbox *Outbox) recordFailure(ctx context.Context, tx *store.Store, entry model.OutboxEntry, cause error) error {
	log := outbox.dependencies.Log.With("entry_id", entry.ID, "kind", entry.Kind, "account_id", entry.AccountID, "error", cause)
	now := outbox.dependencies.Now()
	if now.Sub(entry.CreatedAt) > deliveryDeadline {
		log.Error("abandon outbox entry")
		return tx.DeleteOutboxEntry(ctx, entry.ID)
	}
	retryDelay := firstRetryDelay << min(entry.FailureCount, maxRetryDoublingCount)
	log.Warn("postpone outbox entry", "retry_delay", retryDelay)
	return tx.PostponeOutboxEntry(ctx, entry.ID, now.Add(retryDelay))
}
