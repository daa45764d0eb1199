package albumlookup

import (
	"cmp"
	"context"
	"errors"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

// profileAlbums is what the artist's profiles list. It is incomplete when err is set.
type profileAlbums struct {
	ids        []string
	idsByTitle map[string][]string
	err        error
	// missingProfileErr names a profile that does not exist. It lists nothing, so only the scan fails.
	missingProfileErr error
}

func (albums *profileAlbums) findIDs(title string) []string {
	return albums.idsByTitle[model.NormalizeText(title)]
}

// listProfiles reads the profiles on its first call and returns the same result afterwards.
func (observer *observer) listProfiles(ctx context.Context) *profileAlbums {
	if observer.profileAlbums != nil {
		return observer.profileAlbums
	}
	albums := &profileAlbums{idsByTitle: map[string][]string{}}
	for _, profileID := range observer.request.ProfileIDs {
		summaries, err := callSource(observer.reader, func() ([]Summary, error) {
			summaries, err := observer.client.source.ListProfileAlbums(ctx, observer.market, profileID)
			if errors.Is(err, platform.ErrNotFound) {
				albums.missingProfileErr = transport.NewMissingProfileError(profileID)
				return nil, nil
			}
			return summaries, err
		})
		albums.err = cmp.Or(albums.err, err)
		for _, summary := range summaries {
			if summary.ID == "" {
				albums.err = cmp.Or(albums.err, transport.NewShapeError("the ID of a listed album"))
				continue
			}
			title := model.NormalizeText(summary.Title)
			albums.ids = append(albums.ids, summary.ID)
			albums.idsByTitle[title] = append(albums.idsByTitle[title], summary.ID)
		}
	}
	observer.profileAlbums = albums
	return albums
}

// scanProfiles requests only the listed albums that neither this check nor the previous scan has read.
func (observer *observer) scanProfiles(ctx context.Context, lookups map[string]model.Lookup) *model.ProfileScan {
	profileAlbums := observer.listProfiles(ctx)
	var editions []model.Edition
	var currentIDs []string
	for _, albumID := range profileAlbums.ids {
		edition, wasScanned := observer.request.ScannedEditions[albumID]
		result, wasRead := observer.results[albumID]
		isUnverified := result.album != nil && result.album.isUnverified()
		if wasScanned && (!wasRead || isUnverified) {
			editions = append(editions, edition)
		} else {
			currentIDs = append(currentIDs, albumID)
		}
	}
	albums, albumsErr := observer.getAlbums(ctx, currentIDs)
	for _, album := range filterLive(albums) {
		editions = append(editions, album.Edition)
	}

	err := cmp.Or(profileAlbums.missingProfileErr, profileAlbums.err, albumsErr, validateScannedAlbums(albums))
	if err == nil && len(profileAlbums.ids) == 0 {
		err = transport.ValidateEmptyProfiles(observer.request.ProfileIDs, lookups)
	}
	return &model.ProfileScan{
		Editions: lo.UniqBy(editions, func(edition model.Edition) string { return edition.ID }),
		Failure:  transport.ToFailure(err),
	}
}

// validateScannedAlbums accepts an album without playability only beside one that shows
// it, because TIDAL keeps such albums on a profile. An album without details could be any.
func validateScannedAlbums(albums []*Album) error {
	showsNoPlayability := len(albums) > 0 && lo.EveryBy(albums, (*Album).isUnverified)
	if showsNoPlayability || lo.SomeBy(albums, func(album *Album) bool { return album.ID == "" }) {
		return errUnverifiable
	}
	return nil
}
