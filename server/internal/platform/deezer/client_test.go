package deezer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	trackWithAlternative = `{"id":TRACK_ID,"readable":false,"available_countries":[],"alternative":{"id":8,"readable":true}}`
	substitutedAlbum     = `{"id":9,"title":"Release 1","upc":"111111111117","available":true,"tracks":{"data":[{"id":8,"readable":true}]}}`
)

// stubLastTrack answers the request for the release's last track with body, in which TRACK_ID stands for its ID.
func stubLastTrack(fixture *platformtest.Fixture, release fakeplatform.Release, body string) {
	trackID := lo.LastOrEmpty(fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].Tracks).ID
	fixture.Stub("/track/"+trackID, strings.Replace(body, "TRACK_ID", trackID, 1))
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
	stubLastTrack(fixture, release, `{"id":TRACK_ID,"readable":false,"available_countries":["US"]}`)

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

func TestObserve_TrackWithAlternativeIsNoMiss(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	stubLastTrack(fixture, release, trackWithAlternative)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", release.UPC))

	assert.Equal(t, []model.Playability{model.Playable, model.PlayabilityUnknown}, platformtest.ListPlayabilities(edition))
}

func TestObserve_AlternativeDoesNotHideTakedownOfSingle(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	stubLastTrack(fixture, release, trackWithAlternative)

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", release.UPC))
}

func TestObserve_EditionSubstitutedOnProfileFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Stub("/album/"+fixture.Catalog.FindAlbumsByUPC(fixture.PublishRelease(1).UPC)[0].ID, substitutedAlbum)

	assert.NotNil(t, fixture.Scan(request).Failure)
}

func TestObserve_UnknownErrorCodeIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/album/upc:198710000011", `{"error":{"code":500}}`)

	platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", "198710000011"))
}

func TestObserve_UnreliableCountryListIsInconclusive(t *testing.T) {
	cases := map[string]string{
		"no list":                      `{"id":TRACK_ID,"readable":false}`,
		"empty list on readable track": `{"id":TRACK_ID,"readable":true,"available_countries":[]}`,
		"list of another track":        `{"id":1,"available_countries":["US"]}`,
	}
	for name, body := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			release := fixture.PublishRelease(1)
			stubLastTrack(fixture, release, body)

			platformtest.RequireInconclusive(t, fixture.LookUpUPC("DE", release.UPC))
		})
	}
}

func TestObserve_FailedTrackRequestIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioMarketBlock, release)
	stubLastTrack(fixture, release, `{"error":{"code":700}}`)

	platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", release.UPC))
}
