package catalogfile

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// maxDateCount is enough distinct values to detect that a release's rows disagree.
const maxDateCount = 8

type trackDraft struct {
	model.Recording
	discNumber  int
	trackNumber int
}

// releaseDraft merges the entries of one UPC. The first value of each field wins.
type releaseDraft struct {
	release Release
	tracks  []*trackDraft
	// tracksByKey is keyed by ISRC, or by title for a track without one.
	tracksByKey   map[string]*trackDraft
	originalDates []*dateCell
	releaseDates  []*dateCell
}

func (draft *releaseDraft) merge(item entry) {
	fillText(&draft.release.Title, item.releaseTitle)
	fillText(&draft.release.ArtistName, item.artistName)
	draft.release.Type = cmp.Or(draft.release.Type, item.releaseType)
	draft.originalDates = appendDistinctDate(draft.originalDates, item.originalDate)
	draft.releaseDates = appendDistinctDate(draft.releaseDates, item.releaseDate)
	switch {
	case item.isrc != "":
		draft.mergeTrack(string(item.isrc), item)
	case item.trackTitle != "":
		draft.mergeTrack(cleanText(item.trackTitle), item)
	}
}

// mergeRecording completes the release from a recording that is one of its tracks.
func (draft *releaseDraft) mergeRecording(recording Recording) {
	fillText(&draft.release.Title, recording.ReleaseTitle)
	fillText(&draft.release.ArtistName, recording.ArtistName)
	fillText(&draft.tracksByKey[string(recording.ISRC)].Title, recording.Title)
}

func (draft *releaseDraft) mergeTrack(key string, item entry) {
	if draft.tracksByKey == nil {
		draft.tracksByKey = map[string]*trackDraft{}
	}
	track := draft.tracksByKey[key]
	if track == nil {
		track = &trackDraft{model.Recording{ISRC: item.isrc}, max(item.discNumber, 1), item.trackNumber}
		draft.tracksByKey[key] = track
		draft.tracks = append(draft.tracks, track)
	}
	fillText(&track.Title, item.trackTitle)
}

func (draft *releaseDraft) acceptsTitle(title string) bool {
	return title == "" || draft.release.Title == "" || model.IsSameText(title, draft.release.Title)
}

func (draft *releaseDraft) build(problems *problemList) (Release, error) {
	dates := draft.originalDates
	if len(dates) == 0 {
		dates = draft.releaseDates
	}
	date, err := resolveDates(dates, problems)
	if err != nil {
		return Release{}, err
	}
	release := draft.release
	release.OriginalDate = date
	release.Tracks = draft.buildTracks()
	return release, nil
}

// buildTracks orders tracks by number when all have one, and drops a track without
// an ISRC that repeats the title of a track with one.
func (draft *releaseDraft) buildTracks() []model.Recording {
	if lo.EveryBy(draft.tracks, func(track *trackDraft) bool { return track.trackNumber > 0 }) {
		slices.SortStableFunc(draft.tracks, func(a, b *trackDraft) int {
			return cmp.Or(cmp.Compare(a.discNumber, b.discNumber), cmp.Compare(a.trackNumber, b.trackNumber))
		})
	}
	identifiedTitles := map[string]bool{}
	for _, track := range draft.tracks {
		if track.ISRC != "" {
			identifiedTitles[track.Title] = true
		}
	}
	return lo.FilterMap(draft.tracks, func(track *trackDraft, _ int) (model.Recording, bool) {
		return track.Recording, track.ISRC != "" || (track.Title != "" && !identifiedTitles[track.Title])
	})
}

func appendDistinctDate(cells []*dateCell, cell *dateCell) []*dateCell {
	isSameDate := func(other *dateCell) bool { return other.dateReadings == cell.dateReadings }
	if cell == nil || len(cells) == maxDateCount || slices.ContainsFunc(cells, isSameDate) {
		return cells
	}
	return append(cells, cell)
}

// resolveDates returns the date that cells agree on. A wrong date would end up in a
// move kit, so a disagreement gives no date.
func resolveDates(cells []*dateCell, problems *problemList) (model.ReleaseDate, error) {
	var agreedDate model.ReleaseDate
	for _, cell := range cells {
		date, err := cell.resolve()
		if err != nil {
			return "", err
		}
		if date == "" {
			problems.add(cell.location, describeCell(cell.text, cell.column.name, "isn’t a date. Write it as YYYY-MM-DD."))
		}
		if !date.Matches(agreedDate) {
			problems.add(cell.location, describeCell(cell.text, cell.column.name, fmt.Sprintf(
				"differs from %s on another row of this release. Use the release’s date on all of its rows.", agreedDate)))
			return "", nil
		}
		// Of two matching dates, the more precise one sorts last.
		agreedDate = max(agreedDate, date)
	}
	return agreedDate, nil
}
