// Package catalogfile reads releases from distributor exports, label
// spreadsheets and pasted UPC lists. It uses no database, network or temporary file.
package catalogfile

import "stillspin.app/server/internal/model"

// Catalog is the content of one file or list, in order of first appearance. No slice is nil.
type Catalog struct {
	Releases []Release `json:"releases"`
	// RecordingsWithoutUPC have an ISRC that no row ties to a valid UPC.
	RecordingsWithoutUPC []Recording `json:"recordingsWithoutUpc"`
	Errors               []RowError  `json:"errors"`
}

// Release merges all rows with one UPC. Every other field is empty when the file does not give it.
type Release struct {
	UPC          model.UPC         `json:"upc"`
	Title        string            `json:"title"`
	ArtistName   string            `json:"artistName"`
	OriginalDate model.ReleaseDate `json:"originalDate"`
	Type         model.ReleaseType `json:"type,omitempty"`
	// Tracks can be incomplete, because a sales report omits tracks without sales.
	// A track has a title, an ISRC or both.
	Tracks []model.Recording `json:"tracks"`
	// Row is the number of the first row with this UPC.
	Row int `json:"-"`
}

// Recording is a track whose release the file does not identify.
type Recording struct {
	model.Recording
	ArtistName   string `json:"artistName"`
	ReleaseTitle string `json:"releaseTitle,omitempty"`
	// Row is the number of the first row with this ISRC.
	Row int `json:"-"`
}

// RowError is a problem that leaves the rest of the file usable.
type RowError struct {
	// Row counts from 1 and includes the header and empty rows, as a spreadsheet does.
	// In a pasted list it is the line number.
	Row int `json:"row"`
	// Message is complete user text that already names the row.
	Message string `json:"message"`
}
