package store

import (
	"context"
	"strings"

	"stillspin.app/server/internal/model"
)

// strpos, unlike LIKE, gives no character of the user's text a special meaning.
const matchesReleaseSearchSQL = `
strpos(lower(title), lower(@text)) > 0 OR strpos(lpad(upc, 14, '0'), @code) > 0 OR EXISTS (
    SELECT FROM tracks
    WHERE release_id = releases.id AND (strpos(lower(tracks.title), lower(@text)) > 0 OR strpos(isrc, @code) > 0)
)`

// minCodeSearchLength keeps a short title such as "22" from matching most codes.
const minCodeSearchLength = 5

var codeSeparators = strings.NewReplacer(" ", "", "-", "")

// SearchReleases returns the artist's releases whose title, UPC, track titles or ISRCs
// contain text, newest first, with the state columns of their listings and without tracks.
func (s *Store) SearchReleases(ctx context.Context, artistID, text string, request PageRequest) (Page[model.Release], error) {
	parameters := map[string]any{"text": text, "code": nil}
	if code := strings.ToUpper(codeSeparators.Replace(text)); len(code) >= minCodeSearchLength {
		parameters["code"] = code
	}
	query := s.db.WithContext(ctx).Where("artist_id = ?", artistID).Where("("+matchesReleaseSearchSQL+")", parameters)
	page, err := releaseKeyset.findPage(query, request)
	if err != nil {
		return page, wrapError(err, "search releases of artist %s", artistID)
	}
	return page, s.loadListingStates(ctx, page.Items)
}
