package tidal

import (
	"context"
	"net/url"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

// documentReader reads the pages of one query and collects the resources that they include.
type documentReader struct {
	api      *transport.Client
	market   string
	included resourceIndex
}

// readList returns the primary data of every page, or that before a failure.
func (reader documentReader) readList(ctx context.Context, path string, query url.Values) ([]resource, error) {
	query.Set("countryCode", reader.market)
	var firstPage document
	if err := reader.api.GetJSON(ctx, path, query, &firstPage); err != nil {
		return nil, err
	}
	if firstPage.Data == nil {
		return nil, transport.NewShapeError("data")
	}
	reader.included.add(firstPage.Included)
	return reader.readRemainingPages(ctx, firstPage, query.Get("include"))
}

// readRemainingPages sends includePaths again, because a relationship's next link lacks them.
func (reader documentReader) readRemainingPages(ctx context.Context, firstPage document, includePaths string) ([]resource, error) {
	resources := firstPage.Data
	query := url.Values{"countryCode": {reader.market}, "include": {includePaths}}
	err := transport.FollowPages(firstPage.Links.Next, func(link string) (string, error) {
		var nextPage document
		if err := reader.api.GetLinkJSON(ctx, link, query, &nextPage); err != nil {
			return "", err
		}
		if nextPage.Data == nil {
			return "", transport.NewShapeError("data")
		}
		reader.included.add(nextPage.Included)
		resources = append(resources, nextPage.Data...)
		return nextPage.Links.Next, nil
	})
	return resources, err
}

func (reader documentReader) readAlbum(ctx context.Context, album resource) (*albumlookup.Album, error) {
	if album.ID == "" || album.Attributes.Title == "" {
		return nil, transport.NewShapeError("the album's id or title")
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
		return nil, transport.NewShapeError("a track that the album references")
	}
	return items, nil
}
