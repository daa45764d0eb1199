package events

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"stillspin.app/server/internal/model"
)

const (
	eventQueueSize = 256
	// pingInterval is below the 60-second idle timeout of common load balancers.
	pingInterval = 30 * time.Second
	pongTimeout  = 15 * time.Second
	writeTimeout = 5 * time.Second
	// maxLifetime ends a socket whose revocation was lost while Redis was down.
	maxLifetime = time.Hour
	// Clients send only control frames.
	readLimitBytes = 128
)

// client is one socket. The hub never blocks on it, and writeFrames is its only writer.
type client struct {
	sessionID string
	events    chan model.Event
	closeCode chan int
}

func newClient(sessionID string) *client {
	return &client{
		sessionID: sessionID,
		events:    make(chan model.Event, eventQueueSize),
		closeCode: make(chan int, 1),
	}
}

func (client *client) handleMessage(message Message) {
	if message.SessionID != "" && message.SessionID != client.sessionID {
		return
	}
	if message.Event == nil {
		client.requestClose(websocket.ClosePolicyViolation)
		return
	}
	client.enqueueEvent(*message.Event)
}

// enqueueEvent drops a client whose queue is full. The app reconnects and refetches.
func (client *client) enqueueEvent(event model.Event) {
	select {
	case client.events <- event:
	default:
		client.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose keeps the first code when it is called more than once.
func (client *client) requestClose(code int) {
	select {
	case client.closeCode <- code:
	default:
	}
}

func (client *client) serveConnection(connection *websocket.Conn) {
	expiry := time.AfterFunc(maxLifetime, func() { client.requestClose(websocket.CloseGoingAway) })
	defer expiry.Stop()
	var reader sync.WaitGroup
	reader.Go(func() {
		readFrames(connection)
		client.requestClose(websocket.CloseNormalClosure)
	})
	client.writeFrames(connection)
	_ = connection.Close()
	reader.Wait()
}

// readFrames processes pongs and close frames until the peer disconnects or misses a pong.
func readFrames(connection *websocket.Conn) {
	extendDeadline := func(string) error {
		return connection.SetReadDeadline(time.Now().Add(pingInterval + pongTimeout))
	}
	connection.SetReadLimit(readLimitBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
}

// writeFrames returns after a close frame or the first failed write.
func (client *client) writeFrames(connection *websocket.Conn) {
	pingTicks := time.Tick(pingInterval)
	var err error
	for err == nil {
		select {
		case event := <-client.events:
			_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteJSON(event)
		case <-pingTicks:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case code := <-client.closeCode:
			frame := websocket.FormatCloseMessage(code, "")
			_ = connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
			return
		}
	}
}
