package albumlookup_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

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
