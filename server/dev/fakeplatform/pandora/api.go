// Package pandora serves a catalog in the format of Pandora's partner GraphQL API. It
// recognizes the root fields entity, entities and search, and ignores their selections.
package pandora

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

const (
	maxPageSize = 50
	country     = "US"
)

type handlers struct {
	content *catalog.Catalog
}

// NewAPI returns the HTTP interface to content.
func NewAPI(content *catalog.Catalog) wire.API {
	routes := http.NewServeMux()
	routes.Handle("POST /api/v1/graphql/graphql", wire.HandlerFunc(handlers{content: content}.runQuery))

	unauthorized := newError(http.StatusOK, "UNAUTHENTICATED")
	return wire.API{
		Catalog:      wire.RequireAuthorization(wire.HasBearerToken, unauthorized, routes),
		Token:        wire.HandlerFunc(wire.IssueToken),
		IsLaterPage:  func(request *http.Request) bool { return getArgument[string](readQuery(request), "cursor") != "" },
		Unauthorized: unauthorized,
		RateLimited:  wire.Response{Status: http.StatusTooManyRequests},
		ServerError:  newError(http.StatusInternalServerError, "INTERNAL_SERVER_ERROR"),
	}
}

func (api handlers) runQuery(request *http.Request) wire.Response {
	query := readQuery(request)
	rootField, _, _ := strings.Cut(strings.TrimLeft(query, "{ "), "(")
	var result any
	switch rootField {
	case "entity":
		result = api.getEntity(getArgument[string](query, "id"))
	case "entities":
		result = lo.Map(getArgument[[]string](query, "ids"), func(id string, _ int) wire.Object { return api.getEntity(id) })
	case "search":
		result = api.searchAlbums(query)
	default:
		return newError(http.StatusBadRequest, "GRAPHQL_VALIDATION_FAILED")
	}
	return wire.OK(wire.Object{"data": wire.Object{rootField: result}})
}

// getEntity returns an album with unplayable tracks too, because the catalog shows no rights.
func (api handlers) getEntity(id string) wire.Object {
	if album, isFound := api.content.GetAlbum(id); isFound && !album.IsBlockedIn(country) {
		return renderAlbum(album)
	}
	if profile, isFound := api.content.GetProfile(id); isFound {
		return wire.Object{"id": profile.ID, "name": profile.Name}
	}
	return nil
}

func (api handlers) searchAlbums(query string) wire.Object {
	albums := lo.Reject(api.content.SearchAlbums(getArgument[string](query, "query")), func(album catalog.Album, _ int) bool {
		return album.IsBlockedIn(country)
	})
	offset, _ := strconv.Atoi(getArgument[string](query, "cursor"))
	page, hasNext := wire.GetPage(albums, offset, min(getArgument[int](query, "limit"), maxPageSize))
	result := wire.Object{"cursor": nil, "items": lo.Map(page, func(album catalog.Album, _ int) wire.Object { return renderAlbum(album) })}
	if hasNext {
		result["cursor"] = strconv.Itoa(offset + len(page))
	}
	return result
}

func renderAlbum(album catalog.Album) wire.Object {
	artist := wire.Object{"id": album.Profiles[0].ID, "name": album.ArtistName()}
	return wire.Object{"id": album.ID, "name": album.Title, "trackCount": len(album.Tracks), "artist": artist}
}

func readQuery(request *http.Request) string {
	return wire.PeekJSON[struct{ Query string }](request).Query
}

// getArgument returns the literal that follows "name:", or the zero value.
func getArgument[Value any](query, name string) Value {
	_, literal, _ := strings.Cut(query, name+":")
	var value Value
	_ = json.NewDecoder(strings.NewReader(literal)).Decode(&value)
	return value
}

func newError(status int, code string) wire.Response {
	return wire.Response{Status: status, Body: wire.Object{"errors": []wire.Object{{"message": "Query failed.", "extensions": wire.Object{"code": code}}}}}
}
