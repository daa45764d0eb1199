package website_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestSessionCookie_IsSecureAndHiddenFromScripts(t *testing.T) {
	f := newFixture(t)

	response := f.recordResponse(newRequest(t, http.MethodGet, f.createAppLink(t, f.Account, model.WebPagePlan), ""))

	assert.Regexp(t, `^__Host-stillspin_session=[^;]+; Path=/; Max-Age=\d+; HttpOnly; Secure; SameSite=Lax$`, response.Header().Get("Set-Cookie"))
}

func TestPages_HaveContentSecurityPolicy(t *testing.T) {
	policy := newFixture(t).openPage(t, "/web/plan").header.Get("Content-Security-Policy")

	assert.Equal(t, "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' data:; "+
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'", policy)
}

func TestWrite_FromAnotherOriginIsRefused(t *testing.T) {
	f := newFixture(t)
	request := newRequest(t, http.MethodPost, f.artistPath, "name=Changed")
	request.Header.Set("Sec-Fetch-Site", "same-site")

	assert.Equal(t, http.StatusForbidden, f.sendRequest(t, request).status)
	assert.Equal(t, "Harbor Lanterns", f.GetArtistSummary(t).Name)
}

func TestWrite_NeedsAnActivePlan(t *testing.T) {
	f := newFixture(t)
	paths := append(f.createResourcePaths(t), "/web/artists", f.artistPath+"/profiles", f.artistPath+"/profiles/remove")
	f.cancelPlan(t)

	for _, path := range paths {
		assert.Equal(t, http.StatusForbidden, f.postValues(t, path, nil).status, path)
	}
}

func TestResources_OfAnotherAccountAreNotFound(t *testing.T) {
	f := newFixture(t)
	paths := f.createResourcePaths(t)
	f.openPage(t, f.createAppLink(t, storetest.CreateAccount(t, f.Store, "other@example.com"), model.WebPagePlan))

	for _, path := range paths {
		assert.Equal(t, http.StatusNotFound, f.openPage(t, path).status, path)
		assert.Equal(t, http.StatusNotFound, f.postValues(t, path, url.Values{"action": {"resolved"}, "detectedUntil": {"2027-01-09T00:00:00Z"}}).status, path)
	}
}

func TestTitle_StaysTextOnEveryPage(t *testing.T) {
	const title = "=SUM(A1) \"quoted\" 'too'\n</title><mark>bold</mark> &amp;"
	f := newFixture(t)
	delivery := fakeplatform.GenerateRelease(catalogtest.ArtistName, 1, 1)
	delivery.Title, delivery.Tracks[0].Title = title, title
	f.Platforms.Publish(delivery, model.PlatformSpotify, model.PlatformDeezer)

	preview := f.previewUPCs(t, string(delivery.UPC))
	pages := []page{preview, f.finishProgress(t, f.submitForm(t, preview, "Import ticked releases", nil))}
	group := f.RaiseAlert(t, fakeplatform.ScenarioTakedown, model.PlatformDeezer, delivery.UPC)
	pages = append(pages, f.postValues(t, f.artistPath, url.Values{"name": {title}}))
	releasePath := "/web/releases/" + *group.FirstAlert.ReleaseID
	for _, path := range []string{
		"/web/setup", "/web/artists", "/web/distributor", "/web/import", f.artistPath + "/remove",
		"/web/releases", releasePath, releasePath + "/remove", "/web/alerts", "/web/alerts/" + group.ID,
	} {
		pages = append(pages, f.openPage(t, path))
	}

	for _, current := range pages {
		assert.Contains(t, current.getText("main"), `=SUM(A1) "quoted" 'too' </title><mark>bold</mark> &amp;`, current.path)
		assert.Empty(t, current.listTexts("mark"), current.path)
	}
}

// createResourcePaths returns the paths of the account's resources that take both GET and POST.
func (f *fixture) createResourcePaths(t *testing.T) []string {
	t.Helper()
	group := f.raiseTakedown(t)
	releasePath := "/web/releases/" + *group.FirstAlert.ReleaseID
	return []string{
		f.artistPath, f.artistPath + "/distributor", f.artistPath + "/remove", f.artistPath + "/import/upcs", f.artistPath + "/releases/new",
		releasePath, releasePath + "/remove", "/web/alerts/" + group.ID, f.previewUPCs(t, "036000291452").path,
	}
}
