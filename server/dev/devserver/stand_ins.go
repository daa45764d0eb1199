package devserver

import (
	"fmt"

	"github.com/alicebob/miniredis/v2"

	"stillspin.app/server/dev/devdb"
	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakestorage"
)

// standIns replace every external service except PostgreSQL. Each listens on a free loopback port.
type standIns struct {
	platforms *fakeplatform.Platforms
	storage   *fakestorage.Storage
	inbox     *fakemail.Inbox
	redis     *miniredis.Miniredis
	redisURL  string
}

func startStandIns(database *devdb.Database, redisURL string) (*standIns, error) {
	inbox, err := fakemail.Start()
	if err != nil {
		return nil, err
	}
	fakes := &standIns{
		platforms: fakeplatform.Start(),
		storage:   fakestorage.StartWithUploadHook(database.SaveCover),
		inbox:     inbox,
		redis:     miniredis.NewMiniRedis(),
		redisURL:  redisURL,
	}
	if redisURL != "" {
		return fakes, nil
	}
	fakes.redis.ClockTTL(true)
	if err := fakes.redis.Start(); err != nil {
		fakes.close()
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	fakes.redisURL = "redis://" + fakes.redis.Addr()
	return fakes, nil
}

func (fakes *standIns) close() {
	fakes.platforms.Close()
	fakes.storage.Close()
	fakes.inbox.Close()
	fakes.redis.Close()
}
