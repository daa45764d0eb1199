package website

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

var (
	errCrossOrigin      = errors.New("cross-origin request")
	errMalformedRequest = errors.New("malformed request")
	errInvalidToken     = errors.New("invalid unsubscribe token")
)

var homeLink = navigationLink{Label: "Go to your workspace", Path: homePath}

// errorView is the page for one cause of failure.
type errorView struct {
	cause  error
	status int
	Title  string
	Text   string
	Link   navigationLink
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
		if err := handler(c); err != nil {
			c.Abort()
			s.renderError(c, err)
		}
	}
}

func (s *server) renderError(c *gin.Context, err error) {
	ctx := c.Request.Context()
	view, isExpected := lo.Find(errorViews, func(view errorView) bool { return errors.Is(err, view.cause) })
	if !isExpected {
		view = newInternalErrorView(c.Request.Method)
	}
	if !isExpected && ctx.Err() == nil {
		s.Log.ErrorContext(ctx, "handle page request", "route", c.FullPath(), "error", err)
	}
	if err := s.renderWithStatus(c, view.status, "general/error", view, form{}); err != nil {
		s.Log.ErrorContext(ctx, "render error page", "error", err)
		c.Status(http.StatusInternalServerError)
	}
}

func newInternalErrorView(method string) errorView {
	view := errorView{status: http.StatusInternalServerError, Title: "Something went wrong on our side", Link: homeLink}
	view.Text = "We couldn’t load this page. Try again in a moment."
	if method == http.MethodPost {
		view.Text = "We can’t tell whether your change was saved. Check it before you try again."
	}
	return view
}
