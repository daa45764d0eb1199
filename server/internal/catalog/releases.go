package catalog

import (
	"context"
	"errors"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

var (
	errDuplicateUPC  = &model.ValidationError{Field: FieldUPC, Message: "This artist already has a release with that UPC."}
	errUPCDuringMove = &model.ValidationError{Field: FieldUPC, Message: "Finish or cancel this release’s move in the app before you change its UPC."}
)

// AddRelease adds a release from the user's own data, without asking any platform.
func (service *Service) AddRelease(ctx context.Context, artist model.Artist, input ReleaseInput) error {
	details, err := input.parse("", service.deps.Now())
	if err != nil {
		return err
	}
	return convertDuplicateError(service.ChangeCatalog(ctx, artist, func(tx *store.Store) error {
		return tx.CreateReleases(ctx, []model.Release{NewRelease(artist.ID, details, service.deps.Now())})
	}))
}

// CorrectRelease replaces a release's details, and discards the listing states and
// alerts that were derived from the wrong ones.
func (service *Service) CorrectRelease(ctx context.Context, accountID, releaseID string, input ReleaseInput) error {
	return convertDuplicateError(service.changeRelease(ctx, accountID, releaseID, func(tx *store.Store, before model.Release) error {
		now := service.deps.Now()
		details, err := input.parse(before.UPC, now)
		if err != nil {
			return err
		}
		activeMoveID, err := tx.FindActiveMoveID(ctx, releaseID)
		if err != nil {
			return err
		}
		if activeMoveID != nil && details.UPC != before.UPC {
			return errUPCDuringMove
		}
		after := applyDetails(before, details, now)
		if err := tx.UpdateReleaseDetails(ctx, after); err != nil {
			return err
		}
		return correction{before: before, after: after}.discardFindings(ctx, tx, now)
	}))
}

// RemoveRelease deletes a release with its listings, alerts, moves and cover.
func (service *Service) RemoveRelease(ctx context.Context, accountID, releaseID string) error {
	var coverKey string
	err := service.changeRelease(ctx, accountID, releaseID, func(tx *store.Store, release model.Release) error {
		coverKey = release.CoverKey
		if err := tx.DeleteRelease(ctx, release); err != nil {
			return err
		}
		return tx.RefreshArtistAlertGroups(ctx, release.ArtistID)
	})
	if err != nil {
		return err
	}
	service.DeleteCovers(ctx, []string{coverKey})
	return nil
}

// changeRelease passes change the release as it is stored once the artist's lock is held.
func (service *Service) changeRelease(ctx context.Context, accountID, releaseID string, change func(*store.Store, model.Release) error) error {
	release, err := service.deps.Store.GetRelease(ctx, accountID, releaseID)
	if err != nil {
		return err
	}
	artist, err := service.deps.Store.GetArtist(ctx, accountID, release.ArtistID)
	if err != nil {
		return err
	}
	return service.ChangeCatalog(ctx, artist, func(tx *store.Store) error {
		lockedRelease, err := tx.GetRelease(ctx, accountID, releaseID)
		if err != nil {
			return err
		}
		return change(tx, lockedRelease)
	})
}

func convertDuplicateError(err error) error {
	if errors.Is(err, store.ErrDuplicate) {
		return errDuplicateUPC
	}
	return err
}
