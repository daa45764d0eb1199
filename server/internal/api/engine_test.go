package api_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/api"
)

// recordResponse serves a request whose response the contract does not describe.
func (f *fixture) recordResponse(request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	f.engine.ServeHTTP(recorder, request)
	return recorder
}

// replaceEngine serves the fixture's current dependencies and returns the new engine's log.
func (f *fixture) replaceEngine() *bytes.Buffer {
	var log bytes.Buffer
	engine, err := api.NewEngine(slog.New(slog.NewTextHandler(&log, nil)), nil)
	require.NoError(f.t, err)
	require.NoError(f.t, api.Register(engine, f.dependencies))
	f.engine = engine
	return &log
}

func TestLogRequests_RecordsRoutePatternOnly(t *testing.T) {
	f := newFixture(t)
	log := f.replaceEngine()

	f.get("/releases/" + f.release.ID + "?token=secret").requireSuccess()

	assert.Regexp(t, `^time=\S+ level=INFO msg=request method=GET route=/releases/:id status=200 duration=\S+\n$`, log.String())
}

func TestRecoverPanics_RespondsWithInternalErrorUnderGzip(t *testing.T) {
	f := newFixture(t)
	f.dependencies.Store = nil
	log := f.replaceEngine()
	request := f.newRequest(http.MethodGet, "/workspace", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	f.sendRequest(request).assertError(500, "internal_error")

	assert.Contains(t, log.String(), "nil pointer dereference")
}

func TestAbortWithError_DatabaseFailureIsNoSignOut(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.database.Close())

	body := f.get("/workspace").assertError(500, "internal_error")

	assert.Equal(t, "Internal Server Error", body.Message)
}

func TestRegister_CompressesLargeResponses(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(http.MethodGet, "/platforms", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(f.recordResponse(request).Body)

	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.JSONEq(t, f.get("/platforms").Body.String(), string(content))
}

func TestRegister_ServesAssociationFilesWithoutToken(t *testing.T) {
	f := newFixture(t)
	tests := map[string]string{
		"/.well-known/apple-app-site-association": "webcredentials",
		"/.well-known/assetlinks.json":            "get_login_creds",
	}

	for path, expectedText := range tests {
		recorder := f.recordResponse(f.newClient().newRequest(http.MethodGet, path, nil))

		assert.Contains(t, recorder.Header().Get("Content-Type"), "application/json")
		assert.Contains(t, recorder.Body.String(), expectedText)
	}
}

func TestNewEngine_UnknownRouteHasErrorBody(t *testing.T) {
	f := newFixture(t)

	recorder := f.recordResponse(f.newRequest(http.MethodGet, "/unknown", nil))

	assert.Equal(t, 404, recorder.Code)
	assert.JSONEq(t, `{"code":"not_found","message":"no such route"}`, recorder.Body.String())
}
