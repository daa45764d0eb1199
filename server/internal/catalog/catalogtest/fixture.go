// Package catalogtest connects the catalog and check services to PostgreSQL and the
// fake platforms, for the tests of the packages that change a catalog.
package catalogtest

import (
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/dev/fakestorage"
	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/covers/coverstest"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

const (
	Email      = "owner@example.test"
	ArtistName = "Harbor Lanterns"
)

var startTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// Fixture has one account with an active plan and one artist without releases. To keep checks
// short, the artist monitors two platforms that match by UPC and one that matches by title.
type Fixture struct {
	catalog.Dependencies
	Catalog   *catalog.Service
	Platforms *fakeplatform.Platforms
	Storage   *fakestorage.Storage
	Recorder  *eventstest.Recorder
	Counter   *storetest.StatementCounter
	Account   model.Account
	Artist    model.Artist

	elapsedNanoseconds atomic.Int64
}

// NewFixture returns a fixture whose clock starts at noon on 2027-01-08.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	f := &Fixture{Platforms: fakeplatform.Start(), Recorder: eventstest.NewRecorder(t)}
	t.Cleanup(f.Platforms.Close)
	f.Store, f.Counter = storetest.OpenCountingStore(t, storetest.AcquireSchema(t))
	f.Clients = lo.Must(registry.NewClients(f.Platforms.Config(), fakeplatform.NewTransportOptions()))
	f.Covers, f.Storage = coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))
	f.Events = f.Recorder.Bus
	f.Now = func() time.Time { return startTime.Add(time.Duration(f.elapsedNanoseconds.Load())) }
	f.Log = slog.New(slog.NewTextHandler(t.Output(), nil))
	f.Checks = check.NewService(check.Config{Interval: time.Hour, ConfirmationDelay: 10 * time.Minute}, check.Dependencies{
		Store: f.Store, Redis: fakeredis.NewClient(t), Clients: f.Clients, Events: f.Events,
		Registerer: prometheus.NewRegistry(), Now: f.Now, Log: f.Log,
	})
	f.Catalog = catalog.NewService(f.Dependencies)
	f.Account = storetest.CreateAccount(t, f.Store, Email)
	f.Artist = model.NewArtist(f.Account.ID, ArtistName)
	f.Artist.MonitoredPlatforms = []model.PlatformCode{model.PlatformSpotify, model.PlatformDeezer, model.PlatformPandora}
	require.NoError(t, f.Store.CreateArtist(t.Context(), &f.Artist))
	return f
}

// AdvanceClock moves the services' time forward.
func (f *Fixture) AdvanceClock(duration time.Duration) {
	f.elapsedNanoseconds.Add(int64(duration))
}

// PublishRelease makes "Release <number>" by the artist live on every platform, with a cover.
func (f *Fixture) PublishRelease(number, trackCount int) fakeplatform.Release {
	delivery := fakeplatform.GenerateRelease(ArtistName, number, trackCount)
	delivery.CoverURL = coverstest.ImageURL
	f.Platforms.Publish(delivery)
	return delivery
}

// CreateRelease adds delivery to the artist's catalog, with a cover.
func (f *Fixture) CreateRelease(t testing.TB, delivery fakeplatform.Release) model.Release {
	t.Helper()
	details := catalog.ReleaseDetails{Title: delivery.Title, UPC: delivery.UPC, OriginalDate: delivery.Date, Recordings: delivery.Recordings()}
	release := catalog.NewRelease(f.Artist.ID, details, f.Now())
	release.CoverKey = lo.Must(f.Covers.CopyCover(t.Context(), f.Account.ID, coverstest.ImageURL))
	require.NoError(t, f.Store.CreateReleases(t.Context(), []model.Release{release}))
	return release
}

// RunCheck runs a check an hour after the previous one.
func (f *Fixture) RunCheck(t testing.TB) {
	t.Helper()
	f.AdvanceClock(time.Hour)
	_, err := f.Checks.RunArtistCheck(t.Context(), f.Artist.ID)
	require.NoError(t, err)
}

// RunChecks runs the two checks that confirm an absence.
func (f *Fixture) RunChecks(t testing.TB) {
	t.Helper()
	for range model.ConfirmedMissCount {
		f.RunCheck(t)
	}
}

// RaiseAlert runs checks before and after scenario, and returns the one open group that results.
func (f *Fixture) RaiseAlert(t testing.TB, scenario fakeplatform.Scenario, code model.PlatformCode, upc model.UPC) model.AlertGroup {
	t.Helper()
	f.RunCheck(t)
	require.NoError(t, f.Platforms.Apply(scenario, code, upc))
	f.RunChecks(t)
	groups := f.ListOpenAlertGroups(t)
	require.Len(t, groups, 1)
	return groups[0]
}

// ListOpenAlertGroups returns the account's open groups.
func (f *Fixture) ListOpenAlertGroups(t testing.TB) []model.AlertGroup {
	t.Helper()
	page, err := f.Store.ListAlertGroups(t.Context(), f.Account.ID, store.AlertFilter{State: model.AlertOpen}, store.PageRequest{})
	require.NoError(t, err)
	return page.Items
}

// GetAlertGroup returns the stored state of a group.
func (f *Fixture) GetAlertGroup(t testing.TB, groupID string) model.AlertGroup {
	t.Helper()
	group, err := f.Store.GetAlertGroup(t.Context(), f.Account.ID, groupID)
	require.NoError(t, err)
	return group
}

// ListReleases returns the artist's releases with their tracks.
func (f *Fixture) ListReleases(t testing.TB) []model.Release {
	t.Helper()
	releases, err := f.Store.ListCatalog(t.Context(), f.Artist.ID)
	require.NoError(t, err)
	return releases
}

// ListReleaseTitles returns the titles of ListReleases.
func (f *Fixture) ListReleaseTitles(t testing.TB) []string {
	t.Helper()
	return lo.Map(f.ListReleases(t), func(release model.Release, _ int) string { return release.Title })
}

// GetArtistSummary returns the stored state of the artist.
func (f *Fixture) GetArtistSummary(t testing.TB) model.ArtistSummary {
	t.Helper()
	summary, err := f.Store.GetArtistSummary(t.Context(), f.Account.ID, f.Artist.ID)
	require.NoError(t, err)
	return summary
}

// GetSpotifyLink returns the link to the Spotify profile with the name.
func (f *Fixture) GetSpotifyLink(artistName string) string {
	return "https://open.spotify.com/artist/" + f.Platforms.GetProfileID(model.PlatformSpotify, artistName)
}

// ListSpotifyProfileNames returns the names of the profiles that checks scan on Spotify.
func (f *Fixture) ListSpotifyProfileNames(t testing.TB) []string {
	t.Helper()
	artistPlatform, err := f.Store.GetArtistPlatform(t.Context(), f.Artist.ID, model.PlatformSpotify)
	require.NoError(t, err)
	return lo.Map(artistPlatform.Profiles, func(profile model.Profile, _ int) string { return profile.Name })
}
