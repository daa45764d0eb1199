package website_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAppLink_LeadsSignedInUserToTheAlert(t *testing.T) {
	f := newFixture(t)
	group := f.raiseTakedown(t)

	assert.Equal(t, "Release 1 is gone from Deezer", f.openPage(t, "/open/alert-groups/"+group.ID).getText("h1"))
}

func TestAppLink_LeadsSignedInUserToTheRelease(t *testing.T) {
	f := newFixture(t)
	release := f.CreateRelease(t, f.PublishRelease(1, 1))

	assert.Equal(t, "/web/releases/"+release.ID, f.openPage(t, "/open/releases/"+release.ID).path)
}

func TestAppLink_OffersTheAppWithoutASession(t *testing.T) {
	const id = "01900000-0000-7000-8000-000000000001"
	f := newFixture(t)
	f.signOut(t)

	for _, target := range []string{"alert-groups/" + id, "releases/" + id} {
		assert.Equal(t, "stillspin://"+target, f.openPage(t, "/open/"+target).getAttribute(`a:contains("Open in the app")`, "href"))
	}
}
