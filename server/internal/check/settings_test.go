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

func turnMonitoringOff(f *checktest.Fixture) {
	f.UpdateSettings(func(artist *model.Artist) { artist.MonitoringOn = false })
}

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
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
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
	f := newFixtureWithFirstMiss(t)

	turnMonitoringOff(f)

	assert.Nil(t, f.GetArtistSummary().ConfirmationAt)
}

func TestApplyArtistSettings_NewMarketDiscardsProfileScan(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSoundCloud)
	require.Equal(t, 1, countStoredScans(t, f))

	setMarket(f, "DE")

	assert.Zero(t, countStoredScans(t, f))
}

func TestApplyArtistSettings_NewNameKeepsConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixtureWithFirstMiss(t)

	f.UpdateSettings(func(artist *model.Artist) { artist.Name = "Lanterns" })

	assert.NotNil(t, f.GetArtistSummary().ConfirmationAt)
}
