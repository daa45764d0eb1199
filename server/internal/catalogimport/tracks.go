package catalogimport

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// mergeTracks returns tracks with their empty fields filled from otherTracks,
// followed by the otherTracks that match none of them.
func mergeTracks(tracks, otherTracks []model.Recording) []model.Recording {
	merged := slices.Clone(tracks)
	otherISRCs := listISRCs(otherTracks)
	// Each track matches by title at most once, and not if it matches by ISRC: an album can have two named "Interlude".
	unmatchedTitles := make([]string, len(tracks))
	for index, track := range tracks {
		if !slices.Contains(otherISRCs, track.ISRC) {
			unmatchedTitles[index] = track.Title
		}
	}
	for _, other := range otherTracks {
		index := slices.IndexFunc(tracks, func(track model.Recording) bool { return track.ISRC != "" && track.ISRC == other.ISRC })
		if index < 0 {
			index = slices.IndexFunc(unmatchedTitles, func(title string) bool { return title != "" && titlematch.IsSameTitle(title, other.Title) })
		}
		if index < 0 {
			merged = append(merged, other)
			continue
		}
		unmatchedTitles[index] = ""
		merged[index].Title = cmp.Or(merged[index].Title, other.Title)
		merged[index].ISRC = cmp.Or(merged[index].ISRC, other.ISRC)
	}
	return merged
}

func listISRCs(tracks []model.Recording) []model.ISRC {
	return lo.FilterMap(tracks, func(track model.Recording, _ int) (model.ISRC, bool) { return track.ISRC, track.ISRC != "" })
}
