package catalogfile

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
)

type field int

const (
	fieldUPC field = iota
	fieldISRC
	// fieldAssignedISRC holds an ISRC on some rows and an internal ID on others.
	fieldAssignedISRC
	fieldReleaseTitle
	fieldReleaseVersion
	fieldReleaseType
	fieldTrackTitle
	fieldTrackVersion
	// fieldTrack holds a track's title or its number.
	fieldTrack
	// fieldItemTitle names a release or a track, depending on the row.
	fieldItemTitle
	fieldItemKind
	fieldArtist
	fieldOriginalDate
	fieldReleaseDate
	fieldDiscNumber
	fieldTrackNumber
	fieldCount
)

// columnKeys lists each field's column names in order of preference. No other column is read.
var columnKeys = [fieldCount][]string{
	fieldUPC: {"optionalupc", "upc", "upccode", "albumupc", "releaseupc", "displayupc", "digitalupc", "upcean", "eanupc",
		"upcbarcode", "barcodeupc", "barcode", "ean", "eancode", "ean13", "albumean", "gtin"},
	fieldISRC:           {"optionalisrc", "isrc", "isrccode", "trackisrc"},
	fieldAssignedISRC:   {"tcsongid"},
	fieldReleaseTitle:   {"releasetitle", "releasename", "albumtitle", "albumname", "producttitle", "release", "album"},
	fieldReleaseVersion: {"releaseversion", "albumversion"},
	fieldReleaseType:    {"releasetype", "albumtype", "producttype", "type", "format"},
	fieldTrackTitle:     {"tracktitle", "trackname", "songtitle", "songname", "song"},
	fieldTrackVersion:   {"trackversion", "mixversion", "mixtitleversion", "mixname", "version"},
	fieldTrack:          {"track"},
	fieldItemTitle:      {"title", "itemname"},
	fieldItemKind:       {"songalbum", "sourcetype", "itemtype"},
	fieldArtist: {"releaseartist", "releaseartists", "albumartist", "albumartists", "primaryartist", "primaryartists",
		"mainartist", "artist", "artists", "artistname", "trackartist", "trackartists"},
	fieldOriginalDate: {"originalreleasedate", "originaldate"},
	fieldReleaseDate:  {"releasedate", "albumreleasedate", "digitalreleasedate", "released", "releaseyear"},
	fieldDiscNumber:   {"discnumber", "discno", "disc", "cdnumber"},
	fieldTrackNumber:  {"tracknumber", "trackno", "trackposition"},
}

var (
	identifierKeys  = slices.Concat(columnKeys[fieldUPC], columnKeys[fieldISRC])
	salesReportKeys = []string{"quantity", "unitssold", "salesperiod", "salemonth", "reportingperiod", "paymentdate"}
	knownKeys       = lo.Keyify(append(slices.Concat(columnKeys[:]...), salesReportKeys...))

	headerHintPattern = regexp.MustCompile(`[(\[\n*:]| - |\b(mm|dd|yyyy)\b`)
)

type column struct {
	index int
	name  string
	// dates is nil unless the column holds dates.
	dates *dateColumn
}

// header maps fields to the columns of one table.
type header struct {
	// keys has one element per cell, empty for an unknown name.
	keys          []string
	columns       [fieldCount][]column
	isSalesReport bool
	// listsOtherItems marks Bandcamp's report, which mixes music with merchandise and payouts.
	listsOtherItems bool
}

// parseHeader returns nil unless cells name a UPC or ISRC column.
func parseHeader(cells []string) *header {
	if !slices.ContainsFunc(cells, startsWithIdentifierKey) {
		return nil
	}
	keys := lo.Map(cells, func(cell string, _ int) string { return findColumnKey(cell) })
	if !lo.Some(keys, identifierKeys) {
		return nil
	}
	result := &header{
		keys:            keys,
		isSalesReport:   lo.Some(keys, salesReportKeys),
		listsOtherItems: lo.Every(keys, []string{"itemtype", "itemname"}),
	}
	for field := range fieldCount {
		result.columns[field] = findColumns(field, keys, cells)
	}
	return result
}

// startsWithIdentifierKey rules out most data rows without the cost of removing hints.
func startsWithIdentifierKey(name string) bool {
	key := toKey(name)
	return slices.ContainsFunc(identifierKeys, func(prefix string) bool { return strings.HasPrefix(key, prefix) })
}

func findColumns(field field, keys, names []string) []column {
	var columns []column
	for _, key := range columnKeys[field] {
		index := slices.Index(keys, key)
		if index < 0 {
			continue
		}
		match := column{index: index, name: cleanText(names[index])}
		if field == fieldOriginalDate || field == fieldReleaseDate {
			match.dates = &dateColumn{name: match.name, declaredOrder: findDeclaredOrder(match.name, keys)}
		}
		columns = append(columns, match)
	}
	return columns
}

// findColumnKey returns the key of a known column name, ignoring hint text after the name.
func findColumnKey(name string) string {
	const maxHintCount = 3
	name = strings.ReplaceAll(strings.ToLower(norm.NFKC.String(name)), "track #", "track number")
	key := toKey(name)
	for _, hint := range slices.Backward(headerHintPattern.FindAllStringIndex(name, maxHintCount)) {
		if !lo.HasKey(knownKeys, key) {
			key = toKey(name[:hint[0]])
		}
	}
	if !lo.HasKey(knownKeys, key) {
		return ""
	}
	return key
}

func findDeclaredOrder(columnName string, keys []string) dateOrder {
	isBelieveTemplate := lo.Every(keys, []string{"mixtitleversion", "cdnumber"})
	switch name := toKey(columnName); {
	case strings.Contains(name, "ddmmyy"):
		return dayFirst
	case strings.Contains(name, "mmddyy"), isBelieveTemplate:
		return monthFirst
	default:
		return orderUnknown
	}
}

// isReplacedBy reports whether next starts another table. A data row can contain a
// column name by chance, such as a buyer named Ean, so one or two names are not enough.
func (current *header) isReplacedBy(next *header) bool {
	const sufficientColumnCount = 3
	requiredCount := min(len(lo.Compact(current.keys)), sufficientColumnCount)
	return len(lo.Compact(next.keys)) >= requiredCount && !slices.Equal(current.keys, next.keys)
}
