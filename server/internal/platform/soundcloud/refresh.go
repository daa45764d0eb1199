package soundcloud

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/trackedition"
)

// refreshEdition returns the current state of the stored edition. It returns nil
// when there is none, or when neither its tracks nor its playlist's remain.
func (observer *observer) refreshEdition(ctx context.Context, query platform.ReleaseQuery) (*model.Edition, error) {
	stored := lo.FromPtr(query.StoredEdition)
	tracks, removedTracks, err := observer.recheckTracks(ctx, stored.Tracks)
	if err != nil {
		return nil, err
	}
	list, _ := observer.content.findPlaylist(stored.ID)
	tracks = append(tracks, lo.WithoutBy(list.Tracks, track.getURN, trackedition.ListTrackIDs(stored)...)...)
	if len(tracks) == 0 {
		return nil, nil
	}

	tracks, removedTracks = observer.replaceRemovedTracks(query, tracks, removedTracks)
	edition := observer.buildEdition(tracks, stored)
	edition.Tracks = append(edition.Tracks, removedTracks...)
	edition.TrackCount = max(edition.TrackCount, len(edition.Tracks))
	return &edition, nil
}

// recheckTracks counts a track as removed only when the complete profile lacks it and its own URN gives 404.
func (observer *observer) recheckTracks(
	ctx context.Context, storedTracks []model.EditionTrack,
) (tracks []track, removedTracks []model.EditionTrack, err error) {
	for _, storedTrack := range storedTracks {
		item, exists := observer.content.tracksByURN[storedTrack.ID]
		if !exists {
			if item, exists, err = observer.client.findTrack(ctx, storedTrack.ID); err != nil {
				return nil, nil, err
			}
		}
		if exists {
			tracks = append(tracks, item)
			continue
		}
		storedTrack.Playability = model.Unplayable
		removedTracks = append(removedTracks, storedTrack)
	}
	return tracks, removedTracks, nil
}

// replaceRemovedTracks adds new uploads of removedTracks to tracks, and returns those that have none.
func (observer *observer) replaceRemovedTracks(
	query platform.ReleaseQuery, tracks []track, removedTracks []model.EditionTrack,
) ([]track, []model.EditionTrack) {
	releaseMatcher := matcher{query: query, artistName: observer.request.ArtistName}
	var unreplacedTracks []model.EditionTrack
	for _, removedTrack := range removedTracks {
		uploads := slices.Concat(tracks, observer.listUnassignedTracks(query))
		candidates := lo.WithoutBy(uploads, track.getURN, trackedition.ListTrackIDs(*query.StoredEdition)...)
		replacement, isFound := lo.Find(candidates, func(item track) bool {
			return releaseMatcher.isSameRecording(item, model.Recording{Title: removedTrack.Title, ISRC: removedTrack.ISRC})
		})
		if isFound {
			tracks = append(tracks, replacement)
		} else {
			unreplacedTracks = append(unreplacedTracks, removedTrack)
		}
	}
	return lo.UniqBy(tracks, track.getURN), unreplacedTracks
}
