package pandora

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
)

// selectMatches returns the unclaimed albums that can be the release. Those on the
// artist's profile come first, then those with the nearest track count.
func (observer *observer) selectMatches(albums []*entity, query platform.ReleaseQuery) []*entity {
	trackCount := cmp.Or(lo.FromPtr(query.StoredEdition).TrackCount, len(query.Recordings))
	matches := lo.Filter(albums, func(album *entity, _ int) bool {
		hasSameLength := trackCount == 0 || titlematch.IsSimilarLength(album.TrackCount, trackCount) ||
			titlematch.IsSimilarLength(album.TrackCount, len(query.Recordings))
		return hasSameLength && hasReleaseTitle(album, query) &&
			!slices.Contains(observer.claimedIDs, album.ID) && !observer.isNamesakeSingle(album)
	})

	getDifference := func(album *entity) int { return max(album.TrackCount-trackCount, trackCount-album.TrackCount) }
	slices.SortStableFunc(matches, func(a, b *entity) int { return getDifference(a) - getDifference(b) })
	profileMatches, otherMatches := lo.FilterReject(matches, func(album *entity, _ int) bool { return observer.isOnProfile(album) })
	return slices.Concat(profileMatches, otherMatches)
}

func hasReleaseTitle(album *entity, query platform.ReleaseQuery) bool {
	return titlematch.IsSameTitle(album.Name, query.Title) ||
		(query.StoredEdition != nil && titlematch.IsSameTitle(album.Name, query.StoredEdition.Title))
}

func (observer *observer) isOnProfile(album *entity) bool {
	return slices.Contains(observer.request.ProfileIDs, album.Artist.ID)
}

func (observer *observer) creditsArtist(album *entity) bool {
	return observer.isOnProfile(album) || titlematch.CreditsArtist(album.Artist.Name, observer.request.ArtistName)
}

// isNamesakeSingle reports whether one equal title is all that ties a namesake's
// album to the artist. That is more often the namesake's own song.
func (observer *observer) isNamesakeSingle(album *entity) bool {
	isNamesake := model.IsSameText(album.Artist.Name, observer.request.ArtistName) && !observer.isOnProfile(album)
	return album.TrackCount == 1 && isNamesake && len(observer.request.ProfileIDs) > 0
}

// isAmbiguous reports whether only the artist's profile ID could decide between matches.
func (observer *observer) isAmbiguous(matches []*entity) bool {
	artistIDs := lo.UniqMap(matches, func(album *entity, _ int) string { return album.Artist.ID })
	return len(observer.request.ProfileIDs) == 0 && len(artistIDs) > 1
}
