package check_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

var scenarioCases = []struct {
	scenario           fakeplatform.Scenario
	expectedKinds      alertKinds
	expectedGroupCount int
	// A detail change is reported by the first check and a takedown by the second.
	expectedNotificationCount int
}{
	{fakeplatform.ScenarioIDReplaced, alertKinds{}, 0, 0},
	{fakeplatform.ScenarioMoveMatch, alertKinds{}, 0, 0},
	{fakeplatform.ScenarioRateLimit, alertKinds{}, 0, 0},
	{fakeplatform.ScenarioTakedown, buildAlertKinds(model.KindReleaseRemoved, model.AllPlatforms...), 1, 1},
	{fakeplatform.ScenarioWrongCredit, buildAlertKinds(model.KindForeignRelease, model.AllPlatforms...), 1, 1},
	{fakeplatform.ScenarioTitleChange, buildAlertKinds(model.KindDetailsChanged, model.AllPlatforms...), 1, 1},
	{fakeplatform.ScenarioNamesakeProfile, buildAlertKinds(model.KindMisfiledRelease, model.AllPlatforms...), 1, 1},
	// Pandora shows neither dates nor tracks.
	{fakeplatform.ScenarioDateChange, buildAlertKinds(model.KindDetailsChanged, lo.Without(model.AllPlatforms, model.PlatformPandora)...), 1, 1},
	{fakeplatform.ScenarioTrackUnplayable, buildAlertKinds(model.KindTrackUnplayable, lo.Without(model.AllPlatforms, model.PlatformPandora)...), 1, 1},
	// A platform without albums has no track count, so it shows a removed track as gone.
	{fakeplatform.ScenarioTrackRemoved, lo.Assign(
		buildAlertKinds(model.KindDetailsChanged, model.AllPlatforms...),
		buildAlertKinds(model.KindTrackUnplayable, model.PlatformYouTubeMusic, model.PlatformSoundCloud),
	), 2, 2},
	{fakeplatform.ScenarioMarketBlock, lo.Assign(
		buildAlertKinds(model.KindReleaseRemoved, model.AllPlatforms...),
		buildAlertKinds(model.KindMarketBlocked, model.PlatformYouTubeMusic, model.PlatformAmazonMusic, model.PlatformDeezer),
		buildAlertKinds(model.KindDetailsChanged, model.PlatformSoundCloud),
	), 3, 2},
}

func TestRunArtistCheck_RaisesOneAlertPerPlatformForEachScenario(t *testing.T) {
	t.Parallel()
	for _, testCase := range scenarioCases {
		t.Run(string(testCase.scenario), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t)
			f.Apply(testCase.scenario, fakeplatform.AllPlatforms, release)

			f.RunChecks(3)

			assert.Equal(t, testCase.expectedKinds, f.GetOpenAlertKinds())
			assert.Len(t, f.ListAlertGroups(), testCase.expectedGroupCount)
			assert.Equal(t, testCase.expectedNotificationCount, f.CountNotifications())
		})
	}
}

func TestRunArtistCheck_ResolvesEachScenarioAfterRestore(t *testing.T) {
	t.Parallel()
	for _, testCase := range scenarioCases {
		if testCase.expectedGroupCount == 0 {
			continue
		}
		t.Run(string(testCase.scenario), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t)
			f.Apply(testCase.scenario, fakeplatform.AllPlatforms, release)
			f.RunChecks(2)
			f.Apply(fakeplatform.ScenarioRestore, fakeplatform.AllPlatforms, release)

			f.RunChecks(1)

			assert.Empty(t, f.GetOpenAlertKinds())
			assert.Equal(t, 8, f.GetCoverage(release).LiveCount)
		})
	}
}

func TestRunArtistCheck_SecondMissOnOnePlatformGivesSevenOfEight(t *testing.T) {
	t.Parallel()
	for _, code := range model.AllPlatforms {
		t.Run(string(code), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t)
			f.Apply(fakeplatform.ScenarioTakedown, code, release)
			f.RunChecks(1)
			require.Empty(t, f.ListAlerts())

			f.RunChecks(1)

			assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, code), f.GetOpenAlertKinds())
			summary := f.GetArtistSummary()
			assert.Equal(t, model.StatusRed, model.GetArtistStatus(true, summary.OpenAlertCount, summary.OpenHighAlertCount))
			coverage := f.GetCoverage(release)
			assert.Equal(t, [2]int{7, 8}, [2]int{coverage.LiveCount, coverage.MonitoredCount})
		})
	}
}

func TestRunArtistCheck_FaultOverThreeChecksChangesNoListing(t *testing.T) {
	t.Parallel()
	faults := []fakeplatform.Fault{
		fakeplatform.FaultServerError, fakeplatform.FaultUnauthorized, fakeplatform.FaultRateLimit,
		fakeplatform.FaultHTMLBody, fakeplatform.FaultErrorBody, fakeplatform.FaultEmptyObject,
	}
	for _, fault := range faults {
		t.Run(string(fault), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t)
			expectedListings := f.GetRelease(release).Listings
			f.Platforms.SetFault(fakeplatform.AllPlatforms, fault)

			f.RunChecks(3)

			assert.Empty(t, f.ListAlerts())
			for index, listing := range f.GetRelease(release).Listings {
				assert.NotEmpty(t, listing.UnknownReason, listing.Platform)
				listing.UnknownReason = ""
				assert.Equal(t, expectedListings[index], listing)
			}
		})
	}
}

func TestRunArtistCheck_StoresTransitionsAndNotEveryCheck(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformDeezer)

	for _, scenario := range []fakeplatform.Scenario{fakeplatform.ScenarioTitleChange, fakeplatform.ScenarioTrackUnplayable, fakeplatform.ScenarioTakedown} {
		f.Apply(scenario, model.PlatformDeezer, release)
		f.RunChecks(3)
		f.Apply(fakeplatform.ScenarioRestore, model.PlatformDeezer, release)
		f.RunChecks(2)
	}

	assert.Equal(t, []model.ListingEventType{
		"first_seen", "changed", "change_reverted", "track_unplayable", "track_back", "missing", "back",
	}, f.ListEventTypes(release, model.PlatformDeezer))
}

func TestRunArtistCheck_DismissedAlertStaysClosed(t *testing.T) {
	t.Parallel()
	for _, scenario := range []fakeplatform.Scenario{fakeplatform.ScenarioTakedown, fakeplatform.ScenarioWrongCredit, fakeplatform.ScenarioTitleChange} {
		t.Run(string(scenario), func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t)
			f.Apply(scenario, fakeplatform.AllPlatforms, release)
			f.RunChecks(2)
			dismissAlerts(t, f)

			f.RunChecks(2)

			assert.Len(t, f.ListAlerts(), 8)
			assert.Empty(t, f.GetOpenAlertKinds())
		})
	}
}
