package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestGetWorkspace_NewAccountHasDefaultPrefsAndNoArtists(t *testing.T) {
	f := newFixture(t)
	storetest.CreateAccount(t, f.database, "new@example.test")

	workspace := decodeBody[contract.Workspace](f.signIn("new@example.test").get("/workspace"))

	assert.Equal(t, contract.Prefs{EmailAlerts: true, Theme: "system"}, workspace.Prefs)
	assert.Empty(t, workspace.Artists)
}

func TestGetWorkspace_CountsPerArtist(t *testing.T) {
	f := newFixture(t)
	secondArtist := storetest.CreateArtist(t, f.database, f.account.ID, "Velvet Atlas")
	f.insertAlert(f.release, model.PlatformDeezer)
	f.patch("/alerts/"+f.insertAlert(f.release, model.PlatformTidal).ID, object{"readAt": f.getTime()}).requireSuccess()
	f.patch("/alerts/"+f.insertAlert(f.release, model.PlatformSpotify).ID, object{"state": "dismissed"}).requireSuccess()
	f.createReport(nil)
	f.updateReport(f.createSentReport().ID, object{"state": "closed"})
	f.createMove(f.release.ID)

	actual := f.getWorkspace().Artists

	assert.Equal(t, []contract.Artist{
		{
			ID: f.artist.ID, Name: "Harbor Lanterns", Market: "US", MonitoringOn: true, MonitoredPlatforms: model.AllPlatforms, Status: "red",
			ReleaseCount: 1, OpenAlertCount: 2, OpenTakedownCount: 2, UnreadAlertCount: 1, OpenReportCount: 1, ActiveMoveCount: 1,
		},
		{ID: secondArtist.ID, Name: "Velvet Atlas", Market: "US", MonitoringOn: true, MonitoredPlatforms: model.AllPlatforms, Status: "green"},
	}, actual)
}

func TestGetWorkspace_DetailChangeIsAmber(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)

	f.detectScenario(fakeplatform.ScenarioTitleChange, model.PlatformDeezer)

	assert.Equal(t, model.StatusAmber, f.getArtist().Status)
}

func TestGetWorkspace_EndedTrialStopsMonitoring(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()
	f.setPlanStatus(model.PlanTrial)
	f.advanceClock(14 * 24 * time.Hour)

	workspace := f.getWorkspace()

	assert.Equal(t, model.PlanNone, workspace.Account.PlanStatus)
	assert.Equal(t, model.StatusGrey, workspace.Artists[0].Status)
	assert.Nil(t, workspace.Artists[0].NextCheckAt)
}

func TestGetWorkspace_ReportsCheckThatNoPlatformAnswered(t *testing.T) {
	f := newFixture(t)
	f.applyScenario(fakeplatform.ScenarioOutage, fakeplatform.AllPlatforms)

	f.runCheck()

	assert.True(t, f.getArtist().HasCheckFailed)
}

func TestGetWorkspace_ReportsCheckThatNoWorkerFinishes(t *testing.T) {
	f := newFixture(t)
	assert.NoError(t, f.dependencies.Checks.StartArtistCheck(t.Context(), f.artist.ID))

	f.advanceClock(16 * time.Minute)

	assert.True(t, f.getArtist().IsChecking)
	assert.True(t, f.getArtist().IsCheckOverdue)
}

func TestUpdatePrefs_ChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	f.patch("/prefs", object{"theme": "dark", "currentArtistId": f.artist.ID}).requireSuccess()

	f.patch("/prefs", object{"emailAlerts": false, "pushOn": true}).requireSuccess()

	assert.Equal(t, contract.Prefs{EmailAlerts: false, PushOn: true, Theme: "dark", CurrentArtistID: &f.artist.ID}, f.getWorkspace().Prefs)
}

func TestUpdatePrefs_AcceptsEmptyUpdate(t *testing.T) {
	f := newFixture(t)

	actual := decodeBody[contract.Prefs](f.patch("/prefs", object{}))

	assert.Equal(t, contract.Prefs{EmailAlerts: true, Theme: "system"}, actual)
}

func TestCreateWebLink_NamesPageAndArtist(t *testing.T) {
	f := newFixture(t)

	link := decodeBody[contract.WebLink](f.post("/web-links", object{"page": "import", "artistId": f.artist.ID}))

	assert.Regexp(t, `^https://stillspin\.example/web/enter\?artist=`+f.artist.ID+`&page=import&token=\w{26}$`, link.URL)
}

func TestRequestAccountDeletion_RecordsRequestAndSignsEveryDeviceOut(t *testing.T) {
	f := newFixture(t)
	secondPhone := f.signIn(ownerEmail)

	f.post("/account/deletion", nil).requireSuccess()

	assert.Equal(t, 1, f.countRows("accounts WHERE deletion_requested_at = $1", startTime))
	f.get("/workspace").assertError(401, "unauthorized")
	secondPhone.get("/workspace").assertError(401, "unauthorized")
}

func TestRequestAccountDeletion_BlocksSignIn(t *testing.T) {
	f := newFixture(t)

	f.post("/account/deletion", nil).requireSuccess()

	f.post("/auth/code/request", object{"email": ownerEmail}).assertError(403, "deletion_pending")
}
