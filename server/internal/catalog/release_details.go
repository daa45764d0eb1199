package catalog

import (
	"cmp"
	"slices"
	"time"

	"stillspin.app/server/internal/model"
)

// ReleaseDetails are the validated values of a release.
type ReleaseDetails struct {
	Title string
	// Type is derived from the track count when empty.
	Type          model.ReleaseType
	UPC           model.UPC
	OriginalDate  model.ReleaseDate
	DistributorID *string
	Recordings    []model.Recording
}

// NewRelease returns an unsaved release, which awaits its launch when its date is in the future.
func NewRelease(artistID string, details ReleaseDetails, now time.Time) model.Release {
	return applyDetails(model.Release{ID: model.NewID(), ArtistID: artistID}, details, now)
}

func applyDetails(release model.Release, details ReleaseDetails, now time.Time) model.Release {
	if release.OriginalDate != details.OriginalDate {
		release.OriginalDate = details.OriginalDate
		release.IsAwaitingLaunch = release.IsUpcoming(now)
	}
	release.Title = details.Title
	release.Type = cmp.Or(details.Type, model.InferReleaseType(len(details.Recordings)))
	release.UPC = details.UPC
	release.DistributorID = details.DistributorID
	release.Tracks = BuildTracks(release, details.Recordings)
	return release
}

// BuildTracks returns the release's tracks for recordings. A track whose ISRC or
// title is unchanged keeps its ID, which listings count its misses by.
func BuildTracks(release model.Release, recordings []model.Recording) []model.Track {
	unmatchedTracks := slices.Clone(release.Tracks)
	tracks := make([]model.Track, len(recordings))
	for index, recording := range recordings {
		tracks[index] = model.Track{ID: model.NewID(), ReleaseID: release.ID, Title: recording.Title, ISRC: recording.ISRC, Position: index + 1}
		matchIndex := slices.IndexFunc(unmatchedTracks, func(track model.Track) bool { return track.ISRC != "" && track.ISRC == recording.ISRC })
		if matchIndex < 0 {
			// An album can have two tracks named "Interlude", so a track that matches by ISRC cannot match by title.
			matchIndex = slices.IndexFunc(unmatchedTracks, func(track model.Track) bool {
				return track.Title == recording.Title && !containsISRC(recordings, track.ISRC)
			})
		}
		if matchIndex >= 0 {
			tracks[index].ID = unmatchedTracks[matchIndex].ID
			unmatchedTracks = slices.Delete(unmatchedTracks, matchIndex, matchIndex+1)
		}
	}
	return tracks
}

func containsISRC(recordings []model.Recording, isrc model.ISRC) bool {
	return isrc != "" && slices.ContainsFunc(recordings, func(recording model.Recording) bool { return recording.ISRC == isrc })
}
