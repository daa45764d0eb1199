package devserver

import (
	"fmt"
	"log/slog"
	"math"
	"net"
	"time"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/config"
)

const (
	// secretKey is constant, so that sessions survive a restart.
	secretKey = "stillspin-development-only-secret-key" //nolint:gosec // It signs tokens only for the loopback dev server.
	// maxConnectionCount lets several dev servers share PostgreSQL's default limit of 100.
	maxConnectionCount = 8
	// The poll intervals are longer than in production, because miniredis starts a Lua interpreter for each poll.
	userPollInterval      = 200 * time.Millisecond
	scheduledPollInterval = 2 * time.Second
)

// Settings are the only environment variables that the dev server reads, so real
// credentials in the shell never reach it. A port of 0 selects a free one.
type Settings struct {
	Port        int    `env:"PORT" envDefault:"8080"`
	ConsolePort int    `env:"DEV_CONSOLE_PORT" envDefault:"8090"`
	PreviewPort int    `env:"PREVIEW_PORT" envDefault:"5173"`
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres:///stillspin_dev"`
	// RedisURL, when set, replaces miniredis.
	RedisURL string     `env:"REDIS_URL"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	Check    check.Config
}

// Addresses are the origins that a developer opens.
type Addresses struct {
	API     string `json:"api"`
	Console string `json:"console"`
	Preview string `json:"preview"`
}

// formatOrigin uses "localhost", because a passkey's relying party cannot be an IP address.
func formatOrigin(port int) string {
	return fmt.Sprintf("http://localhost:%d", port)
}

func getPort(listener net.Listener) int {
	return listener.Addr().(*net.TCPAddr).Port
}

func buildConfig(settings Settings, addresses Addresses, fakes *standIns) config.Config {
	settings.Check.UserPollInterval = userPollInterval
	settings.Check.ScheduledPollInterval = scheduledPollInterval
	return config.Config{
		PublicURL:    addresses.API,
		SecretKey:    secretKey,
		SupportEmail: "support@stillspin.example",
		RedisURL:     fakes.redisURL,
		Database:     config.Database{URL: settings.DatabaseURL, MaxConnectionCount: maxConnectionCount},
		SMTP:         fakes.inbox.GetSMTPConfig(),
		Covers:       fakes.storage.GetCoversConfig(),
		Check:        settings.Check,
		Platforms:    fakes.platforms.Config(),
		Auth: auth.Config{
			Secret:              secretKey,
			PublicURL:           addresses.API,
			ExtraPasskeyOrigins: []string{addresses.Preview},
			// Every request comes from the loopback address.
			ClientRequestLimit: math.MaxInt32,
		},
	}
}
