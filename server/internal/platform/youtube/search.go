package youtube

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/url"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

const (
	// maxDiscoverySearchCount keeps one check from using every artist's searches.
	maxDiscoverySearchCount = 10
	searchResultLifetime    = 24 * time.Hour
)

// lastTimeZone is where a date begins last. Cached results end at its midnight, so
// that a search from before a release date never decides a release-day no-show.
var lastTimeZone = time.FixedZone("UTC-12", -12*60*60)

type searchPurpose string

const (
	// discoverySearch looks for something that has not been seen yet, once a day.
	discoverySearch searchPurpose = "discovery"
	// replacementSearch decides a takedown. It runs twice a day, for a miss and
	// its confirmation, and may use the reserve.
	replacementSearch searchPurpose = "replacement"
	// trackReplacementSearch does the same for one track of a live edition. Its results are
	// cached separately, because they can predate a later change to the whole edition.
	trackReplacementSearch searchPurpose = "track-replacement"
)

var dailySearchCounts = map[searchPurpose]int{discoverySearch: 1, replacementSearch: 2, trackReplacementSearch: 2}

type cachedSearch struct {
	IDs         []string `json:"ids"`
	SearchCount int      `json:"searchCount"`
}

// searchWithinBudget returns today's result once purpose allows no further search for filters.
func (api *apiCaller) searchWithinBudget(ctx context.Context, purpose searchPurpose, filters url.Values) ([]string, error) {
	day := time.Now().In(lastTimeZone).Format(time.DateOnly)
	cacheKey := fmt.Sprintf("search:%s:%s:%x", purpose, day, sha256.Sum256([]byte(filters.Encode())))
	var cached cachedSearch
	if _, err := api.client.transport.LoadValue(ctx, cacheKey, &cached); err != nil {
		return nil, err
	}
	if cached.SearchCount >= dailySearchCounts[purpose] {
		return cached.IDs, nil
	}
	if purpose == discoverySearch {
		if err := api.reserveDiscoverySearch(ctx); err != nil {
			return nil, err
		}
	}
	ids, err := api.searchIDs(ctx, filters)
	if err != nil {
		return nil, err
	}
	result := cachedSearch{IDs: ids, SearchCount: cached.SearchCount + 1}
	return ids, api.client.transport.StoreValue(ctx, cacheKey, result, searchResultLifetime)
}

func (api *apiCaller) reserveDiscoverySearch(ctx context.Context) error {
	if api.discoverySearchCount >= maxDiscoverySearchCount {
		return transport.NewError(model.ReasonQuotaExhausted, "one check makes at most %d discovery searches", maxDiscoverySearchCount)
	}
	usage, err := api.client.transport.GetQuotaUsage(ctx, api.client.searchQuota)
	if err != nil {
		return err
	}
	if usage >= getBudget(api.client.searchQuota) {
		return transport.NewError(model.ReasonQuotaExhausted, "%d searches are used and the rest are reserved for takedowns", usage)
	}
	api.discoverySearchCount++
	return nil
}
