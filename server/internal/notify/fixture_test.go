package notify_test

import (
	"fmt"
	"log/slog"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/notify"
	"stillspin.app/server/internal/notify/notifytest"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

var testSecret = []byte("a-test-secret-of-at-least-32-bytes")

type fixture struct {
	t           *testing.T
	databaseURL string
	store       *store.Store
	outbox      *notify.Outbox
	inbox       *fakemail.Inbox
	events      *eventstest.Recorder
	account     model.Account
	artist      model.Artist
	release     model.Release
	now         time.Time
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{
		t: t, databaseURL: storetest.AcquireSchema(t), events: eventstest.NewRecorder(t),
		now: time.Date(2027, time.January, 8, 13, 15, 0, 0, time.UTC),
	}
	f.store = storetest.OpenStore(t, f.databaseURL)
	f.account = storetest.CreateAccount(t, f.store, "owner@example.com")
	f.artist = storetest.CreateArtist(t, f.store, f.account.ID, "Harbor Lanterns")
	f.release = storetest.CreateRelease(t, f.store, f.artist.ID, "Low Tide Radio", 1)
	mailer, inbox := notifytest.NewMailer(t)
	f.inbox = inbox
	f.outbox = notify.NewOutbox(notify.Dependencies{
		Store: f.store, Mailer: mailer, Events: f.events.Bus, PublicURL: "https://stillspin.example", Secret: testSecret,
		Now: func() time.Time { return f.now }, Log: slog.New(slog.NewTextHandler(t.Output(), nil)),
	})
	return f
}

func (f *fixture) executeSQL(statement string, args ...any) {
	storetest.ExecuteSQL(f.t, f.databaseURL, statement, args...)
}

func (f *fixture) addReleases(count int) {
	releases := lo.Times(count, func(index int) model.Release {
		return storetest.BuildRelease(f.artist.ID, fmt.Sprintf("Single %d", index+1), 1)
	})
	require.NoError(f.t, f.store.CreateReleases(f.t.Context(), releases))
}

// insertTakedownGroup stores one group with a takedown of every release on each platform.
func (f *fixture) insertTakedownGroup(checkID string, platforms ...model.PlatformCode) (groupID string) {
	groupID = model.NewID()
	evidence := model.Evidence{LastSeenAt: new(f.now.Add(-70 * time.Minute)), FirstMissedAt: new(f.now.Add(-10 * time.Minute))}
	f.executeSQL(`
		WITH new_group AS (
			INSERT INTO alert_groups (id, account_id, artist_id, cause_key, type, kind, likely_cause)
			VALUES ($1, $2, $3, '', 'takedown', 'release_removed', 'delivery'))
		INSERT INTO alerts (id, group_id, artist_id, release_id, type, kind, platform, subject,
		                    severity, state, is_current, evidence, detected_at, raised_by_check_id)
		SELECT gen_random_uuid(), $1, $3, id, 'takedown', 'release_removed', platform::platform_code, id, 'high', 'open', true, $4, $5, $6
		FROM releases, unnest($7::text[]) AS platform`,
		groupID, f.account.ID, f.artist.ID, evidence, f.now, checkID, platforms)
	return groupID
}

func (f *fixture) enqueueTakedown(platforms ...model.PlatformCode) (groupID string) {
	checkID := model.NewID()
	groupID = f.insertTakedownGroup(checkID, platforms...)
	f.finishCheck(checkID)
	return groupID
}

func (f *fixture) endTakedown(checkID string, platforms ...model.PlatformCode) {
	f.executeSQL(`
		UPDATE alerts SET state = 'resolved', is_current = false, closed_at = $1, cause_ended_at = $1, ended_by_check_id = $2
		WHERE is_current AND platform::text = ANY($3)`, f.now, checkID, platforms)
}

func (f *fixture) enqueueRecovery(platforms ...model.PlatformCode) {
	checkID := model.NewID()
	f.endTakedown(checkID, platforms...)
	f.finishCheck(checkID)
}

func (f *fixture) finishCheck(checkID string, launchedReleaseIDs ...string) {
	require.NoError(f.t, f.store.RefreshArtistAlertGroups(f.t.Context(), f.artist.ID))
	require.NoError(f.t, f.store.EnqueueCheckNotification(f.t.Context(), f.account.ID, f.artist.ID, checkID, launchedReleaseIDs, f.now))
}

func (f *fixture) requestDeletion() {
	f.executeSQL("UPDATE accounts SET deletion_requested_at = $1", f.now)
	require.NoError(f.t, f.store.EnqueueDeletionConfirmation(f.t.Context(), f.account.ID, f.now))
}

// deliverEntries returns the emails that this delivery sent, newest first.
func (f *fixture) deliverEntries() []fakemail.Message {
	f.inbox.Clear()
	require.NoError(f.t, f.outbox.DeliverDueEntries(f.t.Context()))
	return f.inbox.ListMessages("")
}

func (f *fixture) deliverOneEmail() fakemail.Message {
	messages := f.deliverEntries()
	require.Len(f.t, messages, 1)
	return messages[0]
}
