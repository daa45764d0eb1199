// Package catalogimport brings releases into an artist's catalog from a link, a
// UPC list or a file. A worker looks the releases up on the platforms, the user
// selects from a preview, and the worker saves the selection. Every step is
// stored in PostgreSQL, so an import continues after a restart.
package catalogimport

import (
	"log/slog"
	"time"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Store   *store.Store
	Clients platform.Clients
	Covers  *covers.Bucket
	Catalog *catalog.Service
	Now     func() time.Time
	Log     *slog.Logger
}

// Service starts, previews, confirms and processes imports. Callers enforce read-only plans.
type Service struct {
	deps    Dependencies
	sources []source
}

// NewService returns a service that imports from the clients that implement platform.EditionFinder.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, sources: listSources(deps.Clients)}
}
