package applemusic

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

const listLimit = "100"

var (
	// The credits of each song tell a guest track from the rest of another artist's album.
	trackQuery = url.Values{"include[songs]": {"artists"}}
	albumQuery = lo.Assign(trackQuery, url.Values{"include": {"tracks,artists"}})

	profileListPaths = []string{"/albums", "/view/appears-on-albums"}
)

type source struct {
	api *transport.Client
}

func (source source) GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*albumlookup.Album, error) {
	resources, err := source.readAlbums(ctx, market, url.Values{"ids": {strings.Join(albumIDs, ",")}})
	if err != nil && !errors.Is(err, platform.ErrNotFound) {
		return nil, err
	}
	return lo.SliceToMap(resources, func(resource albumResource) (string, *albumlookup.Album) {
		return resource.ID, toAlbum(market, resource)
	}), nil
}

// ListBarcodes returns one spelling, because the UPC filter ignores leading zeros.
func (source) ListBarcodes(upc model.UPC) []string {
	return []string{string(upc)}
}

func (source source) FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*albumlookup.Album, error) {
	resources, err := source.readAlbums(ctx, market, url.Values{"filter[upc]": {barcode}})
	// An alias has its own track IDs, so the canonical resource, which rechecks return, comes first.
	canonical, aliases := lo.FilterReject(resources, func(resource albumResource, _ int) bool {
		return resource.ID == getCanonicalID(resource)
	})
	return lo.Map(append(canonical, aliases...), func(resource albumResource, _ int) *albumlookup.Album {
		return toAlbum(market, resource)
	}), err
}

func (source source) FindAlbumIDsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]string, error) {
	songs, err := readList[trackResource](ctx, source.api, market, "/songs", url.Values{"filter[isrc]": {string(isrc)}})
	return lo.FlatMap(songs, func(song trackResource, _ int) []string { return toIDs(song.Relationships.Albums) }), err
}

func (source source) ListProfileAlbums(ctx context.Context, market, profileID string) ([]albumlookup.Summary, error) {
	var summaries []albumlookup.Summary
	for _, listPath := range profileListPaths {
		path := "/artists/" + url.PathEscape(profileID) + listPath
		resources, err := readList[albumResource](ctx, source.api, market, path, url.Values{"limit": {listLimit}})
		summaries = append(summaries, lo.Map(resources, toSummary)...)
		// Apple answers 404 for an empty list.
		if err != nil && !errors.Is(err, platform.ErrNotFound) {
			return summaries, err
		}
	}
	if len(summaries) == 0 {
		// An artist that does not exist gives the same 404s.
		_, err := source.GetProfile(ctx, market, profileID)
		return nil, err
	}
	return summaries, nil
}

func (source source) GetProfile(ctx context.Context, market, profileID string) (model.Profile, error) {
	artists, err := readList[artistResource](ctx, source.api, market, "/artists/"+url.PathEscape(profileID), nil)
	if err != nil {
		return model.Profile{}, err
	}
	if len(artists) == 0 {
		return model.Profile{}, platform.ErrNotFound
	}
	return toProfile(market, artists[0]), nil
}

// readAlbums returns the albums that selector matches, with all pages of their relationships.
func (source source) readAlbums(ctx context.Context, market string, selector url.Values) ([]albumResource, error) {
	resources, err := readList[albumResource](ctx, source.api, market, "/albums", lo.Assign(selector, albumQuery))
	if err != nil {
		return nil, err
	}
	for index, resource := range resources {
		if resource.ID == "" || resource.Attributes.Name == "" {
			return nil, transport.NewShapeError("the album's id or name")
		}
		if err := source.readRelationships(ctx, market, &resources[index]); err != nil {
			return nil, err
		}
	}
	return resources, nil
}

func (source source) readRelationships(ctx context.Context, market string, album *albumResource) (err error) {
	artists, tracks := &album.Relationships.Artists, &album.Relationships.Tracks
	if tracks.Data == nil && album.Attributes.PlayParams != nil {
		tracks.Next = getStorefrontPath(market, "/albums/"+url.PathEscape(album.ID)+"/tracks")
	}
	if tracks.Data, err = readRemainingPages(ctx, source.api, *tracks, trackQuery); err != nil {
		return err
	}
	artists.Data, err = readRemainingPages(ctx, source.api, *artists, nil)
	return err
}
