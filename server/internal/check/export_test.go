package check

import (
	"context"

	"stillspin.app/server/internal/model"
)

// These let a test run each step of the workers and the scheduler at a chosen simulated time.

func (s *Service) RunJob(ctx context.Context, checkID string, code model.PlatformCode) error {
	return s.runJob(ctx, job{CheckID: checkID, Platform: code})
}

func (s *Service) RecoverChecks(ctx context.Context) error {
	return s.recoverChecks(ctx)
}

func (s *Service) PruneOldData(ctx context.Context) error {
	return s.pruneOldData(ctx)
}

var FinishCompletedCheck = finishCompletedCheck
