package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/config"
	"stillspin.app/server/internal/store"
)

// ErrOutdatedSchema stops a process whose queries would fail on the database.
var ErrOutdatedSchema = errors.New("the database schema is outdated: run `stillspin migrate`")

// Migrate applies the pending migrations on its own connections.
func Migrate(ctx context.Context, settings config.Database, log *slog.Logger) error {
	database, err := openStore(settings, log)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx), database.Close())
}

func openStore(settings config.Database, log *slog.Logger) (*store.Store, error) {
	database, err := store.Open(settings.URL, settings.MaxConnectionCount, log)
	if err != nil {
		return nil, DescribeDatabaseFailure(err)
	}
	return database, nil
}

// DescribeDatabaseFailure returns a one-line error, although pgx reports each connection attempt on its own line.
func DescribeDatabaseFailure(cause error) error {
	causeLine := strings.Join(strings.Fields(cause.Error()), " ")
	return fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL to its address, as postgres://USER:PASSWORD@HOST/DATABASE (%s)", causeLine)
}

func requireCurrentSchema(ctx context.Context, database *store.Store) error {
	hasPending, err := database.HasPendingMigrations(ctx)
	if err == nil && hasPending {
		return ErrOutdatedSchema
	}
	return err
}

func openRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error can repeat the URL with its password.
		return nil, errors.New("REDIS_URL is invalid, expected redis://[user:password@]host:port/database")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		_ = client.Close()
		return nil, fmt.Errorf("cannot reach Redis: start it, or set REDIS_URL to its address (%w)", err)
	}
	return client, nil
}
