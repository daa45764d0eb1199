package covers

import (
	"errors"
	"log/slog"
	"net/http"
	"regexp"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

// unknownContentLength makes Gin omit the Content-Length header.
const unknownContentLength = -1

// keyPattern excludes the other objects of a shared bucket.
var keyPattern = regexp.MustCompile(`^[0-9a-f-]{36}/[A-Z2-7]{26}$`)

// RegisterRoutes serves the paths that model.GetCoverPath returns. They need no
// session, because a key cannot be guessed.
func (bucket *Bucket) RegisterRoutes(router gin.IRouter, log *slog.Logger) {
	router.GET("/covers/:accountID/:name", func(c *gin.Context) {
		key := c.Param("accountID") + "/" + c.Param("name")
		if !keyPattern.MatchString(key) {
			c.Status(http.StatusNotFound)
			return
		}
		object, err := bucket.storage.GetObject(c.Request.Context(), &s3.GetObjectInput{Bucket: bucket.name, Key: &key})
		if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
			c.Status(http.StatusNotFound)
			return
		}
		if err != nil {
			log.WarnContext(c.Request.Context(), "get cover", "error", err)
			c.Status(http.StatusBadGateway)
			return
		}
		defer object.Body.Close()
		// A key is never reused, so its content never changes.
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
		c.Header("X-Content-Type-Options", "nosniff")
		contentLength := lo.FromPtrOr(object.ContentLength, unknownContentLength)
		c.DataFromReader(http.StatusOK, contentLength, aws.ToString(object.ContentType), object.Body, nil)
	})
}
