package api_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

// buildReport returns a complete draft about the release missing on Deezer, with overrides applied.
func (f *fixture) buildReport(overrides object) object {
	return lo.Assign(object{
		"id": model.NewID(), "artistId": f.artist.ID, "kind": "missing_release",
		"releaseIds": []string{f.release.ID}, "platforms": []string{"deezer"},
		"facts":     object{"hasNotRequestedTakedown": true, "distributorAccount": "Mara <3", "legalName": "Mara"},
		"recipient": "Support@distributor.example", "subject": "Undertow is missing", "body": "Please redeliver it.",
	}, overrides)
}

func (f *fixture) createReport(overrides object) contract.Report {
	return decodeBody[contract.Report](f.post("/reports", f.buildReport(overrides)))
}

func (f *fixture) updateReport(reportID string, changes any) contract.Report {
	return decodeBody[contract.Report](f.patch("/reports/"+reportID, changes))
}

func (f *fixture) createSentReport() contract.Report {
	return f.updateReport(f.createReport(object{"state": "ready"}).ID, object{"state": "sent_by_user"})
}

func TestCreateReport_StartsAsEmptyDraft(t *testing.T) {
	f := newFixture(t)
	reportID := model.NewID()

	actual := decodeBody[contract.Report](f.post("/reports", object{"id": reportID, "artistId": f.artist.ID, "kind": "copy"}))

	assert.Equal(t, contract.Report{
		ID: reportID, ArtistID: f.artist.ID, Kind: "copy", State: "draft", Step: 1, DeliveryMethod: "email", ProblemState: "unknown",
		ReleaseIDs: []string{}, Platforms: []model.PlatformCode{}, Facts: []byte("{}"), UpdatedAt: startTime,
	}, actual)
}

func TestCreateReport_ReplayKeepsLaterEdit(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)
	f.updateReport(report.ID, object{"body": "Edited."})

	replayed := f.createReport(object{"id": report.ID})

	assert.Equal(t, "Edited.", replayed.Body)
}

func TestCreateReport_SimultaneousReplaysAllSucceed(t *testing.T) {
	f := newFixture(t)
	creation := f.buildReport(nil)

	statuses := parallel.Times(10, func(int) int { return f.post("/reports", creation).Code })

	assert.Equal(t, map[int]int{201: 10}, lo.CountValues(statuses))
}

func TestCreateReport_ReplayDoesNotRestoreDeletedDraft(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)
	f.delete("/reports/" + report.ID).requireSuccess()

	f.post("/reports", report).assertError(410, "report_deleted")
}

func TestCreateReport_CopyNoticeTakesOnePlatform(t *testing.T) {
	f := newFixture(t)

	f.post("/reports", f.buildReport(object{"kind": "copy", "platforms": []string{"deezer", "tidal"}})).assertError(400, "invalid_request")
}

func TestUpdateReport_RefusesIncompleteReportBeyondDraft(t *testing.T) {
	f := newFixture(t)
	omissions := []object{{"body": " \n"}, {"recipient": ""}, {"recipient": "support"}, {"platforms": []string{}}, {"releaseIds": []string{}}}

	for _, omission := range omissions {
		path := "/reports/" + f.createReport(omission).ID

		f.patch(path, object{"state": "ready"}).assertError(422, "report_incomplete")
		f.patch(path, object{"state": "sent_by_user"}).assertError(422, "report_incomplete")
	}
}

func TestUpdateReport_FormNeedsNoRecipient(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(object{"deliveryMethod": "form", "recipient": ""})

	assert.Equal(t, model.ReportReady, f.updateReport(report.ID, object{"state": "ready"}).State)
}

func TestUpdateReport_WrongProfileNeedsNoRelease(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(object{"kind": "wrong_profile", "releaseIds": []string{}})

	assert.Equal(t, model.ReportReady, f.updateReport(report.ID, object{"state": "ready"}).State)
}

func TestUpdateReport_AllowsOnlyDefinedTransitions(t *testing.T) {
	f := newFixture(t)
	states := []string{"draft", "ready", "sent_by_user", "closed"}
	expectedStatuses := map[string][]int{
		"draft":        {200, 200, 200, 409},
		"ready":        {200, 200, 200, 409},
		"sent_by_user": {409, 409, 200, 200},
		"closed":       {409, 409, 409, 200},
	}

	for fromIndex, from := range states {
		actual := lo.Map(states, func(to string, _ int) int {
			reportID := f.createReport(nil).ID
			for _, state := range states[:fromIndex+1] {
				f.updateReport(reportID, object{"state": state})
			}
			return f.patch("/reports/"+reportID, object{"state": to}).Code
		})

		assert.Equal(t, expectedStatuses[from], actual, "from %s to %v", from, states)
	}
}

func TestUpdateReport_RepeatedSendKeepsSentTime(t *testing.T) {
	f := newFixture(t)
	report := f.createSentReport()
	f.advanceClock(time.Minute)

	assert.Equal(t, &startTime, f.updateReport(report.ID, report).SentAt)
}

func TestUpdateReport_SendingQueuesNoMail(t *testing.T) {
	f := newFixture(t)

	f.createSentReport()

	assert.Empty(t, f.inbox.ListMessages("support@distributor.example"))
	assert.Zero(t, f.countRows("outbox_entries"))
}

func TestUpdateReport_RefusesEditAfterSending(t *testing.T) {
	f := newFixture(t)
	report := f.createSentReport()

	for _, changes := range []object{{"body": "Edited."}, {"facts": object{}}, {"platforms": []string{"tidal"}}} {
		f.patch("/reports/"+report.ID, changes).assertError(409, "invalid_state")
	}
}

func TestUpdateReport_AcceptsWholeSentReportWithNewStateAndFollowUp(t *testing.T) {
	f := newFixture(t)
	report := f.createSentReport()
	report.State, report.FollowedUpAt = model.ReportClosed, &startTime

	assert.Equal(t, report, f.updateReport(report.ID, report))
}

func TestUpdateReport_RefusesFollowUpOfDraft(t *testing.T) {
	f := newFixture(t)

	f.patch("/reports/"+f.createReport(nil).ID, object{"followedUpAt": startTime}).assertError(409, "invalid_state")
}

func TestUpdateReport_StaysEditableAfterReleaseIsRemoved(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)
	storetest.ExecuteSQL(t, f.databaseURL, "DELETE FROM releases")
	report.Body = "Edited."

	assert.Equal(t, "Edited.", f.updateReport(report.ID, report).Body)
}

func TestListReports_PagesMostRecentlyUpdatedFirst(t *testing.T) {
	f := newFixture(t)
	first, second, third := f.createReport(nil), f.createReport(nil), f.createReport(nil)
	f.advanceClock(time.Minute)
	f.updateReport(first.ID, object{"step": 2})

	actual := f.listIDsByPage("/artists/" + f.artist.ID + "/reports?limit=2")

	assert.Equal(t, [][]string{{first.ID, third.ID}, {second.ID}}, actual)
}

func TestGetReport_DescribesFirstRelease(t *testing.T) {
	f := newFixture(t)
	reportID := f.createReport(object{"releaseIds": []string{f.publishRelease("Half Light").ID, f.release.ID}}).ID

	assert.Equal(t, new("Half Light"), decodeBody[contract.Report](f.get("/reports/"+reportID)).ReleaseTitle)
}

func TestDeleteReport_RemovesDraftFromListAndDatabase(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)

	f.delete("/reports/" + report.ID).requireSuccess()

	assert.Empty(t, decodeBody[contract.ReportList](f.get("/artists/"+f.artist.ID+"/reports")).Items)
	assert.Zero(t, f.countRows("reports"))
}

func TestDeleteReport_ReplaySucceeds(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)
	f.delete("/reports/" + report.ID).requireSuccess()

	assert.Equal(t, 204, f.delete("/reports/"+report.ID).Code)
}

func TestDeleteReport_RefusesSentReport(t *testing.T) {
	f := newFixture(t)

	f.delete("/reports/"+f.createSentReport().ID).assertError(409, "invalid_state")
}
