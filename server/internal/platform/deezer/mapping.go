package deezer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
)

const (
	publicURL = "https://www.deezer.com"
	// variousArtistsID identifies the compilation profile, whose name is localized.
	variousArtistsID = "5080"
)

var releaseTypes = map[string]model.ReleaseType{
	"single":  model.ReleaseSingle,
	"ep":      model.ReleaseEP,
	"album":   model.ReleaseAlbum,
	"compile": model.ReleaseAlbum,
}

func toEdition(object albumObject) model.Edition {
	artists := lo.Compact(append([]artistObject{object.Artist}, object.Contributors...))
	profiles := lo.Map(artists, func(artist artistObject, _ int) model.Profile { return toProfile(artist) })
	return model.Edition{
		ID:         object.ID.String(),
		URL:        publicURL + "/album/" + object.ID.String(),
		Title:      object.Title,
		ArtistName: object.Artist.Name,
		Profiles:   lo.UniqBy(profiles, func(profile model.Profile) string { return profile.ID }),
		UPC:        model.NormalizeUPC(object.UPC),
		Date:       model.NormalizeReleaseDate(object.ReleaseDate),
		Type:       releaseTypes[strings.ToLower(object.RecordType)],
		TrackCount: cmp.Or(object.TrackCount, len(object.Tracks.Data)),
		Tracks:     lo.Map(object.Tracks.Data, func(track trackObject, _ int) model.EditionTrack { return toTrack(track) }),
		CoverURL:   object.CoverURL,
	}
}

// toTrack includes the track's artist, because a compilation can credit only one of its contributors.
func toTrack(track trackObject) model.EditionTrack {
	editionTrack := model.EditionTrack{ID: track.ID.String(), Title: track.Title, ISRC: model.NormalizeISRC(track.ISRC)}
	if track.Artist.ID != "" {
		editionTrack.ProfileIDs = []string{track.Artist.ID.String()}
	}
	return editionTrack
}

// applyISRCs also adds the tracks that an unavailable album's response did not embed.
func applyISRCs(album *albumlookup.Album, listedTracks []trackObject) {
	for _, object := range listedTracks {
		listed := toTrack(object)
		index := slices.IndexFunc(album.Tracks, func(track model.EditionTrack) bool { return track.ID == listed.ID })
		if index >= 0 {
			album.Tracks[index].ISRC = cmp.Or(listed.ISRC, album.Tracks[index].ISRC)
		} else if len(album.Tracks) < album.TrackCount {
			album.Tracks = append(album.Tracks, listed)
		}
	}
}

func toProfile(artist artistObject) model.Profile {
	return model.Profile{
		ID:       artist.ID.String(),
		Name:     artist.Name,
		URL:      publicURL + "/artist/" + artist.ID.String(),
		IsShared: artist.ID == variousArtistsID,
	}
}

func toSummary(album albumSummary, _ int) albumlookup.Summary {
	return albumlookup.Summary{ID: album.ID.String(), Title: album.Title}
}
