package website_test

import (
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/notify/notifytest"
	"stillspin.app/server/internal/store/storetest"
	"stillspin.app/server/internal/triage"
	"stillspin.app/server/internal/website"
)

const (
	publicURL = "https://stillspin.example"
	secret    = "0123456789abcdef0123456789abcdef"
)

// fixture is the website with a browser that is signed in to the catalog fixture's account.
type fixture struct {
	*catalogtest.Fixture
	browser
	auth       *auth.Service
	accounts   *accounts.Service
	triage     *triage.Service
	imports    *catalogimport.Service
	inbox      *fakemail.Inbox
	artistPath string
}

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	storetest.RunTests(m)
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	mailer, inbox := notifytest.NewMailer(t)
	f := &fixture{Fixture: catalogtest.NewFixture(t), inbox: inbox}
	f.artistPath = "/web/artists/" + f.Artist.ID
	f.auth = lo.Must(auth.NewService(
		auth.Config{Secret: secret, PublicURL: publicURL, ClientRequestLimit: 50},
		auth.Dependencies{Store: f.Store, Mailer: mailer, Events: f.Events, Now: f.Now},
	))
	f.accounts = accounts.NewService(f.Store, f.Events, f.Covers, f.Now)
	f.triage = triage.NewService(f.Store, f.Events, f.Now)
	f.imports = catalogimport.NewService(catalogimport.Dependencies{
		Store: f.Store, Clients: f.Clients, Covers: f.Covers, Catalog: f.Catalog, Now: f.Now, Log: f.Log,
	})
	engine := gin.New()
	website.Register(engine, website.Config{PublicURL: publicURL, Secret: []byte(secret), SupportEmail: "help@stillspin.example"}, website.Dependencies{
		Store: f.Store, Auth: f.auth, Accounts: f.accounts, Triage: f.triage,
		Catalog: f.Catalog, Imports: f.imports, Covers: f.Covers, Now: f.Now, Log: f.Log,
	})
	f.browser = browser{handler: engine, cookies: lo.Must(cookiejar.New(nil))}
	f.openPage(t, f.createAppLink(t, f.Account, model.WebPagePlan))
	return f
}

func (f *fixture) createAppLink(t *testing.T, account model.Account, target model.WebPage) string {
	t.Helper()
	link, err := f.auth.CreateWebLink(t.Context(), storetest.CreateSession(t, f.Store, account.ID), target, "")
	require.NoError(t, err)
	return link
}

func (f *fixture) signOut(t *testing.T) {
	t.Helper()
	f.postValues(t, "/web/sign-out", nil)
}

// completeSignIn submits the email form on emailPage and then the emailed code.
func (f *fixture) completeSignIn(t *testing.T, emailPage page, email string) page {
	t.Helper()
	f.submitForm(t, emailPage, "Email me a code", url.Values{"email": {email}})
	return f.postValues(t, "/web/code", url.Values{"code": {f.inbox.GetNewestCode(email)}})
}

func (f *fixture) getAccount(t *testing.T) model.Account {
	t.Helper()
	return lo.Must(f.Store.GetAccount(t.Context(), f.Account.ID))
}

func (f *fixture) cancelPlan(t *testing.T) {
	t.Helper()
	require.NoError(t, f.accounts.SetPlan(t.Context(), catalogtest.Email, "Artist", model.PlanCanceled))
}

// finishProgress runs the import worker and loads the progress page again.
func (f *fixture) finishProgress(t *testing.T, progress page) page {
	t.Helper()
	require.Equal(t, http.StatusOK, progress.status, progress.getText("[role=alert]"))
	require.NoError(t, f.imports.ProcessDueImports(t.Context()))
	return f.openPage(t, progress.path)
}

func (f *fixture) previewUPCs(t *testing.T, upcs string) page {
	t.Helper()
	return f.finishProgress(t, f.submitForm(t, f.openPage(t, f.artistPath+"/import/upcs"), "Find releases", url.Values{"upcs": {upcs}}))
}

// raiseTakedown takes "Release 1" down on Deezer.
func (f *fixture) raiseTakedown(t *testing.T) model.AlertGroup {
	t.Helper()
	return f.RaiseAlert(t, fakeplatform.ScenarioTakedown, model.PlatformDeezer, f.CreateRelease(t, f.PublishRelease(1, 1)).UPC)
}
