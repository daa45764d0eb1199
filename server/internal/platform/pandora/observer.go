package pandora

import (
	"context"
	"maps"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const supportedMarket = "US"

var errAmbiguous = transport.NewError(model.ReasonProfileRequired, "several artists of this name have an album with this title")

// observer holds the state of one Observe call.
type observer struct {
	client  *Client
	request platform.Request
	// claimedIDs are the albums that belong to a release already.
	claimedIDs   []string
	storedAlbums map[string]*entity
	// artistAlbums is nil until the artist's name has been searched for.
	artistAlbums *searchResult
}

type searchResult struct {
	albums []*entity
	err    error
}

func newObserver(client *Client, request platform.Request) *observer {
	return &observer{
		client:       client,
		request:      request,
		claimedIDs:   listEditionIDs(request.ListClaimedEditions()),
		storedAlbums: map[string]*entity{},
	}
}

func listEditionIDs(editions []model.Edition) []string {
	return lo.UniqMap(editions, func(edition model.Edition, _ int) string { return edition.ID })
}

func (observer *observer) observe(ctx context.Context) model.Observation {
	request := observer.request
	if request.Market != supportedMarket {
		err := transport.NewError(model.ReasonMarketUnsupported, "market is %s, expected %s", request.Market, supportedMarket)
		return transport.NewFailedObservation(request, err)
	}
	for batch := range slices.Chunk(listEditionIDs(request.ListStoredEditions()), entityBatchSize) {
		albums, err := observer.client.getAlbumBatch(ctx, batch)
		if err != nil {
			return transport.NewFailedObservation(request, err)
		}
		maps.Copy(observer.storedAlbums, albums)
	}

	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range request.Releases {
		observation.Lookups[query.ReleaseID] = observer.lookUpRelease(ctx, query)
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = observer.scanProfiles(ctx)
	}
	return observation
}

func (observer *observer) lookUpRelease(ctx context.Context, query platform.ReleaseQuery) model.Lookup {
	albums, err := observer.recheckKnownAlbums(ctx, query)
	if err != nil {
		return transport.NewInconclusiveLookup(err)
	}
	var searchErr error
	if len(albums) == 0 || query.FindOtherEditions {
		var newAlbums []*entity
		newAlbums, searchErr = observer.findAlbums(ctx, query)
		albums = append(albums, newAlbums...)
	}
	if len(albums) == 0 && searchErr != nil {
		return transport.NewInconclusiveLookup(searchErr)
	}
	if query.StoredEdition == nil && observer.isAmbiguous(albums) {
		return transport.NewInconclusiveLookup(errAmbiguous)
	}
	if len(albums) > 0 {
		observer.claimedIDs = append(observer.claimedIDs, albums[0].ID)
	}
	return platform.NewLookup(query, observer.convertAlbums(albums), searchErr == nil)
}

// recheckKnownAlbums returns those of the stored album and the move's new version that exist. It
// requests an album that the batch left out, because only its own null result shows its removal.
func (observer *observer) recheckKnownAlbums(ctx context.Context, query platform.ReleaseQuery) ([]*entity, error) {
	albumIDs := lo.Compact([]string{lo.FromPtr(query.StoredEdition).ID, query.NewEditionID})
	albums, err := lo.MapErr(lo.Uniq(albumIDs), func(albumID string, _ int) (*entity, error) {
		if album, isInBatch := observer.storedAlbums[albumID]; isInBatch {
			return album, nil
		}
		return observer.client.getEntity(ctx, albumID, albumFields)
	})
	return lo.Compact(albums), err
}

// findAlbums starts with the search for the artist's name, which serves all releases at once.
func (observer *observer) findAlbums(ctx context.Context, query platform.ReleaseQuery) ([]*entity, error) {
	if observer.request.ArtistName == "" || query.Title == "" {
		return nil, transport.ErrNamesRequired
	}
	byArtist := observer.searchArtistAlbums(ctx)
	matches := observer.selectMatches(byArtist.albums, query)
	if byArtist.err != nil || (len(matches) > 0 && !query.FindOtherEditions) {
		return matches, byArtist.err
	}
	byTitle, err := observer.client.searchAlbums(ctx, observer.request.ArtistName+" "+query.Title, observer.creditsArtist)
	return observer.selectMatches(slices.Concat(byArtist.albums, byTitle), query), err
}

func (observer *observer) searchArtistAlbums(ctx context.Context) *searchResult {
	if observer.artistAlbums == nil {
		albums, err := observer.client.searchAlbums(ctx, observer.request.ArtistName, observer.creditsArtist)
		observer.artistAlbums = &searchResult{albums: albums, err: err}
	}
	return observer.artistAlbums
}

func (observer *observer) convertAlbums(albums []*entity) []model.Edition {
	albums = lo.UniqBy(albums, func(album *entity) string { return album.ID })
	return lo.Map(albums, func(album *entity, _ int) model.Edition { return convertAlbum(album, observer.request) })
}
