// Package spotify serves a catalog in the format of the Spotify Web API's Personal tier.
package spotify

import (
	"net/http"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const (
	maxAlbumIDCount  = 20
	maxTrackIDCount  = 100
	defaultListLimit = 5
	maxListLimit     = 10
	trackPageSize    = 50
)

var (
	notFound     = newError(http.StatusNotFound, "Resource not found")
	invalidLimit = newError(http.StatusBadRequest, "Invalid limit")
	tooManyIDs   = newError(http.StatusBadRequest, "Too many ids requested")
)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle("GET /v1/search", wire.HandlerFunc(api.search))
	routes.Handle("GET /v1/albums", wire.HandlerFunc(api.getAlbums))
	routes.Handle("GET /v1/albums/{id}", wire.HandlerFunc(api.getAlbum))
	routes.Handle("GET /v1/albums/{id}/tracks", wire.HandlerFunc(api.listAlbumTracks))
	routes.Handle("GET /v1/tracks", wire.HandlerFunc(api.getTracks))
	routes.Handle("GET /v1/artists/{id}", wire.HandlerFunc(api.getArtist))
	routes.Handle("GET /v1/artists/{id}/albums", wire.HandlerFunc(api.listArtistAlbums))

	unauthorized := newError(http.StatusUnauthorized, "Invalid access token")
	return wire.API{
		Catalog:      wire.RequireAuthorization(wire.HasBearerToken, unauthorized, routes),
		Token:        wire.HandlerFunc(wire.IssueToken),
		IsLaterPage:  func(request *http.Request) bool { return getOffset(request) > 0 },
		Unauthorized: unauthorized,
		RateLimited:  newError(http.StatusTooManyRequests, "API rate limit exceeded"),
		ServerError:  newError(http.StatusServiceUnavailable, "Service unavailable"),
	}
}

func (api handlers) search(request *http.Request) wire.Response {
	if getListLimit(request) > maxListLimit {
		return invalidLimit
	}
	field, value, _ := strings.Cut(request.FormValue("q"), ":")
	switch request.FormValue("type") + " by " + field {
	case "album by upc":
		// The search compares the stored string, so another zero padding finds nothing.
		albums := slices.DeleteFunc(api.content.FindAlbumsByUPC(model.NormalizeUPC(value)), func(album catalog.Album) bool {
			return album.FormatDeliveredUPC() != value
		})
		return wire.OK(wire.Object{"albums": renderLiveAlbumPage(request, albums, renderAlbumSummary)})
	case "track by isrc":
		isrc := model.NormalizeISRC(value)
		render := func(album catalog.Album) wire.Object { return renderTrack(request, album, album.GetTrackByISRC(isrc)) }
		return wire.OK(wire.Object{"tracks": renderLiveAlbumPage(request, api.content.FindAlbumsByISRC(isrc), render)})
	default:
		return newError(http.StatusBadRequest, "Unsupported search")
	}
}

func (api handlers) getAlbums(request *http.Request) wire.Response {
	ids := strings.Split(request.FormValue("ids"), ",")
	if len(ids) > maxAlbumIDCount {
		return tooManyIDs
	}
	return wire.OK(wire.Object{"albums": lo.Map(ids, func(id string, _ int) wire.Object {
		album, isFound := api.content.GetAlbum(id)
		if !isFound {
			return nil
		}
		return renderAlbum(request, album)
	})})
}

func (api handlers) getAlbum(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return wire.OK(renderAlbum(request, album))
}

func (api handlers) listAlbumTracks(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return wire.OK(renderTrackPage(request, album))
}

func (api handlers) getTracks(request *http.Request) wire.Response {
	ids := strings.Split(request.FormValue("ids"), ",")
	if len(ids) > maxTrackIDCount {
		return tooManyIDs
	}
	return wire.OK(wire.Object{"tracks": lo.Map(ids, func(id string, _ int) wire.Object {
		track, album, isFound := api.content.GetTrack(id)
		if !isFound {
			return nil
		}
		return renderTrack(request, album, track)
	})})
}

func (api handlers) getArtist(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return wire.OK(renderArtist(profile))
}

func (api handlers) listArtistAlbums(request *http.Request) wire.Response {
	if getListLimit(request) > maxListLimit {
		return invalidLimit
	}
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	groups := request.FormValue("include_groups")
	albums := lo.Filter(api.content.ListProfileAlbums(profile.ID), func(album catalog.Album, _ int) bool {
		group := "appears_on"
		if album.HasMainArtist(profile.ID) {
			group = renderAlbumType(album)
		}
		return groups == "" || strings.Contains(groups, group)
	})
	return wire.OK(renderLiveAlbumPage(request, albums, renderAlbumSummary))
}

func getOffset(request *http.Request) int {
	return wire.GetIntParameter(request, "offset", 0)
}

func getListLimit(request *http.Request) int {
	return wire.GetIntParameter(request, "limit", defaultListLimit)
}

func newError(status int, message string) wire.Response {
	return wire.Response{Status: status, Body: wire.Object{"error": wire.Object{"status": status, "message": message}}}
}
