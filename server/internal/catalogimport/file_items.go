package catalogimport

import (
	"fmt"
	"iter"
	"time"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

const (
	// maxItemCount bounds the platform requests of one import.
	maxItemCount = 2000
	// maxOtherArtistItemCount keeps a label's file from being looked up whole for each of its artists.
	maxOtherArtistItemCount = 100
)

// selectFileItems returns the artist's items, followed by the first of other artists. It
// returns a *model.ValidationError for field when the artist has more than maxItemCount.
func selectFileItems(content catalogfile.Catalog, artistName, field string) (items []model.ImportItem, omittedCount int, err error) {
	var otherItems []model.ImportItem
	isOwnByCredit := map[string]bool{"": true}
	for item := range iterateItems(content) {
		if _, isCompared := isOwnByCredit[item.ArtistName]; !isCompared {
			isOwnByCredit[item.ArtistName] = titlematch.CreditsArtist(item.ArtistName, artistName)
		}
		switch {
		case isOwnByCredit[item.ArtistName]:
			items = append(items, item)
		case len(otherItems) < maxOtherArtistItemCount:
			item.Warning = model.WarningOtherArtist
			otherItems = append(otherItems, item)
		default:
			omittedCount++
		}
		if len(items) > maxItemCount {
			return nil, 0, &model.ValidationError{Field: field, Message: "That’s more than 2,000 releases. Import them in smaller parts."}
		}
	}
	return append(items, otherItems...), omittedCount, nil
}

// removeImplausibleDates returns a row error for each date that it removes.
func removeImplausibleDates(items []model.ImportItem, now time.Time) (rowErrors []string) {
	for index, item := range items {
		if item.OriginalDate != "" && !catalog.IsPlausibleDate(item.OriginalDate, now) {
			rowErrors = append(rowErrors, fmt.Sprintf("Row %d: The year in %s doesn’t look right, so we left that date out.", item.RowNumber, item.OriginalDate))
			items[index].OriginalDate = ""
		}
	}
	return rowErrors
}

// iterateItems builds no slice, because a file can have 100 times the items that an import takes.
func iterateItems(content catalogfile.Catalog) iter.Seq[model.ImportItem] {
	return func(yield func(model.ImportItem) bool) {
		for _, release := range content.Releases {
			if !yield(convertFileRelease(release)) {
				return
			}
		}
		for _, recording := range content.RecordingsWithoutUPC {
			if !yield(convertFileRecording(recording)) {
				return
			}
		}
	}
}

func convertFileRelease(release catalogfile.Release) model.ImportItem {
	return model.ImportItem{
		RowNumber:    release.Row,
		UPC:          release.UPC,
		Title:        release.Title,
		ArtistName:   release.ArtistName,
		Type:         release.Type,
		OriginalDate: release.OriginalDate,
		Tracks:       release.Tracks,
	}
}

func convertFileRecording(recording catalogfile.Recording) model.ImportItem {
	return model.ImportItem{
		RowNumber:  recording.Row,
		Title:      recording.ReleaseTitle,
		ArtistName: recording.ArtistName,
		Tracks:     []model.Recording{recording.Recording},
	}
}
