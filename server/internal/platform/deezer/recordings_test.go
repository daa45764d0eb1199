package deezer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

// newRecordedFixture serves the named recording at each route.
func newRecordedFixture(t *testing.T, namesByRoute map[string]string) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	for route, name := range namesByRoute {
		fixture.Stub(route, platformtest.ReadRecording(t, "deezer/"+name+".json"))
	}
	return fixture
}

func newSingleFixture(t *testing.T) *platformtest.Fixture {
	fixture := newRecordedFixture(t, map[string]string{
		"/album/upc:602475093060": "album-single-two-artists",
		"/track/2947516331":       "track-with-available-countries",
	})
	fixture.Stub("/album/629506181/tracks", `{"data":[{"id":2947516331,"isrc":"USUM72409273"}]}`)
	return fixture
}

func TestRecordings_SingleCreditsBothContributors(t *testing.T) {
	edition := platformtest.RequireFound(t, newSingleFixture(t).LookUpUPC("US", "602475093060"))

	assert.Len(t, edition.Profiles, 2)
}

func TestRecordings_AvailableCountriesDecideOtherMarkets(t *testing.T) {
	for market, expected := range map[string]model.Outcome{"DE": model.OutcomeFound, "RU": model.OutcomeAbsent} {
		t.Run(market, func(t *testing.T) {
			lookup := newSingleFixture(t).LookUpUPC(market, "602475093060")

			assert.Equal(t, expected, lookup.Outcome)
		})
	}
}

func TestRecordings_AlbumHasISRCsOfTrackList(t *testing.T) {
	fixture := newRecordedFixture(t, map[string]string{
		"/album/upc:724384960650": "album-14-tracks",
		"/album/302127/tracks":    "album-tracks-with-isrc",
	})

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "724384960650"))

	assert.Equal(t, model.ReleaseDate("2001-03-07"), edition.Date)
	require.Len(t, edition.ISRCs(), 14)
	assert.Equal(t, model.ISRC("GBDUW0000053"), edition.Tracks[0].ISRC)
}

func TestRecordings_EndOfTrackListIsNoEmptyAlbum(t *testing.T) {
	fixture := newRecordedFixture(t, map[string]string{
		"/album/upc:724384960650": "album-14-tracks",
		"/album/302127/tracks":    "album-tracks-index-past-end",
	})

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "724384960650"))

	assert.Equal(t, 14, edition.TrackCount)
}

func TestRecordings_UnavailableCopyOfRecordingIsNoTakedown(t *testing.T) {
	fixture := newRecordedFixture(t, map[string]string{"/track/isrc:QZG000001001": "track-by-isrc-unavailable"})

	lookup := fixture.LookUp(fixture.NewMoveRequest(fixture.PublishRelease(1)))

	assert.Equal(t, model.OutcomeFound, lookup.Outcome)
	assert.Contains(t, fixture.ListRequestPaths(), "/album/1444785")
}

func TestRecordings_ArtistAlbumsSpanTwoPages(t *testing.T) {
	const pageCount, albumCount = 2, 32
	fixture := newRecordedFixture(t, map[string]string{"/artist/27/albums": "artist-albums-page-1"})
	fixture.Stub("/artist/27/albums?index=25", platformtest.ReadRecording(t, "deezer/artist-albums-page-2.json"))

	scan := fixture.Scan(platform.Request{Market: "US", ProfileIDs: []string{"27"}})

	assert.Nil(t, scan.Failure)
	assert.Len(t, fixture.ListRequestPaths(), pageCount+albumCount)
}

func TestRecordings_Artist(t *testing.T) {
	fixture := newRecordedFixture(t, map[string]string{"/artist/27": "artist-by-id"})

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "27")

	require.NoError(t, err)
	assert.Equal(t, "Daft Punk", profile.Name)
}

func TestRecordings_OnlyCode800IsAbsent(t *testing.T) {
	cases := map[string]model.Outcome{
		"error-code-800-no-data":         model.OutcomeAbsent,
		"error-code-500-wrong-parameter": model.OutcomeInconclusive,
		"error-without-code":             model.OutcomeInconclusive,
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := newRecordedFixture(t, map[string]string{"/album/upc:198710000011": name})

			lookup := fixture.LookUpUPC("US", fixture.PublishRelease(1).UPC)

			assert.Equal(t, expected, lookup.Outcome)
		})
	}
}
