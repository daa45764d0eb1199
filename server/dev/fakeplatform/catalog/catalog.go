// Package catalog holds what one fake platform carries, independent of any wire format.
package catalog

import (
	"slices"
	"sync"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Catalog is the indexed content of one platform. It is safe for concurrent use.
// Lists are in order of insertion.
type Catalog struct {
	code model.PlatformCode

	mutex          sync.RWMutex
	lastSequence   int
	profilesByID   map[string]Profile
	profilesBySlug map[string]Profile
	albums         albumIndex
	publications   map[model.UPC]publication
}

// New returns an empty catalog that generates IDs in the format of the platform code.
func New(code model.PlatformCode) *Catalog {
	catalog := &Catalog{code: code}
	catalog.Import(Snapshot{})
	return catalog
}

// GetAlbum returns the album with the ID.
func (catalog *Catalog) GetAlbum(albumID string) (Album, bool) {
	return lo.First(catalog.findAlbums(byAlbumID, albumID))
}

// GetTrack returns the track with the ID and the album that contains it.
func (catalog *Catalog) GetTrack(trackID string) (Track, Album, bool) {
	album := lo.FirstOrEmpty(catalog.findAlbums(byTrackID, trackID))
	track, isFound := lo.Find(album.Tracks, func(track Track) bool { return track.ID == trackID })
	return track, album, isFound
}

// FindAlbumsByUPC returns the albums with the canonical UPC.
func (catalog *Catalog) FindAlbumsByUPC(upc model.UPC) []Album {
	return catalog.findAlbums(byUPC, string(upc))
}

// FindAlbumsByISRC returns the albums that contain the recording.
func (catalog *Catalog) FindAlbumsByISRC(isrc model.ISRC) []Album {
	return catalog.findAlbums(byISRC, string(isrc))
}

// ListProfileAlbums returns the albums that credit the profile on the album or on a track.
func (catalog *Catalog) ListProfileAlbums(profileID string) []Album {
	return catalog.findAlbums(byProfileID, profileID)
}

// SearchAlbums returns the albums whose artist names, title and track titles
// contain every word of query, ignoring letter case and punctuation.
func (catalog *Catalog) SearchAlbums(query string) []Album {
	words := splitWords(query)
	catalog.mutex.RLock()
	rarestWord := lo.MinBy(words, func(a, b string) bool {
		return len(catalog.albums[byWord][a]) < len(catalog.albums[byWord][b])
	})
	catalog.mutex.RUnlock()
	return slices.DeleteFunc(catalog.findAlbums(byWord, rarestWord), func(album Album) bool {
		return !lo.Every(listWords(&album), words)
	})
}

func (catalog *Catalog) findAlbums(field indexField, value string) []Album {
	catalog.mutex.RLock()
	defer catalog.mutex.RUnlock()
	return lo.FromSlicePtr(catalog.albums[field][value])
}
