package platformtest

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

// RequireFound returns the edition of a lookup that must have found one.
func RequireFound(t *testing.T, lookup model.Lookup) model.Edition {
	t.Helper()
	require.Equal(t, model.OutcomeFound, lookup.Outcome, "failure: %+v", lookup.Failure)
	return *lookup.Edition
}

// RequireAbsent ends the test unless the lookup is a miss.
func RequireAbsent(t *testing.T, lookup model.Lookup) {
	t.Helper()
	require.Equal(t, model.OutcomeAbsent, lookup.Outcome, "failure: %+v", lookup.Failure)
}

// RequireInconclusive returns the failure of a lookup that must be inconclusive.
func RequireInconclusive(t *testing.T, lookup model.Lookup) model.Failure {
	t.Helper()
	require.Equal(t, model.OutcomeInconclusive, lookup.Outcome)
	require.NotNil(t, lookup.Failure)
	return *lookup.Failure
}

// IndexEditions returns a scan in the form of platform.Request.ScannedEditions.
func IndexEditions(scan model.ProfileScan) map[string]model.Edition {
	return lo.KeyBy(scan.Editions, func(edition model.Edition) string { return edition.ID })
}

// ListTitles returns the title of each edition.
func ListTitles(editions []model.Edition) []string {
	return lo.Map(editions, func(edition model.Edition, _ int) string { return edition.Title })
}

// ListPlayabilities returns the playability of each track.
func ListPlayabilities(edition model.Edition) []model.Playability {
	return lo.Map(edition.Tracks, func(track model.EditionTrack, _ int) model.Playability { return track.Playability })
}
