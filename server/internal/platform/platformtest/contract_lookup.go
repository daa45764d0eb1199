package platformtest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
)

func (contract contract) testFound(t *testing.T) {
	fixture := NewFixture(t, contract.code)

	edition := RequireFound(t, fixture.LookUp(fixture.NewRequest(fixture.PublishRelease(2))))

	assert.Equal(t, "Release 1", edition.Title)
	assert.Equal(t, ArtistName, edition.ArtistName)
	assert.Equal(t, []string{fixture.ProfileID()}, edition.ProfileIDs())
	assert.Equal(t, 2, edition.TrackCount)
	assert.Regexp(t, "^https://", edition.URL)
	assert.NotEmpty(t, edition.MatchedBy)
}

func (contract contract) testIdentifiers(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	capabilities := fixture.Client.Capabilities()

	edition := RequireFound(t, fixture.LookUp(fixture.NewRequest(fixture.PublishRelease(2))))

	assert.NotEmpty(t, edition.ID)
	if capabilities.HasUPC {
		assert.Equal(t, model.UPC("198710000011"), edition.UPC)
	}
	if capabilities.HasISRC {
		assert.Equal(t, []model.ISRC{"QZG000001001", "QZG000001002"}, edition.ISRCs())
	}
	if capabilities.HasDate {
		assert.Equal(t, model.ReleaseDate("2024-03-15"), edition.Date)
	}
}

func (contract contract) testUnchanged(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(2))

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, *request.Releases[0].StoredEdition, edition)
}

func (contract contract) testNeverDelivered(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	fixture.PublishRelease(2)

	lookup := fixture.LookUp(fixture.NewRequest(fakeplatform.GenerateRelease(ArtistName, 77, 2)))

	RequireAbsent(t, lookup)
}

func (contract contract) testTakedown(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	removed, kept := fixture.PublishRelease(2), fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(removed, kept)
	fixture.Apply(fakeplatform.ScenarioTakedown, removed)

	lookups := fixture.Observe(request).Lookups

	assert.Equal(t, model.Lookup{Outcome: model.OutcomeAbsent}, lookups[string(removed.UPC)])
	assert.Equal(t, model.OutcomeFound, lookups[string(kept.UPC)].Outcome)
}

func (contract contract) testRestored(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTakedown, release)
	RequireAbsent(t, fixture.LookUp(request))
	fixture.Apply(fakeplatform.ScenarioRestore, release)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, request.Releases[0].StoredEdition.ID, edition.ID)
}

func (contract contract) testReplacedID(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioIDReplaced, release)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.NotEqual(t, request.Releases[0].StoredEdition.ID, edition.ID)
	assert.Equal(t, request.Releases[0].StoredEdition.ISRCs(), edition.ISRCs())
	assert.NotContains(t, ListPlayabilities(edition), model.Unplayable)
}

func (contract contract) testCompleteRedelivery(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTrackRemoved, release)
	request.Releases[0].StoredEdition = new(RequireFound(t, fixture.LookUp(request)))
	fixture.Platforms.Publish(release, contract.code)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, 2, edition.TrackCount)
}

func (contract contract) testTitleChange(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTitleChange, release)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, "Release 1 (Remastered)", edition.Title)
}

func (contract contract) testUnplayableAlbum(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) {
		album.Tracks[0].IsPlayable, album.Tracks[1].IsPlayable = false, false
	})

	lookup := fixture.LookUp(request)

	assert.Equal(t, model.Lookup{Outcome: model.OutcomeAbsent}, lookup)
}

func (contract contract) testUnplayableTrack(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	// The confirmation check starts from the result of the first miss.
	request.Releases[0].StoredEdition = new(RequireFound(t, fixture.LookUp(request)))

	edition := RequireFound(t, fixture.LookUp(request))

	require.Equal(t, []model.Playability{model.Playable, model.Unplayable}, ListPlayabilities(edition))
	assert.Equal(t, "Song 1.2", edition.Tracks[1].Title)
	assert.Equal(t, 2, edition.TrackCount)
}

func (contract contract) testUnplayableTrackWithReplacedID(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioIDReplaced, release)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, []model.Playability{model.Playable, model.Unplayable}, ListPlayabilities(edition))
}

func (contract contract) testMarketBlock(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioMarketBlock, release)

	lookup := fixture.LookUp(request)

	RequireAbsent(t, lookup)
	assert.Equal(t, contract.ShowsMarketBlock, lookup.IsBlockedInMarket)
}

func (contract contract) testTrackPages(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(contract.TrackPageSize + 1)

	edition := RequireFound(t, fixture.LookUp(fixture.NewRepeatRequest(release)))

	assert.Len(t, edition.Tracks, len(release.Tracks))
	if fixture.Client.Capabilities().HasISRC {
		assert.Len(t, edition.ISRCs(), len(release.Tracks))
	}
}
