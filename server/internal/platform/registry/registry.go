// Package registry validates the operator's platform configuration and builds the enabled clients.
package registry

import (
	"errors"
	"fmt"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/amazon"
	"stillspin.app/server/internal/platform/applemusic"
	"stillspin.app/server/internal/platform/deezer"
	"stillspin.app/server/internal/platform/pandora"
	"stillspin.app/server/internal/platform/soundcloud"
	"stillspin.app/server/internal/platform/spotify"
	"stillspin.app/server/internal/platform/tidal"
	"stillspin.app/server/internal/platform/transport"
	"stillspin.app/server/internal/platform/youtube"
)

// adapter ties one platform's settings to its constructor.
type adapter struct {
	connection platform.ConnectionConfig
	validate   func(*validator)
	newClient  func() (platform.Client, error)
}

// NewClients returns a client for each enabled platform. It sends no request. Its
// error names every environment variable that is missing or invalid.
func NewClients(config platform.Config, options transport.Options) (platform.Clients, error) {
	adapters := listAdapters(config, options)
	clients := platform.Clients{}
	var problems []error
	for _, code := range model.AllPlatforms {
		if !adapters[code].connection.Enabled {
			continue
		}
		client, err := buildClient(code, adapters[code])
		clients[code], problems = client, append(problems, err)
	}
	if err := errors.Join(problems...); err != nil {
		return nil, err
	}
	return clients, nil
}

func buildClient(code model.PlatformCode, adapter adapter) (platform.Client, error) {
	validator := newValidator(code)
	validator.checkConnection(adapter.connection)
	adapter.validate(validator)
	if err := errors.Join(validator.problems...); err != nil {
		return nil, err
	}
	client, err := adapter.newClient()
	if err != nil {
		return nil, fmt.Errorf("create %s client: %w", code, err)
	}
	return client, nil
}

func listAdapters(config platform.Config, options transport.Options) map[model.PlatformCode]adapter {
	return map[model.PlatformCode]adapter{
		model.PlatformSpotify: {
			connection: config.Spotify.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkOAuth(config.Spotify) },
			newClient:  func() (platform.Client, error) { return spotify.New(config.Spotify, options) },
		},
		model.PlatformAppleMusic: {
			connection: config.AppleMusic.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkAppleMusic(config.AppleMusic) },
			newClient:  func() (platform.Client, error) { return applemusic.New(config.AppleMusic, options) },
		},
		model.PlatformYouTubeMusic: {
			connection: config.YouTubeMusic.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkYouTubeMusic(config.YouTubeMusic) },
			newClient:  func() (platform.Client, error) { return youtube.New(config.YouTubeMusic, options) },
		},
		model.PlatformAmazonMusic: {
			connection: config.AmazonMusic.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkAmazonMusic(config.AmazonMusic) },
			newClient:  func() (platform.Client, error) { return amazon.New(config.AmazonMusic, options) },
		},
		model.PlatformDeezer: {
			connection: config.Deezer.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkEgressCountry(config.Deezer.EgressCountry) },
			newClient:  func() (platform.Client, error) { return deezer.New(config.Deezer, options) },
		},
		model.PlatformTidal: {
			connection: config.Tidal.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkOAuth(config.Tidal) },
			newClient:  func() (platform.Client, error) { return tidal.New(config.Tidal, options) },
		},
		model.PlatformSoundCloud: {
			connection: config.SoundCloud.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkSoundCloud(config.SoundCloud) },
			newClient:  func() (platform.Client, error) { return soundcloud.New(config.SoundCloud, options) },
		},
		model.PlatformPandora: {
			connection: config.Pandora.ConnectionConfig,
			validate:   func(validator *validator) { validator.checkOAuth(config.Pandora.OAuthConfig) },
			newClient:  func() (platform.Client, error) { return pandora.New(config.Pandora, options) },
		},
	}
}
