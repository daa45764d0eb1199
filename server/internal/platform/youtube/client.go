// Package youtube reads YouTube Music through the YouTube Data API v3. The API has
// no albums, UPCs or ISRCs, so an edition is a group of Art Tracks: the videos that
// YouTube generates from a delivery and files under the artist's Topic channel.
package youtube

import (
	"cmp"
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // The quota day follows Pacific Time, and a container can lack the zone database.

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL                  = "https://youtube.googleapis.com/youtube/v3"
	defaultRequestsPerSecond = 10
	defaultDailyUnitCount    = 10_000
	defaultDailySearchCount  = 100
	quotaTimeZone            = "America/Los_Angeles"
)

// Client implements platform.Client and platform.QuotaPacer.
type Client struct {
	transport   *transport.Client
	unitQuota   transport.Quota
	searchQuota transport.Quota
}

// New returns a client that authenticates with config.APIKey.
func New(config platform.YouTubeMusicConfig, options transport.Options) (*Client, error) {
	location, err := time.LoadLocation(quotaTimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %s: %w", quotaTimeZone, err)
	}
	client := &Client{
		unitQuota:   transport.Quota{Name: "units", DailyLimit: cmp.Or(config.DailyQuota, defaultDailyUnitCount), Location: location},
		searchQuota: transport.Quota{Name: "searches", DailyLimit: cmp.Or(config.DailySearchQuota, defaultDailySearchCount), Location: location},
	}
	client.transport, err = transport.New(transport.API{
		Platform:          model.PlatformYouTubeMusic,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Credential:        transport.NewQueryKey("key", config.APIKey),
		Classify:          classifyResponse,
		SelectQuota:       client.selectQuota,
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return client, nil
}

// Capabilities implements platform.Client.
func (*Client) Capabilities() model.Capabilities {
	return model.Capabilities{HasDate: true, HasOriginalDate: true, HasProfileScan: true}
}

// Observe implements platform.Client.
func (client *Client) Observe(ctx context.Context, request platform.Request) model.Observation {
	observer := newObserver(client, request)
	observation := observer.observe(ctx)
	if request.ScanProfile && !observer.api.hasFailed {
		client.recordCheckCost(ctx, observer.api.unitCount)
	}
	return observation
}
