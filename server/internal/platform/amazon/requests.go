package amazon

import (
	"context"
	"errors"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	pageSize       = 100
	trackBatchSize = 100
)

// source implements albumlookup.Source and albumlookup.TrackCompleter.
type source struct {
	api *transport.Client
}

type searchRequest struct {
	SearchFilters []searchFilter `json:"searchFilters"`
	Limit         int            `json:"limit"`
	Token         string         `json:"token,omitempty"`
}

type searchFilter struct {
	Field string `json:"field"`
	Query string `json:"query"`
}

// GetAlbums asks again for each album that the batch leaves out, because only a
// not-found code for that one ID shows that it is gone.
func (source source) GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*albumlookup.Album, error) {
	batch, err := source.getAlbumBatch(ctx, albumIDs)
	if err != nil {
		return nil, err
	}
	albums := map[string]*albumlookup.Album{}
	for _, albumID := range albumIDs {
		item, isInBatch := batch[albumID]
		if !isInBatch {
			if item, err = source.getAlbum(ctx, albumID); errors.Is(err, platform.ErrNotFound) {
				continue
			} else if err != nil {
				return nil, err
			}
		}
		if albums[albumID], err = source.convertWithAllTracks(ctx, item, market); err != nil {
			return nil, err
		}
	}
	return albums, nil
}

func (source source) FindAlbumIDsByISRC(ctx context.Context, _ string, isrc model.ISRC) ([]string, error) {
	results, err := source.searchTracks(ctx, "isrc", string(isrc))
	if err != nil {
		return nil, err
	}
	// Search results are not known to name their album.
	trackIDs := lo.UniqMap(results, func(item track, _ int) string { return item.ID })
	tracks, err := source.getTracks(ctx, trackIDs)
	if err != nil {
		return nil, err
	}
	albumIDs := lo.UniqMap(tracks, func(item track, _ int) string { return item.Album.ID })
	if slices.Contains(albumIDs, "") || len(tracks) < len(trackIDs) {
		return nil, transport.NewShapeError("album.id")
	}
	return albumIDs, nil
}

func (source source) ListProfileAlbums(ctx context.Context, _, profileID string) ([]albumlookup.Summary, error) {
	albums, err := listNodes(func(token string) (*connection[album], error) {
		query := url.Values{"limit": {strconv.Itoa(pageSize)}}
		if token != "" {
			query.Set("cursor", token)
		}
		var response envelope
		err := source.api.GetJSON(ctx, "/artists/"+url.PathEscape(profileID)+"/albums", query, &response)
		return response.Data.Artist.Albums, err
	})
	return lo.Map(albums, func(item album, _ int) albumlookup.Summary {
		return albumlookup.Summary{ID: item.ID, Title: item.Title}
	}), err
}

func (source source) GetProfile(ctx context.Context, _, profileID string) (model.Profile, error) {
	var response envelope
	if err := source.api.GetJSON(ctx, "/artists/"+url.PathEscape(profileID), nil, &response); err != nil {
		return model.Profile{}, err
	}
	if response.Data.Artist.ID == "" {
		return model.Profile{}, transport.NewShapeError("data.artist")
	}
	return convertArtist(response.Data.Artist.artist), nil
}

func (source source) CompleteTracks(ctx context.Context, _ string, albums []*albumlookup.Album) error {
	tracks, err := source.getTracks(ctx, lo.FlatMap(albums, func(item *albumlookup.Album, _ int) []string {
		return lo.Map(item.Tracks, func(editionTrack model.EditionTrack, _ int) string { return editionTrack.ID })
	}))
	if err != nil {
		return err
	}
	tracksByID := lo.KeyBy(tracks, func(item track) string { return item.ID })
	for _, item := range albums {
		addTrackDetails(item, tracksByID)
	}
	return nil
}

// getAlbumBatch returns the albums that show their markets. The batch's form is undocumented,
// so it returns none when Amazon rejects the request or answers in another form.
func (source source) getAlbumBatch(ctx context.Context, albumIDs []string) (map[string]*album, error) {
	if len(albumIDs) == 1 {
		return nil, nil
	}
	var response envelope
	err := source.api.GetJSON(ctx, "/albums/", url.Values{"ids": {strings.Join(albumIDs, ",")}}, &response)
	if errors.Is(err, platform.ErrNotFound) || transport.GetReason(err) == model.ReasonInvalidResponse {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	albums := lo.Filter(response.Data.Albums, func(item *album, _ int) bool { return item != nil && item.AvailableMarkets != nil })
	return lo.KeyBy(albums, func(item *album) string { return item.ID }), nil
}

// getAlbum returns nil for a null album, whose meaning is undocumented.
func (source source) getAlbum(ctx context.Context, albumID string) (*album, error) {
	var response envelope
	err := source.api.GetJSON(ctx, "/albums/"+url.PathEscape(albumID), nil, &response)
	return response.Data.Album, err
}

func (source source) convertWithAllTracks(ctx context.Context, item *album, market string) (*albumlookup.Album, error) {
	if item == nil || item.ID == "" || item.Title == "" {
		return albumlookup.NewUnverifiedAlbum(), nil
	}
	if getPlayability(*item, market) == model.Playable && len(item.Tracks) < int(item.TrackCount) {
		tracks, err := source.searchTracks(ctx, "albumId", item.ID)
		if err != nil {
			return nil, err
		}
		item.Tracks = lo.UniqBy(append(item.Tracks, tracks...), func(item track) string { return item.ID })
	}
	return convertAlbum(*item, market), nil
}

func (source source) getTracks(ctx context.Context, trackIDs []string) ([]track, error) {
	var tracks []track
	for batch := range slices.Chunk(trackIDs, trackBatchSize) {
		var response envelope
		query := url.Values{"ids": {strings.Join(batch, ",")}, "mediaType": {"AUDIO"}}
		if err := source.api.GetJSON(ctx, "/tracks", query, &response); err != nil {
			return nil, err
		}
		if response.Data.Tracks == nil {
			return nil, transport.NewShapeError("data.tracks")
		}
		tracks = append(tracks, lo.FromSlicePtr(lo.Compact(response.Data.Tracks))...)
	}
	return tracks, nil
}

func (source source) searchTracks(ctx context.Context, field, value string) ([]track, error) {
	return listNodes(func(token string) (*connection[track], error) {
		body := searchRequest{SearchFilters: []searchFilter{{Field: field, Query: value}}, Limit: pageSize, Token: token}
		var response envelope
		err := source.api.PostJSON(ctx, "/search/tracks", body, &response)
		return response.Data.SearchTracks, err
	})
}
