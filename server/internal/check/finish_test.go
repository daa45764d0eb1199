package check_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

const timeUntilAfterLaunch = 5 * 24 * time.Hour

func takeDownCatalog(t *testing.T) (*checktest.Fixture, []model.Release) {
	f := checktest.NewFixture(t)
	releases := lo.Times(20, func(index int) model.Release { return f.AddRelease(index + 1) })
	f.RunChecks(1)
	for _, release := range releases {
		f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)
	}
	f.RunChecks(2)
	return f, releases
}

func importUpcomingRelease(f *checktest.Fixture) (model.Release, fakeplatform.Release) {
	delivery := f.GenerateDelivery(2)
	delivery.Date = model.NewReleaseDate(f.Now().AddDate(0, 0, 3))
	return f.ImportRelease(delivery), delivery
}

func TestFinish_CheckIsDoneWhenAnyPlatformAnswered(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformTidal)
	f.Platforms.SetFault(model.PlatformTidal, fakeplatform.FaultServerError)

	result := f.RunChecks(1)

	assert.Equal(t, model.CheckDone, result.State)
	assert.Equal(t, 1, getPlatformResult(result, model.PlatformSpotify).FoundCount)
	assert.Equal(t, model.CheckFailed, getPlatformResult(result, model.PlatformTidal).State)
	assert.Equal(t, model.ReasonUnavailable, getPlatformResult(result, model.PlatformTidal).UnknownReason)
	assert.WithinDuration(t, f.Now(), *f.GetArtistSummary().LastCheckAt, 0)
}

func TestFinish_CheckFailsWhenNoPlatformAnswered(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformTidal)
	f.Platforms.SetFault(fakeplatform.AllPlatforms, fakeplatform.FaultServerError)

	result := f.RunChecks(1)

	assert.Equal(t, model.CheckFailed, result.State)
	assert.Equal(t, "No platform could be checked. Nothing was changed.", result.Error)
	assert.True(t, f.GetArtistSummary().HasCheckFailed)
}

func TestFinish_CheckFailsWhenNoPlatformIsConfigured(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	f.AddRelease(1)
	clear(f.Clients)

	assert.Equal(t, model.CheckFailed, f.RunChecks(1).State)
}

func TestFinish_CheckWithoutLookupsIsNotTheLastCheck(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)

	f.RunChecks(1)

	assert.Nil(t, f.GetArtistSummary().LastCheckAt)
}

func TestFinish_CheckOfOneReleaseIsNotTheLastCheck(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	requestCheck(t, f, f.AddRelease(1))

	runQueuedJobs(t, f)

	assert.Nil(t, f.GetArtistSummary().LastCheckAt)
}

func TestFinish_MassTakedownGivesOneGroupAndOneNotification(t *testing.T) {
	t.Parallel()

	f, _ := takeDownCatalog(t)

	groups := f.ListAlertGroups()
	require.Len(t, groups, 1)
	assert.Equal(t, 160, groups[0].AlertCount)
	assert.Equal(t, model.CauseDistributorAccount, groups[0].LikelyCause)
	assert.Equal(t, 1, f.CountNotifications())
}

func TestFinish_RestoredCatalogResolvesGroupWithOneNotification(t *testing.T) {
	t.Parallel()
	f, releases := takeDownCatalog(t)
	for _, release := range releases {
		f.Apply(fakeplatform.ScenarioRestore, fakeplatform.AllPlatforms, release)
	}

	f.RunChecks(2)

	groups := f.ListAlertGroups()
	require.Len(t, groups, 1)
	assert.Equal(t, model.AlertResolved, groups[0].State)
	assert.Equal(t, 2, f.CountNotifications())
}

func TestFinish_TakedownThatSpreadsInTheNextCheckUpdatesItsGroup(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.AddRelease(2)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)

	f.RunChecks(2)

	groups := f.ListAlertGroups()
	require.Len(t, groups, 1)
	assert.Equal(t, 8, groups[0].AlertCount)
	assert.Equal(t, model.CauseReleaseClaim, groups[0].LikelyCause)
}

func TestFinish_RaisesNoShowOnlyAfterTheReleaseDate(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	_, delivery := importUpcomingRelease(f)
	f.Platforms.Publish(delivery, lo.Without(model.AllPlatforms, model.PlatformDeezer)...)
	f.RunChecks(2)
	require.Empty(t, f.ListAlerts())
	f.Clock.Advance(timeUntilAfterLaunch)

	f.RunChecks(2)

	assert.Equal(t, buildAlertKinds(model.KindReleaseNoShow, model.PlatformDeezer), f.GetOpenAlertKinds())
	assert.Equal(t, 1, f.CountNotifications())
}

func TestFinish_NotifiesOnceWhenReleaseIsLiveEverywhere(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	release, delivery := importUpcomingRelease(f)
	f.RunChecks(1)
	f.Platforms.Publish(delivery)
	f.Clock.Advance(timeUntilAfterLaunch)

	f.RunChecks(2)

	assert.False(t, f.GetRelease(release).IsAwaitingLaunch)
	assert.Empty(t, f.ListAlerts())
	assert.Equal(t, 1, f.CountNotifications())
}

func TestFinish_LikelyCauseFollowsEachGroupsOwnReleases(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	laterRelease := f.AddRelease(2)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)
	f.RunChecks(3)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformDeezer, laterRelease)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, laterRelease)

	f.RunChecks(2)

	causes := lo.Map(f.ListAlertGroups(), func(group model.AlertGroup, _ int) model.LikelyCause { return group.LikelyCause })
	assert.Equal(t, []model.LikelyCause{"delivery", "none", "release_claim"}, causes)
}

func TestFinish_LikelyCauseIgnoresAnotherArtistsCatalog(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	addOtherLiveAccount(f)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)

	f.RunChecks(2)

	assert.Equal(t, model.CauseDistributorAccount, f.ListAlertGroups()[0].LikelyCause)
}

// The recovery sweep can reach a check just after its last job has finished it.
func TestFinish_FinishedCheckIsNotNotifiedAgain(t *testing.T) {
	t.Parallel()
	f := newFixtureWithFirstMiss(t)
	checkID := f.RunChecks(1).ID
	storetest.ExecuteSQL(t, f.DatabaseURL, "DELETE FROM outbox_entries")

	_, err := check.FinishCompletedCheck(t.Context(), f.Store, f.Artist, checkID, f.Now())

	require.NoError(t, err)
	assert.Zero(t, f.CountNotifications())
}
