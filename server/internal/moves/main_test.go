package moves_test

import (
	"testing"

	"stillspin.app/server/internal/store/storetest"
)

func TestMain(m *testing.M) {
	storetest.RunTests(m)
}
