package devserver

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/dev/seed"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

// snapshotLifetime ends before the seed's next scheduled checks are due. After
// it, a reset seeds again, so that the data's times stay relative to the present.
const snapshotLifetime = 30 * time.Minute

func (server *server) loadOrSeed(ctx context.Context) error {
	isSeeded, err := server.database.IsSeeded(ctx)
	if err != nil {
		return err
	}
	if isSeeded {
		return server.loadStandIns(ctx)
	}
	return server.seedDatabase(ctx)
}

func (server *server) loadStandIns(ctx context.Context) error {
	return errors.Join(
		server.database.LoadPlatforms(ctx, server.fakes.platforms),
		server.database.LoadCovers(ctx, server.fakes.storage),
	)
}

func (server *server) seedDatabase(ctx context.Context) error {
	platforms := server.fakes.platforms
	platforms.Reset()
	if err := server.database.DeleteAllRows(ctx); err != nil {
		return fmt.Errorf("empty database: %w", err)
	}
	if err := seed.Run(ctx, server.app, platforms, &server.clock); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	platforms.ResetRequestCounts()
	if err := server.database.DeleteOutboxEntries(ctx); err != nil {
		return fmt.Errorf("discard seed notifications: %w", err)
	}
	if err := server.database.SavePlatforms(ctx, platforms); err != nil {
		return fmt.Errorf("save fake platforms: %w", err)
	}
	if err := server.database.TakeSnapshot(ctx); err != nil {
		return fmt.Errorf("take snapshot: %w", err)
	}
	// Round(0) removes the monotonic reading, which stops while a laptop sleeps.
	server.seededAt = time.Now().Round(0)
	return nil
}

// resetState restores the seed state while no other request runs.
func (server *server) resetState(ctx context.Context) error {
	server.resetLock.Lock()
	defer server.resetLock.Unlock()
	defer server.fakes.inbox.Clear()
	return errors.Join(server.closeSockets(ctx), server.restoreSeedData(ctx), server.clearPlatformLimits(ctx))
}

func (server *server) restoreSeedData(ctx context.Context) error {
	if time.Since(server.seededAt) > snapshotLifetime {
		server.stopWorkers()
		defer server.startWorkers()
		return server.seedDatabase(ctx)
	}
	// The workers keep running: a job whose row the snapshot lacks changes nothing.
	if err := server.database.RestoreSnapshot(ctx); err != nil {
		return fmt.Errorf("restore snapshot: %w", err)
	}
	return server.loadStandIns(ctx)
}

// closeSockets disconnects the sessions that the reset deletes.
func (server *server) closeSockets(ctx context.Context) error {
	accountIDs, err := server.database.ListSignedInAccountIDs(ctx)
	for _, accountID := range accountIDs {
		server.app.Events.CloseAccountSockets(ctx, accountID)
	}
	return err
}

// clearPlatformLimits deletes the adapters' pauses, quota counts and cached tokens.
func (server *server) clearPlatformLimits(ctx context.Context) error {
	for _, code := range model.AllPlatforms {
		keys, err := server.app.Redis.Keys(ctx, transport.GetRedisKeyPrefix(code)+"*").Result()
		if err == nil && len(keys) > 0 {
			err = server.app.Redis.Del(ctx, keys...).Err()
		}
		if err != nil {
			return fmt.Errorf("clear limits of %s: %w", code, err)
		}
	}
	return nil
}

// waitForReset exempts WebSockets, which would hold the lock for as long as they are open.
func (server *server) waitForReset(c *gin.Context) {
	if c.FullPath() != eventsPath {
		server.resetLock.RLock()
		defer server.resetLock.RUnlock()
	}
	c.Next()
}
