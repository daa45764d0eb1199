// Package wire holds what the fake platforms' HTTP interfaces have in common.
package wire

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"strconv"

	"github.com/samber/lo"
)

// ServerCountry is where the platforms without a market parameter locate their caller.
const ServerCountry = "US"

// API is one platform's HTTP interface.
type API struct {
	// Catalog serves every route except the token endpoint, and checks credentials.
	Catalog http.Handler
	// Token serves TokenPath. It is nil for a platform without a token endpoint.
	Token http.Handler
	// IsLaterPage reports whether a request asks for a page after the first.
	// An implementation that reads the body must use PeekJSON.
	IsLaterPage func(request *http.Request) bool

	Unauthorized Response
	RateLimited  Response
	ServerError  Response
}

// Response is a JSON response with a fixed status.
type Response struct {
	Status int
	Body   any
}

// Object is a JSON object.
type Object = map[string]any

// ServeHTTP writes the response. A nil Body gives an empty body.
func (response Response) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "application/json; charset=utf-8")
	writer.WriteHeader(response.Status)
	if response.Body == nil {
		return
	}
	if err := json.NewEncoder(writer).Encode(response.Body); err != nil {
		slog.Debug("write fake platform response", "error", err)
	}
}

// OK returns a response with status 200.
func OK(body any) Response {
	return Response{Status: http.StatusOK, Body: body}
}

// HandlerFunc adapts a function that returns its response to http.Handler.
type HandlerFunc func(request *http.Request) Response

func (handle HandlerFunc) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	handle(request).ServeHTTP(writer, request)
}

// GetIntParameter returns a non-negative query parameter, or fallback when it is absent or invalid.
func GetIntParameter(request *http.Request, name string, fallback int) int {
	value, err := strconv.Atoi(request.URL.Query().Get(name))
	if err != nil || value < 0 {
		return fallback
	}
	return value
}

// GetPage returns at most limit items from offset on, and whether more follow. The page is never nil.
func GetPage[T any](items []T, offset, limit int) (page []T, hasNext bool) {
	return append([]T{}, lo.Slice(items, offset, offset+limit)...), offset+limit < len(items)
}

// ReplaceParameter returns the path and query of address with one query parameter set to value.
func ReplaceParameter(address *url.URL, name, value string) string {
	query := address.Query()
	query.Set(name, value)
	return address.Path + "?" + query.Encode()
}

// GetOrigin returns the scheme and host that the request was sent to, for absolute paging links.
func GetOrigin(request *http.Request) string {
	return "http://" + request.Host
}

// PeekJSON decodes the request body and leaves it readable. It returns the zero value for a body in another form.
func PeekJSON[Body any](request *http.Request) Body {
	encodedBody, _ := io.ReadAll(request.Body)
	request.Body = io.NopCloser(bytes.NewReader(encodedBody))
	var body Body
	_ = json.Unmarshal(encodedBody, &body)
	return body
}
