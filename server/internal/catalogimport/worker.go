package catalogimport

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"stillspin.app/server/internal/model"
)

const (
	workerCount  = 3
	pollInterval = 500 * time.Millisecond
	// stepItemCount is small so that progress is visible and concurrent imports take turns.
	stepItemCount = 5
	// platformTimeout limits the platform requests of one step. It ends well before the lease.
	platformTimeout = 2 * time.Minute
	leaseDuration   = 3 * time.Minute
	retryDelay      = 5 * time.Second
	maxAttemptCount = 5
	retentionPeriod = 7 * 24 * time.Hour
)

// Run processes imports until ctx ends. Any number of processes can run it together.
func (service *Service) Run(ctx context.Context) error {
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() { service.pollImports(ctx) })
	}
	workers.Wait()
	return nil
}

// PruneImports deletes old imports. The releases that they added stay.
func (service *Service) PruneImports(ctx context.Context) error {
	return service.deps.Store.DeleteCatalogImportsBefore(ctx, service.deps.Now().Add(-retentionPeriod))
}

func (service *Service) pollImports(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		if err := service.ProcessDueImports(ctx); err != nil && ctx.Err() == nil {
			service.deps.Log.ErrorContext(ctx, "process imports", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// ProcessDueImports runs steps in the calling goroutine until no import is due.
func (service *Service) ProcessDueImports(ctx context.Context) error {
	for {
		now := service.deps.Now()
		catalogImport, err := service.deps.Store.ClaimCatalogImport(ctx, now, now.Add(leaseDuration))
		if err != nil || catalogImport == nil {
			return err
		}
		if err := service.processClaim(ctx, *catalogImport); err != nil {
			return fmt.Errorf("process import %s: %w", catalogImport.ID, err)
		}
	}
}

// processClaim runs one step and releases the lease.
func (service *Service) processClaim(ctx context.Context, claimed model.CatalogImport) error {
	advanced := claimed
	if err := service.runStep(ctx, &advanced); err != nil {
		// The lease is also released during shutdown, so that the next process need not wait for its end.
		claimed.DueAt = service.deps.Now().Add(retryDelay)
		return errors.Join(err, service.deps.Store.UpdateCatalogImport(context.WithoutCancel(ctx), claimed, claimed.State))
	}
	advanced.DueAt = service.deps.Now()
	advanced.AttemptCount = 0
	return service.deps.Store.UpdateCatalogImport(ctx, advanced, claimed.State)
}

// runStep advances catalogImport by one unit of work. Every step can be repeated.
func (service *Service) runStep(ctx context.Context, catalogImport *model.CatalogImport) error {
	if catalogImport.AttemptCount > maxAttemptCount {
		return service.failImport(ctx, catalogImport)
	}
	artist, err := service.deps.Store.GetImportArtist(ctx, *catalogImport)
	if err != nil {
		return err
	}
	if catalogImport.IsLinkPending {
		return service.expandLink(ctx, artist, catalogImport)
	}
	items, err := service.deps.Store.ListPendingImportItems(ctx, catalogImport.ID, stepItemCount)
	if err != nil {
		return err
	}
	isSaving := catalogImport.State == model.ImportSaving
	switch {
	case isSaving && len(items) > 0:
		return service.prepareItems(ctx, artist, items)
	case isSaving:
		catalogImport.State = model.ImportDone
		return service.saveSelection(ctx, artist, *catalogImport)
	case len(items) > 0:
		return service.lookUpItems(ctx, artist, items)
	default:
		catalogImport.State = model.ImportPreview
		return nil
	}
}

func (service *Service) failImport(ctx context.Context, catalogImport *model.CatalogImport) error {
	items, err := service.deps.Store.ListImportItems(ctx, catalogImport.ID)
	if err != nil {
		return err
	}
	service.deleteUnusedCovers(ctx, items)
	catalogImport.State = model.ImportFailed
	catalogImport.Problem = "Something went wrong on our side. Trying again won’t create duplicates."
	return nil
}
