package store

import (
	"context"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"stillspin.app/server/migrations"
)

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func (s *Store) Migrate(ctx context.Context) error {
	provider, err := s.newMigrationProvider(ctx)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return wrapError(err, "apply migrations")
}

// HasPendingMigrations reports whether the schema is older than this binary.
func (s *Store) HasPendingMigrations(ctx context.Context) (bool, error) {
	provider, err := s.newMigrationProvider(ctx)
	if err != nil {
		return false, err
	}
	hasPending, err := provider.HasPending(ctx)
	return hasPending, wrapError(err, "read schema version")
}

func (s *Store) newMigrationProvider(ctx context.Context) (*goose.Provider, error) {
	// The lock is per schema, so that schemas in one database migrate independently.
	var lockID int64
	if err := s.pool.QueryRowContext(ctx, "SELECT hashtext(current_schema())").Scan(&lockID); err != nil {
		return nil, wrapError(err, "read current schema")
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockID(lockID))
	if err != nil {
		return nil, wrapError(err, "create migration lock")
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files, goose.WithSessionLocker(locker))
	return provider, wrapError(err, "load migrations")
}
