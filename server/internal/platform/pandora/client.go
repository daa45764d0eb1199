// Package pandora reads Pandora's partner GraphQL API. Its albums show no UPC, ISRC,
// date, track list or rights, so a release is matched by artist, title and track
// count, and being in the catalog counts as live.
package pandora

import (
	"context"
	"fmt"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL  = "https://ce.pandora.com/api/v1/graphql"
	oauthURL = "https://www.pandora.com/oauth/v1/token"
	// defaultRequestsPerSecond stays below the development limit of 1,000 requests per hour.
	defaultRequestsPerSecond = 0.25
)

// Client implements platform.Client.
type Client struct {
	transport *transport.Client
}

// New returns a client that uses config.RefreshToken when it is set, and client credentials otherwise.
func New(config platform.PandoraConfig, options transport.Options) (*Client, error) {
	transportClient, err := transport.New(transport.API{
		Platform:          model.PlatformPandora,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Classify:          classifyResponse,
		Credential: transport.NewOAuth(config.OAuthConfig, transport.OAuthGrant{
			TokenURL:               oauthURL,
			Scopes:                 []string{"webapi"},
			RefreshToken:           config.RefreshToken,
			RefreshesWithBasicAuth: true,
			AccessTokenAlias:       "authToken",
		}),
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return &Client{transport: transportClient}, nil
}

// Capabilities implements platform.Client.
func (*Client) Capabilities() model.Capabilities {
	return model.Capabilities{HasProfileScan: true}
}

// Observe implements platform.Client.
func (client *Client) Observe(ctx context.Context, request platform.Request) model.Observation {
	return newObserver(client, request).observe(ctx)
}

// GetProfile returns the artist with an ID of the form AR:<n>.
func (client *Client) GetProfile(ctx context.Context, _, linkID string) (model.Profile, error) {
	artist, err := client.getEntity(ctx, linkID, artistFields)
	if err != nil {
		return model.Profile{}, fmt.Errorf("get artist %s: %w", linkID, err)
	}
	if artist == nil {
		return model.Profile{}, fmt.Errorf("get artist %s: %w", linkID, platform.ErrNotFound)
	}
	return convertArtist(artist.reference), nil
}
