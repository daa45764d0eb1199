package seed

import (
	"fmt"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

// importableArtist exists only on the fake platforms.
var importableArtist = artistSpec{
	number: 78, name: "Saffron Transit",
	releases: []releaseSpec{
		{"Last Train Home", "2026-08-21", 8, "stairs", "dusk"},
		{"Platform Nine", "2026-04-17", 1, "arches", "ember"},
		{"Request Stop", "2025-12-05", 4, "dots", "cobalt"},
		{"Off-Peak", "2025-07-18", 2, "rings", "mint"},
		{"Circle Line", "2025-02-07", 1, "diagonal", "blush"},
		{"Timetables", "2024-06-14", 9, "equalizer", "mustard"},
	},
}

// linkFormats take "artist" or "album", and the ID.
var linkFormats = map[model.PlatformCode]string{
	model.PlatformSpotify:    "https://open.spotify.com/%s/%s",
	model.PlatformAppleMusic: "https://music.apple.com/us/%s/%s",
	model.PlatformDeezer:     "https://www.deezer.com/%s/%s",
	model.PlatformTidal:      "https://tidal.com/%s/%s",
}

// ImportableArtist is what a developer pastes into the website's import.
type ImportableArtist struct {
	Name     string                        `json:"name"`
	Links    map[model.PlatformCode]string `json:"links"`
	Releases []ImportableRelease           `json:"releases"`
}

// ImportableRelease is one release of an ImportableArtist.
type ImportableRelease struct {
	Title    string                        `json:"title"`
	UPC      model.UPC                     `json:"upc"`
	CoverURL string                        `json:"coverUrl"`
	Links    map[model.PlatformCode]string `json:"links"`
}

// DescribeImportableArtist returns the artist that no account has, with covers served at imageOrigin.
func DescribeImportableArtist(platforms *fakeplatform.Platforms, imageOrigin string) ImportableArtist {
	return ImportableArtist{
		Name: importableArtist.name,
		Links: lo.MapValues(linkFormats, func(format string, code model.PlatformCode) string {
			return fmt.Sprintf(format, "artist", platforms.GetProfileID(code, importableArtist.name))
		}),
		Releases: lo.Map(importableArtist.buildDeliveries(), func(delivery fakeplatform.Release, index int) ImportableRelease {
			return ImportableRelease{
				Title:    delivery.Title,
				UPC:      delivery.UPC,
				CoverURL: imageOrigin + importableArtist.releases[index].getCover().GetPath(),
				Links:    getAlbumLinks(platforms, delivery.UPC),
			}
		}),
	}
}

func getAlbumLinks(platforms *fakeplatform.Platforms, upc model.UPC) map[model.PlatformCode]string {
	return lo.MapValues(linkFormats, func(format string, code model.PlatformCode) string {
		album, _ := platforms.GetCatalog(code).GetPublishedAlbum(upc)
		return fmt.Sprintf(format, "album", album.ID)
	})
}
