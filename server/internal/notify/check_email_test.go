package notify_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/notify"
)

func TestCheckEmail_GoesOnlyToOwner(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE artists SET distributor_id = 'ditto'")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Equal(t, "owner@example.com", f.deliverOneEmail().To)
}

func TestCheckEmail_HasEvidenceAdviceAndLinkInBothParts(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE artists SET distributor_id = 'distrokid'")
	groupID := f.enqueueTakedown(model.PlatformDeezer)

	message := f.deliverOneEmail()

	assert.Equal(t, "Harbor Lanterns: Low Tide Radio is gone from Deezer", message.Subject)
	for _, body := range []string{message.Text, message.HTML} {
		assert.Contains(t, body, "8 Jan 2027, 12:05 UTC")
		assert.Contains(t, body, "Ask DistroKid to send it to Deezer again.")
		assert.Contains(t, body, "https://stillspin.example/open/alert-groups/"+groupID)
	}
}

func TestCheckEmail_PrefersReleaseDistributor(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE artists SET distributor_id = 'distrokid'; UPDATE releases SET distributor_id = 'cdbaby'")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Contains(t, f.deliverOneEmail().Text, "Ask CD Baby")
}

func TestCheckEmail_HasOneClickUnsubscribe(t *testing.T) {
	f := newFixture(t)
	f.enqueueTakedown(model.PlatformDeezer)

	message := f.deliverOneEmail()

	expectedURL := "https://stillspin.example/web/unsubscribe?token=" + notify.CreateUnsubscribeToken(testSecret, f.account.ID)
	assert.Equal(t, "<"+expectedURL+">", message.Header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", message.Header.Get("List-Unsubscribe-Post"))
	assert.Contains(t, message.HTML, expectedURL)
	assert.Contains(t, message.Text, expectedURL)
}

func TestCheckEmail_Summarizes160Alerts(t *testing.T) {
	f := newFixture(t)
	f.addReleases(19)
	f.enqueueTakedown(model.AllPlatforms...)

	message := f.deliverOneEmail()

	assert.Equal(t, "Harbor Lanterns: 20 releases gone from 8 platforms", message.Subject)
	assert.Equal(t, 10, strings.Count(message.Text, ": 8 platforms"))
	assert.Contains(t, message.Text, "And 10 more in the app")
}

func TestCheckEmail_CombinesGroupsOfOneCheck(t *testing.T) {
	f := newFixture(t)
	checkID := model.NewID()
	for _, code := range model.AllPlatforms {
		f.insertTakedownGroup(checkID, code)
	}
	f.finishCheck(checkID)

	message := f.deliverOneEmail()

	assert.Equal(t, "Harbor Lanterns: Low Tide Radio is gone from Spotify, and 7 more updates", message.Subject)
	assert.Contains(t, message.Text, "This check found 2 more.")
}

func TestCheckEmail_LeadsWithProblemBeforeRecovery(t *testing.T) {
	f := newFixture(t)
	f.insertTakedownGroup(model.NewID(), model.PlatformSpotify)
	checkID := model.NewID()
	f.endTakedown(checkID, model.PlatformSpotify)
	f.insertTakedownGroup(checkID, model.PlatformTidal)
	f.finishCheck(checkID)

	assert.Equal(t, "Harbor Lanterns: Low Tide Radio is gone from TIDAL, and 1 more update", f.deliverOneEmail().Subject)
}

func TestCheckEmail_AnnouncesRecovery(t *testing.T) {
	f := newFixture(t)
	f.addReleases(19)
	f.insertTakedownGroup(model.NewID(), model.AllPlatforms...)
	f.enqueueRecovery(model.AllPlatforms...)

	assert.Equal(t, "Harbor Lanterns: 20 releases are back on 8 platforms", f.deliverOneEmail().Subject)
}

func TestCheckEmail_PartialRecoveryNamesRemainingProblem(t *testing.T) {
	f := newFixture(t)
	f.insertTakedownGroup(model.NewID(), model.PlatformDeezer, model.PlatformTidal)
	f.enqueueRecovery(model.PlatformDeezer)

	assert.Contains(t, f.deliverOneEmail().Text, "Low Tide Radio is back on Deezer\nThe alert is still open for 1 release on TIDAL")
}

func TestCheckEmail_OmitsRecoveryAfterNewTakedown(t *testing.T) {
	f := newFixture(t)
	f.insertTakedownGroup(model.NewID(), model.PlatformDeezer)
	f.enqueueRecovery(model.PlatformDeezer)
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Equal(t, "Harbor Lanterns: Low Tide Radio is gone from Deezer", f.deliverOneEmail().Subject)
}

func TestCheckEmail_AnnouncesLaunch(t *testing.T) {
	f := newFixture(t)
	f.finishCheck(model.NewID(), f.release.ID)

	assert.Equal(t, "Harbor Lanterns: Low Tide Radio is live everywhere", f.deliverOneEmail().Subject)
}

func TestCheckEmail_LinksLaunchToRelease(t *testing.T) {
	f := newFixture(t)
	f.finishCheck(model.NewID(), f.release.ID)

	assert.Contains(t, f.deliverOneEmail().Text, "/open/releases/"+f.release.ID)
}

func TestCheckEmail_EscapesMarkupInTitle(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE releases SET title = $1", `<b>"Bold"</b>`)
	f.enqueueTakedown(model.PlatformDeezer)

	html := f.deliverOneEmail().HTML

	assert.Contains(t, html, "&lt;b&gt;&#34;Bold&#34;&lt;/b&gt; is gone from Deezer")
	assert.NotContains(t, html, "<b>")
}

func TestCheckEmail_KeepsTitleAsTextInSubject(t *testing.T) {
	for title, expected := range map[string]string{
		"One\r\nBcc: other@example.com": "Harbor Lanterns: One Bcc: other@example.com is gone from Deezer",
		`<i>"夜"</i>`:                    `Harbor Lanterns: <i>"夜"</i> is gone from Deezer`,
		"=?utf-8?q?Other?=":             "Harbor Lanterns: =\u2060?utf-8?q?Other?= is gone from Deezer",
	} {
		t.Run(title, func(t *testing.T) {
			f := newFixture(t)
			f.executeSQL("UPDATE releases SET title = $1", title)
			f.enqueueTakedown(model.PlatformDeezer)

			assert.Equal(t, expected, f.deliverOneEmail().Subject)
		})
	}
}

func TestCheckEmail_SubjectStaysLeftToRightAfterArabicArtistName(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE artists SET name = 'ليل'")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Equal(t, "\u200eليل: Low Tide Radio is gone from Deezer", f.deliverOneEmail().Subject)
}

func TestCheckEmail_IsDroppedAfterLaterChange(t *testing.T) {
	for name, statement := range map[string]string{
		"email alerts off":   "UPDATE accounts SET email_alerts = false",
		"deletion requested": "UPDATE accounts SET deletion_requested_at = now()",
		"platform off":       `UPDATE artists SET monitored_platforms = '["spotify"]'`,
		"alert dismissed":    "UPDATE alerts SET state = 'dismissed', closed_at = now()",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.enqueueTakedown(model.PlatformDeezer)
			f.executeSQL(statement)

			assert.Empty(t, f.deliverEntries())
		})
	}
}
