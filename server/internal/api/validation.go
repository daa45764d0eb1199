package api

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

const (
	maxPublicBodyByteCount = 64 << 10
	// maxBodyByteCount fits the longest report that the contract allows.
	maxBodyByteCount = 4 << 20
)

var (
	errInvalidRequest  = errors.New("invalid request")
	errRequestTooLarge = errors.New("request body is too large")
)

// validatedBody is the request body that openapi3filter leaves with KeepValidatedValue.
type validatedBody interface {
	ValidatedValue() any
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, getBodyLimit(route))
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: lo.SliceToMap(c.Params, func(param gin.Param) (string, string) { return param.Key, param.Value }),
		Route:      route,
		Options:    newValidationOptions(),
	})
	if err != nil {
		return classifyValidationError(err)
	}
	// PostgreSQL stores U+0000 neither in text nor in jsonb.
	if body, hasBody := c.Request.Body.(validatedBody); hasBody && containsNUL(body.ValidatedValue()) {
		return fmt.Errorf("%w: text contains U+0000", errInvalidRequest)
	}
	return nil
}

func getBodyLimit(route *routers.Route) int64 {
	if isPublicRoute(route) {
		return maxPublicBodyByteCount
	}
	return maxBodyByteCount
}

func newValidationOptions() *openapi3filter.Options {
	options := &openapi3filter.Options{
		// authorizeRequest has verified the token.
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		SkipSettingDefaults: true,
		// A second, case-insensitive decode would accept keys that were not validated.
		KeepValidatedValue: true,
	}
	// The default message quotes the whole schema and value.
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return "/" + strings.Join(err.JSONPointer(), "/") + ": " + err.Reason
	})
	return options
}

func classifyValidationError(err error) error {
	if sizeErr, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return fmt.Errorf("%w: the limit is %d bytes", errRequestTooLarge, sizeErr.Limit)
	}
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	if isRequestErr && requestErr.Parameter != nil && requestErr.Parameter.In == openapi3.ParameterInPath {
		return fmt.Errorf("path parameter %s: %w", requestErr.Parameter.Name, model.ErrNotFound)
	}
	return fmt.Errorf("%w: %w", errInvalidRequest, err)
}

func containsNUL(value any) bool {
	switch value := value.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case []any:
		return slices.ContainsFunc(value, containsNUL)
	case map[string]any:
		for key, member := range value {
			if containsNUL(key) || containsNUL(member) {
				return true
			}
		}
	}
	return false
}
