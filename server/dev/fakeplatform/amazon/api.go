// Package amazon serves a catalog in the format of version 1 of the Amazon Music Web
// API, for an account in wire.ServerCountry.
package amazon

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const maxTrackIDCount = 100

var (
	notFound   = newError(http.StatusNotFound, "RESOURCE_NOT_FOUND")
	badRequest = newError(http.StatusBadRequest, "BAD_REQUEST")
)

type handlers struct {
	content *catalog.Catalog
}

type searchRequest struct {
	SearchFilters []struct{ Field, Query string }
	Token         string
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle("GET /v1/albums/{$}", wire.HandlerFunc(api.getAlbums))
	routes.Handle("GET /v1/albums/{id}", wire.HandlerFunc(api.getAlbum))
	routes.Handle("GET /v1/tracks", wire.HandlerFunc(api.getTracks))
	routes.Handle("GET /v1/artists/{id}", wire.HandlerFunc(api.getArtist))
	routes.Handle("GET /v1/artists/{id}/albums", wire.HandlerFunc(api.listArtistAlbums))
	routes.Handle("POST /v1/search/tracks", wire.HandlerFunc(api.searchTracks))

	isAuthorized := func(request *http.Request) bool {
		return wire.HasBearerToken(request) && request.Header.Get("X-Api-Key") == wire.APIKey
	}
	unauthorized := newError(http.StatusUnauthorized, "INVALID_ACCESS_TOKEN")
	return wire.API{
		Catalog: wire.RequireAuthorization(isAuthorized, unauthorized, routes),
		Token:   wire.HandlerFunc(wire.RedeemRefreshToken),
		IsLaterPage: func(request *http.Request) bool {
			return request.URL.Query().Has("cursor") || wire.PeekJSON[searchRequest](request).Token != ""
		},
		Unauthorized: unauthorized,
		RateLimited:  newError(http.StatusTooManyRequests, "TOO_MANY_REQUESTS"),
		ServerError:  newError(http.StatusInternalServerError, "INTERNAL_SERVER_ERROR"),
	}
}

func (api handlers) getAlbum(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return renderData("album", renderAlbum(album))
}

func (api handlers) getAlbums(request *http.Request) wire.Response {
	return renderData("albums", lo.Map(strings.Split(request.FormValue("ids"), ","), func(albumID string, _ int) wire.Object {
		if album, isFound := api.content.GetAlbum(albumID); isFound {
			return renderAlbum(album)
		}
		return nil
	}))
}

func (api handlers) getTracks(request *http.Request) wire.Response {
	trackIDs := strings.Split(request.FormValue("ids"), ",")
	if len(trackIDs) > maxTrackIDCount {
		return badRequest
	}
	return renderData("tracks", lo.Map(trackIDs, func(trackID string, _ int) wire.Object {
		if track, album, isFound := api.content.GetTrack(trackID); isFound {
			return renderTrack(album, track)
		}
		return nil
	}))
}

func (api handlers) getArtist(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return renderData("artist", renderArtist(profile))
}

func (api handlers) listArtistAlbums(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	albums := catalog.FilterPlayable(api.content.ListProfileAlbums(profile.ID), wire.ServerCountry)
	nodes := lo.Map(albums, func(album catalog.Album, _ int) wire.Object { return renderAlbumSummary(album) })
	return renderData("artist", wire.Object{"id": profile.ID, "albums": renderConnection(nodes, request.FormValue("cursor"))})
}

func (api handlers) searchTracks(request *http.Request) wire.Response {
	search := wire.PeekJSON[searchRequest](request)
	filter := lo.FirstOrEmpty(search.SearchFilters)
	var nodes []wire.Object
	switch filter.Field {
	case "albumId":
		album, _ := api.content.GetAlbum(filter.Query)
		nodes = renderTrackSummaries(album, album.Tracks)
	case "isrc":
		isrc := model.ISRC(filter.Query)
		for _, album := range catalog.FilterPlayable(api.content.FindAlbumsByISRC(isrc), wire.ServerCountry) {
			nodes = append(nodes, renderTrackSummaries(album, []catalog.Track{album.GetTrackByISRC(isrc)})...)
		}
	default:
		return badRequest
	}
	return renderData("searchTracks", renderConnection(nodes, search.Token))
}

func newError(status int, code string) wire.Response {
	body := wire.Object{"status": strconv.Itoa(status), "code": code, "message": http.StatusText(status)}
	return wire.Response{Status: status, Body: wire.Object{"error": body}}
}
