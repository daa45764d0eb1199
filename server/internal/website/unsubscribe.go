package website

import (
	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/notify"
)

type unsubscribeView struct {
	Token  string
	IsDone bool
}

// showUnsubscribe changes nothing, because mail scanners open every link.
func (s *server) showUnsubscribe(c *gin.Context) error {
	if _, err := notify.ParseUnsubscribeToken(s.config.Secret, c.Query("token")); err != nil {
		return errInvalidToken
	}
	return s.renderPage(c, "general/unsubscribe", unsubscribeView{Token: c.Query("token")})
}

// submitUnsubscribe also serves the one-click request of RFC 8058, which must not be redirected.
func (s *server) submitUnsubscribe(c *gin.Context) error {
	accountID, err := notify.ParseUnsubscribeToken(s.config.Secret, c.Query("token"))
	if err != nil {
		return errInvalidToken
	}
	if _, err := s.Accounts.UpdatePrefs(c.Request.Context(), accountID, model.PrefsUpdate{EmailAlerts: new(false)}); err != nil {
		return err
	}
	return s.renderPage(c, "general/unsubscribe", unsubscribeView{IsDone: true})
}
