package pandora_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/pandora"
	"stillspin.app/server/internal/platform/platformtest"
	"stillspin.app/server/internal/platform/transport"
)

var adapter = platformtest.Adapter{
	Platform: model.PlatformPandora,
	NewClient: func(config platform.Config, options transport.Options) (platform.Client, error) {
		return pandora.New(config.Pandora, options)
	},
}

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformtest.Contract{
		Adapter:            adapter,
		AppliesMarket:      true,
		ProfilePageSize:    50,
		RepeatRequestCount: 2,
	})
}
