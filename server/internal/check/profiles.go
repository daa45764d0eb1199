package check

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// SetProfiles stores the profiles that the user chose on a platform, and withdraws the
// wrong-credit alerts that depended on a removed one. The caller holds the artist's lock.
func SetProfiles(ctx context.Context, tx *store.Store, artistID string, code model.PlatformCode, profiles []model.Profile, now time.Time) error {
	previous, err := tx.GetArtistPlatform(ctx, artistID, code)
	if err != nil {
		return err
	}
	next := removeScan(previous)
	next.Profiles, next.IsProfileSetByUser = profiles, true
	if err := tx.UpdateArtistPlatform(ctx, previous, next); err != nil {
		return err
	}
	removedURLs := lo.FilterMap(previous.Profiles, func(profile model.Profile, _ int) (string, bool) {
		return profile.URL, !slices.Contains(next.ProfileIDs(), profile.ID)
	})
	return tx.WithdrawAlerts(ctx, artistID, now, func(alert model.Alert) bool {
		isProfileRemoved := len(profiles) == 0 || slices.Contains(removedURLs, alert.Evidence.ProfileURL)
		return alert.Platform == code && alert.Type == model.AlertWrongCredit && isProfileRemoved
	})
}

func removeScan(artistPlatform model.ArtistPlatform) model.ArtistPlatform {
	artistPlatform.ScannedEditions, artistPlatform.ScannedAt, artistPlatform.ScanFailureReason = nil, nil, ""
	return artistPlatform
}
