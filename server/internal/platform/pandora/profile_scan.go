package pandora

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

// scanProfiles rechecks by ID the albums that have left the search results, because a
// change in ranking must not resolve a wrong-credit alert.
func (observer *observer) scanProfiles(ctx context.Context) *model.ProfileScan {
	result := observer.searchArtistAlbums(ctx)
	albums, firstErr := result.albums, result.err
	listedIDs := lo.Map(albums, func(album *entity, _ int) string { return album.ID })
	unlistedIDs := lo.Without(slices.Sorted(maps.Keys(observer.request.ScannedEditions)), listedIDs...)
	for batch := range slices.Chunk(unlistedIDs, entityBatchSize) {
		batchAlbums, err := observer.client.getAlbumBatch(ctx, batch)
		albums, firstErr = slices.Concat(albums, lo.Values(batchAlbums)), cmp.Or(firstErr, err)
	}
	albums = lo.Filter(albums, func(album *entity, _ int) bool { return observer.isOnProfile(album) })
	if len(albums) == 0 && firstErr == nil {
		firstErr = observer.validateProfiles(ctx)
	}
	return &model.ProfileScan{Editions: observer.convertAlbums(albums), Failure: transport.ToFailure(firstErr)}
}

// validateProfiles tells an empty profile from one that does not exist, which a search by name cannot.
func (observer *observer) validateProfiles(ctx context.Context) error {
	for _, profileID := range observer.request.ProfileIDs {
		artist, err := observer.client.getEntity(ctx, profileID, artistFields)
		if err != nil {
			return err
		}
		if artist == nil {
			return transport.NewMissingProfileError(profileID)
		}
	}
	return nil
}
