package catalogfile_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

var (
	lowTide  = model.Recording{Title: "Low Tide", ISRC: "QZABC2400001"}
	cafeNoir = model.Recording{Title: "Café Noir", ISRC: "QZABC2400002"}
)

func loadFixture(t testing.TB, fileName string) string {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return string(data)
}

func readCatalog(t testing.TB, lines ...string) catalogfile.Catalog {
	t.Helper()
	catalog, err := catalogfile.Read(strings.NewReader(strings.Join(lines, "\n")))
	require.NoError(t, err)
	return catalog
}

// readRelease requires a file with one release and no row errors.
func readRelease(t *testing.T, lines ...string) catalogfile.Release {
	t.Helper()
	catalog := readCatalog(t, lines...)
	require.Empty(t, catalog.Errors)
	require.Len(t, catalog.Releases, 1)
	return catalog.Releases[0]
}

func readFileError(t *testing.T, lines ...string) *catalogfile.FileError {
	t.Helper()
	_, err := catalogfile.Read(strings.NewReader(strings.Join(lines, "\n")))
	var fileError *catalogfile.FileError
	require.ErrorAs(t, err, &fileError)
	return fileError
}

func TestRead_ExportLayouts(t *testing.T) {
	const upc, title, artist = "036000291452", "Night Ferry", "Mara Vale"
	tracks := []model.Recording{lowTide, cafeNoir}
	cases := map[string]catalogfile.Release{
		"distrokid_older.tsv": {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 3},
		"distrokid.csv":       {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 2},
		"tunecore.csv":        {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 2},
		"cdbaby.txt":          {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 2},
		"amuse.xlsx":          {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 2},
		"landr.csv":           {UPC: upc, Title: title, ArtistName: artist, Tracks: tracks, Row: 2},
		"bandcamp.csv":        {UPC: upc, Title: title, ArtistName: artist, Tracks: []model.Recording{}, Row: 2},
		"eddy.csv":            {UPC: upc, Title: title, ArtistName: artist, Tracks: []model.Recording{}, Row: 2},
		"believe.csv":         {UPC: upc, Title: title, OriginalDate: "2024-03-04", Tracks: tracks, Row: 2},
		"mixbank.csv":         {UPC: upc, Title: title, ArtistName: artist, OriginalDate: "2024-03-15", Tracks: tracks, Row: 2},
		"toolost.csv": {
			UPC: upc, Title: title, ArtistName: artist, OriginalDate: "2024-03-15", Type: model.ReleaseEP, Tracks: tracks, Row: 8,
		},
		"symphonic.csv": {
			UPC: upc, Title: "Night Ferry (Deluxe)", ArtistName: artist, Row: 3,
			Tracks: []model.Recording{{Title: "Low Tide (Acoustic)", ISRC: "QZABC2400001"}, cafeNoir},
		},
	}
	for fileName, expected := range cases {
		t.Run(fileName, func(t *testing.T) {
			assert.Equal(t, expected, readRelease(t, loadFixture(t, fileName)))
		})
	}
}

func TestRead_CompletedTemplate(t *testing.T) {
	actual := readRelease(t, catalogfile.Template+"036000291452,Low Tide,Mara Vale,Single,2024-03-15,1,Low Tide,QZABC2400001")

	assert.Equal(t, catalogfile.Release{
		UPC: "036000291452", Title: "Low Tide", ArtistName: "Mara Vale", OriginalDate: "2024-03-15",
		Type: model.ReleaseSingle, Tracks: []model.Recording{lowTide}, Row: 2,
	}, actual)
}

func TestRead_MarshalsEmptyListsAsArrays(t *testing.T) {
	actual, err := json.Marshal(readCatalog(t, "UPC", "036000291452"))

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"releases": [{"upc": "036000291452", "title": "", "artistName": "", "originalDate": "", "tracks": []}],
		"recordingsWithoutUpc": [],
		"errors": []
	}`, string(actual))
}

func TestRead_RefusesUnusableFiles(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected catalogfile.FileErrorReason
	}{
		"empty":            {"", catalogfile.ReasonNoReleases},
		"blank template":   {catalogfile.Template, catalogfile.ReasonNoReleases},
		"no identifiers":   {"Title,Artist\nNight Ferry,Mara Vale", catalogfile.ReasonNoHeader},
		"xls":              {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", catalogfile.ReasonOldWorkbook},
		"image":            {"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", catalogfile.ReasonNotTable},
		"truncated ZIP":    {"PK\x03\x04\x14\x00", catalogfile.ReasonNotTable},
		"too many bytes":   {strings.Repeat("a", catalogfile.MaxFileBytes+1), catalogfile.ReasonTooLarge},
		"too many columns": {"UPC" + strings.Repeat(",a", 1000), catalogfile.ReasonTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readFileError(t, testCase.content).Reason)
		})
	}
}

func TestRead_ReturnsSourceError(t *testing.T) {
	_, err := catalogfile.Read(iotest.ErrReader(assert.AnError))

	assert.ErrorIs(t, err, assert.AnError)
}
