package platformtest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

func (contract contract) testSingleBesideAlbum(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	single, album := fixture.PublishSingleAndAlbum()

	lookups := fixture.Observe(fixture.NewRequest(single, album)).Lookups

	assert.Equal(t, 1, RequireFound(t, lookups[string(single.UPC)]).TrackCount)
	assert.Equal(t, 4, RequireFound(t, lookups[string(album.UPC)]).TrackCount)
}

// testTakedownBesideSharedRecording requests only the removed release, as "Check now" does.
func (contract contract) testTakedownBesideSharedRecording(t *testing.T) {
	for index, name := range []string{"single", "album"} {
		t.Run(name, func(t *testing.T) {
			fixture := NewFixture(t, contract.code)
			single, album := fixture.PublishSingleAndAlbum()
			request := fixture.NewRepeatRequest(single, album)
			request.Releases = request.Releases[index : index+1]
			fixture.Apply(fakeplatform.ScenarioTakedown, []fakeplatform.Release{single, album}[index])

			RequireAbsent(t, fixture.LookUp(request))
		})
	}
}

// testTakedownBesideCleanEdition requests only the removed release, as a confirmation check does.
func (contract contract) testTakedownBesideCleanEdition(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(1)
	cleanEdition := fakeplatform.GenerateRelease(ArtistName, 77, 1)
	cleanEdition.Title, cleanEdition.Tracks[0].Title = release.Title, release.Tracks[0].Title
	fixture.Platforms.Publish(cleanEdition, contract.code)
	request := fixture.NewRepeatRequest(release, cleanEdition)
	request.CatalogEditions = request.ListStoredEditions()
	request.Releases = request.Releases[:1]
	fixture.Apply(fakeplatform.ScenarioTakedown, release)

	RequireAbsent(t, fixture.LookUp(request))
}

func (contract contract) testAlbumBesideCleanEdition(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	_, album := fixture.PublishCleanEditionAndAlbum()

	edition := RequireFound(t, fixture.LookUp(fixture.NewRequest(album)))

	assert.Equal(t, fixture.Catalog.FindAlbumsByUPC(album.UPC)[0].ID, edition.ID)
}

func (contract contract) testUnknownCleanEdition(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	_, album := fixture.PublishCleanEditionAndAlbum()
	request := fixture.NewRepeatRequest(album)
	fixture.Apply(fakeplatform.ScenarioTakedown, album)

	RequireAbsent(t, fixture.LookUp(request))
}

func (contract contract) testUndeliveredCleanEdition(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	cleanEdition, album := fixture.PublishCleanEditionAndAlbum()
	fixture.Apply(fakeplatform.ScenarioTakedown, cleanEdition)

	t.Run("whole catalog", func(t *testing.T) {
		RequireAbsent(t, fixture.LookUp(fixture.NewRequest(cleanEdition, album)))
	})
	t.Run("one release", func(t *testing.T) {
		request := fixture.NewRequest(cleanEdition)
		request.CatalogEditions = fixture.NewRepeatRequest(album).ListStoredEditions()

		RequireAbsent(t, fixture.LookUp(request))
	})
}

func (contract contract) testForeignSingleWithSameTitle(t *testing.T) {
	for _, artistName := range []string{"Other Artist", ArtistName} {
		t.Run(artistName, func(t *testing.T) {
			fixture := NewFixture(t, contract.code)
			release := fixture.PublishRelease(1)
			request := fixture.NewRepeatRequest(release)
			foreignRelease := fakeplatform.GenerateRelease(artistName, 77, 1)
			foreignRelease.Title, foreignRelease.Tracks[0].Title = release.Title, release.Tracks[0].Title
			fixture.Platforms.Publish(foreignRelease, contract.code)
			fixture.Apply(fakeplatform.ScenarioNamesakeProfile, foreignRelease)
			fixture.Apply(fakeplatform.ScenarioTakedown, release)

			RequireAbsent(t, fixture.LookUp(request))
			RequireAbsent(t, fixture.LookUp(fixture.NewRequest(release)))
		})
	}
}

func (contract contract) testNamesakeProfile(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioNamesakeProfile, release)

	edition := RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, []string{fixture.Catalog.EnsureNamesakeProfile(ArtistName).ID}, edition.ProfileIDs())
}

func (contract contract) testLookupWithoutProfile(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRequest(fixture.PublishRelease(2))
	request.ProfileIDs = nil

	edition := RequireFound(t, fixture.LookUp(request))

	require.Equal(t, []string{fixture.ProfileID()}, edition.ProfileIDs())
	assert.Equal(t, ArtistName, edition.Profiles[0].Name)
}

func (contract contract) testLiveReleaseWithOnlyUPC(t *testing.T) {
	fixture := NewFixture(t, contract.code)

	lookup := fixture.LookUp(fixture.NewRequest(fakeplatform.Release{UPC: fixture.PublishRelease(2).UPC}))

	assert.NotEqual(t, model.OutcomeAbsent, lookup.Outcome)
}

func (contract contract) testUnknownReleaseWithOnlyUPC(t *testing.T) {
	fixture := NewFixture(t, contract.code)

	lookup := fixture.LookUp(fixture.NewRequest(fakeplatform.Release{UPC: "036000291452"}))

	assert.Equal(t, fixture.Client.Capabilities().HasUPC, lookup.Outcome == model.OutcomeAbsent)
}
