package soundcloud_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_MatchesSingleWithoutPlaylist(t *testing.T) {
	cases := []struct {
		name     string
		upload   model.Recording
		expected model.MatchMethod
	}{
		{"ISRC as typed", model.Recording{Title: "Other", ISRC: "qz-g00-00-01001"}, model.MatchedByISRC},
		{"title without ISRC", model.Recording{Title: "glass"}, model.MatchedByTitle},
		{"artist before the title", model.Recording{Title: "Marlowe Vane - Glass"}, model.MatchedByTitle},
		{"title with another ISRC", model.Recording{Title: "Glass", ISRC: "QZG000009001"}, ""},
		{"demo", model.Recording{Title: "Glass (Demo)"}, ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			lookup := newUploadsFixture(t, formatTrack(1, testCase.upload)).LookUp(newRequest(singleQuery))

			require.Nil(t, lookup.Failure)
			assert.Equal(t, testCase.expected, lo.FromPtr(lookup.Edition).MatchedBy)
		})
	}
}

func TestObserve_GivesSingleAndAlbumTheirOwnUploads(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(3, tide), formatTrack(2, glass), formatTrack(1, glass))

	lookups := fixture.Observe(newRequest(singleQuery, albumQuery)).Lookups

	assert.Equal(t, "soundcloud:tracks:1", platformtest.RequireFound(t, lookups["single"]).ID)
	assert.Equal(t, "soundcloud:tracks:2", platformtest.RequireFound(t, lookups["album"]).ID)
}

func TestObserve_SingleSharesAnUploadUnlessItsAlbumHasABarcode(t *testing.T) {
	for barcode, expected := range map[string]model.Outcome{"": model.OutcomeFound, "0198710000028": model.OutcomeAbsent} {
		t.Run(string(expected), func(t *testing.T) {
			tracks := []string{formatTrack(1, glass), formatTrack(2, tide)}
			fixture := newUploadsFixture(t, tracks...)
			fixture.Stub(playlistsPath, formatPage(fmt.Sprintf(
				`{"urn":"soundcloud:playlists:1","title":"Low Water","playlist_type":"album","ean":%q,"track_count":2,"tracks":[%s]}`,
				barcode, strings.Join(tracks, ","))))

			assert.Equal(t, expected, fixture.LookUp(newRequest(singleQuery)).Outcome)
		})
	}
}

func TestObserve_PreviousScanKeepsAlbumTrackFromReplacingTheSingle(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(3, tide), formatTrack(2, glass))
	request := newStoredSingleRequest("soundcloud:tracks:1")
	request.ScannedEditions = platformtest.IndexEditions(fixture.Scan(newRequest(albumQuery)))

	platformtest.RequireAbsent(t, fixture.LookUp(request))
}

func TestObserve_ReadsTracksThatAPlaylistDoesNotEmbed(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub(playlistsPath, formatPage(`{"urn":"soundcloud:playlists:1","title":"Low Water","track_count":2,"tracks":[]}`))
	fixture.Stub("/playlists/soundcloud:playlists:1/tracks", formatPage(formatTrack(1, glass), formatTrack(2, tide)))

	edition := platformtest.RequireFound(t, fixture.LookUp(newRequest(albumQuery)))

	assert.Equal(t, 2, edition.TrackCount)
}

func TestObserve_ReadsOnAfterAnEmptyPageWithBlockedTracksIncluded(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub(tracksPath, `{"collection":[],"next_href":"https://api.soundcloud.com/next?cursor=2"}`)
	fixture.Stub("/next?cursor=2&access=playable,preview,blocked", formatPage(formatTrack(1, glass)))

	platformtest.RequireFound(t, fixture.LookUp(newRequest(singleQuery)))
}

func TestObserve_FindsNewUploadWithWrongISRCDuringAMove(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(2, model.Recording{Title: "Glass", ISRC: "QZG000009001"}), formatTrack(1, glass))
	request := newStoredSingleRequest("soundcloud:tracks:1")
	request.Releases[0].FindOtherEditions = true

	otherEditions := fixture.LookUp(request).OtherEditions

	require.Len(t, otherEditions, 1)
	assert.Equal(t, []model.ISRC{"QZG000009001"}, otherEditions[0].ISRCs())
}

func TestObserve_FailedPlaylistRequestIsInconclusive(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.StubStatus(playlistsPath, http.StatusServiceUnavailable, "")

	platformtest.RequireInconclusive(t, fixture.LookUp(newRequest(albumQuery)))
}
