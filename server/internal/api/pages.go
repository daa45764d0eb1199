package api

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/store"
)

func newPageRequest(cursor *string, limit *int) store.PageRequest {
	return store.PageRequest{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtr(limit)}
}

// convertItems never returns nil, so an empty list is encoded as [].
func convertItems[Item, Converted any](items []Item, convert func(Item) Converted) []Converted {
	return lo.Map(items, func(item Item, _ int) Converted { return convert(item) })
}
