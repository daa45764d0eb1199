package platform

import (
	"context"
	"time"
)

// QuotaPacer is implemented by the clients of platforms that have a daily quota.
type QuotaPacer interface {
	// GetMinimumInterval returns the shortest time between two scheduled checks of
	// one artist at which the quota covers artistCount artists equally. It leaves a
	// reserve for "Check now" and confirmation checks, which are never deferred.
	// An Observe call counts as scheduled when Request.ScanProfile is set.
	GetMinimumInterval(ctx context.Context, artistCount int) time.Duration
}
