package deezer

import "encoding/json"

type errorResponse struct {
	Error *struct {
		Code int `json:"code"`
	} `json:"error"`
}

type page[T any] struct {
	Data []T    `json:"data"`
	Next string `json:"next"`
}

type artistObject struct {
	ID   json.Number `json:"id"`
	Name string      `json:"name"`
}

type albumSummary struct {
	ID    json.Number `json:"id"`
	Title string      `json:"title"`
}

type albumObject struct {
	albumSummary
	UPC         string `json:"upc"`
	CoverURL    string `json:"cover_xl"`
	TrackCount  int    `json:"nb_tracks"`
	ReleaseDate string `json:"release_date"`
	RecordType  string `json:"record_type"`
	// IsAvailable applies to the server's country.
	IsAvailable  *bool          `json:"available"`
	Artist       artistObject   `json:"artist"`
	Contributors []artistObject `json:"contributors"`
	// Tracks holds at most 25 tracks, without ISRCs and without a next link.
	Tracks page[trackObject] `json:"tracks"`
}

// trackObject has AvailableCountries and Alternative only when the track is requested on its own.
type trackObject struct {
	ID     json.Number  `json:"id"`
	Title  string       `json:"title"`
	ISRC   string       `json:"isrc"`
	Artist artistObject `json:"artist"`
	// IsReadable applies to the server's country.
	IsReadable         *bool        `json:"readable"`
	AvailableCountries []string     `json:"available_countries"`
	Album              albumSummary `json:"album"`
	// Alternative is the readable track that Deezer offers in place of an unreadable one.
	Alternative any `json:"alternative"`
}
