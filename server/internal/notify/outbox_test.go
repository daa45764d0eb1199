package notify_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stillspin.app/server/internal/model"
)

func (f *fixture) failDelivery() {
	f.inbox.SetAvailable(false)
	require.Empty(f.t, f.deliverEntries())
	f.inbox.SetAvailable(true)
}

func TestDeliverDueEntries_SendsEntryOnce(t *testing.T) {
	f := newFixture(t)
	f.enqueueTakedown(model.PlatformDeezer)
	f.deliverOneEmail()

	f.now = f.now.Add(time.Hour)

	assert.Empty(t, f.deliverEntries())
}

func TestDeliverDueEntries_SendsOnceForRepeatedEnqueue(t *testing.T) {
	f := newFixture(t)
	checkID := model.NewID()
	f.insertTakedownGroup(checkID, model.PlatformDeezer)

	f.finishCheck(checkID)
	f.finishCheck(checkID)

	assert.Len(t, f.deliverEntries(), 1)
}

func TestDeliverDueEntries_SendsWhenSMTPIsBack(t *testing.T) {
	f := newFixture(t)
	f.enqueueTakedown(model.PlatformDeezer)

	for range 12 {
		f.failDelivery()
		f.now = f.now.Add(11 * time.Minute)
	}

	assert.Len(t, f.deliverEntries(), 1)
}

func TestDeliverDueEntries_DoublesRetryDelay(t *testing.T) {
	f := newFixture(t)
	f.enqueueTakedown(model.PlatformDeezer)
	f.failDelivery()
	f.now = f.now.Add(5 * time.Second)
	f.failDelivery()

	f.now = f.now.Add(9 * time.Second)
	assert.Empty(t, f.deliverEntries())
	f.now = f.now.Add(time.Second)
	assert.Len(t, f.deliverEntries(), 1)
}

func TestDeliverDueEntries_AbandonsEntryAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	f.enqueueTakedown(model.PlatformDeezer)
	f.now = f.now.AddDate(0, 0, 8)

	f.failDelivery()

	f.now = f.now.Add(time.Hour)
	assert.Empty(t, f.deliverEntries())
}

func TestDeliverDueEntries_ConcurrentWorkersSendNoDuplicate(t *testing.T) {
	f := newFixture(t)
	for _, code := range model.AllPlatforms {
		f.enqueueTakedown(code)
	}

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return f.outbox.DeliverDueEntries(t.Context()) })
	}

	require.NoError(t, workers.Wait())
	assert.Len(t, f.inbox.ListMessages(""), 8)
}

func TestRun_DeliversEntryQueuedLater(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	var worker errgroup.Group
	worker.Go(func() error { return f.outbox.Run(ctx) })

	f.enqueueTakedown(model.PlatformDeezer)

	assert.Eventually(t, func() bool { return len(f.inbox.ListMessages("")) == 1 }, 30*time.Second, 10*time.Millisecond)
	cancel()
	require.NoError(t, worker.Wait())
}
