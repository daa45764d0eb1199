package catalogfile

import (
	"errors"
	"io"
)

// MaxFileBytes limits a file's size and a workbook's unpacked size.
const MaxFileBytes = 50 << 20

// Read parses a CSV, TSV, TXT or XLSX file, which it recognizes by content.
// The error is a *FileError unless reading from source failed.
func Read(source io.Reader) (Catalog, error) {
	return Catalog{}, errors.ErrUnsupported
}

// ParseUPCList parses pasted UPCs. Each release has only its UPC and Row.
func ParseUPCList(text string) Catalog {
	return Catalog{}
}
