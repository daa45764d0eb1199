package youtube

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"time"

	"stillspin.app/server/internal/platform/transport"
)

const (
	quotaPeriod = 24 * time.Hour
	// reservePercent of each quota is left for "Check now" and confirmation checks.
	reservePercent = 20
	// assumedCheckUnitCount is the cost of 200 tracks. It applies until a check has been measured.
	assumedCheckUnitCount = 8
	// costWindowCheckCount is roughly how many recent checks the average cost covers.
	costWindowCheckCount = 500
	checkCostKey         = "check-cost"
	checkCostLifetime    = 7 * quotaPeriod
)

type checkCost struct {
	AverageUnitCount float64 `json:"averageUnitCount"`
	CheckCount       int     `json:"checkCount"`
}

// GetMinimumInterval implements platform.QuotaPacer.
func (client *Client) GetMinimumInterval(ctx context.Context, artistCount int) time.Duration {
	cost, costErr := client.loadCheckCost(ctx)
	usage, usageErr := client.transport.GetQuotaUsage(ctx, client.unitQuota)
	if err := errors.Join(costErr, usageErr); err != nil {
		slog.WarnContext(ctx, "YouTube checks are paced without their measured cost", "error", err)
	}
	now := time.Now().In(client.unitQuota.Location)
	resetTime := time.Date(now.Year(), now.Month(), now.Day()+1, 0, 0, 0, 0, now.Location())
	roundUnitCount := cost.AverageUnitCount * float64(artistCount)
	return calculateInterval(roundUnitCount, getBudget(client.unitQuota), usage, min(resetTime.Sub(now), quotaPeriod))
}

// calculateInterval returns how often a round, one check of every artist, can run.
// When usage is ahead of the clock, it spreads the rest of the budget until the reset.
func calculateInterval(roundUnitCount float64, budget, usage int, timeUntilReset time.Duration) time.Duration {
	steadyInterval := time.Duration(float64(quotaPeriod) * roundUnitCount / float64(budget))
	if usage >= budget {
		return max(steadyInterval, quotaPeriod)
	}
	remainderInterval := time.Duration(float64(timeUntilReset) * roundUnitCount / float64(budget-usage))
	return max(steadyInterval, min(remainderInterval, quotaPeriod))
}

// getBudget returns the part of quota outside the reserve.
func getBudget(quota transport.Quota) int {
	return quota.DailyLimit - quota.DailyLimit*reservePercent/100
}

func (client *Client) selectQuota(path string) transport.Quota {
	if strings.HasSuffix(path, searchPath) {
		return client.searchQuota
	}
	return client.unitQuota
}

func (client *Client) loadCheckCost(ctx context.Context) (checkCost, error) {
	cost := checkCost{AverageUnitCount: assumedCheckUnitCount}
	_, err := client.transport.LoadValue(ctx, checkCostKey, &cost)
	return cost, err
}

// recordCheckCost takes no lock, because an average tolerates a lost sample.
func (client *Client) recordCheckCost(ctx context.Context, unitCount int) {
	cost, err := client.loadCheckCost(ctx)
	if err == nil {
		cost.CheckCount = min(cost.CheckCount+1, costWindowCheckCount)
		cost.AverageUnitCount += (float64(unitCount) - cost.AverageUnitCount) / float64(cost.CheckCount)
		err = client.transport.StoreValue(ctx, checkCostKey, cost, checkCostLifetime)
	}
	if err != nil {
		slog.WarnContext(ctx, "YouTube check cost not recorded", "error", err)
	}
}
