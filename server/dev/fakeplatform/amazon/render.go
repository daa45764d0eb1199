package amazon

import (
	"strconv"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

const (
	pageSize        = 100
	publicURL       = "https://music.amazon.com"
	timestampLayout = "2006-01-02T15:04:05.000Z"
)

func renderData(name string, value any) wire.Response {
	return wire.OK(wire.Object{"data": wire.Object{name: value}})
}

func renderConnection(nodes []wire.Object, token string) wire.Object {
	offset, _ := strconv.Atoi(token)
	page, hasNext := wire.GetPage(nodes, offset, pageSize)
	return wire.Object{
		"edgeCount": len(page),
		"edges":     lo.Map(page, func(node wire.Object, _ int) wire.Object { return wire.Object{"node": node} }),
		"pageInfo":  wire.Object{"hasNextPage": hasNext, "token": strconv.Itoa(offset + len(page))},
	}
}

func renderArtist(profile catalog.Profile) wire.Object {
	return wire.Object{"id": profile.ID, "name": profile.Name, "url": publicURL + "/artists/" + profile.ID}
}

func renderArtists(profiles []catalog.Profile) []wire.Object {
	return lo.Map(profiles, func(profile catalog.Profile, _ int) wire.Object { return renderArtist(profile) })
}

func renderAlbumSummary(album catalog.Album) wire.Object {
	return wire.Object{"id": album.ID, "title": album.Title, "url": publicURL + "/albums/" + album.ID}
}

func renderAlbum(album catalog.Album) wire.Object {
	playableTrack, _ := lo.Find(album.Tracks, func(track catalog.Track) bool { return track.IsPlayable })
	fields := lo.Assign(renderAlbumSummary(album), wire.Object{
		"globalAsin":       album.ID,
		"trackCount":       len(album.Tracks),
		"artists":          renderArtists(album.Profiles),
		"tracks":           renderTrackSummaries(album, album.Tracks),
		"availableMarkets": lo.Map(album.ListCountries(playableTrack), func(country string, _ int) wire.Object { return wire.Object{"id": country} }),
		"eligibility":      wire.Object{"isPrimeEligible": false},
	})
	if album.Date != "" {
		fields["releaseDate"] = album.Date.StartTime().Format(timestampLayout)
	}
	return fields
}

// renderTrackSummaries omits unplayable tracks, and every ISRC.
func renderTrackSummaries(album catalog.Album, tracks []catalog.Track) []wire.Object {
	return lo.FilterMap(tracks, func(track catalog.Track, _ int) (wire.Object, bool) {
		return wire.Object{"id": track.ID, "title": track.Title, "url": publicURL + "/albums/" + album.ID + "/?trackAsin=" + track.ID}, track.IsPlayable
	})
}

func renderTrack(album catalog.Album, track catalog.Track) wire.Object {
	return wire.Object{
		"id":       track.ID,
		"title":    track.Title,
		"isrc":     track.ISRC,
		"duration": catalog.TrackDurationSeconds,
		"album":    renderAlbumSummary(album),
		"artists":  renderArtists(track.Profiles),
	}
}
