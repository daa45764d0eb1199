package catalogfile

import (
	"cmp"
	"slices"
	"strings"
	"sync"

	"stillspin.app/server/internal/model"
)

// maxItemCount bounds memory, which grows with distinct releases and tracks, not with rows.
const maxItemCount = 350_000

type pendingKey struct {
	isrc  model.ISRC
	title string
}

// catalogBuilder merges entries into releases as they are read.
type catalogBuilder struct {
	releases      []*releaseDraft
	releasesByUPC map[model.UPC]*releaseDraft
	trackCount    int
	// pendingEntries have no UPC, which a later row can still supply.
	pendingEntries []*entry
	pendingKeys    map[pendingKey]bool
	problems       problemList
}

func newCatalogBuilder() *catalogBuilder {
	return &catalogBuilder{releasesByUPC: map[model.UPC]*releaseDraft{}, pendingKeys: map[pendingKey]bool{}}
}

func (builder *catalogBuilder) add(item entry) error {
	for _, text := range item.problems {
		builder.problems.add(item.location, text)
	}
	isBookkeeping := item.isSale && item.artistName == ""
	title := cmp.Or(item.trackTitle, item.releaseTitle)
	switch {
	case item.upc != "":
		builder.addToRelease(item)
	case item.isrc != "":
		builder.addPending(pendingKey{item.isrc, item.releaseTitle}, item)
	case title != "" && !isBookkeeping && len(item.problems) == 0:
		builder.addPending(pendingKey{title: title}, item)
	}
	if len(builder.releases)+builder.trackCount+len(builder.pendingEntries) > maxItemCount {
		return errTooManyItems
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

// addPending copies the values that it keeps, which would otherwise keep their whole row in memory.
func (builder *catalogBuilder) addPending(key pendingKey, item entry) {
	if builder.pendingKeys[key] {
		return
	}
	builder.pendingKeys[pendingKey{key.isrc, strings.Clone(key.title)}] = true
	item.releaseTitle, item.trackTitle = strings.Clone(item.releaseTitle), strings.Clone(item.trackTitle)
	item.artistName, item.problems = strings.Clone(item.artistName), slices.Clone(item.problems)
	builder.pendingEntries = append(builder.pendingEntries, new(item))
}

func (builder *catalogBuilder) build() (Catalog, error) {
	// No row follows, and the catalog needs the memory.
	builder.pendingKeys = nil
	catalog := Catalog{Releases: make([]Release, 0, len(builder.releases)), RecordingsWithoutUPC: builder.matchPendingISRCs()}
	for _, draft := range builder.releases {
		release, err := draft.build(&builder.problems)
		if err != nil {
			return Catalog{}, err
		}
		catalog.Releases = append(catalog.Releases, release)
	}
	builder.reportUnidentified(catalog)
	catalog.Errors = builder.problems.formatErrors(location.String)
	if len(catalog.Releases)+len(catalog.RecordingsWithoutUPC)+len(catalog.Errors) == 0 {
		return Catalog{}, errNoReleases
	}
	return catalog, nil
}

// matchPendingISRCs merges each pending entry into the release that has its ISRC, and
// returns the recordings that are on no release.
func (builder *catalogBuilder) matchPendingISRCs() []Recording {
	recordings := make([]Recording, 0, len(builder.pendingEntries))
	getReleasesByISRC := sync.OnceValue(builder.indexReleasesByISRC)
	isRecorded := map[model.ISRC]bool{}
	for _, item := range builder.pendingEntries {
		if item.isrc == "" || isRecorded[item.isrc] {
			continue
		}
		drafts := getReleasesByISRC()[item.isrc]
		if len(drafts) == 0 {
			recordings, isRecorded[item.isrc] = append(recordings, newRecording(item)), true
		}
		// One recording can be on a single and an album, which must not take each other's title or date.
		if len(drafts) == 1 && len(item.problems) == 0 && drafts[0].acceptsTitle(item.releaseTitle) {
			drafts[0].merge(*item)
		}
	}
	return recordings
}

func (builder *catalogBuilder) indexReleasesByISRC() map[model.ISRC][]*releaseDraft {
	releasesByISRC := map[model.ISRC][]*releaseDraft{}
	for _, draft := range builder.releases {
		for _, track := range draft.tracks {
			releasesByISRC[track.ISRC] = append(releasesByISRC[track.ISRC], draft)
		}
	}
	return releasesByISRC
}

func newRecording(item *entry) Recording {
	return Recording{
		Recording:    model.Recording{Title: cleanText(item.trackTitle), ISRC: item.isrc},
		ArtistName:   cleanText(item.artistName),
		ReleaseTitle: cleanText(item.releaseTitle),
		Row:          item.location.rowNumber,
	}
}

// reportUnidentified adds a problem for each pending title that catalog does not contain.
func (builder *catalogBuilder) reportUnidentified(catalog Catalog) {
	getKnownTitles := sync.OnceValue(func() map[string]bool { return collectTitles(catalog) })
	for _, item := range builder.pendingEntries {
		title, missingCodes := item.releaseTitle, "UPC"
		if item.isrc == "" {
			title, missingCodes = cmp.Or(item.trackTitle, item.releaseTitle), "UPC or ISRC"
		}
		if title != "" && len(item.problems) == 0 && !getKnownTitles()[model.NormalizeText(title)] {
			builder.problems.add(item.location,
				quoteText(title)+" has no "+missingCodes+". Add one from your distributor, or import it by link.")
		}
	}
}

func collectTitles(catalog Catalog) map[string]bool {
	titles := map[string]bool{}
	for _, release := range catalog.Releases {
		titles[model.NormalizeText(release.Title)] = true
		for _, track := range release.Tracks {
			titles[model.NormalizeText(track.Title)] = true
		}
	}
	for _, recording := range catalog.RecordingsWithoutUPC {
		titles[model.NormalizeText(recording.Title)] = true
		titles[model.NormalizeText(recording.ReleaseTitle)] = true
	}
	return titles
}
