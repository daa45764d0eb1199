package catalogfile

const (
	TemplateFileName    = "stillspin-catalog.csv"
	TemplateContentType = "text/csv; charset=utf-8"

	// Template is the file that users download and fill in, one row per track. It has
	// no example row, which could be imported by mistake. The BOM makes Excel use UTF-8.
	Template = "\uFEFFUPC,Release Title,Artist,Release Type (single / EP / album),Original Release Date (YYYY-MM-DD),Track Number,Track Title,ISRC\r\n"
)
