package albumlookup_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_FindsReplacedIDOnProfileWhenSearchMissesIt(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioIDReplaced, release)
	fixture.Stub("/v1/search", `{"albums":{"items":[]}}`)

	platformtest.RequireFound(t, fixture.LookUp(request))
}

func TestObserve_DeletedProfileDoesNotHideTakedown(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	request.ProfileIDs = []string{"deleted"}
	fixture.Apply(fakeplatform.ScenarioTakedown, release)

	platformtest.RequireAbsent(t, fixture.LookUp(request))
}

func TestObserve_DeletedProfileFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRequest()
	request.ProfileIDs = []string{"deleted"}

	scan := fixture.Scan(request)

	require.NotNil(t, scan.Failure)
	assert.Equal(t, model.ReasonProfileRequired, scan.Failure.Reason)
}

func TestObserve_RemovedIDWithFailedSearchIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTakedown, release)
	fixture.StubStatus("/v1/search", http.StatusServiceUnavailable, "")

	platformtest.RequireInconclusive(t, fixture.LookUp(request))
}

func TestObserve_PrefersEditionOnOwnProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioNamesakeProfile, release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)

	edition := platformtest.RequireFound(t, fixture.LookUp(fixture.NewRequest(release)))

	assert.Equal(t, []string{fixture.ProfileID()}, edition.ProfileIDs())
}

func TestObserve_FirstCheckWithScanNeedsNoSearch(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)

	fixture.Scan(fixture.NewRequest(fixture.PublishReleases(5, 2)...))

	assert.Equal(t, []string{"/v1/artists/" + fixture.ProfileID() + "/albums", "/v1/albums", "/v1/tracks"}, fixture.ListRequestPaths())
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

func TestObserve_StopsRequestsDuringOutage(t *testing.T) {
	const failedLookupCount, attemptCount = 3, 3
	fixture := platformtest.NewFixture(t, model.PlatformDeezer)
	request := fixture.NewRepeatRequest(fixture.PublishReleases(8, 1)...)
	fixture.Platforms.SetFault(model.PlatformDeezer, fakeplatform.FaultServerError)

	lookups := fixture.Observe(request).Lookups

	assert.Len(t, fixture.ListRequestPaths(), failedLookupCount*attemptCount)
	platformtest.RequireInconclusive(t, lookups[request.Releases[7].ReleaseID])
}

func TestObserve_FindsOtherEditionByLaterISRC(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(2)
	request := fixture.NewMoveRequest(release)
	compilation := fakeplatform.GenerateRelease("Various Artists", 2, 1)
	compilation.Tracks = append(compilation.Tracks, lo.LastOrEmpty(release.Tracks))
	fixture.Platforms.Publish(compilation)

	otherEditions := fixture.LookUp(request).OtherEditions

	require.Len(t, otherEditions, 1)
	assert.Equal(t, model.MatchedByISRC, otherEditions[0].MatchedBy)
}

func TestObserve_FailedEditionSearchIsIncomplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewMoveRequest(fixture.PublishRelease(1))
	fixture.StubStatus("/v1/search?type=track", http.StatusServiceUnavailable, "")

	lookup := fixture.LookUp(request)

	assert.Equal(t, model.OutcomeFound, lookup.Outcome)
	assert.False(t, lookup.IsEditionSearchComplete)
}

func TestObserve_RepeatingNextLinkFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	path := "/v1/artists/" + fixture.ProfileID() + "/albums"
	fixture.Stub(path, `{"items":[],"next":"`+path+`"}`)

	scan := fixture.Scan(fixture.NewRequest())

	require.NotNil(t, scan.Failure)
	assert.Equal(t, model.ReasonInvalidResponse, scan.Failure.Reason)
}

func TestObserve_RechecksNewVersionThatSearchesMiss(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewMoveRequest(release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)
	request.Releases[0].NewEditionID = fixture.LookUp(request).OtherEditions[0].ID
	fixture.Stub("/v1/search", `{"items":[]}`)
	fixture.Stub("/v1/artists/"+fixture.ProfileID()+"/albums", `{"items":[]}`)

	assert.Len(t, fixture.LookUp(request).OtherEditions, 1)
}

func TestObserve_DeletedProfileLeavesEditionSearchComplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewMoveRequest(fixture.PublishRelease(1))
	request.ProfileIDs = []string{"deleted"}

	assert.True(t, fixture.LookUp(request).IsEditionSearchComplete)
}
