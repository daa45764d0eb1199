package api_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func (f *fixture) openSocket() *websocket.Conn {
	httpServer := httptest.NewServer(f.engine)
	f.t.Cleanup(httpServer.Close)
	header := http.Header{"Authorization": {"Bearer " + f.token}, "Accept-Encoding": {"gzip"}}
	socket, handshake, err := new(websocket.Dialer).Dial("ws://"+httpServer.Listener.Addr().String()+"/events", header)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { socket.Close() })
	require.NoError(f.t, handshake.Body.Close())
	require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

func TestStreamEvents_AnnouncesWrites(t *testing.T) {
	tests := map[model.EventTopic]func(*fixture){
		model.TopicAlerts: func(f *fixture) {
			f.updateAlert(f.insertAlert(f.release, model.PlatformDeezer).ID, object{"readAt": f.getTime()})
		},
		model.TopicReports:   func(f *fixture) { f.createReport(nil) },
		model.TopicWorkspace: func(f *fixture) { f.updateArtist(object{"monitoringOn": false}) },
	}
	for topic, write := range tests {
		t.Run(string(topic), func(t *testing.T) {
			f := newFixture(t)
			socket := f.openSocket()

			write(f)

			var event model.Event
			require.NoError(t, socket.ReadJSON(&event))
			assert.Equal(t, model.Event{Topic: topic, ArtistID: f.artist.ID}, event)
		})
	}
}

func TestStreamEvents_ClosesOnRevocation(t *testing.T) {
	for path, method := range map[string]string{"/auth/session": http.MethodDelete, "/account/deletion": http.MethodPost} {
		t.Run(path, func(t *testing.T) {
			f := newFixture(t)
			socket := f.openSocket()

			f.send(method, path, nil).requireSuccess()

			_, _, err := socket.ReadMessage()
			assert.ErrorAs(t, err, new(*websocket.CloseError))
		})
	}
}
