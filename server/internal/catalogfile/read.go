package catalogfile

import (
	"bytes"
	"fmt"
	"io"
)

const (
	// MaxFileBytes limits a file's size and a workbook's unpacked size.
	MaxFileBytes = 50 << 20

	maxColumnCount = 1000
)

var (
	zipSignature = []byte("PK\x03\x04")
	// Both .xls files and encrypted .xlsx files are OLE compound files.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Read parses a CSV, TSV, TXT or XLSX file, which it recognizes by content.
// The error is a *FileError unless reading from source failed.
func Read(source io.Reader) (Catalog, error) {
	data, err := io.ReadAll(io.LimitReader(source, MaxFileBytes+1))
	if err != nil {
		return Catalog{}, fmt.Errorf("read catalog file: %w", err)
	}
	switch {
	case len(data) == 0:
		return Catalog{}, errNoReleases
	case len(data) > MaxFileBytes:
		return Catalog{}, ErrFileTooLarge
	case bytes.HasPrefix(data, oleSignature):
		return Catalog{}, errOldWorkbook
	case bytes.HasPrefix(data, zipSignature):
		return readWorkbook(data)
	default:
		return readTextFile(data)
	}
}
