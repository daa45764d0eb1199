package amazon_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "amazon-music/"+name+".json")
}

func TestRecordings_AlbumIsLiveAlthoughNotPrimeEligible(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(storedAlbumPath, readRecording(t, "v1-album-excerpt"))

	edition := platformtest.RequireFound(t, fixture.LookUp(newStoredRequest(fixture)))

	assert.Equal(t, 14, edition.TrackCount)
	assert.Equal(t, model.ReleaseDate("2001-03-07"), edition.Date)
	assert.Empty(t, edition.UPC)
	assert.Equal(t, "https://music.amazon.com/artists/B000S9ULT8", edition.Profiles[0].URL)
}

func TestRecordings_TrackLeadsFromItsISRCToItsAlbum(t *testing.T) {
	var recording struct {
		Data struct{ Track json.RawMessage }
	}
	require.NoError(t, json.Unmarshal([]byte(readRecording(t, "v1-track-excerpt")), &recording))
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(searchPath, `{"data":{"searchTracks":{"edges":[{"node":{"id":"B076YT2CBT"}}]}}}`)
	fixture.Stub("/v1/tracks", `{"data":{"tracks":[`+string(recording.Data.Track)+`]}}`)
	fixture.Stub("/v1/albums/B076YSK8CS", `{"data":{"album":{"id":"B076YSK8CS","title":"Single","availableMarkets":[{"id":"US"}],"tracks":[{"id":"B076YT2CBT"}]}}}`)

	lookup := fixture.LookUp(fixture.NewRequest(fakeplatform.Release{Tracks: []fakeplatform.Track{{ISRC: "USQ4E1300686"}}}))

	assert.Equal(t, "B076YSK8CS", platformtest.RequireFound(t, lookup).ID)
}

func TestRecordings_ArtistExists(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/artists/B01EJ9KLA6", readRecording(t, "v1-artist"))

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "B01EJ9KLA6")

	require.NoError(t, err)
	assert.Equal(t, "Tash Sultana", profile.Name)
}

func TestRecordings_PageThatAlwaysHasANextPageIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(searchPath, strings.Replace(readRecording(t, "v1-track-connection-page"), "topTracks", "searchTracks", 1))

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newStoredRequest(fixture)))

	assert.Contains(t, failure.Detail, "more than 200 pages")
}

func TestRecordings_AccountErrorIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(storedAlbumPath, http.StatusForbidden, readRecording(t, "v1-error-403-no-music-account"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newStoredRequest(fixture)))

	assert.Equal(t, model.ReasonCredentialsRejected, failure.Reason)
}

func TestRecordings_NotFoundIsConfirmedBySearch(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(storedAlbumPath, http.StatusNotFound, readRecording(t, "v2-error-404"))

	platformtest.RequireAbsent(t, fixture.LookUp(newStoredRequest(fixture)))

	assert.Contains(t, fixture.ListRequestPaths(), searchPath)
}
