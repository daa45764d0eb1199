package website

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"stillspin.app/server/internal/model"
)

const (
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' data:; " +
		"form-action 'self'; base-uri 'none'"
	// maxFormBytes fits the preview form of the largest import.
	maxFormBytes = 1 << 20
)

var crossOriginProtection = http.NewCrossOriginProtection()

func (s *server) setSecurityHeaders(c *gin.Context) {
	frameAncestors := cmp.Or(strings.Join(s.config.FrameOrigins, " "), "'none'")
	c.Header("Content-Security-Policy", contentSecurityPolicy+"; frame-ancestors "+frameAncestors)
	c.Header("X-Content-Type-Options", "nosniff")
	// Some URLs contain a token.
	c.Header("Referrer-Policy", "same-origin")
	c.Header("Cache-Control", "no-store")
}

// rejectCrossOriginWrite admits requests that no browser sent, such as a mail provider's one-click unsubscribe.
func rejectCrossOriginWrite(c *gin.Context) error {
	if err := crossOriginProtection.Check(c.Request); err != nil {
		return fmt.Errorf("%w: %w", errCrossOrigin, err)
	}
	return nil
}

// parseForm reads the query and a URL-encoded body. It leaves a multipart body to its
// handler, because parsing one here would write the upload to a temporary file.
func parseForm(c *gin.Context) error {
	if c.ContentType() != gin.MIMEMultipartPOSTForm {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	}
	if err := c.Request.ParseForm(); err != nil {
		return fmt.Errorf("%w: %w", errMalformedRequest, err)
	}
	for _, values := range c.Request.Form {
		// PostgreSQL rejects such text.
		if text := strings.Join(values, " "); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return errMalformedRequest
		}
	}
	return nil
}

func validatePathIDs(c *gin.Context) error {
	for _, parameter := range c.Params {
		if strings.HasSuffix(parameter.Key, "ID") && !isID(parameter.Value) {
			return model.ErrNotFound
		}
	}
	return nil
}

func isID(text string) bool {
	id, err := uuid.Parse(text)
	return err == nil && id.String() == text
}
