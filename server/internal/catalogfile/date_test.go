package catalogfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func TestRead_DateSpellings(t *testing.T) {
	cases := map[string]model.ReleaseDate{
		"2024/3/15":                 "2024-03-15",
		"20240315":                  "2024-03-15",
		"2024-03-15T23:30:00-08:00": "2024-03-15",
		"3/15/2024 12:00:00 AM":     "2024-03-15",
		"15.03.2024":                "2024-03-15",
		"15-Mar-24":                 "2024-03-15",
		"Friday, March 15th, 2024":  "2024-03-15",
		"2024年3月15日":                "2024-03-15",
		"45366":                     "2024-03-15",
		"3/15/65":                   "1965-03-15",
		"04/04/2024":                "2024-04-04",
		"Sept 2024":                 "2024-09",
		"2024":                      "2024",
		"0000-00-00":                "",
		"TBD":                       "",
	}
	for cell, expected := range cases {
		t.Run(cell, func(t *testing.T) {
			assert.Equal(t, expected, readRelease(t, "UPC;Release Date", "036000291452;"+cell).OriginalDate)
		})
	}
}

func TestRead_DecidesDateOrderPerColumn(t *testing.T) {
	cases := map[string]struct {
		columnName string
		otherDate  string
		expected   model.ReleaseDate
	}{
		"later day-first value":   {"Release Date", "25/12/2023", "2024-04-03"},
		"later month-first value": {"Release Date", "12/25/2023", "2024-03-04"},
		"header hint":             {"Release Date DD/MM/YYYY", "", "2024-04-03"},
		"value overrides hint":    {"Release Date (MM/DD/YYYY)", "25/12/2023", "2024-04-03"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			catalog := readCatalog(t, "UPC,"+testCase.columnName, "036000291452,03/04/2024", "810121774182,"+testCase.otherDate)

			assert.Equal(t, testCase.expected, catalog.Releases[0].OriginalDate)
		})
	}
}

func TestRead_RefusesAmbiguousDateColumn(t *testing.T) {
	actual := readFileError(t, "UPC,Release Date", "036000291452,03/04/2024", "810121774182,2023-12-25")

	assert.Equal(t, &catalogfile.FileError{
		Reason: catalogfile.ReasonAmbiguousDate,
		Message: "Row 2: “03/04/2024” in the “Release Date” column is ambiguous: it could be March 4 or April 3. " +
			"Write that column’s dates as YYYY-MM-DD.",
	}, actual)
}

func TestRead_MixedDateOrdersSettleNothing(t *testing.T) {
	actual := readFileError(t, "UPC,Release Date", "036000291452,03/04/2024", "810121774182,12/25/2023", "5012345678900,25/12/2023")

	assert.Equal(t, catalogfile.ReasonAmbiguousDate, actual.Reason)
}

func TestRead_ChoosesOriginalDateColumn(t *testing.T) {
	cases := map[string]model.ReleaseDate{
		"2025-02-10,2024-03-15,2019-05-20": "2019-05-20",
		"2025-02-10,03/04/2024,2019-05-20": "2019-05-20",
		"2025-02-10,2024-03-15,":           "2024-03-15",
		"2025-02-10,,":                     "",
	}
	for cells, expected := range cases {
		t.Run(cells, func(t *testing.T) {
			release := readRelease(t, "UPC,Date,Digital Release Date,Original Release Date", "036000291452,"+cells)

			assert.Equal(t, expected, release.OriginalDate)
		})
	}
}

func TestRead_ReportsAndOmitsUnusableDate(t *testing.T) {
	cases := map[string][]string{
		"isn’t a date":            {"UPC,Release Date", "036000291452,2024-02-30"},
		"differs from 2024-03-15": {"UPC,Release Date", "036000291452,2024-03-15", "036000291452,2024-03-16"},
	}
	for expectedCause, lines := range cases {
		t.Run(expectedCause, func(t *testing.T) {
			catalog := readCatalog(t, lines...)

			require.Len(t, catalog.Errors, 1)
			assert.Contains(t, catalog.Errors[0].Message, expectedCause)
			assert.Empty(t, catalog.Releases[0].OriginalDate)
		})
	}
}
