package youtube_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/transport"
	"stillspin.app/server/internal/platform/youtube"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformYouTubeMusic,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return youtube.New(config.YouTubeMusic, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:              adapter,
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		AppliesMarket:        true,
		ShowsMarketBlock:     true,
		ProfilePageSize:      50,
		TrackPageSize:        50,
		RepeatRequestCount:   8,
	})
}
