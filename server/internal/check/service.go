// Package check schedules checks, runs them on asynq workers and commits their results.
//
// Each platform of a check is its own job and commits in its own transaction, guarded
// by its check_platforms row, so that a slow platform delays no other and a repeated
// job changes nothing. PostgreSQL is the source of truth: Redis only wakes the workers.
package check

import (
	"context"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store"
)

// Config holds the operator's settings, with caarlos0/env tags.
type Config struct {
	Interval          time.Duration `env:"CHECK_INTERVAL" envDefault:"1h"`
	ConfirmationDelay time.Duration `env:"CONFIRMATION_DELAY" envDefault:"10m"`
	// PlatformWorkerCount is the number of scheduled jobs that one process runs at once on each platform.
	PlatformWorkerCount int `env:"PLATFORM_WORKER_COUNT" envDefault:"4"`
	// UserWorkerCount is the number of workers reserved for "Check now", which takes one per platform.
	UserWorkerCount int `env:"USER_WORKER_COUNT" envDefault:"64"`
	// The poll intervals are how often idle workers ask Redis for a job. Zero selects the default.
	UserPollInterval      time.Duration
	ScheduledPollInterval time.Duration
}

// Dependencies are all required. A platform without an entry in Clients shows as not configured.
type Dependencies struct {
	Store      *store.Store
	Redis      redis.UniversalClient
	Clients    platform.Clients
	Events     *events.Bus
	Registerer prometheus.Registerer
	Now        func() time.Time
	Log        *slog.Logger
}

// Service is safe for concurrent use, and any number of processes can run one.
type Service struct {
	config       Config
	store        *store.Store
	redis        redis.UniversalClient
	queue        *asynq.Client
	clients      platform.Clients
	events       *events.Bus
	metrics      metrics
	now          func() time.Time
	log          *slog.Logger
	artistCounts artistCountCache
}

// NewService registers the check metrics and returns a service that has started nothing.
func NewService(config Config, dependencies Dependencies) *Service {
	return &Service{
		config:       config,
		store:        dependencies.Store,
		redis:        dependencies.Redis,
		queue:        asynq.NewClientFromRedisClient(dependencies.Redis),
		clients:      dependencies.Clients,
		events:       dependencies.Events,
		metrics:      newMetrics(dependencies.Registerer),
		now:          dependencies.Now,
		log:          dependencies.Log,
		artistCounts: artistCountCache{entries: map[model.PlatformCode]artistCount{}},
	}
}

// runLocked runs a transaction that holds the artist's lock. After the commit, it
// publishes a check event if run reported a change that apps must show.
func (s *Service) runLocked(ctx context.Context, artistID string, run func(tx *store.Store, artist model.Artist) (isVisible bool, err error)) error {
	var artist model.Artist
	var isVisible bool
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) (err error) {
		if artist, err = tx.LockArtist(ctx, artistID); err != nil {
			return err
		}
		isVisible, err = run(tx, artist)
		return err
	})
	if err == nil && isVisible {
		s.publishCheckEvent(ctx, artist)
	}
	return err
}

func (s *Service) publishCheckEvent(ctx context.Context, artist model.Artist) {
	s.events.Publish(ctx, artist.AccountID, model.Event{Topic: model.TopicCheck, ArtistID: artist.ID})
}
