package store_test

import (
	"context"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

func openDebugStore(t *testing.T) (*store.Store, *strings.Builder) {
	t.Helper()
	var output strings.Builder
	logHandler := slog.NewTextHandler(&output, &slog.HandlerOptions{Level: slog.LevelDebug})
	return storetest.OpenLoggingStore(t, storetest.AcquireSchema(t), logHandler), &output
}

func TestStatementLog_ReportsNoErrorForCanceledQuery(t *testing.T) {
	database, output := openDebugStore(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := database.GetAccount(ctx, model.NewID())

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, output.String(), "level=ERROR")
}

func TestStatementLog_OmitsParameters(t *testing.T) {
	database, output := openDebugStore(t)

	storetest.CreateAccount(t, database, "owner@example.test")

	require.Contains(t, output.String(), "INSERT INTO")
	assert.NotContains(t, output.String(), "owner@example.test")
}
