// Package app connects the server's services. The production commands and the
// dev entry point share it, and differ only in the settings and Options that they pass.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/config"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/notify"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/platform/transport"
	"stillspin.app/server/internal/reports"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

// Options are the dependencies that no environment variable selects.
type Options struct {
	Now func() time.Time
	Log *slog.Logger
	// ImageTransport downloads cover art.
	ImageTransport http.RoundTripper
	// PlatformTransport's zero value selects the production delays. Open sets its Redis.
	PlatformTransport transport.Options
	// FrameOrigins can show the website in a frame.
	FrameOrigins []string
}

// App holds one process's connections and services.
type App struct {
	Store    *store.Store
	Redis    *redis.Client
	Events   *events.Bus
	Covers   *covers.Bucket
	Clients  platform.Clients
	Accounts *accounts.Service
	Checks   *check.Service
	Moves    *moves.Service
	Reports  *reports.Service
	Triage   *triage.Service
	Outbox   *notify.Outbox

	settings config.Config
	options  Options
	metrics  *prometheus.Registry
	hub      *events.Hub
	auth     *auth.Service
	catalog  *catalog.Service
	imports  *catalogimport.Service
}

// Open connects to PostgreSQL and Redis and creates every service. It starts no goroutine of its own.
func Open(ctx context.Context, settings config.Config, options Options) (*App, error) {
	database, err := openStore(settings.Database, options.Log)
	if err != nil {
		return nil, err
	}
	redisClient, err := openRedis(ctx, settings.RedisURL)
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	app := &App{Store: database, Redis: redisClient, settings: settings, options: options, metrics: newMetricsRegistry()}
	if err := errors.Join(requireCurrentSchema(ctx, database), app.createServices()); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close closes the connections. Call it after Serve and RunWorkers have returned.
func (app *App) Close() error {
	return errors.Join(app.Redis.Close(), app.Store.Close())
}

func (app *App) createServices() error {
	now, log := app.options.Now, app.options.Log
	app.Events = events.NewBus(app.Redis, log)
	app.hub = events.NewHub(app.Redis, log)
	app.Covers = covers.NewBucket(app.settings.Covers, app.options.ImageTransport)
	app.Accounts = accounts.NewService(app.Store, app.Events, app.Covers, now)
	app.Moves = moves.NewService(app.Store, app.Events, now)
	app.Reports = reports.NewService(app.Store, app.Events, now)
	app.Triage = triage.NewService(app.Store, app.Events, now)
	return errors.Join(app.createPlatformServices(), app.createMailServices())
}

func (app *App) createPlatformServices() (err error) {
	now, log := app.options.Now, app.options.Log
	transportOptions := app.options.PlatformTransport
	transportOptions.Redis = app.Redis
	if app.Clients, err = registry.NewClients(app.settings.Platforms, transportOptions); err != nil {
		return err
	}
	app.Checks = check.NewService(app.settings.Check, check.Dependencies{
		Store: app.Store, Redis: app.Redis, Clients: app.Clients, Events: app.Events, Registerer: app.metrics, Now: now, Log: log,
	})
	app.catalog = catalog.NewService(catalog.Dependencies{
		Store: app.Store, Clients: app.Clients, Covers: app.Covers, Checks: app.Checks, Events: app.Events, Now: now, Log: log,
	})
	app.imports = catalogimport.NewService(catalogimport.Dependencies{
		Store: app.Store, Clients: app.Clients, Covers: app.Covers, Catalog: app.catalog, Now: now, Log: log,
	})
	return nil
}

func (app *App) createMailServices() error {
	settings, now := app.settings, app.options.Now
	mailer, err := notify.NewMailer(settings.SMTP)
	if err != nil {
		return err
	}
	app.Outbox = notify.NewOutbox(notify.Dependencies{
		Store: app.Store, Mailer: mailer, Events: app.Events,
		PublicURL: settings.PublicURL, Secret: []byte(settings.SecretKey), Now: now, Log: app.options.Log,
	})
	app.auth, err = auth.NewService(settings.Auth, auth.Dependencies{Store: app.Store, Mailer: mailer, Events: app.Events, Now: now})
	return err
}
