package storetest

import (
	"cmp"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

// sharedSchemaCount also limits a package's concurrent database tests, so that all
// packages together fit PostgreSQL's default of 100 connections on any number of cores.
const sharedSchemaCount = 2

// DELETE is faster than TRUNCATE on small tables.
const deleteAllRowsSQL = `
DO $$
DECLARE table_name text;
BEGIN
    FOR table_name IN SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'goose_db_version' LOOP
        EXECUTE format('DELETE FROM %I', table_name);
    END LOOP;
END $$`

var serverURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")

// idleSchemaNames has an empty name for each shared schema that no test has needed yet.
var idleSchemaNames chan string

// testsWithSchema is the set of running tests that have called AcquireSchema.
var testsWithSchema sync.Map

// RunTests runs a package's tests and then drops the schemas that they shared. Call it from TestMain.
func RunTests(m *testing.M) {
	idleSchemaNames = make(chan string, sharedSchemaCount)
	for range sharedSchemaCount {
		idleSchemaNames <- ""
	}

	m.Run()

	close(idleSchemaNames)
	for schemaName := range idleSchemaNames {
		if schemaName == "" {
			continue
		}
		if err := dropSchema(schemaName); err != nil {
			log.Fatalf("drop schema %s: %v", schemaName, err)
		}
	}
}

// AcquireSchema returns the URL of a schema without rows, which no other test uses until
// this one ends. It keeps the tables of earlier tests, so OpenStore migrates it only once.
// A test that alters a table must undo the change.
func AcquireSchema(t testing.TB) string {
	t.Helper()
	require.NotNil(t, idleSchemaNames, "call storetest.RunTests from this package's TestMain")
	_, hasSchema := testsWithSchema.LoadOrStore(t, true)
	require.False(t, hasSchema, "a second schema in one test can deadlock the pool: use a subtest for each")
	t.Cleanup(func() { testsWithSchema.Delete(t) })

	schemaName := <-idleSchemaNames
	t.Cleanup(func() { idleSchemaNames <- schemaName })
	if schemaName == "" {
		schemaName = createNamedSchema(t)
	}
	schemaURL := buildSchemaURL(t, schemaName)
	ExecuteSQL(t, schemaURL, deleteAllRowsSQL)
	return schemaURL
}

// CreateSchema returns the URL of a new schema without tables, and drops it when the test ends.
func CreateSchema(t testing.TB) string {
	t.Helper()
	schemaName := createNamedSchema(t)
	t.Cleanup(func() { require.NoError(t, dropSchema(schemaName)) })
	return buildSchemaURL(t, schemaName)
}

func createNamedSchema(t testing.TB) (schemaName string) {
	t.Helper()
	schemaName = "stillspin_test_" + strings.ReplaceAll(model.NewID(), "-", "")
	ExecuteSQL(t, serverURL, "CREATE SCHEMA "+schemaName)
	return schemaName
}

func dropSchema(schemaName string) error {
	return executeStatement(serverURL, "DROP SCHEMA "+schemaName+" CASCADE")
}

func buildSchemaURL(t testing.TB, schemaName string) string {
	t.Helper()
	schemaURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	parameters := schemaURL.Query()
	parameters.Set("search_path", schemaName)
	parameters.Set("synchronous_commit", "off")
	schemaURL.RawQuery = parameters.Encode()
	return schemaURL.String()
}
