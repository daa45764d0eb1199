package platformtest

import (
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

const recordingsDirectoryVariable = "PLATFORM_RECORDINGS_DIR"

// ReadRecording returns a recorded response such as "deezer/artist-by-id.json". The
// recordings belong to the platforms and are not part of the repository, so the
// test is skipped unless PLATFORM_RECORDINGS_DIR names their directory.
func ReadRecording(t *testing.T, path string) string {
	t.Helper()
	directory := os.Getenv(recordingsDirectoryVariable)
	if directory == "" {
		t.Skip(recordingsDirectoryVariable + " is not set")
	}
	body, err := fs.ReadFile(os.DirFS(directory), path)
	require.NoError(t, err)
	return string(body)
}
