package devserver

import (
	"context"
	"embed"
	"errors"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/dev/coverart"
	"stillspin.app/server/dev/seed"
	"stillspin.app/server/internal/model"
)

//go:embed console
var consoleFiles embed.FS

// errInvalidRequest marks an error that the request's body caused.
var errInvalidRequest = errors.New("invalid request")

func (server *server) newConsoleHandler() http.Handler {
	engine := gin.New()
	engine.Use(gin.Recovery(), newLoopbackCORS())
	engine.POST("/reset", respondWithJSON(server.handleReset))

	routes := engine.Group("", server.waitForReset)
	routes.GET("/addresses", func(c *gin.Context) { c.JSON(http.StatusOK, server.addresses) })
	routes.GET("/logins", func(c *gin.Context) { c.JSON(http.StatusOK, seed.Logins) })
	routes.GET("/mail", func(c *gin.Context) { c.JSON(http.StatusOK, server.fakes.inbox.ListMessages(c.Query("to"))) })
	routes.GET("/request-counts", func(c *gin.Context) { c.JSON(http.StatusOK, server.fakes.platforms.GetRequestCounts()) })
	routes.GET("/importable-artist", func(c *gin.Context) {
		c.JSON(http.StatusOK, seed.DescribeImportableArtist(server.fakes.platforms, server.addresses.Console))
	})
	routes.GET("/releases", respondWithJSON(server.handleReleaseList))
	routes.POST("/scenarios", respondWithJSON(server.handleScenario))
	routes.POST("/release-day", respondWithJSON(server.handleReleaseDay))
	routes.POST("/checks", respondWithJSON(server.handleCheck))

	files := http.FileServerFS(lo.Must(fs.Sub(consoleFiles, "console")))
	handler := http.NewServeMux()
	handler.Handle("GET /{$}", files)
	handler.Handle("GET /console.css", files)
	handler.Handle("GET /console.js", files)
	handler.HandleFunc(coverart.RoutePattern, coverart.ServeImage)
	handler.Handle("/", engine)
	return handler
}

// respondWithJSON answers 204 for a nil body, and errors in the API's {code, message} form.
func respondWithJSON(handle func(*gin.Context) (body any, err error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		body, err := handle(c)
		switch {
		case errors.Is(err, errInvalidRequest):
			c.JSON(http.StatusBadRequest, gin.H{"code": "invalid_request", "message": err.Error()})
		case errors.Is(err, model.ErrNotFound):
			c.JSON(http.StatusNotFound, gin.H{"code": "not_found", "message": err.Error()})
		case errors.Is(err, model.ErrInvalidState):
			c.JSON(http.StatusConflict, gin.H{"code": "invalid_state", "message": err.Error()})
		case err != nil:
			c.JSON(http.StatusInternalServerError, gin.H{"code": "internal_error", "message": err.Error()})
		case body == nil:
			c.Status(http.StatusNoContent)
		default:
			c.JSON(http.StatusOK, body)
		}
	}
}

func (server *server) handleReset(c *gin.Context) (any, error) {
	// A client that disconnects must not leave the database half seeded.
	return nil, server.resetState(context.WithoutCancel(c.Request.Context()))
}

func (server *server) handleReleaseList(c *gin.Context) (any, error) {
	return server.database.ListReleases(c.Request.Context())
}
