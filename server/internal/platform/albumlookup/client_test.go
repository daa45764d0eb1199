package albumlookup_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func runOnEachPlatform(t *testing.T, test func(t *testing.T, fixture *platformtest.Fixture)) {
	for _, code := range []model.PlatformCode{model.PlatformSpotify, model.PlatformAppleMusic, model.PlatformDeezer, model.PlatformTidal} {
		t.Run(string(code), func(t *testing.T) { test(t, platformtest.NewFixture(t, code)) })
	}
}

func postponeRelease(fixture *platformtest.Fixture, release fakeplatform.Release) {
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) { album.Date = "2999-01-01" })
}

func TestObserve_PreReleaseWithAdvanceTrackIsAbsent(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(2)
		postponeRelease(fixture, release)
		fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

		platformtest.RequireAbsent(t, fixture.LookUp(fixture.NewRequest(release)))
	})
}

func TestObserve_FindsReleaseThatIsPlayableBeforeItsDate(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(2)
		postponeRelease(fixture, release)

		platformtest.RequireFound(t, fixture.LookUp(fixture.NewRequest(release)))
	})
}

func TestObserve_FutureDateOnLiveEditionIsNoTakedown(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(2)
		request := fixture.NewRepeatRequest(release)
		postponeRelease(fixture, release)
		fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

		platformtest.RequireFound(t, fixture.LookUp(request))
	})
}

func TestObserve_RemovedTrackLowersTrackCount(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(2)
		request := fixture.NewRepeatRequest(release)
		fixture.Apply(fakeplatform.ScenarioTrackRemoved, release)

		edition := platformtest.RequireFound(t, fixture.LookUp(request))

		assert.Equal(t, 1, edition.TrackCount)
		assert.Equal(t, []model.Playability{model.Playable}, platformtest.ListPlayabilities(edition))
	})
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

func TestGetProfile_ReturnsArtist(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		profile, err := fixture.Client.GetProfile(t.Context(), "US", fixture.ProfileID())

		require.NoError(t, err)
		assert.Equal(t, platformtest.ArtistName, profile.Name)
	})
}

func TestGetProfile_UnknownIDIsNotFound(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		_, err := fixture.Client.GetProfile(t.Context(), "US", "404")

		assert.ErrorIs(t, err, platform.ErrNotFound)
	})
}

func TestGetEdition_ReturnsISRCs(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		albumID := fixture.Catalog.FindAlbumsByUPC(fixture.PublishRelease(2).UPC)[0].ID

		edition, err := fixture.Finder().GetEdition(t.Context(), "US", albumID)

		require.NoError(t, err)
		assert.Equal(t, []model.ISRC{"QZG000001001", "QZG000001002"}, edition.ISRCs())
	})
}

func TestGetEdition_ReturnsUnplayableAlbum(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(1)
		fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

		edition, err := fixture.Finder().GetEdition(t.Context(), "US", fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].ID)

		require.NoError(t, err)
		assert.Equal(t, "Release 1", edition.Title)
	})
}

func TestGetEdition_UnknownIDIsNotFound(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		_, err := fixture.Finder().GetEdition(t.Context(), "US", "404")

		assert.ErrorIs(t, err, platform.ErrNotFound)
	})
}

func TestFindEditionsByISRC_ReturnsOnlyLiveEditions(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		blockedCopy := lo.Must(fixture.Catalog.GetPublishedAlbum(fixture.PublishRelease(1).UPC))
		blockedCopy.Title, blockedCopy.BlockedCountries = "Blocked Copy", []string{"US"}
		fixture.Catalog.AddAlbum(blockedCopy)

		editions, err := fixture.Finder().FindEditionsByISRC(t.Context(), "US", "QZG000001001")

		require.NoError(t, err)
		assert.Equal(t, []string{"Release 1"}, platformtest.ListTitles(editions))
	})
}
