package catalogfile_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func TestRead_FillsUPCFromRowWithSameISRC(t *testing.T) {
	release := readRelease(t, "UPC,Album,ISRC", ",Night Ferry,QZABC2400001", "036000291452,,QZABC2400001")

	assert.Equal(t, "Night Ferry", release.Title)
}

func TestRead_RowWithoutUPCGivesNoDateToAnotherRelease(t *testing.T) {
	release := readRelease(t, "UPC,Release Date,ISRC", ",2023-01-20,QZABC2400001", "036000291452,,QZABC2400001")

	assert.Empty(t, release.OriginalDate)
}

func TestRead_RowWithInvalidUPCGivesNoTitleToAnotherRelease(t *testing.T) {
	catalog := readCatalog(t, "UPC,Album,ISRC", "8.10122E+11,Best Of,QZABC2400001", "036000291452,,QZABC2400001")

	assert.Empty(t, catalog.Releases[0].Title)
}

func TestRead_KeepsOneISRCOnSeveralReleases(t *testing.T) {
	catalog := readCatalog(t, "UPC,Title,ISRC", "036000291452,Low Tide,QZABC2400001", "810121774182,Low Tide,QZABC2400001")

	require.Len(t, catalog.Releases, 2)
	assert.Equal(t, []model.Recording{lowTide}, catalog.Releases[1].Tracks)
}

func TestRead_ListsRecordingsWithoutUPC(t *testing.T) {
	catalog := readCatalog(t, "UPC,Artist,Title,ISRC", ",Mara Vale,Low Tide,QZABC2400001", "N/A,Mara Vale,Low Tide,QZABC2400001")

	assert.Equal(t, []catalogfile.Recording{{Recording: lowTide, ArtistName: "Mara Vale", Row: 2}}, catalog.RecordingsWithoutUPC)
}

func TestRead_ReportsReleaseWhoseISRCIsOnlyOnAnotherRelease(t *testing.T) {
	catalog := readCatalog(t, "UPC,Album,ISRC", "036000291452,Night Ferry,QZABC2400001", ",Best Of,QZABC2400001")

	assert.Equal(t, []catalogfile.RowError{
		{Row: 3, Message: "Row 3: “Best Of” has no UPC. Add one from your distributor, or import it by link."},
	}, catalog.Errors)
}

func TestRead_CollapsesRowsWithoutIdentifiersIntoOneError(t *testing.T) {
	catalog := readCatalog(t, "Album,UPC", "Demos,", "Demos,TBD", "Demos,")

	assert.Equal(t, []catalogfile.RowError{
		{Row: 2, Message: "Row 2: “Demos” has no UPC or ISRC. Add one from your distributor, or import it by link."},
	}, catalog.Errors)
}

func TestRead_CountsRepeatedProblem(t *testing.T) {
	catalog := readCatalog(t, "UPC", "123", "123", "123")

	require.Len(t, catalog.Errors, 1)
	assert.Contains(t, catalog.Errors[0].Message, "Row 2 (and 2 more): ")
}

func TestRead_BoundsErrorList(t *testing.T) {
	lines := []string{"UPC"}
	for index := range 130 {
		lines = append(lines, fmt.Sprint(1000+index))
	}

	catalog := readCatalog(t, lines...)

	require.Len(t, catalog.Errors, 101)
	assert.Equal(t, "Only 100 problems are shown. Fix them and import again to see 30 more.", catalog.Errors[100].Message)
}

func TestRead_KeepsTrackWithoutISRCOnce(t *testing.T) {
	release := readRelease(t, "UPC,Track Title,ISRC",
		"036000291452,Low Tide,", "036000291452,Low Tide,QZABC2400001", "036000291452,Outro,", "036000291452,Outro,")

	assert.Equal(t, []model.Recording{lowTide, {Title: "Outro"}}, release.Tracks)
}

func TestRead_TrackColumnBesideTitleCanBeANumber(t *testing.T) {
	release := readRelease(t, "UPC,Track,Title,ISRC", "036000291452,1,Low Tide,QZABC2400001")

	assert.Equal(t, []model.Recording{lowTide}, release.Tracks)
}

func TestRead_OrdersTracksByNumberInAnySpreadsheetFormat(t *testing.T) {
	for _, format := range []string{"%d", "0%d", "%d.0", "%d,00", "%d.00E+00", "'%d"} {
		t.Run(format, func(t *testing.T) {
			release := readRelease(t, "UPC;Track Title;ISRC;Track Number",
				"036000291452;Café Noir;QZABC2400002;"+fmt.Sprintf(format, 2), "036000291452;Low Tide;QZABC2400001;"+fmt.Sprintf(format, 1))

			assert.Equal(t, []model.Recording{lowTide, cafeNoir}, release.Tracks)
		})
	}
}

func TestRead_DoesNotEchoShiftedCells(t *testing.T) {
	catalog := readCatalog(t, "item name,ship to street,upc,isrc", "Night Ferry,Flat 2, 12 Private Street,036000291452,")

	assert.Equal(t, []catalogfile.RowError{{Row: 2, Message: "Row 2: This row has 5 columns and the header has 4. " +
		"Restore missing cells, and put quotes around values that contain the separator."}}, catalog.Errors)
}
