package catalogfile

// FileErrorReason classifies a FileError.
type FileErrorReason string

const (
	ReasonTooLarge      FileErrorReason = "too_large"
	ReasonNoHeader      FileErrorReason = "no_header"
	ReasonNoReleases    FileErrorReason = "no_releases"
	ReasonAmbiguousDate FileErrorReason = "ambiguous_date"
	ReasonOldWorkbook   FileErrorReason = "old_workbook"
	ReasonNotTable      FileErrorReason = "not_table"
)

// FileError is a problem that makes the whole file unusable.
type FileError struct {
	Reason FileErrorReason
	// Message is user text.
	Message string
}

func (err *FileError) Error() string {
	return err.Message
}

// ErrFileTooLarge is exported for callers that refuse an upload before reading it.
var ErrFileTooLarge = &FileError{ReasonTooLarge,
	"This file is larger than 50 MB. Export a shorter period or split the file."}

var (
	errWorkbookTooLarge = &FileError{ReasonTooLarge,
		"This workbook is larger than 50 MB when unpacked. Save the sheet as CSV or export a shorter period."}
	errTooManyItems = &FileError{ReasonTooLarge,
		"This file lists more than 60,000 releases or 300,000 tracks. Split it into smaller files."}
	errTooMuchText = &FileError{ReasonTooLarge,
		"This file has more titles and names than we can read at once. Split it into smaller files."}
	errTooManyColumns = &FileError{ReasonTooLarge,
		"This file has more than 1,000 columns. Remove the columns that don’t describe releases or tracks."}
	errNoHeader = &FileError{ReasonNoHeader,
		"We couldn’t find a column named UPC, EAN, Barcode or ISRC. Add a header row, use our template, or import by link instead."}
	errNoReleases = &FileError{ReasonNoReleases,
		"This file has no rows with a UPC or ISRC. Add a row for each track, or import by link instead."}
	errOldWorkbook = &FileError{ReasonOldWorkbook,
		"This is an old Excel file (.xls) or has a password. Save it as .xlsx or CSV without a password."}
	errNotTable = &FileError{ReasonNotTable,
		"This file is damaged or isn’t a table. Save it from your spreadsheet app as CSV UTF-8 or .xlsx. If it’s a ZIP file, unzip it first."}
)
