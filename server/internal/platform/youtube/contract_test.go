package youtube_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const platformCode = model.PlatformYouTubeMusic

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformCode)
}
