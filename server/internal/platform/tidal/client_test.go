package tidal_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	upc               = model.UPC("198710000011")
	streamingRules    = `"countryCode":"US","subscription":["STREAM"]`
	noExtraAttributes = ""
)

// lookUpAlbum serves an album of one track and one video. The track inherits the album's rules.
func lookUpAlbum(t *testing.T, extraAttributes, rules string) model.Lookup {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub("/v2/albums", fmt.Sprintf(`{
		"data": [{
			"id": "1", "type": "albums",
			"attributes": {%s "title": "Tide", "barcodeId": %q, "numberOfItems": 2},
			"relationships": {
				"usageRules": {"data": {"id": "1", "type": "usageRules"}},
				"items": {"data": [{"id": "1", "type": "tracks"}, {"id": "2", "type": "videos"}]}
			}
		}],
		"included": [
			{"id": "1", "type": "usageRules", "attributes": {%s}},
			{"id": "2", "type": "usageRules", "attributes": {"countryCode": "US", "inherited": true}},
			{
				"id": "1", "type": "tracks",
				"attributes": {"title": "Alive", "version": "Live"},
				"relationships": {"usageRules": {"data": {"id": "2", "type": "usageRules"}}}
			}
		]
	}`, extraAttributes, upc, rules))
	return fixture.LookUpUPC("US", upc)
}

func TestObserve_ConcludesFromUsageRules(t *testing.T) {
	const availability = `"availability":["STREAM"],`
	cases := map[string]struct {
		attributes, rules string
		expected          model.Outcome
	}{
		"subscription stream":          {rules: streamingRules, expected: model.OutcomeFound},
		"free stream":                  {rules: `"countryCode":"US","free":["STREAM"]`, expected: model.OutcomeFound},
		"availability without rules":   {attributes: availability, expected: model.OutcomeFound},
		"download only":                {rules: `"countryCode":"US","paid":["DOWNLOAD"]`, expected: model.OutcomeAbsent},
		"rules override availability":  {attributes: availability, rules: `"countryCode":"US"`, expected: model.OutcomeAbsent},
		"not valid yet":                {rules: streamingRules + `,"validFrom":"2999-01-01T00:00:00Z"`, expected: model.OutcomeAbsent},
		"rules of another country":     {rules: `"countryCode":"DE","subscription":["STREAM"]`, expected: model.OutcomeInconclusive},
		"no rules and no availability": {expected: model.OutcomeInconclusive},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, lookUpAlbum(t, testCase.attributes, testCase.rules).Outcome)
		})
	}
}

func TestObserve_TrackCountExcludesVideos(t *testing.T) {
	edition := platformtest.RequireFound(t, lookUpAlbum(t, noExtraAttributes, streamingRules))

	assert.Equal(t, 1, edition.TrackCount)
}

func TestObserve_AppendsVersionToTitle(t *testing.T) {
	edition := platformtest.RequireFound(t, lookUpAlbum(t, noExtraAttributes, streamingRules))

	assert.Equal(t, "Alive (Live)", edition.Tracks[0].Title)
}

func TestObserve_ArtistOrderIsNoChange(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fakeplatform.GenerateRelease(platformtest.ArtistName, 1, 1)
	release.CoArtistNames = []string{"Ada Reef"}
	fixture.Platforms.Publish(release)
	request := fixture.NewRepeatRequest(release)
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) {
		album.Profiles[0], album.Profiles[1] = album.Profiles[1], album.Profiles[0]
	})

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, *request.Releases[0].StoredEdition, edition)
}

func TestObserve_ReportsProvider(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)

	edition := platformtest.RequireFound(t, fixture.LookUpUPC("US", fixture.PublishRelease(1).UPC))

	assert.Equal(t, "Harbor Digital", edition.Provider)
}

func TestObserve_FailedItemPageIsInconclusive(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(21))
	fixture.Platforms.SetFault(model.PlatformTidal, fakeplatform.FaultLaterPage)

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonUnavailable, failure.Reason)
}

func TestObserve_ScanDropsWithdrawnAlbumThatProfileStillLists(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	request := fixture.NewRequest()
	request.ScannedEditions = platformtest.IndexEditions(fixture.Scan(request))
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

	scan := fixture.Scan(request)

	assert.Nil(t, scan.Failure)
	assert.Empty(t, scan.Editions)
}

func TestObserve_TrackInheritsUsageRulesOfAlbum(t *testing.T) {
	edition := platformtest.RequireFound(t, lookUpAlbum(t, noExtraAttributes, streamingRules))

	assert.Equal(t, model.Playable, edition.Tracks[0].Playability)
}

func TestObserve_ConcludesFromItemsOfStreamableAlbum(t *testing.T) {
	cases := map[string]struct {
		relationships string
		expected      model.Outcome
	}{
		"every track withheld": {`{"items":{"data":[]}}`, model.OutcomeAbsent},
		"only a video left":    {`{"items":{"data":[{"id":"2","type":"videos"}]}}`, model.OutcomeAbsent},
		"no item list":         {`{}`, model.OutcomeInconclusive},
		"track not included":   {`{"items":{"data":[{"id":"1","type":"tracks"}]}}`, model.OutcomeInconclusive},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub("/v2/albums", fmt.Sprintf(
				`{"data":[{"id":"1","attributes":{"title":"Tide","barcodeId":%q,"availability":["STREAM"]},"relationships":%s}]}`,
				upc, testCase.relationships))

			assert.Equal(t, testCase.expected, fixture.LookUpUPC("US", upc).Outcome)
		})
	}
}
