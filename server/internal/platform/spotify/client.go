// Package spotify reads the Spotify Web API.
package spotify

import (
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL                  = "https://api.spotify.com/v1"
	oauthURL                 = "https://accounts.spotify.com/api/token"
	defaultRequestsPerSecond = 3
	albumBatchSize           = 20
)

// New returns a client that authenticates with the application's client credentials.
func New(config platform.OAuthConfig, options transport.Options) (*albumlookup.Client, error) {
	api, err := transport.New(transport.API{
		Platform:          model.PlatformSpotify,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Credential:        transport.NewOAuth(config, transport.OAuthGrant{TokenURL: oauthURL}),
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return albumlookup.NewClient(source{api: api}, albumlookup.Settings{
		BatchSize:       albumBatchSize,
		HasOriginalDate: true,
	}), nil
}
