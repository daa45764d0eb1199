package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

var allTopics = []model.EventTopic{
	model.TopicWorkspace, model.TopicPrefs, model.TopicCheck, model.TopicAlerts, model.TopicReports, model.TopicMoves, model.TopicPush,
}

// Hub holds one process's WebSockets.
type Hub struct {
	redis      redis.UniversalClient
	log        *slog.Logger
	upgrader   websocket.Upgrader
	subscribed chan struct{}
	handlers   sync.WaitGroup

	mutex            sync.Mutex
	clientsByAccount map[string][]*client
	isStopped        bool
}

// NewHub returns a hub that relays nothing until Run is called.
func NewHub(redisClient redis.UniversalClient, log *slog.Logger) *Hub {
	return &Hub{
		redis:            redisClient,
		log:              log,
		upgrader:         websocket.Upgrader{HandshakeTimeout: writeTimeout},
		subscribed:       make(chan struct{}),
		clientsByAccount: map[string][]*client{},
	}
}

// Subscribed returns a channel that is closed when Run has first subscribed to Redis.
func (hub *Hub) Subscribed() <-chan struct{} {
	return hub.subscribed
}

// Run relays messages until ctx ends, then closes every socket. Call it once.
func (hub *Hub) Run(ctx context.Context) error {
	defer hub.closeAllSockets()
	subscription := hub.redis.Subscribe(ctx, Channel)
	notifications := subscription.ChannelWithSubscriptions()
	markSubscribed := sync.OnceFunc(func() { close(hub.subscribed) })
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case notification := <-notifications:
			switch notification := notification.(type) {
			case *redis.Subscription:
				// go-redis subscribes again after a reconnect; the messages in between are lost.
				hub.sendAllTopics()
				markSubscribed()
			case *redis.Message:
				hub.relayMessage(notification.Payload)
			}
		}
	}
}

// ServeSocket upgrades an authenticated request and returns when the socket has
// closed. The handshake response includes the headers already set on writer.
func (hub *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, accountID, sessionID string) {
	// The app refetches as soon as the handshake ends, so events must be queued from before then.
	socketClient := newClient(sessionID)
	if !hub.addClient(accountID, socketClient) {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	defer hub.removeClient(accountID, socketClient)

	connection, err := hub.upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		hub.log.Debug("upgrade to WebSocket", "account_id", accountID, "error", err)
		return
	}
	socketClient.serveConnection(connection)
}

func (hub *Hub) addClient(accountID string, socketClient *client) (isAdded bool) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.isStopped {
		return false
	}
	hub.handlers.Add(1)
	hub.clientsByAccount[accountID] = append(hub.clientsByAccount[accountID], socketClient)
	return true
}

func (hub *Hub) removeClient(accountID string, socketClient *client) {
	defer hub.handlers.Done()
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	hub.clientsByAccount[accountID] = lo.Without(hub.clientsByAccount[accountID], socketClient)
	if len(hub.clientsByAccount[accountID]) == 0 {
		delete(hub.clientsByAccount, accountID)
	}
}

func (hub *Hub) relayMessage(payload string) {
	var message Message
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		hub.log.Error("decode event message", "error", err)
		return
	}
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, socketClient := range hub.clientsByAccount[message.AccountID] {
		socketClient.handleMessage(message)
	}
}

func (hub *Hub) sendAllTopics() {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, socketClient := range lo.Flatten(lo.Values(hub.clientsByAccount)) {
		for _, topic := range allTopics {
			socketClient.enqueueEvent(model.Event{Topic: topic})
		}
	}
}

func (hub *Hub) closeAllSockets() {
	hub.mutex.Lock()
	hub.isStopped = true
	for _, socketClient := range lo.Flatten(lo.Values(hub.clientsByAccount)) {
		socketClient.requestClose(websocket.CloseGoingAway)
	}
	hub.mutex.Unlock()
	// http.Server.Shutdown does not wait for hijacked connections.
	hub.handlers.Wait()
}
