package events

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// These tests use synctest's simulated clock, so time.Sleep takes no real time.

const eventPayload = `{"accountId": "account-1", "event": {"topic": "alerts"}}`

type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (writer pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return writer.connection, bufio.NewReadWriter(bufio.NewReader(writer.connection), bufio.NewWriter(writer.connection)), nil
}

// openPipeSocket has no buffer, so a write blocks as soon as the client stops reading.
func openPipeSocket(t *testing.T, hub *Hub) *websocket.Conn {
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		hub.ServeSocket(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request, "account-1", "phone")
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	socket, response, err := dialer.Dial("ws://localhost/events", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = socket.Close() })
	return socket
}

func discardMessages(socket *websocket.Conn) {
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
}

func countClients(hub *Hub) int {
	synctest.Wait()
	return len(hub.clientsByAccount["account-1"])
}

func TestServeSocket_DropsOnlyTheClientThatStopsReading(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(nil, slog.New(slog.DiscardHandler))
		openPipeSocket(t, hub)
		readingSocket := openPipeSocket(t, hub)

		for range 2 * eventQueueSize {
			hub.relayMessage(eventPayload)
			_, _, err := readingSocket.ReadMessage()
			require.NoError(t, err)
		}
		time.Sleep(6 * time.Second)

		assert.Equal(t, 1, countClients(hub))
	})
}

func TestServeSocket_KeepsIdleClientThatAnswersPings(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(nil, slog.New(slog.DiscardHandler))
		go discardMessages(openPipeSocket(t, hub))

		time.Sleep(10*time.Minute + time.Second)

		assert.Equal(t, 1, countClients(hub))
	})
}

func TestServeSocket_DropsClientThatMissesPong(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(nil, slog.New(slog.DiscardHandler))
		socket := openPipeSocket(t, hub)
		socket.SetPingHandler(func(string) error { return nil })
		go discardMessages(socket)

		time.Sleep(46 * time.Second)

		assert.Equal(t, 0, countClients(hub))
	})
}

func TestServeSocket_ClosesAfterOneHour(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(nil, slog.New(slog.DiscardHandler))
		go discardMessages(openPipeSocket(t, hub))

		time.Sleep(61 * time.Minute)

		assert.Equal(t, 0, countClients(hub))
	})
}
