// Package albumlookup implements platform.Client and platform.EditionFinder once
// for the platforms that expose albums and their ISRCs. A platform supplies
// a Source with its requests and mapping.
package albumlookup

import (
	"context"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// Source sends one platform's requests. A method that finds nothing returns an
// empty result; any error makes the affected lookups inconclusive.
type Source interface {
	// GetAlbums returns the albums that exist, keyed by the requested ID. It receives
	// at most Settings.BatchSize IDs.
	GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*Album, error)
	FindAlbumIDsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]string, error)
	// ListProfileAlbums returns the pages that it read even when a later one fails.
	ListProfileAlbums(ctx context.Context, market, profileID string) ([]Summary, error)
	GetProfile(ctx context.Context, market, profileID string) (model.Profile, error)
}

// BarcodeFinder is implemented by a Source whose platform exposes UPCs.
type BarcodeFinder interface {
	// ListBarcodes returns the spellings of upc to search for, most likely first.
	ListBarcodes(upc model.UPC) []string
	// FindAlbumsByBarcode can also return albums with another UPC.
	FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*Album, error)
}

// TrackCompleter is implemented by a Source whose album responses lack ISRCs.
type TrackCompleter interface {
	// CompleteTracks updates albums with what the platform's track responses add.
	CompleteTracks(ctx context.Context, market string, albums []*Album) error
}

// Settings describes how a platform's interface differs from the others.
type Settings struct {
	// BatchSize is the number of album IDs that one request takes.
	BatchSize       int
	HasOriginalDate bool
	// MatchRelease is required for a Source that is no BarcodeFinder. Lookups then
	// search by ISRC, and it tells the release from other albums with that recording.
	MatchRelease func(album *Album, query platform.ReleaseQuery) bool
}

// Summary is an entry in a profile's list of albums.
type Summary struct {
	ID    string
	Title string
}
