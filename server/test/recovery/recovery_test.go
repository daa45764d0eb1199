//go:build recovery

package recovery_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

// stopWorkerMidCheck stops the worker when seven platforms have raised their alert and Deezer has not answered.
func (f *fixture) stopWorkerMidCheck(signal syscall.Signal) (exitErr error) {
	f.Platforms.SetFault(model.PlatformDeezer, fakeplatform.FaultHang)
	defer f.Platforms.SetFault(model.PlatformDeezer, fakeplatform.FaultNone)
	f.skipConfirmationDelay()
	f.WaitForRows("check_platforms WHERE platform = 'deezer' AND state = 'running'")
	f.WaitUntil(func() bool { return f.CountRows("alerts") == 7 })
	return f.worker.Stop(signal)
}

func TestWorker_KilledMidCheck(t *testing.T) {
	f := newFixture(t)

	require.EqualError(t, f.stopWorkerMidCheck(syscall.SIGKILL), "signal: killed")
	f.skipLeaseDuration()
	f.StartWorker()

	f.assertTakedownReportedOnce(t)
}

func TestWorker_TerminatedMidCheck(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.stopWorkerMidCheck(syscall.SIGTERM))
	f.StartWorker()

	f.assertTakedownReportedOnce(t)
}

func TestWorker_KilledBetweenMisses(t *testing.T) {
	f := newFixture(t)

	require.EqualError(t, f.worker.Stop(syscall.SIGKILL), "signal: killed")
	f.skipConfirmationDelay()
	f.StartWorker()

	f.assertTakedownReportedOnce(t)
}

func TestWorker_RunsBesideSecondWorker(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.worker.Stop(syscall.SIGTERM))
	f.skipConfirmationDelay()

	f.StartWorker()
	f.StartWorker()

	f.assertTakedownReportedOnce(t)
}

func TestRedis_EmptiedWithQueuedCheck(t *testing.T) {
	f := newFixture(t)
	f.StartServer()
	client := f.NewClient()
	client.SignInToApp(ownerEmail)
	require.NoError(t, syscall.Kill(f.worker.GetPID(), syscall.SIGSTOP))
	client.CallAPI(http.MethodPost, "/releases/"+f.release.ID+"/checks", nil)

	require.NoError(t, f.Redis.NewClient().FlushAll(t.Context()).Err())
	f.skipLeaseDuration()
	require.NoError(t, syscall.Kill(f.worker.GetPID(), syscall.SIGCONT))

	f.assertTakedownReportedOnce(t)
}

func TestRedis_RestartedAfterCheckCameDue(t *testing.T) {
	f := newFixture(t)
	f.Redis.Stop()
	f.skipConfirmationDelay()
	f.WaitForRows("checks WHERE state = 'queued'")
	// A renewed lease shows that the recovery sweep has also run without Redis.
	f.skipLeaseDuration()
	f.WaitForRows("check_platforms WHERE state = 'queued' AND lease_expires_at > now()")

	f.Redis.Restart()
	f.skipLeaseDuration()

	f.assertTakedownReportedOnce(t)
}

func TestPostgreSQL_ConnectionsDroppedMidCommit(t *testing.T) {
	f := newFixture(t)

	// The table lock holds the worker in a transaction that has written its listing and not its alert.
	require.NoError(t, pgx.BeginFunc(t.Context(), f.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), "LOCK alerts IN SHARE MODE")
		require.NoError(t, err)
		f.skipConfirmationDelay()
		f.WaitForRows("pg_stat_activity WHERE application_name = $1 AND wait_event = 'relation'", f.ApplicationName)
		f.ExecuteSQL("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1", f.ApplicationName)
		return nil
	}))
	f.skipLeaseDuration()

	f.assertTakedownReportedOnce(t)
}
