package catalogfile_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func listUPCs(catalog catalogfile.Catalog) []model.UPC {
	return lo.Map(catalog.Releases, func(release catalogfile.Release, _ int) model.UPC { return release.UPC })
}

func TestParseUPCList_AcceptedForms(t *testing.T) {
	cases := map[string]string{
		"lines":              "036000291452\r\n\r\n5012345678900\r\n",
		"commas":             "036000291452,5012345678900,",
		"semicolons":         "036000291452; 5012345678900",
		"spaces":             "36000291452 5012345678900",
		"printed":            "0 36000 29145 2\n5 012345 678900",
		"printed, same line": "0 36000 29145 2 5 012345 678900",
		"spreadsheet cells":  "UPC\n'036000291452\t5012345678900.0",
		"list markers":       "1. UPC: 036000291452\n- EAN 5012345678900",
		"duplicates":         "036000291452 5012345678900 00036000291452",
	}
	for name, text := range cases {
		t.Run(name, func(t *testing.T) {
			catalog := catalogfile.ParseUPCList(text)

			assert.Equal(t, []model.UPC{"036000291452", "5012345678900"}, listUPCs(catalog))
			assert.Empty(t, catalog.Errors)
		})
	}
}

func TestParseUPCList_ReportsOtherTextAndKeepsTheUPC(t *testing.T) {
	catalog := catalogfile.ParseUPCList("\nNight Ferry 036000291452")

	assert.Equal(t, []model.UPC{"036000291452"}, listUPCs(catalog))
	assert.Equal(t, []catalogfile.RowError{
		{Row: 2, Message: "Line 2: “Night Ferry” isn’t a UPC, which has 12 or 13 digits. Copy it again from your distributor."},
	}, catalog.Errors)
}

func TestParseUPCList_RefusesOversizedText(t *testing.T) {
	catalog := catalogfile.ParseUPCList(strings.Repeat("1", catalogfile.MaxUPCListBytes+1))

	assert.Equal(t, []catalogfile.RowError{{Row: 1, Message: "This list is too long. Paste up to 2,000 UPCs at a time."}}, catalog.Errors)
}
