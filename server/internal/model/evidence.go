package model

import "time"

// ChangedField names a compared field of a listing or a move.
type ChangedField string

const (
	FieldTitle      ChangedField = "title"
	FieldDate       ChangedField = "date"
	FieldArtistName ChangedField = "artistName"
	FieldTrackCount ChangedField = "trackCount"
	// FieldPlayback has the count of restricted tracks as its value.
	FieldPlayback ChangedField = "playback"
	FieldUPC      ChangedField = "upc"
	// FieldISRCs has comma-separated codes as its value.
	FieldISRCs ChangedField = "isrcs"
)

// FieldChange is a difference between an earlier or expected value and the one found.
type FieldChange struct {
	Field  ChangedField `json:"field"`
	Before string       `json:"before"`
	After  string       `json:"after"`
}

// Evidence is what a check saw when it raised an alert. Each AlertKind fills its own fields.
type Evidence struct {
	URL string `json:"url,omitempty"`

	// Field, Before and After repeat the first of Changes.
	Field   ChangedField  `json:"field,omitempty"`
	Before  string        `json:"before,omitempty"`
	After   string        `json:"after,omitempty"`
	Changes []FieldChange `json:"changes,omitempty"`

	FoundTitle      string `json:"foundTitle,omitempty"`
	FoundISRC       ISRC   `json:"foundIsrc,omitempty"`
	FoundUPC        UPC    `json:"foundUpc,omitempty"`
	FoundArtistName string `json:"foundArtistName,omitempty"`
	FoundProfileURL string `json:"foundProfileUrl,omitempty"`
	// ProfileURL is the artist's own profile.
	ProfileURL string `json:"profileUrl,omitempty"`
	// Recordings are the foreign or unplayable tracks.
	Recordings []Recording `json:"recordings,omitempty"`
	MatchedBy  MatchMethod `json:"matchedBy,omitempty"`

	// Market is set when the platform shows the content as available in other countries.
	Market        string     `json:"market,omitempty"`
	LastSeenAt    *time.Time `json:"lastSeenAt,omitempty"`
	FirstMissedAt *time.Time `json:"firstMissedAt,omitempty"`

	// IsExpired is true after the platform's retention rule removed the details.
	IsExpired bool `json:"isExpired,omitempty"`
}
