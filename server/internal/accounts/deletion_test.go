package accounts_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestRequestDeletion_RepeatChangesNothing(t *testing.T) {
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
