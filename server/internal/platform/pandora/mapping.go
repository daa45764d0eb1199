package pandora

import (
	"slices"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
)

const publicURL = "https://www.pandora.com/"

func convertAlbum(album *entity, request platform.Request) model.Edition {
	edition := model.Edition{
		ID:         album.ID,
		URL:        publicURL + album.ID,
		Title:      album.Name,
		ArtistName: album.Artist.Name,
		TrackCount: album.TrackCount,
		MatchedBy:  model.MatchedByTitle,
	}
	// An album has one artist, so a joint credit such as "A & B" does not show that A's is missing.
	profile := convertArtist(album.Artist)
	if profile.ID != "" && (slices.Contains(request.ProfileIDs, profile.ID) || model.IsSameText(profile.Name, request.ArtistName)) {
		edition.Profiles = []model.Profile{profile}
	}
	return edition
}

func convertArtist(artist reference) model.Profile {
	return model.Profile{ID: artist.ID, Name: artist.Name, URL: publicURL + artist.ID, IsShared: albumlookup.IsVariousArtists(artist.Name)}
}
