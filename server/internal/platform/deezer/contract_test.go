package deezer_test

import (
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const platformCode = model.PlatformDeezer

func TestClient_PassesContract(t *testing.T) {
	platformtest.RunContract(t, platformCode)
}
