package website_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestSignUp_LeadsToFourPendingSteps(t *testing.T) {
	f := newFixture(t)

	setup := f.completeSignIn(t, f.openPage(t, "/web/sign-up"), "new@example.com")

	assert.Equal(t, "Finish setup", setup.getText("h1"))
	assert.Len(t, setup.listTexts(`ol li:contains("Pending")`), 4)
}

func TestSignIn_UnknownEmailKeepsTypedText(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, "/web/sign-in"), "Email me a code", url.Values{"email": {"nobody@example.com"}})

	assert.Contains(t, result.getText("#email-error"), "No account found")
	assert.Equal(t, "nobody@example.com", result.getAttribute("#email", "value"))
}

func TestSignIn_UnknownEmailCarriesOverToSignUp(t *testing.T) {
	f := newFixture(t)
	rejection := f.postValues(t, "/web/sign-in", url.Values{"email": {"new+music@example.com"}})

	signUp := f.openPage(t, rejection.getAttribute(`a:contains("Create an account")`, "href"))

	assert.Equal(t, "new+music@example.com", signUp.getAttribute("#email", "value"))
}

func TestSignIn_ReportsWrongCode(t *testing.T) {
	f := newFixture(t)
	codePage := f.postValues(t, "/web/sign-in", url.Values{"email": {catalogtest.Email}})
	wrongCode := "000000"
	if f.inbox.GetNewestCode(catalogtest.Email) == "000000" {
		wrongCode = "111111"
	}

	result := f.submitForm(t, codePage, "Sign in", url.Values{"code": {wrongCode}})

	assert.Equal(t, "Code didn't match; try again", result.getText("#code-error"))
}

func TestSignIn_ReturnsToRequestedPage(t *testing.T) {
	f := newFixture(t)
	f.signOut(t)

	result := f.completeSignIn(t, f.openPage(t, "/web/alerts?state=resolved"), catalogtest.Email)

	assert.Equal(t, "/web/alerts?state=resolved", result.path)
}

func TestSignIn_IgnoresReturnAddressOutsideTheWebsite(t *testing.T) {
	f := newFixture(t)
	for _, next := range []string{"https://other.example/web/", "//other.example/web/", `/web/../\other.example`} {
		t.Run(next, func(t *testing.T) {
			result := f.completeSignIn(t, f.openPage(t, "/web/sign-in?next="+url.QueryEscape(next)), catalogtest.Email)

			assert.Equal(t, "/web/setup", result.path)
		})
	}
}

func TestSignOut_RevokesTheCookiesSession(t *testing.T) {
	f := newFixture(t)
	request := newRequest(t, http.MethodGet, "/web/plan", "")
	request.AddCookie(f.cookies.Cookies(request.URL)[0])

	f.signOut(t)

	assert.Equal(t, "/web/sign-in?next=%2Fweb%2Fplan", f.sendRequest(t, request).path)
}

func TestEnter_LeadsToPageOrToTheMissingSetupStep(t *testing.T) {
	f := newFixture(t)
	accountWithoutArtist := storetest.CreateAccount(t, f.Store, "trial@example.com")
	accountWithoutPlan := model.NewAccount("new@example.com")
	require.NoError(t, f.Store.CreateAccount(t.Context(), &accountWithoutPlan))
	tests := map[model.WebPage][]string{
		model.WebPageSetup:       {"Finish setup", "Finish setup", "Finish setup"},
		model.WebPagePlan:        {"Your plan", "Your plan", "Your plan"},
		model.WebPageArtists:     {"Artists", "Add an artist", "Your plan"},
		model.WebPageDistributor: {"Choose your distributor", "Add an artist", "Your plan"},
		model.WebPageProfiles:    {"Harbor Lanterns", "Add an artist", "Your plan"},
		model.WebPageImport:      {"Import releases", "Add an artist", "Your plan"},
		model.WebPageReleases:    {"Releases", "Add an artist", "Your plan"},
		model.WebPageAlerts:      {"Alerts", "Alerts", "Alerts"},
	}
	for target, expectedHeadings := range tests {
		t.Run(string(target), func(t *testing.T) {
			headings := lo.Map([]model.Account{f.Account, accountWithoutArtist, accountWithoutPlan}, func(account model.Account, _ int) string {
				return f.openPage(t, f.createAppLink(t, account, target)).getText("h1")
			})

			assert.Equal(t, expectedHeadings, headings)
		})
	}
}

func TestEnter_UsedLinkLeadsToSignIn(t *testing.T) {
	f := newFixture(t)
	link := f.createAppLink(t, f.Account, model.WebPagePlan)
	f.openPage(t, link)

	result := f.openPage(t, link)

	assert.Equal(t, "/web/sign-in", result.path)
	assert.Contains(t, result.getText("[role=status]"), "That link has expired.")
}
