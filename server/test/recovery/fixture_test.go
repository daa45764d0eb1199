//go:build recovery

// Package recovery_test interrupts the production binary and its services. It needs redis-server.
package recovery_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
	"stillspin.app/server/test/deployment"
)

const (
	ownerEmail = "owner@example.test"
	artistName = "Harbor Lanterns"
)

var delivery = fakeplatform.GenerateRelease(artistName, 1, 3)

func TestMain(m *testing.M) {
	deployment.RunTests(m)
}

// fixture is a running worker, and a release that it has missed once on every platform.
type fixture struct {
	*deployment.Deployment
	worker  deployment.Process
	release model.Release
}

func newDeployment(t *testing.T) *deployment.Deployment {
	t.Helper()
	t.Parallel()
	d := deployment.New(t)
	// Parallel tests share PostgreSQL's default limit of 100.
	d.Settings["DATABASE_MAX_CONNECTIONS"] = "4"
	return d
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Deployment: newDeployment(t)}
	f.release = f.CreateArtist(storetest.CreateAccount(t, f.Store, ownerEmail).ID, delivery)[0]
	f.worker = f.StartWorker()
	f.RunScheduledChecks()
	require.NoError(t, f.Platforms.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, delivery.UPC))
	f.RunScheduledChecks()
	require.Equal(t, 8, f.CountRows("listings WHERE miss_count = 1"))
	return f
}

// skipConfirmationDelay makes the confirmation due, if the worker has scheduled one.
func (f *fixture) skipConfirmationDelay() {
	f.ExecuteSQL("UPDATE artists SET confirmation_at = confirmation_at - interval '10 minutes'")
}

// skipLeaseDuration spares the test the wait for lost jobs' leases to expire.
func (f *fixture) skipLeaseDuration() {
	f.ExecuteSQL("UPDATE check_platforms SET lease_expires_at = lease_expires_at - interval '30 seconds'")
}

func (f *fixture) assertTakedownReportedOnce(t *testing.T) {
	t.Helper()
	f.WaitUntil(func() bool { return f.CountRows("checks WHERE finished_at IS NOT NULL") >= 3 })
	f.WaitUntil(func() bool { return f.CountRows("outbox_entries") == 0 })

	assert.Equal(t, 3, f.CountRows("checks"))
	assert.Zero(t, f.CountRows("check_platforms WHERE state <> 'done'"))
	assert.Equal(t, 8, f.CountRows("alerts"))
	assert.Equal(t, 1, f.CountRows("alert_groups"))
	assert.Equal(t, []string{"Harbor Lanterns: Release 1 is gone from 8 platforms"}, listAlertSubjects(f.Inbox))
}

func listAlertSubjects(inbox *fakemail.Inbox) []string {
	return lo.FilterMap(inbox.ListMessages(ownerEmail), func(message fakemail.Message, _ int) (string, bool) {
		return message.Subject, message.Code == ""
	})
}
