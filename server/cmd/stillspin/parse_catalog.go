package main

import (
	"os"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/catalogfile"
)

func newParseCatalogCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "parse-catalog FILE",
		Short: "Print the releases and row errors that an import reads from a file",
		Args:  cobra.ExactArgs(1),
		RunE:  runParseCatalog,
	}
}

func runParseCatalog(command *cobra.Command, arguments []string) error {
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer file.Close()
	catalog, err := catalogfile.Read(file)
	if err != nil {
		return err
	}
	return printJSON(command, catalog)
}
