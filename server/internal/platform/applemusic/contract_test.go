package applemusic_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/applemusic"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformAppleMusic,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return applemusic.New(config.AppleMusic, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:               adapter,
		ShowsUnplayableAlbum:  true,
		ShowsUnplayableTrack:  true,
		AppliesMarket:         true,
		ShowsGuestAppearances: true,
		ProfilePageSize:       100,
		TrackPageSize:         300,
		RepeatRequestCount:    3,
	})
}
