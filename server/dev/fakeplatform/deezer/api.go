// Package deezer serves a catalog in the format of Deezer's public API, as seen from wire.ServerCountry.
package deezer

import (
	"net/http"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const pageSize = 25

var noData = newError("DataException", "no data", 800)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle("GET /album/{id}", wire.HandlerFunc(api.getAlbum))
	routes.Handle("GET /album/{id}/tracks", wire.HandlerFunc(api.listAlbumTracks))
	routes.Handle("GET /track/{id}", wire.HandlerFunc(api.getTrack))
	routes.Handle("GET /artist/{id}", wire.HandlerFunc(api.getArtist))
	routes.Handle("GET /artist/{id}/albums", wire.HandlerFunc(api.listArtistAlbums))

	return wire.API{
		Catalog:      routes,
		IsLaterPage:  func(request *http.Request) bool { return getIndex(request) > 0 },
		Unauthorized: newError("OAuthException", "Invalid OAuth access token.", 300),
		RateLimited:  newError("Exception", "Quota limit exceeded", 4),
		ServerError:  newError("Exception", "Service busy", 700),
	}
}

func (api handlers) getAlbum(request *http.Request) wire.Response {
	album, isFound := api.findAlbum(request.PathValue("id"))
	if !isFound {
		return noData
	}
	return wire.OK(renderAlbum(album))
}

func (api handlers) findAlbum(id string) (catalog.Album, bool) {
	digits, isUPC := strings.CutPrefix(id, "upc:")
	if !isUPC {
		return api.content.GetAlbum(id)
	}
	// The digits are not normalized, because zero padding breaks Deezer's lookup.
	albums := api.content.FindAlbumsByUPC(model.UPC(digits))
	return lo.First(append(catalog.FilterPlayable(albums, wire.ServerCountry), albums...))
}

func (api handlers) listAlbumTracks(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound {
		return noData
	}
	return wire.OK(renderPage(request, album.Tracks, func(track catalog.Track, _ int) wire.Object {
		return lo.Assign(renderTrackSummary(album, track), wire.Object{"isrc": track.ISRC})
	}))
}

func (api handlers) getTrack(request *http.Request) wire.Response {
	id := request.PathValue("id")
	if code, isISRC := strings.CutPrefix(id, "isrc:"); isISRC {
		// Deezer returns one copy of a recording, playable or not.
		isrc := model.ISRC(code)
		id = lo.FirstOrEmpty(api.content.FindAlbumsByISRC(isrc)).GetTrackByISRC(isrc).ID
	}
	track, album, isFound := api.content.GetTrack(id)
	if !isFound {
		return noData
	}
	return wire.OK(renderTrack(album, track))
}

func (api handlers) getArtist(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return noData
	}
	return wire.OK(renderArtist(profile))
}

// listArtistAlbums omits guest appearances, for which Deezer has no endpoint.
func (api handlers) listArtistAlbums(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return noData
	}
	albums := lo.Filter(api.content.ListProfileAlbums(profile.ID), func(album catalog.Album, _ int) bool {
		return album.HasMainArtist(profile.ID) && album.IsPlayableIn(wire.ServerCountry)
	})
	return wire.OK(renderPage(request, albums, func(album catalog.Album, _ int) wire.Object {
		return renderAlbumSummary(album)
	}))
}

func getIndex(request *http.Request) int {
	return wire.GetIntParameter(request, "index", 0)
}

// newError has status 200, as all of Deezer's errors do.
func newError(exceptionType, message string, code int) wire.Response {
	return wire.OK(wire.Object{"error": wire.Object{"type": exceptionType, "message": message, "code": code}})
}
