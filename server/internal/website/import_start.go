package website

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/model"
)

// maxUploadBytes leaves room for the multipart headers around the file.
const maxUploadBytes = catalogfile.MaxFileBytes + 64<<10

// importMethods are the path segments of the three forms. Each is also the name of its form's field.
var importMethods = []string{catalogimport.FieldLink, catalogimport.FieldUPCList, catalogimport.FieldFile}

var errUploadTooLarge = &model.ValidationError{Field: catalogimport.FieldFile, Message: catalogfile.ErrFileTooLarge.Message}

type importFormView struct {
	Artist             model.Artist
	Method             string
	UnfinishedImportID string
	MaxFileBytes       int
	TooLargeMessage    string
}

func (s *server) showImportForm(c *gin.Context, artist model.Artist) error {
	return s.renderImportForm(c, artist, form{})
}

func (s *server) renderImportForm(c *gin.Context, artist model.Artist, values form) error {
	view := importFormView{
		Artist:          artist,
		Method:          cmp.Or(c.Param("method"), catalogimport.FieldLink),
		MaxFileBytes:    catalogfile.MaxFileBytes,
		TooLargeMessage: errUploadTooLarge.Message,
	}
	if !slices.Contains(importMethods, view.Method) {
		return model.ErrNotFound
	}
	newest, err := s.Store.FindNewestCatalogImport(c.Request.Context(), artist.ID)
	if err != nil {
		return err
	}
	if newest != nil && newest.State != model.ImportDone && newest.State != model.ImportFailed {
		view.UnfinishedImportID = newest.ID
	}
	return s.renderForm(c, "import/start", view, values)
}

func (s *server) startImport(c *gin.Context, artist model.Artist) error {
	importID, err := s.createImport(c, artist)
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderImportForm(c, artist, rejected)
	}
	if err != nil {
		return err
	}
	return redirectTo(c, getImportPath(importID))
}

func (s *server) createImport(c *gin.Context, artist model.Artist) (string, error) {
	switch method := c.Param("method"); method {
	case catalogimport.FieldLink:
		return s.Imports.StartLinkImport(c.Request.Context(), artist, getFormValue(c, method))
	case catalogimport.FieldUPCList:
		return s.Imports.StartUPCListImport(c.Request.Context(), artist, getFormValue(c, method))
	case catalogimport.FieldFile:
		return s.createFileImport(c, artist)
	default:
		return "", model.ErrNotFound
	}
}

// createFileImport streams the upload to the reader, so that it is never written to disk.
func (s *server) createFileImport(c *gin.Context, artist model.Artist) (string, error) {
	if c.Request.ContentLength > maxUploadBytes {
		return "", errUploadTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	parts, err := c.Request.MultipartReader()
	if err != nil {
		return "", fmt.Errorf("%w: %w", errMalformedRequest, err)
	}
	file, err := parts.NextPart()
	if err != nil {
		return "", fmt.Errorf("%w: %w", errMalformedRequest, err)
	}
	if file.FileName() == "" {
		return "", &model.ValidationError{Field: catalogimport.FieldFile, Message: "Choose a file."}
	}
	importID, err := s.Imports.StartFileImport(c.Request.Context(), artist, file)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return "", errUploadTooLarge
	}
	return importID, err
}

func downloadCatalogTemplate(c *gin.Context) {
	c.Header("Content-Disposition", "attachment; filename="+catalogfile.TemplateFileName)
	c.Data(http.StatusOK, catalogfile.TemplateContentType, []byte(catalogfile.Template))
}
