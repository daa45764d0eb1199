package catalogfile

import (
	"archive/zip"
	"bytes"
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

// excelize parses a workbook's distinct texts at once, which takes about 25 times their size in memory.
const (
	sharedStringsPath     = "xl/sharedStrings.xml"
	maxSharedStringsBytes = 4 << 20
)

// Google Sheets stores a numeric barcode with an exponent but with all its digits.
var exactExponentPattern = regexp.MustCompile(`^[1-9]\.[0-9]{6,}[Ee]\+?(9|1[0-3])$`)

// readWorkbook reads every visible sheet that has a header.
func readWorkbook(data []byte) (Catalog, error) {
	if err := checkUnpackedSize(data); err != nil {
		return Catalog{}, err
	}
	// A lower UnzipXMLSizeLimit would write sheets, with buyers' addresses, to temporary files.
	workbook, err := excelize.OpenReader(bytes.NewReader(data),
		excelize.Options{UnzipSizeLimit: MaxFileBytes, UnzipXMLSizeLimit: MaxFileBytes})
	if err != nil {
		return Catalog{}, errNotTable
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	sheetNames := listVisibleSheets(workbook)
	if err != nil || len(sheetNames) == 0 {
		return Catalog{}, errNotTable
	}

	builder, hasHeader := newCatalogBuilder(), false
	for _, sheetName := range sheetNames {
		table := tableReader{builder: builder, uses1904Epoch: lo.FromPtr(properties.Date1904)}
		if len(sheetNames) > 1 {
			table.sheetName = sheetName
		}
		if err := readSheet(workbook, sheetName, &table); err != nil {
			return Catalog{}, err
		}
		hasHeader = hasHeader || table.header != nil
	}
	if !hasHeader {
		return Catalog{}, errNoHeader
	}
	return builder.build()
}

// checkUnpackedSize can trust the ZIP directory, because archive/zip fails on an
// entry that exceeds its declared size.
func checkUnpackedSize(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return errNotTable
	}
	remainingBytes := uint64(MaxFileBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		if strings.EqualFold(file.Name, sharedStringsPath) && file.UncompressedSize64 > maxSharedStringsBytes {
			return errTooMuchText
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

func listVisibleSheets(workbook *excelize.File) []string {
	return lo.Filter(workbook.GetSheetList(), func(sheetName string, _ int) bool {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		return err == nil && isVisible
	})
}

func readSheet(workbook *excelize.File, sheetName string, table *tableReader) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return errNotTable
	}
	defer rows.Close()
	for rowNumber := 1; rows.Next(); rowNumber++ {
		// Formatted values round barcodes and make dates depend on the locale.
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return errNotTable
		}
		expandExponents(cells)
		if err := table.readRow(rowNumber, cells); err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return errNotTable
	}
	return nil
}

func expandExponents(cells []string) {
	for index, cell := range cells {
		if !exactExponentPattern.MatchString(cell) {
			continue
		}
		if number, err := strconv.ParseFloat(cell, 64); err == nil {
			cells[index] = strconv.FormatFloat(number, 'f', -1, 64)
		}
	}
}
