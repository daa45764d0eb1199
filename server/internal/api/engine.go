package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/api/contract"
)

// NewEngine returns the router that the API and the website share. It reads a
// forwarded client address only from trustedProxies.
func NewEngine(log *slog.Logger, trustedProxies []string) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	// Without the fallback, a handler's context is not canceled when the client disconnects.
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %q: %w", trustedProxies, err)
	}
	engine.Use(logRequests(log), recoverPanics())
	engine.NoRoute(func(c *gin.Context) {
		c.JSON(http.StatusNotFound, contract.ErrorBody{Code: contract.ErrorCodeNotFound, Message: "no such route"})
	})
	return engine, nil
}

// logRequests logs a request's route pattern. Paths, queries, headers and bodies can
// hold tokens, codes or addresses, and are left out.
func logRequests(log *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		// A client that disconnects fails its own request, which is no fault of the server.
		if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		log.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics gives Gin no writer, because its own report includes cookies and the query.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		_ = c.Error(fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		c.AbortWithStatusJSON(http.StatusInternalServerError, internalErrorBody)
	})
}
