package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// applyTracks applies the two-miss rule to each track of a live edition and returns the streaks.
// A track that leaves the track list is a change of the track count instead.
func (evaluator *evaluator) applyTracks(release model.Release, previous model.Listing, edition model.Edition) []model.TrackMiss {
	editionTracks := matchTracks(release.Tracks, edition)
	var misses []model.TrackMiss
	for _, track := range release.Tracks {
		editionTrack, isListed := editionTracks[track.ID]
		miss, hasMiss := findTrackMiss(previous.TrackMisses, track.ID)
		switch editionTrack.Playability {
		case model.Unplayable, model.BlockedInMarket:
			if !hasMiss {
				miss = newTrackMiss(release, previous, track.ID)
			}
			if miss.LastPlayableAt != nil {
				miss.MissStreak = evaluator.countMiss(miss.MissStreak)
			}
			misses = append(misses, miss)
		case model.PlayabilityUnknown:
			if hasMiss && (isListed || miss.IsConfirmed()) {
				misses = append(misses, miss)
			}
		case model.Playable, model.PlaybackRestricted:
		}
	}

	takenDownTracks := listTakenDownTracks(release, misses)
	evaluator.addTrackEvents(previous, listTakenDownTracks(release, previous.TrackMisses), takenDownTracks)
	alert := newListingAlert(model.KindTrackUnplayable, previous)
	alert.Evidence = withRecordings(model.Evidence{URL: edition.URL}, listRecordings(takenDownTracks))
	if len(takenDownTracks) == 0 {
		evaluator.findings.addEnded(alert)
		return misses
	}
	firstMiss, _ := findTrackMiss(misses, takenDownTracks[0].ID)
	alert.Evidence.LastSeenAt, alert.Evidence.FirstMissedAt = firstMiss.LastPlayableAt, firstMiss.FirstMissedAt
	isBlocked := func(track model.Track) bool { return editionTracks[track.ID].Playability == model.BlockedInMarket }
	if lo.EveryBy(takenDownTracks, isBlocked) {
		alert.Evidence.Market = evaluator.state.Artist.Market
	}
	evaluator.findings.addPresent(alert)
	return misses
}

func newTrackMiss(release model.Release, previous model.Listing, trackID string) model.TrackMiss {
	miss := model.TrackMiss{TrackID: trackID}
	previousTrack, wasListed := matchTracks(release.Tracks, lo.FromPtr(previous.Edition))[trackID]
	if wasListed && previousTrack.Playability != model.Unplayable && previousTrack.Playability != model.BlockedInMarket {
		miss.LastPlayableAt = previous.LastSeenAt
	}
	return miss
}

func (evaluator *evaluator) addTrackEvents(listing model.Listing, previousTakedowns, takedowns []model.Track) {
	returnedTracks, removedTracks := lo.Difference(previousTakedowns, takedowns)
	if len(removedTracks) > 0 {
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventTrackUnplayable, Recordings: listRecordings(removedTracks)})
	}
	if len(returnedTracks) > 0 {
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventTrackBack, Recordings: listRecordings(returnedTracks)})
	}
}

func findTrackMiss(misses []model.TrackMiss, trackID string) (model.TrackMiss, bool) {
	return lo.Find(misses, func(miss model.TrackMiss) bool { return miss.TrackID == trackID })
}

func listTakenDownTracks(release model.Release, misses []model.TrackMiss) []model.Track {
	return lo.Filter(release.Tracks, func(track model.Track, _ int) bool {
		miss, _ := findTrackMiss(misses, track.ID)
		return miss.IsConfirmed()
	})
}

func listRecordings(tracks []model.Track) []model.Recording {
	return model.Release{Tracks: tracks}.Recordings()
}
