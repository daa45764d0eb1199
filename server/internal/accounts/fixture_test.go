package accounts_test

import (
	"context"
	"testing"
	"time"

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
