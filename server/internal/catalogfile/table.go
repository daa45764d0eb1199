package catalogfile

import (
	"fmt"
	"slices"
	"strings"
)

// tableReader passes the rows of one text file or sheet to a catalogBuilder.
type tableReader struct {
	builder *catalogBuilder
	// sheetName is set only when the row number alone is ambiguous.
	sheetName string
	// hasFixedWidth is set for text files, where a stray delimiter shifts the following cells.
	hasFixedWidth bool
	uses1904Epoch bool

	header     *header
	hasDataRow bool
}

func (table *tableReader) readRow(rowNumber int, cells []string) error {
	switch {
	case isBlank(cells):
		return nil
	case len(cells) > maxColumnCount:
		return errTooManyColumns
	case table.header == nil:
		table.header = parseHeader(cells)
		return nil
	}
	current := row{header: table.header, cells: cells, location: location{table.sheetName, rowNumber}}
	if current.isOtherItem() {
		return nil
	}
	codes := current.readIdentifiers()
	if codes.isEmpty() && (table.acceptHeader(cells) || table.isAnnotation(current)) {
		return nil
	}
	if table.isMisaligned(cells, codes) {
		table.builder.problems.add(current.location, fmt.Sprintf(
			"This row has %d columns and the header has %d. Restore missing cells, and put quotes around values that contain the separator.",
			len(cells), len(table.header.keys)))
		return nil
	}
	table.hasDataRow = true
	return table.builder.add(current.readEntry(codes, table.uses1904Epoch))
}

// acceptHeader reports whether cells repeat or replace the header, as in concatenated exports.
func (table *tableReader) acceptHeader(cells []string) bool {
	next := parseHeader(cells)
	if next == nil {
		return false
	}
	if table.header.isReplacedBy(next) {
		table.header, table.hasDataRow = next, false
	}
	return slices.Equal(table.header.keys, next.keys)
}

// isAnnotation reports whether a row without valid identifiers is a note, a total or a template's hints.
func (table *tableReader) isAnnotation(current row) bool {
	upcText, isrcText := current.getText(fieldUPC), current.getText(fieldISRC)
	if !table.hasDataRow && isProse(upcText) && isProse(isrcText) {
		return true
	}
	if upcText == "" && isrcText == "" {
		isFreeTextLine := table.hasFixedWidth && len(current.cells) == 1
		return isFreeTextLine || toKey(current.cells[0]) == "total"
	}
	return !current.hasTitle() && isProse(upcText+isrcText)
}

// isMisaligned keeps a shifted cell, which can be a buyer's address, out of results and messages.
func (table *tableReader) isMisaligned(cells []string, codes identifiers) bool {
	width := len(table.header.keys)
	if !table.hasFixedWidth || len(cells) == width {
		return false
	}
	return len(codes.problems) > 0 || (len(cells) > width && !isBlank(cells[width:]))
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
