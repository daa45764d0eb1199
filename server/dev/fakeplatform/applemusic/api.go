// Package applemusic serves a catalog in the format of the Apple Music API.
package applemusic

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const (
	maxAlbumIDCount  = 100
	defaultListLimit = 25
	maxListLimit     = 100
	trackPageSize    = 300
)

var (
	notFound          = newError(http.StatusNotFound, "40400", "Resource Not Found")
	emptyRelationship = newError(http.StatusNotFound, "40403", "No related resources")
	invalidParameter  = newError(http.StatusBadRequest, "40005", "Invalid Parameter Value")
)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	const prefix = "GET /v1/catalog/{storefront}"
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle(prefix+"/albums", wire.HandlerFunc(api.getAlbums))
	routes.Handle(prefix+"/albums/{id}/tracks", wire.HandlerFunc(api.listAlbumTracks))
	routes.Handle(prefix+"/songs", wire.HandlerFunc(api.findSongs))
	routes.Handle(prefix+"/artists/{id}", wire.HandlerFunc(api.getArtist))
	routes.Handle(prefix+"/artists/{id}/albums", wire.HandlerFunc(api.listOwnAlbums))
	routes.Handle(prefix+"/artists/{id}/view/appears-on-albums", wire.HandlerFunc(api.listGuestAlbums))

	unauthorized := wire.Response{Status: http.StatusUnauthorized}
	return wire.API{
		Catalog:      wire.RequireAuthorization(hasDeveloperToken, unauthorized, routes),
		IsLaterPage:  func(request *http.Request) bool { return getOffset(request) > 0 },
		Unauthorized: unauthorized,
		RateLimited:  wire.Response{Status: http.StatusTooManyRequests, Body: wire.Object{"message": "API capacity exceeded"}},
		ServerError:  newError(http.StatusInternalServerError, "50000", "Internal Service Error"),
	}
}

func (api handlers) getAlbums(request *http.Request) wire.Response {
	ids := strings.Split(request.FormValue("ids"), ",")
	if len(ids) > maxAlbumIDCount {
		return invalidParameter
	}
	albums := lo.FilterMap(ids, func(id string, _ int) (catalog.Album, bool) { return api.content.GetAlbum(id) })
	albums = append(albums, api.findRelatedEditions(model.NormalizeUPC(request.FormValue("filter[upc]")))...)
	return wire.OK(wire.Object{"data": lo.FilterMap(albums, func(album catalog.Album, _ int) (wire.Object, bool) {
		return renderAlbum(request, album), !album.IsBlockedIn(getCountry(request))
	})})
}

// findRelatedEditions imitates the UPC filter, which also returns editions with other UPCs.
func (api handlers) findRelatedEditions(upc model.UPC) []catalog.Album {
	var editions []catalog.Album
	for _, match := range api.content.FindAlbumsByUPC(upc) {
		for _, album := range api.content.ListProfileAlbums(match.Profiles[0].ID) {
			if album.Title == match.Title {
				editions = append(editions, album)
			}
		}
	}
	return lo.UniqBy(editions, func(album catalog.Album) string { return album.ID })
}

func (api handlers) listAlbumTracks(request *http.Request) wire.Response {
	album, isFound := api.content.GetAlbum(request.PathValue("id"))
	if !isFound || album.IsBlockedIn(getCountry(request)) {
		return notFound
	}
	return wire.OK(renderTrackPage(request, album))
}

func (api handlers) findSongs(request *http.Request) wire.Response {
	isrc := model.ISRC(request.FormValue("filter[isrc]"))
	albums := catalog.FilterPlayable(api.content.FindAlbumsByISRC(isrc), getCountry(request))
	return wire.OK(wire.Object{"data": lo.Map(albums, func(album catalog.Album, _ int) wire.Object {
		song := renderSong(request, album, album.GetTrackByISRC(isrc))
		song["relationships"] = wire.Object{"albums": wire.Object{"data": []wire.Object{{"id": album.ID, "type": "albums"}}}}
		return song
	})})
}

func (api handlers) getArtist(request *http.Request) wire.Response {
	profile, isFound := api.content.GetProfile(request.PathValue("id"))
	if !isFound {
		return notFound
	}
	return wire.OK(renderArtists(request, []catalog.Profile{profile}))
}

func (api handlers) listOwnAlbums(request *http.Request) wire.Response {
	ownAlbums, _ := api.splitProfileAlbums(request)
	return listAlbums(request, ownAlbums)
}

func (api handlers) listGuestAlbums(request *http.Request) wire.Response {
	_, guestAlbums := api.splitProfileAlbums(request)
	return listAlbums(request, guestAlbums)
}

func (api handlers) splitProfileAlbums(request *http.Request) (ownAlbums, guestAlbums []catalog.Album) {
	profileID := request.PathValue("id")
	albums := catalog.FilterPlayable(api.content.ListProfileAlbums(profileID), getCountry(request))
	return lo.FilterReject(albums, func(album catalog.Album, _ int) bool { return album.HasMainArtist(profileID) })
}

func listAlbums(request *http.Request, albums []catalog.Album) wire.Response {
	limit := wire.GetIntParameter(request, "limit", defaultListLimit)
	if limit > maxListLimit {
		return invalidParameter
	}
	if len(albums) == 0 {
		return emptyRelationship
	}
	return wire.OK(renderPage(request, request.URL.Path, limit, albums, func(album catalog.Album, _ int) wire.Object {
		return renderAlbumSummary(request, album)
	}))
}

func getCountry(request *http.Request) string {
	return strings.ToUpper(request.PathValue("storefront"))
}

func getOffset(request *http.Request) int {
	return wire.GetIntParameter(request, "offset", 0)
}

func newError(status int, code, title string) wire.Response {
	errors := []wire.Object{{"status": strconv.Itoa(status), "code": code, "title": title}}
	return wire.Response{Status: status, Body: wire.Object{"errors": errors}}
}
