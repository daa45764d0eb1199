package soundcloud

import (
	"context"
	"errors"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	userURNPrefix = "soundcloud:users:"
	trackPageSize = "200"
	// playlistPageSize is lower because each playlist embeds its tracks.
	playlistPageSize = "50"
	userPageSize     = "50"
	// confirmedNotFoundCount covers a first miss and its confirmation check.
	confirmedNotFoundCount = 2
	notFoundCountLifetime  = 6 * time.Hour
)

// allTracksQuery goes on every page, because the default filter hides blocked tracks.
var allTracksQuery = url.Values{"access": {"playable,preview,blocked"}, "linked_partitioning": {"true"}}

type identified interface {
	getURN() string
}

func validatePage[Item identified](path string, current page[Item]) error {
	if current.Collection == nil || slices.ContainsFunc(current.Collection, func(item Item) bool { return item.getURN() == "" }) {
		return transport.NewError(model.ReasonInvalidResponse, "GET %s: response is not a collection of resources", path)
	}
	return nil
}

// listAll continues after a short or empty page, because SoundCloud filters after paging.
func listAll[Item identified](ctx context.Context, client *Client, path, pageSize string) ([]Item, error) {
	var firstPage page[Item]
	if err := client.transport.GetJSON(ctx, path, lo.Assign(allTracksQuery, url.Values{"limit": {pageSize}}), &firstPage); err != nil {
		return nil, err
	}
	if err := validatePage(path, firstPage); err != nil {
		return nil, err
	}
	items := firstPage.Collection
	err := transport.FollowPages(firstPage.NextHref, func(link string) (string, error) {
		var nextPage page[Item]
		if err := client.transport.GetLinkJSON(ctx, link, allTracksQuery, &nextPage); err != nil {
			return "", err
		}
		items = append(items, nextPage.Collection...)
		return nextPage.NextHref, validatePage(path, nextPage)
	})
	return lo.UniqBy(items, Item.getURN), err
}

// listUserTracks returns the newest upload first.
func (client *Client) listUserTracks(ctx context.Context, userURN string) ([]track, error) {
	return listAll[track](ctx, client, "/users/"+url.PathEscape(userURN)+"/tracks", trackPageSize)
}

func (client *Client) listUserPlaylists(ctx context.Context, userURN string) ([]playlist, error) {
	return listAll[playlist](ctx, client, "/users/"+url.PathEscape(userURN)+"/playlists", playlistPageSize)
}

// listPlaylistTracks makes a request only when the embedded tracks are not all of them.
func (client *Client) listPlaylistTracks(ctx context.Context, list playlist) ([]track, error) {
	isEmbedded := func(item track) bool { return item.URN != "" && item.Title != "" }
	if len(list.Tracks) >= list.TrackCount && lo.EveryBy(list.Tracks, isEmbedded) {
		return list.Tracks, nil
	}
	return listAll[track](ctx, client, "/playlists/"+url.PathEscape(list.URN)+"/tracks", trackPageSize)
}

// findTrack reports false for a 404. After two consecutive ones it stops asking for
// some hours, so that a removed catalog does not cost one request per track on every check.
func (client *Client) findTrack(ctx context.Context, trackURN string) (item track, exists bool, err error) {
	countKey := "not-found:" + trackURN
	var notFoundCount int
	if _, err := client.transport.LoadValue(ctx, countKey, &notFoundCount); err != nil || notFoundCount >= confirmedNotFoundCount {
		return track{}, false, err
	}
	err = client.transport.GetJSON(ctx, "/tracks/"+url.PathEscape(trackURN), nil, &item)
	switch {
	case errors.Is(err, platform.ErrNotFound):
		return track{}, false, client.transport.StoreValue(ctx, countKey, notFoundCount+1, notFoundCountLifetime)
	case err != nil:
		return track{}, false, err
	case item.URN != trackURN:
		return track{}, false, transport.NewError(model.ReasonInvalidResponse, "GET /tracks/%s: response has URN %q", trackURN, item.URN)
	default:
		return item, true, client.transport.StoreValue(ctx, countKey, 0, notFoundCountLifetime)
	}
}

func (client *Client) getUser(ctx context.Context, linkID string) (user, error) {
	path, query := "/resolve", url.Values{"url": {"https://soundcloud.com/" + url.PathEscape(linkID)}}
	if strings.HasPrefix(linkID, userURNPrefix) {
		path, query = "/users/"+url.PathEscape(linkID), nil
	}
	var account user
	if err := client.transport.GetJSON(ctx, path, query, &account); err != nil {
		return user{}, err
	}
	if !strings.HasPrefix(account.URN, userURNPrefix) {
		return user{}, transport.NewError(model.ReasonInvalidResponse, "GET %s: URN %q is not a user's", path, account.URN)
	}
	return account, nil
}

// searchUsers returns the first page of results.
func (client *Client) searchUsers(ctx context.Context, name string) ([]user, error) {
	var results page[user]
	query := url.Values{"q": {name}, "linked_partitioning": {"true"}, "limit": {userPageSize}}
	if err := client.transport.GetJSON(ctx, "/users", query, &results); err != nil {
		return nil, err
	}
	return results.Collection, validatePage("/users", results)
}
