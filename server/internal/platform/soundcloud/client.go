// Package soundcloud reads SoundCloud's public API. It has no search by UPC or
// ISRC, so every check reads the artist's whole profile. An edition is an album
// playlist or, where there is none, the tracks that hold the release's recordings.
package soundcloud

import (
	"context"
	"fmt"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL  = "https://api.soundcloud.com"
	oauthURL = "https://secure.soundcloud.com/oauth/token"
	// defaultRequestsPerSecond stays below 100 requests per minute.
	defaultRequestsPerSecond = 1.5
	// maxExchangesPerHour stays below 50 client-credentials exchanges in any 12 hours.
	maxExchangesPerHour = 3
)

// Client implements platform.Client.
type Client struct {
	transport     *transport.Client
	egressCountry string
}

// New returns a client whose access token all workers share.
func New(config platform.SoundCloudConfig, options transport.Options) (*Client, error) {
	transportClient, err := transport.New(transport.API{
		Platform:          model.PlatformSoundCloud,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Classify:          classifyResponse,
		Credential: transport.NewOAuth(config.OAuthConfig, transport.OAuthGrant{
			TokenURL:            oauthURL,
			Scheme:              "OAuth",
			MaxExchangesPerHour: maxExchangesPerHour,
		}),
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return &Client{transport: transportClient, egressCountry: config.EgressCountry}, nil
}

// Capabilities implements platform.Client. The uploader enters these fields, so
// any of them can be empty on an edition.
func (*Client) Capabilities() model.Capabilities {
	return model.Capabilities{HasISRC: true, HasDate: true, HasOriginalDate: true, HasProfileScan: true}
}

// Observe implements platform.Client.
func (client *Client) Observe(ctx context.Context, request platform.Request) model.Observation {
	content, err := client.readContent(ctx, request)
	if err != nil {
		return transport.NewFailedObservation(request, err)
	}
	observer := observer{client: client, request: request, content: content, claimedURNs: map[string]bool{}}
	return observer.observe(ctx)
}

// GetProfile returns the user with a permalink, such as "mara-voss", or with a URN.
func (client *Client) GetProfile(ctx context.Context, _, linkID string) (model.Profile, error) {
	account, err := client.getUser(ctx, linkID)
	if err != nil {
		return model.Profile{}, fmt.Errorf("get user %s: %w", linkID, err)
	}
	return convertUser(account), nil
}
