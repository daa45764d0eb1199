package check

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// maxJitterRatio spreads artists over the interval. With the default interval and
// confirmation delay, a takedown is confirmed within 63 + 10 minutes.
const maxJitterRatio = 0.05

// StartArtistCheck queues a full check after a change to the catalog. An artist that
// is not being monitored is checked as soon as it is.
func (s *Service) StartArtistCheck(ctx context.Context, artistID string) error {
	check, _, err := s.createArtistCheck(ctx, artistID)
	if check != nil && err == nil {
		s.enqueueCheck(ctx, *check)
	}
	return err
}

// RunArtistCheck runs a full check in this process, deferring no platform, and returns it finished.
// It returns model.ErrInvalidState when the artist is not being monitored.
func (s *Service) RunArtistCheck(ctx context.Context, artistID string) (model.Check, error) {
	check, accountID, err := s.createArtistCheck(ctx, artistID)
	if err != nil {
		return model.Check{}, err
	}
	if check == nil {
		return model.Check{}, fmt.Errorf("check artist %s, which is not being monitored: %w", artistID, model.ErrInvalidState)
	}
	jobErrors := parallel.Map(check.Platforms, func(part model.CheckPlatform, _ int) error {
		return s.runJob(ctx, job{CheckID: check.ID, Platform: part.Platform, ignoresQuota: true})
	})
	if err := errors.Join(jobErrors...); err != nil {
		return model.Check{}, err
	}
	return s.store.GetCheck(ctx, accountID, check.ID)
}

// createArtistCheck returns no check for an artist that is not being monitored, and makes that artist due.
func (s *Service) createArtistCheck(ctx context.Context, artistID string) (check *model.Check, accountID string, err error) {
	err = s.runLocked(ctx, artistID, func(tx *store.Store, artist model.Artist) (bool, error) {
		accountID = artist.AccountID
		isScheduled, err := tx.IsArtistScheduled(ctx, artistID, s.now())
		if err != nil {
			return false, err
		}
		if !isScheduled {
			artist.NextCheckAt = new(s.now())
			return false, tx.UpdateArtistSchedule(ctx, artist)
		}
		check, err = s.createFullCheck(ctx, tx, artist)
		return true, err
	})
	return check, accountID, err
}

// createFullCheck also schedules the next one. It covers a pending confirmation.
func (s *Service) createFullCheck(ctx context.Context, tx *store.Store, artist model.Artist) (*model.Check, error) {
	check := newCheck(artist.ID, artist.MonitoredPlatforms, s.now())
	artist.NextCheckAt, artist.ConfirmationAt = new(check.StartedAt.Add(addJitter(s.config.Interval))), nil
	if err := tx.UpdateArtistSchedule(ctx, artist); err != nil {
		return nil, err
	}
	return &check, tx.CreateCheck(ctx, check)
}

// createConfirmationCheck returns no check when other checks have settled every first miss.
func (s *Service) createConfirmationCheck(ctx context.Context, tx *store.Store, artist model.Artist) (*model.Check, error) {
	artist.ConfirmationAt = nil
	if err := tx.UpdateArtistSchedule(ctx, artist); err != nil {
		return nil, err
	}
	releases, err := tx.ListReleasesWithListings(ctx, artist.ID)
	if err != nil {
		return nil, err
	}
	codes := lo.Filter(artist.MonitoredPlatforms, func(code model.PlatformCode, _ int) bool {
		return lo.SomeBy(releases, func(release model.Release) bool { return release.GetListing(code).NeedsConfirmation() })
	})
	if len(codes) == 0 {
		return nil, nil
	}
	check := newCheck(artist.ID, codes, s.now())
	check.IsConfirmation = true
	return &check, tx.CreateCheck(ctx, check)
}

func newCheck(artistID string, codes []model.PlatformCode, now time.Time) model.Check {
	check := model.Check{ID: model.NewID(), ArtistID: artistID, RequestedBy: model.RequestedBySchedule, State: model.CheckQueued, StartedAt: now}
	check.Platforms = lo.Map(codes, func(code model.PlatformCode, _ int) model.CheckPlatform {
		return model.CheckPlatform{CheckID: check.ID, Platform: code, State: model.CheckQueued, LeaseExpiresAt: now.Add(leaseDuration)}
	})
	return check
}

func addJitter(interval time.Duration) time.Duration {
	ratio := 1 + maxJitterRatio*(2*rand.Float64()-1) //nolint:gosec // Jitter needs no secrecy.
	return time.Duration(float64(interval) * ratio)
}
