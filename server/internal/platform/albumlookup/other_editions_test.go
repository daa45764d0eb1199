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

func TestObserve_RechecksNewVersionThatSearchesMiss(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	release := fixture.PublishRelease(1)
	request := fixture.NewMoveRequest(release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)
	request.Releases[0].NewEditionID = fixture.LookUp(request).OtherEditions[0].ID
	fixture.Stub("/v1/search", `{"items":[]}`)
	fixture.Stub(getProfileAlbumsPath(fixture), `{"items":[]}`)

	assert.Len(t, fixture.LookUp(request).OtherEditions, 1)
}

func TestObserve_DeletedProfileLeavesEditionSearchComplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewMoveRequest(fixture.PublishRelease(1))
	request.ProfileIDs = []string{"deleted"}

	assert.True(t, fixture.LookUp(request).IsEditionSearchComplete)
}

func TestObserve_FindsReuploadOfAbsentRelease(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(2)
		request := fixture.NewMoveRequest(release)
		fixture.Apply(fakeplatform.ScenarioTakedown, release)
		fixture.Apply(fakeplatform.ScenarioMoveMismatch, release)

		lookup := fixture.LookUp(request)

		platformtest.RequireAbsent(t, lookup)
		require.Len(t, lookup.OtherEditions, 1)
		assert.Equal(t, model.MatchedByTitle, lookup.OtherEditions[0].MatchedBy)
	})
}

func TestObserve_UnverifiableNewVersionLeavesEditionSearchIncomplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewMoveRequest(fixture.PublishRelease(1))
	request.Releases[0].NewEditionID = "new"
	stubAlbumWithoutPlayability(fixture, "new")

	assert.False(t, fixture.LookUp(request).IsEditionSearchComplete)
}

func TestObserve_FailedProfileListLeavesEditionSearchIncomplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformSpotify)
	request := fixture.NewMoveRequest(fixture.PublishRelease(1))
	fixture.StubStatus(getProfileAlbumsPath(fixture), http.StatusServiceUnavailable, "")

	assert.False(t, fixture.LookUp(request).IsEditionSearchComplete)
}

func TestObserve_UnplayableAlbumIsNoOtherEdition(t *testing.T) {
	fixture := platformtest.NewFixture(t, model.PlatformTidal)
	release := fixture.PublishRelease(1)
	request := fixture.NewMoveRequest(release)
	blockedCopy := lo.Must(fixture.Catalog.GetPublishedAlbum(release.UPC))
	blockedCopy.BlockedCountries = []string{"US"}
	fixture.Catalog.AddAlbum(blockedCopy)

	assert.Empty(t, fixture.LookUp(request).OtherEditions)
}
