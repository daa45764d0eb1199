package store_test

import (
	"database/sql"
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
	"stillspin.app/server/migrations"
)

const version9RowID = "01a2f7cc-0000-7000-8000-000000000001"

//go:embed testdata/version_9.sql
var version9RowsSQL string

func createVersion9Schema(t *testing.T) (databaseURL string) {
	t.Helper()
	databaseURL = storetest.CreateSchema(t)
	pool := lo.Must(sql.Open("pgx", databaseURL))
	defer pool.Close()
	_, err := lo.Must(goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)).UpTo(t.Context(), 9)
	require.NoError(t, err)
	storetest.ExecuteSQL(t, databaseURL, version9RowsSQL)
	return databaseURL
}

func TestMigrate_SummarizesCatalogsOfVersion9(t *testing.T) {
	database := storetest.OpenStore(t, createVersion9Schema(t))

	summary, err := database.GetArtistSummary(t.Context(), version9RowID, version9RowID)

	require.NoError(t, err)
	assert.Equal(t, 2, summary.ReleaseCount)
	assert.Equal(t, "undertow.jpg", summary.CoverKey)
}

func TestMigrate_DecodesEveryJSONFieldOfVersion9(t *testing.T) {
	databaseURL := createVersion9Schema(t)
	database := storetest.OpenStore(t, databaseURL)

	listing := lo.Must(database.GetListing(t.Context(), version9RowID, model.PlatformDeezer))
	alert := lo.Must(database.GetAlert(t.Context(), version9RowID, version9RowID))
	move := lo.Must(database.GetMove(t.Context(), version9RowID, version9RowID))

	for source, decoded := range map[string]any{
		"listings WHERE edition <@ $1":  listing.Edition,
		"listings WHERE baseline <@ $1": listing.Baseline,
		"alerts WHERE evidence <@ $1":   alert.Evidence,
		"moves WHERE kit <@ $1":         move.Kit,
	} {
		assert.Equal(t, 1, storetest.CountRows(t, databaseURL, source, lo.Must(json.Marshal(decoded))), source)
	}
}
