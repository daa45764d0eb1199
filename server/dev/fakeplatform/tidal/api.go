// Package tidal serves a catalog in the JSON:API format of the TIDAL API v2.
package tidal

import (
	"net/http"
	"strconv"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const (
	pageSize            = 20
	maxFilterValueCount = 20
	cursorParameter     = "page[cursor]"
)

var notFound = newError(http.StatusNotFound, "NOT_FOUND", "The requested resource was not found")

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle("GET /v2/albums", wire.HandlerFunc(api.getAlbums))
	routes.Handle("GET /v2/albums/{id}/relationships/items", wire.HandlerFunc(api.listAlbumItems))
	routes.Handle("GET /v2/tracks", wire.HandlerFunc(api.findTracks))
	routes.Handle("GET /v2/artists/{id}", wire.HandlerFunc(api.getArtist))
	routes.Handle("GET /v2/artists/{id}/relationships/albums", wire.HandlerFunc(api.listArtistAlbums))

	unauthorized := newError(http.StatusUnauthorized, "UNAUTHORIZED", "Invalid or missing Authorization Header")
	return wire.API{
		Catalog:      wire.RequireAuthorization(wire.HasBearerToken, unauthorized, routes),
		Token:        wire.HandlerFunc(wire.IssueToken),
		IsLaterPage:  func(request *http.Request) bool { return getOffset(request) > 0 },
		Unauthorized: unauthorized,
		RateLimited:  newError(http.StatusTooManyRequests, "TOO_MANY_REQUESTS", "Rate limit exceeded"),
		ServerError:  newError(http.StatusInternalServerError, "INTERNAL_SERVER_ERROR", "Internal server error"),
	}
}

func (api handlers) getAlbums(request *http.Request) wire.Response {
	ids := request.URL.Query()["filter[id]"]
	if len(ids) > maxFilterValueCount {
		return newError(http.StatusBadRequest, "INVALID_REQUEST", "filter[id] has too many values")
	}
	albums := lo.FilterMap(ids, func(id string, _ int) (catalog.Album, bool) { return api.content.GetAlbum(id) })
	barcode := request.FormValue("filter[barcodeId]")
	for _, album := range api.content.FindAlbumsByUPC(model.NormalizeUPC(barcode)) {
		if album.FormatDeliveredUPC() == barcode {
			albums = append(albums, album)
		}
	}
	document := newDocument(request)
	return document.respond(wire.Object{"data": lo.Map(albums, document.renderAlbum)})
}

func (api handlers) listAlbumItems(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	document := newDocument(request)
	return document.respond(document.renderItemPage(album))
}

func (api handlers) findTracks(request *http.Request) wire.Response {
	isrc := model.ISRC(request.FormValue("filter[isrc]"))
	document := newDocument(request)
	return document.respond(renderPage(request, request.URL, api.content.FindAlbumsByISRC(isrc), func(album catalog.Album, _ int) wire.Object {
		track := document.renderTrack(album, album.GetTrackByISRC(isrc))
		document.addRelationship(track, "albums", renderAlbumSummary(album))
		return track
	}))
}

func (api handlers) getArtist(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return wire.OK(wire.Object{"data": renderArtists(profile)[0]})
}

func (api handlers) listArtistAlbums(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	albums := lo.Filter(api.content.ListProfileAlbums(profile.ID), func(album catalog.Album, _ int) bool {
		return album.HasMainArtist(profile.ID)
	})
	document := newDocument(request)
	return document.respond(renderPage(request, request.URL, albums, func(album catalog.Album, _ int) wire.Object {
		summary := renderAlbumSummary(album)
		document.addUsageRules(summary, "albums.usageRules", album.ID, album.IsPlayableIn(document.country))
		return document.include("albums", summary)
	}))
}

func getOffset(request *http.Request) int {
	return wire.GetIntParameter(request, cursorParameter, 0)
}

func newError(status int, code, detail string) wire.Response {
	errors := []wire.Object{{"status": strconv.Itoa(status), "code": code, "detail": detail}}
	return wire.Response{Status: status, Body: wire.Object{"errors": errors}}
}
