// Package checktest runs checks for tests: on real PostgreSQL and a simulated
// clock, through the production adapters against the fake platforms.
package checktest

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

const (
	trackCount         = 3
	waitTimeout        = 5 * time.Minute
	pollInterval       = 10 * time.Millisecond
	workerPollInterval = 100 * time.Millisecond
)

// Fixture has one artist, monitored on all platforms, with the default check settings.
type Fixture struct {
	check.Dependencies
	DatabaseURL string
	Platforms   *fakeplatform.Platforms
	Clock       *Clock
	Metrics     *prometheus.Registry
	Checks      *check.Service
	Artist      model.Artist
	t           testing.TB
}

// NewFixture returns a fixture without releases. No worker runs until StartWorkers.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	f := &Fixture{DatabaseURL: storetest.AcquireSchema(t), Platforms: fakeplatform.Start(), Clock: NewClock(), Metrics: prometheus.NewRegistry(), t: t}
	t.Cleanup(f.Platforms.Close)
	clients, err := registry.NewClients(f.Platforms.Config(), fakeplatform.NewTransportOptions())
	require.NoError(t, err)
	redisClient := fakeredis.NewClient(t)
	log := slog.New(slog.DiscardHandler)
	f.Dependencies = check.Dependencies{
		Store:      storetest.OpenStore(t, f.DatabaseURL),
		Redis:      redisClient,
		Clients:    clients,
		Events:     events.NewBus(redisClient, log),
		Registerer: f.Metrics,
		Now:        f.Clock.Now,
		Log:        log,
	}
	config := GetDefaultConfig()
	config.ScheduledPollInterval = workerPollInterval
	f.Checks = check.NewService(config, f.Dependencies)
	return f.WithNewAccount("Harbor Lanterns")
}

// NewLiveFixture returns a fixture with one release that a check has found on every monitored
// platform: codes, or all when none is given. Each platform adds to the time of every check.
func NewLiveFixture(t testing.TB, codes ...model.PlatformCode) (*Fixture, model.Release) {
	t.Helper()
	f := NewFixture(t)
	if len(codes) > 0 {
		f.SetMonitoredPlatforms(codes...)
	}
	release := f.AddRelease(1)
	f.RunChecks(1)
	require.Equal(t, len(f.Artist.MonitoredPlatforms), f.GetCoverage(release).LiveCount)
	return f, release
}

// GetDefaultConfig returns the settings of an operator who has set nothing.
func GetDefaultConfig() check.Config {
	return lo.Must(env.ParseAsWithOptions[check.Config](env.Options{Environment: map[string]string{}}))
}

// WithNewAccount returns a fixture on the same server for the artist of a new account.
func (f *Fixture) WithNewAccount(artistName string) *Fixture {
	other := *f
	account := storetest.CreateAccount(f.t, f.Store, model.NewID()+"@example.test")
	other.Artist = storetest.CreateArtist(f.t, f.Store, account.ID, artistName)
	// SoundCloud has no lookup by UPC or ISRC, so its profile always comes from the user.
	other.SetProfiles(model.PlatformSoundCloud, model.Profile{ID: f.Platforms.GetProfileID(model.PlatformSoundCloud, artistName), Name: artistName})
	return &other
}

// GenerateDelivery returns "Release <number>" with the tracks "Song <number>.1" to "Song <number>.3".
func (f *Fixture) GenerateDelivery(number int) fakeplatform.Release {
	return fakeplatform.GenerateRelease(f.Artist.Name, number, trackCount)
}

// AddRelease imports GenerateDelivery's result and publishes it on codes, or on all platforms when none is given.
func (f *Fixture) AddRelease(number int, codes ...model.PlatformCode) model.Release {
	delivery := f.GenerateDelivery(number)
	f.Platforms.Publish(delivery, codes...)
	return f.ImportRelease(delivery)
}

// ImportRelease adds delivery to the artist's catalog without publishing it.
func (f *Fixture) ImportRelease(delivery fakeplatform.Release) model.Release {
	release := BuildRelease(f.Artist.ID, delivery)
	release.IsAwaitingLaunch = release.IsUpcoming(f.Now())
	require.NoError(f.t, f.Store.CreateReleases(f.t.Context(), []model.Release{release}))
	return release
}

// BuildRelease returns delivery as a release in the artist's catalog.
func BuildRelease(artistID string, delivery fakeplatform.Release) model.Release {
	release := model.Release{ID: model.NewID(), ArtistID: artistID, Title: delivery.Title, Type: model.ReleaseSingle, UPC: delivery.UPC, OriginalDate: delivery.Date}
	release.Tracks = lo.Map(delivery.Tracks, func(track fakeplatform.Track, index int) model.Track {
		return model.Track{ID: model.NewID(), Title: track.Title, ISRC: track.ISRC, Position: index + 1}
	})
	return release
}

// Apply runs a scenario on the fake platforms.
func (f *Fixture) Apply(scenario fakeplatform.Scenario, code model.PlatformCode, release model.Release) {
	f.t.Helper()
	require.NoError(f.t, f.Platforms.Apply(scenario, code, release.UPC))
}

// RunChecks runs checkCount full checks, an hour apart, and returns the last.
func (f *Fixture) RunChecks(checkCount int) (lastCheck model.Check) {
	f.t.Helper()
	for range checkCount {
		f.Clock.Advance(time.Hour)
		lastCheck = f.RunCheckNow()
	}
	return lastCheck
}

// RunCheckNow runs a full check without advancing the clock.
func (f *Fixture) RunCheckNow() model.Check {
	f.t.Helper()
	finishedCheck, err := f.Checks.RunArtistCheck(f.t.Context(), f.Artist.ID)
	require.NoError(f.t, err)
	return finishedCheck
}

// StartWorkers runs the queue's workers until the test ends.
func (f *Fixture) StartWorkers() {
	result := make(chan error)
	go func() { result <- f.Checks.RunWorkers(f.t.Context()) }()
	f.t.Cleanup(func() { require.NoError(f.t, <-result) })
}

// WaitUntil fails the test unless condition becomes true.
func (f *Fixture) WaitUntil(condition func() bool) {
	f.t.Helper()
	require.Eventually(f.t, condition, waitTimeout, pollInterval)
}

// WaitForChecks returns when the workers have finished every check.
func (f *Fixture) WaitForChecks() {
	f.t.Helper()
	f.WaitUntil(func() bool { return len(f.ListUnfinishedChecks()) == 0 })
}

// UpdateSettings changes the artist's settings as the API does.
func (f *Fixture) UpdateSettings(update func(artist *model.Artist)) {
	f.RunLocked(func(ctx context.Context, tx *store.Store, before model.Artist) error {
		f.Artist = before
		update(&f.Artist)
		require.NoError(f.t, tx.UpdateArtistSettings(ctx, f.Artist))
		return check.ApplyArtistSettings(ctx, tx, before, f.Artist, f.Now())
	})
}

// SetMonitoredPlatforms turns codes on and all other platforms off.
func (f *Fixture) SetMonitoredPlatforms(codes ...model.PlatformCode) {
	f.UpdateSettings(func(artist *model.Artist) { artist.MonitoredPlatforms = codes })
}

// SetProfiles stores the artist's profiles on one platform as the website does.
func (f *Fixture) SetProfiles(code model.PlatformCode, profiles ...model.Profile) {
	f.RunLocked(func(ctx context.Context, tx *store.Store, artist model.Artist) error {
		return check.SetProfiles(ctx, tx, artist.ID, code, profiles, f.Now())
	})
}

// RunLocked commits a transaction that holds the artist's lock.
func (f *Fixture) RunLocked(run func(ctx context.Context, tx *store.Store, artist model.Artist) error) {
	f.t.Helper()
	require.NoError(f.t, f.Store.RunInTransaction(f.t.Context(), func(tx *store.Store) error {
		artist, err := tx.LockArtist(f.t.Context(), f.Artist.ID)
		require.NoError(f.t, err)
		return run(f.t.Context(), tx, artist)
	}))
}
