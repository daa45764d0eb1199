package website_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestReleases_NameWhereTheyAreMissing(t *testing.T) {
	f := newFixture(t)
	f.raiseTakedown(t)

	assert.Contains(t, f.openPage(t, "/web/releases").getText("main li"), "Live on 2 of 3 · missing on Deezer")
}

func TestReleases_NameWhereATrackDoesNotPlay(t *testing.T) {
	f := newFixture(t)
	release := f.CreateRelease(t, f.PublishRelease(1, 2))
	f.RaiseAlert(t, fakeplatform.ScenarioTrackUnplayable, model.PlatformDeezer, release.UPC)

	assert.Contains(t, f.openPage(t, "/web/releases").getText("main li"), "Live on 3 of 3 · not every track plays on Deezer")
}

func TestReleases_NameAPlatformWithoutACurrentResult(t *testing.T) {
	for scenario, expectedText := range map[fakeplatform.Scenario]string{
		fakeplatform.ScenarioOutage:   "Live on 3 of 3 · couldn’t check Deezer",
		fakeplatform.ScenarioTakedown: "Live on 2 of 3 · checking Deezer again",
	} {
		t.Run(string(scenario), func(t *testing.T) {
			f := newFixture(t)
			release := f.CreateRelease(t, f.PublishRelease(1, 1))
			f.RunCheck(t)
			require.NoError(t, f.Platforms.Apply(scenario, model.PlatformDeezer, release.UPC))
			f.RunCheck(t)

			assert.Contains(t, f.openPage(t, "/web/releases").getText("main li"), expectedText)
		})
	}
}

func TestReleases_SearchTitlesAndCodes(t *testing.T) {
	f := newFixture(t)
	f.CreateRelease(t, f.PublishRelease(1, 1))
	second := f.CreateRelease(t, f.PublishRelease(2, 1))
	storetest.CreateRelease(t, f.Store, storetest.CreateArtist(t, f.Store, f.Account.ID, "Other").ID, "Song 2.1", 1)
	tests := map[string]string{
		"RELEASE 1":        "Release 1",
		"song 2.1":         "Release 2",
		string(second.UPC): "Release 2",
		"qz-g00-00-01001":  "Release 1",
		"%":                "",
	}
	for query, expected := range tests {
		t.Run(query, func(t *testing.T) {
			assert.Equal(t, expected, f.openPage(t, f.artistPath+"/releases?q="+url.QueryEscape(query)).getText(".row-title"))
		})
	}
}

func TestReleases_NextPageKeepsTheSearch(t *testing.T) {
	f := newFixture(t)
	storetest.CreateRelease(t, f.Store, f.Artist.ID, "Other", 1)
	for index := range 26 {
		storetest.CreateRelease(t, f.Store, f.Artist.ID, fmt.Sprintf("Tide %d", index), 1)
	}

	secondPage := f.openPage(t, f.openPage(t, f.artistPath+"/releases?q=tide").getAttribute("a[rel=next]", "href"))

	assert.Equal(t, []string{"Tide 0"}, secondPage.listTexts(".row-title"))
}

func TestReleaseForm_AddsReleaseWithAnExtraTrack(t *testing.T) {
	f := newFixture(t)
	values := url.Values{"title": {"Next"}, "upc": {"036000291452"}, "originalDate": {"2027-03-01"}, "track-title-1": {"One"}}
	twoTrackForm := f.submitForm(t, f.openPage(t, f.artistPath+"/releases/new"), "Add a track", values)

	f.submitForm(t, twoTrackForm, "Add release", url.Values{"track-title-2": {"Two"}, "track-isrc-2": {"us-abc-26-00002"}})

	assert.Equal(t, []model.Recording{{Title: "One"}, {Title: "Two", ISRC: "USABC2600002"}}, f.ListReleases(t)[0].Recordings())
}

func TestReleaseForm_SavesCorrection(t *testing.T) {
	f := newFixture(t)
	release := f.CreateRelease(t, f.PublishRelease(1, 2))

	f.submitForm(t, f.openPage(t, "/web/releases/"+release.ID), "Save changes", url.Values{"title": {"Low Tide"}})

	assert.Equal(t, []string{"Low Tide"}, f.ListReleaseTitles(t))
	assert.Equal(t, release.Tracks, f.ListReleases(t)[0].Tracks)
}

func TestReleaseForm_ShowsEveryErrorBesideItsField(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, f.artistPath+"/releases/new"), "Add release", url.Values{"upc": {"123"}})

	assert.Equal(t, []string{"Enter the title.", "A UPC has 12 or 13 digits."}, result.listTexts("#title-error, #upc-error"))
	assert.Equal(t, "123", result.getAttribute("#upc[aria-invalid]", "value"))
}

func TestRelease_IsRemovedAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	release := f.CreateRelease(t, f.PublishRelease(1, 1))

	f.submitForm(t, f.openPage(t, "/web/releases/"+release.ID+"/remove"), "Remove release", nil)

	assert.Empty(t, f.ListReleases(t))
}
