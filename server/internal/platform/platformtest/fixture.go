// Package platformtest holds the contract suite that every platform adapter
// passes, and the fixture that connects an adapter to its fake platform.
package platformtest

import (
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/platform/transport"
)

// The artist that a Fixture publishes and observes.
const (
	ArtistName = "Marlowe Vane"
	Market     = fakeplatform.BlockedMarket
)

// Fixture is one adapter in front of an empty fake platform.
type Fixture struct {
	*StubProxy
	Platforms *fakeplatform.Platforms
	Catalog   *catalog.Catalog
	Client    platform.Client
	// A change to Config or Options takes effect with RebuildClient.
	Config  platform.Config
	Options transport.Options

	t            *testing.T
	code         model.PlatformCode
	releaseCount int
}

// NewFixture starts the fake platform and stops it when the test ends.
func NewFixture(t *testing.T, code model.PlatformCode) *Fixture {
	t.Helper()
	platforms := fakeplatform.Start(code)
	t.Cleanup(platforms.Close)

	variables := platforms.Environment()
	baseURLName := strings.ToUpper(string(code)) + "_BASE_URL"
	proxy := newStubProxy(t, variables[baseURLName])
	proxyServer := httptest.NewServer(proxy)
	t.Cleanup(proxyServer.Close)
	variables[baseURLName] = proxyServer.URL
	config, err := env.ParseAsWithOptions[platform.Config](env.Options{Environment: variables})
	require.NoError(t, err)

	fixture := &Fixture{
		StubProxy: proxy,
		Platforms: platforms,
		Catalog:   platforms.GetCatalog(code),
		Config:    config,
		Options:   fakeplatform.NewTransportOptions(),
		t:         t,
		code:      code,
	}
	fixture.RebuildClient()
	return fixture
}

// RebuildClient replaces Client with a production client for Config and Options.
func (fixture *Fixture) RebuildClient() {
	clients, err := registry.NewClients(fixture.Config, fixture.Options)
	require.NoError(fixture.t, err)
	fixture.Client = clients[fixture.code]
}

// Finder returns the client as a platform.EditionFinder.
func (fixture *Fixture) Finder() platform.EditionFinder {
	finder, isFinder := fixture.Client.(platform.EditionFinder)
	require.True(fixture.t, isFinder, "client does not implement platform.EditionFinder")
	return finder
}

// ProfileID returns the ID of the artist's profile.
func (fixture *Fixture) ProfileID() string {
	return fixture.Catalog.EnsureProfile(ArtistName).ID
}

// NewRequest returns the request of a first check, without a profile scan. Each release's ID is its UPC.
func (fixture *Fixture) NewRequest(releases ...fakeplatform.Release) platform.Request {
	return platform.Request{
		Market:     Market,
		ArtistName: ArtistName,
		ProfileIDs: []string{fixture.ProfileID()},
		Releases: lo.Map(releases, func(release fakeplatform.Release, _ int) platform.ReleaseQuery {
			return platform.ReleaseQuery{
				ReleaseID:  string(release.UPC),
				UPC:        release.UPC,
				Title:      release.Title,
				Recordings: release.Recordings(),
			}
		}),
	}
}

// NewRepeatRequest runs a first check and returns the request of the next one, with the editions stored.
func (fixture *Fixture) NewRepeatRequest(releases ...fakeplatform.Release) platform.Request {
	fixture.t.Helper()
	request := fixture.NewRequest(releases...)
	observation := fixture.Observe(request)
	for index, query := range request.Releases {
		request.Releases[index].StoredEdition = new(RequireFound(fixture.t, observation.Lookups[query.ReleaseID]))
	}
	fixture.ResetRequests()
	return request
}

// NewMoveRequest is NewRepeatRequest for a release with an active move.
func (fixture *Fixture) NewMoveRequest(release fakeplatform.Release) platform.Request {
	fixture.t.Helper()
	request := fixture.NewRepeatRequest(release)
	request.Releases[0].FindOtherEditions = true
	return request
}

// Observe runs one check.
func (fixture *Fixture) Observe(request platform.Request) model.Observation {
	return fixture.Client.Observe(fixture.t.Context(), request)
}

// LookUp runs one check and returns the result for the request's first release.
func (fixture *Fixture) LookUp(request platform.Request) model.Lookup {
	return fixture.Observe(request).Lookups[request.Releases[0].ReleaseID]
}

// LookUpUPC returns the result for a release of which only the UPC is known.
func (fixture *Fixture) LookUpUPC(market string, upc model.UPC) model.Lookup {
	return fixture.LookUp(platform.Request{Market: market, Releases: []platform.ReleaseQuery{{UPC: upc}}})
}

// Scan runs one check with a profile scan and returns the scan.
func (fixture *Fixture) Scan(request platform.Request) model.ProfileScan {
	fixture.t.Helper()
	request.ScanProfile = true
	scan := fixture.Observe(request).ProfileScan
	require.NotNil(fixture.t, scan)
	return *scan
}
