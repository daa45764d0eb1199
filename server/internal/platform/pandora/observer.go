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

var (
	errNoTrackCount = transport.NewError(model.ReasonUnverifiable, "an album with this title shows no track count")
	errAmbiguous    = transport.NewError(model.ReasonProfileRequired, "several artists of this name have an album with this title")
)

// observer holds the state of one Observe call.
type observer struct {
	client  *Client
	request platform.Request
	// claimedIDs are the albums that belong to a release already.
	claimedIDs []string
	// batchAlbums holds, by ID, the albums that a batch has returned.
	batchAlbums map[string]*entity
	// artistAlbums is nil until the artist's name has been searched for.
	artistAlbums *searchResult
}

type searchResult struct {
	albums []*entity
	err    error
}

func newObserver(client *Client, request platform.Request) *observer {
	return &observer{
		client:      client,
		request:     request,
		claimedIDs:  listEditionIDs(request.ListClaimedEditions()),
		batchAlbums: map[string]*entity{},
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
	if err := observer.loadAlbums(ctx, listEditionIDs(request.ListStoredEditions())); err != nil {
		return transport.NewFailedObservation(request, err)
	}

	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range request.Releases {
		observation.Lookups[query.ReleaseID] = observer.lookUpRelease(ctx, query)
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = observer.scanProfiles(ctx, observation.Lookups)
	}
	return observation
}

func (observer *observer) lookUpRelease(ctx context.Context, query platform.ReleaseQuery) model.Lookup {
	albums, err := observer.recheckAlbums(ctx, lo.Compact([]string{lo.FromPtr(query.StoredEdition).ID, query.NewEditionID}))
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

// loadAlbums requests, in batches, the albums that no earlier batch has returned.
func (observer *observer) loadAlbums(ctx context.Context, albumIDs []string) error {
	for batch := range slices.Chunk(lo.Without(albumIDs, lo.Keys(observer.batchAlbums)...), entityBatchSize) {
		albums, err := observer.client.getAlbumBatch(ctx, batch)
		if err != nil {
			return err
		}
		maps.Copy(observer.batchAlbums, albums)
	}
	return nil
}

// recheckAlbums returns the albums that exist. It requests one that the batches left
// out, because only its own null result shows its removal.
func (observer *observer) recheckAlbums(ctx context.Context, albumIDs []string) ([]*entity, error) {
	albums, err := lo.MapErr(lo.Uniq(albumIDs), func(albumID string, _ int) (*entity, error) {
		if album, isInBatch := observer.batchAlbums[albumID]; isInBatch {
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
	albums := slices.Concat(byArtist.albums, byTitle)
	if err == nil && slices.ContainsFunc(albums, func(album *entity) bool { return album.TrackCount == 0 && hasReleaseTitle(album, query) }) {
		err = errNoTrackCount
	}
	return observer.selectMatches(albums, query), err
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
