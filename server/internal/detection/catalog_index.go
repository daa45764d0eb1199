package detection

import (
	"slices"
	"sync"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// catalogIndex answers whether something on a profile is the artist's own: in the
// catalog, on one of its listings as the platform shows them, or claimed by the user.
type catalogIndex struct {
	releases   []model.Release
	upcs       map[model.UPC]bool
	editionIDs map[string]bool
	isrcs      map[model.ISRC]bool
	// getRecordingsByTitle is lazy, because title keys are costly and most scans need none.
	getRecordingsByTitle func() map[string][]model.Recording
}

func newCatalogIndex(releases []model.Release, listings map[string]model.Listing, claims []model.ClaimedRecording) catalogIndex {
	index := catalogIndex{releases: releases, upcs: map[model.UPC]bool{}, editionIDs: map[string]bool{}, isrcs: map[model.ISRC]bool{}}
	var recordings []model.Recording
	for _, claim := range claims {
		recordings = append(recordings, model.Recording{Title: claim.Title, ISRC: claim.ISRC})
	}
	for _, release := range releases {
		index.upcs[release.UPC] = true
		recordings = append(recordings, release.Recordings()...)
		if edition := listings[release.ID].Edition; edition != nil {
			index.editionIDs[edition.ID] = true
			recordings = append(recordings, listEditionRecordings(*edition)...)
		}
	}
	for _, recording := range recordings {
		index.isrcs[recording.ISRC] = true
	}
	index.getRecordingsByTitle = sync.OnceValue(func() map[string][]model.Recording {
		return lo.GroupBy(lo.Uniq(recordings), func(recording model.Recording) string { return titlematch.GetKey(recording.Title) })
	})
	return index
}

func (index catalogIndex) containsEdition(edition model.Edition) bool {
	return index.upcs[edition.UPC] || index.editionIDs[edition.ID]
}

func (index catalogIndex) containsReleaseTitle(title string) bool {
	return slices.ContainsFunc(index.releases, func(release model.Release) bool { return titlematch.IsSameTitle(release.Title, title) })
}

// containsRecording compares ISRCs, and titles where either side has no ISRC.
func (index catalogIndex) containsRecording(recording model.Recording) bool {
	if recording.ISRC != "" && index.isrcs[recording.ISRC] {
		return true
	}
	return slices.ContainsFunc(index.getRecordingsByTitle()[titlematch.GetKey(recording.Title)], func(own model.Recording) bool {
		return recording.ISRC == "" || own.ISRC == ""
	})
}

func listEditionRecordings(edition model.Edition) []model.Recording {
	return lo.Map(edition.Tracks, func(track model.EditionTrack, _ int) model.Recording {
		return model.Recording{Title: track.Title, ISRC: track.ISRC}
	})
}
