package catalog

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// TrackDurationSeconds is the duration of every track.
const TrackDurationSeconds = 204

// Countries lists the markets that the fake platforms serve.
var Countries = []string{"AU", "BR", "CA", "DE", "ES", "FR", "GB", "IT", "JP", "MX", "NL", "SE", "US"}

// Profile is an artist page.
type Profile struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	// Slug is the SoundCloud permalink and the YouTube handle without its "@".
	Slug string `json:"slug"`
}

// Album is one edition of a release. The catalog shares its slices with
// readers, so they must not be modified outside Catalog.UpdateAlbums.
type Album struct {
	ID               string            `json:"id"`
	UPC              model.UPC         `json:"upc"`
	Title            string            `json:"title"`
	Date             model.ReleaseDate `json:"date"`
	Type             model.ReleaseType `json:"type"`
	Profiles         []Profile         `json:"profiles"`
	Tracks           []Track           `json:"tracks"`
	BlockedCountries []string          `json:"blockedCountries,omitempty"`
	Provider         string            `json:"provider"`
	CoverURL         string            `json:"coverUrl,omitempty"`
}

// Track is one track of an Album.
type Track struct {
	ID         string     `json:"id"`
	Title      string     `json:"title"`
	ISRC       model.ISRC `json:"isrc"`
	Profiles   []Profile  `json:"profiles"`
	IsPlayable bool       `json:"isPlayable"`
}

// ArtistName returns the names of the credited profiles as one string.
func (album Album) ArtistName() string {
	return strings.Join(lo.Map(album.Profiles, func(profile Profile, _ int) string { return profile.Name }), " & ")
}

// FormatDeliveredUPC returns the UPC with the 12, 13 or 14 digits that the
// distributor delivered. The check digit selects the length.
func (album Album) FormatDeliveredUPC() string {
	digitCounts := []int{12, 13, 14}
	checkDigit := int(album.UPC[len(album.UPC)-1] - '0')
	return album.UPC.PadTo(digitCounts[checkDigit%len(digitCounts)])
}

// HasMainArtist reports whether the album itself, rather than only a track, credits the profile.
func (album Album) HasMainArtist(profileID string) bool {
	return slices.ContainsFunc(album.Profiles, func(profile Profile) bool { return profile.ID == profileID })
}

// GetTrackByISRC returns the album's track with the ISRC, or the zero value.
func (album Album) GetTrackByISRC(isrc model.ISRC) Track {
	return lo.FindOrElse(album.Tracks, Track{}, func(track Track) bool { return track.ISRC == isrc })
}

// IsBlockedIn reports whether the album is withheld from an upper-case country code.
func (album Album) IsBlockedIn(country string) bool {
	return slices.Contains(album.BlockedCountries, country)
}

// HasPlayableTrack reports whether any track is playable outside the blocked countries.
func (album Album) HasPlayableTrack() bool {
	return slices.ContainsFunc(album.Tracks, func(track Track) bool { return track.IsPlayable })
}

// IsPlayableIn reports whether any track is playable in country.
func (album Album) IsPlayableIn(country string) bool {
	return album.HasPlayableTrack() && !album.IsBlockedIn(country)
}

// ListCountries returns the countries in which a track of the album is playable.
func (album Album) ListCountries(track Track) []string {
	if !track.IsPlayable {
		return []string{}
	}
	return lo.Without(Countries, album.BlockedCountries...)
}

func (album Album) clone() Album {
	album.Profiles = slices.Clone(album.Profiles)
	album.Tracks = slices.Clone(album.Tracks)
	album.BlockedCountries = slices.Clone(album.BlockedCountries)
	return album
}

// FilterPlayable returns the albums that have a playable track in country.
func FilterPlayable(albums []Album, country string) []Album {
	return lo.Filter(albums, func(album Album, _ int) bool { return album.IsPlayableIn(country) })
}
