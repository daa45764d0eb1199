package check

import (
	"context"
	"errors"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	// leaseDuration is how long a job can be lost, with its worker or in Redis, before it is enqueued again.
	leaseDuration        = 30 * time.Second
	leaseRenewalInterval = leaseDuration / 3
	recoveryBatchSize    = 1000

	// A check that is unfinished after its timeout ends with the platforms that have answered.
	userCheckTimeout      = 3 * time.Minute
	scheduledCheckTimeout = time.Hour
)

func (s *Service) recoverChecks(ctx context.Context) error {
	return errors.Join(
		s.expireChecks(ctx, model.RequestedByUser, userCheckTimeout),
		s.expireChecks(ctx, model.RequestedBySchedule, scheduledCheckTimeout),
		s.enqueueLostJobs(ctx),
	)
}

func (s *Service) expireChecks(ctx context.Context, requester model.CheckRequester, timeout time.Duration) error {
	checks, err := s.store.ListUnfinishedChecks(ctx, requester, s.now().Add(-timeout))
	for _, check := range checks {
		s.log.WarnContext(ctx, "check timed out", "checkId", check.ID, "timeout", timeout)
		err = errors.Join(err, s.runLocked(ctx, check.ArtistID, func(tx *store.Store, artist model.Artist) (bool, error) {
			if err := tx.FailUnfinishedCheckPlatforms(ctx, check.ID, s.now()); err != nil {
				return false, err
			}
			return finishCompletedCheck(ctx, tx, artist, check.ID, s.now())
		}))
	}
	return err
}

// enqueueLostJobs also visits jobs that are only waiting in a long queue, where their task IDs prevent duplicates.
func (s *Service) enqueueLostJobs(ctx context.Context) error {
	checks, err := s.store.RenewExpiredCheckLeases(ctx, s.now(), s.now().Add(leaseDuration), recoveryBatchSize)
	if err != nil {
		return err
	}
	for _, check := range checks {
		if err := s.enqueueJobs(ctx, check); err != nil {
			return err
		}
	}
	return nil
}

// renewLease extends the job's lease until ctx ends.
func (s *Service) renewLease(ctx context.Context, job job) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(leaseRenewalInterval):
		}
		if err := s.store.ExtendCheckLease(ctx, job.CheckID, job.Platform, s.now().Add(leaseDuration)); err != nil && ctx.Err() == nil {
			s.log.WarnContext(ctx, "job lease not extended", "error", err)
		}
	}
}
