// Package albumlookup implements platform.Client and platform.EditionFinder once
// for the platforms that expose albums with a UPC and ISRCs. A platform supplies
// a Source with its requests and mapping.
package albumlookup

import (
	"context"

	"stillspin.app/server/internal/model"
)

// Source sends one platform's requests. A method that finds nothing returns an
// empty result; any error makes the affected lookups inconclusive.
type Source interface {
	// GetAlbums returns the albums that exist, keyed by the requested ID. It receives
	// at most Settings.BatchSize IDs.
	GetAlbums(ctx context.Context, market string, albumIDs []string) (map[string]*Album, error)
	// FindAlbumsByBarcode can also return albums with another UPC.
	FindAlbumsByBarcode(ctx context.Context, market, barcode string) ([]*Album, error)
	FindAlbumIDsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]string, error)
	// ListProfileAlbums returns the pages that it read even when a later one fails.
	ListProfileAlbums(ctx context.Context, market, profileID string) ([]Summary, error)
	GetProfile(ctx context.Context, market, profileID string) (model.Profile, error)
}

// TrackCompleter is implemented by a Source whose album responses lack ISRCs.
type TrackCompleter interface {
	// CompleteTracks updates albums with what the platform's track responses add.
	CompleteTracks(ctx context.Context, market string, albums []*Album) error
}

// Settings describes how a platform's interface differs from the others.
type Settings struct {
	// BatchSize is the number of album IDs that one request takes.
	BatchSize int
	// ListBarcodes returns the spellings of a UPC to search for, most likely first.
	ListBarcodes    func(upc model.UPC) []string
	HasOriginalDate bool
}

// Summary is an entry in a profile's list of albums.
type Summary struct {
	ID    string
	Title string
}
