package deezer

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

type source struct {
	api           *transport.Client
	egressCountry string
}

// GetAlbums receives one ID at a time, because Deezer has no batch endpoint.
func (source source) GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*albumlookup.Album, error) {
	albumID := albumIDs[0]
	album, err := source.getAlbum(ctx, market, albumID, func(object albumObject) bool { return object.ID.String() == albumID })
	if err != nil {
		return nil, ignoreNotFound(err)
	}
	return map[string]*albumlookup.Album{albumID: album}, nil
}

// ListBarcodes adds the spelling without any leading zero, which Deezer also stores.
func (source) ListBarcodes(upc model.UPC) []string {
	return lo.Uniq(append(albumlookup.ListPaddedBarcodes(upc), strings.TrimLeft(string(upc), "0")))
}

func (source source) FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*albumlookup.Album, error) {
	album, err := source.getAlbum(ctx, market, "upc:"+barcode, func(object albumObject) bool {
		return model.NormalizeUPC(object.UPC) == model.NormalizeUPC(barcode)
	})
	if err != nil {
		return nil, ignoreNotFound(err)
	}
	return []*albumlookup.Album{album}, nil
}

// FindAlbumIDsByISRC returns at most one album, even when several contain the recording.
func (source source) FindAlbumIDsByISRC(ctx context.Context, _ string, isrc model.ISRC) ([]string, error) {
	track, err := source.getTrack(ctx, "isrc:"+string(isrc))
	if err != nil {
		return nil, ignoreNotFound(err)
	}
	return lo.Compact([]string{track.Album.ID.String()}), nil
}

func (source source) ListProfileAlbums(ctx context.Context, _, profileID string) ([]albumlookup.Summary, error) {
	var firstPage page[albumSummary]
	if err := source.api.GetJSON(ctx, "/artist/"+url.PathEscape(profileID)+"/albums", nil, &firstPage); err != nil {
		return nil, err
	}
	if firstPage.Data == nil {
		return nil, transport.NewShapeError("data")
	}
	laterAlbums, err := readPages[albumSummary](ctx, source.api, firstPage.Next)
	return lo.Map(append(firstPage.Data, laterAlbums...), toSummary), err
}

func (source source) GetProfile(ctx context.Context, _, profileID string) (model.Profile, error) {
	var artist artistObject
	if err := source.api.GetJSON(ctx, "/artist/"+url.PathEscape(profileID), nil, &artist); err != nil {
		return model.Profile{}, err
	}
	if artist.ID == "" {
		return model.Profile{}, transport.NewShapeError("the artist's id")
	}
	return toProfile(artist), nil
}

// CompleteTracks implements albumlookup.TrackCompleter.
func (source source) CompleteTracks(ctx context.Context, _ string, albums []*albumlookup.Album) error {
	for _, album := range albums {
		tracks, err := source.listTracks(ctx, album.ID)
		if err != nil {
			return err
		}
		applyISRCs(album, tracks)
	}
	return nil
}

// getAlbum requests an album by its ID or by "upc:" and a barcode. Deezer can answer
// with another edition that is available in the server's country, which isRequested rejects.
func (source source) getAlbum(ctx context.Context, market, key string, isRequested func(albumObject) bool) (*albumlookup.Album, error) {
	var object albumObject
	if err := source.api.GetJSON(ctx, "/album/"+url.PathEscape(key), nil, &object); err != nil {
		return nil, err
	}
	if object.ID == "" || object.Title == "" {
		return nil, transport.NewShapeError("the album's id or title")
	}
	if !isRequested(object) {
		return albumlookup.NewUnverifiedAlbum(), nil
	}
	return source.readAlbum(ctx, market, object)
}

func (source source) getTrack(ctx context.Context, key string) (trackObject, error) {
	var track trackObject
	if err := source.api.GetJSON(ctx, "/track/"+url.PathEscape(key), nil, &track); err != nil {
		return trackObject{}, err
	}
	if track.ID == "" {
		return trackObject{}, transport.NewShapeError("the track's id")
	}
	return track, nil
}

func (source source) listTracks(ctx context.Context, albumID string) ([]trackObject, error) {
	return readPages[trackObject](ctx, source.api, "/album/"+url.PathEscape(albumID)+"/tracks")
}

// readPages returns the items from link to the end of the list, or those before a failure.
func readPages[T any](ctx context.Context, api *transport.Client, link string) ([]T, error) {
	var items []T
	err := transport.FollowPages(link, func(link string) (string, error) {
		var nextPage page[T]
		if err := api.GetLinkJSON(ctx, link, nil, &nextPage); err != nil {
			return "", err
		}
		if nextPage.Data == nil {
			return "", transport.NewShapeError("data")
		}
		items = append(items, nextPage.Data...)
		return nextPage.Next, nil
	})
	return items, err
}

func ignoreNotFound(err error) error {
	if errors.Is(err, platform.ErrNotFound) {
		return nil
	}
	return err
}
