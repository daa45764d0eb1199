// Package platform defines how the server reads a streaming platform's catalog.
// Each subpackage implements Client for one platform on the shared transport.
package platform

import (
	"context"
	"errors"

	"stillspin.app/server/internal/model"
)

// ErrNotFound means that the platform answered and has no such resource.
var ErrNotFound = errors.New("not found on the platform")

// Client reads one platform. Implementations are safe for concurrent use.
type Client interface {
	Capabilities() model.Capabilities
	// Observe looks up all of a request's releases and scans the profiles in one
	// call, so that an adapter can batch and share requests. It returns no error:
	// a failure makes the affected lookups inconclusive.
	Observe(ctx context.Context, request Request) model.Observation
	// GetProfile returns the profile that a parsed link's ID refers to, or ErrNotFound.
	GetProfile(ctx context.Context, market, linkID string) (model.Profile, error)
}

// EditionFinder is implemented by the platforms that expose both UPC and ISRC,
// which are the ones that a catalog can be imported from.
type EditionFinder interface {
	// GetEdition returns the edition with its ISRCs, playable or not, or ErrNotFound.
	GetEdition(ctx context.Context, market, editionID string) (model.Edition, error)
	// FindEditionsByISRC returns the live editions that contain the recording.
	FindEditionsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]model.Edition, error)
}

// Clients holds the platforms that the operator has enabled.
type Clients map[model.PlatformCode]Client

// Request describes what to observe for one artist.
type Request struct {
	// Market is an upper-case ISO 3166-1 alpha-2 code.
	Market      string
	ArtistName  string
	ProfileIDs  []string
	Releases    []ReleaseQuery
	ScanProfile bool
	// ScannedEditions holds the previous scan's editions by ID. A scan returns an
	// entry again, without further requests, while the profile still lists it.
	ScannedEditions map[string]model.Edition
	// CatalogEditions holds the stored editions of the artist's releases, including those
	// that Releases leaves out. None of them can replace another release's edition.
	CatalogEditions []model.Edition
}

// ReleaseQuery identifies one release to look up.
type ReleaseQuery struct {
	ReleaseID  string
	UPC        model.UPC
	Title      string
	Recordings []model.Recording
	// StoredEdition is the edition last found, or nil. The adapter rechecks it by
	// ID, reuses its ISRCs for unchanged track IDs, and searches only when it is gone.
	StoredEdition *model.Edition
	// FindOtherEditions requests every other live edition with the release's UPC,
	// with one of its ISRCs, or with its title on the artist's profiles. It is set during a move.
	FindOtherEditions bool
	// NewEditionID is the move's new version as last found. It is rechecked by ID, because a search can miss it.
	NewEditionID string
}
