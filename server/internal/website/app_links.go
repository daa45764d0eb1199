package website

import "github.com/gin-gonic/gin"

// These handlers serve an email's links where no app intercepts them.

func (s *server) openAlertLink(c *gin.Context) error {
	if _, isSignedIn := findSession(c); isSignedIn {
		return redirectTo(c, alertsPath+"/"+c.Param("groupID"))
	}
	return s.renderPage(c, "general/open_alert", c.Param("groupID"))
}

func (s *server) openReleaseLink(c *gin.Context) error {
	if _, isSignedIn := findSession(c); isSignedIn {
		return redirectTo(c, getReleasePath(c.Param("releaseID")))
	}
	return s.renderPage(c, "general/open_release", c.Param("releaseID"))
}
