package soundcloud

import (
	"encoding/json"
	"strings"
	"unicode"
)

type page[Item any] struct {
	// Collection is nil when the key is absent, and empty for [].
	Collection []Item `json:"collection"`
	NextHref   string `json:"next_href"`
}

type resource struct {
	URN          string `json:"urn"`
	PermalinkURL string `json:"permalink_url"`
}

func (item resource) getURN() string {
	return item.URN
}

type user struct {
	resource
	Username string `json:"username"`
}

// upload holds the fields that tracks and playlists have in common.
type upload struct {
	resource
	Title        string `json:"title"`
	User         user   `json:"user"`
	ReleaseYear  int    `json:"release_year"`
	ReleaseMonth int    `json:"release_month"`
	ReleaseDay   int    `json:"release_day"`
}

type track struct {
	upload
	ISRC                  string      `json:"isrc"`
	MetadataArtist        string      `json:"metadata_artist"`
	Access                string      `json:"access"`
	AvailableCountryCodes countryList `json:"available_country_codes"`
}

type playlist struct {
	upload
	EAN          string  `json:"ean"`
	PlaylistType string  `json:"playlist_type"`
	TrackCount   int     `json:"track_count"`
	Tracks       []track `json:"tracks"`
}

// countryList decodes both forms in use: an array of codes, and one string of codes.
type countryList []string

func (codes *countryList) UnmarshalJSON(data []byte) error {
	var text string
	if json.Unmarshal(data, &text) != nil {
		return json.Unmarshal(data, (*[]string)(codes))
	}
	*codes = strings.FieldsFunc(text, func(r rune) bool { return !unicode.IsLetter(r) })
	return nil
}

type rateLimitResponse struct {
	Errors []struct {
		Meta struct {
			ResetTime string `json:"reset_time"`
		} `json:"meta"`
	} `json:"errors"`
}
