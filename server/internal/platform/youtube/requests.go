package youtube

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	// pageSize is also the largest number of IDs in one request.
	pageSize   = 50
	searchPath = "/search"
)

// apiCaller sends the requests of one operation and measures their cost.
type apiCaller struct {
	client               *Client
	unitCount            int
	discoverySearchCount int
	// searchErr stops further searches, because failed ones count against the quota too.
	searchErr error
	// hasFailed means that unitCount is lower than the operation's usual cost.
	hasFailed bool
}

func getList[Item any](ctx context.Context, api *apiCaller, path string, query url.Values) (listResponse[Item], error) {
	var response listResponse[Item]
	err := api.client.transport.GetJSON(ctx, path, query, &response)
	// Only an empty channel list is known to omit its items.
	if err == nil && response.Items == nil && response.Kind != "youtube#channelListResponse" {
		err = transport.NewError(model.ReasonInvalidResponse, "GET %s: response has no items", path)
	}
	if path != searchPath {
		api.unitCount++
		api.hasFailed = api.hasFailed || (err != nil && !errors.Is(err, platform.ErrNotFound))
	}
	return response, err
}

// listVideos omits the videos that are deleted or private. It takes at most pageSize IDs.
func (api *apiCaller) listVideos(ctx context.Context, videoIDs []string) ([]video, error) {
	query := url.Values{"part": {"snippet,contentDetails,status"}, "id": {strings.Join(videoIDs, ",")}}
	response, err := getList[video](ctx, api, "/videos", query)
	if err != nil {
		return nil, err
	}
	for _, item := range response.Items {
		if !slices.Contains(videoIDs, item.ID) {
			return nil, transport.NewError(model.ReasonInvalidResponse, "GET /videos: video ID %q was not requested", item.ID)
		}
		if item.ContentDetails == nil {
			return nil, transport.NewError(model.ReasonUnverifiable, "GET /videos: video %s has no region data", item.ID)
		}
	}
	return response.Items, nil
}

// listUploadedArtTrackIDs returns a Topic channel's Art Tracks, oldest first, or errNoUploads.
func (api *apiCaller) listUploadedArtTrackIDs(ctx context.Context, channelID string) ([]string, error) {
	query := url.Values{"part": {"snippet"}, "playlistId": {getUploadsPlaylistID(channelID)}, "maxResults": {strconv.Itoa(pageSize)}}
	var videoIDs []string
	for pageIndex := range transport.MaxPageCount {
		page, err := getList[playlistItem](ctx, api, "/playlistItems", query)
		if pageIndex == 0 && (errors.Is(err, platform.ErrNotFound) || !isArtistUploadsPage(page.Items)) {
			err = errNoUploads
		}
		if err != nil {
			return nil, fmt.Errorf("list uploads of channel %s: %w", channelID, err)
		}
		videoIDs = append(videoIDs, listArtTrackIDs(page.Items)...)
		if page.NextPageToken == "" {
			slices.Reverse(videoIDs)
			return videoIDs, nil
		}
		query.Set("pageToken", page.NextPageToken)
	}
	return nil, transport.ErrTooManyPages
}

func (api *apiCaller) listChannels(ctx context.Context, filter, value string) ([]channel, error) {
	query := url.Values{"part": {"snippet"}, filter: {value}, "maxResults": {strconv.Itoa(pageSize)}}
	response, err := getList[channel](ctx, api, "/channels", query)
	if err != nil {
		return nil, err
	}
	if slices.ContainsFunc(response.Items, func(item channel) bool { return item.ID == "" || item.Snippet.Title == "" }) {
		return nil, transport.NewError(model.ReasonInvalidResponse, "GET /channels: a channel has no ID or title")
	}
	return response.Items, nil
}

// searchIDs returns the video or channel IDs on the first page of results.
func (api *apiCaller) searchIDs(ctx context.Context, filters url.Values) ([]string, error) {
	if api.searchErr != nil {
		return nil, api.searchErr
	}
	query := lo.Assign(filters, url.Values{"part": {"snippet"}, "maxResults": {strconv.Itoa(pageSize)}})
	response, err := getList[searchResult](ctx, api, searchPath, query)
	if err != nil {
		api.searchErr = err
		return nil, err
	}
	ids := lo.Map(response.Items, func(item searchResult, _ int) string { return cmp.Or(item.ID.VideoID, item.ID.ChannelID) })
	return lo.Compact(ids), nil
}

// getUploadsPlaylistID saves the unit that reading the ID from the channel would cost.
func getUploadsPlaylistID(channelID string) string {
	return "UU" + strings.TrimPrefix(channelID, "UC")
}
