package triage

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// concurrentReadMarkCount leaves most of the connection pool to other requests.
const concurrentReadMarkCount = 4

// BulkReadMark is one use of "Mark all read".
type BulkReadMark struct {
	// ArtistID is empty for all of the account's artists.
	ArtistID string
	ReadAt   time.Time
	// DetectedUntil is the detection time of the newest alert that the user saw, so
	// that a mark made offline leaves later alerts unread.
	DetectedUntil time.Time
}

// MarkAlertsRead marks the unread alerts on monitored platforms as read. Each artist
// has its own transaction, so that a label's mark holds no lock for long, and the
// retry of a request that timed out continues where that one stopped.
func (s *Service) MarkAlertsRead(ctx context.Context, accountID string, mark BulkReadMark) error {
	artists, err := s.listMarkedArtists(ctx, accountID, mark)
	if err != nil {
		return err
	}
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentReadMarkCount)
	for _, artist := range artists {
		group.Go(func() error { return s.markArtistAlertsRead(groupCtx, artist.ID, mark) })
	}
	err = group.Wait()
	// After a failure, other artists' marks can have committed.
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicAlerts, ArtistID: mark.ArtistID})
	return err
}

func (s *Service) listMarkedArtists(ctx context.Context, accountID string, mark BulkReadMark) ([]model.Artist, error) {
	if mark.ArtistID == "" {
		return s.store.ListArtists(ctx, accountID)
	}
	artist, err := s.store.GetArtist(ctx, accountID, mark.ArtistID)
	return []model.Artist{artist}, err
}

// markArtistAlertsRead succeeds for an artist that was removed meanwhile.
func (s *Service) markArtistAlertsRead(ctx context.Context, artistID string, mark BulkReadMark) error {
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		artist, err := tx.LockArtist(ctx, artistID)
		if err != nil {
			return err
		}
		groupIDs, err := tx.MarkUnreadAlertsRead(ctx, artist, model.ClampClientTime(mark.ReadAt, s.now()), mark.DetectedUntil)
		if err != nil {
			return err
		}
		return tx.RefreshAlertGroups(ctx, groupIDs)
	})
	if errors.Is(err, model.ErrNotFound) {
		return nil
	}
	return err
}
