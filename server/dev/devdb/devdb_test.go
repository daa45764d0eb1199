package devdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/store/storetest"
)

func TestOpen_RefusesDatabaseWithOtherTables(t *testing.T) {
	databaseURL := storetest.CreateSchema(t)
	storetest.ExecuteSQL(t, databaseURL, "CREATE TABLE accounts (id uuid)")

	_, err := Open(t.Context(), databaseURL)

	assert.ErrorIs(t, err, ErrForeignData)
}

func TestOpen_RefusesSecondServer(t *testing.T) {
	databaseURL := storetest.CreateSchema(t)
	database, err := Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer database.Close()

	_, err = Open(t.Context(), databaseURL)

	assert.ErrorIs(t, err, ErrInUse)
}
