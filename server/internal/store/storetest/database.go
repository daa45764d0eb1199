// Package storetest gives each test its own migrated schema on a real
// PostgreSQL server, and builds fixtures in it.
package storetest

import (
	"cmp"
	"context"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	defaultDatabaseURL = "postgres:///postgres"
	maxConnectionCount = 5
)

// NewStore returns a store on a new, migrated schema.
func NewStore(t testing.TB) *store.Store {
	t.Helper()
	return OpenStore(t, CreateSchema(t))
}

// OpenStore opens and migrates databaseURL until the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	return openLoggingStore(t, databaseURL, slog.DiscardHandler)
}

func openLoggingStore(t testing.TB, databaseURL string, logHandler slog.Handler) *store.Store {
	t.Helper()
	database, err := store.Open(databaseURL, maxConnectionCount, slog.New(logHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	require.NoError(t, database.Migrate(t.Context()))
	return database
}

// CreateSchema creates an empty schema on the server at DATABASE_URL, drops it
// when the test ends, and returns a URL that selects it.
func CreateSchema(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	schemaName := "stillspin_test_" + strings.ReplaceAll(model.NewID(), "-", "")
	ExecuteSQL(t, serverURL, "CREATE SCHEMA "+schemaName)
	t.Cleanup(func() { ExecuteSQL(t, serverURL, "DROP SCHEMA "+schemaName+" CASCADE") })

	schemaURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	parameters := schemaURL.Query()
	parameters.Set("search_path", schemaName)
	parameters.Set("synchronous_commit", "off")
	schemaURL.RawQuery = parameters.Encode()
	return schemaURL.String()
}

// ExecuteSQL runs one statement on its own connection to databaseURL.
func ExecuteSQL(t testing.TB, databaseURL, statement string, args ...any) {
	t.Helper()
	// Cleanup functions run after t.Context is canceled.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL to its address")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, args...)
	require.NoError(t, err)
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
