package alerttext

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// EvidenceRow is one labelled fact, on one line.
type EvidenceRow struct {
	Label string
	Value string
	// PreviousValue is the earlier value of a changed field, or the expected one in a move.
	PreviousValue string
	// URL, when set, makes Value a link.
	URL string
}

// ListEvidence returns what the check saw, leaving out the facts that the platform does not expose.
func ListEvidence(alert model.Alert) []EvidenceRow {
	evidence := alert.Evidence
	platformName := alert.Platform.DisplayName()
	rows := slices.Concat(
		lo.Map(evidence.Changes, describeChange),
		[]EvidenceRow{
			{Label: "Found", Value: CollapseWhitespace(evidence.FoundTitle)},
			{Label: "Credited to", Value: CollapseWhitespace(evidence.FoundArtistName), URL: evidence.FoundProfileURL},
			{Label: "UPC", Value: string(evidence.FoundUPC)},
		},
		listTimeRows(alert),
	)
	if evidence.Market != "" {
		rows = append(rows, EvidenceRow{Label: "Blocked in", Value: strings.TrimPrefix(formatCountry(evidence.Market), "the ")})
	}
	if evidence.MatchedBy == model.MatchedByTitle {
		rows = append(rows, EvidenceRow{Label: "Compared by", Value: "Title, not ISRC"})
	}
	if evidence.IsExpired {
		rows = append(rows, EvidenceRow{Label: "Details", Value: "Removed, as " + platformName + " requires"})
	}
	if evidence.ProfileURL != "" {
		rows = append(rows, EvidenceRow{Label: "Your profile", Value: "Open on " + platformName, URL: evidence.ProfileURL})
	}
	if evidence.URL != "" {
		rows = append(rows, EvidenceRow{Label: "Release page", Value: "Open on " + platformName, URL: evidence.URL})
	}
	// Tracks come last, because an email shortens a long list from its end.
	rows = append(rows, lo.Map(evidence.Recordings, describeRecording)...)
	return slices.DeleteFunc(rows, func(row EvidenceRow) bool { return row.Value == "" })
}

func listTimeRows(alert model.Alert) []EvidenceRow {
	if alert.Evidence.FirstMissedAt == nil {
		return []EvidenceRow{{Label: "Detected", Value: FormatTime(alert.DetectedAt)}}
	}
	missLabel := "Not found"
	if alert.Kind == model.KindTrackUnplayable || alert.Kind == model.KindMarketBlocked {
		missLabel = "Not playable"
	}
	return []EvidenceRow{
		{Label: "Last seen live", Value: formatOptionalTime(alert.Evidence.LastSeenAt)},
		{Label: missLabel, Value: FormatTime(*alert.Evidence.FirstMissedAt)},
		{Label: missLabel + " again", Value: FormatTime(alert.DetectedAt)},
	}
}

func describeChange(change model.FieldChange, _ int) EvidenceRow {
	return EvidenceRow{
		Label:         capitalize(fieldNames[change.Field]),
		Value:         formatFieldValue(change.Field, change.After),
		PreviousValue: formatFieldValue(change.Field, change.Before),
	}
}

func describeRecording(recording model.Recording, _ int) EvidenceRow {
	row := EvidenceRow{Label: "Track", Value: CollapseWhitespace(recording.Title)}
	if recording.ISRC != "" {
		row.Value += " · " + string(recording.ISRC)
	}
	return row
}

func formatFieldValue(field model.ChangedField, value string) string {
	switch field {
	case model.FieldDate:
		value = FormatReleaseDate(model.ReleaseDate(value))
	case model.FieldISRCs:
		value = strings.ReplaceAll(value, ",", ", ")
	default:
	}
	return cmp.Or(CollapseWhitespace(value), "None")
}

func formatOptionalTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return FormatTime(*instant)
}
