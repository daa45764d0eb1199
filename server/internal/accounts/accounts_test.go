package accounts_test

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

const day = 24 * time.Hour

var startTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

type fakeBucket struct {
	purgedAccountIDs []string
	err              error
}

func (bucket *fakeBucket) DeleteAccountCovers(_ context.Context, accountID string) error {
	bucket.purgedAccountIDs = append(bucket.purgedAccountIDs, accountID)
	return bucket.err
}

// fixture is a service with a simulated clock and one account without a plan.
type fixture struct {
	service     *accounts.Service
	databaseURL string
	database    *store.Store
	events      *eventstest.Recorder
	bucket      *fakeBucket
	accountID   string
	now         time.Time
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{databaseURL: storetest.AcquireSchema(t), events: eventstest.NewRecorder(t), bucket: &fakeBucket{}, now: startTime}
	f.database = storetest.OpenStore(t, f.databaseURL)
	f.service = accounts.NewService(f.database, f.events.Bus, f.bucket, func() time.Time { return f.now })
	account := model.NewAccount("owner@example.test")
	require.NoError(t, f.database.CreateAccount(t.Context(), &account))
	f.accountID = account.ID
	return f
}

func (f *fixture) getAccount(t *testing.T) model.Account {
	t.Helper()
	account, err := f.database.GetAccount(t.Context(), f.accountID)
	require.NoError(t, err)
	return account
}

func (f *fixture) requestDeletionAndAdvanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	require.NoError(t, f.service.RequestDeletion(t.Context(), f.accountID))
	f.now = f.now.Add(duration)
}

func TestStartTrial_LastsFourteenDays(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))

	account := f.getAccount(t)
	assert.Equal(t, model.PlanTrial, account.GetPlanStatus(startTime.Add(14*day-time.Second)))
	assert.Equal(t, model.PlanNone, account.GetPlanStatus(startTime.Add(14*day)))
}

func TestStartTrial_UpdatesOpenApps(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))

	f.events.WaitForEvent(t, f.accountID, model.Event{Topic: model.TopicWorkspace})
}

func TestStartTrial_RefusesSecondTrial(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "", model.PlanNone))

	assert.ErrorIs(t, f.service.StartTrial(t.Context(), f.accountID), model.ErrInvalidState)
}

func TestStartTrial_RefusesAccountWithPlan(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "Label", model.PlanActive))

	assert.ErrorIs(t, f.service.StartTrial(t.Context(), f.accountID), model.ErrInvalidState)
}

func TestSetPlan_KeepsNameWhenNoneIsGiven(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "Label", model.PlanActive))

	require.NoError(t, f.service.SetPlan(t.Context(), " Owner@Example.test", "", model.PlanPastDue))

	assert.Equal(t, "Label", f.getAccount(t).PlanName)
	assert.Equal(t, model.PlanPastDue, f.getAccount(t).PlanStatus)
}

func TestSetPlan_RejectsUnknownStatus(t *testing.T) {
	f := newFixture(t)

	err := f.service.SetPlan(t.Context(), "owner@example.test", "Label", "paid")

	assert.EqualError(t, err, "status: Choose one of [trial active past_due canceled none].")
}

func TestRequestDeletion_QueuesOneConfirmationAndKeepsFirstTime(t *testing.T) {
	f := newFixture(t)
	f.requestDeletionAndAdvanceClock(t, day)

	require.NoError(t, f.service.RequestDeletion(t.Context(), f.accountID))

	assert.Equal(t, &startTime, f.getAccount(t).DeletionRequestedAt)
	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "outbox_entries"))
}

func TestRequestDeletion_FailureChangesNothing(t *testing.T) {
	f := newFixture(t)
	storetest.CreateSession(t, f.database, f.accountID)
	storetest.ExecuteSQL(t, f.databaseURL, "ALTER TABLE outbox_entries ADD CONSTRAINT rejects_rows CHECK (false)")
	defer storetest.ExecuteSQL(t, f.databaseURL, "ALTER TABLE outbox_entries DROP CONSTRAINT rejects_rows")

	require.Error(t, f.service.RequestDeletion(t.Context(), f.accountID))

	assert.Nil(t, f.getAccount(t).DeletionRequestedAt)
	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "sessions"))
}

func TestCancelDeletion_PreventsPurge(t *testing.T) {
	f := newFixture(t)
	f.requestDeletionAndAdvanceClock(t, 29*day)

	require.NoError(t, f.service.CancelDeletion(t.Context(), f.accountID))

	f.now = f.now.Add(2 * day)
	require.NoError(t, f.service.PurgeDeletedAccounts(t.Context()))
	assert.Nil(t, f.getAccount(t).DeletionRequestedAt)
}

func TestCancelDeletion_RefusesAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.requestDeletionAndAdvanceClock(t, 30*day)

	assert.ErrorIs(t, f.service.CancelDeletion(t.Context(), f.accountID), model.ErrInvalidState)
}

func TestPurgeDeletedAccounts_WaitsThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.requestDeletionAndAdvanceClock(t, 30*day-time.Second)

	require.NoError(t, f.service.PurgeDeletedAccounts(t.Context()))

	assert.Empty(t, f.bucket.purgedAccountIDs)
	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "accounts"))
}

func TestPurgeDeletedAccounts_DeletesFilesAndRowsOfThatAccount(t *testing.T) {
	f := newFixture(t)
	storetest.CreateAccount(t, f.database, "other@example.test")
	artist := storetest.CreateArtist(t, f.database, f.accountID, "Harbor Lanterns")
	release := storetest.CreateRelease(t, f.database, artist.ID, "Undertow", 2)
	storetest.CreateAlerts(t, f.database, f.accountID, storetest.BuildTakedownAlert(release, model.PlatformDeezer, startTime))
	require.NoError(t, f.database.UpdatePrefs(t.Context(), f.accountID, model.PrefsUpdate{CurrentArtistID: &artist.ID}))
	f.requestDeletionAndAdvanceClock(t, 30*day)

	require.NoError(t, f.service.PurgeDeletedAccounts(t.Context()))

	assert.Equal(t, []string{f.accountID}, f.bucket.purgedAccountIDs)
	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "accounts"))
	for _, table := range []string{"artists", "releases", "tracks", "listings", "alerts", "alert_groups", "outbox_entries"} {
		assert.Zero(t, storetest.CountRows(t, f.databaseURL, table), table)
	}
}

func TestPurgeDeletedAccounts_KeepsRowForRetryWhenBucketFails(t *testing.T) {
	f := newFixture(t)
	f.requestDeletionAndAdvanceClock(t, 30*day)
	f.bucket.err = errors.New("bucket unavailable")

	require.ErrorIs(t, f.service.PurgeDeletedAccounts(t.Context()), f.bucket.err)

	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "accounts"))
}

func TestCreateArtist_CollapsesWhitespaceInName(t *testing.T) {
	f := newFixture(t)

	artist, err := f.service.CreateArtist(t.Context(), f.accountID, "  Harbor \n Lanterns ")

	require.NoError(t, err)
	assert.Equal(t, "Harbor Lanterns", artist.Name)
}

func TestCreateArtist_RejectsUnusableName(t *testing.T) {
	f := newFixture(t)

	for _, name := range []string{"", " \t", strings.Repeat("a", 201), "a\x00b", "a\xffb"} {
		_, err := f.service.CreateArtist(t.Context(), f.accountID, name)

		assert.ErrorAs(t, err, new(*model.ValidationError), "%q", name)
	}
}

func TestUpdateArtist_StoresMarketAsISOCode(t *testing.T) {
	f := newFixture(t)
	artist := storetest.CreateArtist(t, f.database, f.accountID, "Harbor Lanterns")

	require.NoError(t, f.service.UpdateArtist(t.Context(), f.accountID, artist.ID, accounts.ArtistUpdate{Market: new(" uk ")}))

	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "artists WHERE market = 'GB'"))
}
