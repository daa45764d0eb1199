package amazon

type album struct {
	ID    string `json:"id"`
	Title string `json:"title"`
	// ReleaseDate is a timestamp, such as 2001-03-07T05:00:00.000Z.
	ReleaseDate string `json:"releaseDate"`
	// TrackCount is typed as a double.
	TrackCount float64  `json:"trackCount"`
	Artists    []artist `json:"artists"`
	// Tracks have no ISRC here.
	Tracks []track `json:"tracks"`
	// AvailableMarkets is nil when the key is absent, and empty for "available nowhere".
	AvailableMarkets []reference `json:"availableMarkets"`
}

type track struct {
	ID      string    `json:"id"`
	Title   string    `json:"title"`
	ISRC    string    `json:"isrc"`
	Album   reference `json:"album"`
	Artists []artist  `json:"artists"`
}

type artist struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

type reference struct {
	ID string `json:"id"`
}
