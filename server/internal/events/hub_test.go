package events_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
)

const waitTimeout = 30 * time.Second

var (
	discardLog   = slog.New(slog.DiscardHandler)
	alertsEvent  = model.Event{Topic: model.TopicAlerts, ArtistID: "artist-1"}
	reportsEvent = model.Event{Topic: model.TopicReports}
)

type fixture struct {
	redis     *fakeredis.Server
	bus       *events.Bus
	socketURL string
}

func newFixture(t *testing.T) fixture {
	redis := fakeredis.StartForTest(t)
	hub := eventstest.StartHub(t, redis.NewClient())
	return fixture{redis: redis, bus: events.NewBus(redis.NewClient(), discardLog), socketURL: serveHub(t, hub)}
}

func serveHub(t *testing.T, hub *events.Hub) (socketURL string) {
	routes := http.NewServeMux()
	routes.HandleFunc("/{account}/{session}", func(writer http.ResponseWriter, request *http.Request) {
		hub.ServeSocket(writer, request, request.PathValue("account"), request.PathValue("session"))
	})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return "ws" + strings.TrimPrefix(server.URL, "http")
}

func openSocket(t *testing.T, url string) *websocket.Conn {
	socket, response, err := websocket.DefaultDialer.Dial(url, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) (event model.Event) {
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestPublish_ReachesSocketsOfEveryHub(t *testing.T) {
	f := newFixture(t)
	phone := openSocket(t, f.socketURL+"/account-1/phone")
	tablet := openSocket(t, serveHub(t, eventstest.StartHub(t, f.redis.NewClient()))+"/account-1/tablet")

	f.bus.Publish(t.Context(), "account-1", alertsEvent)

	assert.Equal(t, alertsEvent, readEvent(t, phone))
	assert.Equal(t, alertsEvent, readEvent(t, tablet))
}

func TestPublish_SkipsOtherAccounts(t *testing.T) {
	f := newFixture(t)
	socket := openSocket(t, f.socketURL+"/account-2/phone")

	f.bus.Publish(t.Context(), "account-1", alertsEvent)
	f.bus.Publish(t.Context(), "account-2", reportsEvent)

	assert.Equal(t, reportsEvent, readEvent(t, socket))
}

func TestPublish_IgnoresCanceledRequestContext(t *testing.T) {
	f := newFixture(t)
	socket := openSocket(t, f.socketURL+"/account-1/phone")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	f.bus.Publish(ctx, "account-1", alertsEvent)

	assert.Equal(t, alertsEvent, readEvent(t, socket))
}

func TestCloseSessionSockets_ClosesOnlyThatSession(t *testing.T) {
	f := newFixture(t)
	phone := openSocket(t, f.socketURL+"/account-1/phone")
	tablet := openSocket(t, f.socketURL+"/account-1/tablet")

	f.bus.CloseSessionSockets(t.Context(), "account-1", "phone")

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, phone))
	f.bus.Publish(t.Context(), "account-1", alertsEvent)
	assert.Equal(t, alertsEvent, readEvent(t, tablet))
}

func TestCloseAccountSockets_ClosesEverySession(t *testing.T) {
	f := newFixture(t)
	phone := openSocket(t, f.socketURL+"/account-1/phone")
	tablet := openSocket(t, f.socketURL+"/account-1/tablet")

	f.bus.CloseAccountSockets(t.Context(), "account-1")

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, phone))
	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, tablet))
}

func TestRun_SendsEveryTopicAfterRedisReconnect(t *testing.T) {
	f := newFixture(t)
	socket := openSocket(t, f.socketURL+"/account-1/phone")

	f.redis.Restart()

	var topics []model.EventTopic
	for range 7 {
		topics = append(topics, readEvent(t, socket).Topic)
	}
	assert.Equal(t, []model.EventTopic{"workspace", "prefs", "check", "alerts", "reports", "moves", "push"}, topics)
}

func TestRun_ClosesSocketsOnShutdown(t *testing.T) {
	hub := events.NewHub(fakeredis.NewClient(t), discardLog)
	socket := openSocket(t, serveHub(t, hub)+"/account-1/phone")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, hub.Run(ctx))

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestServeSocket_RefusesAnotherOrigin(t *testing.T) {
	f := newFixture(t)

	_, response, err := websocket.DefaultDialer.Dial(f.socketURL+"/account-1/phone", http.Header{"Origin": {"https://other.example"}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	defer response.Body.Close()
	assert.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestServeSocket_ClosesOnOversizedMessage(t *testing.T) {
	socket := openSocket(t, newFixture(t).socketURL+"/account-1/phone")

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 129)))

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, socket))
}
