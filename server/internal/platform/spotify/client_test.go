package spotify_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	upc             = model.UPC("198710000011")
	playableTrack   = `{"id":"own","name":"Tide","is_playable":true}`
	unplayableTrack = `{"id":"own","name":"Tide","is_playable":false,"restrictions":{"reason":"market"}}`
	relinkedTrack   = `{"id":"substitute","name":"Ebb","is_playable":true,"linked_from":{"id":"original"}}`
)

func formatAlbum(name, tracks string) string {
	return fmt.Sprintf(`{"id":"a1","name":%q,"release_date":"0000","external_ids":{"ean":"0%s"},"tracks":{"items":[%s]}}`, name, upc, tracks)
}

// newSearchFixture makes the search for upc lead to albumBody.
func newSearchFixture(t *testing.T, albumBody string) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v1/search", `{"albums":{"total":0,"items":[{"id":"a1"}]}}`)
	fixture.Stub("/v1/albums/a1", albumBody)
	return fixture
}

func TestObserve_FindsUPCStoredWithAnyLength(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	foundLengths := map[int]bool{}

	for _, release := range fixture.PublishReleases(9, 1) {
		platformtest.RequireFound(t, fixture.LookUpUPC("US", release.UPC))
		foundLengths[len(fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].FormatDeliveredUPC())] = true
	}

	assert.Equal(t, map[int]bool{12: true, 13: true, 14: true}, foundLengths)
}

func TestObserve_ConcludesFromAlbumResponse(t *testing.T) {
	cases := map[string]struct {
		body     string
		expected model.Outcome
	}{
		"all tracks relinked":           {formatAlbum("Tide", relinkedTrack), model.OutcomeAbsent},
		"relinked or unplayable only":   {formatAlbum("Tide", unplayableTrack+","+relinkedTrack), model.OutcomeAbsent},
		"empty name":                    {formatAlbum("", playableTrack), model.OutcomeAbsent},
		"another UPC":                   {`{"id":"a1","name":"Tide","external_ids":{"upc":"111"},"tracks":{"items":[` + playableTrack + `]}}`, model.OutcomeAbsent},
		"no UPC":                        {`{"id":"a1","name":"Tide","tracks":{"items":[` + playableTrack + `]}}`, model.OutcomeInconclusive},
		"no is_playable":                {formatAlbum("Tide", `{"id":"own","name":"Tide"}`), model.OutcomeInconclusive},
		"empty name and no UPC":         {`{"id":"a1","name":""}`, model.OutcomeAbsent},
		"one track without is_playable": {formatAlbum("Tide", unplayableTrack+`,{"id":"other"}`), model.OutcomeInconclusive},
		"no tracks":                     {formatAlbum("Tide", ""), model.OutcomeInconclusive},
		"empty object":                  {`{}`, model.OutcomeInconclusive},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			lookup := newSearchFixture(t, testCase.body).LookUpUPC("US", upc)

			assert.Equal(t, testCase.expected, lookup.Outcome)
		})
	}
}

func TestObserve_RelinkedTrackOfLiveAlbumIsNoMiss(t *testing.T) {
	fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack+","+relinkedTrack))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", upc))

	assert.Equal(t, []model.Playability{model.Playable, model.PlayabilityUnknown}, platformtest.ListPlayabilities(edition))
	assert.Equal(t, "original", edition.Tracks[1].ID)
}

func TestObserve_DetectsRelinkingWithoutLinkedFrom(t *testing.T) {
	fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack))
	fixture.Stub("/v1/tracks", `{"tracks":[{"id":"own","album":{"id":"another-album"}}]}`)

	platformtest.RequireAbsent(t, fixture.LookUpUPC("US", upc))
}

func TestObserve_IgnoresPlaceholderDate(t *testing.T) {
	fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack))

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", upc))

	assert.Empty(t, edition.Date)
}

func TestObserve_ReportsLongSingleAsEP(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", fixture.PublishRelease(4).UPC))

	assert.Equal(t, model.ReleaseEP, edition.Type)
}

func TestObserve_ShortBatchIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Stub("/v1/albums", `{"albums":[]}`)

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonInvalidResponse, failure.Reason)
}

func TestObserve_MissingTrackPageIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(51)
	albumID := fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].ID
	fixture.StubStatus("/v1/albums/"+albumID+"/tracks", http.StatusNotFound, `{"error":{"status":404}}`)

	platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", release.UPC))
}

func TestObserve_SearchContinuesPastWithdrawnAlbum(t *testing.T) {
	fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack))
	fixture.Stub("/v1/search?q=upc:"+string(upc), `{"albums":{"items":[{"id":"withdrawn"}]}}`)
	fixture.Stub("/v1/albums/withdrawn", formatAlbum("Tide", unplayableTrack))

	platformtest.RequireFound(t, fixture.LookUpUPC("US", upc))
}

func TestObserve_ShortTrackBatchIsInconclusive(t *testing.T) {
	fixture := newSearchFixture(t, formatAlbum("Tide", playableTrack))
	fixture.Stub("/v1/tracks", `{"tracks":[]}`)

	platformtest.RequireInconclusive(t, fixture.LookUpUPC("US", upc))
}
