package api

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
)

const (
	sessionContextKey      = "api.session"
	allowReadOnlyExtension = "x-allow-read-only"
)

// ginPathReplacer converts "/releases/{id}" to "/releases/:id".
var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// admitRequests enforces what the contract declares for an operation, in this order:
// its token, its plan, and its schemas.
func (s *server) admitRequests(spec *openapi3.T) gin.HandlerFunc {
	routes := indexRoutes(spec)
	return func(c *gin.Context) {
		route := routes[c.Request.Method+" "+c.FullPath()]
		if err := s.authorizeRequest(c, route); err != nil {
			s.abortWithError(c, err)
			return
		}
		if err := validateRequest(c, route); err != nil {
			s.abortWithError(c, err)
		}
	}
}

func indexRoutes(spec *openapi3.T) map[string]*routers.Route {
	routes := map[string]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			routes[method+" "+ginPathReplacer.Replace(path)] = route
		}
	}
	return routes
}

func isPublicRoute(route *routers.Route) bool {
	return route.Operation.Security != nil && len(*route.Operation.Security) == 0
}

func (s *server) authorizeRequest(c *gin.Context, route *routers.Route) error {
	if isPublicRoute(route) {
		return nil
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.ErrUnauthorized
	}
	session, err := s.Auth.Authenticate(c.Request.Context(), auth.AudienceApp, token)
	if err != nil {
		return err
	}
	requiresPlan := route.Method != http.MethodGet && route.Operation.Extensions[allowReadOnlyExtension] != true
	if requiresPlan && session.Account.IsReadOnly(s.Now()) {
		return model.ErrReadOnly
	}
	c.Set(sessionContextKey, session)
	return nil
}

// getGinContext returns a handler's context with its concrete type.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getSession returns the session of a request to a protected operation.
func getSession(ctx context.Context) model.Session {
	return ctx.Value(sessionContextKey).(model.Session)
}

func getAccountID(ctx context.Context) string {
	return getSession(ctx).AccountID
}
