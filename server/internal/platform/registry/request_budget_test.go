package registry_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

// The budget is 35 requests on Spotify, Apple Music, Deezer and TIDAL together, and 60 on all.
func TestObserve_RepeatCheckOf20ReleasesTakes43Requests(t *testing.T) {
	platforms := startFakePlatforms(t)
	clients, err := newClients(t, platforms.Environment())
	require.NoError(t, err)
	queries := lo.Times(20, func(index int) platform.ReleaseQuery {
		release := fakeplatform.GenerateRelease(platformtest.ArtistName, index, 10)
		platforms.Publish(release)
		return platform.ReleaseQuery{ReleaseID: release.Title, UPC: release.UPC, Title: release.Title, Recordings: release.Recordings()}
	})
	requests := lo.MapValues(clients, func(client platform.Client, code model.PlatformCode) platform.Request {
		return runFirstCheck(t, client, platforms.GetProfileID(code, platformtest.ArtistName), slices.Clone(queries))
	})
	platforms.ResetRequestCounts()

	for code, client := range clients {
		require.Len(t, client.Observe(t.Context(), requests[code]).ProfileScan.Editions, 20, code)
	}

	assert.Equal(t, map[model.PlatformCode]int{
		"spotify": 3, "apple_music": 3, "deezer": 21, "tidal": 2,
		"youtube_music": 8, "amazon_music": 2, "soundcloud": 2, "pandora": 2,
	}, platforms.GetRequestCounts())
}

// runFirstCheck returns the request of the check that follows it.
func runFirstCheck(t *testing.T, client platform.Client, profileID string, queries []platform.ReleaseQuery) platform.Request {
	request := platform.Request{Market: "US", ArtistName: platformtest.ArtistName, ProfileIDs: []string{profileID}, Releases: queries, ScanProfile: true}
	observation := client.Observe(t.Context(), request)
	for index, query := range queries {
		request.Releases[index].StoredEdition = new(platformtest.RequireFound(t, observation.Lookups[query.ReleaseID]))
	}
	request.ScannedEditions = platformtest.IndexEditions(*observation.ProfileScan)
	return request
}
