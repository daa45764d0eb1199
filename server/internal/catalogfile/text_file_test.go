package catalogfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"stillspin.app/server/internal/model"
)

func TestRead_OrdinaryFilesEqualCleanOnes(t *testing.T) {
	const clean = "UPC,Track Title,ISRC\n036000291452,Low Tide,QZABC2400001\n036000291452,Café Noir,QZABC2400002\n"
	cases := map[string]string{
		"semicolons":         strings.ReplaceAll(clean, ",", ";"),
		"tabs":               strings.ReplaceAll(clean, ",", "\t"),
		"padded cells":       strings.ReplaceAll(clean, ",", " , "),
		"no-break spaces":    strings.ReplaceAll(clean, " ", "\u00A0"),
		"decomposed accents": strings.ReplaceAll(clean, "é", "e\u0301"),
		"CRLF":               strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(clean, "\n", "\r"),
		"empty rows":         strings.ReplaceAll(clean, "\n", "\n\n,,\n"),
		"header spelling":    strings.Replace(clean, "UPC,Track Title", "upc *,TRACK_TITLE (required)", 1),
		"title rows":         "sep=,\nCatalog; 2024\nUPC: see below\n\n" + clean,
		"footer":             clean + "Total: 2 rows,,\n",
		"concatenated files": clean + clean,
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []model.Recording{lowTide, cafeNoir}, readRelease(t, content).Tracks)
		})
	}
}

func TestRead_DecodesOneLateAccent(t *testing.T) {
	content := "UPC,Track Title,ISRC\n" + strings.Repeat("036000291452,Low Tide,QZABC2400001\n", 500) +
		"036000291452,Café Noir,QZABC2400002\n"
	cases := map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	}
	for name, textEncoding := range cases {
		t.Run(name, func(t *testing.T) {
			encoded, err := textEncoding.NewEncoder().String(content)
			require.NoError(t, err)

			assert.Equal(t, []model.Recording{lowTide, cafeNoir}, readRelease(t, encoded).Tracks)
		})
	}
}

func TestRead_DoesNotMistakeWindows1252ForLatin2(t *testing.T) {
	release := readRelease(t, "UPC,Track Title,ISRC", "036000291452,Don\x92t,QZABC2400000",
		"036000291452,Pro Nova,QZABC2400001", "036000291452,Ni\xF1o,QZABC2400002")

	assert.Equal(t, "Niño", release.Tracks[2].Title)
}

func TestRead_QuotesDoNotAffectTheNextRow(t *testing.T) {
	cases := map[string]string{
		`"Heroes" (Live)`: `"Heroes" (Live)`,
		`"Unclosed`:       `"Unclosed`,
		`12" Mix`:         `12" Mix`,
		`"Say ""Yes"""`:   `Say "Yes"`,
		"\"Two\nLines\"":  "Two\nLines",
		`"=1+1 <b>&amp;"`: "=1+1 <b>&amp;",
	}
	for cell, expectedTitle := range cases {
		t.Run(cell, func(t *testing.T) {
			release := readRelease(t, "UPC\tTrack Title\tISRC",
				"036000291452\t"+cell+"\tQZABC2400009", "036000291452\tLow Tide\tQZABC2400001")

			assert.Equal(t, []model.Recording{{Title: expectedTitle, ISRC: "QZABC2400009"}, lowTide}, release.Tracks)
		})
	}
}

func TestRead_NumbersRowsLikeASpreadsheet(t *testing.T) {
	release := readRelease(t, "UPC,\"Release\nTitle\"", "", "036000291452,Night Ferry")

	assert.Equal(t, 3, release.Row)
}

func TestRead_AcceptsUPCListWithoutHeader(t *testing.T) {
	catalog := readCatalog(t, "036000291452", "810121774182")

	assert.Equal(t, []model.UPC{"036000291452", "810121774182"}, listUPCs(catalog))
}
