package catalogfile_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func FuzzRead(f *testing.F) {
	fixtures, err := os.ReadDir("testdata")
	require.NoError(f, err)
	for _, fixture := range fixtures {
		f.Add(loadFixture(f, fixture.Name()))
	}
	f.Add("0 36000 29145 2, 810121774182\n")
	f.Add("\uFEFFUPC,Title\n036000291452,Caf\xe9\n")

	f.Fuzz(func(t *testing.T, content string) {
		catalog, err := catalogfile.Read(strings.NewReader(content))
		if err != nil {
			require.ErrorAs(t, err, new(*catalogfile.FileError))
			return
		}
		require.True(t, utf8.ValidString(fmt.Sprint(catalog)))
		require.LessOrEqual(t, len(catalog.Errors), 101)
		require.Empty(t, lo.FindDuplicates(listUPCs(catalog)))
		for _, upc := range listUPCs(catalog) {
			_, err := model.ParseUPC(string(upc))
			require.NoError(t, err)
		}
	})
}
