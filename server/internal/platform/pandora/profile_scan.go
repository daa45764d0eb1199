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

func (observer *observer) scanProfiles(ctx context.Context, lookups map[string]model.Lookup) *model.ProfileScan {
	result := observer.searchArtistAlbums(ctx)
	unlistedAlbums, recheckErr := observer.recheckUnlistedAlbums(ctx, result.albums)
	albums := lo.Filter(slices.Concat(result.albums, unlistedAlbums), func(album *entity, _ int) bool { return observer.isOnProfile(album) })

	err := cmp.Or(result.err, recheckErr)
	if err == nil && !slices.ContainsFunc(result.albums, observer.isOnProfile) {
		err = transport.ValidateEmptyProfiles(observer.request.ProfileIDs, lookups)
	}
	if err == nil && len(albums) == 0 {
		err = observer.validateProfiles(ctx)
	}
	return &model.ProfileScan{Editions: observer.convertAlbums(albums), Failure: transport.ToFailure(err)}
}

// recheckUnlistedAlbums returns the previous scan's albums that have left the search results
// and still exist, because a change in ranking must not resolve a wrong-credit alert.
func (observer *observer) recheckUnlistedAlbums(ctx context.Context, listedAlbums []*entity) ([]*entity, error) {
	listedIDs := lo.Map(listedAlbums, func(album *entity, _ int) string { return album.ID })
	unlistedIDs := lo.Without(slices.Sorted(maps.Keys(observer.request.ScannedEditions)), listedIDs...)
	if err := observer.loadAlbums(ctx, unlistedIDs); err != nil {
		return nil, err
	}
	albums, err := observer.recheckAlbums(ctx, unlistedIDs)
	if slices.ContainsFunc(albums, func(album *entity) bool { return album.Artist.ID == "" }) {
		return albums, transport.NewShapeError("an album's artist.id")
	}
	return albums, err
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
