package check_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

var platformsWithoutSpotify = lo.Without(model.AllPlatforms, model.PlatformSpotify)

func setMarket(f *checktest.Fixture, market string) {
	f.UpdateSettings(func(artist *model.Artist) { artist.Market = market })
}

func TestApplyArtistSettings_PlatformTurnedOffIsHiddenAndGetsNoRequests(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(2)
	f.Platforms.ResetRequestCounts()

	f.SetMonitoredPlatforms(platformsWithoutSpotify...)
	f.RunChecks(1)

	assert.Empty(t, f.ListAlertGroups())
	assert.Zero(t, f.Platforms.GetRequestCounts()[model.PlatformSpotify])
}

func TestApplyArtistSettings_PlatformTurnedOnShowsItsHistory(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(2)
	expectedGroups := f.ListAlertGroups()
	f.SetMonitoredPlatforms(platformsWithoutSpotify...)

	f.SetMonitoredPlatforms(model.AllPlatforms...)
	f.RunChecks(1)

	assert.Equal(t, expectedGroups, f.ListAlertGroups())
	assert.Equal(t, []model.ListingEventType{"first_seen", "missing"}, f.ListEventTypes(release, model.PlatformSpotify))
}

func TestApplyArtistSettings_PlatformTurnedOnCountsMissesFromZero(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.SetMonitoredPlatforms(platformsWithoutSpotify...)

	f.SetMonitoredPlatforms(model.AllPlatforms...)
	f.RunChecks(1)

	assert.Equal(t, 1, f.GetListing(release, model.PlatformSpotify).Misses.MissCount)
}

func TestApplyArtistSettings_AbsenceFromNewMarketIsNoTakedown(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	release := f.AddRelease(1)
	f.Apply(fakeplatform.ScenarioMarketBlock, fakeplatform.AllPlatforms, release)
	setMarket(f, "DE")
	f.RunChecks(1)
	require.Equal(t, model.ListingLive, f.GetListing(release, model.PlatformSpotify).State)

	setMarket(f, fakeplatform.BlockedMarket)
	f.RunChecks(2)

	assert.Equal(t, model.ListingMissing, f.GetListing(release, model.PlatformSpotify).State)
	assert.Empty(t, f.ListAlerts())
}

func TestApplyArtistSettings_NewMarketWithdrawsOnlyMarketBlocks(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioMarketBlock, model.PlatformDeezer, release)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(2)

	setMarket(f, "DE")

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.PlatformSpotify), f.GetOpenAlertKinds())
}

func TestApplyArtistSettings_AdvancesNextCheckToEndOfCooldown(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		wasMonitoringOn bool
		update          func(artist *model.Artist)
		isAdvanced      bool
	}{
		"new market":    {true, func(artist *model.Artist) { artist.Market = "DE" }, true},
		"platform on":   {true, func(artist *model.Artist) { artist.MonitoredPlatforms = model.AllPlatforms }, true},
		"monitoring on": {false, func(artist *model.Artist) { artist.MonitoringOn = true }, true},
		"new name":      {true, func(artist *model.Artist) { artist.Name = "Lanterns" }, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := checktest.NewFixture(t)
			f.SetMonitoredPlatforms(model.PlatformDeezer)
			f.AddRelease(1)
			f.RunChecks(1)
			f.UpdateSettings(func(artist *model.Artist) { artist.MonitoringOn = testCase.wasMonitoringOn })

			f.UpdateSettings(testCase.update)

			assert.Equal(t, testCase.isAdvanced, f.GetArtistSummary().NextCheckAt.Sub(f.Now()) == 15*time.Minute)
		})
	}
}

func TestApplyArtistSettings_MonitoringOffCancelsConfirmation(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)

	f.UpdateSettings(func(artist *model.Artist) { artist.MonitoringOn = false })

	assert.Nil(t, f.GetArtistSummary().ConfirmationAt)
}

func TestSetProfiles_ReplacementWithdrawsAlertsAndAdditionDoesNot(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioWrongCredit, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)
	deezerProfile := model.Profile{ID: f.Platforms.GetProfileID(model.PlatformDeezer, f.Artist.Name)}

	f.SetProfiles(model.PlatformSpotify, model.Profile{ID: "other"})
	f.SetProfiles(model.PlatformDeezer, model.Profile{ID: "other"}, deezerProfile)

	assert.Equal(t, buildAlertKinds(model.KindForeignRelease, platformsWithoutSpotify...), f.GetOpenAlertKinds())
}

func TestSetProfiles_KeepsOtherTypesOfAlert(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)

	f.SetProfiles(model.PlatformSpotify)

	assert.Equal(t, buildAlertKinds(model.KindDetailsChanged, model.PlatformSpotify), f.GetOpenAlertKinds())
}

func TestSetProfiles_WithdrawsAlertsOfRemovedProfile(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioWrongCredit, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)

	f.SetProfiles(model.PlatformSpotify)
	f.RunChecks(2)

	assert.Equal(t, buildAlertKinds(model.KindForeignRelease, platformsWithoutSpotify...), f.GetOpenAlertKinds())
}

func TestSetNotDelivered_RefusesListingThatHasBeenLive(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)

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
}

func TestSetNotDelivered_KeepsAlertOfAnotherRelease(t *testing.T) {
	t.Parallel()
	f, liveRelease := checktest.NewLiveFixture(t)
	release := f.ImportRelease(f.GenerateDelivery(2))
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, liveRelease)
	f.RunChecks(1)

	require.NoError(t, f.Checks.SetNotDelivered(t.Context(), f.Artist.AccountID, release.ID, model.PlatformSpotify, true))

	assert.Equal(t, buildAlertKinds(model.KindDetailsChanged, model.PlatformSpotify), f.GetOpenAlertKinds())
}
