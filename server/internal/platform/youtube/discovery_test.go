package youtube_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_SearchResultCountsOnlyOnATopicChannel(t *testing.T) {
	cases := map[string]model.Outcome{
		"Release - Topic":      model.OutcomeFound,
		"Other Artist - Topic": model.OutcomeFound,
		"Fan Uploads":          model.OutcomeAbsent,
	}
	for channelTitle, expected := range cases {
		t.Run(channelTitle, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			stubSearchResult(fixture, channelTitle)

			assert.Equal(t, expected, fixture.LookUp(newSingleRequest(fixture, "")).Outcome)
		})
	}
}

func TestObserve_MarksSharedChannel(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	stubSearchResult(fixture, "Various Artists - Topic")

	edition := platformtest.RequireFound(t, fixture.LookUp(newSingleRequest(fixture, "")))

	assert.True(t, edition.Profiles[0].IsShared)
}

func TestObserve_OmitsCollaboratorChannelFromProfiles(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	stubSearchResult(fixture, "Other Artist - Topic")

	edition := platformtest.RequireFound(t, fixture.LookUp(newSingleRequest(fixture, "")))

	assert.Empty(t, edition.Profiles)
}

func TestObserve_OneSearchFindsWholeCatalogWithoutProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRequest(fixture.PublishReleases(20, 2)...)
	request.ProfileIDs = nil

	for _, lookup := range fixture.Observe(request).Lookups {
		platformtest.RequireFound(t, lookup)
	}

	assert.Equal(t, 1, countSearches(fixture))
}

func TestObserve_EmptySearchWithoutProfileRequiresProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := newSingleRequest(fixture, "")
	request.ProfileIDs = nil

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonProfileRequired, failure.Reason)
}

func TestObserve_TwoNamesakesWithTheTitleRequireProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release, foreignRelease := fixture.PublishRelease(1), fixture.PublishRelease(1)
	fixture.Catalog.UpdateAlbums(foreignRelease.UPC, func(album *catalog.Album) { album.Title, album.Tracks[0].Title = "Release 1", "Song 1.1" })
	fixture.Apply(fakeplatform.ScenarioNamesakeProfile, foreignRelease)
	request := fixture.NewRequest(release)
	request.ProfileIDs = nil

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonProfileRequired, failure.Reason)
}

func TestObserve_EmptySearchWithoutUploadsPlaylistIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "")))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestObserve_SearchFindsReplacementWithoutUploadsPlaylist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioIDReplaced, release)
	fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.NotEqual(t, request.Releases[0].StoredEdition.ID, edition.ID)
}

func TestObserve_TitleWithoutEditionSuffixNeedsEveryTrack(t *testing.T) {
	for deluxeTrackCount, expected := range map[int]model.Outcome{4: model.OutcomeFound, 5: model.OutcomeAbsent} {
		t.Run(string(expected), func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.PublishRelease(4)
			deluxe := fakeplatform.GenerateRelease(platformtest.ArtistName, 1, deluxeTrackCount)
			deluxe.Title += " (Deluxe)"

			assert.Equal(t, expected, fixture.LookUp(fixture.NewRequest(deluxe)).Outcome)
		})
	}
}

func TestObserve_EditionSearchThatMissesLiveNewVersionIsIncomplete(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	request := fixture.NewMoveRequest(release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)
	request.Releases[0].NewEditionID = fixture.LookUp(request).OtherEditions[0].ID
	fixture.Stub(uploadsPath, `{"items":[]}`)

	assert.False(t, fixture.LookUp(request).IsEditionSearchComplete)
}

func TestObserve_IgnoresSearchResultThatCreditsAnotherArtist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	stubSearchResult(fixture, "Release - Topic")
	request := newSingleRequest(fixture, "")
	request.ArtistName = "Juno Park"

	platformtest.RequireAbsent(t, fixture.LookUp(request))
}
