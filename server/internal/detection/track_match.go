package detection

import (
	"slices"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

type trackPredicate func(model.Track, model.EditionTrack) bool

// matchTracks returns the track that shows each catalog track in an edition of the
// release, keyed by the catalog track's ID.
func matchTracks(tracks []model.Track, edition model.Edition) map[string]model.EditionTrack {
	// With equal track counts, the tracks that were renamed or recoded pair up in order.
	hasSameTrackCount := func(model.Track, model.EditionTrack) bool {
		return len(tracks) == len(edition.Tracks) && len(tracks) == edition.TrackCount
	}
	return pairTracks(tracks, edition.Tracks, hasSameISRC, hasSameTitle, hasSameTrackCount)
}

// pairTracks applies predicates in order and uses each edition track once.
func pairTracks(tracks []model.Track, editionTracks []model.EditionTrack, predicates ...trackPredicate) map[string]model.EditionTrack {
	pairs := make(map[string]model.EditionTrack, len(tracks))
	unpairedTracks := slices.Clone(editionTracks)
	for _, isMatch := range predicates {
		for _, track := range tracks {
			if _, isPaired := pairs[track.ID]; isPaired {
				continue
			}
			index := slices.IndexFunc(unpairedTracks, func(editionTrack model.EditionTrack) bool { return isMatch(track, editionTrack) })
			if index >= 0 {
				pairs[track.ID] = unpairedTracks[index]
				unpairedTracks = slices.Delete(unpairedTracks, index, index+1)
			}
		}
	}
	return pairs
}

func hasSameISRC(track model.Track, editionTrack model.EditionTrack) bool {
	return track.ISRC != "" && track.ISRC == editionTrack.ISRC
}

func hasSameTitle(track model.Track, editionTrack model.EditionTrack) bool {
	return titlematch.IsSameTitle(track.Title, editionTrack.Title)
}
