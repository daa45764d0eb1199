package platformtest

import (
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
)

// PublishRelease publishes the artist's next generated release: "Release 1", then "Release 2".
func (fixture *Fixture) PublishRelease(trackCount int) fakeplatform.Release {
	fixture.releaseCount++
	release := fakeplatform.GenerateRelease(ArtistName, fixture.releaseCount, trackCount)
	fixture.Platforms.Publish(release, fixture.code)
	return release
}

// PublishReleases calls PublishRelease releaseCount times.
func (fixture *Fixture) PublishReleases(releaseCount, trackCount int) []fakeplatform.Release {
	return lo.Times(releaseCount, func(int) fakeplatform.Release { return fixture.PublishRelease(trackCount) })
}

// PublishSingleAndAlbum publishes a single, then a four-track album with the single's
// title that opens with the same recording.
func (fixture *Fixture) PublishSingleAndAlbum() (single, album fakeplatform.Release) {
	single, album = fixture.PublishRelease(1), fixture.PublishRelease(4)
	single.Tracks[0].Title = single.Title
	album.Title, album.Tracks[0] = single.Title, single.Tracks[0]
	fixture.Platforms.Publish(single, fixture.code)
	fixture.Platforms.Publish(album, fixture.code)
	return single, album
}

// PublishCleanEditionAndAlbum publishes two four-track releases that differ only in their UPC and their last ISRC.
func (fixture *Fixture) PublishCleanEditionAndAlbum() (cleanEdition, album fakeplatform.Release) {
	cleanEdition, album = fixture.PublishRelease(4), fixture.PublishRelease(4)
	album.Title, album.Tracks[3].Title = cleanEdition.Title, cleanEdition.Tracks[3].Title
	copy(album.Tracks, cleanEdition.Tracks[:3])
	fixture.Platforms.Publish(album, fixture.code)
	return cleanEdition, album
}

// Apply runs scenario on the release.
func (fixture *Fixture) Apply(scenario fakeplatform.Scenario, release fakeplatform.Release) {
	fixture.t.Helper()
	require.NoError(fixture.t, fixture.Platforms.Apply(scenario, fixture.code, release.UPC))
}
