package website_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/store/storetest"
)

func TestSetup_EachStepLeadsToTheNext(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 1)
	f.completeSignIn(t, f.openPage(t, "/web/sign-up"), "new@example.com")

	current := f.submitForm(t, f.openPage(t, "/web/plan"), "Start free trial", nil)
	current = f.submitForm(t, current, "Add artist", url.Values{"name": {catalogtest.ArtistName}})
	current = f.submitForm(t, current, "Save and continue", url.Values{"distributorId": {"distrokid"}})
	current = f.finishProgress(t, f.submitForm(t, current, "Find releases", url.Values{"link": {f.GetSpotifyLink(catalogtest.ArtistName)}}))
	f.finishProgress(t, f.submitForm(t, current, "Import ticked releases", nil))

	assert.Equal(t, "You’re all set", f.openPage(t, "/web/setup").getText("h1"))
}

func TestSetup_IgnoresReleasesOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	otherArtist := storetest.CreateArtist(t, f.Store, storetest.CreateAccount(t, f.Store, "other@example.com").ID, "Other")
	storetest.CreateRelease(t, f.Store, otherArtist.ID, "First", 1)

	setup := f.openPage(t, "/web/setup")

	assert.Equal(t, []string{"Choose your distributor", "Import your releases"}, setup.listTexts(`li:contains("Pending") .row-title`))
}
