// Package devdb manages the development database. It also stores the stand-ins'
// state there, so that the two cannot disagree after a restart.
package devdb

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"stillspin.app/server/internal/app"
)

const (
	maintenanceDatabaseName = "postgres"
	unknownDatabaseCode     = "3D000"
	lockNotAvailableCode    = "55P03"
)

const createStandInTablesSQL = `
CREATE TABLE IF NOT EXISTS dev_platforms (id boolean PRIMARY KEY DEFAULT true CHECK (id), catalogs bytea NOT NULL);
CREATE TABLE IF NOT EXISTS dev_covers (key text PRIMARY KEY, metadata jsonb NOT NULL, content bytea NOT NULL)`

// The reasons for which Open refuses a database.
var (
	ErrInUse       = errors.New("another dev server is using this database: stop it, or set DATABASE_URL to another database")
	ErrForeignData = errors.New("the database has tables that the dev server did not create and would erase: set DATABASE_URL to a new database")
)

// Database is one dev server's exclusive access to its database.
type Database struct {
	pool *pgxpool.Pool
	// session holds the advisory lock and the snapshot's temporary tables.
	session            *pgxpool.Conn
	snapshotTableNames []string
}

// Open creates the database at databaseURL when it is absent, and claims it.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, app.DescribeDatabaseFailure(err)
	}
	session, err := acquireSession(ctx, pool)
	if err != nil {
		pool.Close()
		return nil, app.DescribeDatabaseFailure(err)
	}
	database := &Database{pool: pool, session: session}
	if err := database.claimSchema(ctx); err != nil {
		database.Close()
		return nil, err
	}
	return database, nil
}

// Close releases the database for another dev server.
func (database *Database) Close() {
	// PostgreSQL ends a closed session asynchronously, which is too late for an immediate restart.
	_, _ = database.session.Exec(context.Background(), "SELECT pg_advisory_unlock_all()")
	database.session.Release()
	database.pool.Close()
}

func acquireSession(ctx context.Context, pool *pgxpool.Pool) (*pgxpool.Conn, error) {
	session, err := pool.Acquire(ctx)
	if !hasErrorCode(err, unknownDatabaseCode) {
		return session, err
	}
	if err := createDatabase(ctx, pool.Config().ConnConfig); err != nil {
		return nil, err
	}
	return pool.Acquire(ctx)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", config.Database, err)
	}
	return nil
}

func (database *Database) claimSchema(ctx context.Context) error {
	var isLocked, isEmptyOrOwned bool
	err := database.session.QueryRow(ctx, `
		SELECT pg_try_advisory_lock(hashtext('dev server ' || current_schema())),
		       (SELECT coalesce(bool_or(tablename = 'dev_platforms'), true) FROM pg_tables WHERE schemaname = current_schema())`,
	).Scan(&isLocked, &isEmptyOrOwned)
	switch {
	case err != nil:
		return fmt.Errorf("lock database: %w", err)
	case !isLocked:
		return ErrInUse
	case !isEmptyOrOwned:
		return ErrForeignData
	}
	_, err = database.session.Exec(ctx, createStandInTablesSQL)
	return err
}

func hasErrorCode(err error, code string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.Code == code
}
