package website

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/model"
)

const progressRefreshSeconds = "1"

type importProgressView struct {
	model.ImportProgress
	IsSaving bool
}

type importResultView struct {
	ImportID      string
	Artist        model.Artist
	Candidates    []catalogimport.Candidate
	AddedCount    int
	HasUnverified bool
}

// handleImport passes the account's import that the path names to handler.
func (s *server) handleImport(handler func(*gin.Context, model.CatalogImport) error) gin.HandlerFunc {
	return s.handle(func(c *gin.Context) error {
		catalogImport, err := s.Store.GetCatalogImport(c.Request.Context(), getAccount(c).ID, c.Param("importID"))
		if err != nil {
			return err
		}
		return handler(c, catalogImport)
	})
}

func (s *server) showImport(c *gin.Context, catalogImport model.CatalogImport) error {
	switch catalogImport.State {
	case model.ImportPreview:
		return s.renderPreview(c, catalogImport, form{}, catalogimport.Candidate.IsSelectedByDefault)
	case model.ImportDone:
		return s.renderImportResult(c, catalogImport)
	case model.ImportFailed:
		return s.renderPage(c, "import/failed", catalogImport)
	default:
		return s.renderImportProgress(c, catalogImport)
	}
}

func (s *server) renderImportProgress(c *gin.Context, catalogImport model.CatalogImport) error {
	progress, err := s.Store.GetImportProgress(c.Request.Context(), catalogImport)
	if err != nil {
		return err
	}
	c.Header("Refresh", progressRefreshSeconds)
	return s.renderPage(c, "import/progress", importProgressView{ImportProgress: progress, IsSaving: catalogImport.State == model.ImportSaving})
}

func (s *server) renderImportResult(c *gin.Context, catalogImport model.CatalogImport) error {
	artist, err := s.getArtist(c, catalogImport.ArtistID)
	if err != nil {
		return err
	}
	preview, err := s.Imports.GetPreview(c.Request.Context(), catalogImport)
	if err != nil {
		return err
	}
	counts := lo.CountValuesBy(preview.Candidates, func(candidate catalogimport.Candidate) model.ImportResult { return candidate.Result })
	return s.renderPage(c, "import/result", importResultView{
		ImportID:      catalogImport.ID,
		Artist:        artist,
		Candidates:    lo.Filter(preview.Candidates, func(candidate catalogimport.Candidate, _ int) bool { return candidate.IsSelected }),
		AddedCount:    counts[model.ResultAdded],
		HasUnverified: counts[model.ResultUnverified] > 0,
	})
}

func (s *server) retryImport(c *gin.Context, catalogImport model.CatalogImport) error {
	return redirectToImport(c, catalogImport, s.Imports.Retry(c.Request.Context(), catalogImport))
}

// redirectToImport treats a repeated submission like the first: both lead to the import's current state.
func redirectToImport(c *gin.Context, catalogImport model.CatalogImport, submissionErr error) error {
	if submissionErr != nil && !errors.Is(submissionErr, model.ErrInvalidState) {
		return submissionErr
	}
	return redirectTo(c, getImportPath(catalogImport.ID))
}

// serveImportCover relays a cover that is not in the bucket yet, so that the browser contacts no platform.
func (s *server) serveImportCover(c *gin.Context, catalogImport model.CatalogImport) error {
	item, err := s.Store.GetImportItem(c.Request.Context(), catalogImport.ID, c.Param("itemID"))
	if err != nil {
		return err
	}
	image, err := s.Covers.DownloadImage(c.Request.Context(), item.CoverURL)
	if err != nil {
		return errors.Join(model.ErrNotFound, err)
	}
	c.Header("Cache-Control", "private, max-age=86400")
	c.Data(http.StatusOK, image.ContentType, image.Data)
	return nil
}
