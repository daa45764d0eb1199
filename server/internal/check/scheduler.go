package check

import (
	"context"
	"errors"
	"sync"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	schedulerInterval   = 5 * time.Second
	maintenanceInterval = time.Hour
	// dueArtistBatchSize bounds how long one transaction holds artists' locks.
	dueArtistBatchSize = 20
	checkRetention     = 7 * 24 * time.Hour
	// youTubeRetention stays a day below the 30 that YouTube's Developer Policies allow.
	youTubeRetention = 29 * 24 * time.Hour
)

// RunScheduler queues due checks, recovers lost work and prunes old data until ctx ends.
// It logs a failed round and tries again in the next.
func (s *Service) RunScheduler(ctx context.Context) error {
	var loops sync.WaitGroup
	loops.Go(func() { s.runPeriodically(ctx, schedulerInterval, s.QueueDueChecks) })
	loops.Go(func() { s.runPeriodically(ctx, schedulerInterval, s.recoverChecks) })
	loops.Go(func() { s.runPeriodically(ctx, schedulerInterval, s.measureQueueDepths) })
	loops.Go(func() { s.runPeriodically(ctx, maintenanceInterval, s.pruneOldData) })
	loops.Wait()
	return nil
}

func (s *Service) runPeriodically(ctx context.Context, interval time.Duration, run func(context.Context) error) {
	for {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			s.log.ErrorContext(ctx, "scheduler round failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}

// QueueDueChecks queues a check for every artist whose next check or confirmation is due.
func (s *Service) QueueDueChecks(ctx context.Context) error {
	dueTime := s.now()
	for {
		artistCount, err := s.queueDueBatch(ctx, dueTime)
		if err != nil || artistCount < dueArtistBatchSize {
			return err
		}
	}
}

func (s *Service) queueDueBatch(ctx context.Context, dueTime time.Time) (artistCount int, err error) {
	var artists []model.Artist
	var checks []*model.Check
	err = s.store.RunInTransaction(ctx, func(tx *store.Store) (err error) {
		if artists, err = tx.LockDueArtists(ctx, dueTime, dueArtistBatchSize); err != nil {
			return err
		}
		checks = make([]*model.Check, len(artists))
		for index, artist := range artists {
			if checks[index], err = s.createDueCheck(ctx, tx, artist, dueTime); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return 0, err
	}
	for index, check := range checks {
		if check != nil {
			s.publishCheckEvent(ctx, artists[index])
			s.enqueueCheck(ctx, *check)
		}
	}
	return len(artists), nil
}

func (s *Service) createDueCheck(ctx context.Context, tx *store.Store, artist model.Artist, dueTime time.Time) (*model.Check, error) {
	if artist.NextCheckAt != nil && !artist.NextCheckAt.After(dueTime) {
		return s.createFullCheck(ctx, tx, artist)
	}
	return s.createConfirmationCheck(ctx, tx, artist)
}

func (s *Service) pruneOldData(ctx context.Context) error {
	return errors.Join(
		s.store.ExpirePlatformData(ctx, model.PlatformYouTubeMusic, s.now().Add(-youTubeRetention)),
		s.store.DeleteChecksFinishedBefore(ctx, s.now().Add(-checkRetention)),
	)
}
