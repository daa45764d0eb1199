package spotify

import (
	"cmp"
	"context"
	"net/url"

	"stillspin.app/server/internal/platform/transport"
)

// listLimit is the largest page of a search or an artist's albums on the Personal tier.
const listLimit = "10"

// listResponse is a page, either at the top level or, in a search, under the result type.
type listResponse[T any] struct {
	page[T]
	Albums *page[T] `json:"albums"`
	Tracks *page[T] `json:"tracks"`
}

func (response listResponse[T]) getPage() page[T] {
	return *cmp.Or(response.Albums, response.Tracks, &response.page)
}

// readList returns the items of every page, or those before a failure.
func readList[T any](ctx context.Context, api *transport.Client, market, path string, query url.Values) ([]T, error) {
	query.Set("market", market)
	query.Set("limit", listLimit)
	var response listResponse[T]
	if err := api.GetJSON(ctx, path, query, &response); err != nil {
		return nil, err
	}
	return readRemainingPages(ctx, api, market, response.getPage())
}

// readRemainingPages follows the next links and ignores the total, which can be 0 for a page with items.
func readRemainingPages[T any](ctx context.Context, api *transport.Client, market string, firstPage page[T]) ([]T, error) {
	items := firstPage.Items
	if items == nil {
		return nil, transport.NewShapeError("items")
	}
	err := transport.FollowPages(firstPage.Next, func(link string) (string, error) {
		var response listResponse[T]
		if err := api.GetLinkJSON(ctx, link, url.Values{"market": {market}}, &response); err != nil {
			return "", err
		}
		page := response.getPage()
		if page.Items == nil {
			return "", transport.NewShapeError("items")
		}
		items = append(items, page.Items...)
		return page.Next, nil
	})
	return items, err
}
