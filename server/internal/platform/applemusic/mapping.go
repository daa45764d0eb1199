package applemusic

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
)

var (
	trailingIDPattern = regexp.MustCompile(`/(\d+)(?:\?.*)?$`)
	coverSize         = strings.NewReplacer("{w}", "640", "{h}", "640")
)

func toAlbum(market string, resource albumResource) *albumlookup.Album {
	attributes := resource.Attributes
	albumID := getCanonicalID(resource)
	songs, videos := lo.FilterReject(resource.Relationships.Tracks.Data, func(track trackResource, _ int) bool {
		return track.Type == "songs"
	})
	return &albumlookup.Album{
		Edition: model.Edition{
			ID:         albumID,
			URL:        formatPublicURL(market, "album", albumID),
			Title:      model.RemoveStoreSuffix(attributes.Name),
			ArtistName: attributes.ArtistName,
			Profiles: lo.Map(resource.Relationships.Artists.Data, func(artist artistResource, _ int) model.Profile {
				return toProfile(market, artist)
			}),
			UPC:        model.NormalizeUPC(attributes.UPC),
			Date:       model.NormalizeReleaseDate(attributes.ReleaseDate),
			Type:       toReleaseType(resource),
			TrackCount: max(attributes.TrackCount-len(videos), len(songs)),
			Tracks:     toTracks(songs),
			CoverURL:   coverSize.Replace(attributes.Artwork.URL),
		},
		Playability: toPlayability(attributes.PlayParams),
		IsPartial:   !attributes.IsComplete,
	}
}

// getCanonicalID returns the ID at the end of the album's URL, which differs from the resource's for an alias.
func getCanonicalID(resource albumResource) string {
	if match := trailingIDPattern.FindStringSubmatch(resource.Attributes.URL); match != nil {
		return match[1]
	}
	return resource.ID
}

func toReleaseType(resource albumResource) model.ReleaseType {
	switch name := resource.Attributes.Name; {
	case strings.HasSuffix(name, " - EP"):
		return model.ReleaseEP
	case strings.HasSuffix(name, " - Single") || resource.Attributes.IsSingle:
		return model.ReleaseSingle
	default:
		return model.ReleaseAlbum
	}
}

// toTracks takes a song's missing playParams as evidence only beside a song that has them.
func toTracks(songs []trackResource) []model.EditionTrack {
	showsPlayability := slices.ContainsFunc(songs, func(song trackResource) bool { return song.Attributes.PlayParams != nil })
	return lo.Map(songs, func(song trackResource, _ int) model.EditionTrack {
		track := model.EditionTrack{
			ID:         song.ID,
			Title:      song.Attributes.Name,
			ISRC:       model.NormalizeISRC(song.Attributes.ISRC),
			ProfileIDs: toIDs(song.Relationships.Artists),
		}
		if showsPlayability {
			track.Playability = toPlayability(song.Attributes.PlayParams)
		}
		return track
	})
}

func toPlayability(parameters *playParams) model.Playability {
	if parameters == nil {
		return model.Unplayable
	}
	return model.Playable
}

func toProfile(market string, artist artistResource) model.Profile {
	return model.Profile{
		ID:       artist.ID,
		Name:     artist.Attributes.Name,
		URL:      formatPublicURL(market, "artist", artist.ID),
		IsShared: albumlookup.IsVariousArtists(artist.Attributes.Name),
	}
}

func toSummary(resource albumResource, _ int) albumlookup.Summary {
	return albumlookup.Summary{ID: getCanonicalID(resource), Title: resource.Attributes.Name}
}

func toIDs(relationship page[reference]) []string {
	return lo.Map(relationship.Data, func(related reference, _ int) string { return related.ID })
}

func formatPublicURL(market, kind, id string) string {
	return "https://music.apple.com/" + strings.ToLower(market) + "/" + kind + "/" + id
}
