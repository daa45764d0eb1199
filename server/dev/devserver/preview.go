package devserver

import (
	"regexp"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

const (
	eventsPath        = "/events"
	previewCookieName = "stillspin_preview_token"
)

// The preview's in-app browser is an iframe.
var previewFrameOrigins = []string{"http://localhost:*", "http://127.0.0.1:*"}

var loopbackOriginPattern = regexp.MustCompile(`^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$`)

// newLoopbackCORS admits a preview on any loopback port and answers other origins with 403.
func newLoopbackCORS() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowOriginFunc = loopbackOriginPattern.MatchString
	config.AddAllowHeaders("Authorization")
	config.AddExposeHeaders("Retry-After")
	return cors.New(config)
}

// adaptPreviewSocket makes the preview's WebSocket handshake look like the phone's.
// A browser always sends Origin and cannot set Authorization, so its token is in a cookie.
func adaptPreviewSocket(c *gin.Context) {
	if c.FullPath() != eventsPath || !loopbackOriginPattern.MatchString(c.GetHeader("Origin")) {
		return
	}
	c.Request.Header.Del("Origin")
	if token, err := c.Cookie(previewCookieName); err == nil {
		c.Request.Header.Set("Authorization", "Bearer "+token)
	}
}
