package catalogfile

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"

	"github.com/gogs/chardet"
	"github.com/samber/lo"
	"golang.org/x/net/html/charset"
)

const (
	delimiters = ",\t;|"
	// delimiterSampleRowCount leaves room for title rows above the header.
	delimiterSampleRowCount = 100
	// maxQuotedRowBytes bounds the search for a closing quote.
	maxQuotedRowBytes = 1 << 20
)

// charsets excludes other code pages, which the detector confuses with Windows-1252
// on short titles, so that "Niño" becomes "Nińo".
var charsets = []string{"UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252", "ISO-8859-1"}

func readTextFile(data []byte) (Catalog, error) {
	text, err := decodeText(data)
	if err != nil || strings.Contains(text, "\x00") {
		return Catalog{}, errNotTable
	}
	text = normalizeLineEndings(text)
	delimiter, hasHeader := detectDelimiter(text)
	if !hasHeader {
		if list := ParseUPCList(text); len(list.Releases) > len(list.Errors) {
			return list, nil
		}
	}
	table := tableReader{builder: newCatalogBuilder(), hasFixedWidth: true}
	for rowNumber, cells := range splitRows(text, delimiter) {
		if err := table.readRow(rowNumber, cells); err != nil {
			return Catalog{}, err
		}
	}
	if table.header == nil {
		return Catalog{}, errNoHeader
	}
	return table.builder.build()
}

func decodeText(data []byte) (string, error) {
	detections, err := chardet.NewTextDetector().DetectAll(data)
	if err != nil {
		return "", fmt.Errorf("detect charset: %w", err)
	}
	detection, _ := lo.Find(detections, func(result chardet.Result) bool { return slices.Contains(charsets, result.Charset) })
	reader, err := charset.NewReader(bytes.NewReader(data), "text/plain; charset="+detection.Charset)
	if err != nil {
		return "", fmt.Errorf("create %s decoder: %w", detection.Charset, err)
	}
	var text strings.Builder
	text.Grow(len(data))
	if _, err := io.Copy(&text, reader); err != nil {
		return "", fmt.Errorf("decode %s: %w", detection.Charset, err)
	}
	return strings.TrimPrefix(text.String(), "\uFEFF"), nil
}

func normalizeLineEndings(text string) string {
	return strings.ReplaceAll(strings.ReplaceAll(text, "\r\n", "\n"), "\r", "\n")
}

// detectDelimiter returns the delimiter that yields the widest header, and whether any yields one.
func detectDelimiter(text string) (rune, bool) {
	bestDelimiter, bestWidth := ',', 0
	for _, delimiter := range delimiters {
		for rowNumber, cells := range splitRows(text, delimiter) {
			if rowNumber > delimiterSampleRowCount {
				break
			}
			if len(cells) > bestWidth && parseHeader(cells) != nil {
				bestDelimiter, bestWidth = delimiter, len(cells)
			}
		}
	}
	return bestDelimiter, bestWidth > 0
}

// splitRows yields each row's number and cells. Unlike csv.Reader, it counts empty
// rows and resumes on the next line after a stray quote.
func splitRows(text string, delimiter rune) iter.Seq2[int, []string] {
	return func(yield func(int, []string) bool) {
		buffer := bufio.NewReader(nil)
		allocatedByteCount := len(text)
		for rowNumber := 1; text != ""; rowNumber++ {
			var cells []string
			cells, text = cutFirstRow(text, delimiter, buffer)
			if !yield(rowNumber, cells) {
				return
			}
			// Copying the remainder frees the rows that were read, while the catalog grows.
			if len(text) < allocatedByteCount/2 {
				text, allocatedByteCount = strings.Clone(text), len(text)
			}
		}
	}
}

func cutFirstRow(text string, delimiter rune, buffer *bufio.Reader) (cells []string, remainder string) {
	line, remainder, _ := strings.Cut(text, "\n")
	if !strings.Contains(line, `"`) {
		return splitLine(line, delimiter), remainder
	}
	buffer.Reset(strings.NewReader(text[:min(len(text), maxQuotedRowBytes)]))
	reader := csv.NewReader(buffer)
	reader.Comma = delimiter
	reader.TrimLeadingSpace = delimiter != '\t'
	if record, err := reader.Read(); err == nil && reader.InputOffset() < maxQuotedRowBytes {
		return record, text[reader.InputOffset():]
	}
	// Some exports do not escape titles such as `"Heroes" (Live)`. LazyQuotes would
	// merge the following rows into that cell.
	return splitLine(line, delimiter), remainder
}

func splitLine(line string, delimiter rune) []string {
	cells := strings.SplitN(line, string(delimiter), maxColumnCount+1)
	for index, cell := range cells {
		if len(cell) > 1 && strings.HasPrefix(cell, `"`) && strings.HasSuffix(cell, `"`) {
			cells[index] = cell[1 : len(cell)-1]
		}
	}
	return cells
}
