package tidal_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "tidal/"+name+".json")
}

func newAlbumsFixture(t *testing.T, recordingName string) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v2/albums", readRecording(t, recordingName))
	return fixture
}

func TestRecordings_SingleInOldFormatIsLive(t *testing.T) {
	fixture := newAlbumsFixture(t, "albums-filter-single-two-artists")

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("GB", "602475093060"))

	assert.Equal(t, model.ReleaseSingle, edition.Type)
	assert.Equal(t, []model.ISRC{"USUM72409273"}, edition.ISRCs())
	assert.Equal(t, "Lady Gaga, Bruno Mars", edition.ArtistName)
}

func TestRecordings_AlbumSpansThreePages(t *testing.T) {
	const itemsRoute = "/v2/albums/396698918/relationships/items?include=items,items.artists,items.usageRules&page[cursor]="
	fixture := newAlbumsFixture(t, "albums-filter-46-tracks-page-1")
	fixture.Stub(itemsRoute+"3nI1Esi", readRecording(t, "album-items-46-tracks-page-2"))
	fixture.Stub(itemsRoute+"3nI1F0y", readRecording(t, "album-items-46-tracks-page-3"))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", "5056688837945"))

	assert.Len(t, edition.ISRCs(), 46)
	assert.Equal(t, []string{"5664171"}, edition.ProfileIDs())
}

func TestRecordings_OmittedTracksStayInTrackCount(t *testing.T) {
	fixture := newAlbumsFixture(t, "albums-filter-missing-tracks-and-artist")

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("SE", "7320470230022"))

	assert.Equal(t, 10, edition.TrackCount)
	assert.Len(t, edition.Tracks, 8)
}

func TestRecordings_OmittedArtistStaysCredited(t *testing.T) {
	fixture := newAlbumsFixture(t, "albums-filter-missing-tracks-and-artist")

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("SE", "7320470230022"))

	assert.Contains(t, edition.ProfileIDs(), "4854640")
}

func TestRecordings_TitleKeepsVersionOnce(t *testing.T) {
	fixture := newAlbumsFixture(t, "album-by-id")
	fixture.Stub("/v2/albums/58756127/relationships/items", readRecording(t, "album-items-single-page"))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("AT", "602547852748"))

	assert.Equal(t, "Lukas Graham (Blue Album) (International Version)", edition.Title)
	assert.Len(t, edition.Tracks, 11)
}

func TestRecordings_ArtistAlbumsFollowNextLink(t *testing.T) {
	const path = "/v2/artists/4184211/relationships/albums"
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(path, readRecording(t, "artist-albums-quality-variants-page-1"))
	fixture.Stub(path+"?page[cursor]=3nI1Esi", `{"data":[{"id":"1","type":"albums"}]}`)

	scan := fixture.Scan(platform.Request{Market: "AT", ProfileIDs: []string{"4184211"}})

	assert.Nil(t, scan.Failure)
	assert.Len(t, fixture.ListParameterValues("filter[id]"), 21)
}

func TestRecordings_AlbumWithoutAvailabilityIsUnverifiable(t *testing.T) {
	var page struct{ Included []json.RawMessage }
	require.NoError(t, json.Unmarshal([]byte(readRecording(t, "artist-albums-quality-variants-page-1")), &page))
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v2/albums", `{"data":[`+string(page.Included[0])+`]}`)

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("AT", "797885103727"))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestRecordings_TrackLeadsToItsAlbum(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v2/tracks", readRecording(t, "track-by-id"))

	_, err := fixture.Finder().FindEditionsByISRC(t.Context(), "AT", "USWB11506516")

	require.NoError(t, err)
	assert.Equal(t, []string{"58756127"}, fixture.ListParameterValues("filter[id]"))
}

func TestRecordings_Artist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v2/artists/4184211", readRecording(t, "artist-by-id"))

	profile, err := fixture.Client.GetProfile(t.Context(), "AT", "4184211")

	require.NoError(t, err)
	assert.Equal(t, "Lukas Graham", profile.Name)
}

func TestRecordings_UnauthorizedIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus("/v2/albums", http.StatusUnauthorized, readRecording(t, "error-unauthorized"))

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", upc))

	assert.Equal(t, model.ReasonCredentialsRejected, failure.Reason)
}
