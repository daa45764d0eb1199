package deezer_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/deezer"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformDeezer,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return deezer.New(config.Deezer, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:              adapter,
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		AppliesMarket:        true,
		ShowsMarketBlock:     true,
		ProfilePageSize:      25,
		TrackPageSize:        25,
		RepeatRequestCount:   21,
	})
}
