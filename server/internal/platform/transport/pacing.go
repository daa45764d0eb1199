package transport

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"stillspin.app/server/internal/model"
)

const (
	// burstSize keeps Deezer's limit of 50 requests per 5 s at its default rate of 8.
	burstSize = 5
	// maxPacingDelay keeps a saturated platform from occupying every worker.
	maxPacingDelay = 30 * time.Second
	// maxPause is the longest Retry-After that a platform is known to send.
	maxPause = 24 * time.Hour
	pauseKey = "pause"
)

type pause struct {
	Until  time.Time           `json:"until"`
	Reason model.UnknownReason `json:"reason"`
}

// waitForRateLimit blocks until the request rate allows one more request. It fails at
// once when the platform is paused or the delay would outlast ctx.
func (client *Client) waitForRateLimit(ctx context.Context) error {
	if err := client.checkPause(ctx); err != nil {
		return err
	}
	if client.api.RequestsPerSecond == 0 {
		return nil
	}
	maxDelay := maxPacingDelay
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		maxDelay = min(maxDelay, time.Until(deadline))
	}
	delay, err := client.state.reserveRequest(ctx, maxDelay)
	if err != nil || delay == 0 {
		return err
	}
	if delay > maxDelay {
		detail := fmt.Sprintf("request rate allows no request for %s", delay.Round(time.Millisecond))
		return &Error{Reason: model.ReasonRateLimited, Detail: detail, isLocal: true}
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(delay):
		return client.checkPause(ctx)
	}
}

func (client *Client) checkPause(ctx context.Context) error {
	var current pause
	if _, err := client.LoadValue(ctx, pauseKey, &current); err != nil {
		return err
	}
	if time.Now().After(current.Until) {
		return nil
	}
	detail := "requests are paused until " + current.Until.UTC().Format(time.RFC3339)
	return &Error{Reason: current.Reason, Detail: detail, isLocal: true}
}

// pauseAfter stops all workers' requests when cause shows that they would fail too.
func (client *Client) pauseAfter(ctx context.Context, cause error) {
	failure := asError(cause)
	duration := client.getPauseDuration(failure)
	if duration == 0 {
		return
	}
	logger := slog.With("platform", client.api.Platform, "reason", failure.Reason, "duration", duration)
	if err := client.extendPause(ctx, failure.Reason, duration); err != nil {
		logger.ErrorContext(ctx, "platform pause not stored", "error", err)
		return
	}
	logger.WarnContext(ctx, "platform requests paused")
}

func (client *Client) getPauseDuration(failure Error) time.Duration {
	switch {
	case failure.isLocal:
		return 0
	case failure.RetryAfter > 0:
		return min(failure.RetryAfter, maxPause)
	case failure.Reason == model.ReasonRateLimited || failure.IsTokenRejected:
		return client.options.DefaultPause
	default:
		return 0
	}
}

func (client *Client) extendPause(ctx context.Context, reason model.UnknownReason, duration time.Duration) error {
	var current pause
	if _, err := client.LoadValue(ctx, pauseKey, &current); err != nil {
		return err
	}
	until := time.Now().Add(duration)
	if current.Until.After(until) {
		return nil
	}
	return client.StoreValue(ctx, pauseKey, pause{Until: until, Reason: reason}, maxPause)
}
