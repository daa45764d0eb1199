package spotify

type page[T any] struct {
	Items []T    `json:"items"`
	Next  string `json:"next"`
}

type artistObject struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

type albumSummary struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

type albumObject struct {
	ID string `json:"id"`
	// Name is present but empty for some withdrawn albums.
	Name        *string        `json:"name"`
	AlbumType   string         `json:"album_type"`
	TotalTracks int            `json:"total_tracks"`
	ReleaseDate string         `json:"release_date"`
	Artists     []artistObject `json:"artists"`
	// Images has the widest first.
	Images []struct {
		URL string `json:"url"`
	} `json:"images"`
	ExternalIDs struct {
		UPC string `json:"upc"`
		EAN string `json:"ean"`
	} `json:"external_ids"`
	Tracks page[trackObject] `json:"tracks"`
}

// trackObject has no ExternalIDs and no Album when it is part of an album response.
type trackObject struct {
	ID         string         `json:"id"`
	Name       string         `json:"name"`
	Artists    []artistObject `json:"artists"`
	IsPlayable *bool          `json:"is_playable"`
	// LinkedFrom names the unavailable track for which Spotify substituted this one.
	LinkedFrom struct {
		ID string `json:"id"`
	} `json:"linked_from"`
	ExternalIDs struct {
		ISRC string `json:"isrc"`
	} `json:"external_ids"`
	Album albumSummary `json:"album"`
}

// albumBatch is in request order, with nil for an unknown ID.
type albumBatch struct {
	Albums []*albumObject `json:"albums"`
}

// trackBatch is in request order, with the zero value for an unknown ID.
type trackBatch struct {
	Tracks []trackObject `json:"tracks"`
}
