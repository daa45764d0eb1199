package app

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"
)

const cleanupInterval = time.Hour

// RunWorkers runs every background loop until ctx ends or one of them fails.
// It can be called again after it has returned.
func (app *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, runLoop := range []func(context.Context) error{
		app.Checks.RunScheduler, app.Checks.RunWorkers, app.Outbox.Run, app.imports.Run, app.runCleanup,
	} {
		group.Go(func() error { return runLoop(ctx) })
	}
	return group.Wait()
}

// runCleanup starts with a pass, so that frequent restarts cannot postpone a purge.
func (app *App) runCleanup(ctx context.Context) error {
	for {
		err := errors.Join(
			app.Accounts.PurgeDeletedAccounts(ctx),
			app.auth.PruneExpired(ctx),
			app.imports.PruneImports(ctx),
			app.Outbox.PrunePushMessages(ctx),
		)
		if err != nil && ctx.Err() == nil {
			app.options.Log.Error("delete expired data", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(cleanupInterval):
		}
	}
}
