package check_test

import (
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// createSecondService returns a fixture whose service shares only the servers with f's, as another process does.
func createSecondService(f *checktest.Fixture) *checktest.Fixture {
	second := *f
	second.Registerer = prometheus.NewRegistry()
	second.Checks = check.NewService(checktest.GetDefaultConfig(), second.Dependencies)
	return &second
}

func startScheduler(t *testing.T, f *checktest.Fixture) {
	result := make(chan error)
	go func() { result <- f.Checks.RunScheduler(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
}

// occupyScheduledWorkers blocks every scheduled worker of a platform until the test ends, and queues more work behind them.
func occupyScheduledWorkers(t *testing.T, f *checktest.Fixture, code model.PlatformCode) {
	f.Clients[code] = hookedClient{Client: f.Clients[code], afterObserve: func(request platform.Request) {
		if request.ScanProfile {
			<-t.Context().Done()
		}
	}}
	other := f.WithNewAccount("Other Artist")
	other.AddRelease(100)
	for range checktest.GetDefaultConfig().PlatformWorkerCount + 1 {
		require.NoError(t, f.Checks.StartArtistCheck(t.Context(), other.Artist.ID))
	}
}

func TestRunWorkers_BlockedPlatformDelaysNoOther(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)
	occupyScheduledWorkers(t, f, model.PlatformTidal)
	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))

	f.StartWorkers()

	f.WaitUntil(func() bool { return f.GetCoverage(release).LiveCount == 7 })
}

func TestRunWorkers_UserCheckPassesQueuedScheduledChecks(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	occupyScheduledWorkers(t, f, model.PlatformTidal)
	f.StartWorkers()

	userCheck := requestCheck(t, f, f.AddRelease(1))

	f.WaitUntil(func() bool { return f.GetCheck(userCheck.ID).State == model.CheckDone })
}

func TestRunWorkers_TwoProcessesRaiseEachAlertOnce(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)
	f.Clock.Advance(10 * time.Minute)

	for _, process := range []*checktest.Fixture{createSecondService(f), createSecondService(f)} {
		startScheduler(t, process)
		process.StartWorkers()
	}
	f.WaitUntil(func() bool { return len(f.ListAlerts()) > 0 })
	f.WaitForChecks()

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.AllPlatforms...), f.GetOpenAlertKinds())
	assert.Equal(t, 1, f.CountNotifications())
}
