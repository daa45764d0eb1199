package deezer

import (
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

func renderResource(kind, id string, fields wire.Object) wire.Object {
	fields["id"] = json.Number(id)
	fields["type"] = kind
	fields["link"] = "https://www.deezer.com/" + kind + "/" + id
	return fields
}

func renderArtist(profile catalog.Profile) wire.Object {
	return renderResource("artist", profile.ID, wire.Object{"name": profile.Name})
}

func renderContributors(profiles []catalog.Profile) []wire.Object {
	return lo.Map(profiles, func(profile catalog.Profile, _ int) wire.Object {
		return lo.Assign(renderArtist(profile), wire.Object{"role": "Main"})
	})
}

func renderAlbumSummary(album catalog.Album) wire.Object {
	return renderResource("album", album.ID, wire.Object{
		"title":        album.Title,
		"release_date": album.Date,
		"record_type":  album.Type,
		"cover_xl":     lo.EmptyableToPtr(album.CoverURL),
	})
}

func renderAlbum(album catalog.Album) wire.Object {
	embeddedTracks, _ := wire.GetPage(album.Tracks, 0, pageSize)
	return lo.Assign(renderAlbumSummary(album), wire.Object{
		"upc":          album.UPC,
		"nb_tracks":    len(album.Tracks),
		"available":    album.IsPlayableIn(wire.ServerCountry),
		"artist":       renderArtist(album.Profiles[0]),
		"contributors": renderContributors(album.Profiles),
		"tracks": wire.Object{"data": lo.Map(embeddedTracks, func(track catalog.Track, _ int) wire.Object {
			return renderTrackSummary(album, track)
		})},
	})
}

func renderTrackSummary(album catalog.Album, track catalog.Track) wire.Object {
	return renderResource("track", track.ID, wire.Object{
		"title":    track.Title,
		"readable": track.IsPlayable && !album.IsBlockedIn(wire.ServerCountry),
		"duration": catalog.TrackDurationSeconds,
		"artist":   renderArtist(track.Profiles[0]),
	})
}

func renderTrack(album catalog.Album, track catalog.Track) wire.Object {
	return lo.Assign(renderTrackSummary(album, track), wire.Object{
		"isrc":                track.ISRC,
		"available_countries": album.ListCountries(track),
		"contributors":        renderContributors(track.Profiles),
		"album":               renderAlbumSummary(album),
	})
}

func renderPage[T any](request *http.Request, items []T, render func(T, int) wire.Object) wire.Object {
	index := getIndex(request)
	pageItems, hasNext := wire.GetPage(items, index, pageSize)
	page := wire.Object{"data": lo.Map(pageItems, render), "total": len(items)}
	if hasNext {
		page["next"] = wire.GetOrigin(request) + wire.ReplaceParameter(request.URL, "index", strconv.Itoa(index+pageSize))
	}
	return page
}
