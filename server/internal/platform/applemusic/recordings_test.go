package applemusic_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "apple-music/"+name+".json")
}

// newAlbumsFixture also serves a track list for each of the albums whose recording embeds none.
func newAlbumsFixture(t *testing.T, body string, albumIDs ...string) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(albumsPath, body)
	for _, albumID := range albumIDs {
		fixture.Stub(albumsPath+"/"+albumID+"/tracks", `{"data":[{"id":"song-of-`+albumID+`","type":"songs"}]}`)
	}
	return fixture
}

func TestRecordings_EPIsLiveWithoutTitleSuffix(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "album-ep-title-suffix"))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "656605213460"))

	assert.Equal(t, "Blood Bank", edition.Title)
	assert.Equal(t, model.ReleaseEP, edition.Type)
	assert.Len(t, edition.ISRCs(), 4)
	assert.Contains(t, edition.CoverURL, "/640x640bb.jpg")
}

func TestRecordings_SongsWithoutAnyPlayParamsAreNoMiss(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "album-ep-title-suffix"))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "656605213460"))

	assert.NotContains(t, platformtest.ListPlayabilities(edition), model.Unplayable)
}

func TestRecordings_PreReleaseIsAbsent(t *testing.T) {
	// The recorded due date has passed, so it is moved into the future again.
	fixture := newAlbumsFixture(t, strings.ReplaceAll(readRecording(t, "album-pre-release"), "2026-11-20", "2999-11-20"))

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", "888072780521"))
}

func TestRecordings_TrackCountExcludesVideos(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "album-with-music-videos"))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "602445868438"))

	assert.Equal(t, 12, edition.TrackCount)
	assert.Len(t, edition.Tracks, 12)
}

func TestRecordings_EditionsWithoutUPCAreNotAccepted(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "albums-by-upc-explicit-and-clean"), "1657869377", "1658650093")

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "196589564931"))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestRecordings_TwoIDsWithOneUPCAreOneAlbum(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "albums-by-upc-same-upc-two-ids"), "1319421264", "1440763349")
	query := platform.ReleaseQuery{UPC: "600406427052", FindOtherEditions: true}

	lookup := fixture.LookUp(platform.Request{Market: "US", Releases: []platform.ReleaseQuery{query}})

	assert.Equal(t, "1440763349", platformtest.RequireFound(t, lookup).ID)
	assert.Equal(t, "song-of-1440763349", lookup.Edition.Tracks[0].ID)
	assert.Empty(t, lookup.OtherEditions)
}

func TestRecordings_AliasResolvesToCanonicalID(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "albums-by-ids-alias-id"), "1147788150", "1440826538")

	edition, err := fixture.Finder().GetEdition(t.Context(), "US", "1147788150")

	require.NoError(t, err)
	assert.Equal(t, "1440826538", edition.ID)
}

func TestRecordings_EmptyFilterResultIsAbsent(t *testing.T) {
	fixture := newAlbumsFixture(t, readRecording(t, "albums-by-upc-empty"))

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", fixture.PublishRelease(1).UPC))
}

func TestRecordings_NotFoundErrorIsErrNotFound(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(albumsPath, http.StatusNotFound, readRecording(t, "error-404-not-found"))

	_, err := fixture.Finder().GetEdition(t.Context(), "US", "1")

	assert.ErrorIs(t, err, platform.ErrNotFound)
}

func TestRecordings_ISRCLeadsToEveryAlbum(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/catalog/us/songs", readRecording(t, "songs-by-isrc-multiple-albums"))

	_, err := fixture.Finder().FindEditionsByISRC(t.Context(), "US", "USRC12204584")

	require.NoError(t, err)
	assert.Len(t, fixture.ListParameterValues("ids"), 21)
}

func TestRecordings_AppearsOnViewListsFourAlbums(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/catalog/us/artists/605800394/view/appears-on-albums", readRecording(t, "artist-view-appears-on-page-2"))

	scan := fixture.Scan(platform.Request{Market: "US", ProfileIDs: []string{"605800394"}})

	assert.Nil(t, scan.Failure)
	assert.Equal(t, []string{"1444618662", "1848781347", "1165440919", "1141023142"}, fixture.ListParameterValues("ids"))
}

func TestRecordings_Artist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/catalog/us/artists/605800394", readRecording(t, "artist-with-album-views"))

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "605800394")

	require.NoError(t, err)
	assert.Equal(t, "SZA", profile.Name)
}
