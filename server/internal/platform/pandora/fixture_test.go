package pandora_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/pandora"
)

const (
	storedAlbumID = "AL:4346886"
	emptySearch   = `{"data":{"search":{"items":[]}}}`
	nullBatch     = `{"data":{"entities":[null]}}`
)

// stub is the response to the queries that contain queryPart.
type stub struct {
	queryPart string
	body      string
}

// newStubbedClient answers each query with the first matching stub. All queries have
// one path, so the stubs of platformtest cannot tell them apart.
func newStubbedClient(t *testing.T, stubs ...stub) *pandora.Client {
	server := httptest.NewServer(wire.HandlerFunc(func(request *http.Request) wire.Response {
		if request.URL.Path == wire.TokenPath {
			return wire.OK(wire.Object{"authToken": wire.AccessToken, "expires_in": "14400"})
		}
		var body struct{ Query string }
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		match, isFound := lo.Find(stubs, func(candidate stub) bool { return strings.Contains(body.Query, candidate.queryPart) })
		assert.True(t, isFound, "unexpected query %s", body.Query)
		return wire.OK(json.RawMessage(match.body))
	}))
	t.Cleanup(server.Close)

	config := platform.PandoraConfig{RefreshToken: wire.RefreshToken}
	config.BaseURL, config.TokenURL, config.RequestsPerSecond = server.URL, server.URL+wire.TokenPath, new(0.0)
	client, err := pandora.New(config, fakeplatform.NewTransportOptions())
	require.NoError(t, err)
	return client
}

// newRequest returns a request for the two-track release "Glass", stored under albumID unless that is empty.
func newRequest(albumID string) platform.Request {
	query := platform.ReleaseQuery{ReleaseID: "glass", Title: "Glass", Recordings: make([]model.Recording, 2)}
	if albumID != "" {
		query.StoredEdition = &model.Edition{ID: albumID, Title: "Glass", TrackCount: 2}
	}
	return platform.Request{Market: "US", ArtistName: "Marlowe Vane", ProfileIDs: []string{"AR:1"}, Releases: []platform.ReleaseQuery{query}}
}

func lookUp(t *testing.T, request platform.Request, stubs ...stub) model.Lookup {
	return newStubbedClient(t, stubs...).Observe(t.Context(), request).Lookups["glass"]
}

func formatAlbum(id, name, artistID, artistName string) string {
	return fmt.Sprintf(`{"id":%q,"name":%q,"trackCount":2,"artist":{"id":%q,"name":%q}}`, id, name, artistID, artistName)
}

func formatSearch(cursor string, albums ...string) string {
	return fmt.Sprintf(`{"data":{"search":{"cursor":%q,"items":[%s]}}}`, cursor, strings.Join(albums, ","))
}
