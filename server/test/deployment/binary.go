package deployment

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/store/storetest"
)

var binaryDirectory string

var buildBinary = sync.OnceValues(func() (string, error) {
	binaryPath := filepath.Join(binaryDirectory, "stillspin")
	//nolint:gosec // binaryPath is in a directory that RunTests created.
	output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "stillspin.app/server/cmd/stillspin").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return binaryPath, nil
})

// RunTests is the TestMain of a package that uses deployments.
func RunTests(m *testing.M) {
	lo.Must0(os.Setenv("TEST_REDIS_SERVER", cmp.Or(os.Getenv("TEST_REDIS_SERVER"), "redis-server")))
	binaryDirectory = lo.Must(os.MkdirTemp("", "stillspin-binary-"))
	defer func() { lo.Must0(os.RemoveAll(binaryDirectory)) }()
	storetest.RunTests(m)
}

// GetBinaryPath builds the production binary on its first call.
func GetBinaryPath(t testing.TB) string {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	return binaryPath
}
