package youtube

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// GetProfile returns the Topic channel for a channel ID or an @handle. A channel
// that the artist runs holds no Art Tracks, so it resolves to the Topic channel of
// the same name, or to platform.ErrNotFound unless there is exactly one.
func (client *Client) GetProfile(ctx context.Context, _, linkID string) (model.Profile, error) {
	api := &apiCaller{client: client}
	filter := "id"
	if strings.HasPrefix(linkID, "@") {
		filter = "forHandle"
	}
	channels, err := api.listChannels(ctx, filter, linkID)
	if err != nil {
		return model.Profile{}, err
	}
	if len(channels) == 0 {
		return model.Profile{}, fmt.Errorf("get channel %s: %w", linkID, platform.ErrNotFound)
	}
	if title := channels[0].Snippet.Title; !isTopicChannel(title) {
		return api.findTopicChannel(ctx, title)
	}
	return convertChannel(channels[0].ID, channels[0].Snippet.Title), nil
}

func (api *apiCaller) findTopicChannel(ctx context.Context, artistName string) (model.Profile, error) {
	title := artistName + topicSuffix
	errNoTopicChannel := fmt.Errorf("find one channel titled %q: %w", title, platform.ErrNotFound)
	channelIDs, err := api.searchWithinBudget(ctx, discoverySearch, url.Values{"type": {"channel"}, "q": {title}})
	if err != nil {
		return model.Profile{}, err
	}
	if len(channelIDs) == 0 {
		return model.Profile{}, errNoTopicChannel
	}
	channels, err := api.listChannels(ctx, "id", strings.Join(channelIDs, ","))
	if err != nil {
		return model.Profile{}, err
	}
	channels = lo.Filter(channels, func(channel channel, _ int) bool { return model.IsSameText(channel.Snippet.Title, title) })
	if len(channels) != 1 {
		return model.Profile{}, errNoTopicChannel
	}
	return convertChannel(channels[0].ID, channels[0].Snippet.Title), nil
}
