package website

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	sessionCookie       = "session"
	pendingSignInCookie = "sign_in"
	noticeCookie        = "notice"

	noticeLifetime = time.Minute
)

// notice is a message for the next page that the browser loads.
type notice struct {
	Tone tone
	Text string
}

func (s *server) setCookie(c *gin.Context, name, value string, lifetime time.Duration) {
	// Strict would drop the session when a link in an email is opened.
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(s.getCookieName(name), value, int(lifetime.Seconds()), "/", "", s.isHTTPS(), true)
}

// getCookie returns "" for an absent cookie.
func (s *server) getCookie(c *gin.Context, name string) string {
	value, _ := c.Cookie(s.getCookieName(name))
	return value
}

func (s *server) deleteCookie(c *gin.Context, name string) {
	s.setCookie(c, name, "", -time.Second)
}

// getCookieName adds the prefix with which browsers refuse the cookie from a sibling domain.
func (s *server) getCookieName(name string) string {
	if s.isHTTPS() {
		return "__Host-stillspin_" + name
	}
	return "stillspin_" + name
}

func (s *server) isHTTPS() bool {
	return strings.HasPrefix(s.config.PublicURL, "https://")
}

func (s *server) setNotice(c *gin.Context, noticeTone tone, text string) {
	s.setCookie(c, noticeCookie, string(noticeTone)+":"+text, noticeLifetime)
}

func (s *server) takeNotice(c *gin.Context) *notice {
	noticeTone, text, isSet := strings.Cut(s.getCookie(c, noticeCookie), ":")
	if !isSet {
		return nil
	}
	s.deleteCookie(c, noticeCookie)
	return &notice{Tone: tone(noticeTone), Text: text}
}
