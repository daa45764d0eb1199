package soundcloud_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "soundcloud/"+name+".json")
}

func TestRecordings_TrackWithNullFieldsIsLive(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub("/tracks/soundcloud:tracks:241674452", readRecording(t, "track-null-isrc"))

	edition := platformtest.RequireFound(t, fixture.LookUp(newStoredSingleRequest("soundcloud:tracks:241674452")))

	assert.Equal(t, "League of Legends", edition.ArtistName)
	assert.Equal(t, "https://soundcloud.com/leagueoflegends/piercing-light-mako-remix", edition.URL)
	assert.Empty(t, edition.ISRCs())
	assert.Empty(t, edition.Date)
}

func TestRecordings_TrackPageHasDetailsAndANextPage(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub(tracksPath, readRecording(t, "tracks-page"))
	fixture.Stub("/collection?cursor=1234567", formatPage())

	edition := platformtest.RequireFound(t, fixture.LookUp(newRequest(platform.ReleaseQuery{Title: "Some title"})))

	assert.Equal(t, model.ReleaseDate("2019-08-22"), edition.Date)
	assert.Equal(t, "Metro Boomin, The Weeknd, 21 Savage", edition.ArtistName)
	assert.Contains(t, fixture.ListRequestPaths(), "/collection")
}

func TestRecordings_PlaylistHasTwoTracksAndNoUPC(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub(playlistsPath, formatPage(readRecording(t, "playlist")))
	fixture.Stub("/playlists/soundcloud:playlists:12345/tracks", formatPage(formatTrack(1234, glass)))

	edition := platformtest.RequireFound(t, fixture.LookUp(newRequest(platform.ReleaseQuery{Title: "permalink"})))

	assert.Equal(t, 2, edition.TrackCount)
	assert.Empty(t, edition.UPC)
}

func TestRecordings_UserIsIdentifiedByURN(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/resolve", readRecording(t, "user"))

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "permalink")

	require.NoError(t, err)
	assert.Equal(t, "soundcloud:users:12345", profile.ID)
}

func TestRecordings_404IsAbsent(t *testing.T) {
	for _, name := range []string{"error-404", "error-404-legacy"} {
		t.Run(name, func(t *testing.T) {
			fixture := newUploadsFixture(t)
			fixture.StubStatus(storedTrackPath, http.StatusNotFound, readRecording(t, name))

			platformtest.RequireAbsent(t, fixture.LookUp(newStoredSingleRequest(storedURN)))
		})
	}
}

// newTokenFixture answers each grant type with its response, and sends the requested grant types to the channel.
func newTokenFixture(t *testing.T, responses map[string]wire.Response, defaultPause time.Duration) (*platformtest.Fixture, chan string) {
	grantTypes := make(chan string, 10)
	tokenServer := httptest.NewServer(wire.HandlerFunc(func(request *http.Request) wire.Response {
		grantTypes <- request.PostFormValue("grant_type")
		return responses[request.PostFormValue("grant_type")]
	}))
	t.Cleanup(tokenServer.Close)
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Config.SoundCloud.TokenURL, fixture.Options.DefaultPause = tokenServer.URL, defaultPause
	fixture.RebuildClient()
	return fixture, grantTypes
}

func TestRecordings_401RenewsOnceAndInvalidGrantExchangesOnce(t *testing.T) {
	fixture, grantTypes := newTokenFixture(t, map[string]wire.Response{
		"client_credentials": wire.OK(json.RawMessage(readRecording(t, "token"))),
		"refresh_token":      {Status: http.StatusBadRequest, Body: json.RawMessage(readRecording(t, "token-error-400-invalid-grant"))},
	}, time.Hour)
	fixture.StubStatus(tracksPath, http.StatusUnauthorized, readRecording(t, "error-401"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newRequest(singleQuery)))

	close(grantTypes)
	assert.Equal(t, model.ReasonCredentialsRejected, failure.Reason)
	assert.Equal(t, []string{"client_credentials", "refresh_token", "client_credentials"}, lo.ChannelToSlice(grantTypes))
}

func TestRecordings_TokenRateLimitStopsTokenRequests(t *testing.T) {
	defaultPausesByName := map[string]time.Duration{
		"token-error-429-reset-time": time.Nanosecond,
		"token-error-429-error-code": time.Hour,
		"token-error-429-minimal":    time.Hour,
	}
	for name, defaultPause := range defaultPausesByName {
		t.Run(name, func(t *testing.T) {
			// The recorded reset time has passed.
			body := json.RawMessage(strings.Replace(readRecording(t, name), "2022/", "2122/", 1))
			fixture, grantTypes := newTokenFixture(t, map[string]wire.Response{"client_credentials": {Status: http.StatusTooManyRequests, Body: body}}, defaultPause)

			fixture.LookUp(newRequest(singleQuery))
			failure := platformtest.RequireInconclusive(t, fixture.LookUp(newRequest(singleQuery)))

			assert.Equal(t, model.ReasonRateLimited, failure.Reason)
			assert.Len(t, grantTypes, 1)
		})
	}
}
