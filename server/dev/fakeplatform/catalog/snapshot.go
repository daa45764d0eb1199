package catalog

import (
	"maps"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Snapshot is a catalog's whole state in a form that encodes as JSON.
// The zero value is an empty catalog.
type Snapshot struct {
	LastSequence int                       `json:"lastSequence"`
	Profiles     map[string]Profile        `json:"profiles"`
	Albums       []Album                   `json:"albums"`
	Publications map[model.UPC]publication `json:"publications"`
}

// Export returns the current state.
func (catalog *Catalog) Export() Snapshot {
	catalog.mutex.RLock()
	defer catalog.mutex.RUnlock()
	return Snapshot{
		LastSequence: catalog.lastSequence,
		Profiles:     maps.Clone(catalog.profilesByID),
		Albums:       lo.FromSlicePtr(catalog.albums[byInsertion][""]),
		Publications: maps.Clone(catalog.publications),
	}
}

// Import replaces the current state with snapshot.
func (catalog *Catalog) Import(snapshot Snapshot) {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	catalog.lastSequence = snapshot.LastSequence
	catalog.publications = lo.Assign(snapshot.Publications)
	catalog.profilesByID = map[string]Profile{}
	catalog.profilesBySlug = map[string]Profile{}
	for _, profile := range snapshot.Profiles {
		catalog.addProfile(profile)
	}
	catalog.albums = newAlbumIndex()
	for _, album := range snapshot.Albums {
		catalog.albums.add(&album)
	}
}
