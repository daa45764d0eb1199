package soundcloud_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/soundcloud"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformSoundCloud,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return soundcloud.New(config.SoundCloud, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:              adapter,
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		ProfilePageSize:      200,
		TrackPageSize:        200,
		RepeatRequestCount:   2,
	})
}
