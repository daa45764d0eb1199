// Package applemusic reads the Apple Music API.
package applemusic

import (
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL                  = "https://api.music.apple.com/v1"
	defaultRequestsPerSecond = 2
	// albumBatchSize is below Apple's limit of 100, because large responses with
	// included relationships have ended in gateway timeouts.
	albumBatchSize = 25
)

// New returns a client that signs its own developer tokens with the MusicKit key.
func New(config platform.AppleMusicConfig, options transport.Options) (*albumlookup.Client, error) {
	credential, err := transport.NewSignedJWT(config.TeamID, config.KeyID, config.PrivateKey)
	if err != nil {
		return nil, err
	}
	api, err := transport.New(transport.API{
		Platform:          model.PlatformAppleMusic,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Credential:        credential,
		Classify:          classifyResponse,
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return albumlookup.NewClient(source{api: api}, albumlookup.Settings{
		BatchSize:       albumBatchSize,
		HasOriginalDate: true,
	}), nil
}
