package amazon_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/amazon"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformAmazonMusic,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return amazon.New(config.AmazonMusic, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:               adapter,
		ShowsUnplayableAlbum:  true,
		ShowsUnplayableTrack:  true,
		AppliesMarket:         true,
		ShowsMarketBlock:      true,
		ShowsGuestAppearances: true,
		ProfilePageSize:       100,
		TrackPageSize:         100,
		RepeatRequestCount:    2,
	})
}
