package api_test

import (
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeredis"
)

func TestGetHealth_DoesNotDependOnDatabase(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.database.Close())

	assert.Equal(t, 204, f.newClient().get("/healthz").Code)
}

func TestGetReadiness_SucceedsWithBothConnections(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 204, f.newClient().get("/readyz").Code)
}

func TestGetReadiness_FailsWithoutDatabase(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.database.Close())

	f.newClient().get("/readyz").assertError(503, "unavailable")
}

func TestGetReadiness_FailsWithoutRedis(t *testing.T) {
	f := newFixture(t)
	f.dependencies.Redis = redis.NewClient(&redis.Options{Addr: fakeredis.StartForTest(t).Addr()})
	require.NoError(t, f.dependencies.Redis.Close())
	f.replaceEngine()

	f.newClient().get("/readyz").assertError(503, "unavailable")
}
