package check

import (
	"context"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/store"
)

// commit applies one job's result in one transaction. It reads the state again under the
// artist's lock, because the user and other checks can change it during the observation.
func (s *Service) commit(ctx context.Context, result jobResult) error {
	return s.runLocked(ctx, result.check.ArtistID, func(tx *store.Store, artist model.Artist) (isVisible bool, err error) {
		now := s.now()
		var observation model.Observation
		if result.isDeferred {
			err = tx.PostponeListingStaleness(ctx, artist.ID, result.platform, now, detection.GetStaleTime(now, s.config.Interval))
		} else if len(result.request.Releases) > 0 && artist.IsMonitoredOn(result.platform) {
			observation, err = s.applyResult(ctx, tx, &artist, result, now)
		}
		if err != nil {
			return false, err
		}
		// For a repeated job this fails and rolls back the writes above.
		if err := tx.FinishCheckPlatform(ctx, summarizeResult(result, observation, now)); err != nil {
			return false, err
		}
		isFinished, err := finishCompletedCheck(ctx, tx, artist, result.check.ID, now)
		return isFinished || result.check.RequestedBy == model.RequestedByUser, err
	})
}

// applyResult runs the detection rules and writes their result. It returns the observation as it counted.
func (s *Service) applyResult(ctx context.Context, tx *store.Store, artist *model.Artist, result jobResult, now time.Time) (model.Observation, error) {
	if result.request.Market != artist.Market {
		return model.Observation{}, errMarketChanged
	}
	state, err := loadDetectionState(ctx, tx, *artist, result)
	if err != nil {
		return model.Observation{}, err
	}
	input := detection.Input{Check: result.check, ObservedAt: result.observedAt, Now: now, CheckInterval: s.config.Interval}
	if client, isConfigured := s.clients[result.platform]; isConfigured {
		input.Capabilities = client.Capabilities()
	}
	result.observation = removeOutdatedResults(result, state)
	if input.Observation, err = s.applyIncidentRule(ctx, tx, &state, result); err != nil {
		return model.Observation{}, err
	}

	detected := detection.ApplyObservation(state, input)
	if err := writeDetectionResult(ctx, tx, state, input, detected); err != nil {
		return model.Observation{}, err
	}
	if detected.NeedsConfirmation && artist.ConfirmationAt == nil && artist.MonitoringOn {
		artist.ConfirmationAt = new(now.Add(s.config.ConfirmationDelay))
		err = tx.UpdateArtistSchedule(ctx, *artist)
	}
	return input.Observation, err
}

func loadDetectionState(ctx context.Context, tx *store.Store, artist model.Artist, result jobResult) (detection.PlatformState, error) {
	state, err := loadPlatformState(ctx, tx, artist, result.check.ReleaseID, result.platform)
	if err != nil {
		return state, err
	}
	if state.Alerts, err = tx.ListCurrentAlerts(ctx, artist.ID, result.platform); err != nil {
		return state, err
	}
	if result.observation.ProfileScan != nil {
		state.Claims, err = tx.ListClaimedRecordings(ctx, artist.ID)
	}
	return state, err
}

func writeDetectionResult(ctx context.Context, tx *store.Store, state detection.PlatformState, input detection.Input, detected detection.Result) error {
	if err := tx.UpdateChangedListings(ctx, state.Listings, detected.Listings); err != nil {
		return err
	}
	if err := tx.CreateListingEvents(ctx, detected.Events); err != nil {
		return err
	}
	if input.Check.IsFull() {
		if err := tx.UpdateArtistPlatform(ctx, state.ArtistPlatform, detected.ArtistPlatform); err != nil {
			return err
		}
	}
	if len(detected.MovePlatforms) > 0 {
		if err := tx.UpdateMovePlatforms(ctx, detected.MovePlatforms); err != nil {
			return err
		}
		if err := moves.RefreshStates(ctx, tx, state.Artist); err != nil {
			return err
		}
	}
	return writeAlertChanges(ctx, tx, state.Artist, detected.Alerts, input.Now)
}

func summarizeResult(result jobResult, observation model.Observation, now time.Time) model.CheckPlatform {
	counts := lo.CountValuesBy(lo.Values(observation.Lookups), func(lookup model.Lookup) model.Outcome { return lookup.Outcome })
	part := model.CheckPlatform{
		CheckID:           result.check.ID,
		Platform:          result.platform,
		State:             model.CheckDone,
		FoundCount:        counts[model.OutcomeFound],
		AbsentCount:       counts[model.OutcomeAbsent],
		InconclusiveCount: counts[model.OutcomeInconclusive],
		UnknownReason:     findMainFailure(observation).Reason,
		FinishedAt:        &now,
	}
	if result.isDeferred {
		part.UnknownReason = model.ReasonDeferred
	}
	if part.InconclusiveCount > 0 && !part.HasAnswer() {
		part.State = model.CheckFailed
	}
	return part
}
