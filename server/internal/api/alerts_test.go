package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (f *fixture) updateAlert(alertID string, changes object) contract.Alert {
	return decodeBody[contract.Alert](f.patch("/alerts/"+alertID, changes))
}

// insertAlertsOfMixedReadState returns four alerts, unread first and then newest first.
func (f *fixture) insertAlertsOfMixedReadState() []model.Alert {
	oldUnread := f.insertAlert(f.release, model.PlatformSpotify)
	oldRead := f.insertAlert(f.release, model.PlatformDeezer)
	newUnread := f.insertAlert(f.release, model.PlatformTidal)
	newRead := f.insertAlert(f.release, model.PlatformPandora)
	f.updateAlert(oldRead.ID, object{"readAt": f.getTime()})
	f.updateAlert(newRead.ID, object{"readAt": f.getTime()})
	return []model.Alert{newUnread, oldUnread, newRead, oldRead}
}

func TestListAlerts_PagesUnreadFirstThenNewestFirst(t *testing.T) {
	f := newFixture(t)
	alerts := f.insertAlertsOfMixedReadState()

	actual := f.listIDsByPage("/artists/" + f.artist.ID + "/alerts?limit=1")

	assert.Equal(t, [][]string{{alerts[0].ID}, {alerts[1].ID}, {alerts[2].ID}, {alerts[3].ID}}, actual)
}

func TestListAlerts_AppliesFilters(t *testing.T) {
	f := newFixture(t)
	f.insertSecondArtistAlert()
	dismissed, open := f.insertAlert(f.release, model.PlatformDeezer), f.insertAlert(f.release, model.PlatformTidal)
	f.updateAlert(dismissed.ID, object{"state": "dismissed"})
	tests := map[string][]string{
		"type=takedown":           {open.ID, dismissed.ID},
		"type=wrong_credit":       {},
		"state=dismissed":         {dismissed.ID},
		"groupId=" + open.GroupID: {open.ID},
	}

	for query, expectedIDs := range tests {
		assert.Equal(t, [][]string{expectedIDs}, f.listIDsByPage("/artists/"+f.artist.ID+"/alerts?"+query), query)
	}
}

func TestGetAlert_ShowsTakedownWithEvidence(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	alert := f.getAlert(f.listAlerts("")[0].ID)

	assert.Equal(t, model.SeverityHigh, alert.Severity)
	assert.Equal(t, new("Undertow"), alert.ReleaseTitle)
	assert.Equal(t, new(startTime.Add(time.Minute)), alert.Evidence.LastSeenAt)
	assert.Equal(t, new(startTime.Add(2*time.Minute)), alert.Evidence.FirstMissedAt)
}

func TestUpdateAlert_StoresReadTimeForOtherClients(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)

	f.updateAlert(alert.ID, object{"readAt": f.getTime()})

	assert.Equal(t, 1, f.countRows("alerts WHERE read_at = $1", f.getTime()))
	assert.Equal(t, new(f.getTime()), decodeBody[contract.Alert](f.signIn(ownerEmail).get("/alerts/"+alert.ID)).ReadAt)
}

func TestUpdateAlert_NewestClampedReadTimeWins(t *testing.T) {
	tests := map[string]struct{ first, second, expected string }{
		"newer write":        {"2027-01-08T12:10:00Z", "2027-01-08T12:20:00Z", "2027-01-08T12:20:00Z"},
		"older write":        {"2027-01-08T12:20:00Z", "2027-01-08T12:10:00Z", "2027-01-08T12:20:00Z"},
		"clock ahead":        {"2027-01-08T12:10:00Z", "2030-01-01T00:00:00Z", "2027-01-08T13:00:00Z"},
		"clock before epoch": {"0000-01-01T00:00:00+10:00", "0000-01-01T00:00:00+10:00", "1970-01-01T00:00:00Z"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			alert := f.insertAlert(f.release, model.PlatformDeezer)
			f.advanceClock(59 * time.Minute)
			f.updateAlert(alert.ID, object{"readAt": test.first})

			actual := f.updateAlert(alert.ID, object{"readAt": test.second})

			assert.Equal(t, test.expected, actual.ReadAt.Format(time.RFC3339))
		})
	}
}

func TestUpdateAlert_ReadMarkKeepsState(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)
	f.updateAlert(alert.ID, object{"state": "dismissed"})

	assert.Equal(t, model.AlertDismissed, f.updateAlert(alert.ID, object{"readAt": f.getTime()}).State)
}

func TestUpdateAlert_ClosingAgainChangesNothing(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)
	expected := f.updateAlert(alert.ID, object{"state": "resolved"})
	f.advanceClock(time.Minute)

	assert.Equal(t, expected, f.updateAlert(alert.ID, object{"state": "dismissed"}))
}

func TestUpdateAlert_DismissedTakedownStaysClosedWhileReleaseIsGone(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	f.updateAlert(f.listAlerts("")[0].ID, object{"state": "dismissed"})

	f.runCheck()
	assert.Empty(t, f.listAlerts("state=open"))
}

func TestUpdateAlert_ClosingDetailChangeAcceptsNewDetails(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTitleChange, model.PlatformDeezer)

	f.updateAlert(f.listAlerts("")[0].ID, object{"state": "resolved"})

	assert.Equal(t, model.ListingLive, f.getListing(model.PlatformDeezer).State)
	assert.Equal(t, 1, f.countRows("listings WHERE baseline ->> 'title' = 'Undertow (Remastered)'"))
}

func TestUpdateAlert_LeavesRestOfGroupOpen(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms)

	f.updateAlert(f.listAlerts("")[0].ID, object{"state": "dismissed"})

	assert.Equal(t, 7, f.getOnlyAlertGroup().AlertCount)
}

func TestUpdateAlert_ClaimDismissesReleaseOnEveryPlatform(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioWrongCredit, fakeplatform.AllPlatforms)

	f.updateAlert(f.listAlerts("")[0].ID, object{"claim": "mine"})

	assert.Len(t, f.listAlerts("state=dismissed"), 8)
}

func TestUpdateAlert_ClaimCoversPlatformsThatGetReleaseLater(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioWrongCredit, model.PlatformSpotify)

	f.updateAlert(f.listAlerts("")[0].ID, object{"claim": "featured"})

	f.applyScenario(fakeplatform.ScenarioWrongCredit, fakeplatform.AllPlatforms)
	f.runCheck()
	assert.Empty(t, f.listAlerts("state=open"))
}

func TestUpdateAlert_RefusesClaimOnTakedown(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)

	f.patch("/alerts/"+alert.ID, object{"claim": "mine"}).assertError(409, "invalid_state")
}

func TestMarkAlertsRead_LeavesLaterAlertsUnread(t *testing.T) {
	f := newFixture(t)
	seen, later := f.insertAlert(f.release, model.PlatformDeezer), f.insertAlert(f.release, model.PlatformTidal)

	f.post("/read-marks", object{"readAt": f.getTime(), "detectedUntil": seen.DetectedAt}).requireSuccess()

	assert.NotNil(t, f.getAlert(seen.ID).ReadAt)
	assert.Nil(t, f.getAlert(later.ID).ReadAt)
}

func TestMarkAlertsRead_AcceptsTimeTruncatedToMilliseconds(t *testing.T) {
	f := newFixture(t)
	f.advanceClock(1500 * time.Microsecond)
	f.insertAlert(f.release, model.PlatformDeezer)

	f.post("/read-marks", object{"readAt": f.getTime(), "detectedUntil": "2027-01-08T12:01:00.001Z"}).requireSuccess()

	assert.Zero(t, f.getArtist().UnreadAlertCount)
}

func TestMarkAlertsRead_CoversAllArtistsWithoutArtistID(t *testing.T) {
	f := newFixture(t)
	f.insertAlert(f.release, model.PlatformDeezer)
	f.insertSecondArtistAlert()
	other := f.addAccount("other@example.test", "Static Orchard")
	other.insertAlert(other.release, model.PlatformDeezer)

	f.post("/read-marks", object{"readAt": f.getTime(), "detectedUntil": f.getTime()}).requireSuccess()

	assert.Equal(t, 1, f.countRows("alerts WHERE read_at IS NULL"))
	assert.Equal(t, 1, other.getArtist().UnreadAlertCount)
}

func TestMarkAlertsRead_LeavesOtherArtistsWithArtistID(t *testing.T) {
	f := newFixture(t)
	own, second := f.insertAlert(f.release, model.PlatformDeezer), f.insertSecondArtistAlert()

	f.post("/read-marks", object{"artistId": f.artist.ID, "readAt": f.getTime(), "detectedUntil": f.getTime()}).requireSuccess()

	assert.NotNil(t, f.getAlert(own.ID).ReadAt)
	assert.Nil(t, f.getAlert(second.ID).ReadAt)
}
