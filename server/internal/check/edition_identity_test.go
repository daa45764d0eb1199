package check_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

// addCleanEdition imports and publishes a release with the titles of release and its own codes.
func addCleanEdition(f *checktest.Fixture, release model.Release) {
	cleanEdition := f.GenerateDelivery(2)
	cleanEdition.Title = release.Title
	for index, track := range release.Tracks {
		cleanEdition.Tracks[index].Title = track.Title
	}
	f.Platforms.Publish(cleanEdition)
	f.ImportRelease(cleanEdition)
}

func TestCheck_AnotherCatalogReleaseDoesNotReplaceRemovedOne(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	addCleanEdition(f, release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)
	f.Clock.Advance(10 * time.Minute)
	runDueChecks(t, f)

	assert.Equal(t, buildAlertKinds(model.KindReleaseRemoved, model.AllPlatforms...), f.GetOpenAlertKinds())
}

func TestCheck_AnotherCatalogReleaseIsNotTheNewVersion(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	startMove(t, f, release)
	addCleanEdition(f, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Equal(t, model.MoveWatching, getActiveMove(t, f).State)
}
