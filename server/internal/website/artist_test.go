package website_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestArtists_ListThoseThatNeedAttentionFirst(t *testing.T) {
	f := newFixture(t)
	f.createArtistWithAlert(t, "Medium", model.SeverityMedium)
	f.createArtistWithAlert(t, "Urgent", model.SeverityHigh)
	paused := f.createArtistWithAlert(t, "Dormant", model.SeverityHigh)
	paused.MonitoringOn = false
	require.NoError(t, f.Store.UpdateArtistSettings(t.Context(), paused))

	list := f.openPage(t, "/web/artists")

	assert.Equal(t, []string{"Urgent", "Medium", "Harbor Lanterns", "Dormant"}, list.listTexts(".row-title"))
}

func TestArtists_SearchTheAccountsNames(t *testing.T) {
	f := newFixture(t)
	storetest.CreateArtist(t, f.Store, f.Account.ID, "Velvet Atlas")
	storetest.CreateArtist(t, f.Store, storetest.CreateAccount(t, f.Store, "other@example.com").ID, "Atlas Trio")

	for query, expected := range map[string]string{" ATLAS ": "Velvet Atlas", "%": ""} {
		assert.Equal(t, expected, f.openPage(t, "/web/artists?q="+url.QueryEscape(query)).getText(".row-title"), query)
	}
}

func TestArtists_NextPageContinuesTheSearchResults(t *testing.T) {
	f := newFixture(t)
	f.createArtistWithAlert(t, "Band Z", model.SeverityHigh)
	for index := range 25 {
		storetest.CreateArtist(t, f.Store, f.Account.ID, fmt.Sprintf("Band %02d", index))
	}

	secondPage := f.openPage(t, f.openPage(t, "/web/artists?q=band").getAttribute("a[rel=next]", "href"))

	assert.Equal(t, []string{"Band 24"}, secondPage.listTexts(".row-title"))
}

func TestArtists_SummaryStatesWhetherChecksRun(t *testing.T) {
	f := newFixture(t)
	storetest.CreateRelease(t, f.Store, f.Artist.ID, "First", 1)
	hourAgo := new(f.Now().Add(-time.Hour))
	tests := map[string]model.Artist{
		"Not checked yet · 1 release":                     {},
		"No open alerts · 1 release":                      {LastCheckAt: hourAgo},
		"No open alerts · checks are failing · 1 release": {LastCheckAt: hourAgo, HasCheckFailed: true},
		"No open alerts · checks are overdue · 1 release": {LastCheckAt: hourAgo, NextCheckAt: hourAgo},
	}
	for expected, schedule := range tests {
		t.Run(expected, func(t *testing.T) {
			schedule.ID = f.Artist.ID
			require.NoError(t, f.Store.UpdateArtistSchedule(t.Context(), schedule))

			assert.Equal(t, expected, f.openPage(t, "/web/artists").getText("main li .caption"))
		})
	}
}

func TestArtist_SavesNameAndDistributor(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, f.artistPath), "Save", url.Values{"name": {"The Lanterns"}, "distributorId": {"cdbaby"}})

	assert.Equal(t, []string{"The Lanterns", "CD Baby"}, result.listTexts("h1, option[selected]"))
}

func TestArtist_ListsAddedProfile(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, f.artistPath), "Add profile", url.Values{"link": {f.GetSpotifyLink(catalogtest.ArtistName)}})

	assert.Equal(t, "Harbor Lanterns", result.getText(`#profiles li:contains("Spotify") a[target]`))
}

func TestArtist_ProfileIsRemovedAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	artistPage := f.postValues(t, f.artistPath+"/profiles", url.Values{"link": {f.GetSpotifyLink(catalogtest.ArtistName)}})
	confirmation := f.openPage(t, artistPage.getAttribute(`a[aria-label="Remove Spotify profile Harbor Lanterns"]`, "href"))

	f.submitForm(t, confirmation, "Remove profile", nil)

	assert.Empty(t, f.ListSpotifyProfileNames(t))
}

func TestArtist_IsRemovedAfterConfirmation(t *testing.T) {
	f := newFixture(t)

	f.submitForm(t, f.openPage(t, f.artistPath+"/remove"), "Remove artist", nil)

	assert.Empty(t, lo.Must(f.Store.ListArtists(t.Context(), f.Account.ID)))
}

func (f *fixture) createArtistWithAlert(t *testing.T, name string, severity model.Severity) model.Artist {
	t.Helper()
	artist := storetest.CreateArtist(t, f.Store, f.Account.ID, name)
	alert := storetest.BuildTakedownAlert(storetest.CreateRelease(t, f.Store, artist.ID, "First", 1), model.PlatformDeezer, f.Now())
	alert.Severity = severity
	storetest.CreateAlerts(t, f.Store, f.Account.ID, alert)
	return artist
}
