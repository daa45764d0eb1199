// Package devserver hands stand-ins to the production wiring and serves the dev console beside it.
package devserver

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"stillspin.app/server/dev/coverart"
	"stillspin.app/server/dev/devdb"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/seed"
	"stillspin.app/server/internal/app"
)

type server struct {
	addresses Addresses
	app       *app.App
	database  *devdb.Database
	fakes     *standIns
	clock     seed.Clock
	log       *slog.Logger

	// resetLock is held exclusively by a reset and shared by every other request.
	resetLock   sync.RWMutex
	seededAt    time.Time
	stopWorkers func()
	// scenarioMutex keeps an older export of the catalogs from overwriting a newer one.
	scenarioMutex sync.Mutex
}

// Run serves until ctx ends. Connections wait until the database is seeded, and onReady is called then.
func Run(ctx context.Context, settings Settings, onReady func(Addresses)) error {
	apiListener, err := app.Listen(ctx, fmt.Sprintf("127.0.0.1:%d", settings.Port), "PORT")
	if err != nil {
		return err
	}
	defer apiListener.Close()
	consoleListener, err := app.Listen(ctx, fmt.Sprintf("127.0.0.1:%d", settings.ConsolePort), "DEV_CONSOLE_PORT")
	if err != nil {
		return err
	}
	defer consoleListener.Close()

	server := newServer(settings, apiListener, consoleListener)
	if server.database, err = devdb.Open(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	defer server.database.Close()
	if server.fakes, err = startStandIns(server.database, settings.RedisURL); err != nil {
		return err
	}
	defer server.fakes.close()
	if server.app, err = server.openApp(ctx, settings); err != nil {
		return err
	}
	defer server.app.Close()
	if err := server.loadOrSeed(ctx); err != nil {
		return err
	}
	onReady(server.addresses)
	return server.serveRequests(ctx, apiListener, consoleListener)
}

func newServer(settings Settings, apiListener, consoleListener net.Listener) *server {
	return &server{
		addresses: Addresses{
			API:     formatOrigin(getPort(apiListener)),
			Console: formatOrigin(getPort(consoleListener)),
			Preview: formatOrigin(settings.PreviewPort),
		},
		log: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
	}
}

func (server *server) openApp(ctx context.Context, settings Settings) (*app.App, error) {
	appConfig := buildConfig(settings, server.addresses, server.fakes)
	if err := app.Migrate(ctx, appConfig.Database, server.log); err != nil {
		return nil, err
	}
	return app.Open(ctx, appConfig, app.Options{
		Now:               server.clock.Now,
		Log:               server.log,
		ImageTransport:    coverart.Transport{},
		PlatformTransport: fakeplatform.NewTransportOptions(),
		FrameOrigins:      previewFrameOrigins,
	})
}

func (server *server) serveRequests(ctx context.Context, apiListener, consoleListener net.Listener) error {
	handler, err := server.app.NewHandler(newLoopbackCORS(), adaptPreviewSocket, server.waitForReset)
	if err != nil {
		return err
	}
	server.startWorkers()
	defer func() {
		server.resetLock.Lock()
		defer server.resetLock.Unlock()
		server.stopWorkers()
	}()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.app.Serve(ctx, apiListener, handler) })
	group.Go(func() error { return app.ServeHandler(ctx, consoleListener, server.newConsoleHandler()) })
	return group.Wait()
}

func (server *server) startWorkers() {
	ctx, cancel := context.WithCancel(context.Background())
	var workers sync.WaitGroup
	workers.Go(func() {
		if err := server.app.RunWorkers(ctx); err != nil {
			server.log.Error("run workers", "error", err)
		}
	})
	server.stopWorkers = func() {
		cancel()
		workers.Wait()
	}
}
