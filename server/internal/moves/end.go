package moves

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// Ending a move changes listings and alerts too, and this topic covers all three.
const endTopic = model.TopicCheck

// Cancel stops watching and leaves the release unchanged.
func (s *Service) Cancel(ctx context.Context, accountID, moveID string) (Progress, error) {
	return s.changeActiveMove(ctx, accountID, moveID, endTopic, func(tx *store.Store, _ model.Artist, move model.Move) error {
		move.State, move.EndedAt = model.MoveCanceled, new(s.now())
		return endMove(ctx, tx, move, move.Kit.Recordings, nil)
	})
}

// Finish makes the new version the release: its distributor, UPC, ISRCs and listings.
func (s *Service) Finish(ctx context.Context, accountID, moveID string) (Progress, error) {
	return s.changeActiveMove(ctx, accountID, moveID, endTopic, func(tx *store.Store, artist model.Artist, move model.Move) error {
		release, err := tx.GetRelease(ctx, accountID, move.ReleaseID)
		if err != nil {
			return err
		}
		move.State, move.EndedAt, move.Release = model.MoveDone, new(s.now()), &release
		adoption := detection.AdoptNewVersion(artist, move, *move.EndedAt)
		if err := tx.UpdateMovedRelease(ctx, adoption.Release); err != nil {
			return err
		}
		if err := tx.CreateListingEvents(ctx, adoption.Events); err != nil {
			return err
		}
		return endMove(ctx, tx, move, adoption.Release.Recordings(), adoption.SwitchedPlatforms)
	})
}

// endMove closes the move's mismatch alerts and, on switchedPlatforms, the old version's detail changes.
func endMove(
	ctx context.Context, tx *store.Store, move model.Move, catalogRecordings []model.Recording, switchedPlatforms []model.PlatformCode,
) error {
	if err := tx.UpdateMoveState(ctx, move); err != nil {
		return err
	}
	if err := tx.AddClaimedRecordings(ctx, detection.ListMoveClaims(move, catalogRecordings)); err != nil {
		return err
	}
	return tx.WithdrawAlerts(ctx, move.ArtistID, *move.EndedAt, func(alert model.Alert) bool {
		isOldDetailChange := alert.Type == model.AlertDetailChange && slices.Contains(switchedPlatforms, alert.Platform)
		return lo.FromPtr(alert.ReleaseID) == move.ReleaseID && (alert.Type == model.AlertMoveMismatch || isOldDetailChange)
	})
}
