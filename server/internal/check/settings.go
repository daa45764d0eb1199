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

// ApplyArtistSettings brings listings, moves, alerts and the schedule in line with changed
// settings. The caller holds the artist's lock and has written after's settings.
func ApplyArtistSettings(ctx context.Context, tx *store.Store, before, after model.Artist, now time.Time) error {
	disabledPlatforms, enabledPlatforms := lo.Difference(before.MonitoredPlatforms, after.MonitoredPlatforms)
	for _, code := range enabledPlatforms {
		if err := resetListings(ctx, tx, after.ID, code, detection.ResetPendingMisses); err != nil {
			return err
		}
	}
	isMarketChanged := before.Market != after.Market
	if isMarketChanged {
		if err := resetForNewMarket(ctx, tx, after.ID, now); err != nil {
			return err
		}
	}
	needsCheck := len(enabledPlatforms) > 0 || isMarketChanged || (after.MonitoringOn && !before.MonitoringOn)
	if err := tx.UpdateArtistSchedule(ctx, reviseSchedule(after, needsCheck, now)); err != nil {
		return err
	}
	if len(disabledPlatforms)+len(enabledPlatforms) == 0 {
		return nil
	}
	if err := moves.RefreshStates(ctx, tx, after); err != nil {
		return err
	}
	return tx.RefreshArtistAlertGroups(ctx, after.ID)
}

// reviseSchedule keeps the cooldown, so that toggling a setting cannot use up the platforms' quotas.
func reviseSchedule(artist model.Artist, needsCheck bool, now time.Time) model.Artist {
	if !artist.MonitoringOn {
		artist.ConfirmationAt = nil
	}
	if needsCheck && artist.NextCheckAt != nil {
		cooldownEnd := lo.FromPtr(artist.LastCheckAt).Add(userCheckCooldown)
		artist.NextCheckAt = new(lo.Latest(now, lo.Earliest(cooldownEnd, *artist.NextCheckAt)))
	}
	return artist
}

func resetListings(
	ctx context.Context, tx *store.Store, artistID string, code model.PlatformCode, reset func(model.Listing) model.Listing,
) error {
	releases, err := tx.ListReleasesOnPlatform(ctx, artistID, nil, code)
	if err != nil {
		return err
	}
	listings := lo.Map(releases, func(release model.Release, _ int) model.Listing { return reset(release.GetListing(code)) })
	return tx.UpdateListings(ctx, listings)
}

func resetForNewMarket(ctx context.Context, tx *store.Store, artistID string, now time.Time) error {
	for _, code := range model.AllPlatforms {
		if err := resetListings(ctx, tx, artistID, code, detection.ResetForNewMarket); err != nil {
			return err
		}
		previous, err := tx.GetArtistPlatform(ctx, artistID, code)
		if err != nil {
			return err
		}
		if err := tx.UpdateArtistPlatform(ctx, previous, removeScan(previous)); err != nil {
			return err
		}
	}
	return tx.WithdrawAlerts(ctx, artistID, now, func(alert model.Alert) bool { return alert.Kind == model.KindMarketBlocked })
}
