package catalogfile

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"stillspin.app/server/internal/model"
)

type dateOrder int

const (
	orderUnknown dateOrder = iota
	monthFirst
	dayFirst
)

const (
	minYear = 1880
	maxYear = 2099
	// maxTwoDigitYear makes "65" mean 1965, where time.Parse gives 2065.
	maxTwoDigitYear = 2049
)

var (
	serialPattern = regexp.MustCompile(`^([1-6][0-9]{4})([.,][0-9]+)?$`)
	// dateNoisePattern matches a weekday, a time with its zone, and a year's decimal suffix.
	dateNoisePattern = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(t| at |\s)[0-9]{1,2}:[0-9]{2}.*$|\.0$|\bof\b`)
	// dateTokenPattern captures a number without its ordinal suffix, or the first three letters of a word.
	dateTokenPattern = regexp.MustCompile(`([0-9]+)(?:st|nd|rd|th)?|(\p{Latin}{1,3})\p{Latin}*`)

	// Layouts apply to the tokens joined by spaces.
	dayLayouts        = []string{"2006 1 2", "20060102", "2 Jan 2006", "Jan 2 2006", "2006 Jan 2", "2 Jan 06", "Jan 2 06"}
	monthLayouts      = []string{"2006 1", "1 2006", "Jan 2006"}
	yearLayouts       = []string{"2006"}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
	dayFirstLayouts   = []string{"2 1 2006", "2 1 06"}
)

// dateColumn accumulates the evidence for one column's order of day and month.
type dateColumn struct {
	name          string
	declaredOrder dateOrder
	hasMonthFirst bool
	hasDayFirst   bool
}

// dateReadings holds the date in each order, empty where that order gives no valid date.
type dateReadings struct {
	monthFirst model.ReleaseDate
	dayFirst   model.ReleaseDate
}

// dateCell is a date that is resolved after its whole column was read.
type dateCell struct {
	dateReadings
	column   *dateColumn
	text     string
	location location
}

func (column *dateColumn) parseCell(text string, source location, uses1904Epoch bool) *dateCell {
	readings := parseDate(removeTextMarkers(text), uses1904Epoch)
	if readings.monthFirst != "" && readings.dayFirst == "" {
		column.hasMonthFirst = true
	}
	if readings.dayFirst != "" && readings.monthFirst == "" {
		column.hasDayFirst = true
	}
	return &dateCell{dateReadings: readings, column: column, text: cleanText(text), location: source}
}

// getOrder prefers the values to the declared order, because a spreadsheet saves dates in its own locale.
func (column *dateColumn) getOrder() dateOrder {
	switch {
	case column.hasMonthFirst && column.hasDayFirst:
		return orderUnknown
	case column.hasMonthFirst:
		return monthFirst
	case column.hasDayFirst:
		return dayFirst
	default:
		return column.declaredOrder
	}
}

// resolve returns the empty date when the cell's text is not a date.
func (cell *dateCell) resolve() (model.ReleaseDate, error) {
	if cell.monthFirst == "" || cell.dayFirst == "" || cell.monthFirst == cell.dayFirst {
		return cmp.Or(cell.monthFirst, cell.dayFirst), nil
	}
	switch cell.column.getOrder() {
	case monthFirst:
		return cell.monthFirst, nil
	case dayFirst:
		return cell.dayFirst, nil
	default:
		const layout = "January 2"
		return "", &FileError{ReasonAmbiguousDate, fmt.Sprintf(
			"%s: %s in the %s column is ambiguous: it could be %s or %s. Write that column’s dates as YYYY-MM-DD.",
			cell.location, quoteText(cell.text), quoteText(cell.column.name),
			cell.monthFirst.StartTime().Format(layout), cell.dayFirst.StartTime().Format(layout))}
	}
}

func parseDate(text string, uses1904Epoch bool) dateReadings {
	if date := parseSerialDate(text, uses1904Epoch); date != "" {
		return dateReadings{date, date}
	}
	tokens := normalizeDateText(text)
	date := cmp.Or(
		parseDateLayouts(tokens, dayLayouts, time.DateOnly),
		parseDateLayouts(tokens, monthLayouts, "2006-01"),
		parseDateLayouts(tokens, yearLayouts, "2006"),
	)
	if date != "" {
		return dateReadings{date, date}
	}
	return dateReadings{
		monthFirst: parseDateLayouts(tokens, monthFirstLayouts, time.DateOnly),
		dayFirst:   parseDateLayouts(tokens, dayFirstLayouts, time.DateOnly),
	}
}

func parseSerialDate(text string, uses1904Epoch bool) model.ReleaseDate {
	match := serialPattern.FindStringSubmatch(text)
	if match == nil {
		return ""
	}
	dayCount, err := strconv.ParseFloat(match[1], 64)
	if err != nil {
		return ""
	}
	instant, err := excelize.ExcelDateToTime(dayCount, uses1904Epoch)
	if err != nil {
		return ""
	}
	return model.NewReleaseDate(instant)
}

func normalizeDateText(text string) string {
	dateText := dateNoisePattern.ReplaceAllString(strings.ToLower(text), "")
	// One token more than any layout has is enough to reject longer text.
	const maxTokenCount = 4
	var tokens []string
	for _, match := range dateTokenPattern.FindAllStringSubmatch(dateText, maxTokenCount) {
		tokens = append(tokens, match[1]+match[2])
	}
	return strings.Join(tokens, " ")
}

func parseDateLayouts(tokens string, layouts []string, outputLayout string) model.ReleaseDate {
	for _, layout := range layouts {
		instant, err := time.Parse(layout, tokens)
		if err != nil || instant.Year() < minYear || instant.Year() > maxYear {
			continue
		}
		if strings.HasSuffix(layout, " 06") && instant.Year() > maxTwoDigitYear {
			instant = instant.AddDate(-100, 0, 0)
		}
		return model.ReleaseDate(instant.Format(outputLayout))
	}
	return ""
}
