package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
)

// insertPushMessage registers the session's device and stores a message for it.
func (f *fixture) insertPushMessage() model.PushMessage {
	f.post("/devices", object{"token": "device-token-" + f.account.ID}).requireSuccess()
	session, err := f.dependencies.Auth.Authenticate(f.t.Context(), auth.AudienceApp, f.token)
	require.NoError(f.t, err)
	message := model.PushMessage{
		ID: model.NewID(), SessionID: session.ID, ArtistID: f.artist.ID, ReleaseID: &f.release.ID, Title: "Undertow", Body: "Live everywhere",
	}
	require.NoError(f.t, f.database.CreatePushMessages(f.t.Context(), []model.PushMessage{message}))
	return message
}

func TestListPushMessages_ReturnsMessagesOfOwnDevice(t *testing.T) {
	f := newFixture(t)
	message := f.insertPushMessage()

	actual := decodeBody[contract.PushMessageList](f.get("/push-messages")).Items

	expected := contract.PushMessage{ID: message.ID, ArtistID: f.artist.ID, ReleaseID: &f.release.ID, Title: "Undertow", Body: "Live everywhere"}
	assert.Equal(t, []contract.PushMessage{expected}, actual)
	assert.Empty(t, decodeBody[contract.PushMessageList](f.signIn(ownerEmail).get("/push-messages")).Items)
}

func TestAcknowledgePushMessage_RemovesMessage(t *testing.T) {
	f := newFixture(t)

	f.delete("/push-messages/" + f.insertPushMessage().ID).requireSuccess()

	assert.Empty(t, decodeBody[contract.PushMessageList](f.get("/push-messages")).Items)
}

func TestSignOut_RemovesDevice(t *testing.T) {
	f := newFixture(t)
	f.insertPushMessage()

	f.delete("/auth/session").requireSuccess()

	assert.Zero(t, f.countRows("devices"))
}
