package fakeplatform

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
)

// DefaultProvider delivers a Release that names no provider.
const DefaultProvider = "Harbor Digital"

// Release is what a distributor delivers to the platforms.
type Release struct {
	UPC        model.UPC
	Title      string
	ArtistName string
	// CoArtistNames are credited after ArtistName on the album and on every track.
	CoArtistNames []string
	Date          model.ReleaseDate
	// Type defaults to the type that stores give a release with this many tracks.
	Type     model.ReleaseType
	Tracks   []Track
	Provider string
	CoverURL string
}

// Track is one track of a Release.
type Track struct {
	Title string
	ISRC  model.ISRC
	// GuestNames are credited on this track only.
	GuestNames []string
}

// GenerateRelease returns a release whose UPC, titles and ISRCs are unique to
// number, which is below 1,000,000. trackCount is below 1,000.
func GenerateRelease(artistName string, number, trackCount int) Release {
	return Release{
		UPC:        model.UPC(model.AppendCheckDigit(fmt.Sprintf("19871%06d", number))),
		Title:      fmt.Sprintf("Release %d", number),
		ArtistName: artistName,
		Date:       "2024-03-15",
		Tracks: lo.Times(trackCount, func(index int) Track {
			return Track{
				Title: fmt.Sprintf("Song %d.%d", number, index+1),
				ISRC:  model.ISRC(fmt.Sprintf("QZG%06d%03d", number, index+1)),
			}
		}),
	}
}

// Recordings returns the title and ISRC of each track.
func (release Release) Recordings() []model.Recording {
	return lo.Map(release.Tracks, func(track Track, _ int) model.Recording {
		return model.Recording{Title: track.Title, ISRC: track.ISRC}
	})
}

// Publish makes release live on the platforms, or on all when none is given, and
// creates the profiles that it credits. It replaces a release with the same UPC.
func (platforms *Platforms) Publish(release Release, codes ...model.PlatformCode) {
	for _, server := range platforms.selectServers(codes...) {
		server.content.Publish(buildAlbum(server.content, release))
	}
}

func buildAlbum(content *catalog.Catalog, release Release) catalog.Album {
	ensureProfile := func(name string, _ int) catalog.Profile { return content.EnsureProfile(name) }
	profiles := slices.Clip(lo.Map(append([]string{release.ArtistName}, release.CoArtistNames...), ensureProfile))
	return catalog.Album{
		UPC:      release.UPC,
		Title:    release.Title,
		Date:     release.Date,
		Type:     cmp.Or(release.Type, model.InferReleaseType(len(release.Tracks))),
		Profiles: profiles,
		Provider: cmp.Or(release.Provider, DefaultProvider),
		CoverURL: release.CoverURL,
		Tracks: lo.Map(release.Tracks, func(track Track, _ int) catalog.Track {
			return catalog.Track{
				Title:      track.Title,
				ISRC:       track.ISRC,
				Profiles:   append(profiles, lo.Map(track.GuestNames, ensureProfile)...),
				IsPlayable: true,
			}
		}),
	}
}
