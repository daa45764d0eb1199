// Package website serves the pages on which users create an account, manage their
// plan and artists, import releases and read alerts. Handlers only translate between
// forms and the services that the API also uses. Every page works without script.
package website

import (
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/catalogimport"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

// Config holds the operator's settings.
type Config struct {
	// PublicURL is the server's origin. With HTTPS, cookies are marked Secure.
	PublicURL string
	// Secret verifies the unsubscribe tokens in emails.
	Secret []byte
	// SupportEmail is whom users contact to renew or change a plan.
	SupportEmail string
	// FrameOrigins can show the pages in a frame. No origin can by default.
	FrameOrigins []string
}

// Dependencies are the services behind the pages.
type Dependencies struct {
	Store    *store.Store
	Auth     *auth.Service
	Accounts *accounts.Service
	Triage   *triage.Service
	Catalog  *catalog.Service
	Imports  *catalogimport.Service
	Covers   *covers.Bucket
	Now      func() time.Time
	Log      *slog.Logger
}

type server struct {
	Dependencies
	config Config
}

// Register mounts the website on "/", "/web/" and "/open/". The pages have their own
// router, so that an unknown path gets an HTML page instead of the API's JSON.
func Register(engine *gin.Engine, config Config, dependencies Dependencies) {
	s := &server{Dependencies: dependencies, config: config}
	router := gin.New()
	// Only the outer engine knows the trusted proxies.
	router.ForwardedByClientIP = false
	router.Use(s.setSecurityHeaders, s.handle(rejectCrossOriginWrite), s.handle(parseForm), s.handle(validatePathIDs))
	router.NoRoute(s.handle(s.loadSession), s.handle(func(*gin.Context) error { return model.ErrNotFound }))
	s.addPublicRoutes(router)
	s.addAccountRoutes(router.Group("/web", s.handle(s.loadSession), s.handle(s.requireSession)))

	forward := func(c *gin.Context) {
		c.Request.RemoteAddr = net.JoinHostPort(c.ClientIP(), "0")
		router.ServeHTTP(c.Writer, c.Request)
	}
	engine.GET("/", func(c *gin.Context) { c.Redirect(http.StatusFound, homePath) })
	engine.Match([]string{http.MethodGet, http.MethodPost}, "/web/*path", forward)
	engine.GET("/open/*path", forward)
}

func (s *server) addPublicRoutes(routes gin.IRoutes) {
	routes.GET("/web/static/:name", s.handle(serveAsset))
	routes.GET("/web/sign-in", s.handle(s.showSignIn))
	routes.POST("/web/sign-in", s.handle(s.submitSignIn))
	routes.GET("/web/sign-up", s.handle(s.showSignUp))
	routes.POST("/web/sign-up", s.handle(s.submitSignUp))
	routes.GET("/web/code", s.handlePendingSignIn(s.showCodeForm))
	routes.POST("/web/code", s.handlePendingSignIn(s.verifyCode))
	routes.POST("/web/code/resend", s.handlePendingSignIn(s.resendCode))
	routes.GET("/web/enter", s.handle(s.enterFromApp))
	routes.GET("/web/unsubscribe", s.handle(s.showUnsubscribe))
	routes.POST("/web/unsubscribe", s.handle(s.submitUnsubscribe))
	routes.GET("/web/catalog-template", downloadCatalogTemplate)
	routes.GET("/open/alert-groups/:groupID", s.handle(s.loadSession), s.handle(s.openAlertLink))
	routes.GET("/open/releases/:releaseID", s.handle(s.loadSession), s.handle(s.openReleaseLink))
}

func (s *server) addAccountRoutes(signedIn *gin.RouterGroup) {
	signedIn.POST("/sign-out", s.handle(s.signOut))
	signedIn.GET("/plan", s.handle(s.showPlan))
	signedIn.POST("/plan/deletion/cancel", s.handle(s.cancelDeletion))

	readable := signedIn.Group("", s.handle(redirectPendingDeletion))
	readable.GET("/", s.handle(s.showHome))
	readable.GET("/setup", s.handle(s.showSetup))
	readable.GET("/releases", s.newPageRedirect(model.WebPageReleases))
	readable.GET("/import", s.newPageRedirect(model.WebPageImport))
	readable.GET("/distributor", s.newPageRedirect(model.WebPageDistributor))
	readable.POST("/plan/trial", s.handle(s.startTrial))
	readable.GET("/plan/deletion", s.handle(s.showDeletionForm))
	readable.POST("/plan/deletion", s.handle(s.requestDeletion))
	readable.GET("/artists", s.handle(s.listArtists))
	readable.GET("/artists/:artistID", s.handleArtist(s.showArtist))
	readable.GET("/artists/:artistID/distributor", s.handleArtist(s.showDistributorForm))
	readable.GET("/artists/:artistID/remove", s.handleArtist(s.showArtistRemoval))
	readable.GET("/artists/:artistID/profiles/remove", s.handleArtist(s.showProfileRemoval))
	readable.GET("/artists/:artistID/import", s.handleArtist(s.showImportForm))
	readable.GET("/artists/:artistID/import/:method", s.handleArtist(s.showImportForm))
	readable.GET("/artists/:artistID/releases", s.handleArtist(s.listReleases))
	readable.GET("/artists/:artistID/releases/new", s.handleArtist(s.showNewReleaseForm))
	readable.GET("/imports/:importID", s.handleImport(s.showImport))
	readable.GET("/imports/:importID/covers/:itemID", s.handleImport(s.serveImportCover))
	readable.GET("/releases/:releaseID", s.handleRelease(s.showRelease))
	readable.GET("/releases/:releaseID/remove", s.handleRelease(s.showReleaseRemoval))
	readable.GET("/alerts", s.handle(s.listAlerts))
	readable.POST("/alerts/read", s.handle(s.markAlertsRead))
	readable.GET("/alerts/:groupID", s.handle(s.showAlertGroup))

	writable := readable.Group("", s.handle(s.requireWritablePlan))
	writable.POST("/artists", s.handle(s.createArtist))
	writable.POST("/artists/:artistID", s.handleArtist(s.updateArtist))
	writable.POST("/artists/:artistID/distributor", s.handleArtist(s.setDistributor))
	writable.POST("/artists/:artistID/remove", s.handleArtist(s.removeArtist))
	writable.POST("/artists/:artistID/profiles", s.handleArtist(s.addProfile))
	writable.POST("/artists/:artistID/profiles/remove", s.handleArtist(s.removeProfile))
	writable.POST("/artists/:artistID/import/:method", s.handleArtist(s.startImport))
	writable.POST("/artists/:artistID/releases/new", s.handleArtist(s.addRelease))
	writable.POST("/imports/:importID", s.handleImport(s.confirmImport))
	writable.POST("/imports/:importID/selection", s.handleImport(s.changeImportSelection))
	writable.POST("/imports/:importID/retry", s.handleImport(s.retryImport))
	writable.POST("/releases/:releaseID", s.handleRelease(s.correctRelease))
	writable.POST("/releases/:releaseID/remove", s.handleRelease(s.removeRelease))
	writable.POST("/alerts/:groupID", s.handle(s.closeAlertGroup))
}
