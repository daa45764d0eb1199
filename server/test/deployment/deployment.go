// Package deployment runs the production binary as docs/deployment.md describes, on its own
// PostgreSQL schema and redis-server, against the fake platforms, mail and storage.
package deployment

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/dev/fakestorage"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

const (
	// waitTimeout also covers the largest benchmark.
	waitTimeout  = 4 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// Deployment is a migrated database with every service that the binary needs.
type Deployment struct {
	// Settings are the environment variables of the processes that start afterwards.
	Settings map[string]string
	// ApplicationName identifies the processes' connections in pg_stat_activity.
	ApplicationName string

	Platforms *fakeplatform.Platforms
	Inbox     *fakemail.Inbox
	Redis     *fakeredis.Server
	Store     *store.Store
	Pool      *pgxpool.Pool
	serverURL string
	t         testing.TB
}

// New returns a deployment in which no process runs yet.
func New(t testing.TB) *Deployment {
	t.Helper()
	d := &Deployment{
		ApplicationName: model.NewID(),
		Platforms:       fakeplatform.Start(),
		Inbox:           lo.Must(fakemail.Start()),
		Redis:           fakeredis.StartForTest(t),
		t:               t,
	}
	storage := fakestorage.Start()
	t.Cleanup(d.Platforms.Close)
	t.Cleanup(d.Inbox.Close)
	t.Cleanup(storage.Close)

	databaseURL := storetest.CreateSchema(t)
	d.Settings = d.buildSettings(databaseURL, storage.URL)
	output, err := d.newCommand("migrate").CombinedOutput()
	require.NoError(t, err, "%s", output)
	d.Store = storetest.OpenStore(t, databaseURL)
	d.Pool = lo.Must(pgxpool.New(t.Context(), databaseURL))
	t.Cleanup(d.Pool.Close)
	return d
}

func (d *Deployment) buildSettings(databaseURL, storageURL string) map[string]string {
	smtp := d.Inbox.GetSMTPConfig()
	return lo.Assign(d.Platforms.Environment(), map[string]string{
		"PUBLIC_URL":           "http://localhost",
		"LISTEN_HOST":          "127.0.0.1",
		"PORT":                 "0",
		"SECRET_KEY":           strings.Repeat("s", 32),
		"DATABASE_URL":         databaseURL + "&application_name=" + d.ApplicationName,
		"REDIS_URL":            "redis://" + d.Redis.Addr(),
		"SMTP_HOST":            smtp.Host,
		"SMTP_PORT":            strconv.Itoa(smtp.Port),
		"SMTP_SECURITY":        "none",
		"S3_ENDPOINT":          storageURL,
		"S3_BUCKET":            fakestorage.Bucket,
		"S3_ACCESS_KEY_ID":     fakestorage.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": fakestorage.SecretAccessKey,
	})
}

// ExecuteSQL runs one statement in the deployment's schema.
func (d *Deployment) ExecuteSQL(statement string, args ...any) {
	d.t.Helper()
	_, err := d.Pool.Exec(d.t.Context(), statement, args...)
	require.NoError(d.t, err)
}

// CountRows returns the number of rows in source, which is a table name with an optional WHERE clause.
func (d *Deployment) CountRows(source string, args ...any) (rowCount int) {
	d.t.Helper()
	require.NoError(d.t, d.Pool.QueryRow(d.t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// WaitUntil fails the test unless condition becomes true. Unlike require.Eventually,
// it calls condition on the test's goroutine, so that a failure in it ends the test at once.
func (d *Deployment) WaitUntil(condition func() bool) {
	d.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(d.t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}

// WaitForRows returns when CountRows finds at least one row.
func (d *Deployment) WaitForRows(source string, args ...any) {
	d.t.Helper()
	d.WaitUntil(func() bool { return d.CountRows(source, args...) > 0 })
}

// RunScheduledChecks makes every artist due, and returns the time from the scheduler's
// next round until a worker has finished the last check.
func (d *Deployment) RunScheduledChecks() time.Duration {
	d.t.Helper()
	artistCount, dueTime := d.CountRows("artists"), time.Now()
	d.ExecuteSQL("UPDATE artists SET next_check_at = $1", dueTime)
	d.WaitForRows("checks WHERE started_at >= $1", dueTime)
	startTime := time.Now()
	d.WaitUntil(func() bool { return d.CountRows("artists WHERE last_check_at >= $1", dueTime) == artistCount })
	return time.Since(startTime)
}
