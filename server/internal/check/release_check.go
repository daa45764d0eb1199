package check

import (
	"context"
	"fmt"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// userCheckCooldown is the shortest time between two checks that a user causes.
const userCheckCooldown = 15 * time.Minute

// RunningError means that the release already has an unfinished check.
type RunningError struct {
	Check model.Check
}

func (err *RunningError) Error() string {
	return fmt.Sprintf("check %s is still running", err.Check.ID)
}

// CooldownError means that the user checked the release too recently.
type CooldownError struct {
	NextAllowedAt time.Time
}

func (err *CooldownError) Error() string {
	return "next check is allowed at " + err.NextAllowedAt.UTC().Format(time.RFC3339)
}

// RequestReleaseCheck queues a "Check now" of one release. A *RunningError or *CooldownError creates no record.
func (s *Service) RequestReleaseCheck(ctx context.Context, accountID, releaseID string) (model.Check, error) {
	release, err := s.store.GetRelease(ctx, accountID, releaseID)
	if err != nil {
		return model.Check{}, err
	}
	var check model.Check
	err = s.runLocked(ctx, release.ArtistID, func(tx *store.Store, artist model.Artist) (bool, error) {
		lastCheck, err := tx.FindLastUserCheck(ctx, releaseID)
		if err != nil {
			return false, err
		}
		if err := requireCheckAllowed(lastCheck, s.now()); err != nil {
			return false, err
		}
		check = newCheck(artist.ID, artist.MonitoredPlatforms, s.now())
		check.RequestedBy, check.ReleaseID = model.RequestedByUser, &releaseID
		return true, tx.CreateCheck(ctx, check)
	})
	if err != nil {
		return model.Check{}, err
	}
	s.enqueueCheck(ctx, check)
	return check, nil
}

// requireCheckAllowed needs only the last check: a failed one started after the cooldown of all earlier ones.
func requireCheckAllowed(lastCheck *model.Check, now time.Time) error {
	if lastCheck == nil || lastCheck.State == model.CheckFailed {
		return nil
	}
	if lastCheck.FinishedAt == nil {
		return &RunningError{Check: *lastCheck}
	}
	if nextAllowedAt := lastCheck.StartedAt.Add(userCheckCooldown); now.Before(nextAllowedAt) {
		return &CooldownError{NextAllowedAt: nextAllowedAt}
	}
	return nil
}
