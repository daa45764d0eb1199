package soundcloud

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
	"stillspin.app/server/internal/platform/trackedition"
)

var matchMethodsByStrength = []model.MatchMethod{model.MatchedByUPC, model.MatchedByISRC, model.MatchedByTitle}

// findListing returns the best live edition of a release whose stored edition is absent or gone, or nil.
func (observer *observer) findListing(query platform.ReleaseQuery) *model.Edition {
	releaseMatcher := matcher{query: query, artistName: observer.request.ArtistName}
	if editions := observer.findEditions(releaseMatcher); len(editions) > 0 {
		return &editions[0]
	}
	if query.StoredEdition != nil {
		// The album's copy of a recording must not hide the takedown of its single.
		return nil
	}
	// An artist uploads a recording once for all of its releases. A distributor, whose
	// playlists have a barcode, uploads it again for each.
	deliveries := lo.Filter(observer.content.playlists, func(list playlist, _ int) bool { return list.getUPC() != "" })
	tracks := releaseMatcher.selectTracks(removeTracks(observer.content.tracks, listTracks(deliveries)))
	if tracks == nil {
		return nil
	}
	return new(observer.buildEdition(tracks, model.Edition{Title: query.Title, MatchedBy: releaseMatcher.getMatchMethod("", tracks)}))
}

// findEditions returns the live editions that no release has claimed, the strongest match first.
func (observer *observer) findEditions(releaseMatcher matcher) []model.Edition {
	var editions []model.Edition
	unassignedTracks := observer.listUnassignedTracks(releaseMatcher.query)
	addEdition := func(list playlist, tracks []track) {
		matchMethod := releaseMatcher.getMatchMethod(list.getUPC(), tracks)
		defaults := model.Edition{ID: list.URN, Title: releaseMatcher.query.Title, MatchedBy: matchMethod}
		editions = append(editions, observer.buildEdition(tracks, defaults))
		unassignedTracks = removeTracks(unassignedTracks, tracks)
	}

	for _, list := range observer.content.playlists {
		if !observer.claimedURNs[list.URN] && releaseMatcher.matchesPlaylist(list) {
			addEdition(list, list.Tracks)
		}
	}
	for tracks := releaseMatcher.selectTracks(unassignedTracks); tracks != nil; tracks = releaseMatcher.selectTracks(unassignedTracks) {
		addEdition(playlist{}, tracks)
	}
	slices.SortStableFunc(editions, func(a, b model.Edition) int {
		return slices.Index(matchMethodsByStrength, a.MatchedBy) - slices.Index(matchMethodsByStrength, b.MatchedBy)
	})
	return editions
}

// listUnassignedTracks returns the uploads that are not known to be part of another
// release. The previous scan knows the releases that this request leaves out.
func (observer *observer) listUnassignedTracks(query platform.ReleaseQuery) []track {
	releasePlaylists := lo.Filter(observer.content.playlists, func(list playlist, _ int) bool { return list.isRelease() })
	otherAlbums := lo.Filter(lo.Values(observer.request.ScannedEditions), func(edition model.Edition, _ int) bool {
		isSameLength := titlematch.IsSimilarLength(edition.TrackCount, len(query.Recordings))
		return edition.TrackCount > 1 && (!isSameLength || !titlematch.IsSameTitle(edition.Title, query.Title))
	})
	tracks := removeTracks(observer.content.tracks, listTracks(releasePlaylists))
	tracks = lo.WithoutBy(tracks, track.getURN, trackedition.ListTrackIDs(otherAlbums...)...)
	return lo.Reject(tracks, func(item track, _ int) bool { return observer.claimedURNs[item.URN] })
}

func removeTracks(tracks, excludedTracks []track) []track {
	return lo.WithoutBy(tracks, track.getURN, lo.Map(excludedTracks, func(item track, _ int) string { return item.URN })...)
}
