package deezer_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	alternativeTrackMembers = `"readable":false,"available_countries":[],"alternative":{"id":8,"readable":true}`
	substitutedAlbum        = `{"id":9,"title":"Release 1","upc":"111111111117","available":true,"tracks":{"data":[{"id":8,"readable":true}]}}`
)

// stubLastTrack answers the request for the release's last track with further JSON members.
func stubLastTrack(fixture *platformtest.Fixture, release fakeplatform.Release, members string) {
	trackID := lo.LastOrEmpty(fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].Tracks).ID
	fixture.Stub("/track/"+trackID, `{"id":`+trackID+`,`+members+`}`)
}

func TestCapabilities_DateIsNotOriginal(t *testing.T) {
	assert.False(t, platformtest.NewFixture(t, platformCode).Client.Capabilities().HasOriginalDate)
}

func TestObserve_TriesEverySpellingOfUPC(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", "036000291452"))

	expected := []string{"/album/upc:036000291452", "/album/upc:0036000291452", "/album/upc:00036000291452", "/album/upc:36000291452"}
	assert.Equal(t, expected, fixture.ListRequestPaths())
}

func TestObserve_EditionSubstitutedForUPCIsUnverifiable(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/album/upc:198710000011", substitutedAlbum)

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "198710000011"))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestObserve_EditionSubstitutedForIDIsUnverifiable(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTakedown, release)
	fixture.Stub("/album/"+request.Releases[0].StoredEdition.ID, substitutedAlbum)

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestObserve_FindsReleaseBlockedOnlyInServerCountry(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	fixture.Apply(fakeplatform.ScenarioMarketBlock, release)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("DE", release.UPC))

	assert.Equal(t, []model.Playability{model.Playable, model.Playable}, platformtest.ListPlayabilities(edition))
}

func TestObserve_ReportsBlockOutsideServerCountry(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) { album.BlockedCountries = []string{"DE"} })

	lookup := fixture.LookUpUPC("DE", release.UPC)

	assert.Equal(t, model.Lookup{Outcome: model.OutcomeAbsent, IsBlockedInMarket: true}, lookup)
}

func TestObserve_WrongEgressCountryIsUnverifiable(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioMarketBlock, release)
	stubLastTrack(fixture, release, `"readable":false,"available_countries":["US"]`)

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", release.UPC))

	assert.Equal(t, model.ReasonUnverifiable, failure.Reason)
}

func TestObserve_HTTPNotFoundWithoutCodeIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus("/album/upc:198710000011", http.StatusNotFound, `{"error":"not found"}`)

	failure := platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "198710000011"))

	assert.Equal(t, model.ReasonInvalidResponse, failure.Reason)
}

func TestObserve_CompilationUnderOneContributorCreditsEachTrack(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	contributor := fixture.Catalog.EnsureProfile("Other Artist")
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) { album.Profiles = []catalog.Profile{contributor} })

	edition := platformtest.RequireFound(t, fixture.LookUp(fixture.NewRequest(release)))

	assert.Equal(t, []string{fixture.ProfileID()}, edition.Tracks[0].ProfileIDs)
}

func TestObserve_ReadableTrackWithoutCountriesIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	stubLastTrack(fixture, release, `"readable":true,"available_countries":[]`)

	platformtest.RequireInconclusive(t, fixture.LookUpUPC("DE", release.UPC))
}

func TestObserve_TrackWithAlternativeIsNoMiss(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	stubLastTrack(fixture, release, alternativeTrackMembers)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", release.UPC))

	assert.Equal(t, []model.Playability{model.Playable, model.PlayabilityUnknown}, platformtest.ListPlayabilities(edition))
}

func TestObserve_AlternativeDoesNotHideTakedownOfSingle(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	stubLastTrack(fixture, release, alternativeTrackMembers)

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", release.UPC))
}

func TestObserve_EditionSubstitutedOnProfileFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Stub("/album/"+fixture.Catalog.FindAlbumsByUPC(fixture.PublishRelease(1).UPC)[0].ID, substitutedAlbum)

	assert.NotNil(t, fixture.Scan(request).Failure)
}
