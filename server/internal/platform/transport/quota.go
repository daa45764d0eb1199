package transport

import (
	"context"
	"time"

	"stillspin.app/server/internal/model"
)

// quotaCounterLifetime outlasts a day that a clock change extends to 25 hours.
const quotaCounterLifetime = 26 * time.Hour

// Quota is a number of requests per calendar day. Failed attempts count too.
type Quota struct {
	Name       string
	DailyLimit int
	// Location is the time zone whose midnight resets the quota.
	Location *time.Location
}

func (quota Quota) getCounterKey() string {
	return "quota:" + quota.Name + ":" + time.Now().In(quota.Location).Format(time.DateOnly)
}

// GetQuotaUsage returns how much of quota all workers have used today.
func (client *Client) GetQuotaUsage(ctx context.Context, quota Quota) (int, error) {
	usage, err := client.state.increment(ctx, quota.getCounterKey(), 0, quotaCounterLifetime)
	return min(usage, quota.DailyLimit), err
}

func (client *Client) consumeQuota(ctx context.Context, path string) error {
	if client.api.SelectQuota == nil {
		return nil
	}
	quota := client.api.SelectQuota(path)
	usage, err := client.state.increment(ctx, quota.getCounterKey(), 1, quotaCounterLifetime)
	if err != nil {
		return err
	}
	if usage > quota.DailyLimit {
		return NewError(model.ReasonQuotaExhausted, "daily quota of %d %s is exhausted", quota.DailyLimit, quota.Name)
	}
	return nil
}

// exhaustQuota adopts the platform's count, which also includes requests that Redis has no record of.
func (client *Client) exhaustQuota(ctx context.Context, path string) error {
	if client.api.SelectQuota == nil {
		return nil
	}
	quota := client.api.SelectQuota(path)
	_, err := client.state.increment(ctx, quota.getCounterKey(), quota.DailyLimit, quotaCounterLifetime)
	return err
}
