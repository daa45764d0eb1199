package website

import (
	"errors"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
)

const (
	sessionKey = "session"
	// sessionCookieLifetime outlasts the session, whose idle timeout the server enforces.
	sessionCookieLifetime = 365 * 24 * time.Hour
)

// returnPathPattern admits only this website's own paths, which rules out an open redirect.
var returnPathPattern = regexp.MustCompile(`^/web/[\w/-]*(\?[\w=&%+-]*)?$`)

// loadSession attaches the cookie's session to the request, if it has a valid one.
func (s *server) loadSession(c *gin.Context) error {
	session, err := s.Auth.Authenticate(c.Request.Context(), auth.AudienceWebsite, s.getCookie(c, sessionCookie))
	if errors.Is(err, auth.ErrUnauthorized) {
		return nil
	}
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	return nil
}

func findSession(c *gin.Context) (model.Session, bool) {
	session, isSignedIn := c.Value(sessionKey).(model.Session)
	return session, isSignedIn
}

// getAccount is for handlers behind requireSession.
func getAccount(c *gin.Context) model.Account {
	return c.MustGet(sessionKey).(model.Session).Account
}

func (s *server) requireSession(c *gin.Context) error {
	if _, isSignedIn := findSession(c); isSignedIn {
		return nil
	}
	if c.Request.Method == http.MethodPost {
		s.setNotice(c, toneAmber, "You were signed out, so nothing was changed. Sign in to continue.")
		return redirectTo(c, signInPath)
	}
	return redirectTo(c, signInPath+"?next="+url.QueryEscape(c.Request.URL.RequestURI()))
}

func redirectPendingDeletion(c *gin.Context) error {
	if getAccount(c).DeletionRequestedAt != nil {
		return redirectTo(c, planPath)
	}
	return nil
}

func (s *server) requireWritablePlan(c *gin.Context) error {
	if getAccount(c).IsReadOnly(s.Now()) {
		return model.ErrReadOnly
	}
	return nil
}

// enterFromApp redeems the single-use token in a link that the app opened.
func (s *server) enterFromApp(c *gin.Context) error {
	grant, err := s.Auth.RedeemWebLink(c.Request.Context(), c.Query("token"))
	if errors.Is(err, auth.ErrUnauthorized) {
		s.setNotice(c, toneAmber, "That link has expired. Open it again from the app, or sign in here.")
		return redirectTo(c, signInPath)
	}
	if err != nil {
		return err
	}
	account, err := s.Store.GetAccount(c.Request.Context(), grant.AccountID)
	if err != nil {
		return err
	}
	s.setCookie(c, sessionCookie, grant.Token, sessionCookieLifetime)
	return s.redirectToPage(c, account, model.WebPage(c.Query("page")))
}

func (s *server) signOut(c *gin.Context) error {
	session, _ := findSession(c)
	if err := s.Auth.SignOut(c.Request.Context(), session); err != nil {
		return err
	}
	s.deleteCookie(c, sessionCookie)
	s.setNotice(c, toneGreen, "You’re signed out.")
	return redirectTo(c, signInPath)
}

func sanitizeReturnPath(text string) string {
	if !returnPathPattern.MatchString(text) {
		return homePath
	}
	return text
}
