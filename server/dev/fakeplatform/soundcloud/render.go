package soundcloud

import (
	"net/url"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

const (
	publicURL     = "https://soundcloud.com/"
	trackingQuery = "?utm_medium=api&utm_campaign=social_sharing&utm_source=id_0"
)

var dateFieldNames = []string{"release_year", "release_month", "release_day"}

type upload struct {
	catalog.Track
	album catalog.Album
}

func getUploader(album catalog.Album) catalog.Profile {
	return album.Profiles[0]
}

// listUploads omits an unplayable track, as SoundCloud does with a deleted or private one.
func listUploads(album catalog.Album) []upload {
	return lo.FilterMap(album.Tracks, func(track catalog.Track, _ int) (upload, bool) {
		return upload{Track: track, album: album}, track.IsPlayable
	})
}

func renderUser(user catalog.Profile) wire.Object {
	return wire.Object{
		"kind":          "user",
		"urn":           user.ID,
		"username":      user.Name,
		"permalink":     user.Slug,
		"permalink_url": publicURL + user.Slug + trackingQuery,
	}
}

func renderTrack(track upload) wire.Object {
	fields := renderCommonFields(track.album, "/", track.Title)
	fields["kind"], fields["urn"] = "track", track.ID
	fields["isrc"] = lo.EmptyableToPtr(track.ISRC)
	fields["metadata_artist"] = track.album.ArtistName()
	fields["access"] = "playable"
	if track.album.IsBlockedIn(wire.ServerCountry) {
		fields["access"] = "blocked"
	}
	fields["available_country_codes"] = nil
	if len(track.album.BlockedCountries) > 0 {
		fields["available_country_codes"] = track.album.ListCountries(track.Track)
	}
	return fields
}

func renderPlaylist(album catalog.Album) wire.Object {
	tracks := lo.Map(listUploads(album), func(track upload, _ int) wire.Object { return renderTrack(track) })
	return lo.Assign(renderCommonFields(album, "/sets/", album.Title), wire.Object{
		"kind":          "playlist",
		"urn":           album.ID,
		"ean":           album.UPC.PadTo(13),
		"playlist_type": album.Type,
		"track_count":   len(tracks),
		"tracks":        tracks,
	})
}

func renderCommonFields(album catalog.Album, pathSeparator, title string) wire.Object {
	user := getUploader(album)
	permalink := url.PathEscape(strings.Join(strings.Fields(strings.ToLower(title)), "-"))
	fields := wire.Object{
		"title":         title,
		"user":          renderUser(user),
		"sharing":       "public",
		"permalink_url": publicURL + user.Slug + pathSeparator + permalink + trackingQuery,
	}
	dateParts := strings.Split(string(album.Date), "-")
	for index, name := range dateFieldNames {
		number, _ := strconv.Atoi(lo.NthOrEmpty(dateParts, index))
		fields[name] = lo.EmptyableToPtr(number)
	}
	return fields
}
