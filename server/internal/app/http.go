package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"stillspin.app/server/internal/api"
	"stillspin.app/server/internal/website"
)

const (
	readHeaderTimeout = 10 * time.Second
	// requestTimeout leaves time to upload a 50 MB catalog file.
	requestTimeout  = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// NewHandler returns the routes of the API, the covers and the website, behind middleware.
func (app *App) NewHandler(middleware ...gin.HandlerFunc) (http.Handler, error) {
	now, log := app.options.Now, app.options.Log
	engine, err := api.NewEngine(log, app.settings.TrustedProxies)
	if err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	engine.Use(middleware...)
	err = api.Register(engine, api.Dependencies{
		Store: app.Store, Redis: app.Redis, Auth: app.auth, Accounts: app.Accounts, Triage: app.Triage,
		Reports: app.Reports, Checks: app.Checks, Moves: app.Moves, Hub: app.hub, Clients: app.Clients, Now: now,
	})
	if err != nil {
		return nil, err
	}
	app.Covers.RegisterRoutes(engine, log)
	website.Register(engine, website.Config{
		PublicURL: app.settings.PublicURL, Secret: []byte(app.settings.SecretKey),
		SupportEmail: app.settings.SupportEmail, FrameOrigins: app.options.FrameOrigins,
	}, website.Dependencies{
		Store: app.Store, Auth: app.auth, Accounts: app.Accounts, Triage: app.Triage,
		Catalog: app.catalog, Imports: app.imports, Covers: app.Covers, Now: now, Log: log,
	})
	return engine, nil
}

// Serve answers requests and relays live updates until ctx ends. Call it once.
func (app *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.hub.Run(ctx) })
	group.Go(func() error { return ServeHandler(ctx, listener, handler) })
	return group.Wait()
}

// ServeHandler serves until ctx ends, then waits for the requests in progress.
func ServeHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}

// Listen opens a TCP listener. Its error names the environment variable that selects address.
func Listen(ctx context.Context, address, variableName string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("%w; set %s to use another port", err, variableName)
	}
	return listener, nil
}
