package main

import (
	"context"
	"log/slog"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/config"
)

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Schedule and run checks, imports, notifications and cleanup",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runProcess(command, runWorkers) },
	}
}

func runWorkers(ctx context.Context, application *app.App, settings config.Config) error {
	slog.Info("worker started", "check_interval", settings.Check.Interval.String())
	return application.RunWorkers(ctx)
}
