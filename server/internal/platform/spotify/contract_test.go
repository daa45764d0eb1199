package spotify_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const platformCode = model.PlatformSpotify

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformCode)
}
