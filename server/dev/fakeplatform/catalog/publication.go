package catalog

import "stillspin.app/server/internal/model"

// publication records what Restore needs to undo the changes to one release.
type publication struct {
	Album Album `json:"album"`
	// DerivedUPCs are the releases that scenarios added on account of this one.
	DerivedUPCs []model.UPC `json:"derivedUpcs,omitempty"`
}

// Publish adds album under new IDs in place of any album with its UPC, and
// makes it the state that Restore returns to.
func (catalog *Catalog) Publish(album Album) Album {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	catalog.albums.remove(byUPC, string(album.UPC))
	album = catalog.addAlbum(album)
	catalog.publications[album.UPC] = publication{Album: album, DerivedUPCs: catalog.publications[album.UPC].DerivedUPCs}
	return album
}

// PublishDerived publishes an album that is removed when sourceUPC is restored.
func (catalog *Catalog) PublishDerived(sourceUPC model.UPC, album Album) Album {
	catalog.mutex.Lock()
	source := catalog.publications[sourceUPC]
	source.DerivedUPCs = append(source.DerivedUPCs, album.UPC)
	catalog.publications[sourceUPC] = source
	catalog.mutex.Unlock()
	return catalog.Publish(album)
}

// GetPublishedAlbum returns the album as it was published, even after its removal.
func (catalog *Catalog) GetPublishedAlbum(upc model.UPC) (Album, bool) {
	catalog.mutex.RLock()
	defer catalog.mutex.RUnlock()
	published, isFound := catalog.publications[upc]
	return published.Album, isFound
}

// Restore undoes every change to the release since it was published.
func (catalog *Catalog) Restore(upc model.UPC) {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	published, isFound := catalog.publications[upc]
	if !isFound {
		return
	}
	for _, derivedUPC := range published.DerivedUPCs {
		catalog.albums.remove(byUPC, string(derivedUPC))
	}
	catalog.albums.remove(byUPC, string(upc))
	catalog.albums.add(&published.Album)
	catalog.publications[upc] = publication{Album: published.Album}
}

// AddAlbum adds a copy of album under new album and track IDs, and returns it.
func (catalog *Catalog) AddAlbum(album Album) Album {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	return catalog.addAlbum(album)
}

// RemoveAlbum removes the album with the ID.
func (catalog *Catalog) RemoveAlbum(albumID string) {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	catalog.albums.remove(byAlbumID, albumID)
}

// UpdateAlbums replaces each album with the UPC by a copy that update has modified.
// update runs under the catalog's lock and must not call the catalog.
func (catalog *Catalog) UpdateAlbums(upc model.UPC, update func(album *Album)) {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	for _, album := range catalog.albums.remove(byUPC, string(upc)) {
		updatedAlbum := album.clone()
		update(&updatedAlbum)
		catalog.albums.add(&updatedAlbum)
	}
}

func (catalog *Catalog) addAlbum(source Album) Album {
	album := source.clone()
	album.ID = catalog.generateID(albumResource)
	for index := range album.Tracks {
		album.Tracks[index].ID = catalog.generateID(trackResource)
	}
	catalog.albums.add(&album)
	return album
}
