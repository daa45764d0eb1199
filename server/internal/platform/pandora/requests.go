package pandora

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

const (
	// The selections name documented fields only, because an unknown field fails the whole query.
	albumFields            = "id ... on Album { name trackCount artist { id name } }"
	artistFields           = "id ... on Artist { name }"
	searchQueryFormat      = "{ search(query: %s, types: [AL], pagination: {%s}) { cursor items { %s } } }"
	pageSize               = 50
	maxIrrelevantPageCount = 2
	// entityBatchSize is low because the maximum is undocumented.
	entityBatchSize = 20
)

func (client *Client) sendQuery(ctx context.Context, format string, arguments ...any) (graphQLResponse, error) {
	var response graphQLResponse
	err := client.transport.PostJSON(ctx, "/graphql", map[string]string{"query": fmt.Sprintf(format, arguments...)}, &response)
	return response, err
}

// encodeLiteral escapes an argument. Variables would need type names, which are undocumented.
func encodeLiteral[Value string | []string](value Value) []byte {
	return lo.Must(json.Marshal(value))
}

// getEntity returns nil for a null entity without errors.
func (client *Client) getEntity(ctx context.Context, id, fields string) (*entity, error) {
	response, err := client.sendQuery(ctx, "{ entity(id: %s) { %s } }", encodeLiteral(id), fields)
	if err != nil {
		return nil, err
	}
	var item *entity
	if json.Unmarshal(response.Data.Entity, &item) != nil || (item != nil && !item.isComplete()) {
		return nil, transport.NewError(model.ReasonInvalidResponse, "response for %s lacks data.entity, or its id or name", id)
	}
	return item, nil
}

// getAlbumBatch returns, by ID, the albums that came back whole and without an error.
func (client *Client) getAlbumBatch(ctx context.Context, albumIDs []string) (map[string]*entity, error) {
	response, err := client.sendQuery(ctx, "{ entities(ids: %s) { %s } }", encodeLiteral(albumIDs), albumFields)
	if err != nil {
		return nil, err
	}
	if response.Data.Entities == nil {
		return nil, transport.NewShapeError("data.entities")
	}
	failedIndexes := lo.FilterMap(response.Errors, func(failure graphQLError, _ int) (int, bool) { return failure.getEntityIndex() })
	albums := lo.Filter(response.Data.Entities, func(item *entity, index int) bool {
		return item.isComplete() && !slices.Contains(failedIndexes, index)
	})
	return lo.KeyBy(albums, func(item *entity) string { return item.ID }), nil
}

// searchAlbums returns the relevant results. Results need not contain text and have no
// documented end, so maxIrrelevantPageCount pages without a relevant one end the search too.
func (client *Client) searchAlbums(ctx context.Context, text string, isRelevant func(*entity) bool) ([]*entity, error) {
	var albums []*entity
	cursor, irrelevantPageCount := "", 0
	for range transport.MaxPageCount {
		pagination := fmt.Sprintf("limit: %d", pageSize)
		if cursor != "" {
			pagination += fmt.Sprintf(", cursor: %s", encodeLiteral(cursor))
		}
		response, err := client.sendQuery(ctx, searchQueryFormat, encodeLiteral(text), pagination, albumFields)
		if err != nil {
			return albums, err
		}
		page := response.Data.Search
		if page.Items == nil || !lo.EveryBy(page.Items, (*entity).isComplete) {
			return albums, transport.NewShapeError("data.search.items, or an item's id or name")
		}
		relevantAlbums := lo.Filter(page.Items, func(item *entity, _ int) bool { return isRelevant(item) })
		albums = append(albums, relevantAlbums...)
		if len(relevantAlbums) == 0 {
			irrelevantPageCount++
		}
		isLastPage := len(page.Items) == 0 || page.Cursor == "" || page.Cursor == cursor
		if isLastPage || irrelevantPageCount == maxIrrelevantPageCount {
			return albums, nil
		}
		cursor = page.Cursor
	}
	return albums, transport.ErrTooManyPages
}
