package tidal_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/tidal"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformTidal,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return tidal.New(config.Tidal, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:              adapter,
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		AppliesMarket:        true,
		ProfilePageSize:      20,
		TrackPageSize:        20,
		RepeatRequestCount:   2,
	})
}
