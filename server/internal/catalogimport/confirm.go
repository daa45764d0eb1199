package catalogimport

import (
	"context"
	"errors"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// The fields that Confirm names in a *model.ValidationError. An item's ID follows each prefix.
const (
	FieldItems       = "items"
	FieldTitlePrefix = "title-"
	FieldDatePrefix  = "date-"
)

// Selection is the user's choice in the preview.
type Selection struct {
	// Items has an entry for each selected item ID.
	Items             map[string]ItemInput
	IsProfileSelected bool
}

// ItemInput is text that the user typed. Only the fields that the candidate needs are read.
type ItemInput struct {
	Title        string
	OriginalDate string
}

// Confirm queues the selection for saving. It returns the joined validation
// errors, or model.ErrInvalidState when the import is no longer in the preview.
func (service *Service) Confirm(ctx context.Context, catalogImport model.CatalogImport, selection Selection) error {
	if catalogImport.State != model.ImportPreview {
		return model.ErrInvalidState
	}
	preview, err := service.GetPreview(ctx, catalogImport)
	if err != nil {
		return err
	}
	items, err := service.selectItems(preview.Candidates, selection)
	if err != nil {
		return err
	}
	catalogImport.IsProfileSelected = selection.IsProfileSelected && catalogImport.Profile != nil
	if len(items) == 0 && !catalogImport.IsProfileSelected {
		return &model.ValidationError{Field: FieldItems, Message: "Tick at least one release."}
	}
	return service.queueItems(ctx, catalogImport, model.ImportSaving, items)
}

func (service *Service) selectItems(candidates []Candidate, selection Selection) ([]model.ImportItem, error) {
	var items []model.ImportItem
	var fieldErrors []error
	for _, candidate := range candidates {
		input, isSelected := selection.Items[candidate.ID]
		if !isSelected || !candidate.IsSelectable() {
			continue
		}
		item := candidate.ImportItem
		item.IsSelected, item.IsPending = true, true
		var titleErr, dateErr error
		if candidate.NeedsTitle() {
			item.Title, titleErr = catalog.ParseTitle(FieldTitlePrefix+item.ID, input.Title)
		}
		if candidate.NeedsDate() {
			item.OriginalDate, dateErr = catalog.ParseOriginalDate(FieldDatePrefix+item.ID, input.OriginalDate, service.deps.Now())
		}
		items = append(items, item)
		fieldErrors = append(fieldErrors, titleErr, dateErr)
	}
	return items, errors.Join(fieldErrors...)
}

// Retry asks the platforms that did not answer again, and then returns to the
// preview. It returns model.ErrInvalidState while the import is being processed.
func (service *Service) Retry(ctx context.Context, catalogImport model.CatalogImport) error {
	if catalogImport.State == model.ImportLookingUp || catalogImport.State == model.ImportSaving {
		return model.ErrInvalidState
	}
	items, err := service.deps.Store.ListImportItems(ctx, catalogImport.ID)
	if err != nil {
		return err
	}
	for index := range items {
		item := &items[index]
		item.IsPending = item.IsPending || item.HasOutcome(model.OutcomeInconclusive)
		item.IsSelected, item.Result, item.CoverKey = false, "", ""
	}
	catalogImport.IsLinkPending = catalogImport.Link != nil && catalogImport.Problem != ""
	catalogImport.Problem = ""
	return service.queueItems(ctx, catalogImport, model.ImportLookingUp, items)
}

func (service *Service) queueItems(ctx context.Context, catalogImport model.CatalogImport, nextState model.ImportState, items []model.ImportItem) error {
	previousState := catalogImport.State
	catalogImport.State = nextState
	catalogImport.DueAt = service.deps.Now()
	return service.deps.Store.RunInTransaction(ctx, func(tx *store.Store) error {
		if err := tx.UpdateCatalogImport(ctx, catalogImport, previousState); err != nil {
			return err
		}
		return tx.UpdateImportItems(ctx, items)
	})
}
