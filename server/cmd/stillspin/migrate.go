package main

import (
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/config"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	}
}

func runMigrate(command *cobra.Command, _ []string) error {
	settings, err := config.Parse[config.Database](os.Environ())
	if err != nil {
		return err
	}
	if err := app.Migrate(command.Context(), settings, slog.Default()); err != nil {
		return err
	}
	command.Println("The database schema is current.")
	return nil
}
