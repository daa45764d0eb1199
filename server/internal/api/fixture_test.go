package api_test

import (
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeredis"
	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/api"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/notify/notifytest"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/reports"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
	"stillspin.app/server/internal/triage"
)

const ownerEmail = "owner@example.test"

var startTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// testServer is the API on real services, with fake platforms, a mail inbox and a simulated clock.
type testServer struct {
	t            testing.TB
	engine       *gin.Engine
	dependencies api.Dependencies
	databaseURL  string
	database     *store.Store
	statements   *storetest.StatementCounter
	inbox        *fakemail.Inbox
	platforms    *fakeplatform.Platforms
	elapsedTime  atomic.Int64
}

func newTestServer(t testing.TB) *testServer {
	t.Helper()
	server := &testServer{t: t, databaseURL: storetest.AcquireSchema(t), platforms: fakeplatform.Start()}
	t.Cleanup(server.platforms.Close)
	server.database, server.statements = storetest.OpenCountingStore(t, server.databaseURL)
	log := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	server.dependencies = server.createDependencies(log)

	var err error
	server.engine, err = api.NewEngine(log, nil)
	require.NoError(t, err)
	require.NoError(t, api.Register(server.engine, server.dependencies))
	return server
}

func (server *testServer) createDependencies(log *slog.Logger) api.Dependencies {
	t, database, now := server.t, server.database, server.getTime
	redisClient := fakeredis.NewClient(t)
	bus := events.NewBus(redisClient, log)
	mailer, inbox := notifytest.NewMailer(t)
	server.inbox = inbox
	clients, err := registry.NewClients(server.platforms.Config(), fakeplatform.NewTransportOptions())
	require.NoError(t, err)
	authService, err := auth.NewService(
		auth.Config{Secret: strings.Repeat("s", 32), PublicURL: "https://stillspin.example", ClientRequestLimit: 5},
		auth.Dependencies{Store: database, Mailer: mailer, Events: bus, Now: now},
	)
	require.NoError(t, err)

	return api.Dependencies{
		Store:    database,
		Redis:    redisClient,
		Auth:     authService,
		Accounts: accounts.NewService(database, bus, nil, now),
		Triage:   triage.NewService(database, bus, now),
		Reports:  reports.NewService(database, bus, now),
		Moves:    moves.NewService(database, bus, now),
		Hub:      eventstest.StartHub(t, redisClient),
		Clients:  clients,
		Now:      now,
		Checks: check.NewService(
			check.Config{
				Interval: time.Hour, ConfirmationDelay: 10 * time.Minute,
				PlatformWorkerCount: 1, UserWorkerCount: 8, ScheduledPollInterval: 100 * time.Millisecond,
			},
			check.Dependencies{
				Store: database, Redis: redisClient, Clients: clients, Events: bus, Registerer: prometheus.NewRegistry(), Now: now, Log: log,
			},
		),
	}
}

func (server *testServer) getTime() time.Time {
	return startTime.Add(time.Duration(server.elapsedTime.Load()))
}

func (server *testServer) advanceClock(duration time.Duration) {
	server.elapsedTime.Add(int64(duration))
}

func (server *testServer) countRows(source string, args ...any) int {
	server.t.Helper()
	return storetest.CountRows(server.t, server.databaseURL, source, args...)
}

// newClient returns a client without a token.
func (server *testServer) newClient() client {
	return client{server: server}
}

func (server *testServer) signIn(email string) client {
	server.t.Helper()
	server.newClient().post("/auth/code/request", object{"email": email}).requireSuccess()
	verification := object{"email": email, "code": server.inbox.GetNewestCode(email)}
	session := decodeBody[contract.Session](server.newClient().post("/auth/code/verify", verification))
	return client{server: server, token: session.Token}
}

// fixture is a signed-in account with one artist and one release, which is published
// on every platform and has not been checked.
type fixture struct {
	*testServer
	client
	account model.Account
	artist  model.Artist
	release model.Release
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return newTestServer(t).addAccount(ownerEmail, "Harbor Lanterns")
}

// newFixtureOn monitors only codes, which makes each check faster.
func newFixtureOn(t *testing.T, codes ...model.PlatformCode) *fixture {
	t.Helper()
	f := newFixture(t)
	f.updateArtist(object{"monitoredPlatforms": codes})
	return f
}

func (server *testServer) addAccount(email, artistName string) *fixture {
	server.t.Helper()
	f := &fixture{testServer: server, account: storetest.CreateAccount(server.t, server.database, email)}
	f.client = server.signIn(email)
	f.artist = storetest.CreateArtist(f.t, f.database, f.account.ID, artistName)
	f.release = f.publishRelease("Undertow")
	return f
}
