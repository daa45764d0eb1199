package check_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

func TestCheck_TakedownADayLaterStartsItsOwnGroup(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(2)
	f.Clock.Advance(24 * time.Hour)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release)

	f.RunChecks(2)

	assert.Len(t, f.ListAlertGroups(), 2)
}

func TestCheck_TakedownDoesNotJoinAnotherAccountsGroup(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	other, otherRelease := addOtherLiveAccount(f)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, otherRelease)
	f.RunChecks(1)
	other.RunChecks(2)

	f.RunCheckNow()

	assert.Len(t, f.ListAlertGroups(), 1)
}

func TestCheck_ScanLeavesAnotherAccountsAlertOpen(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, release)
	f.RunChecks(1)
	other, _ := addOtherLiveAccount(f)

	other.RunChecks(1)

	assert.Equal(t, model.AlertOpen, f.ListAlerts()[0].State)
}

func TestCheck_ClaimCoversOnlyItsOwnArtist(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	other, _ := addOtherLiveAccount(f)
	claim := model.ClaimedRecording{ArtistID: f.Artist.ID, Title: "Duet", Claim: model.ClaimMine}
	require.NoError(t, f.Store.AddClaimedRecordings(t.Context(), []model.ClaimedRecording{claim}))

	for index, account := range []*checktest.Fixture{f, other} {
		single := fakeplatform.GenerateRelease(account.Artist.Name, 2+index, 1)
		single.Tracks[0].Title = "Duet"
		f.Platforms.Publish(single)
		account.RunChecks(1)
	}

	assert.Empty(t, f.ListAlerts())
	assert.Len(t, other.ListAlerts(), 1)
}

func TestCheck_RevertedDetailChangeSendsNoSecondNotification(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioRestore, model.PlatformSpotify, release)

	f.RunChecks(1)

	assert.Equal(t, 1, f.CountNotifications())
}

func TestAcceptDetailChanges_ReturnsListingToLiveWithNewBaseline(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)
	require.Equal(t, model.ListingChanged, f.GetListing(release, model.PlatformSpotify).State)

	dismissAlerts(t, f)

	listing := f.GetListing(release, model.PlatformSpotify)
	assert.Equal(t, model.ListingLive, listing.State)
	assert.Equal(t, "Release 1 (Remastered)", listing.Baseline.Title)
}

func TestAcceptDetailChanges_IsNotLaterReportedAsReverted(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)
	dismissAlerts(t, f)

	f.RunChecks(1)

	assert.Nil(t, f.ListAlerts()[0].CauseEndedAt)
}
