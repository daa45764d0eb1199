package check

import (
	"context"
	"time"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// applyIncidentRule records a full check's absence sample in state. It returns the
// observation, without its absences when the platform is failing for most accounts.
func (s *Service) applyIncidentRule(ctx context.Context, tx *store.Store, state *detection.PlatformState, result jobResult) (model.Observation, error) {
	sample := detection.SampleAbsences(state.Listings, result.observation)
	previous := state.ArtistPlatform
	if result.check.IsFull() {
		state.ArtistPlatform.ObservedAt, state.ArtistPlatform.Absences = &result.observedAt, sample
	}
	if sample.AbsentListingCount == 0 {
		return result.observation, nil
	}
	// The totals must include this sample.
	if err := tx.UpdateArtistPlatform(ctx, previous, state.ArtistPlatform); err != nil {
		return model.Observation{}, err
	}
	isIncident, err := s.detectIncident(ctx, tx, result.platform)
	if isIncident {
		return detection.DiscardAbsences(result.observation), nil
	}
	return result.observation, err
}

// detectIncident looks at two windows. The short one shows a new incident before its first
// confirmation check; the long one has enough accounts on a server that has few.
func (s *Service) detectIncident(ctx context.Context, tx *store.Store, code model.PlatformCode) (bool, error) {
	for _, window := range []time.Duration{s.config.ConfirmationDelay, s.config.Interval + s.config.ConfirmationDelay} {
		total, err := tx.SumRecentAbsences(ctx, code, s.now().Add(-window))
		if err != nil {
			return false, err
		}
		if detection.IsPlatformIncident(total.AbsenceSample, total.AffectedAccountCount) {
			s.metrics.incidents.WithLabelValues(string(code)).Inc()
			s.log.ErrorContext(ctx, "platform-wide incident: absences are treated as inconclusive",
				"platform", code, "window", window, "affectedAccountCount", total.AffectedAccountCount,
				"absentListingCount", total.AbsentListingCount, "checkedListingCount", total.CheckedListingCount)
			return true, nil
		}
	}
	return false, nil
}
