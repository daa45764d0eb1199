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
	tracks, goneTracks, err := observer.recheckTracks(ctx, stored.Tracks)
	if err != nil {
		return nil, err
	}
	list, _ := observer.content.findPlaylist(stored.ID)
	tracks = append(tracks, lo.WithoutBy(list.Tracks, track.getURN, trackedition.ListTrackIDs(stored)...)...)
	if len(tracks) == 0 {
		return nil, nil
	}

	tracks, goneTracks = observer.replaceGoneTracks(query, tracks, goneTracks)
	edition := observer.buildEdition(tracks, stored)
	edition.Tracks = append(edition.Tracks, goneTracks...)
	edition.TrackCount = max(edition.TrackCount, len(edition.Tracks))
	return &edition, nil
}

// recheckTracks counts a track as gone only when the complete profile lacks it and its own URN gives 404.
func (observer *observer) recheckTracks(ctx context.Context, storedTracks []model.EditionTrack) (tracks []track, goneTracks []model.EditionTrack, err error) {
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
		goneTracks = append(goneTracks, storedTrack)
	}
	return tracks, goneTracks, nil
}

// replaceGoneTracks adds new uploads of goneTracks to tracks, and returns those that have none.
func (observer *observer) replaceGoneTracks(query platform.ReleaseQuery, tracks []track, goneTracks []model.EditionTrack) ([]track, []model.EditionTrack) {
	releaseMatcher := matcher{query: query, artistName: observer.request.ArtistName}
	var unreplacedTracks []model.EditionTrack
	for _, goneTrack := range goneTracks {
		candidates := lo.WithoutBy(slices.Concat(tracks, observer.listUnassignedTracks(query)), track.getURN, trackedition.ListTrackIDs(*query.StoredEdition)...)
		replacement, isFound := lo.Find(candidates, func(item track) bool {
			return releaseMatcher.isSameRecording(item, model.Recording{Title: goneTrack.Title, ISRC: goneTrack.ISRC})
		})
		if isFound {
			tracks = append(tracks, replacement)
		} else {
			unreplacedTracks = append(unreplacedTracks, goneTrack)
		}
	}
	return lo.UniqBy(tracks, track.getURN), unreplacedTracks
}
