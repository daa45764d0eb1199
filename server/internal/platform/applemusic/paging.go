package applemusic

import (
	"context"
	"net/url"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/platform/transport"
)

// languageQuery fixes the localization, so that titles are comparable between checks.
// A storefront without this language answers in its default one.
var languageQuery = url.Values{"l": {"en-US"}}

func getStorefrontPath(market, path string) string {
	return "/catalog/" + url.PathEscape(strings.ToLower(market)) + path
}

// readList returns the resources of every page, or those before a failure.
func readList[T any](ctx context.Context, api *transport.Client, market, path string, query url.Values) ([]T, error) {
	var firstPage page[T]
	if err := api.GetJSON(ctx, getStorefrontPath(market, path), lo.Assign(query, languageQuery), &firstPage); err != nil {
		return nil, err
	}
	if firstPage.Data == nil {
		return nil, transport.NewShapeError("data")
	}
	return readRemainingPages(ctx, api, firstPage, query)
}

// readRemainingPages repeats query on each page, because a next link carries only the offset.
func readRemainingPages[T any](ctx context.Context, api *transport.Client, firstPage page[T], query url.Values) ([]T, error) {
	resources := firstPage.Data
	err := transport.FollowPages(firstPage.Next, func(link string) (string, error) {
		var nextPage page[T]
		if err := api.GetLinkJSON(ctx, link, lo.Assign(query, languageQuery), &nextPage); err != nil {
			return "", err
		}
		if nextPage.Data == nil {
			return "", transport.NewShapeError("data")
		}
		resources = append(resources, nextPage.Data...)
		return nextPage.Next, nil
	})
	return resources, err
}
