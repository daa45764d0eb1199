package alerttext

import (
	"fmt"
	"strings"
	"time"

	"stillspin.app/server/internal/model"
)

var typeLabels = map[model.AlertType]string{
	model.AlertTakedown:     "Takedown",
	model.AlertWrongCredit:  "Wrong credit",
	model.AlertDetailChange: "Detail change",
	model.AlertMoveMismatch: "Move mismatch",
}

var severityLabels = map[model.Severity]string{
	model.SeverityLow:    "Low",
	model.SeverityMedium: "Medium",
	model.SeverityHigh:   "High",
}

var fieldNames = map[model.ChangedField]string{
	model.FieldTitle:      "title",
	model.FieldDate:       "release date",
	model.FieldArtistName: "artist name",
	model.FieldTrackCount: "track count",
	model.FieldPlayback:   "restricted tracks",
	model.FieldUPC:        "UPC",
	model.FieldISRCs:      "ISRCs",
}

var dateLayoutsByLength = map[int]string{len("2006"): "2006", len("2006-01"): "Jan 2006", len(time.DateOnly): "2 Jan 2006"}

// GetTypeLabel returns the name that users filter alerts by.
func GetTypeLabel(alertType model.AlertType) string {
	return typeLabels[alertType]
}

// GetSeverityLabel returns "Low", "Medium" or "High".
func GetSeverityLabel(severity model.Severity) string {
	return severityLabels[severity]
}

// FormatReleaseDate returns the date at its own precision, or "" for an unknown date.
func FormatReleaseDate(date model.ReleaseDate) string {
	return date.StartTime().Format(dateLayoutsByLength[len(date)])
}

// FormatTime returns instant in UTC, because the server does not know the user's time zone.
func FormatTime(instant time.Time) string {
	return instant.UTC().Format("2 Jan 2006, 15:04 MST")
}

// FormatCount returns "1 release" or "2 releases" for a noun with a regular plural.
func FormatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// CollapseWhitespace returns text on one line.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
