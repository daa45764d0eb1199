package spotify

import (
	"cmp"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
)

const (
	publicURL        = "https://open.spotify.com"
	variousArtistsID = "0LyfQWJT6nXafLPZqxe9Of"
	// minEPTrackCount separates EPs from singles, which share one album type.
	minEPTrackCount = 4
)

func toAlbum(object albumObject, tracks []trackObject) *albumlookup.Album {
	album := &albumlookup.Album{Edition: toEdition(object, tracks)}
	applyRelinking(album, func(index int) bool { return tracks[index].LinkedFrom.ID != "" })
	return album
}

// applyTrackDetails adds the ISRCs. It also detects relinking where linked_from is
// omitted, by the substitute track naming another album as its own.
func applyTrackDetails(album *albumlookup.Album, details map[string]trackObject) {
	for index, track := range album.Tracks {
		album.Tracks[index].ISRC = cmp.Or(model.NormalizeISRC(details[track.ID].ExternalIDs.ISRC), track.ISRC)
	}
	applyRelinking(album, func(index int) bool {
		detail := details[album.Tracks[index].ID]
		return detail.LinkedFrom.ID != "" || (detail.Album.ID != "" && detail.Album.ID != album.ID)
	})
}

// applyRelinking decides the album's playability from its own tracks. A relinked track
// does not keep the album live, but listeners can play it, so it is not unplayable either.
func applyRelinking(album *albumlookup.Album, isRelinked func(trackIndex int) bool) {
	var ownTracks []model.EditionTrack
	for index, track := range album.Tracks {
		if isRelinked(index) {
			album.Tracks[index].Playability = model.PlayabilityUnknown
			track.Playability = model.Unplayable
		}
		ownTracks = append(ownTracks, track)
	}
	album.Playability = albumlookup.CombinePlayability(ownTracks)
}

func toEdition(object albumObject, tracks []trackObject) model.Edition {
	profiles := lo.Map(object.Artists, func(artist artistObject, _ int) model.Profile { return toProfile(artist) })
	trackCount := cmp.Or(object.TotalTracks, len(tracks))
	return model.Edition{
		ID:         object.ID,
		URL:        publicURL + "/album/" + object.ID,
		Title:      *object.Name,
		ArtistName: albumlookup.JoinProfileNames(profiles),
		Profiles:   profiles,
		UPC:        model.NormalizeUPC(cmp.Or(object.ExternalIDs.UPC, object.ExternalIDs.EAN)),
		Date:       model.NormalizeReleaseDate(object.ReleaseDate),
		Type:       toReleaseType(object.AlbumType, trackCount),
		TrackCount: trackCount,
		Tracks:     lo.Map(tracks, toTrack),
		CoverURL:   lo.FirstOrEmpty(object.Images).URL,
	}
}

func toReleaseType(albumType string, trackCount int) model.ReleaseType {
	switch {
	case albumType != "single":
		return model.ReleaseAlbum
	case trackCount >= minEPTrackCount:
		return model.ReleaseEP
	default:
		return model.ReleaseSingle
	}
}

func toTrack(track trackObject, _ int) model.EditionTrack {
	return model.EditionTrack{
		ID:          cmp.Or(track.LinkedFrom.ID, track.ID),
		Title:       track.Name,
		ProfileIDs:  lo.Map(track.Artists, func(artist artistObject, _ int) string { return artist.ID }),
		Playability: albumlookup.ToPlayability(track.IsPlayable),
	}
}

func toProfile(artist artistObject) model.Profile {
	return model.Profile{
		ID:       artist.ID,
		Name:     artist.Name,
		URL:      publicURL + "/artist/" + artist.ID,
		IsShared: artist.ID == variousArtistsID,
	}
}

func toSummary(album albumSummary, _ int) albumlookup.Summary {
	return albumlookup.Summary{ID: album.ID, Title: album.Name}
}
