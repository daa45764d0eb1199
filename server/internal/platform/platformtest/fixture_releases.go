package platformtest

import "stillspin.app/server/dev/fakeplatform"

// PublishSingleAndAlbum publishes a single, then a four-track album with the single's
// title that opens with the same recording.
func (fixture *Fixture) PublishSingleAndAlbum() (single, album fakeplatform.Release) {
	single, album = fixture.PublishRelease(1), fixture.PublishRelease(4)
	single.Tracks[0].Title = single.Title
	album.Title, album.Tracks[0] = single.Title, single.Tracks[0]
	fixture.Platforms.Publish(single, fixture.adapter.Platform)
	fixture.Platforms.Publish(album, fixture.adapter.Platform)
	return single, album
}
