package applemusic_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	albumsPath     = "/v1/catalog/us/albums"
	liveAttributes = `"name":"Tide","playParams":{}`
	notFoundBody   = `{"errors":[{"status":"404","code":"40400"}]}`
)

// lookUpAlbum serves the album with ID 1, further attributes, a song without playParams and a video.
func lookUpAlbum(t *testing.T, attributes string) model.Lookup {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(albumsPath, `{"data": [{
		"id": "1",
		"attributes": {"upc": "198710000011", "trackCount": 2, `+attributes+`},
		"relationships": {"tracks": {"data": [{"id": "2", "type": "songs"}, {"id": "3", "type": "music-videos"}]}}
	}]}`)
	return fixture.LookUpUPC("US", "198710000011")
}

func TestObserve_ConvertsTitleSuffixToType(t *testing.T) {
	for trackCount, expected := range map[int]model.ReleaseType{2: model.ReleaseSingle, 5: model.ReleaseEP, 9: model.ReleaseAlbum} {
		t.Run(string(expected), func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)

			edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", fixture.PublishRelease(trackCount).UPC))

			assert.Equal(t, "Release 1", edition.Title)
			assert.Equal(t, expected, edition.Type)
		})
	}
}

func TestObserve_RejectsRelatedEditionWithAnotherUPC(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioMoveMismatch, release)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", release.UPC))
}

func TestObserve_UsesStorefrontOfMarket(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioMarketBlock, release)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("DE", release.UPC))

	assert.Equal(t, "https://music.apple.com/de/album/1700000002", edition.URL)
}

func TestObserve_RepeatsUPCFilterAfterNotFound(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.StubStatus(albumsPath+"?ids="+request.Releases[0].StoredEdition.ID, http.StatusNotFound, notFoundBody)

	platformtest.RequireFound(t, fixture.LookUp(request))
}

func TestObserve_NotFoundListIsEmptyProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)

	scan := fixture.Scan(fixture.NewRequest())

	assert.Nil(t, scan.Failure)
	assert.Empty(t, scan.Editions)
}

func TestObserve_NotFoundLaterPageFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	path := "/v1/catalog/us/artists/" + fixture.ProfileID() + "/albums"
	fixture.Stub(path, `{"data":[],"next":"`+path+`?offset=100"}`)
	fixture.StubStatus(path+"?offset=100", http.StatusNotFound, notFoundBody)

	scan := fixture.Scan(fixture.NewRequest())

	assert.NotNil(t, scan.Failure)
}

func TestObserve_GatewayNotFoundIsNoEmptyList(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus("/v1/catalog/us/artists/"+fixture.ProfileID()+"/albums", http.StatusNotFound, `{"message":"Not Found"}`)

	assert.NotNil(t, fixture.Scan(fixture.NewRequest()).Failure)
}

func TestObserve_SongsWithoutAnyPlayParamsAreNoMiss(t *testing.T) {
	edition := platformtest.RequireFound(t, lookUpAlbum(t, liveAttributes))

	assert.Equal(t, []model.Playability{model.PlayabilityUnknown}, platformtest.ListPlayabilities(edition))
}

func TestObserve_TrackCountExcludesVideos(t *testing.T) {
	assert.Equal(t, 1, platformtest.RequireFound(t, lookUpAlbum(t, liveAttributes)).TrackCount)
}

func TestObserve_AliasResolvesToCanonicalID(t *testing.T) {
	lookup := lookUpAlbum(t, liveAttributes+`,"url":"https://music.apple.com/us/album/tide/9?l=en"`)

	assert.Equal(t, "9", platformtest.RequireFound(t, lookup).ID)
}

func TestObserve_AlbumWithoutNameIsInconclusive(t *testing.T) {
	platformtest.RequireInconclusive(t, lookUpAlbum(t, `"name":null`))
}
