// Package storetest gives each test its own migrated schema on a real
// PostgreSQL server, and builds fixtures in it.
package storetest

import (
	"context"
	"fmt"
	"log/slog"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/store"
)

const maxConnectionCount = 5

// NewStore returns a store on a schema from AcquireSchema.
func NewStore(t testing.TB) *store.Store {
	t.Helper()
	return OpenStore(t, AcquireSchema(t))
}

// OpenStore opens and migrates databaseURL until the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	return OpenLoggingStore(t, databaseURL, slog.DiscardHandler)
}

// OpenLoggingStore is OpenStore with a handler for the store's log.
func OpenLoggingStore(t testing.TB, databaseURL string, logHandler slog.Handler) *store.Store {
	t.Helper()
	database, err := store.Open(databaseURL, maxConnectionCount, slog.New(logHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	require.NoError(t, database.Migrate(t.Context()))
	return database
}

// ExecuteSQL runs one statement on its own connection to databaseURL.
func ExecuteSQL(t testing.TB, databaseURL, statement string, args ...any) {
	t.Helper()
	require.NoError(t, executeStatement(databaseURL, statement, args...))
}

// executeStatement takes no context, because it also runs after t.Context is canceled.
func executeStatement(databaseURL, statement string, args ...any) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("start PostgreSQL, or set DATABASE_URL to its address: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, args...)
	return err
}

// CountRows returns the number of rows in source, which is a table name with an optional WHERE clause.
func CountRows(t testing.TB, databaseURL, source string, args ...any) int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var rowCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}
