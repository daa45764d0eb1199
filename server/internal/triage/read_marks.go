package triage

import (
	"context"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// BulkReadMark is one use of "Mark all read".
type BulkReadMark struct {
	// ArtistID is empty for all of the account's artists.
	ArtistID string
	ReadAt   time.Time
	// DetectedUntil is the detection time of the newest alert that the user saw, so
	// that a mark made offline leaves later alerts unread.
	DetectedUntil time.Time
}

// MarkAlertsRead marks the unread alerts on monitored platforms as read.
func (s *Service) MarkAlertsRead(ctx context.Context, accountID string, mark BulkReadMark) error {
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		artistIDs, err := lockMarkedArtists(ctx, tx, accountID, mark)
		if err != nil {
			return err
		}
		groupIDs, err := tx.MarkUnreadAlertsRead(ctx, artistIDs, model.ClampClientTime(mark.ReadAt, s.now()), mark.DetectedUntil)
		if err != nil {
			return err
		}
		return tx.RefreshAlertGroups(ctx, groupIDs)
	})
	if err != nil {
		return err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicAlerts, ArtistID: mark.ArtistID})
	return nil
}

func lockMarkedArtists(ctx context.Context, tx *store.Store, accountID string, mark BulkReadMark) ([]string, error) {
	if mark.ArtistID == "" {
		return tx.LockAccountArtists(ctx, accountID)
	}
	if _, err := tx.GetArtist(ctx, accountID, mark.ArtistID); err != nil {
		return nil, err
	}
	_, err := tx.LockArtist(ctx, mark.ArtistID)
	return []string{mark.ArtistID}, err
}
