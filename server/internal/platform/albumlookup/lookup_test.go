package albumlookup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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

	assert.Equal(t, []string{getProfileAlbumsPath(fixture), "/v1/albums", "/v1/tracks"}, fixture.ListRequestPaths())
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

func TestObserve_FindsNewReleaseOnProfileWhenSearchMissesIt(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRequest(fixture.PublishRelease(1))
	fixture.Stub("/v1/search", `{"albums":{"items":[]}}`)

	platformtest.RequireFound(t, fixture.LookUp(request))
}

func TestObserve_OnlyATransientProfileFailureDefersAMiss(t *testing.T) {
	cases := map[int]model.Outcome{
		http.StatusServiceUnavailable: model.OutcomeInconclusive,
		http.StatusTooManyRequests:    model.OutcomeInconclusive,
		http.StatusBadRequest:         model.OutcomeAbsent,
	}
	for status, expected := range cases {
		t.Run(http.StatusText(status), func(t *testing.T) {
			fixture := platformtest.NewFixture(t, model.PlatformSpotify)
			release := fixture.PublishRelease(1)
			request := fixture.NewRepeatRequest(release)
			fixture.Apply(fakeplatform.ScenarioTakedown, release)
			fixture.StubStatus(getProfileAlbumsPath(fixture), status, "")

			assert.Equal(t, expected, fixture.LookUp(request).Outcome)
		})
	}
}

func TestObserve_ProfileAlbumWithTheTitleAndNoUPCIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTakedown, release)
	fixture.Stub(getProfileAlbumsPath(fixture), `{"items":[{"id":"new","name":"Release 1"}]}`)
	fixture.Stub("/v1/albums?ids=new", `{"albums":[{"id":"new","name":"Release 1","tracks":{"items":[{"id":"track","is_playable":true}]}}]}`)

	platformtest.RequireInconclusive(t, fixture.LookUp(request))
}

func TestObserve_FailedRequestForProfileAlbumIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewRequest(fixture.PublishRelease(1))
	fixture.Stub("/v1/search", `{"albums":{"items":[]}}`)
	fixture.StubStatus("/v1/albums", http.StatusServiceUnavailable, "")

	platformtest.RequireInconclusive(t, fixture.LookUp(request))
}
