package spotify_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "spotify/"+name+".json")
}

func TestRecordings_SearchFindsCandidateOnlyWithPaddedUPC(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/search", readRecording(t, "search-upc-12-digits-empty"))
	fixture.Stub("/v1/search?q=upc:00602475093060", readRecording(t, "search-upc-14-digits-match"))

	fixture.LookUpUPC("US", "602475093060")

	assert.Equal(t, []string{"/v1/search", "/v1/search", "/v1/search", "/v1/albums/10FLjwfpbxLmW8c25Xyc2N"}, fixture.ListRequestPaths())
}

func TestRecordings_AlbumWithoutPlayabilityIsUnverifiable(t *testing.T) {
	fixture := newSearchFixture(t, readRecording(t, "album-single-two-artists"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "602475093060"))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestRecordings_SingleWithTwoArtists(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/albums", `{"albums":[`+readRecording(t, "album-single-two-artists")+`]}`)
	fixture.Stub("/v1/tracks", readRecording(t, "tracks-batch-with-isrc"))

	edition, err := fixture.Finder().GetEdition(t.Context(), "US", "10FLjwfpbxLmW8c25Xyc2N")

	require.NoError(t, err)
	assert.Equal(t, model.UPC("602475093060"), edition.UPC)
	assert.Equal(t, model.ReleaseDate("2024-08-16"), edition.Date)
	assert.Equal(t, "Lady Gaga, Bruno Mars", edition.ArtistName)
	assert.Equal(t, []model.ISRC{"USUM72409273"}, edition.ISRCs())
}

func TestRecordings_WithdrawnAlbumIsNotLive(t *testing.T) {
	fixture := newSearchFixture(t, readRecording(t, "album-unavailable-relinked-page-1"))
	fixture.Stub("/v1/albums/32nryzA6XBCX9ZUspVc1yz/tracks?offset=50", readRecording(t, "album-unavailable-tracks-page-2"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "602455070951"))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestRecordings_CompilationHasTracksOfBothPages(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/albums", `{"albums":[`+readRecording(t, "album-unavailable-relinked-page-1")+`]}`)
	fixture.Stub("/v1/albums/32nryzA6XBCX9ZUspVc1yz/tracks?offset=50", readRecording(t, "album-unavailable-tracks-page-2"))

	edition, err := fixture.Finder().GetEdition(t.Context(), "US", "32nryzA6XBCX9ZUspVc1yz")

	require.NoError(t, err)
	assert.Len(t, edition.Tracks, 55)
	assert.True(t, edition.Profiles[0].IsShared)
}

func TestRecordings_AlbumWithAllTracksRelinkedIsAbsent(t *testing.T) {
	fixture := newSearchFixture(t, readRecording(t, "album-market-all-tracks-relinked"))

	platformtest.RequireAbsent(t, fixture.LookUpUPC("ES", "887828031795"))
}

func TestRecordings_TrackPlayability(t *testing.T) {
	cases := map[string]model.Playability{
		"track-market-restricted": model.Unplayable,
		"track-market-relinked":   model.PlayabilityUnknown,
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack+","+readRecording(t, name)))

			edition := platformtest.RequireFound(t, fixture.LookUpUPC("ES", upc))

			assert.Equal(t, expected, edition.Tracks[1].Playability)
		})
	}
}

func TestRecordings_TrackBatchWithNullEntry(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/albums", `{"albums":[`+formatAlbum("Tide", playableTrack+","+relinkedTrack)+`]}`)
	fixture.Stub("/v1/tracks", readRecording(t, "tracks-batch-null-entry"))

	edition, err := fixture.Finder().GetEdition(t.Context(), "US", "a1")

	require.NoError(t, err)
	assert.Equal(t, []model.ISRC{"USIR20400274"}, edition.ISRCs())
}

func TestRecordings_ISRCSearchIgnoresZeroTotal(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/search?q=isrc:GBARL9300135", readRecording(t, "search-isrc-total-zero-with-items"))

	_, err := fixture.Finder().FindEditionsByISRC(t.Context(), "US", "GBARL9300135")

	require.NoError(t, err)
	assert.Len(t, fixture.ListParameterValues("ids"), 9)
}

func TestRecordings_ArtistAlbumsFollowNextLink(t *testing.T) {
	const path = "/v1/artists/0TnOYISbd1XYRBk9myaseg/albums"
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(path, readRecording(t, "artist-albums-page-1"))
	fixture.Stub(path+"?offset=48", `{"items":[{"id":"last"}]}`)

	scan := fixture.Scan(platform.Request{Market: "US", ProfileIDs: []string{"0TnOYISbd1XYRBk9myaseg"}})

	assert.Nil(t, scan.Failure)
	assert.Len(t, fixture.ListParameterValues("ids"), 49)
}

func TestRecordings_Artist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/artists/0TnOYISbd1XYRBk9myaseg", readRecording(t, "artist-by-id"))

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "0TnOYISbd1XYRBk9myaseg")

	require.NoError(t, err)
	assert.Equal(t, "Pitbull", profile.Name)
}

func TestRecordings_UnknownAlbumIDIsAbsent(t *testing.T) {
	fixture := newSearchFixture(t, "")
	fixture.StubStatus("/v1/albums/a1", http.StatusNotFound, readRecording(t, "error-404-not-found"))

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", upc))
}

func TestRecordings_RateLimitIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus("/v1/search", http.StatusTooManyRequests, readRecording(t, "error-429-rate-limit"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", upc))

	assert.Equal(t, model.ReasonRateLimited, failure.Reason)
}
