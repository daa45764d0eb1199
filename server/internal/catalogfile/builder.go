package catalogfile

import (
	"cmp"

	"stillspin.app/server/internal/model"
)

// The limits bound memory, which grows with distinct releases and tracks, not with rows.
const (
	maxReleaseCount = 60_000
	maxTrackCount   = 300_000
	maxTextBytes    = 20 << 20
)

// recordingDraft merges the entries that have one ISRC and no UPC, which another row can still supply.
type recordingDraft struct {
	Recording
	hasInvalidUPC bool
}

// catalogBuilder merges entries into releases as they are read.
type catalogBuilder struct {
	releases         []*releaseDraft
	releasesByUPC    map[model.UPC]*releaseDraft
	recordings       []*recordingDraft
	recordingsByISRC map[model.ISRC]*recordingDraft
	titlesWithoutUPC titleList
	problems         problemList

	// trackCount includes the recordings.
	trackCount int
	// textByteCount is the length of the titles and names on the rows that added a release or a track.
	textByteCount int
}

func newCatalogBuilder() *catalogBuilder {
	return &catalogBuilder{
		releasesByUPC:    map[model.UPC]*releaseDraft{},
		recordingsByISRC: map[model.ISRC]*recordingDraft{},
		titlesWithoutUPC: titleList{isListed: map[string]bool{}},
	}
}

func (builder *catalogBuilder) add(item entry) error {
	for _, text := range item.problems {
		builder.problems.add(item.location, text)
	}
	previousItemCount := builder.countReleases() + builder.trackCount
	isBookkeeping := item.isSale && item.artistName == ""
	switch {
	case item.upc != "":
		builder.addToRelease(item)
	case item.isrc != "":
		builder.addToRecording(item)
	case !isBookkeeping && len(item.problems) == 0:
		builder.titlesWithoutUPC.add(item.location, cmp.Or(item.trackTitle, item.releaseTitle), "UPC or ISRC")
	}
	if builder.countReleases()+builder.trackCount > previousItemCount {
		builder.textByteCount += len(item.releaseTitle) + len(item.trackTitle) + len(item.artistName)
	}
	return builder.checkLimits()
}

func (builder *catalogBuilder) countReleases() int {
	return len(builder.releases) + len(builder.titlesWithoutUPC.titles)
}

func (builder *catalogBuilder) checkLimits() error {
	if builder.countReleases() > maxReleaseCount || builder.trackCount > maxTrackCount {
		return errTooManyItems
	}
	if builder.textByteCount > maxTextBytes {
		return errTooMuchText
	}
	return nil
}

func (builder *catalogBuilder) addToRelease(item entry) {
	draft := builder.releasesByUPC[item.upc]
	if draft == nil {
		draft = &releaseDraft{release: Release{UPC: item.upc, Row: item.location.rowNumber}}
		builder.releasesByUPC[item.upc] = draft
		builder.releases = append(builder.releases, draft)
	}
	previousTrackCount := len(draft.tracks)
	draft.merge(item)
	builder.trackCount += len(draft.tracks) - previousTrackCount
}

func (builder *catalogBuilder) addToRecording(item entry) {
	draft := builder.recordingsByISRC[item.isrc]
	if draft == nil {
		draft = &recordingDraft{}
		draft.ISRC, draft.Row = item.isrc, item.location.rowNumber
		builder.recordingsByISRC[item.isrc] = draft
		builder.recordings = append(builder.recordings, draft)
		builder.trackCount++
	}
	fillText(&draft.Title, item.trackTitle)
	fillText(&draft.ArtistName, item.artistName)
	fillText(&draft.ReleaseTitle, item.releaseTitle)
	if len(item.problems) > 0 {
		draft.hasInvalidUPC = true
	} else {
		builder.titlesWithoutUPC.add(item.location, item.releaseTitle, "UPC")
	}
}

func (builder *catalogBuilder) build() (Catalog, error) {
	catalog := Catalog{Releases: make([]Release, 0, len(builder.releases)), RecordingsWithoutUPC: builder.matchRecordings()}
	for _, draft := range builder.releases {
		release, err := draft.build(&builder.problems)
		if err != nil {
			return Catalog{}, err
		}
		catalog.Releases = append(catalog.Releases, release)
	}
	builder.titlesWithoutUPC.reportUnknown(catalog, &builder.problems)
	catalog.Errors = builder.problems.formatErrors(location.String)
	if len(catalog.Releases)+len(catalog.RecordingsWithoutUPC)+len(catalog.Errors) == 0 {
		return Catalog{}, errNoReleases
	}
	return catalog, nil
}

// matchRecordings merges each recording into the release that has its ISRC, and returns those on no release.
func (builder *catalogBuilder) matchRecordings() []Recording {
	releasesByISRC := map[model.ISRC][]*releaseDraft{}
	for _, release := range builder.releases {
		for _, track := range release.tracks {
			if builder.recordingsByISRC[track.ISRC] != nil {
				releasesByISRC[track.ISRC] = append(releasesByISRC[track.ISRC], release)
			}
		}
	}
	// No row follows, and the result needs the memory.
	builder.recordingsByISRC = nil
	unmatched := make([]Recording, 0, len(builder.recordings)-len(releasesByISRC))
	for _, draft := range builder.recordings {
		releases := releasesByISRC[draft.ISRC]
		if len(releases) == 0 {
			unmatched = append(unmatched, draft.Recording)
		}
		// One recording can be on a single and an album, which must not take each other's title.
		if len(releases) == 1 && !draft.hasInvalidUPC && releases[0].acceptsTitle(draft.ReleaseTitle) {
			releases[0].mergeRecording(draft.Recording)
		}
	}
	return unmatched
}
