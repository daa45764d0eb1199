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
		return model.Profile{}, albumlookup.NewShapeError("the artist's id")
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

// documentReader reads the pages of one query and collects the resources that they include.
type documentReader struct {
	api      *transport.Client
	market   string
	included resourceIndex
}

func (source source) newReader(market string) documentReader {
	return documentReader{api: source.api, market: market, included: resourceIndex{}}
}

// readList returns the primary data of every page, or that before a failure.
func (reader documentReader) readList(ctx context.Context, path string, query url.Values) ([]resource, error) {
	query.Set("countryCode", reader.market)
	var firstPage document
	if err := reader.api.GetJSON(ctx, path, query, &firstPage); err != nil {
		return nil, err
	}
	if firstPage.Data == nil {
		return nil, albumlookup.NewShapeError("data")
	}
	reader.included.add(firstPage.Included)
	return reader.readRemainingPages(ctx, firstPage, query.Get("include"))
}

// readRemainingPages sends includePaths again, because a relationship's next link lacks them.
func (reader documentReader) readRemainingPages(ctx context.Context, firstPage document, includePaths string) ([]resource, error) {
	resources := firstPage.Data
	query := url.Values{"countryCode": {reader.market}, "include": {includePaths}}
	err := albumlookup.FollowPages(firstPage.Links.Next, func(link string) (string, error) {
		var nextPage document
		if err := reader.api.GetLinkJSON(ctx, link, query, &nextPage); err != nil {
			return "", err
		}
		if nextPage.Data == nil {
			return "", albumlookup.NewShapeError("data")
		}
		reader.included.add(nextPage.Included)
		resources = append(resources, nextPage.Data...)
		return nextPage.Links.Next, nil
	})
	return resources, err
}

func (reader documentReader) readAlbum(ctx context.Context, album resource) (*albumlookup.Album, error) {
	if album.ID == "" || album.Attributes.Title == "" {
		return nil, albumlookup.NewShapeError("the album's id or title")
	}
	artists, err := reader.readRemainingPages(ctx, album.Relationships["artists"], "artists")
	if err != nil {
		return nil, err
	}
	items, err := reader.readItems(ctx, album)
	if err != nil {
		return nil, err
	}
	return reader.toAlbum(album, reader.included.resolve(artists), items), nil
}

// readItems returns the album's tracks and videos. Only a playable album must show
// them, so that a withdrawn album's sparse response still counts as a removal.
func (reader documentReader) readItems(ctx context.Context, album resource) ([]resource, error) {
	isPlayable := reader.getPlayability(album) == model.Playable
	firstPage := album.Relationships["items"]
	if isPlayable && firstPage.Data == nil {
		firstPage.Links.Next = "/albums/" + url.PathEscape(album.ID) + "/relationships/items"
	}
	references, err := reader.readRemainingPages(ctx, firstPage, itemIncludes)
	if err != nil {
		return nil, err
	}
	items := reader.included.resolve(references)
	if isPlayable && lo.SomeBy(items, func(item resource) bool { return isTrack(item) && item.Attributes.Title == "" }) {
		return nil, albumlookup.NewShapeError("a track that the album references")
	}
	return items, nil
}
