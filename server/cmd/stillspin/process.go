package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/config"
)

// openApp also installs the JSON logger as the default, which the standard log package then uses.
func openApp(command *cobra.Command) (*app.App, config.Config, error) {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return nil, settings, err
	}
	log := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(log)
	application, err := app.Open(command.Context(), settings, app.Options{Now: time.Now, Log: log, ImageTransport: http.DefaultTransport})
	return application, settings, err
}

// runProcess runs a long-lived command beside the metrics listener until a signal or a failure of either.
func runProcess(command *cobra.Command, run func(context.Context, *app.App, config.Config) error) error {
	application, settings, err := openApp(command)
	if err != nil {
		return err
	}
	defer application.Close()

	group, ctx := errgroup.WithContext(command.Context())
	group.Go(func() error { return application.ServeMetrics(ctx) })
	group.Go(func() error { return run(ctx, application, settings) })
	return group.Wait()
}
