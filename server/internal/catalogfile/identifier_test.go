package catalogfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func TestRead_RepairsUPC(t *testing.T) {
	for _, cell := range []string{
		"36000291452", "00036000291452", "36000291452.0", "0 36000 29145 2", "'036000291452",
		`="036000291452"`, "36,000,291,452", "\u200E036000291452", "０３６０００２９１４５２",
	} {
		t.Run(cell, func(t *testing.T) {
			assert.Equal(t, model.UPC("036000291452"), readRelease(t, "UPC;Title", cell+";Night Ferry").UPC)
		})
	}
}

func TestRead_RepairsISRC(t *testing.T) {
	for _, cell := range []string{"qzabc2400001", "QZ-ABC-24-00001", "ISRC QZ ABC 24 00001"} {
		t.Run(cell, func(t *testing.T) {
			release := readRelease(t, "UPC,Track Title,ISRC", "036000291452,Low Tide,"+cell)

			assert.Equal(t, []model.Recording{lowTide}, release.Tracks)
		})
	}
}

func TestRead_NamesTheCauseOfAnInvalidUPC(t *testing.T) {
	cases := map[string]string{
		"8.10122E+11":  "scientific notation",
		"8,10122E+11":  "scientific notation",
		"810122000000": "scientific notation",
		"036000291453": "check digit",
		"HL001":        "12 or 13 digits",
	}
	for cell, expectedCause := range cases {
		t.Run(cell, func(t *testing.T) {
			catalog := readCatalog(t, "UPC;Title", cell+";Night Ferry")

			require.Empty(t, catalog.Releases)
			require.Len(t, catalog.Errors, 1)
			assert.Contains(t, catalog.Errors[0].Message, expectedCause)
		})
	}
}

func TestRead_ReportsInvalidISRC(t *testing.T) {
	catalog := readCatalog(t, "UPC,ISRC Code", "036000291452,QZABC24")

	assert.Equal(t, []catalogfile.RowError{{Row: 2, Message: "Row 2: “QZABC24” in the “ISRC Code” column isn’t an ISRC, " +
		"which has 12 characters like USABC2600001. Copy it again from your distributor."}}, catalog.Errors)
}
