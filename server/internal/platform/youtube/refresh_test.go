package youtube_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_AppliesRegionRestrictionAndStatus(t *testing.T) {
	allCountries := `"US"` + strings.Repeat(`,"ZZ"`, 248)
	cases := []struct {
		name, restriction, status string
		expectedOutcome           model.Outcome
		expectedIsBlocked         bool
	}{
		{"empty blocked list", `{"blocked":[]}`, `{}`, model.OutcomeFound, false},
		{"blocked elsewhere", `{"blocked":["DE"]}`, `{}`, model.OutcomeFound, false},
		{"allowed in the market", `{"allowed":["US"]}`, `{}`, model.OutcomeFound, false},
		{"allowed elsewhere", `{"allowed":["DE"]}`, `{}`, model.OutcomeAbsent, true},
		{"empty allowed list", `{"allowed":[]}`, `{}`, model.OutcomeAbsent, false},
		{"blocked everywhere", `{"blocked":[` + allCountries + `]}`, `{}`, model.OutcomeAbsent, false},
		{"unlisted", `{}`, `{"privacyStatus":"unlisted"}`, model.OutcomeFound, false},
		{"private", `{}`, `{"privacyStatus":"private"}`, model.OutcomeAbsent, false},
		{"rejected", `{}`, `{"uploadStatus":"rejected"}`, model.OutcomeAbsent, false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub(videosPath, fmt.Sprintf(`{"items":[{"id":"video1","contentDetails":{"regionRestriction":%s},"status":%s}]}`, testCase.restriction, testCase.status))

			lookup := fixture.LookUp(newSingleRequest(fixture, "video1"))

			assert.Equal(t, testCase.expectedOutcome, lookup.Outcome)
			assert.Equal(t, testCase.expectedIsBlocked, lookup.IsBlockedInMarket)
		})
	}
}

func TestObserve_KeepsStoredTitleWhenDescriptionDoesNotParse(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(videosPath, `{"items":[{"id":"video1","contentDetails":{},"snippet":{"description":"Another format"}}]}`)

	edition := platformtest.RequireFound(t, fixture.LookUp(newSingleRequest(fixture, "video1")))

	assert.Equal(t, "Glass", edition.Title)
}

func TestObserve_UnexpectedVideoListIsInconclusive(t *testing.T) {
	for _, body := range []string{`null`, `[]`, `{"items":null}`, `{"items":[{}]}`, `{"items":[{"id":"video1"}]}`} {
		t.Run(body, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub(videosPath, body)

			platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "video1")))
		})
	}
}

func TestObserve_OmittedVideoIsInconclusiveWhileUploadsFail(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(uploadsPath, http.StatusServiceUnavailable, "")

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "video1")))

	assert.Equal(t, model.ReasonUnavailable, failure.Reason)
}

func TestObserve_OmittedTrackIsUnknownWhileUploadsFail(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	fixture.StubStatus(uploadsPath, http.StatusServiceUnavailable, "")

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, []model.Playability{model.Playable, model.PlayabilityUnknown}, platformtest.ListPlayabilities(edition))
}

func TestObserve_FollowsOneReplacedVideoUnderTheSameEditionID(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) { album.Tracks[0].ID = "replacement" })

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, request.Releases[0].StoredEdition.ID, edition.ID)
	assert.Equal(t, model.EditionTrack{ID: "replacement", Title: "Song 1.1", Playability: model.Playable}, edition.Tracks[0])
}

func TestObserve_AddsTrackThatArrivesAfterTheEdition(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(3)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioRestore, release)

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, 3, edition.TrackCount)
}

func TestObserve_MissingLaterUploadsPageIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(uploadsPath, `{"items":[],"nextPageToken":"2"}`)
	fixture.StubStatus(uploadsPath+"?pageToken=2", http.StatusNotFound, playlistNotFoundBody)

	platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "video1")))
}

func TestObserve_OmittedVideoIsInconclusiveWhileSearchFails(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)
	fixture.StubStatus(searchPath, http.StatusServiceUnavailable, "")

	platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "video1")))
}

func TestObserve_TrackOfAnotherDistributorIsNoReplacement(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	request := fixture.NewRepeatRequest(release)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, []model.Playability{model.Playable, model.Unplayable}, platformtest.ListPlayabilities(edition))
}
