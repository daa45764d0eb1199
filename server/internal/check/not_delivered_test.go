package check_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

func TestSetNotDelivered_RefusesListingThatHasBeenLive(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformPandora)

	err := f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformPandora, true)

	assert.ErrorIs(t, err, model.ErrInvalidState)
}

func TestSetNotDelivered_EndsWhenListingAppears(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1, platformsWithoutSpotify...)
	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformSpotify, true))
	f.RunChecks(1)
	require.Equal(t, 7, f.GetCoverage(release).MonitoredCount)

	f.Platforms.Publish(f.GenerateDelivery(1), model.PlatformSpotify)
	f.RunChecks(1)

	assert.Equal(t, 8, f.GetCoverage(release).MonitoredCount)
}

func TestSetNotDelivered_ClosesNoShowAlert(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t)
	release, _ := importUpcomingRelease(f)
	f.Clock.Advance(timeUntilAfterLaunch)
	f.RunChecks(1)

	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformSpotify, true))
	f.RunChecks(1)

	assert.Equal(t, buildAlertKinds(model.KindReleaseNoShow, platformsWithoutSpotify...), f.GetOpenAlertKinds())
	assert.Len(t, f.ListAlerts(), 8)
}

func TestSetNotDelivered_KeepsAlertOfAnotherRelease(t *testing.T) {
	t.Parallel()
	f, liveRelease := checktest.NewLiveFixture(t, model.PlatformSpotify)
	release := f.ImportRelease(f.GenerateDelivery(2))
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, liveRelease)
	f.RunChecks(1)

	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformSpotify, true))

	assert.Equal(t, buildAlertKinds(model.KindDetailsChanged, model.PlatformSpotify), f.GetOpenAlertKinds())
}

func TestSetNotDelivered_UndoKeepsAlertOfListingThatHasAppeared(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)

	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformSpotify, false))

	assert.Equal(t, model.AlertOpen, f.ListAlerts()[0].State)
}

func TestSetNotDelivered_RemovesPlatformFromMove(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	startMove(t, f, release)
	f.Apply(fakeplatform.ScenarioMoveMatch, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.SetMonitoredPlatforms(model.PlatformSpotify, model.PlatformDeezer)
	require.Equal(t, model.MovePartlyMatched, getActiveMove(t, f).State)

	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformDeezer, true))

	assert.Equal(t, model.MoveMatched, getActiveMove(t, f).State)
}
