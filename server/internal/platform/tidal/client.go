// Package tidal reads the TIDAL API v2.
package tidal

import (
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL                  = "https://openapi.tidal.com/v2"
	oauthURL                 = "https://auth.tidal.com/v1/oauth2/token"
	defaultRequestsPerSecond = 1
	albumBatchSize           = 20
)

// New returns a client that authenticates with the application's client credentials.
func New(config platform.OAuthConfig, options transport.Options) (*albumlookup.Client, error) {
	api, err := transport.New(transport.API{
		Platform:          model.PlatformTidal,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Credential:        transport.NewOAuth(config, transport.OAuthGrant{TokenURL: oauthURL}),
		Header:            http.Header{"Accept": {"application/vnd.api+json"}},
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return albumlookup.NewClient(source{api: api}, albumlookup.Settings{
		BatchSize:       albumBatchSize,
		HasOriginalDate: true,
	}), nil
}
