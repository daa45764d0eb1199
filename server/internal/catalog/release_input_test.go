package catalog

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

var testTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

func newValidInput() ReleaseInput {
	return ReleaseInput{
		Title: " Low  Tide ", Type: "ep", UPC: "0 36000 29145 2", OriginalDate: "2024-03-15",
		Tracks: []TrackInput{{}, {Title: "Undertow", ISRC: "us-abc-26-00001"}},
	}
}

func TestParse_CleansTypedValues(t *testing.T) {
	details, err := newValidInput().parse("", testTime)

	require.NoError(t, err)
	assert.Equal(t, ReleaseDetails{
		Title: "Low Tide", Type: model.ReleaseEP, UPC: "036000291452", OriginalDate: "2024-03-15",
		Recordings: []model.Recording{{Title: "Undertow", ISRC: "USABC2600001"}},
	}, details)
}

func TestParse_NamesInvalidField(t *testing.T) {
	tests := map[string]func(*ReleaseInput){
		"title: Enter the title.":                                func(input *ReleaseInput) { input.Title = " " },
		"type: Choose a type from the list.":                     func(input *ReleaseInput) { input.Type = "mixtape" },
		"upc: A UPC has 12 or 13 digits.":                        func(input *ReleaseInput) { input.UPC = "123" },
		"upc: One of the digits is wrong.":                       func(input *ReleaseInput) { input.UPC = "036000291453" },
		"originalDate: Write the date as year-month-day":         func(input *ReleaseInput) { input.OriginalDate = "03/04/2024" },
		"originalDate: Check the year: 2042 doesn’t look right.": func(input *ReleaseInput) { input.OriginalDate = "2042-03-15" },
		"track-isrc-2: An ISRC looks like USABC2600001.":         func(input *ReleaseInput) { input.Tracks[1].ISRC = "123" },
		"track-title-1: Add at least one track.":                 func(input *ReleaseInput) { input.Tracks = nil },
	}
	for expected, invalidate := range tests {
		t.Run(expected, func(t *testing.T) {
			input := newValidInput()
			invalidate(&input)

			_, err := input.parse("", testTime)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestParse_AcceptsStoredUPCWithWrongCheckDigit(t *testing.T) {
	input := newValidInput()
	input.UPC = "036000291453"

	details, err := input.parse("036000291453", testTime)

	require.NoError(t, err)
	assert.Equal(t, model.UPC("036000291453"), details.UPC)
}
