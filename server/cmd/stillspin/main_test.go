package main

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

func runCommand(ctx context.Context, arguments ...string) (string, error) {
	var output strings.Builder
	root := newRootCommand()
	root.SetArgs(arguments)
	root.SetOut(&output)
	root.SetErr(io.Discard)
	err := root.ExecuteContext(ctx)
	return output.String(), err
}

// startCommand fails the test unless the command stops cleanly when the test ends.
func startCommand(t *testing.T, name string) {
	var process errgroup.Group
	process.Go(func() error {
		_, err := runCommand(t.Context(), name)
		return err
	})
	t.Cleanup(func() { require.NoError(t, process.Wait()) })
}

func setVariables(t *testing.T, variables map[string]string) {
	for name, value := range variables {
		t.Setenv(name, value)
	}
}

func getUnusedURL() *url.URL {
	server := httptest.NewServer(nil)
	defer server.Close()
	return &url.URL{Scheme: "http", Host: server.Listener.Addr().String()}
}

// setProductionEnvironment points DATABASE_URL at an empty schema.
func setProductionEnvironment(t *testing.T) (databaseURL string) {
	databaseURL = storetest.CreateSchema(t)
	unusedURL := getUnusedURL()
	setVariables(t, map[string]string{
		"PUBLIC_URL":           "https://stillspin.example",
		"SECRET_KEY":           "0123456789abcdef0123456789abcdef",
		"SUPPORT_EMAIL":        "support@stillspin.example",
		"LISTEN_HOST":          "127.0.0.1",
		"DATABASE_URL":         databaseURL,
		"REDIS_URL":            "redis://" + fakeredis.StartForTest(t).Addr(),
		"SMTP_HOST":            unusedURL.Hostname(),
		"SMTP_PORT":            unusedURL.Port(),
		"MAIL_FROM":            "alerts@stillspin.example",
		"S3_ENDPOINT":          unusedURL.String(),
		"S3_BUCKET":            "covers",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
	})
	return databaseURL
}

func setMigratedEnvironment(t *testing.T) *store.Store {
	return storetest.OpenStore(t, setProductionEnvironment(t))
}

func waitForStatus(t *testing.T, address *url.URL, expectedStatus int) {
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, address.String(), nil)
		require.NoError(collect, err)
		response, err := http.DefaultClient.Do(request)
		require.NoError(collect, err)
		defer response.Body.Close()
		assert.Equal(collect, expectedStatus, response.StatusCode)
	}, time.Minute, 20*time.Millisecond)
}

func TestServe_NamesMissingSecret(t *testing.T) {
	t.Setenv("SECRET_KEY", "")

	_, err := runCommand(t.Context(), "serve")

	assert.ErrorContains(t, err, "SECRET_KEY")
}

func TestServe_RefusesOutdatedSchema(t *testing.T) {
	setProductionEnvironment(t)

	_, err := runCommand(t.Context(), "serve")

	assert.ErrorIs(t, err, app.ErrOutdatedSchema)
}

func TestServe_KeepsMetricsOffPublicPort(t *testing.T) {
	setMigratedEnvironment(t)
	publicURL, metricsURL := getUnusedURL(), getUnusedURL()
	setVariables(t, map[string]string{"PORT": publicURL.Port(), "METRICS_ADDRESS": metricsURL.Host})

	startCommand(t, "serve")

	waitForStatus(t, publicURL.JoinPath("readyz"), http.StatusNoContent)
	waitForStatus(t, publicURL.JoinPath("metrics"), http.StatusNotFound)
}

func TestWorker_ServesMetrics(t *testing.T) {
	setMigratedEnvironment(t)
	metricsURL := getUnusedURL()
	t.Setenv("METRICS_ADDRESS", metricsURL.Host)

	startCommand(t, "worker")

	waitForStatus(t, metricsURL.JoinPath("metrics"), http.StatusOK)
}

func TestWorker_NamesVariableOfUnreachableRedis(t *testing.T) {
	setProductionEnvironment(t)
	t.Setenv("REDIS_URL", "redis://"+getUnusedURL().Host+"?max_retries=-1")

	_, err := runCommand(t.Context(), "worker")

	assert.ErrorContains(t, err, "cannot reach Redis: start it, or set REDIS_URL")
}

func TestMigrate_CreatesSchema(t *testing.T) {
	databaseURL := storetest.CreateSchema(t)
	t.Setenv("DATABASE_URL", databaseURL)

	_, err := runCommand(t.Context(), "migrate")

	require.NoError(t, err)
	assert.Zero(t, storetest.CountRows(t, databaseURL, "accounts"))
}

func TestMigrate_ReportsUnreachablePostgreSQLOnOneLine(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://"+getUnusedURL().Host+"/stillspin")

	_, err := runCommand(t.Context(), "migrate")

	require.ErrorContains(t, err, "cannot reach PostgreSQL: start it, or set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestSetPlan_UpdatesAccount(t *testing.T) {
	database := setMigratedEnvironment(t)
	account := storetest.CreateAccount(t, database, "owner@example.com")

	_, err := runCommand(t.Context(), "set-plan", "--email", "Owner@example.com", "--plan", "Label", "--status", "past_due")

	require.NoError(t, err)
	account, err = database.GetAccount(t.Context(), account.ID)
	require.NoError(t, err)
	assert.Equal(t, "Label", account.PlanName)
	assert.Equal(t, model.PlanPastDue, account.PlanStatus)
}

func TestSetPlan_ReportsUnknownAccount(t *testing.T) {
	setMigratedEnvironment(t)

	_, err := runCommand(t.Context(), "set-plan", "--email", "nobody@example.com", "--status", "active")

	assert.ErrorIs(t, err, model.ErrNotFound)
}
