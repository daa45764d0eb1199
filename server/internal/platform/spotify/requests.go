package spotify

import (
	"context"
	"errors"
	"net/url"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

// trackBatchSize is the limit that every access tier accepts.
const trackBatchSize = 50

// source sends the market with every catalog request, because without it Spotify shows no playability.
type source struct {
	api *transport.Client
}

func (source source) GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*albumlookup.Album, error) {
	var batch albumBatch
	if err := source.api.GetJSON(ctx, "/albums", newBatchQuery(market, albumIDs), &batch); err != nil {
		return nil, err
	}
	if len(batch.Albums) != len(albumIDs) {
		return nil, transport.NewShapeError("an entry for each album ID")
	}
	albums := map[string]*albumlookup.Album{}
	for index, object := range batch.Albums {
		if object == nil {
			continue
		}
		album, err := source.readAlbum(ctx, market, *object)
		if err != nil {
			return nil, err
		}
		albums[albumIDs[index]] = album
	}
	return albums, nil
}

// ListBarcodes covers each length, because the search compares the stored string.
func (source) ListBarcodes(upc model.UPC) []string {
	return albumlookup.ListPaddedBarcodes(upc)
}

func (source source) FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*albumlookup.Album, error) {
	summaries, err := readList[albumSummary](ctx, source.api, market, "/search", url.Values{"type": {"album"}, "q": {"upc:" + barcode}})
	if err != nil {
		return nil, err
	}
	var albums []*albumlookup.Album
	for _, summary := range lo.Compact(summaries) {
		album, err := source.getAlbum(ctx, market, summary.ID)
		if errors.Is(err, platform.ErrNotFound) {
			continue
		}
		if err != nil {
			return nil, err
		}
		albums = append(albums, album)
	}
	return albums, nil
}

func (source source) FindAlbumIDsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]string, error) {
	tracks, err := readList[trackObject](ctx, source.api, market, "/search", url.Values{"type": {"track"}, "q": {"isrc:" + string(isrc)}})
	return lo.Compact(lo.Map(tracks, func(track trackObject, _ int) string { return track.Album.ID })), err
}

func (source source) ListProfileAlbums(ctx context.Context, market, profileID string) ([]albumlookup.Summary, error) {
	query := url.Values{"include_groups": {"album,single,compilation,appears_on"}}
	summaries, err := readList[albumSummary](ctx, source.api, market, "/artists/"+url.PathEscape(profileID)+"/albums", query)
	return lo.Map(lo.Compact(summaries), toSummary), err
}

func (source source) GetProfile(ctx context.Context, _, profileID string) (model.Profile, error) {
	var artist artistObject
	if err := source.api.GetJSON(ctx, "/artists/"+url.PathEscape(profileID), nil, &artist); err != nil {
		return model.Profile{}, err
	}
	if artist.ID == "" {
		return model.Profile{}, transport.NewShapeError("the artist's id")
	}
	return toProfile(artist), nil
}

// CompleteTracks implements albumlookup.TrackCompleter.
func (source source) CompleteTracks(ctx context.Context, market string, albums []*albumlookup.Album) error {
	tracks := lo.FlatMap(albums, func(album *albumlookup.Album, _ int) []model.EditionTrack { return album.Tracks })
	trackIDs := lo.UniqMap(tracks, func(track model.EditionTrack, _ int) string { return track.ID })
	details := map[string]trackObject{}
	for _, batchIDs := range lo.Chunk(trackIDs, trackBatchSize) {
		var batch trackBatch
		if err := source.api.GetJSON(ctx, "/tracks", newBatchQuery(market, batchIDs), &batch); err != nil {
			return err
		}
		if len(batch.Tracks) != len(batchIDs) {
			return transport.NewShapeError("an entry for each track ID")
		}
		for index, track := range batch.Tracks {
			details[batchIDs[index]] = track
		}
	}
	for _, album := range albums {
		applyTrackDetails(album, details)
	}
	return nil
}

func (source source) getAlbum(ctx context.Context, market, albumID string) (*albumlookup.Album, error) {
	var object albumObject
	if err := source.api.GetJSON(ctx, "/albums/"+url.PathEscape(albumID), url.Values{"market": {market}}, &object); err != nil {
		return nil, err
	}
	return source.readAlbum(ctx, market, object)
}

// readAlbum converts object, after reading the track pages that it does not embed.
func (source source) readAlbum(ctx context.Context, market string, object albumObject) (*albumlookup.Album, error) {
	if object.ID == "" || object.Name == nil {
		return nil, transport.NewShapeError("the album's id or name")
	}
	if *object.Name == "" {
		return &albumlookup.Album{Edition: toEdition(object, object.Tracks.Items), Playability: model.Unplayable}, nil
	}
	tracks, err := readRemainingPages(ctx, source.api, market, object.Tracks)
	if err != nil {
		return nil, err
	}
	return toAlbum(object, tracks), nil
}

func newBatchQuery(market string, ids []string) url.Values {
	return url.Values{"market": {market}, "ids": {strings.Join(ids, ",")}}
}
