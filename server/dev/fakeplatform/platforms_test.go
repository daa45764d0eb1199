package fakeplatform

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

const artistName = "Marlowe Vane"

var release = GenerateRelease(artistName, 1, 2)

func startWithRelease(t *testing.T) *Platforms {
	platforms := Start()
	t.Cleanup(platforms.Close)
	platforms.Publish(release)
	return platforms
}

func listArtistAlbums(platforms *Platforms, code model.PlatformCode) []catalog.Album {
	return platforms.GetCatalog(code).ListProfileAlbums(platforms.GetProfileID(code, artistName))
}

func sendRequest(t *testing.T, method, address string) (status int) {
	request, err := http.NewRequestWithContext(t.Context(), method, address, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestStart_RequiresCredentials(t *testing.T) {
	config := startWithRelease(t).Config()

	for _, address := range []string{
		config.Spotify.BaseURL + "/v1/albums?ids=1",
		config.AppleMusic.BaseURL + "/v1/catalog/us/albums?ids=1",
		config.Tidal.BaseURL + "/v2/artists/1",
	} {
		assert.Equal(t, http.StatusUnauthorized, sendRequest(t, http.MethodGet, address), address)
	}
}

func TestPublish_UsesEachPlatformsIDFormat(t *testing.T) {
	platforms := startWithRelease(t)
	patterns := map[model.PlatformCode]string{
		model.PlatformSpotify:      `^\w{22} \w{22} \w{22}$`,
		model.PlatformAppleMusic:   `^\d+ \d+ \d+$`,
		model.PlatformYouTubeMusic: `^UC\w{22} OLAK5uy_\w{33} \w{11}$`,
		model.PlatformAmazonMusic:  `^B0[0-9A-Z]{8} B0[0-9A-Z]{8} B0[0-9A-Z]{8}$`,
		model.PlatformDeezer:       `^\d+ \d+ 29\d{8}$`,
		model.PlatformTidal:        `^\d+ \d+ \d+$`,
		model.PlatformSoundCloud:   `^soundcloud:users:\d+ soundcloud:playlists:\d+ soundcloud:tracks:\d+$`,
		model.PlatformPandora:      `^AR:\d+ AL:\d+ TR:\d+$`,
	}

	for code, pattern := range patterns {
		album := listArtistAlbums(platforms, code)[0]
		assert.Regexp(t, pattern, album.Profiles[0].ID+" "+album.ID+" "+album.Tracks[0].ID)
	}
}

func TestPublish_ReachesOnlyChosenPlatforms(t *testing.T) {
	platforms := startWithRelease(t)

	platforms.Publish(GenerateRelease(artistName, 2, 1), model.PlatformDeezer)

	assert.Len(t, listArtistAlbums(platforms, model.PlatformDeezer), 2)
	assert.Len(t, listArtistAlbums(platforms, model.PlatformTidal), 1)
}

func TestReset_GivesSameIDsAgain(t *testing.T) {
	platforms := startWithRelease(t)
	expected := listArtistAlbums(platforms, model.PlatformSpotify)

	platforms.Reset()
	platforms.Publish(release)

	assert.Equal(t, expected, listArtistAlbums(platforms, model.PlatformSpotify))
}

func TestImport_ContinuesFromExportedState(t *testing.T) {
	original := startWithRelease(t)
	require.NoError(t, original.Apply(ScenarioWrongCredit, AllPlatforms, release.UPC))
	state, err := original.Export()
	require.NoError(t, err)
	restarted := Start()
	t.Cleanup(restarted.Close)

	require.NoError(t, restarted.Import(state))

	for _, scenario := range []Scenario{ScenarioMoveMatch, ScenarioRestore} {
		require.NoError(t, original.Apply(scenario, AllPlatforms, release.UPC))
		require.NoError(t, restarted.Apply(scenario, AllPlatforms, release.UPC))
		assert.Equal(t, listArtistAlbums(original, model.PlatformTidal), listArtistAlbums(restarted, model.PlatformTidal))
	}
}

func TestGetRequestCounts_ExcludesTokenRequests(t *testing.T) {
	platforms := startWithRelease(t)
	baseURL := platforms.Config().Spotify.BaseURL

	sendRequest(t, http.MethodPost, baseURL+wire.TokenPath)
	sendRequest(t, http.MethodGet, baseURL+"/v1/albums/1")

	assert.Equal(t, 1, platforms.GetRequestCounts()[model.PlatformSpotify])
}

func TestSetLatency_DelaysResponse(t *testing.T) {
	const latency = 30 * time.Millisecond
	platforms := startWithRelease(t)
	address := platforms.Config().Deezer.BaseURL + "/album/1"
	platforms.SetLatency(AllPlatforms, latency)
	startTime := time.Now()

	sendRequest(t, http.MethodGet, address)

	assert.GreaterOrEqual(t, time.Since(startTime), latency)
}

func BenchmarkPublish_12500Releases(b *testing.B) {
	platforms := Start()
	b.Cleanup(platforms.Close)
	for b.Loop() {
		platforms.Reset()
		for number := range 12_500 {
			platforms.Publish(GenerateRelease(fmt.Sprintf("Artist %d", number/20), number, 1+number%10))
		}
	}
}
