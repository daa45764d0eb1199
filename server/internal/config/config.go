// Package config reads the server's settings from environment variables. Every
// error names the variable to correct.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/notify"
	"stillspin.app/server/internal/platform"
)

const minSecretKeyBytes = 32

// Config holds the settings of the serve and worker processes. .env.example describes each.
type Config struct {
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	SecretKey      string     `env:"SECRET_KEY,notEmpty"`
	SupportEmail   string     `env:"SUPPORT_EMAIL,notEmpty"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	Host           string     `env:"LISTEN_HOST"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	Database  Database
	Auth      auth.Config
	SMTP      notify.SMTPConfig
	Covers    covers.Config
	Check     check.Config
	Platforms platform.Config
}

// Database holds the only settings that the migrate command needs.
type Database struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Load parses and validates environment, which has the form of os.Environ.
func Load(environment []string) (Config, error) {
	config, err := Parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	config.Auth.PublicURL = config.PublicURL
	config.Auth.Secret = config.SecretKey
	return config, errors.Join(
		validatePublicURL(config.PublicURL),
		validateSecretKey(config.SecretKey),
		validatePositive("CHECK_INTERVAL", config.Check.Interval),
		validatePositive("CONFIRMATION_DELAY", config.Check.ConfirmationDelay),
		validatePositive("PLATFORM_WORKER_COUNT", config.Check.PlatformWorkerCount),
		validatePositive("USER_WORKER_COUNT", config.Check.UserWorkerCount),
		validatePositive("SIGN_IN_CLIENT_REQUEST_LIMIT", config.Auth.ClientRequestLimit),
		validatePositive("DATABASE_MAX_CONNECTIONS", config.Database.MaxConnectionCount),
	)
}

// Parse reads one group of settings, for a command that needs no others.
func Parse[Settings any](environment []string) (Settings, error) {
	// The library reports a malformed value by its Go field name, so each variable is first parsed alone.
	variables := env.ToMap(environment)
	for name, value := range variables {
		_, err := env.ParseAsWithOptions[Settings](env.Options{Environment: map[string]string{name: value}})
		if parseError, isMalformed := errors.AsType[env.ParseError](err); isMalformed {
			return *new(Settings), fmt.Errorf("parse %s: %w", name, parseError.Err)
		}
	}
	return env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
}

func validatePublicURL(publicURL string) error {
	parsed, err := url.Parse(publicURL)
	if err != nil || parsed.Host == "" || publicURL != parsed.Scheme+"://"+parsed.Host {
		return fmt.Errorf("PUBLIC_URL is %q, expected an origin such as https://stillspin.example", publicURL)
	}
	isLoopback := parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1"
	if parsed.Scheme == "https" || parsed.Scheme == "http" && isLoopback {
		return nil
	}
	return fmt.Errorf("PUBLIC_URL is %q, expected https", publicURL)
}

func validateSecretKey(secretKey string) error {
	if len(secretKey) < minSecretKeyBytes {
		return fmt.Errorf("SECRET_KEY has %d bytes, expected at least %d", len(secretKey), minSecretKeyBytes)
	}
	return nil
}

func validatePositive[Number int | time.Duration](variableName string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", variableName, value)
	}
	return nil
}
