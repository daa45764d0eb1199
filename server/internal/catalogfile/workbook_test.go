package catalogfile_test

import (
	"archive/zip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

// addSheet writes a UPC and Release Date header followed by one row.
func addSheet(t *testing.T, workbook *excelize.File, sheetName string, cells ...any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow(sheetName, "A1", &[]any{"UPC", "Release Date"}))
	require.NoError(t, workbook.SetSheetRow(sheetName, "A2", &cells))
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) string {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func TestRead_WorkbookDateCellInEitherEpoch(t *testing.T) {
	for name, uses1904Epoch := range map[string]bool{"1900": false, "1904": true} {
		t.Run(name, func(t *testing.T) {
			workbook := excelize.NewFile()
			require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &uses1904Epoch}))
			addSheet(t, workbook, "Sheet1", 810121774182, time.Date(2024, time.March, 4, 0, 0, 0, 0, time.UTC))

			release := readRelease(t, encodeWorkbook(t, workbook))

			assert.Equal(t, model.ReleaseDate("2024-03-04"), release.OriginalDate)
		})
	}
}

func TestRead_WorkbookUPCStoredWithExactExponent(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Sheet1")
	require.NoError(t, workbook.SetCellDefault("Sheet1", "A2", "5.0123456789E12"))

	release := readRelease(t, encodeWorkbook(t, workbook))

	assert.Equal(t, model.UPC("5012345678900"), release.UPC)
}

func TestRead_WorkbookMergesVisibleSheets(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "2023", "036000291452")
	addSheet(t, workbook, "2024", "810121774182")
	addSheet(t, workbook, "Example", "5012345678900")
	require.NoError(t, workbook.SetSheetVisible("Example", false))

	catalog := readCatalog(t, encodeWorkbook(t, workbook))

	assert.Equal(t, []model.UPC{"036000291452", "810121774182"}, listUPCs(catalog))
}

func TestRead_WorkbookErrorNamesTheSheet(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "Singles", "123")

	catalog := readCatalog(t, encodeWorkbook(t, workbook))

	require.Len(t, catalog.Errors, 1)
	assert.Contains(t, catalog.Errors[0].Message, "Row 2 of sheet “Singles”: ")
}

func TestRead_RefusesUnusableArchive(t *testing.T) {
	cases := []struct {
		fileHeader zip.FileHeader
		expected   catalogfile.FileErrorReason
	}{
		{zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: catalogfile.MaxFileBytes + 1}, catalogfile.ReasonTooLarge},
		{zip.FileHeader{Name: "xl/sharedStrings.xml", UncompressedSize64: 4<<20 + 1}, catalogfile.ReasonTooLarge},
		{zip.FileHeader{Name: "report.csv"}, catalogfile.ReasonNotTable},
	}
	for _, testCase := range cases {
		t.Run(testCase.fileHeader.Name, func(t *testing.T) {
			var content strings.Builder
			archive := zip.NewWriter(&content)
			_, err := archive.CreateRaw(&testCase.fileHeader)
			require.NoError(t, err)
			require.NoError(t, archive.Close())

			assert.Equal(t, testCase.expected, readFileError(t, content.String()).Reason)
		})
	}
}
