package check

import (
	"context"
	"fmt"
	"slices"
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
