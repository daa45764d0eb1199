package applemusic

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

var titleSuffixes = map[model.ReleaseType]string{model.ReleaseSingle: " - Single", model.ReleaseEP: " - EP"}

func renderPublicURL(request *http.Request, kind, id string) string {
	return fmt.Sprintf("https://music.apple.com/%s/%s/%s", request.PathValue("storefront"), kind, id)
}

func renderArtists(request *http.Request, profiles []catalog.Profile) wire.Object {
	return wire.Object{"data": lo.Map(profiles, func(profile catalog.Profile, _ int) wire.Object {
		attributes := wire.Object{"name": profile.Name, "url": renderPublicURL(request, "artist", profile.ID)}
		return wire.Object{"id": profile.ID, "type": "artists", "attributes": attributes}
	})}
}

func renderAlbumSummary(request *http.Request, album catalog.Album) wire.Object {
	attributes := wire.Object{
		"name":        album.Title + titleSuffixes[album.Type],
		"artistName":  album.ArtistName(),
		"url":         renderPublicURL(request, "album", album.ID),
		"upc":         album.FormatDeliveredUPC(),
		"releaseDate": album.Date,
		"trackCount":  len(album.Tracks),
		"isSingle":    len(album.Tracks) == 1,
		"isComplete":  lo.EveryBy(album.Tracks, func(track catalog.Track) bool { return track.IsPlayable }),
	}
	if album.HasPlayableTrack() {
		attributes["playParams"] = wire.Object{"id": album.ID, "kind": "album"}
	}
	if album.CoverURL != "" {
		attributes["artwork"] = wire.Object{"url": album.CoverURL, "width": 3000, "height": 3000}
	}
	return wire.Object{"id": album.ID, "type": "albums", "attributes": attributes}
}

func renderAlbum(request *http.Request, album catalog.Album) wire.Object {
	relationships := wire.Object{"tracks": renderTrackPage(request, album)}
	if strings.Contains(request.FormValue("include"), "artists") {
		relationships["artists"] = renderArtists(request, album.Profiles)
	}
	object := renderAlbumSummary(request, album)
	object["relationships"] = relationships
	return object
}

func renderSong(request *http.Request, album catalog.Album, track catalog.Track) wire.Object {
	attributes := wire.Object{
		"name":       track.Title,
		"artistName": album.ArtistName(),
		"isrc":       track.ISRC,
		"url":        renderPublicURL(request, "album", album.ID) + "?i=" + track.ID,
	}
	if track.IsPlayable {
		attributes["playParams"] = wire.Object{"id": track.ID, "kind": "song"}
		attributes["durationInMillis"] = catalog.TrackDurationSeconds * 1000
	}
	song := wire.Object{"id": track.ID, "type": "songs", "attributes": attributes}
	if request.FormValue("include[songs]") == "artists" {
		song["relationships"] = wire.Object{"artists": renderArtists(request, track.Profiles)}
	}
	return song
}

func renderTrackPage(request *http.Request, album catalog.Album) wire.Object {
	path := fmt.Sprintf("/v1/catalog/%s/albums/%s/tracks", request.PathValue("storefront"), album.ID)
	return renderPage(request, path, trackPageSize, album.Tracks, func(track catalog.Track, _ int) wire.Object {
		return renderSong(request, album, track)
	})
}

// renderPage links to the next page as Apple does: relative to the host, with no parameter but the offset.
func renderPage[T any](request *http.Request, path string, limit int, items []T, render func(T, int) wire.Object) wire.Object {
	offset := getOffset(request)
	pageItems, hasNext := wire.GetPage(items, offset, limit)
	page := wire.Object{"data": lo.Map(pageItems, render)}
	if hasNext {
		page["next"] = fmt.Sprintf("%s?offset=%d", path, offset+limit)
	}
	return page
}
