package spotify

import (
	"net/http"
	"net/url"
	"strconv"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

var datePrecisionsByLength = map[int]string{4: "year", 7: "month", 10: "day"}

func renderResource(kind, id, name string) wire.Object {
	return wire.Object{
		"id":            id,
		"name":          name,
		"type":          kind,
		"uri":           "spotify:" + kind + ":" + id,
		"external_urls": wire.Object{"spotify": "https://open.spotify.com/" + kind + "/" + id},
	}
}

func renderArtist(profile catalog.Profile) wire.Object {
	return renderResource("artist", profile.ID, profile.Name)
}

func renderArtists(profiles []catalog.Profile) []wire.Object {
	return lo.Map(profiles, func(profile catalog.Profile, _ int) wire.Object { return renderArtist(profile) })
}

// renderAlbumType reports an EP as a single, because Spotify has no EP type.
func renderAlbumType(album catalog.Album) string {
	if album.Type == model.ReleaseAlbum {
		return "album"
	}
	return "single"
}

func renderAlbumSummary(album catalog.Album) wire.Object {
	images := []wire.Object{}
	if album.CoverURL != "" {
		images = append(images, wire.Object{"url": album.CoverURL, "width": 640, "height": 640})
	}
	return lo.Assign(renderResource("album", album.ID, album.Title), wire.Object{
		"album_type":             renderAlbumType(album),
		"total_tracks":           len(album.Tracks),
		"release_date":           album.Date,
		"release_date_precision": datePrecisionsByLength[len(album.Date)],
		"artists":                renderArtists(album.Profiles),
		"images":                 images,
	})
}

func renderAlbum(request *http.Request, album catalog.Album) wire.Object {
	object := renderAlbumSummary(album)
	object["external_ids"] = wire.Object{"upc": album.FormatDeliveredUPC()}
	object["tracks"] = renderTrackPage(request, album)
	return object
}

// renderTrackSummary omits the ISRC, and omits playability when the request has no market.
func renderTrackSummary(request *http.Request, album catalog.Album, track catalog.Track) wire.Object {
	_, index, _ := lo.FindIndexOf(album.Tracks, func(other catalog.Track) bool { return other.ID == track.ID })
	object := renderResource("track", track.ID, track.Title)
	object["artists"] = renderArtists(track.Profiles)
	object["disc_number"] = 1
	object["track_number"] = index + 1
	object["duration_ms"] = catalog.TrackDurationSeconds * 1000

	market := request.FormValue("market")
	if market == "" {
		return object
	}
	isPlayable := track.IsPlayable && !album.IsBlockedIn(market)
	object["is_playable"] = isPlayable
	if !isPlayable {
		object["restrictions"] = wire.Object{"reason": "market"}
	}
	return object
}

func renderTrack(request *http.Request, album catalog.Album, track catalog.Track) wire.Object {
	object := renderTrackSummary(request, album, track)
	object["external_ids"] = wire.Object{"isrc": track.ISRC}
	object["album"] = renderAlbumSummary(album)
	return object
}

func renderTrackPage(request *http.Request, album catalog.Album) wire.Object {
	query := url.Values{"market": {request.FormValue("market")}, "limit": {strconv.Itoa(trackPageSize)}}
	address := &url.URL{Path: "/v1/albums/" + album.ID + "/tracks", RawQuery: query.Encode()}
	return renderPage(request, address, trackPageSize, album.Tracks, func(track catalog.Track) wire.Object {
		return renderTrackSummary(request, album, track)
	})
}

func renderLiveAlbumPage(request *http.Request, albums []catalog.Album, render func(catalog.Album) wire.Object) wire.Object {
	liveAlbums := catalog.FilterPlayable(albums, request.FormValue("market"))
	return renderPage(request, request.URL, getListLimit(request), liveAlbums, render)
}

func renderPage[T any](request *http.Request, address *url.URL, limit int, items []T, render func(T) wire.Object) wire.Object {
	offset := getOffset(request)
	pageItems, hasNext := wire.GetPage(items, offset, limit)
	page := wire.Object{
		"items":  lo.Map(pageItems, func(item T, _ int) wire.Object { return render(item) }),
		"total":  len(items),
		"limit":  limit,
		"offset": offset,
		"next":   nil,
	}
	if hasNext {
		page["next"] = wire.GetOrigin(request) + wire.ReplaceParameter(address, "offset", strconv.Itoa(offset+limit))
	}
	return page
}
