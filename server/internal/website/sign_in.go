package website

import (
	"errors"
	"math"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
)

const pendingSignInLifetime = time.Hour

// pendingSignIn is what the code page needs. A cookie carries it, which keeps the address out of URLs.
type pendingSignIn struct {
	Email    string
	IsSignUp bool
	NextPath string
}

func (pending pendingSignIn) getFlow() auth.Flow {
	if pending.IsSignUp {
		return auth.FlowSignUp
	}
	return auth.FlowWebsite
}

func (s *server) showSignIn(c *gin.Context) error {
	return s.renderForm(c, "auth/sign_in", nil, form{values: c.Request.URL.Query()})
}

func (s *server) showSignUp(c *gin.Context) error {
	return s.renderForm(c, "auth/sign_up", nil, form{values: c.Request.URL.Query()})
}

func (s *server) submitSignIn(c *gin.Context) error {
	return s.requestCode(c, "auth/sign_in", pendingSignIn{Email: getFormValue(c, "email"), NextPath: getFormValue(c, "next")})
}

func (s *server) submitSignUp(c *gin.Context) error {
	return s.requestCode(c, "auth/sign_up", pendingSignIn{Email: getFormValue(c, "email"), IsSignUp: true})
}

func (s *server) requestCode(c *gin.Context, pageName string, pending pendingSignIn) error {
	err := s.Auth.RequestCode(c.Request.Context(), pending.getFlow(), pending.Email, c.ClientIP())
	if err != nil {
		return s.renderSignInError(c, pageName, "email", pending, err)
	}
	s.storePendingSignIn(c, pending)
	return redirectTo(c, codePath)
}

func (s *server) showCodeForm(c *gin.Context, pending pendingSignIn) error {
	return s.renderPage(c, "auth/code", pending)
}

func (s *server) resendCode(c *gin.Context, pending pendingSignIn) error {
	if err := s.Auth.RequestCode(c.Request.Context(), pending.getFlow(), pending.Email, c.ClientIP()); err != nil {
		return s.renderSignInError(c, "auth/code", "code", pending, err)
	}
	s.setNotice(c, toneGreen, "We sent a new code.")
	return redirectTo(c, codePath)
}

func (s *server) verifyCode(c *gin.Context, pending pendingSignIn) error {
	code := strings.Join(strings.Fields(getFormValue(c, "code")), "")
	grant, err := s.Auth.VerifyCode(c.Request.Context(), pending.getFlow(), pending.Email, code)
	if err != nil {
		return s.renderSignInError(c, "auth/code", "code", pending, err)
	}
	s.deleteCookie(c, pendingSignInCookie)
	s.setCookie(c, sessionCookie, grant.Token, sessionCookieLifetime)
	return redirectTo(c, pending.NextPath)
}

func (s *server) storePendingSignIn(c *gin.Context, pending pendingSignIn) {
	values := url.Values{"email": {pending.Email}, "next": {pending.NextPath}}
	if pending.IsSignUp {
		values.Set("signUp", "true")
	}
	s.setCookie(c, pendingSignInCookie, values.Encode(), pendingSignInLifetime)
}

// handlePendingSignIn passes the cookie's sign-in to handler, or returns to the email form without one.
func (s *server) handlePendingSignIn(handler func(*gin.Context, pendingSignIn) error) gin.HandlerFunc {
	return s.handle(func(c *gin.Context) error {
		values, err := url.ParseQuery(s.getCookie(c, pendingSignInCookie))
		if err != nil || !values.Has("email") {
			return redirectTo(c, signInPath)
		}
		return handler(c, pendingSignIn{Email: values.Get("email"), IsSignUp: values.Has("signUp"), NextPath: sanitizeReturnPath(values.Get("next"))})
	})
}

func (s *server) renderSignInError(c *gin.Context, pageName, fieldName string, pending pendingSignIn, err error) error {
	message := describeSignInError(err, s.Now())
	if message == "" {
		return err
	}
	if errors.Is(err, auth.ErrMailUnavailable) {
		s.Log.ErrorContext(c.Request.Context(), "send sign-in code", "error", err)
	}
	return s.renderForm(c, pageName, pending, form{values: c.Request.PostForm, errors: map[string]string{fieldName: message}})
}

// describeSignInError returns "" for an error that the user cannot act on.
func describeSignInError(err error, now time.Time) string {
	var (
		invalidInput    *model.ValidationError
		wrongCode       *auth.WrongCodeError
		tooManyAttempts *auth.TooManyAttemptsError
		tooManyRequests *auth.TooManyRequestsError
	)
	switch {
	case errors.As(err, &invalidInput):
		return invalidInput.Message
	case errors.As(err, &wrongCode) && wrongCode.NextAllowedAt != nil:
		return "Code didn't match; try again in " + formatWait(wrongCode.NextAllowedAt.Sub(now)) + "."
	case errors.As(err, &wrongCode):
		return "Code didn't match; try again"
	case errors.As(err, &tooManyAttempts):
		return "Too many wrong codes. Try again in " + formatWait(tooManyAttempts.NextAllowedAt.Sub(now)) + "."
	case errors.As(err, &tooManyRequests):
		return "Too many codes were requested. Try again in " + formatWait(tooManyRequests.NextAllowedAt.Sub(now)) + "."
	case errors.Is(err, auth.ErrAccountNotFound):
		return "No account found. Check the address, or create an account below."
	case errors.Is(err, auth.ErrCodeExpired):
		return "That code has expired. Send a new one."
	case errors.Is(err, auth.ErrMailUnavailable):
		return "We couldn’t send the email. Try again in a moment."
	default:
		return ""
	}
}

func formatWait(wait time.Duration) string {
	if wait > time.Hour {
		return alerttext.FormatCount(int(math.Ceil(wait.Hours())), "hour")
	}
	return alerttext.FormatCount(max(1, int(math.Ceil(wait.Minutes()))), "minute")
}
