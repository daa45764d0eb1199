package alerttext

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestListEvidence_ListsTakedownTimeline(t *testing.T) {
	alert := buildAlert(model.KindReleaseRemoved)
	alert.Evidence = model.Evidence{
		URL:           "https://www.deezer.com/album/1",
		LastSeenAt:    new(detectedAt.Add(-70 * time.Minute)),
		FirstMissedAt: new(detectedAt.Add(-10 * time.Minute)),
	}

	assert.Equal(t, []EvidenceRow{
		{Label: "Last seen live", Value: "8 Jan 2027, 12:05 UTC"},
		{Label: "Not found", Value: "8 Jan 2027, 13:05 UTC"},
		{Label: "Not found again", Value: "8 Jan 2027, 13:15 UTC"},
		{Label: "Release page", Value: "Open on Deezer", URL: "https://www.deezer.com/album/1"},
	}, ListEvidence(alert))
}

func TestListEvidence_FormatsChangedValues(t *testing.T) {
	for change, expected := range map[model.FieldChange]EvidenceRow{
		{Field: model.FieldDate, Before: "2026-02", After: "2027-01-05"}: {Label: "Release date", PreviousValue: "Feb 2026", Value: "5 Jan 2027"},
		{Field: model.FieldDate, Before: "2026"}:                         {Label: "Release date", PreviousValue: "2026", Value: "None"},
		{Field: model.FieldISRCs, Before: "A,B", After: "C"}:             {Label: "ISRCs", PreviousValue: "A, B", Value: "C"},
	} {
		alert := buildAlert(model.KindDetailsChanged)
		alert.Evidence.Changes = []model.FieldChange{change}

		assert.Equal(t, expected, ListEvidence(alert)[0])
	}
}

func TestListEvidence_ListsTrackWithISRC(t *testing.T) {
	assert.Contains(t, ListEvidence(buildAlert(model.KindTrackUnplayable)), EvidenceRow{Label: "Track", Value: "Undertow · QZAAA2600001"})
}

func TestListEvidence_DisclosesTitleComparison(t *testing.T) {
	alert := buildAlert(model.KindForeignRelease)
	alert.Evidence.MatchedBy = model.MatchedByTitle

	assert.Contains(t, ListEvidence(alert), EvidenceRow{Label: "Compared by", Value: "Title, not ISRC"})
}
