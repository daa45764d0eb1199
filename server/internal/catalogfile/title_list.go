package catalogfile

import (
	"strings"

	"stillspin.app/server/internal/model"
)

type listedTitle struct {
	text     string
	location location
	// missingCodes names the identifiers that the row lacks.
	missingCodes string
}

// titleList holds the distinct titles of rows without a UPC, in order of first appearance.
type titleList struct {
	titles   []listedTitle
	isListed map[string]bool
}

func (list *titleList) add(source location, text, missingCodes string) {
	if text == "" || list.isListed[text] {
		return
	}
	text = strings.Clone(text)
	list.isListed[text] = true
	list.titles = append(list.titles, listedTitle{text: text, location: source, missingCodes: missingCodes})
}

// reportUnknown adds a problem for each title that catalog does not contain.
func (list *titleList) reportUnknown(catalog Catalog, problems *problemList) {
	if len(list.titles) == 0 {
		return
	}
	knownTitles := collectTitles(catalog)
	for _, title := range list.titles {
		if !knownTitles[model.NormalizeText(title.text)] {
			problems.add(title.location,
				quoteText(title.text)+" has no "+title.missingCodes+". Add one from your distributor, or import it by link.")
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
