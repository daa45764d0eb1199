package check

import (
	"context"
	"sync"
	"time"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// artistCountLifetime keeps a round of checks from counting all artists once per artist.
const artistCountLifetime = time.Minute

type artistCount struct {
	value     int
	expiresAt time.Time
}

type artistCountCache struct {
	mutex   sync.Mutex
	entries map[model.PlatformCode]artistCount
}

// isDeferred reports whether a full check must skip the platform to spread its daily quota.
func (s *Service) isDeferred(ctx context.Context, state detection.PlatformState) (bool, error) {
	code, observedAt := state.ArtistPlatform.Platform, state.ArtistPlatform.ObservedAt
	pacer, hasQuota := s.clients[code].(platform.QuotaPacer)
	if !hasQuota || observedAt == nil {
		return false, nil
	}
	for _, listing := range state.Listings {
		if listing.NeedsConfirmation() || listing.UnknownReason == model.ReasonNotCheckedYet {
			return false, nil
		}
	}
	count, err := s.countScheduledArtists(ctx, code)
	if err != nil {
		return false, err
	}
	return s.now().Sub(*observedAt) < pacer.GetMinimumInterval(ctx, count), nil
}

func (s *Service) countScheduledArtists(ctx context.Context, code model.PlatformCode) (int, error) {
	s.artistCounts.mutex.Lock()
	defer s.artistCounts.mutex.Unlock()
	if cached := s.artistCounts.entries[code]; s.now().Before(cached.expiresAt) {
		return cached.value, nil
	}
	count, err := s.store.CountScheduledArtists(ctx, code, s.now())
	if err != nil {
		return 0, err
	}
	s.artistCounts.entries[code] = artistCount{value: count, expiresAt: s.now().Add(artistCountLifetime)}
	return count, nil
}
