package albumlookup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_DeletedProfileFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRequest()
	request.ProfileIDs = []string{"deleted"}

	scan := fixture.Scan(request)

	require.NotNil(t, scan.Failure)
	assert.Equal(t, model.ReasonProfileRequired, scan.Failure.Reason)
}

func TestObserve_ScanReusesScannedEditions(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	fixture.PublishRelease(2)
	request := fixture.NewRequest()
	firstScan := fixture.Scan(request)
	request.ScannedEditions = platformtest.IndexEditions(firstScan)
	fixture.ResetRequests()

	secondScan := fixture.Scan(request)

	assert.Equal(t, firstScan, secondScan)
	assert.Len(t, fixture.ListRequestPaths(), 1)
}

func TestObserve_RepeatingNextLinkFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	path := getProfileAlbumsPath(fixture)
	fixture.Stub(path, `{"items":[],"next":"`+path+`"}`)

	scan := fixture.Scan(fixture.NewRequest())

	require.NotNil(t, scan.Failure)
	assert.Equal(t, model.ReasonInvalidResponse, scan.Failure.Reason)
}

func TestObserve_EmptyListBesideLiveReleaseFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Stub(getProfileAlbumsPath(fixture), `{"items":[]}`)

	assert.NotNil(t, fixture.Scan(request).Failure)
}

func TestObserve_ScanWithoutAnyPlayabilityFails(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	fixture.Stub(getProfileAlbumsPath(fixture), `{"items":[{"id":"foreign"}]}`)
	stubAlbumWithoutPlayability(fixture, "foreign")

	assert.NotNil(t, fixture.Scan(fixture.NewRequest()).Failure)
}

func TestObserve_ScanOmitsTheOnlyAlbumWithoutPlayability(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	stubAlbumWithoutPlayability(fixture, fixture.Catalog.FindAlbumsByUPC(fixture.PublishRelease(1).UPC)[0].ID)

	scan := fixture.Scan(request)

	assert.Nil(t, scan.Failure)
	assert.Equal(t, []string{"Release 1"}, platformtest.ListTitles(scan.Editions))
}

func TestObserve_ScanKeepsAlbumThatStopsShowingPlayability(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	request.ScannedEditions = platformtest.IndexEditions(fixture.Scan(request))
	stubAlbumWithoutPlayability(fixture, request.Releases[0].StoredEdition.ID)

	assert.Equal(t, []string{"Release 1"}, platformtest.ListTitles(fixture.Scan(request).Editions))
}

func TestObserve_ListEntryWithoutIDFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformTidal)
	fixture.Stub("/v2/artists/"+fixture.ProfileID()+"/relationships/albums", `{"data":[null]}`)

	assert.NotNil(t, fixture.Scan(fixture.NewRequest()).Failure)
}

func TestObserve_EmptyListBesideMisfiledReleaseCompletesScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioNamesakeProfile, release)

	assert.Nil(t, fixture.Scan(request).Failure)
}

func TestObserve_FailedRequestForListedAlbumFailsScan(t *testing.T) {
	for _, path := range []string{"/v1/albums", "/v1/tracks"} {
		t.Run(path, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, model.PlatformSpotify)
			fixture.PublishRelease(1)
			fixture.StubStatus(path, http.StatusServiceUnavailable, "")

			assert.NotNil(t, fixture.Scan(fixture.NewRequest()).Failure)
		})
	}
}

func TestObserve_ScanPrefersAlbumThatThisCheckRead(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	request.ScannedEditions = platformtest.IndexEditions(fixture.Scan(request))
	fixture.Apply(fakeplatform.ScenarioTitleChange, release)

	assert.Equal(t, []string{"Release 1 (Remastered)"}, platformtest.ListTitles(fixture.Scan(request).Editions))
}
