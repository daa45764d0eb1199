package check_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

func TestMain(m *testing.M) {
	// The platform transport logs each pause to the default logger.
	slog.SetDefault(slog.New(slog.DiscardHandler))
	storetest.RunTests(m)
}

type alertKinds = map[model.PlatformCode][]model.AlertKind

func buildAlertKinds(kind model.AlertKind, codes ...model.PlatformCode) alertKinds {
	return lo.SliceToMap(codes, func(code model.PlatformCode) (model.PlatformCode, []model.AlertKind) {
		return code, []model.AlertKind{kind}
	})
}

// runQueuedJobs does the workers' work in the calling goroutine.
func runQueuedJobs(t testing.TB, f *checktest.Fixture) {
	t.Helper()
	for _, queuedCheck := range f.ListUnfinishedChecks() {
		for _, code := range model.AllPlatforms {
			require.NoError(t, f.Checks.RunJob(t.Context(), queuedCheck.ID, code))
		}
	}
}

func runDueChecks(t testing.TB, f *checktest.Fixture) {
	t.Helper()
	require.NoError(t, f.Checks.QueueDueChecks(t.Context()))
	runQueuedJobs(t, f)
}

// queueDueCheck runs one scheduler round and returns the only check that it queued.
func queueDueCheck(t testing.TB, f *checktest.Fixture) model.Check {
	t.Helper()
	require.NoError(t, f.Checks.QueueDueChecks(t.Context()))
	checks := f.ListUnfinishedChecks()
	require.Len(t, checks, 1)
	return f.GetCheck(checks[0].ID)
}

func requestCheck(t testing.TB, f *checktest.Fixture, release model.Release) model.Check {
	t.Helper()
	queuedCheck, err := f.Checks.RequestReleaseCheck(t.Context(), f.Artist.AccountID, release.ID)
	require.NoError(t, err)
	return queuedCheck
}

func getPlatformResult(result model.Check, code model.PlatformCode) model.CheckPlatform {
	part, _ := lo.Find(result.Platforms, func(part model.CheckPlatform) bool { return part.Platform == code })
	return part
}

func dismissAlerts(t testing.TB, f *checktest.Fixture) {
	for _, group := range f.ListAlertGroups() {
		f.RunLocked(func(ctx context.Context, tx *store.Store, artist model.Artist) error {
			selection := store.AlertSelection{GroupID: group.ID, Platforms: artist.MonitoredPlatforms}
			closedAlerts, err := tx.CloseSelectedAlerts(ctx, selection, model.AlertDismissed, f.Now())
			require.NoError(t, err)
			require.NoError(t, check.AcceptDetailChanges(ctx, tx, closedAlerts))
			return tx.RefreshAlertGroups(ctx, []string{group.ID})
		})
	}
}

func newFixtureWithFirstMiss(t *testing.T) *checktest.Fixture {
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)
	return f
}

// addOtherLiveAccount returns a second account with a release that a check has found on Spotify.
func addOtherLiveAccount(f *checktest.Fixture) (*checktest.Fixture, model.Release) {
	other := f.WithNewAccount("Other Artist")
	other.SetMonitoredPlatforms(model.PlatformSpotify)
	release := other.AddRelease(100)
	other.RunCheckNow()
	return other, release
}

func countStoredScans(t testing.TB, f *checktest.Fixture) int {
	return storetest.CountRows(t, f.DatabaseURL, "artist_platforms WHERE scanned_at IS NOT NULL")
}

func startMove(t testing.TB, f *checktest.Fixture, release model.Release) {
	t.Helper()
	request := moves.Request{ReleaseID: release.ID, Reason: model.MoveDistributorSwitch, NewDistributorID: "amuse", ExpectedDate: "2030-01-01"}
	_, err := moves.NewService(f.Store, f.Events, f.Now).Start(t.Context(), f.Artist.AccountID, request)
	require.NoError(t, err)
}

func getActiveMove(t testing.TB, f *checktest.Fixture) model.Move {
	t.Helper()
	activeMoves, err := f.Store.ListActiveMoves(t.Context(), f.Artist.ID)
	require.NoError(t, err)
	require.Len(t, activeMoves, 1)
	return activeMoves[0]
}

// hookedClient calls afterObserve between an observation and its commit.
type hookedClient struct {
	platform.Client
	afterObserve func(platform.Request)
}

func (client hookedClient) Observe(ctx context.Context, request platform.Request) model.Observation {
	defer client.afterObserve(request)
	return client.Client.Observe(ctx, request)
}

// runAfterNextObservation runs hook once, between the platform's next observation and its commit.
func runAfterNextObservation(f *checktest.Fixture, code model.PlatformCode, hook func(platform.Request)) {
	client := f.Clients[code]
	f.Clients[code] = hookedClient{Client: client, afterObserve: func(request platform.Request) {
		f.Clients[code] = client
		hook(request)
	}}
}
