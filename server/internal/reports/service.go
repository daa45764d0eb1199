// Package reports stores the messages that the app drafts and the user sends, and
// tells whether checks still see the reported problem. It sends nothing. Every
// write can be repeated, because the app replays those that it queued offline.
package reports

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// ErrDeleted means that a creation names a report that the user has deleted.
var ErrDeleted = errors.New("report was deleted")

// Service reads and changes reports. Its callers refuse writes on a read-only plan.
type Service struct {
	store  *store.Store
	events *events.Bus
	now    func() time.Time
}

// NewService returns a Service that publishes its changes on bus.
func NewService(database *store.Store, bus *events.Bus, now func() time.Time) *Service {
	return &Service{store: database, events: bus, now: now}
}

// Creation is a new report: an empty draft with Update applied to it.
type Creation struct {
	ID           string
	ArtistID     string
	Kind         model.ReportKind
	AlertGroupID *string
	Update       Update
}

// Create stores a new report. It changes nothing when the account has one with that ID.
func (s *Service) Create(ctx context.Context, accountID string, creation Creation) error {
	if _, err := s.store.GetArtist(ctx, accountID, creation.ArtistID); err != nil {
		return err
	}
	return s.changeReports(ctx, accountID, creation.ArtistID, func(tx *store.Store) error {
		isDeleted, err := tx.IsReportDeleted(ctx, accountID, creation.ID)
		if err != nil {
			return err
		}
		if isDeleted {
			return ErrDeleted
		}
		_, err = tx.GetReport(ctx, accountID, creation.ID)
		if errors.Is(err, model.ErrNotFound) {
			return s.insertReport(ctx, tx, creation)
		}
		return err
	})
}

func (s *Service) insertReport(ctx context.Context, tx *store.Store, creation Creation) error {
	if creation.AlertGroupID != nil {
		if err := tx.RequireAlertGroup(ctx, creation.ArtistID, *creation.AlertGroupID); err != nil {
			return err
		}
	}
	report, err := s.applyUpdate(ctx, tx, newDraft(creation), creation.Update)
	if err != nil {
		return err
	}
	err = tx.CreateReport(ctx, report)
	if errors.Is(err, store.ErrDuplicate) {
		// The ID belongs to another account's report.
		return fmt.Errorf("create report %s: %w", report.ID, model.ErrNotFound)
	}
	return err
}

func newDraft(creation Creation) model.Report {
	return model.Report{
		ID:             creation.ID,
		ArtistID:       creation.ArtistID,
		AlertGroupID:   creation.AlertGroupID,
		Kind:           creation.Kind,
		ReleaseIDs:     []string{},
		Platforms:      []model.PlatformCode{},
		Step:           1,
		State:          model.ReportDraft,
		Facts:          json.RawMessage("{}"),
		DeliveryMethod: model.DeliveryEmail,
	}
}

// Update changes one of the account's reports.
func (s *Service) Update(ctx context.Context, accountID, reportID string, update Update) error {
	return s.changeReport(ctx, accountID, reportID, func(tx *store.Store, stored model.Report) error {
		report, err := s.applyUpdate(ctx, tx, stored, update)
		if err != nil {
			return err
		}
		return tx.UpdateReport(ctx, report)
	})
}

// Delete deletes one of the account's unsent reports.
func (s *Service) Delete(ctx context.Context, accountID, reportID string) error {
	isDeleted, err := s.store.IsReportDeleted(ctx, accountID, reportID)
	if err != nil || isDeleted {
		return err
	}
	return s.changeReport(ctx, accountID, reportID, func(tx *store.Store, stored model.Report) error {
		if stored.SentAt != nil {
			return fmt.Errorf("delete report in state %s: %w", stored.State, model.ErrInvalidState)
		}
		return tx.DeleteReport(ctx, reportID)
	})
}

// applyUpdate verifies only the releases that update adds, so that a draft stays
// editable after one of its releases is removed from the catalog.
func (s *Service) applyUpdate(ctx context.Context, tx *store.Store, stored model.Report, update Update) (model.Report, error) {
	if addedIDs := lo.Without(lo.FromPtr(update.ReleaseIDs), stored.ReleaseIDs...); len(addedIDs) > 0 {
		if err := tx.RequireReleases(ctx, stored.ArtistID, addedIDs); err != nil {
			return model.Report{}, err
		}
	}
	return update.applyTo(stored, s.now())
}

// changeReport passes change the report as it is once the artist's lock is held.
func (s *Service) changeReport(ctx context.Context, accountID, reportID string, change func(*store.Store, model.Report) error) error {
	report, err := s.store.GetReport(ctx, accountID, reportID)
	if err != nil {
		return err
	}
	return s.changeReports(ctx, accountID, report.ArtistID, func(tx *store.Store) error {
		stored, err := tx.GetReport(ctx, accountID, reportID)
		if err != nil {
			return err
		}
		return change(tx, stored)
	})
}

// changeReports holds the artist's lock, which also serializes writes to a report
// that has no row yet or no longer has one.
func (s *Service) changeReports(ctx context.Context, accountID, artistID string, change func(*store.Store) error) error {
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		if _, err := tx.LockArtist(ctx, artistID); err != nil {
			return err
		}
		return change(tx)
	})
	if err != nil {
		return err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicReports, ArtistID: artistID})
	return nil
}
