package catalogimport

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
)

const unpublishedUPC = "036000291452"

type fixture struct {
	*catalogtest.Fixture
	service *Service
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := catalogtest.NewFixture(t)
	return fixture{f, NewService(Dependencies{Store: f.Store, Clients: f.Clients, Covers: f.Covers, Catalog: f.Catalog, Now: f.Now, Log: f.Log})}
}

func (f fixture) lookUpLink(t *testing.T, link string) model.CatalogImport {
	t.Helper()
	return f.processImport(t, lo.Must(f.service.StartLinkImport(t.Context(), f.Artist, link)))
}

func (f fixture) lookUpUPC(t *testing.T, upc model.UPC) model.CatalogImport {
	t.Helper()
	return f.processImport(t, lo.Must(f.service.StartUPCListImport(t.Context(), f.Artist, string(upc))))
}

func (f fixture) lookUpFile(t *testing.T, rows ...string) model.CatalogImport {
	t.Helper()
	return f.processImport(t, lo.Must(f.service.StartFileImport(t.Context(), f.Artist, strings.NewReader(strings.Join(rows, "\n")))))
}

// processImport runs the worker's steps and returns the import's resulting state.
func (f fixture) processImport(t *testing.T, importID string) model.CatalogImport {
	t.Helper()
	require.NoError(t, f.service.ProcessDueImports(t.Context()))
	return lo.Must(f.Store.GetCatalogImport(t.Context(), f.Account.ID, importID))
}

func (f fixture) getPreview(t *testing.T, catalogImport model.CatalogImport) Preview {
	t.Helper()
	preview, err := f.service.GetPreview(t.Context(), catalogImport)
	require.NoError(t, err)
	return preview
}

func (f fixture) getWarningsByTitle(t *testing.T, catalogImport model.CatalogImport) map[string]model.ImportWarning {
	t.Helper()
	return lo.SliceToMap(f.getPreview(t, catalogImport).Candidates, func(candidate Candidate) (string, model.ImportWarning) {
		return candidate.Title, candidate.Warning
	})
}

func (f fixture) selectAll(t *testing.T, catalogImport model.CatalogImport, input ItemInput) Selection {
	t.Helper()
	candidates := f.getPreview(t, catalogImport).Candidates
	return Selection{Items: lo.SliceToMap(candidates, func(candidate Candidate) (string, ItemInput) { return candidate.ID, input })}
}

// saveDefaults confirms what the preview selects by default.
func (f fixture) saveDefaults(t *testing.T, catalogImport model.CatalogImport) {
	t.Helper()
	items := lo.FilterSliceToMap(f.getPreview(t, catalogImport).Candidates, func(candidate Candidate) (string, ItemInput, bool) {
		return candidate.ID, ItemInput{}, candidate.IsSelectedByDefault()
	})
	f.saveSelection(t, catalogImport, Selection{Items: items, IsProfileSelected: true})
}

func (f fixture) saveSelection(t *testing.T, catalogImport model.CatalogImport, selection Selection) {
	t.Helper()
	require.NoError(t, f.service.Confirm(t.Context(), catalogImport, selection))
	require.Equal(t, model.ImportDone, f.processImport(t, catalogImport.ID).State)
}
