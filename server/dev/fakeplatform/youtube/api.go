// Package youtube serves a catalog in the format of the YouTube Data API v3. Each
// track is an Art Track on the Topic channel of its first artist.
package youtube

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
	defaultPageSize = 5
	maxPageSize     = 50
)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	api := handlers{content: content}
	routes := http.NewServeMux()
	routes.Handle("GET /youtube/v3/videos", wire.HandlerFunc(api.listVideos))
	routes.Handle("GET /youtube/v3/playlistItems", wire.HandlerFunc(api.listUploads))
	routes.Handle("GET /youtube/v3/channels", wire.HandlerFunc(api.listChannels))
	routes.Handle("GET /youtube/v3/search", wire.HandlerFunc(api.searchVideos))

	hasKey := func(request *http.Request) bool { return request.FormValue("key") == wire.APIKey }
	unauthorized := newError(http.StatusBadRequest, "usageLimits", "keyInvalid")
	return wire.API{
		Catalog:      wire.RequireAuthorization(hasKey, unauthorized, routes),
		IsLaterPage:  func(request *http.Request) bool { return request.URL.Query().Has("pageToken") },
		Unauthorized: unauthorized,
		RateLimited:  newError(http.StatusTooManyRequests, "global", "rateLimitExceeded"),
		ServerError:  newError(http.StatusServiceUnavailable, "global", "backendError"),
	}
}

// listVideos leaves out an unknown or unplayable video without giving a reason.
func (api handlers) listVideos(request *http.Request) wire.Response {
	videoIDs := strings.Split(request.FormValue("id"), ",")
	if len(videoIDs) > maxPageSize {
		return newError(http.StatusBadRequest, "youtube.parameter", "invalidFilters")
	}
	return wire.OK(renderList("video", lo.FilterMap(videoIDs, func(videoID string, _ int) (wire.Object, bool) {
		track, album, _ := api.content.GetTrack(videoID)
		if !track.IsPlayable {
			return nil, false
		}
		return renderVideo(artTrack{Track: track, album: album}), true
	})))
}

func (api handlers) listUploads(request *http.Request) wire.Response {
	channel, isFound := api.content.GetProfile("UC" + strings.TrimPrefix(request.FormValue("playlistId"), "UU"))
	if !isFound {
		return newError(http.StatusNotFound, "youtube.playlistItem", "playlistNotFound")
	}
	tracks := lo.Filter(listArtTracks(api.content.ListProfileAlbums(channel.ID)), func(track artTrack, _ int) bool {
		return track.getChannel().ID == channel.ID
	})
	slices.Reverse(tracks)
	return renderPage(request, "playlistItem", tracks, renderPlaylistItem)
}

func (api handlers) listChannels(request *http.Request) wire.Response {
	channel, isFound := api.content.GetProfile(request.FormValue("id"))
	if handle := request.FormValue("forHandle"); handle != "" {
		channel, isFound = api.content.GetProfileBySlug(strings.TrimPrefix(handle, "@"))
	}
	if !isFound {
		return wire.OK(lo.OmitByKeys(renderList("channel", nil), []string{"items"}))
	}
	return wire.OK(renderList("channel", []wire.Object{renderChannel(channel)}))
}

func (api handlers) searchVideos(request *http.Request) wire.Response {
	albums := catalog.FilterPlayable(api.content.SearchAlbums(request.FormValue("q")), request.FormValue("regionCode"))
	return renderPage(request, "search", listArtTracks(albums), renderSearchResult)
}

func renderPage(request *http.Request, kind string, tracks []artTrack, renderItem func(artTrack) wire.Object) wire.Response {
	offset := wire.GetIntParameter(request, "pageToken", 0)
	page, hasNext := wire.GetPage(tracks, offset, min(wire.GetIntParameter(request, "maxResults", defaultPageSize), maxPageSize))
	body := renderList(kind, lo.Map(page, func(track artTrack, _ int) wire.Object { return renderItem(track) }))
	if hasNext {
		body["nextPageToken"] = strconv.Itoa(offset + len(page))
	}
	return wire.OK(body)
}

func newError(status int, domain, reason string) wire.Response {
	message := http.StatusText(status)
	details := []wire.Object{{"domain": domain, "reason": reason, "message": message}}
	return wire.Response{Status: status, Body: wire.Object{"error": wire.Object{"code": status, "message": message, "errors": details}}}
}
