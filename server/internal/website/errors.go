package website

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

var (
	errCrossOrigin      = errors.New("cross-origin request")
	errMalformedRequest = errors.New("malformed request")
	errInvalidToken     = errors.New("invalid unsubscribe token")
)

var homeLink = navigationLink{Label: "Go to your workspace", Path: homePath}

// errorView is the page for one expected cause of failure.
type errorView struct {
	cause  error
	status int
	Title  string
	Text   string
	Link   navigationLink
}

// serverErrorView offers to repeat a failed request, so that the values typed into a form are not lost.
type serverErrorView struct {
	Path     string
	IsWrite  bool
	IsUpload bool
	Values   url.Values
}

var errorViews = []errorView{
	{model.ErrNotFound, http.StatusNotFound, "We can’t find that page", "It may have been removed, or it belongs to another account.", homeLink},
	{store.ErrInvalidCursor, http.StatusBadRequest, "We can’t find that page", store.ErrInvalidCursor.Message, homeLink},
	{model.ErrInvalidState, http.StatusConflict, "That’s no longer possible", "The page was out of date. Nothing was changed.", homeLink},
	{errCrossOrigin, http.StatusForbidden, "We blocked that request", "It came from another website. Nothing was changed.", homeLink},
	{errMalformedRequest, http.StatusBadRequest, "We couldn’t read that request", "Nothing was changed. Go back and try again.", homeLink},
	{errInvalidToken, http.StatusBadRequest, "That link doesn’t work", "Nothing was changed. You can turn off email alerts in the app, under Settings.", homeLink},
	{
		model.ErrReadOnly, http.StatusForbidden, "You need an active plan for that", "Nothing was changed.",
		navigationLink{Label: "See your plan", Path: planPath},
	},
}

// handle adapts a handler or middleware that returns an error, and shows that error's page.
func (s *server) handle(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		cause := handler(c)
		if cause == nil {
			return
		}
		c.Abort()
		if err := s.renderError(c, cause); err != nil {
			s.Log.ErrorContext(c.Request.Context(), "render error page", "error", err)
			c.Status(http.StatusInternalServerError)
		}
	}
}

func (s *server) renderError(c *gin.Context, cause error) error {
	for _, view := range errorViews {
		if errors.Is(cause, view.cause) {
			return s.renderWithStatus(c, view.status, "general/error", view, form{})
		}
	}
	if ctx := c.Request.Context(); ctx.Err() == nil {
		s.Log.ErrorContext(ctx, "handle page request", "route", c.FullPath(), "error", cause)
	}
	view := serverErrorView{
		Path:     c.Request.URL.RequestURI(),
		IsWrite:  c.Request.Method == http.MethodPost,
		IsUpload: c.ContentType() == gin.MIMEMultipartPOSTForm,
		Values:   c.Request.PostForm,
	}
	return s.renderWithStatus(c, http.StatusInternalServerError, "general/server_error", view, form{})
}
