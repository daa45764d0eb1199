package catalogimport

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/link"
	"stillspin.app/server/internal/store"
)

// The fields that the start methods name in a *model.ValidationError.
const (
	FieldLink    = catalog.FieldLink
	FieldUPCList = "upcs"
	FieldFile    = "file"
)

const maxQuotedRowErrorCount = 3

// StartLinkImport starts an import from an artist or album link and returns its ID.
func (service *Service) StartLinkImport(ctx context.Context, artist model.Artist, text string) (string, error) {
	parsedLink, err := catalog.ParseLink(text)
	if err != nil {
		return "", err
	}
	if _, isSource := service.findSource(parsedLink.Platform); !isSource {
		return "", &model.ValidationError{Field: FieldLink, Message: service.describeUnsupportedPlatform(parsedLink.Platform)}
	}
	importLink := model.ImportLink{Platform: parsedLink.Platform}
	switch {
	case parsedLink.Kind == link.KindArtist:
		importLink.ProfileID = parsedLink.ID
	case parsedLink.Kind == link.KindAlbum:
		importLink.EditionID = parsedLink.ID
	case parsedLink.AlbumID != "":
		importLink.EditionID = parsedLink.AlbumID
	default:
		return "", &model.ValidationError{Field: FieldLink, Message: "That link leads to a track. Paste the link to its album or to your artist page."}
	}
	return service.createImport(ctx, model.CatalogImport{ArtistID: artist.ID, Link: &importLink, IsLinkPending: true}, nil)
}

// StartUPCListImport starts an import from pasted UPCs and returns its ID.
func (service *Service) StartUPCListImport(ctx context.Context, artist model.Artist, text string) (string, error) {
	if strings.TrimSpace(text) == "" {
		return "", &model.ValidationError{Field: FieldUPCList, Message: "Paste at least one UPC."}
	}
	return service.startCatalogImport(ctx, artist, catalogfile.ParseUPCList(text), FieldUPCList)
}

// StartFileImport starts an import from a distributor export or spreadsheet and
// returns its ID. Only the release and track columns are stored.
func (service *Service) StartFileImport(ctx context.Context, artist model.Artist, file io.Reader) (string, error) {
	content, err := catalogfile.Read(file)
	if fileError, isFileError := errors.AsType[*catalogfile.FileError](err); isFileError {
		return "", &model.ValidationError{Field: FieldFile, Message: fileError.Message}
	}
	if err != nil {
		return "", err
	}
	return service.startCatalogImport(ctx, artist, content, FieldFile)
}

func (service *Service) startCatalogImport(ctx context.Context, artist model.Artist, content catalogfile.Catalog, field string) (string, error) {
	rowErrors := lo.Map(content.Errors, func(rowError catalogfile.RowError, _ int) string { return rowError.Message })
	items, omittedCount, err := selectFileItems(content, artist.Name, field)
	if err != nil {
		return "", err
	}
	if len(items) == 0 {
		causes := lo.Slice(rowErrors, 0, maxQuotedRowErrorCount)
		return "", &model.ValidationError{Field: field, Message: strings.Join(append([]string{"We found nothing to import."}, causes...), " ")}
	}
	rowErrors = append(rowErrors, removeImplausibleDates(items, service.deps.Now())...)
	if omittedCount > 0 {
		rowErrors = append(rowErrors, fmt.Sprintf("We left out %d more by other artists. Import this file for each of them.", omittedCount))
	}
	return service.createImport(ctx, model.CatalogImport{ArtistID: artist.ID, RowErrors: rowErrors}, items)
}

func (service *Service) createImport(ctx context.Context, catalogImport model.CatalogImport, items []model.ImportItem) (string, error) {
	catalogImport.ID = model.NewID()
	catalogImport.State = model.ImportLookingUp
	catalogImport.CreatedAt = service.deps.Now()
	catalogImport.DueAt = catalogImport.CreatedAt
	return catalogImport.ID, service.deps.Store.RunInTransaction(ctx, func(tx *store.Store) error {
		if err := tx.CreateCatalogImport(ctx, &catalogImport); err != nil {
			return err
		}
		return addPendingItems(ctx, tx, catalogImport.ID, items)
	})
}

func addPendingItems(ctx context.Context, database *store.Store, importID string, items []model.ImportItem) error {
	for index := range items {
		items[index].ID = model.NewID()
		items[index].ImportID = importID
		items[index].IsPending = true
	}
	return database.CreateImportItems(ctx, items)
}

func (service *Service) describeUnsupportedPlatform(code model.PlatformCode) string {
	message := fmt.Sprintf("We can’t import from %s.", code.DisplayName())
	if len(service.sources) == 0 {
		return message + " Import a file instead."
	}
	names := lo.Map(service.sources, func(source source, _ int) string { return source.code.DisplayName() })
	return message + " Paste a link from one of these: " + strings.Join(names, ", ") + "."
}
