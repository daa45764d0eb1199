package check

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/store"
)

// SetNotDelivered marks a listing as not delivered, or undoes the mark. It returns
// model.ErrInvalidState when the listing has been live.
func (s *Service) SetNotDelivered(ctx context.Context, accountID, releaseID string, code model.PlatformCode, isNotDelivered bool) error {
	release, err := s.store.GetRelease(ctx, accountID, releaseID)
	if err != nil {
		return err
	}
	return s.runLocked(ctx, release.ArtistID, func(tx *store.Store, artist model.Artist) (bool, error) {
		listing, err := tx.GetListing(ctx, releaseID, code)
		if err != nil {
			return false, err
		}
		if isNotDelivered && listing.HasBeenLive() {
			return false, fmt.Errorf("mark listing %s, which has been live, as not delivered: %w", listing.ID, model.ErrInvalidState)
		}
		listing.IsNotDelivered = isNotDelivered
		if err := tx.UpdateListings(ctx, []model.Listing{listing}); err != nil {
			return false, err
		}
		if err := moves.RefreshStates(ctx, tx, artist); err != nil {
			return false, err
		}
		return true, tx.WithdrawAlerts(ctx, artist.ID, s.now(), func(alert model.Alert) bool {
			return isNotDelivered && alert.Platform == code && lo.FromPtr(alert.ReleaseID) == releaseID
		})
	})
}
