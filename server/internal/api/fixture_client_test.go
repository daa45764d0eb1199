package api_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/api/contract"
)

var (
	spec       = lo.Must(contract.GetSpec())
	specRouter = lo.Must(legacy.NewRouter(spec))
)

// object is a JSON request body.
type object = map[string]any

// client sends requests with one token, and validates every response against the contract.
type client struct {
	server *testServer
	token  string
}

type response struct {
	*httptest.ResponseRecorder
	t testing.TB
	// requestLine identifies the request in a failure message.
	requestLine string
}

func (c client) get(path string) response             { return c.send(http.MethodGet, path, nil) }
func (c client) post(path string, body any) response  { return c.send(http.MethodPost, path, body) }
func (c client) patch(path string, body any) response { return c.send(http.MethodPatch, path, body) }
func (c client) delete(path string) response          { return c.send(http.MethodDelete, path, nil) }

func (c client) send(method, path string, body any) response {
	return c.sendRequest(c.newRequest(method, path, body))
}

// newRequest encodes body as JSON, except that it takes a string as the encoded text.
func (c client) newRequest(method, path string, body any) *http.Request {
	var content []byte
	if text, isEncoded := body.(string); isEncoded {
		content = []byte(text)
	} else if body != nil {
		content = lo.Must(json.Marshal(body))
	}
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	return request
}

func (c client) sendRequest(request *http.Request) response {
	result := response{ResponseRecorder: httptest.NewRecorder(), t: c.server.t, requestLine: request.Method + " " + request.URL.String()}
	c.server.engine.ServeHTTP(result.ResponseRecorder, request)

	route, _, err := specRouter.FindRoute(request)
	require.NoError(result.t, err, result.requestLine)
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.Code,
		Header:                 result.Header(),
		Body:                   io.NopCloser(bytes.NewReader(result.Body.Bytes())),
	})
	require.NoError(result.t, err, result.requestLine)
	return result
}

func (r response) requireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Code, http.StatusMultipleChoices, "%s: %s", r.requestLine, r.Body)
}

func (r response) assertError(expectedStatus int, expectedCode contract.ErrorCode) contract.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Code, "%s: %s", r.requestLine, r.Body)
	var body contract.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body.Bytes(), &body))
	assert.Equal(r.t, expectedCode, body.Code, r.requestLine)
	return body
}

func decodeBody[Body any](r response) Body {
	r.t.Helper()
	r.requireSuccess()
	var body Body
	require.NoError(r.t, json.Unmarshal(r.Body.Bytes(), &body))
	return body
}

type identifiedItem struct{ ID string }

// listIDsByPage follows nextCursor through the list at path, which has a query string.
func (c client) listIDsByPage(path string) [][]string {
	var pages [][]string
	for pagePath := path; ; {
		page := decodeBody[struct {
			Items      []identifiedItem
			NextCursor *string
		}](c.get(pagePath))
		pages = append(pages, lo.Map(page.Items, func(item identifiedItem, _ int) string { return item.ID }))
		if page.NextCursor == nil {
			return pages
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}
