package applemusic

import "encoding/json"

// page is the form of every response and relationship, even for one resource.
type page[T any] struct {
	Data []T    `json:"data"`
	Next string `json:"next"`
}

// playParams is present on a resource that can be streamed.
type playParams struct{}

type artistResource struct {
	ID         string `json:"id"`
	Attributes struct {
		Name string `json:"name"`
	} `json:"attributes"`
}

type albumResource struct {
	ID         string `json:"id"`
	Attributes struct {
		Name        string      `json:"name"`
		ArtistName  string      `json:"artistName"`
		URL         string      `json:"url"`
		UPC         string      `json:"upc"`
		ReleaseDate string      `json:"releaseDate"`
		TrackCount  int         `json:"trackCount"`
		IsSingle    bool        `json:"isSingle"`
		IsComplete  bool        `json:"isComplete"`
		PlayParams  *playParams `json:"playParams"`
		Artwork     struct {
			URL string `json:"url"`
		} `json:"artwork"`
	} `json:"attributes"`
	Relationships struct {
		Artists page[artistResource] `json:"artists"`
		Tracks  page[trackResource]  `json:"tracks"`
	} `json:"relationships"`
}

type trackResource struct {
	ID string `json:"id"`
	// Type is "songs" or "music-videos".
	Type       string `json:"type"`
	Attributes struct {
		Name       string      `json:"name"`
		ISRC       string      `json:"isrc"`
		PlayParams *playParams `json:"playParams"`
	} `json:"attributes"`
	Relationships struct {
		Artists page[reference] `json:"artists"`
		Albums  page[reference] `json:"albums"`
	} `json:"relationships"`
}

type reference struct {
	ID string `json:"id"`
}

type errorResponse struct {
	Errors []json.RawMessage `json:"errors"`
}
