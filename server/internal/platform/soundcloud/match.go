package soundcloud

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
)

// matcher decides which tracks and playlists are one release.
type matcher struct {
	query      platform.ReleaseQuery
	artistName string
	// acceptsOtherISRCs finds a move's new version that was delivered under wrong ISRCs.
	acceptsOtherISRCs bool
}

// isSameRecording compares ISRCs when both sides have one, and otherwise titles.
func (matcher matcher) isSameRecording(item track, recording model.Recording) bool {
	isrc := item.getISRC()
	if isrc != "" && isrc == recording.ISRC {
		return true
	}
	if isrc != "" && recording.ISRC != "" && !matcher.acceptsOtherISRCs {
		return false
	}
	return matcher.isSameTitle(item.Title, recording.Title)
}

// isSameTitle accepts the form "Artist - Title", which uploaders often use.
func (matcher matcher) isSameTitle(uploadTitle, title string) bool {
	return titlematch.IsSameTitle(uploadTitle, title) || titlematch.IsSameTitle(uploadTitle, matcher.artistName+" - "+title)
}

func (matcher matcher) matchesPlaylist(list playlist) bool {
	query := matcher.query
	switch {
	case len(list.Tracks) == 0:
		return false
	case query.UPC != "" && list.getUPC() == query.UPC:
		return true
	case matcher.isSameTitle(list.Title, query.Title):
		return len(query.Recordings) == 0 || matcher.hasReleaseTracks(list)
	default:
		return list.TrackCount == len(query.Recordings) && len(list.Tracks) == list.TrackCount && matcher.hasOnlyReleaseISRCs(list.Tracks)
	}
}

// hasReleaseTracks accepts a few other tracks, except under another barcode, which marks a clean or deluxe edition.
func (matcher matcher) hasReleaseTracks(list playlist) bool {
	query := matcher.query
	commonCount := lo.CountBy(query.Recordings, func(recording model.Recording) bool {
		return len(matcher.findIndexes(list.Tracks, recording)) > 0
	})
	hasOtherUPC := list.getUPC() != "" && list.getUPC() != query.UPC
	if hasOtherUPC && commonCount < len(list.Tracks) && !matcher.acceptsOtherISRCs {
		return false
	}
	return titlematch.IsSameTrackList(commonCount, len(list.Tracks), len(query.Recordings))
}

// selectTracks returns one track for every recording, or nil. Where a recording was
// uploaded twice, as a single and on its album, it takes the upload nearest to the others.
func (matcher matcher) selectTracks(tracks []track) []track {
	recordings := matcher.query.Recordings
	if len(recordings) == 0 {
		recordings = []model.Recording{{Title: matcher.query.Title}}
	}
	candidates := make([][]int, len(recordings))
	for index, recording := range recordings {
		if candidates[index] = matcher.findIndexes(tracks, recording); len(candidates[index]) == 0 {
			return nil
		}
	}
	referenceIndex := lo.MinBy(candidates, func(a, b []int) bool { return len(a) < len(b) })[0]
	getDistance := func(index int) int { return max(index-referenceIndex, referenceIndex-index) }

	var selectedIndexes []int
	for _, indexes := range candidates {
		unusedIndexes := lo.Without(indexes, selectedIndexes...)
		if len(unusedIndexes) == 0 {
			return nil
		}
		selectedIndexes = append(selectedIndexes, lo.MinBy(unusedIndexes, func(a, b int) bool { return getDistance(a) < getDistance(b) }))
	}
	return lo.Map(selectedIndexes, func(index, _ int) track { return tracks[index] })
}

// findIndexes returns the tracks that hold recording. An equal ISRC outranks an equal title, which a demo can have too.
func (matcher matcher) findIndexes(tracks []track, recording model.Recording) []int {
	indexes := lo.FilterMap(tracks, func(item track, index int) (int, bool) { return index, matcher.isSameRecording(item, recording) })
	isrcIndexes := lo.Filter(indexes, func(index, _ int) bool { return tracks[index].getISRC() == recording.ISRC })
	return lo.CoalesceSliceOrEmpty(isrcIndexes, indexes)
}

func (matcher matcher) hasOnlyReleaseISRCs(tracks []track) bool {
	return lo.Every(matcher.query.ListISRCs(), lo.Map(tracks, func(item track, _ int) model.ISRC { return item.getISRC() }))
}

func (matcher matcher) getMatchMethod(upc model.UPC, tracks []track) model.MatchMethod {
	switch {
	case upc != "" && upc == matcher.query.UPC:
		return model.MatchedByUPC
	case matcher.hasOnlyReleaseISRCs(tracks):
		return model.MatchedByISRC
	default:
		return model.MatchedByTitle
	}
}
