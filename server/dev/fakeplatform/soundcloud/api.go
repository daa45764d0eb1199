// Package soundcloud serves a catalog in the format of SoundCloud's public API, as seen
// from wire.ServerCountry. Each album is a playlist that its first artist uploaded.
package soundcloud

import (
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

const (
	defaultPageSize = 50
	maxPageSize     = 200
)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /resolve", api.resolveURL)
	routes.Handle("GET /users", wire.HandlerFunc(api.searchUsers))
	routes.Handle("GET /users/{urn}", api.requireUser(api.getUser))
	routes.Handle("GET /users/{urn}/tracks", api.requireUser(api.listUserTracks))
	routes.Handle("GET /users/{urn}/playlists", api.requireUser(api.listUserPlaylists))
	routes.Handle("GET /tracks/{urn}", wire.HandlerFunc(api.getTrack))

	hasToken := func(request *http.Request) bool {
		return request.Header.Get("Authorization") == "OAuth "+wire.AccessToken
	}
	unauthorized := newError(http.StatusUnauthorized)
	return wire.API{
		Catalog:      wire.RequireAuthorization(hasToken, unauthorized, routes),
		Token:        wire.HandlerFunc(issueToken),
		IsLaterPage:  func(request *http.Request) bool { return request.URL.Query().Has("cursor") },
		Unauthorized: unauthorized,
		RateLimited:  newError(http.StatusTooManyRequests),
		ServerError:  newError(http.StatusServiceUnavailable),
	}
}

// issueToken adds a refresh token to the client-credentials grant, and redeems it.
func issueToken(request *http.Request) wire.Response {
	if request.PostFormValue("grant_type") == "refresh_token" {
		return wire.RedeemRefreshToken(request)
	}
	if response := wire.IssueToken(request); response.Status != http.StatusOK {
		return response
	}
	return wire.RefreshableToken
}

func (api handlers) requireUser(handle func(*http.Request, catalog.Profile) wire.Response) wire.HandlerFunc {
	return func(request *http.Request) wire.Response {
		user, isFound := api.content.GetProfile(request.PathValue("urn"))
		if !isFound {
			return newError(http.StatusNotFound)
		}
		return handle(request, user)
	}
}

func (api handlers) resolveURL(writer http.ResponseWriter, request *http.Request) {
	user, isFound := api.content.GetProfileBySlug(strings.TrimPrefix(request.URL.Query().Get("url"), publicURL))
	if !isFound {
		newError(http.StatusNotFound).ServeHTTP(writer, request)
		return
	}
	location := wire.GetOrigin(request) + "/users/" + user.ID
	writer.Header().Set("Location", location)
	wire.Response{Status: http.StatusFound, Body: wire.Object{"status": "302 - Found", "location": location}}.ServeHTTP(writer, request)
}

func (api handlers) searchUsers(request *http.Request) wire.Response {
	users := lo.UniqMap(api.content.SearchAlbums(request.FormValue("q")), func(album catalog.Album, _ int) catalog.Profile { return getUploader(album) })
	return renderPage(request, users, renderUser)
}

func (api handlers) getUser(_ *http.Request, user catalog.Profile) wire.Response {
	return wire.OK(renderUser(user))
}

// listUserTracks hides blocked tracks unless the access parameter asks for them.
func (api handlers) listUserTracks(request *http.Request, user catalog.Profile) wire.Response {
	albums := api.listUploadedAlbums(user)
	if !strings.Contains(request.FormValue("access"), "blocked") {
		albums = catalog.FilterPlayable(albums, wire.ServerCountry)
	}
	uploads := lo.FlatMap(albums, func(album catalog.Album, _ int) []upload { return listUploads(album) })
	slices.Reverse(uploads)
	return renderPage(request, uploads, renderTrack)
}

func (api handlers) listUserPlaylists(request *http.Request, user catalog.Profile) wire.Response {
	return renderPage(request, api.listUploadedAlbums(user), renderPlaylist)
}

func (api handlers) getTrack(request *http.Request) wire.Response {
	track, album, _ := api.content.GetTrack(request.PathValue("urn"))
	if !track.IsPlayable {
		return newError(http.StatusNotFound)
	}
	return wire.OK(renderTrack(upload{Track: track, album: album}))
}

func (api handlers) listUploadedAlbums(user catalog.Profile) []catalog.Album {
	return lo.Filter(api.content.ListProfileAlbums(user.ID), func(album catalog.Album, _ int) bool { return getUploader(album).ID == user.ID })
}

func renderPage[Item any](request *http.Request, items []Item, renderItem func(Item) wire.Object) wire.Response {
	offset := wire.GetIntParameter(request, "cursor", 0)
	page, hasNext := wire.GetPage(items, offset, min(wire.GetIntParameter(request, "limit", defaultPageSize), maxPageSize))
	collection := lo.Map(page, func(item Item, _ int) wire.Object { return renderItem(item) })
	if request.FormValue("linked_partitioning") != "true" {
		return wire.OK(collection)
	}
	body := wire.Object{"collection": collection, "next_href": nil}
	if hasNext {
		body["next_href"] = wire.GetOrigin(request) + wire.ReplaceParameter(request.URL, "cursor", strconv.Itoa(offset+len(page)))
	}
	return wire.OK(body)
}

func newError(status int) wire.Response {
	return wire.Response{Status: status, Body: wire.Object{"code": status, "message": "", "link": "https://developers.soundcloud.com/docs/api"}}
}
