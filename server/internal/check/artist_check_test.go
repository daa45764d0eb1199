package check_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

func TestStartArtistCheck_WithMonitoringOffOnlyMakesArtistDue(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	f.WithNewAccount("Monitored Artist")
	turnMonitoringOff(f)

	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))

	assert.Zero(t, f.CountChecks())
	assert.Equal(t, new(f.Now()), f.GetArtistSummary().NextCheckAt)
}

func TestRunArtistCheck_RefusesArtistWithMonitoringOff(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	turnMonitoringOff(f)

	_, err := f.Checks.RunArtistCheck(t.Context(), f.Artist.ID)

	assert.ErrorIs(t, err, model.ErrInvalidState)
}

func TestStartArtistCheck_UsesPlatformsScheduledQueue(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)

	require.NoError(t, f.Checks.StartArtistCheck(t.Context(), f.Artist.ID))

	assert.Len(t, listPendingTasks(t, f, "check:scheduled:spotify"), 1)
}
