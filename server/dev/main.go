// Command dev runs the whole server on loopback with seed data and with stand-ins
// for the platforms, mail, S3 and Redis. It needs only PostgreSQL.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"stillspin.app/server/dev/devserver"
	"stillspin.app/server/dev/seed"
	"stillspin.app/server/internal/config"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse[devserver.Settings](os.Environ())
	if err != nil {
		return err
	}
	fmt.Println("Starting the server. Seeding a new database takes a few seconds.")
	return devserver.Run(ctx, settings, printAddresses)
}

func printAddresses(addresses devserver.Addresses) {
	fmt.Printf("\nStillspin is running\n\n  App preview   %s\n  Website       %s/web/\n  API           %s\n  Dev console   %s\n",
		addresses.Preview, addresses.API, addresses.API, addresses.Console)
	fmt.Print("\nTest logins (sign-in codes arrive in the dev console)\n\n")
	for _, login := range seed.Logins {
		fmt.Printf("  %-20s %s\n", login.Email, login.Description)
	}
	fmt.Println()
}
