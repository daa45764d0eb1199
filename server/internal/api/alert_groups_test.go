package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestListAlertGroups_PagesUnreadFirstThenNewestFirst(t *testing.T) {
	f := newFixture(t)
	alerts := f.insertAlertsOfMixedReadState()

	actual := f.listIDsByPage("/alert-groups?limit=1")

	assert.Equal(t, [][]string{{alerts[0].GroupID}, {alerts[1].GroupID}, {alerts[2].GroupID}, {alerts[3].GroupID}}, actual)
}

func TestListAlertGroups_AppliesFiltersWithinAccount(t *testing.T) {
	f := newFixture(t)
	other := f.addAccount("other@example.test", "Static Orchard")
	other.insertAlert(other.release, model.PlatformDeezer)
	own, second := f.insertAlert(f.release, model.PlatformDeezer), f.insertSecondArtistAlert()
	f.updateAlert(own.ID, object{"state": "resolved"})
	tests := map[string][]string{
		"":                        {second.GroupID, own.GroupID},
		"artistId=" + f.artist.ID: {own.GroupID},
		"state=open":              {second.GroupID},
		"type=detail_change":      {},
	}

	for query, expectedIDs := range tests {
		assert.Equal(t, [][]string{expectedIDs}, f.listIDsByPage("/alert-groups?"+query), query)
	}
}

func TestListAlertGroups_TakedownEverywhereIsOneRow(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms)

	group := f.getOnlyAlertGroup()

	assert.Equal(t, 8, group.AlertCount)
	assert.Equal(t, model.AllPlatforms, group.Platforms)
	assert.Equal(t, 1, f.getArtist().OpenAlertCount)
}

func TestGetAlertGroup_AdviceNamesDistributor(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.updateArtist(object{"distributorId": "cdbaby"})
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	group := decodeBody[contract.AlertGroup](f.get("/alert-groups/" + f.getOnlyAlertGroup().ID))

	assert.Contains(t, group.Advice, "CD Baby")
}

func TestUpdateAlertGroup_AppliesToEveryAlert(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms)

	changes := object{"state": "dismissed", "readAt": f.getTime()}
	group := decodeBody[contract.AlertGroup](f.patch("/alert-groups/"+f.getOnlyAlertGroup().ID, changes))

	assert.Equal(t, model.AlertDismissed, group.State)
	assert.Equal(t, 8, f.countRows("alerts WHERE state = 'dismissed' AND read_at IS NOT NULL"))
}

func TestUpdateAlertGroup_LeavesHiddenAlertOpen(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms)
	f.turnDeezerOff()

	f.patch("/alert-groups/"+f.getOnlyAlertGroup().ID, object{"state": "dismissed"}).requireSuccess()

	assert.Equal(t, 1, f.countRows("alerts WHERE state = 'open' AND platform = 'deezer'"))
}

// insertLaterAlert advances the clock by a minute and adds a TIDAL takedown to the group.
func (f *fixture) insertLaterAlert(groupID string) model.Alert {
	f.advanceClock(time.Minute)
	alert := storetest.BuildTakedownAlert(f.release, model.PlatformTidal, f.getTime())
	alert.GroupID = groupID
	require.NoError(f.t, f.database.CreateRaisedAlerts(f.t.Context(), []model.Alert{alert}, nil))
	return alert
}

func TestUpdateAlertGroup_ReadMarkLeavesLaterAlertUnread(t *testing.T) {
	f := newFixture(t)
	seen := f.insertAlert(f.release, model.PlatformDeezer)
	later := f.insertLaterAlert(seen.GroupID)

	f.patch("/alert-groups/"+seen.GroupID, object{"readAt": seen.DetectedAt.Add(time.Second)}).requireSuccess()

	assert.NotNil(t, f.getAlert(seen.ID).ReadAt)
	assert.Nil(t, f.getAlert(later.ID).ReadAt)
}

func TestUpdateAlertGroup_DismissalLeavesLaterAlertOpen(t *testing.T) {
	f := newFixture(t)
	seen := f.insertAlert(f.release, model.PlatformDeezer)
	later := f.insertLaterAlert(seen.GroupID)

	f.patch("/alert-groups/"+seen.GroupID, object{"state": "dismissed", "detectedUntil": seen.DetectedAt}).requireSuccess()

	assert.Equal(t, model.AlertDismissed, f.getAlert(seen.ID).State)
	assert.Equal(t, model.AlertOpen, f.getAlert(later.ID).State)
}

// detectWrongCreditOnTwoPlatforms returns the group as it was with Spotify's alert, before Deezer's joined it.
func (f *fixture) detectWrongCreditOnTwoPlatforms() contract.AlertGroup {
	f.detectScenario(fakeplatform.ScenarioWrongCredit, model.PlatformSpotify)
	group := f.getOnlyAlertGroup()
	f.advanceClock(time.Minute)
	f.applyScenario(fakeplatform.ScenarioWrongCredit, model.PlatformDeezer)
	f.runCheck()
	require.Equal(f.t, 2, f.getOnlyAlertGroup().AlertCount)
	return group
}

func TestUpdateAlertGroup_ClaimLeavesLaterAlertOpen(t *testing.T) {
	f := newFixture(t)
	seen := f.detectWrongCreditOnTwoPlatforms()

	group := decodeBody[contract.AlertGroup](f.patch("/alert-groups/"+seen.ID, object{"claim": "mine", "detectedUntil": seen.DetectedAt}))

	assert.Equal(t, model.AlertOpen, group.State)
	assert.Equal(t, []model.PlatformCode{model.PlatformDeezer}, group.Platforms)
}

func TestUpdateAlertGroup_ClaimDismissesHiddenAlert(t *testing.T) {
	f := newFixture(t)
	seen := f.detectWrongCreditOnTwoPlatforms()
	f.turnDeezerOff()

	f.patch("/alert-groups/"+seen.ID, object{"claim": "mine", "detectedUntil": seen.DetectedAt}).requireSuccess()

	assert.Equal(t, 2, f.countRows("alerts WHERE state = 'dismissed'"))
}
