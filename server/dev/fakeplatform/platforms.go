// Package fakeplatform serves the eight streaming platforms on loopback in their
// real wire formats, so that the production adapters run in development, tests
// and benchmarks. Wherever a method takes one platform code, AllPlatforms selects all.
package fakeplatform

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/amazon"
	"stillspin.app/server/dev/fakeplatform/applemusic"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/deezer"
	"stillspin.app/server/dev/fakeplatform/pandora"
	"stillspin.app/server/dev/fakeplatform/soundcloud"
	"stillspin.app/server/dev/fakeplatform/spotify"
	"stillspin.app/server/dev/fakeplatform/tidal"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/dev/fakeplatform/youtube"
	"stillspin.app/server/internal/model"
)

// AllPlatforms is the empty platform code, which selects every platform.
const AllPlatforms model.PlatformCode = ""

var apiConstructors = map[model.PlatformCode]func(*catalog.Catalog) wire.API{
	model.PlatformSpotify:      spotify.NewAPI,
	model.PlatformAppleMusic:   applemusic.NewAPI,
	model.PlatformYouTubeMusic: youtube.NewAPI,
	model.PlatformAmazonMusic:  amazon.NewAPI,
	model.PlatformDeezer:       deezer.NewAPI,
	model.PlatformTidal:        tidal.NewAPI,
	model.PlatformSoundCloud:   soundcloud.NewAPI,
	model.PlatformPandora:      pandora.NewAPI,
}

// Platforms is a running set of fake platforms. It is safe for concurrent use.
type Platforms struct {
	servers map[model.PlatformCode]*server
}

// Start serves each of the platforms, or all when none is given, with an empty catalog on its own loopback listener.
func Start(codes ...model.PlatformCode) *Platforms {
	platforms := &Platforms{servers: map[model.PlatformCode]*server{}}
	for _, code := range lo.CoalesceSliceOrEmpty(codes, model.AllPlatforms) {
		content := catalog.New(code)
		platforms.servers[code] = startServer(content, apiConstructors[code](content))
	}
	return platforms
}

// Close stops the listeners and ends hanging requests.
func (platforms *Platforms) Close() {
	for _, server := range platforms.servers {
		server.close()
	}
}

// GetCatalog returns one platform's content, for reading IDs and for changes that no scenario makes.
func (platforms *Platforms) GetCatalog(code model.PlatformCode) *catalog.Catalog {
	return platforms.servers[code].content
}

// GetProfileID returns the ID of the artist's profile on one platform.
func (platforms *Platforms) GetProfileID(code model.PlatformCode, artistName string) string {
	return platforms.GetCatalog(code).EnsureProfile(artistName).ID
}

// SetFault makes the platform answer catalog requests with fault until FaultNone is set.
func (platforms *Platforms) SetFault(code model.PlatformCode, fault Fault) {
	for _, server := range platforms.selectServers(code) {
		server.fault.Store(fault)
	}
}

// SetLatency delays each of the platform's catalog responses.
func (platforms *Platforms) SetLatency(code model.PlatformCode, latency time.Duration) {
	for _, server := range platforms.selectServers(code) {
		server.latencyNanoseconds.Store(int64(latency))
	}
}

// GetRequestCounts returns the number of catalog requests that each platform has
// received. Token requests are not counted.
func (platforms *Platforms) GetRequestCounts() map[model.PlatformCode]int {
	return lo.MapValues(platforms.servers, func(server *server, _ model.PlatformCode) int {
		return int(server.requestCount.Load())
	})
}

// ResetRequestCounts sets every request count to zero.
func (platforms *Platforms) ResetRequestCounts() {
	for _, server := range platforms.servers {
		server.requestCount.Store(0)
	}
}

// Reset empties the catalogs and clears faults, latencies and request counts.
func (platforms *Platforms) Reset() {
	platforms.importSnapshots(nil)
}

// Export returns the catalogs as JSON. Faults and latencies are not included.
func (platforms *Platforms) Export() ([]byte, error) {
	return json.Marshal(lo.MapValues(platforms.servers, func(server *server, _ model.PlatformCode) catalog.Snapshot {
		return server.content.Export()
	}))
}

// Import resets the platforms and loads the catalogs that Export returned.
func (platforms *Platforms) Import(state []byte) error {
	var snapshots map[model.PlatformCode]catalog.Snapshot
	if err := json.Unmarshal(state, &snapshots); err != nil {
		return fmt.Errorf("decode fake platform state: %w", err)
	}
	platforms.importSnapshots(snapshots)
	return nil
}

func (platforms *Platforms) importSnapshots(snapshots map[model.PlatformCode]catalog.Snapshot) {
	for code, server := range platforms.servers {
		server.content.Import(snapshots[code])
	}
	platforms.SetFault(AllPlatforms, FaultNone)
	platforms.SetLatency(AllPlatforms, 0)
	platforms.ResetRequestCounts()
}

func (platforms *Platforms) selectServers(codes ...model.PlatformCode) []*server {
	if len(codes) == 0 || codes[0] == AllPlatforms {
		return lo.Values(platforms.servers)
	}
	return lo.Values(lo.PickByKeys(platforms.servers, codes))
}
