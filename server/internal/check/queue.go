package check

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

const (
	jobTaskType = "check:platform"
	userQueue   = "check:user"

	defaultUserPollInterval      = 40 * time.Millisecond
	defaultScheduledPollInterval = 500 * time.Millisecond
	// shutdownTimeout is how long running jobs get to finish before they return to their queue.
	shutdownTimeout = 3 * time.Second
	// maxTaskRetryCount only covers a worker that dies between taking a task and recording its attempt.
	maxTaskRetryCount = 3
)

// job is one platform of one check.
type job struct {
	CheckID  string             `json:"checkId"`
	Platform model.PlatformCode `json:"platform"`
	// EarlierAttemptCount counts the attempts that started and did not commit.
	EarlierAttemptCount int `json:"earlierAttemptCount"`
	// ignoresQuota stops a full check from deferring the platform.
	ignoresQuota bool
}

func getScheduledQueue(code model.PlatformCode) string {
	return "check:scheduled:" + string(code)
}

func getConfirmationQueue(code model.PlatformCode) string {
	return "check:confirmation:" + string(code)
}

func getQueue(check model.Check, code model.PlatformCode) string {
	switch {
	case check.RequestedBy == model.RequestedByUser:
		return userQueue
	case check.IsConfirmation:
		return getConfirmationQueue(code)
	default:
		return getScheduledQueue(code)
	}
}

// enqueueCheck only logs a failure, because the check is committed and the recovery sweep enqueues it again.
func (s *Service) enqueueCheck(ctx context.Context, check model.Check) {
	if err := s.enqueueJobs(ctx, check); err != nil {
		s.log.WarnContext(ctx, "check not enqueued", "error", err)
	}
}

func (s *Service) enqueueJobs(ctx context.Context, check model.Check) error {
	for _, part := range check.Platforms {
		payload := job{CheckID: check.ID, Platform: part.Platform, EarlierAttemptCount: part.AttemptCount}
		task := asynq.NewTask(jobTaskType, lo.Must(json.Marshal(payload)))
		// The task of a dead worker keeps its ID for minutes, so each attempt has its own.
		taskID := fmt.Sprintf("%s:%s:%d", check.ID, part.Platform, part.AttemptCount)
		_, err := s.queue.EnqueueContext(ctx, task, asynq.Queue(getQueue(check, part.Platform)), asynq.TaskID(taskID), asynq.MaxRetry(maxTaskRetryCount))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue task %s: %w", taskID, err)
		}
	}
	return nil
}

// RunWorkers runs queued jobs until ctx ends. Each platform has its own workers, and so has "Check now".
func (s *Service) RunWorkers(ctx context.Context) error {
	userPollInterval := cmp.Or(s.config.UserPollInterval, defaultUserPollInterval)
	scheduledPollInterval := cmp.Or(s.config.ScheduledPollInterval, defaultScheduledPollInterval)
	servers := []*asynq.Server{s.newServer(s.config.UserWorkerCount, userPollInterval, map[string]int{userQueue: 1})}
	for _, code := range model.AllPlatforms {
		priorities := map[string]int{getConfirmationQueue(code): 2, getScheduledQueue(code): 1}
		servers = append(servers, s.newServer(s.config.PlatformWorkerCount, scheduledPollInterval, priorities))
	}
	defer shutDownServers(servers)
	for _, server := range servers {
		if err := server.Start(asynq.HandlerFunc(s.handleTask)); err != nil {
			return fmt.Errorf("start check workers: %w", err)
		}
	}
	<-ctx.Done()
	return nil
}

func (s *Service) newServer(workerCount int, pollInterval time.Duration, queuePriorities map[string]int) *asynq.Server {
	return asynq.NewServerFromRedisClient(s.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            queuePriorities,
		StrictPriority:    true,
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            queueLogger{log: s.log},
		LogLevel:          asynq.WarnLevel,
	})
}

func shutDownServers(servers []*asynq.Server) {
	var shutdowns sync.WaitGroup
	for _, server := range servers {
		shutdowns.Go(server.Shutdown)
	}
	shutdowns.Wait()
}

// handleTask revokes a failed task, which leaves retries to the recovery sweep alone.
func (s *Service) handleTask(ctx context.Context, task *asynq.Task) error {
	var job job
	err := json.Unmarshal(task.Payload(), &job)
	if err == nil {
		err = s.runJob(ctx, job)
	}
	if err != nil && ctx.Err() == nil {
		s.log.ErrorContext(ctx, "check job failed", "checkId", job.CheckID, "platform", job.Platform, "error", err)
		return asynq.RevokeTask
	}
	return err
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	log *slog.Logger
}

func (l queueLogger) Debug(args ...any) { l.log.Debug(fmt.Sprint(args...)) }
func (l queueLogger) Info(args ...any)  { l.log.Info(fmt.Sprint(args...)) }
func (l queueLogger) Warn(args ...any)  { l.log.Warn(fmt.Sprint(args...)) }
func (l queueLogger) Error(args ...any) { l.log.Error(fmt.Sprint(args...)) }
func (l queueLogger) Fatal(args ...any) { l.log.Error(fmt.Sprint(args...)) }
