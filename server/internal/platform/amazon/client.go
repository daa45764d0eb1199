// Package amazon reads version 1 of the Amazon Music Web API. Its albums have no
// UPC, so a release is identified by its ISRCs.
package amazon

import (
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL  = "https://api.music.amazon.dev/v1"
	oauthURL = "https://api.amazon.com/auth/o2/token"
	// defaultRequestsPerSecond and albumBatchSize are low because Amazon publishes neither limit.
	defaultRequestsPerSecond = 2
	albumBatchSize           = 20
)

// Client implements platform.Client. It leaves out platform.EditionFinder, because
// a catalog cannot be imported without UPCs.
type Client struct {
	platform.Client
}

// New returns a client that acts as the operator's own Amazon account.
func New(config platform.AmazonMusicConfig, options transport.Options) (*Client, error) {
	api, err := transport.New(transport.API{
		Platform:          model.PlatformAmazonMusic,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Credential:        transport.NewOAuth(config.OAuthConfig, transport.OAuthGrant{TokenURL: oauthURL, RefreshToken: config.RefreshToken}),
		Header:            http.Header{"X-Api-Key": {config.SecurityProfileID}},
		Classify:          classifyResponse,
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	settings := albumlookup.Settings{BatchSize: albumBatchSize, MatchRelease: matchRelease, HasOriginalDate: true}
	return &Client{Client: albumlookup.NewClient(source{api: api}, settings)}, nil
}
