package main

import (
	"context"
	"log/slog"
	"net"
	"strconv"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API, live updates and the website",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runProcess(command, serveRequests) },
	}
}

func serveRequests(ctx context.Context, application *app.App, settings config.Config) error {
	handler, err := application.NewHandler()
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, net.JoinHostPort(settings.Host, strconv.Itoa(int(settings.Port))), "PORT")
	if err != nil {
		return err
	}
	slog.Info("server started", "address", listener.Addr().String())
	return application.Serve(ctx, listener, handler)
}
