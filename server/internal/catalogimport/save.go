package catalogimport

import (
	"context"
	"slices"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// prepareItems asks the platforms that did not answer before the preview, and copies the covers.
func (service *Service) prepareItems(ctx context.Context, artist model.Artist, items []model.ImportItem) error {
	platformCtx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	service.lookUpUPCs(platformCtx, artist, items)

	parallel.ForEach(items, func(item model.ImportItem, index int) {
		items[index].CoverKey = service.copyCover(ctx, artist.AccountID, item.CoverURL)
		items[index].IsPending = false
	})
	if err := service.deps.Store.UpdateImportItems(ctx, items); err != nil {
		// No row has the keys, so the next attempt copies the covers again.
		service.deleteUnusedCovers(context.WithoutCancel(ctx), items)
		return err
	}
	return nil
}

// deleteUnusedCovers relies on an item losing its CoverKey when a release takes the cover.
func (service *Service) deleteUnusedCovers(ctx context.Context, items []model.ImportItem) {
	service.deps.Catalog.DeleteCovers(ctx, lo.Map(items, func(item model.ImportItem, _ int) string { return item.CoverKey }))
}

// copyCover returns "" on failure: the release is monitored without a cover, and a later import adds it.
func (service *Service) copyCover(ctx context.Context, accountID, coverURL string) string {
	if coverURL == "" {
		return ""
	}
	key, err := service.deps.Covers.CopyCover(ctx, accountID, coverURL)
	if err != nil {
		service.deps.Log.WarnContext(ctx, "copy cover", "error", err)
	}
	return key
}

// saveSelection writes all selected releases in one transaction, because a check
// of a partial catalog would raise wrong-credit alerts for the rest.
func (service *Service) saveSelection(ctx context.Context, artist model.Artist, catalogImport model.CatalogImport) error {
	var items []model.ImportItem
	err := service.deps.Catalog.ChangeCatalog(ctx, artist, func(tx *store.Store) (err error) {
		if items, err = service.saveItems(ctx, tx, catalogImport); err != nil {
			return err
		}
		if !catalogImport.IsProfileSelected {
			return nil
		}
		return catalog.AddProfile(ctx, tx, artist.ID, catalogImport.Link.Platform, *catalogImport.Profile, service.deps.Now())
	})
	if err != nil {
		return err
	}
	service.deleteUnusedCovers(ctx, items)
	return nil
}

// saveItems saves the selected items that have no result yet, and returns them.
// An item keeps its CoverKey only when no release took the cover.
func (service *Service) saveItems(ctx context.Context, tx *store.Store, catalogImport model.CatalogImport) ([]model.ImportItem, error) {
	items, err := tx.ListImportItems(ctx, catalogImport.ID)
	if err != nil {
		return nil, err
	}
	releases, err := tx.ListCatalog(ctx, catalogImport.ArtistID)
	if err != nil {
		return nil, err
	}
	releasesByUPC := lo.KeyBy(releases, func(release model.Release) model.UPC { return release.UPC })
	items = lo.Filter(items, func(item model.ImportItem, _ int) bool { return item.IsSelected && item.Result == "" })

	var newReleases []model.Release
	for index := range items {
		item := &items[index]
		release, isImported := releasesByUPC[item.UPC]
		switch {
		case isImported:
			if err := completeRelease(ctx, tx, release, item); err != nil {
				return nil, err
			}
		case isUnverified(*item):
			item.Result = model.ResultUnverified
		default:
			newReleases = append(newReleases, service.buildRelease(catalogImport.ArtistID, *item))
			item.Result, item.CoverKey = model.ResultAdded, ""
		}
	}
	if err := tx.CreateReleases(ctx, newReleases); err != nil {
		return nil, err
	}
	return items, tx.UpdateImportItems(ctx, items)
}

func isUnverified(item model.ImportItem) bool {
	return item.HasOutcome(model.OutcomeInconclusive) && !item.HasOutcome(model.OutcomeFound) && !item.HasOutcome(model.OutcomeAbsent)
}

func (service *Service) buildRelease(artistID string, item model.ImportItem) model.Release {
	details := catalog.ReleaseDetails{Title: item.Title, Type: item.Type, UPC: item.UPC, OriginalDate: item.GetDate(), Recordings: item.Tracks}
	release := catalog.NewRelease(artistID, details, service.deps.Now())
	release.CoverKey = item.CoverKey
	return release
}

// completeRelease adds what release lacks. It replaces no value, so the user's corrections stay.
func completeRelease(ctx context.Context, tx *store.Store, release model.Release, item *model.ImportItem) error {
	recordings := mergeTracks(release.Recordings(), item.Tracks)
	addsCover := release.CoverKey == "" && item.CoverKey != ""
	if !addsCover && slices.Equal(recordings, release.Recordings()) {
		item.Result = model.ResultUnchanged
		return nil
	}
	item.Result = model.ResultCompleted
	if addsCover {
		release.CoverKey, item.CoverKey = item.CoverKey, ""
	}
	release.Tracks = catalog.BuildTracks(release, recordings)
	return tx.UpdateReleaseDetails(ctx, release)
}
