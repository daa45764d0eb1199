package catalogfile

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"

	"stillspin.app/server/internal/model"
)

type itemKind int

const (
	kindUnknown itemKind = iota
	kindRelease
	kindTrack
)

var (
	itemKinds = map[string]itemKind{
		"album": kindRelease, "ep": kindRelease, "release": kindRelease,
		"song": kindTrack, "track": kindTrack, "single": kindTrack,
	}
	releaseTypes = map[string]model.ReleaseType{
		"single": model.ReleaseSingle, "ep": model.ReleaseEP, "album": model.ReleaseAlbum, "lp": model.ReleaseAlbum,
	}
	// Stores show these versions without a suffix.
	defaultVersionKeys = []string{"", "original", "originalmix", "originalversion"}
)

// row gives access to the cells of one table row by field.
type row struct {
	header   *header
	cells    []string
	location location
}

// entry is what one row says about a release, a track or both. Its strings share
// memory with the whole file, so cleanText copies those that are kept.
type entry struct {
	identifiers
	location     location
	releaseTitle string
	trackTitle   string
	artistName   string
	releaseType  model.ReleaseType
	originalDate *dateCell
	releaseDate  *dateCell
	discNumber   int
	trackNumber  int
	isSale       bool
}

func (current row) readEntry(codes identifiers, uses1904Epoch bool) entry {
	result := entry{
		identifiers:  codes,
		location:     current.location,
		artistName:   current.getText(fieldArtist),
		originalDate: current.readDate(fieldOriginalDate, uses1904Epoch),
		releaseDate:  current.readDate(fieldReleaseDate, uses1904Epoch),
		discNumber:   current.getNumber(fieldDiscNumber),
		trackNumber:  current.getNumber(fieldTrackNumber),
		isSale:       current.header.isSalesReport,
	}
	releaseTitle, trackTitle := current.readTitles()
	result.releaseTitle = appendVersion(releaseTitle, current.getText(fieldReleaseVersion))
	result.trackTitle = appendVersion(trackTitle, current.getText(fieldTrackVersion))
	// In a sales report, "Album" is the unit sold, which can also be an EP.
	if !result.isSale {
		result.releaseType = releaseTypes[toKey(current.getText(fieldReleaseType))]
	}
	return result
}

func (current row) readTitles() (releaseTitle, trackTitle string) {
	releaseTitle, trackTitle = current.getText(fieldReleaseTitle), current.getText(fieldTrackTitle)
	itemTitle := current.getText(fieldItemTitle)
	if itemTitle == "" || current.getNumber(fieldTrack) == 0 {
		trackTitle = cmp.Or(trackTitle, current.getText(fieldTrack))
	}
	kind := current.getKind()
	impliesTrack := releaseTitle != "" || current.getText(fieldISRC) != "" || current.getText(fieldTrackNumber) != ""
	if kind == kindTrack || (kind == kindUnknown && trackTitle == "" && impliesTrack) {
		return releaseTitle, cmp.Or(trackTitle, itemTitle)
	}
	return cmp.Or(releaseTitle, itemTitle), trackTitle
}

func (current row) readDate(field field, uses1904Epoch bool) *dateCell {
	for _, column := range current.header.columns[field] {
		if text := current.getCell(column); !isPlaceholder(text) {
			return column.dates.parseCell(text, current.location, uses1904Epoch)
		}
	}
	return nil
}

func (current row) hasTitle() bool {
	releaseTitle, trackTitle := current.readTitles()
	return releaseTitle != "" || trackTitle != ""
}

func (current row) isOtherItem() bool {
	return current.header.listsOtherItems && current.getKind() == kindUnknown
}

func (current row) getKind() itemKind {
	return itemKinds[toKey(current.getText(fieldItemKind))]
}

// getText returns the first value in the columns of field.
func (current row) getText(field field) string {
	for _, column := range current.header.columns[field] {
		if text := current.getCell(column); text != "" {
			return text
		}
	}
	return ""
}

// getNumber returns 0 unless field holds a track or disc number. A spreadsheet can save 2 as "2,00" or "2.00E+00".
func (current row) getNumber(field field) int {
	text := current.getText(field)
	if text == "" {
		return 0
	}
	number, err := strconv.ParseFloat(strings.Replace(removeTextMarkers(text), ",", ".", 1), 64)
	if err != nil || number != math.Trunc(number) || math.Abs(number) > maxTrackCount {
		return 0
	}
	return int(number)
}

func (current row) getCell(column column) string {
	if column.index >= len(current.cells) {
		return ""
	}
	text := strings.TrimFunc(current.cells[column.index], isInvisible)
	// Other placeholders, such as "None", can be real titles.
	if text == "N/A" || text == "#N/A" {
		return ""
	}
	return text
}

func appendVersion(title, version string) string {
	if title == "" || slices.Contains(defaultVersionKeys, toKey(version)) {
		return title
	}
	lowerTitle, lowerVersion := strings.ToLower(title), strings.ToLower(version)
	for _, suffix := range []string{"(" + lowerVersion + ")", "[" + lowerVersion + "]", "- " + lowerVersion} {
		if strings.HasSuffix(lowerTitle, suffix) {
			return title
		}
	}
	return title + " (" + version + ")"
}
