package catalogimport

import (
	"context"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
)

// lookUpItems resolves pending items of one import. A recording that a platform
// knows is replaced by a pending item for each release that contains it.
func (service *Service) lookUpItems(ctx context.Context, artist model.Artist, items []model.ImportItem) error {
	platformCtx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	service.lookUpUPCs(platformCtx, artist, items)

	var newItems []model.ImportItem
	var replacedItemIDs []string
	for index := range items {
		item := &items[index]
		item.IsPending = false
		if item.UPC != "" {
			continue
		}
		if releases := service.findReleasesByISRC(platformCtx, artist, item); len(releases) > 0 {
			newItems = append(newItems, releases...)
			replacedItemIDs = append(replacedItemIDs, item.ID)
		}
	}

	return service.deps.Store.RunInTransaction(ctx, func(tx *store.Store) error {
		if err := tx.UpdateImportItems(ctx, items); err != nil {
			return err
		}
		if err := tx.DeleteImportItems(ctx, replacedItemIDs); err != nil {
			return err
		}
		return addPendingItems(ctx, tx, items[0].ImportID, newItems)
	})
}

// lookUpUPCs completes items from every source that has not answered for them yet.
func (service *Service) lookUpUPCs(ctx context.Context, artist model.Artist, items []model.ImportItem) {
	lookupsBySource := parallel.Map(service.sources, func(source source, _ int) map[string]model.Lookup {
		return source.observeItems(ctx, artist, items)
	})
	for sourceIndex, source := range service.sources {
		for index := range items {
			lookup, wasRequested := lookupsBySource[sourceIndex][items[index].ID]
			switch {
			case lookup.Outcome == model.OutcomeFound:
				source.mergeEdition(&items[index], *lookup.Edition, artist.Name)
			case wasRequested:
				source.setOutcome(&items[index], lookup.Outcome)
			}
		}
	}
}

func (source source) observeItems(ctx context.Context, artist model.Artist, items []model.ImportItem) map[string]model.Lookup {
	queries := lo.FilterMap(items, func(item model.ImportItem, _ int) (platform.ReleaseQuery, bool) {
		query := platform.ReleaseQuery{ReleaseID: item.ID, UPC: item.UPC, Title: item.Title, Recordings: item.Tracks}
		return query, item.UPC != "" && !source.hasAnswered(item)
	})
	if len(queries) == 0 {
		return nil
	}
	return source.Observe(ctx, platform.Request{Market: artist.Market, ArtistName: artist.Name, Releases: queries}).Lookups
}

// findReleasesByISRC returns the releases of the first source that knows the
// recording, and records the other outcomes on it.
func (service *Service) findReleasesByISRC(ctx context.Context, artist model.Artist, recording *model.ImportItem) []model.ImportItem {
	for _, source := range service.sources {
		editions, err := source.FindEditionsByISRC(ctx, artist.Market, recording.Tracks[0].ISRC)
		releases := lo.FilterMap(editions, func(edition model.Edition, _ int) (model.ImportItem, bool) {
			return source.newItem(edition, artist.Name), storableUPCPattern.MatchString(string(edition.UPC))
		})
		if len(releases) > 0 {
			return releases
		}
		outcome := model.OutcomeInconclusive
		if err == nil {
			outcome = model.OutcomeAbsent
		}
		source.setOutcome(recording, outcome)
	}
	return nil
}
