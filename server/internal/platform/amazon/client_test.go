package amazon_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	storedAlbumID   = "B0064UPU4G"
	storedAlbumPath = "/v1/albums/" + storedAlbumID
	searchPath      = "/v1/search/tracks"
	notFoundBody    = `{"error":{"status":"404","code":"RESOURCE_NOT_FOUND"}}`
)

// newStoredRequest returns a request for an album that the fake platform does not have.
func newStoredRequest(fixture *platformtest.Fixture) platform.Request {
	request := fixture.NewRequest(fakeplatform.GenerateRelease(platformtest.ArtistName, 77, 1))
	request.Releases[0].StoredEdition = &model.Edition{ID: storedAlbumID}
	return request
}

// newPartialAlbumFixture serves a stored album that embeds one of its two tracks.
func newPartialAlbumFixture(t *testing.T) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(storedAlbumPath, `{"data":{"album":{"id":"B0064UPU4G","title":"Glass","trackCount":2,"availableMarkets":[{"id":"US"}],"tracks":[{"id":"B1"}]}}}`)
	return fixture
}

func TestObserve_OnlyANotFoundCodeIsAMiss(t *testing.T) {
	cases := []struct {
		name     string
		status   int
		body     string
		expected model.Outcome
	}{
		{"not-found code", http.StatusNotFound, notFoundBody, model.OutcomeAbsent},
		{"404 from a gateway", http.StatusNotFound, `{"message":"Not Found"}`, model.OutcomeInconclusive},
		{"null album", http.StatusOK, `{"data":{"album":null}}`, model.OutcomeInconclusive},
		{"no market list", http.StatusOK, `{"data":{"album":{"id":"B0064UPU4G","title":"Glass"}}}`, model.OutcomeInconclusive},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.StubStatus(storedAlbumPath, testCase.status, testCase.body)

			assert.Equal(t, testCase.expected, fixture.LookUp(newStoredRequest(fixture)).Outcome)
		})
	}
}

func TestObserve_MissNeedsACompleteSearch(t *testing.T) {
	bodies := []string{`{"data":{"searchTracks":null}}`, `{"data":{"searchTracks":{}}}`, `{"data":{"searchTracks":{"edges":[],"pageInfo":{"hasNextPage":true}}}}`}
	for _, body := range bodies {
		t.Run(body, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub(searchPath, body)

			platformtest.RequireInconclusive(t, fixture.LookUp(newStoredRequest(fixture)))
		})
	}
}

func TestObserve_SearchResultsWithoutDetailsAreInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/tracks", `{"data":{"tracks":[null]}}`)

	platformtest.RequireInconclusive(t, fixture.LookUp(fixture.NewRequest(fixture.PublishRelease(1))))
}

func TestObserve_LongerEditionDoesNotReplaceARemovedAlbum(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(4))
	fixture.Platforms.Publish(fakeplatform.GenerateRelease(platformtest.ArtistName, 1, 5))

	platformtest.RequireAbsent(t, fixture.LookUp(request))
}

func TestObserve_SingleDoesNotReplaceARemovedAlbumThatListedOnlyItsTrack(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	album := fixture.PublishRelease(2)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, album)
	request := fixture.NewRepeatRequest(album)
	single := fakeplatform.GenerateRelease(platformtest.ArtistName, 77, 1)
	single.Tracks = album.Tracks[:1]
	fixture.Platforms.Publish(single)
	fixture.Apply(fakeplatform.ScenarioTakedown, album)

	platformtest.RequireAbsent(t, fixture.LookUp(request))
}

func TestObserve_FirstLookupAcceptsABonusTrack(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.PublishRelease(5)

	lookup := fixture.LookUp(fixture.NewRequest(fakeplatform.GenerateRelease(platformtest.ArtistName, 1, 4)))

	assert.Equal(t, model.MatchedByISRC, platformtest.RequireFound(t, lookup).MatchedBy)
}

func TestObserve_NormalizesTitleAndISRC(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(storedAlbumPath, `{"data":{"album":{"id":"B0064UPU4G","title":"Glass [Explicit]","trackCount":1.0,"availableMarkets":[{"id":"US"}],"tracks":[{"id":"B1"}]}}}`)
	fixture.Stub("/v1/tracks", `{"data":{"tracks":[{"id":"B1","isrc":"qzg000001001"}]}}`)

	edition := platformtest.RequireFound(t, fixture.LookUp(newStoredRequest(fixture)))

	assert.Equal(t, "Glass", edition.Title)
	assert.Equal(t, []model.ISRC{"QZG000001001"}, edition.ISRCs())
}

func TestClient_IsNoImportSource(t *testing.T) {
	assert.NotImplements(t, (*platform.EditionFinder)(nil), platformtest.NewFixture(t, platformCode).Client)
}

func TestObserve_ReadsAlbumsSinglyWhenTheBatchIsUnusable(t *testing.T) {
	cases := []struct {
		name   string
		status int
		body   string
	}{
		{"not found", http.StatusNotFound, notFoundBody},
		{"rejected", http.StatusBadRequest, `{"error":{"code":"BAD_REQUEST"}}`},
		{"another key", http.StatusOK, `{"data":{"albumList":[]}}`},
		{"paged", http.StatusOK, `{"data":{"albums":{"edges":[]}}}`},
		{"no market list", http.StatusOK, `{"data":{"albums":[{"id":"ALBUM_ID","title":"Release 1"}]}}`},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			request := fixture.NewRepeatRequest(fixture.PublishReleases(2, 1)...)
			fixture.StubStatus("/v1/albums/", testCase.status, strings.Replace(testCase.body, "ALBUM_ID", request.Releases[0].StoredEdition.ID, 1))
			fixture.StubStatus(searchPath, http.StatusServiceUnavailable, "")

			platformtest.RequireFound(t, fixture.LookUp(request))
		})
	}
}

func TestObserve_OneSearchResultWithoutDetailsIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(searchPath, `{"data":{"searchTracks":{"edges":[{"node":{"id":"B1"}},{"node":{"id":"B2"}}]}}}`)
	fixture.Stub("/v1/tracks", `{"data":{"tracks":[{"id":"B1","album":{"id":"B3"}},null]}}`)

	platformtest.RequireInconclusive(t, fixture.LookUp(newStoredRequest(fixture)))
}

func TestObserve_SearchesForTracksThatTheAlbumDoesNotEmbed(t *testing.T) {
	fixture := newPartialAlbumFixture(t)
	fixture.Stub(searchPath, `{"data":{"searchTracks":{"edges":[{"node":{"id":"B2"}}]}}}`)

	assert.Len(t, platformtest.RequireFound(t, fixture.LookUp(newStoredRequest(fixture))).Tracks, 2)
}

func TestObserve_FailedTrackSearchIsInconclusive(t *testing.T) {
	fixture := newPartialAlbumFixture(t)
	fixture.StubStatus(searchPath, http.StatusServiceUnavailable, "")

	platformtest.RequireInconclusive(t, fixture.LookUp(newStoredRequest(fixture)))
}

func TestObserve_AlbumWithoutISRCsDoesNotReplaceARemovedAlbum(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	sameTitle := fakeplatform.GenerateRelease(platformtest.ArtistName, 77, 1)
	sameTitle.Tracks[0].ISRC = ""
	fixture.Platforms.Publish(sameTitle)

	platformtest.RequireAbsent(t, fixture.LookUp(newStoredRequest(fixture)))
}
