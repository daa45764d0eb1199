package spotify_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/spotify"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformSpotify,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return spotify.New(config.Spotify, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:               adapter,
		ShowsUnplayableAlbum:  true,
		ShowsUnplayableTrack:  true,
		AppliesMarket:         true,
		ShowsGuestAppearances: true,
		ProfilePageSize:       10,
		TrackPageSize:         50,
		RepeatRequestCount:    3,
	})
}
