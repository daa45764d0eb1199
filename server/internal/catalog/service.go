// Package catalog changes an artist's releases and profiles, and keeps the listings,
// alerts and covers that depend on them consistent.
package catalog

import (
	"context"
	"log/slog"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Store   *store.Store
	Clients platform.Clients
	Covers  *covers.Bucket
	Checks  *check.Service
	Events  *events.Bus
	Now     func() time.Time
	Log     *slog.Logger
}

// Service edits catalogs. Callers enforce read-only plans, and pass only artists
// that they loaded for the signed-in account.
type Service struct {
	deps Dependencies
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// ChangeCatalog runs change in a transaction that holds the artist's lock. It then
// updates the open apps and starts a check of the changed catalog.
func (service *Service) ChangeCatalog(ctx context.Context, artist model.Artist, change func(tx *store.Store) error) error {
	var hasReleases bool
	err := service.deps.Store.RunInTransaction(ctx, func(tx *store.Store) error {
		lockedArtist, err := tx.LockArtist(ctx, artist.ID)
		if err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		releases, err := tx.ListCatalog(ctx, artist.ID)
		if err != nil {
			return err
		}
		if hasReleases = len(releases) > 0; hasReleases {
			return withdrawAlertsOnOwnReleases(ctx, tx, artist.ID, releases, service.deps.Now())
		}
		// With an empty catalog, a scan would report every release on the profile as someone else's.
		lockedArtist.NextCheckAt, lockedArtist.ConfirmationAt = nil, nil
		return tx.UpdateArtistSchedule(ctx, lockedArtist)
	})
	if err != nil {
		return err
	}
	service.deps.Events.Publish(ctx, artist.AccountID, model.Event{Topic: model.TopicWorkspace, ArtistID: artist.ID})
	service.deps.Events.Publish(ctx, artist.AccountID, model.Event{Topic: model.TopicCheck, ArtistID: artist.ID})
	if !hasReleases {
		return nil
	}
	return service.deps.Checks.StartArtistCheck(ctx, artist.ID)
}

// RemoveArtist deletes the artist with its releases, alerts, reports, moves and covers.
func (service *Service) RemoveArtist(ctx context.Context, artist model.Artist) error {
	releases, err := service.deps.Store.ListCatalog(ctx, artist.ID)
	if err != nil {
		return err
	}
	if err := service.deps.Store.DeleteArtist(ctx, artist.ID); err != nil {
		return err
	}
	service.deps.Events.Publish(ctx, artist.AccountID, model.Event{Topic: model.TopicWorkspace})
	service.DeleteCovers(ctx, lo.Map(releases, func(release model.Release, _ int) string { return release.CoverKey }))
	return nil
}

// DeleteCovers deletes the covers with the non-empty keys. It only logs a failure,
// because nothing refers to them any more and the account's purge removes them.
func (service *Service) DeleteCovers(ctx context.Context, keys []string) {
	for _, key := range lo.Compact(keys) {
		if err := service.deps.Covers.DeleteCover(ctx, key); err != nil {
			service.deps.Log.WarnContext(ctx, "delete covers", "error", err)
			return
		}
	}
}
