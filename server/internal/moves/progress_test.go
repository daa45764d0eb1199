package moves_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

const requiredOverlap = 5 * 24 * time.Hour

// startMatchedSwitch returns a move that is matched on Spotify, the only monitored platform.
func startMatchedSwitch(t *testing.T) *moveFixture {
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.deliverSameCodes()
	f.RunChecks(1)
	return f
}

func TestGet_SaysWhyPlatformIsWaiting(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioOutage, model.PlatformSpotify, f.release)

	f.RunChecks(1)

	assert.Equal(t, model.ReasonUnavailable, f.getProgress().Platforms[0].UnknownReason)
}

func TestGet_LinksToNewVersionOnceFound(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioMoveMatch, model.PlatformSpotify, f.release)

	f.RunChecks(1)

	row := f.getProgress().Platforms[0]
	assert.Equal(t, row.NewEdition.URL, row.URL)
}

func TestGet_MatchWithoutCurrentResultIsNotReady(t *testing.T) {
	t.Parallel()
	f := startMatchedSwitch(t)

	f.Clock.Advance(requiredOverlap)

	progress := f.getProgress()
	assert.Equal(t, model.VerdictWaiting, progress.Verdict)
	assert.Equal(t, model.MoveWatching, progress.Move.State)
}

func TestGet_ConfirmedMatchNeedsNoCurrentResult(t *testing.T) {
	t.Parallel()
	f := startMatchedSwitch(t)
	f.Clock.Advance(requiredOverlap)

	f.confirmPlatforms(model.PlatformSpotify)

	assert.Equal(t, model.VerdictReady, f.getProgress().Verdict)
}

func TestGet_EndedMoveDoesNotChangeWithTime(t *testing.T) {
	t.Parallel()
	f := startMatchedSwitch(t)
	f.finishMove()

	f.Clock.Advance(requiredOverlap)

	progress := f.getProgress()
	assert.Equal(t, model.VerdictOverlapping, progress.Verdict)
	assert.Equal(t, model.MoveDone, progress.Move.State)
}
