package albumlookup

import (
	"cmp"
	"context"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

// maxConsecutiveFailureCount ends a check's requests during an outage, in which
// each further release would wait for its own timeouts and retries.
const maxConsecutiveFailureCount = 3

// reader reads whole albums for one check, requesting each album ID at most once.
type reader struct {
	client           *Client
	market           string
	previousEditions map[string]model.Edition
	results          map[string]albumResult
	// consecutiveFailures holds the timeouts and server errors since the last other result.
	consecutiveFailures []error
}

// albumResult has neither field set for an ID that the platform does not have.
type albumResult struct {
	album *Album
	err   error
}

func newReader(client *Client, market string, previousEditions map[string]model.Edition) *reader {
	return &reader{client: client, market: market, previousEditions: previousEditions, results: map[string]albumResult{}}
}

// getAlbums returns the albums that exist and were read whole, and the first error.
func (reader *reader) getAlbums(ctx context.Context, albumIDs []string) ([]*Album, error) {
	reader.loadAlbums(ctx, albumIDs)
	var albums []*Album
	var firstErr error
	for _, albumID := range albumIDs {
		result := reader.results[albumID]
		firstErr = cmp.Or(firstErr, result.err)
		if result.album != nil {
			albums = append(albums, result.album)
		}
	}
	return albums, firstErr
}

// loadAlbums requests, in batches, the IDs that have no result yet.
func (reader *reader) loadAlbums(ctx context.Context, albumIDs []string) {
	unreadIDs := lo.Reject(lo.Uniq(albumIDs), func(albumID string, _ int) bool { return lo.HasKey(reader.results, albumID) })
	for _, batch := range lo.Chunk(unreadIDs, reader.client.settings.BatchSize) {
		albums, err := callSource(reader, func() (map[string]*Album, error) { return reader.readBatch(ctx, batch) })
		for _, albumID := range batch {
			reader.results[albumID] = albumResult{album: albums[albumID], err: err}
		}
	}
}

func (reader *reader) readBatch(ctx context.Context, albumIDs []string) (map[string]*Album, error) {
	albums, err := reader.client.source.GetAlbums(ctx, reader.market, albumIDs)
	if err != nil {
		return nil, err
	}
	if err := reader.completeAlbums(ctx, lo.Values(albums)); err != nil {
		return nil, err
	}
	return albums, nil
}

func (reader *reader) findByBarcode(ctx context.Context, barcode string) ([]*Album, error) {
	results, err := callSource(reader, func() ([]*Album, error) {
		return reader.client.barcodeFinder.FindAlbumsByBarcode(ctx, reader.market, barcode)
	})
	if err != nil {
		return nil, err
	}
	albums := filterByUPC(results, model.NormalizeUPC(barcode))
	if err := reader.completeAlbums(ctx, albums); err != nil {
		return nil, err
	}
	for _, album := range filterLive(albums) {
		reader.results[album.ID] = albumResult{album: album}
	}
	return albums, nil
}

func (reader *reader) findByISRC(ctx context.Context, isrc model.ISRC) ([]*Album, error) {
	albumIDs, err := callSource(reader, func() ([]string, error) {
		return reader.client.source.FindAlbumIDsByISRC(ctx, reader.market, isrc)
	})
	if err != nil {
		return nil, err
	}
	return reader.getAlbums(ctx, albumIDs)
}

// completeAlbums adds to each live album what its previous edition or a track request provides.
func (reader *reader) completeAlbums(ctx context.Context, albums []*Album) error {
	var incompleteAlbums []*Album
	for _, album := range albums {
		previous, wasLive := reader.previousEditions[album.ID]
		if !wasLive && album.isPreRelease(time.Now()) {
			album.Playability = model.Unplayable
		}
		if !album.isLive() {
			continue
		}
		if isComplete := album.copyTrackDetails(previous); !isComplete {
			incompleteAlbums = append(incompleteAlbums, album)
		}
		album.addOmittedTracks(previous)
		album.keepArtistName(previous)
	}
	return reader.client.completeTracks(ctx, reader.market, incompleteAlbums)
}

// callSource runs request unless the platform has stopped answering during this check.
func callSource[T any](reader *reader, request func() (T, error)) (T, error) {
	if len(reader.consecutiveFailures) == maxConsecutiveFailureCount {
		return lo.Empty[T](), reader.consecutiveFailures[0]
	}
	result, err := request()
	if reason := transport.GetReason(err); reason == model.ReasonTimeout || reason == model.ReasonUnavailable {
		reader.consecutiveFailures = append(reader.consecutiveFailures, err)
	} else {
		reader.consecutiveFailures = nil
	}
	return result, err
}

// filterByUPC returns the albums with upc, and an unverified album when one that can be playable shows no UPC.
func filterByUPC(albums []*Album, upc model.UPC) []*Album {
	matches := lo.Filter(albums, func(album *Album, _ int) bool { return album.UPC == upc })
	if lo.SomeBy(albums, func(album *Album) bool { return album.UPC == "" && album.Playability != model.Unplayable }) {
		return append(matches, NewUnverifiedAlbum())
	}
	return matches
}
