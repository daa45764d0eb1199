// Package triage applies a user's decisions to alerts: read marks, closing, and
// claims on releases that a check took for someone else's.
package triage

import (
	"cmp"
	"context"
	"time"

	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// Service changes alerts for the API and the website.
type Service struct {
	store  *store.Store
	events *events.Bus
	now    func() time.Time
}

// NewService returns a Service that publishes its changes on bus.
func NewService(database *store.Store, bus *events.Bus, now func() time.Time) *Service {
	return &Service{store: database, events: bus, now: now}
}

// Update holds the decisions whose field is not nil. A read-only plan allows ReadAt only.
type Update struct {
	// State closes the alerts that are open and leaves the others as they are.
	State *model.AlertState
	// Claim dismisses a foreign release on every platform and remembers its recordings.
	Claim *model.RecordingClaim
	// ReadAt is a time on the user's device. The newest one wins.
	ReadAt *time.Time
	// DetectedUntil is the detection time of a group as the user saw it. It defaults to ReadAt.
	DetectedUntil *time.Time
}

// UpdateAlert applies update to one of the account's alerts.
func (s *Service) UpdateAlert(ctx context.Context, accountID, alertID string, update Update) error {
	alert, err := s.store.GetAlert(ctx, accountID, alertID)
	if err != nil {
		return err
	}
	selection := store.AlertSelection{GroupID: alert.GroupID, AlertID: alert.ID, Platforms: model.AllPlatforms}
	return s.updateAlerts(ctx, accountID, alert.ArtistID, selection, update)
}

// UpdateAlertGroup applies update to the group's alerts that the user saw, which excludes
// those on platforms that are turned off and those that joined the group later.
func (s *Service) UpdateAlertGroup(ctx context.Context, accountID, groupID string, update Update) error {
	group, err := s.store.GetAlertGroup(ctx, accountID, groupID)
	if err != nil {
		return err
	}
	artist, err := s.store.GetArtist(ctx, accountID, group.ArtistID)
	if err != nil {
		return err
	}
	selection := store.AlertSelection{
		GroupID: group.ID, Platforms: artist.MonitoredPlatforms, DetectedUntil: cmp.Or(update.DetectedUntil, update.ReadAt),
	}
	return s.updateAlerts(ctx, accountID, artist.ID, selection, update)
}

func (s *Service) updateAlerts(ctx context.Context, accountID, artistID string, selection store.AlertSelection, update Update) error {
	if err := s.validateUpdate(ctx, accountID, update); err != nil {
		return err
	}
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		if _, err := tx.LockArtist(ctx, artistID); err != nil {
			return err
		}
		if err := applyUpdate(ctx, tx, selection, update, s.now()); err != nil {
			return err
		}
		return tx.RefreshAlertGroups(ctx, []string{selection.GroupID})
	})
	if err != nil {
		return err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicAlerts, ArtistID: artistID})
	return nil
}

func (s *Service) validateUpdate(ctx context.Context, accountID string, update Update) error {
	if update.State == nil && update.Claim == nil {
		return nil
	}
	if update.State != nil && *update.State != model.AlertResolved && *update.State != model.AlertDismissed {
		return &model.ValidationError{Field: "state", Message: "An alert can only be resolved or dismissed."}
	}
	if update.Claim != nil && *update.Claim != model.ClaimMine && *update.Claim != model.ClaimFeatured {
		return &model.ValidationError{Field: "claim", Message: "Say whether the release is yours or features you."}
	}
	account, err := s.store.GetAccount(ctx, accountID)
	if err != nil {
		return err
	}
	if account.IsReadOnly(s.now()) {
		return model.ErrReadOnly
	}
	return nil
}

func applyUpdate(ctx context.Context, tx *store.Store, selection store.AlertSelection, update Update, now time.Time) error {
	if update.ReadAt != nil {
		if err := tx.AdvanceAlertReadTime(ctx, selection, model.ClampClientTime(*update.ReadAt, now)); err != nil {
			return err
		}
	}
	if update.Claim != nil {
		return claimForeignRelease(ctx, tx, selection, *update.Claim, now)
	}
	if update.State == nil {
		return nil
	}
	closedAlerts, err := tx.CloseSelectedAlerts(ctx, selection, *update.State, now)
	if err != nil {
		return err
	}
	return check.AcceptDetailChanges(ctx, tx, closedAlerts)
}
