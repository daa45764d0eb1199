package catalog

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

type indexField int

const (
	byAlbumID indexField = iota
	byTrackID
	byUPC
	byISRC
	byProfileID
	byWord
	// byInsertion has one key, the empty string, which lists every album.
	byInsertion
	indexFieldCount
)

// albumIndex maps each value of each field to the albums that have it.
type albumIndex [indexFieldCount]map[string][]*Album

func newAlbumIndex() albumIndex {
	var index albumIndex
	for field := range index {
		index[field] = map[string][]*Album{}
	}
	return index
}

func (index albumIndex) add(album *Album) {
	for field, values := range listIndexValues(album) {
		for _, value := range lo.Uniq(values) {
			index[field][value] = append(index[field][value], album)
		}
	}
}

// remove deletes the albums whose field has the value and returns them.
func (index albumIndex) remove(field indexField, value string) []*Album {
	albums := slices.Clone(index[field][value])
	for _, album := range albums {
		for field, values := range listIndexValues(album) {
			for _, value := range lo.Uniq(values) {
				index[field][value] = slices.DeleteFunc(index[field][value], func(other *Album) bool { return other == album })
			}
		}
	}
	return albums
}

func listIndexValues(album *Album) [indexFieldCount][]string {
	values := [indexFieldCount][]string{
		byAlbumID:   {album.ID},
		byUPC:       {string(album.UPC)},
		byWord:      listWords(album),
		byInsertion: {""},
	}
	profiles := slices.Clone(album.Profiles)
	for _, track := range album.Tracks {
		values[byTrackID] = append(values[byTrackID], track.ID)
		values[byISRC] = append(values[byISRC], string(track.ISRC))
		profiles = append(profiles, track.Profiles...)
	}
	values[byProfileID] = lo.Map(profiles, func(profile Profile, _ int) string { return profile.ID })
	return values
}

func listWords(album *Album) []string {
	words := splitWords(album.ArtistName() + " " + album.Title)
	for _, track := range album.Tracks {
		words = append(words, splitWords(track.Title)...)
	}
	return words
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(r rune) bool {
		return !unicode.IsLetter(r) && !unicode.IsDigit(r)
	})
}
