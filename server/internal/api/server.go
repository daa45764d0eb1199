// Package api serves the operations of openapi.yaml, with a file per resource.
// Handlers convert between the contract and the packages that hold the rules.
package api

import (
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/reports"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

const minCompressedByteCount = 1024

// loadSpec parses the embedded contract once per process.
var loadSpec = sync.OnceValues(contract.GetSpec)

// Dependencies are the collaborators of the handlers.
type Dependencies struct {
	Store    *store.Store
	Redis    redis.UniversalClient
	Auth     *auth.Service
	Accounts *accounts.Service
	Triage   *triage.Service
	Reports  *reports.Service
	Checks   *check.Service
	Moves    *moves.Service
	Hub      *events.Hub
	Clients  platform.Clients
	Now      func() time.Time
}

// server implements contract.StrictServerInterface.
type server struct {
	Dependencies
}

// Register mounts every operation and the app association files on an engine from NewEngine.
func Register(engine *gin.Engine, dependencies Dependencies) error {
	spec, err := loadSpec()
	if err != nil {
		return fmt.Errorf("load API contract: %w", err)
	}
	s := &server{dependencies}

	routes := engine.Group("",
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedByteCount), gzip.WithExcludedPaths([]string{"/events"})),
		// A panic must be recovered inside gzip, whose cleanup would otherwise send status 200.
		recoverPanics(),
		disableCaching,
		s.admitRequests(spec),
	)
	handler := contract.NewStrictHandlerWithOptions(s, []contract.StrictMiddlewareFunc{copyContext}, contract.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortInvalidRequest,
		HandlerErrorFunc:         s.abortWithError,
		ResponseErrorHandlerFunc: s.abortWithError,
	})
	contract.RegisterHandlersWithOptions(routes, handler, contract.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortInvalidRequest(c, err) },
	})

	engine.GET("/.well-known/apple-app-site-association", func(c *gin.Context) {
		c.JSON(http.StatusOK, s.Auth.BuildAppleAssociation())
	})
	engine.GET("/.well-known/assetlinks.json", func(c *gin.Context) {
		c.JSON(http.StatusOK, s.Auth.BuildAndroidAssociation())
	})
	return nil
}

func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

// copyContext gives a handler a copy of Gin's context. Gin reuses the original for
// another request while a database goroutine can still read it.
func copyContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
