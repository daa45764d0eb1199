package tidal

import (
	"context"
	"net/url"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	itemIncludes  = "items,items.artists,items.usageRules"
	albumIncludes = "artists,coverArt,providers,usageRules," + itemIncludes
)

type source struct {
	api *transport.Client
}

func (source source) GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*albumlookup.Album, error) {
	albums, err := source.readAlbums(ctx, market, "filter[id]", albumIDs)
	return lo.KeyBy(albums, func(album *albumlookup.Album) string { return album.ID }), err
}

func (source) ListBarcodes(upc model.UPC) []string {
	return albumlookup.ListPaddedBarcodes(upc)
}

// FindAlbumsByBarcode sends one barcode, because with several TIDAL returns only one album for each.
func (source source) FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*albumlookup.Album, error) {
	return source.readAlbums(ctx, market, "filter[barcodeId]", []string{barcode})
}

func (source source) FindAlbumIDsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]string, error) {
	query := url.Values{"filter[isrc]": {string(isrc)}, "include": {"albums"}}
	tracks, err := source.newReader(market).readList(ctx, "/tracks", query)
	return lo.FlatMap(tracks, func(track resource, _ int) []string { return toIDs(track.Relationships["albums"].Data) }), err
}

// ListProfileAlbums leaves out withdrawn albums, which a profile can continue to list.
func (source source) ListProfileAlbums(ctx context.Context, market, profileID string) ([]albumlookup.Summary, error) {
	reader := source.newReader(market)
	path := "/artists/" + url.PathEscape(profileID) + "/relationships/albums"
	references, err := reader.readList(ctx, path, url.Values{"include": {"albums,albums.usageRules"}})
	return lo.FilterMap(reader.included.resolve(references), func(album resource, _ int) (albumlookup.Summary, bool) {
		return toSummary(album), reader.getPlayability(album) != model.Unplayable
	}), err
}

func (source source) GetProfile(ctx context.Context, market, profileID string) (model.Profile, error) {
	artists, err := source.newReader(market).readList(ctx, "/artists/"+url.PathEscape(profileID), url.Values{})
	if err != nil {
		return model.Profile{}, err
	}
	if lo.FirstOrEmpty(artists).ID == "" {
		return model.Profile{}, transport.NewShapeError("the artist's id")
	}
	return toProfile(artists[0]), nil
}

func (source source) readAlbums(ctx context.Context, market, filter string, values []string) ([]*albumlookup.Album, error) {
	reader := source.newReader(market)
	resources, err := reader.readList(ctx, "/albums", url.Values{filter: values, "include": {albumIncludes}})
	if err != nil {
		return nil, err
	}
	return lo.MapErr(resources, func(album resource, _ int) (*albumlookup.Album, error) { return reader.readAlbum(ctx, album) })
}

func (source source) newReader(market string) documentReader {
	return documentReader{api: source.api, market: market, included: resourceIndex{}}
}
