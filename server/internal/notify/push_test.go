package notify_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func (f *fixture) enablePush(deviceToken string) (sessionID string) {
	f.executeSQL("UPDATE accounts SET push_on = true")
	session := storetest.CreateSession(f.t, f.store, f.account.ID)
	require.NoError(f.t, f.store.RegisterDevice(f.t.Context(), f.account.ID, session.ID, deviceToken, f.now))
	return session.ID
}

func (f *fixture) deliverPushMessages(sessionID string) []model.PushMessage {
	f.deliverEntries()
	messages, err := f.store.ListPushMessages(f.t.Context(), sessionID)
	require.NoError(f.t, err)
	return messages
}

func TestPush_CreatesOneMessagePerGroupAndDevice(t *testing.T) {
	f := newFixture(t)
	sessionIDs := []string{f.enablePush("phone"), f.enablePush("tablet")}
	groupID := f.enqueueTakedown(model.AllPlatforms...)

	for _, sessionID := range sessionIDs {
		messages := f.deliverPushMessages(sessionID)

		require.Len(t, messages, 1)
		assert.Equal(t, "Low Tide Radio is gone from 8 platforms", messages[0].Title)
		assert.Equal(t, "Harbor Lanterns · Missing on two checks in a row", messages[0].Body)
		assert.Equal(t, &groupID, messages[0].AlertGroupID)
	}
}

func TestPush_BodyStaysLeftToRightAfterArabicArtistName(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.executeSQL("UPDATE artists SET name = 'ليل'")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Equal(t, "\u200eليل · Missing on two checks in a row", f.deliverPushMessages(sessionID)[0].Body)
}

func TestPush_PublishesEvent(t *testing.T) {
	f := newFixture(t)
	f.enablePush("phone")
	f.enqueueTakedown(model.PlatformDeezer)

	f.deliverEntries()

	f.events.WaitForEvent(t, f.account.ID, model.Event{Topic: model.TopicPush})
}

func TestPush_CreatesNothingWhenOff(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.executeSQL("UPDATE accounts SET push_on = false")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Empty(t, f.deliverPushMessages(sessionID))
}

func TestPush_WorksWhileSMTPIsDown(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.inbox.SetAvailable(false)
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Len(t, f.deliverPushMessages(sessionID), 1)
}

func TestPush_ReplacesUndisplayedMessageOfGroup(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.enqueueTakedown(model.PlatformDeezer)
	f.deliverEntries()
	f.enqueueRecovery(model.PlatformDeezer)

	messages := f.deliverPushMessages(sessionID)

	require.Len(t, messages, 1)
	assert.Equal(t, "Low Tide Radio is back on Deezer", messages[0].Title)
}

func TestPush_LaunchOpensRelease(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.finishCheck(model.NewID(), f.release.ID)

	messages := f.deliverPushMessages(sessionID)

	require.Len(t, messages, 1)
	assert.Equal(t, &f.release.ID, messages[0].ReleaseID)
}

func TestRegisterDevice_UnbindsEarlierSession(t *testing.T) {
	f := newFixture(t)
	earlierSessionID := f.enablePush("phone")
	f.enablePush("phone")
	f.enqueueTakedown(model.PlatformDeezer)

	assert.Empty(t, f.deliverPushMessages(earlierSessionID))
}

func TestRegisterDevice_RepeatKeepsMessages(t *testing.T) {
	f := newFixture(t)
	sessionID := f.enablePush("phone")
	f.enqueueTakedown(model.PlatformDeezer)
	f.deliverEntries()

	require.NoError(t, f.store.RegisterDevice(t.Context(), f.account.ID, sessionID, "phone", f.now))

	assert.Len(t, f.deliverPushMessages(sessionID), 1)
}

func TestDeletePushMessage_RefusesOtherSession(t *testing.T) {
	f := newFixture(t)
	phoneSessionID, tabletSessionID := f.enablePush("phone"), f.enablePush("tablet")
	f.enqueueTakedown(model.PlatformDeezer)
	message := f.deliverPushMessages(phoneSessionID)[0]

	assert.ErrorIs(t, f.store.DeletePushMessage(t.Context(), tabletSessionID, message.ID), model.ErrNotFound)
}

func TestPrunePushMessages_KeepsSevenDays(t *testing.T) {
	for ageDays, expectedCount := range map[int]int{7: 1, 8: 0} {
		t.Run(strconv.Itoa(ageDays), func(t *testing.T) {
			f := newFixture(t)
			sessionID := f.enablePush("phone")
			f.enqueueTakedown(model.PlatformDeezer)
			f.deliverEntries()
			f.now = f.now.AddDate(0, 0, ageDays)

			require.NoError(t, f.outbox.PrunePushMessages(t.Context()))

			assert.Len(t, f.deliverPushMessages(sessionID), expectedCount)
		})
	}
}
