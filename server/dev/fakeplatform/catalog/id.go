package catalog

import (
	"crypto/sha256"
	"fmt"
	"math/big"
	"strconv"
	"strings"

	"stillspin.app/server/internal/model"
)

type resource int

const (
	profileResource resource = iota
	albumResource
	trackResource
	resourceCount
)

// idFormat returns the ID of the resource with a sequence number.
type idFormat func(sequence int) string

var idFormats = map[model.PlatformCode][resourceCount]idFormat{
	model.PlatformSpotify:      {newOpaqueFormat("", 22), newOpaqueFormat("", 22), newOpaqueFormat("", 22)},
	model.PlatformAppleMusic:   {newNumericFormat("", 1.4e9), newNumericFormat("", 1.7e9), newNumericFormat("", 1.7e9)},
	model.PlatformYouTubeMusic: {newOpaqueFormat("UC", 22), newOpaqueFormat("OLAK5uy_", 33), newOpaqueFormat("", 11)},
	model.PlatformAmazonMusic:  {formatASIN, formatASIN, formatASIN},
	// Deezer's track IDs exceed a signed 32-bit integer.
	model.PlatformDeezer: {newNumericFormat("", 1.2e8), newNumericFormat("", 6.3e8), newNumericFormat("", 2.9e9)},
	model.PlatformTidal:  {newNumericFormat("", 2.4e7), newNumericFormat("", 3.8e8), newNumericFormat("", 3.8e8)},
	model.PlatformSoundCloud: {
		newNumericFormat("soundcloud:users:", 9.1e8),
		newNumericFormat("soundcloud:playlists:", 1.8e9),
		newNumericFormat("soundcloud:tracks:", 1.9e9),
	},
	model.PlatformPandora: {newNumericFormat("AR:", 7.1e6), newNumericFormat("AL:", 3.4e7), newNumericFormat("TR:", 1.2e8)},
}

// generateID requires the write lock. The same calls in the same order give the same IDs.
func (catalog *Catalog) generateID(kind resource) string {
	catalog.lastSequence++
	return idFormats[catalog.code][kind](catalog.lastSequence)
}

func newNumericFormat(prefix string, offset int) idFormat {
	return func(sequence int) string { return prefix + strconv.Itoa(offset+sequence) }
}

func newOpaqueFormat(prefix string, length int) idFormat {
	return func(sequence int) string {
		digest := sha256.Sum256([]byte(prefix + strconv.Itoa(sequence)))
		digits := new(big.Int).SetBytes(digest[:]).Text(62)
		return prefix + digits[len(digits)-length:]
	}
}

func formatASIN(sequence int) string {
	return fmt.Sprintf("B0D7%06s", strings.ToUpper(strconv.FormatInt(int64(sequence), 36)))
}
