package website

import (
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/model"
)

const profileField = "profile"

// selector decides which candidates are selected when the preview is shown.
type selector func(catalogimport.Candidate) bool

type candidateRow struct {
	catalogimport.Candidate
	IsChecked  bool
	TitleField field
	DateField  field
}

type previewView struct {
	Import                 model.CatalogImport
	Artist                 model.Artist
	Selectable             []candidateRow
	Imported               []model.Release
	UnidentifiedRecordings []model.ImportItem
	UnreachablePlatforms   []model.PlatformCode
	ProblemCount           int
	IsProfileNameEqual     bool
	IsProfileChecked       bool
}

func (s *server) confirmImport(c *gin.Context, catalogImport model.CatalogImport) error {
	selection := catalogimport.Selection{Items: map[string]catalogimport.ItemInput{}, IsProfileSelected: c.Request.PostForm.Has(profileField)}
	for _, itemID := range c.Request.PostForm[catalogimport.FieldItems] {
		selection.Items[itemID] = catalogimport.ItemInput{
			Title:        getFormValue(c, catalogimport.FieldTitlePrefix+itemID),
			OriginalDate: getFormValue(c, catalogimport.FieldDatePrefix+itemID),
		}
	}
	err := s.Imports.Confirm(c.Request.Context(), catalogImport, selection)
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		wasSelected := func(candidate catalogimport.Candidate) bool { return lo.HasKey(selection.Items, candidate.ID) }
		return s.renderPreview(c, catalogImport, rejected, wasSelected)
	}
	return redirectToImport(c, catalogImport, err)
}

// changeImportSelection selects or deselects every release and keeps the typed values.
func (s *server) changeImportSelection(c *gin.Context, catalogImport model.CatalogImport) error {
	if catalogImport.State != model.ImportPreview {
		return redirectTo(c, getImportPath(catalogImport.ID))
	}
	isSelected := func(catalogimport.Candidate) bool { return getFormValue(c, "select") == "all" }
	return s.renderPreview(c, catalogImport, form{values: c.Request.PostForm}, isSelected)
}

func (s *server) renderPreview(c *gin.Context, catalogImport model.CatalogImport, values form, isSelected selector) error {
	artist, err := s.getArtist(c, catalogImport.ArtistID)
	if err != nil {
		return err
	}
	preview, err := s.Imports.GetPreview(c.Request.Context(), catalogImport)
	if err != nil {
		return err
	}
	view := previewView{
		Import:                 catalogImport,
		Artist:                 artist,
		UnidentifiedRecordings: preview.UnidentifiedRecordings,
		UnreachablePlatforms:   listUnreachablePlatforms(preview),
		ProblemCount:           len(catalogImport.RowErrors) + len(preview.UnidentifiedRecordings),
		IsProfileNameEqual:     model.IsSameText(lo.FromPtr(catalogImport.Profile).Name, artist.Name),
	}
	view.IsProfileChecked = values.values.Has(profileField)
	if values.values == nil {
		view.IsProfileChecked = view.IsProfileNameEqual
	}
	for _, candidate := range preview.Candidates {
		if candidate.IsSelectable() {
			view.Selectable = append(view.Selectable, buildCandidateRow(candidate, values, isSelected(candidate)))
		} else {
			view.Imported = append(view.Imported, *candidate.ExistingRelease)
		}
	}
	return s.renderForm(c, "import/preview", view, values)
}

func buildCandidateRow(candidate catalogimport.Candidate, values form, isChecked bool) candidateRow {
	row := candidateRow{
		Candidate:  candidate,
		IsChecked:  isChecked,
		TitleField: values.GetField(catalogimport.FieldTitlePrefix + candidate.ID),
		DateField:  values.GetField(catalogimport.FieldDatePrefix + candidate.ID),
	}
	// A single is usually named after its track.
	if !values.values.Has(row.TitleField.Name) && len(candidate.Tracks) == 1 {
		row.TitleField.Value = candidate.Tracks[0].Title
	}
	return row
}

func listUnreachablePlatforms(preview catalogimport.Preview) []model.PlatformCode {
	var platforms []model.PlatformCode
	for _, candidate := range preview.Candidates {
		platforms = append(platforms, candidate.ListPlatforms(model.OutcomeInconclusive)...)
	}
	for _, recording := range preview.UnidentifiedRecordings {
		platforms = append(platforms, recording.ListPlatforms(model.OutcomeInconclusive)...)
	}
	slices.SortFunc(platforms, model.ComparePlatforms)
	return slices.Compact(platforms)
}
