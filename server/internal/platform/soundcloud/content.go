package soundcloud

import (
	"context"
	"errors"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

// maxNamesakeCount bounds the profiles that one check reads to identify the artist's.
const maxNamesakeCount = 3

// Any user can upload under any title, so a search by title identifies nothing.
var errProfileRequired = transport.NewError(model.ReasonProfileRequired, "lookup needs the artist's profile ID")

// profileContent is everything on the artist's profiles.
type profileContent struct {
	// tracks are the profiles' own uploads, newest first.
	tracks []track
	// playlists are those that can be a release, each with all of its tracks.
	playlists []playlist
	// tracksByURN also has the other users' tracks in those playlists.
	tracksByURN map[string]track
	// missingProfileErr names a profile that does not exist. Each stored track's own URN then decides.
	missingProfileErr error
}

func (content profileContent) findPlaylist(urn string) (playlist, bool) {
	return lo.Find(content.playlists, func(list playlist) bool { return list.URN == urn })
}

// readContent returns nothing unless it has read every page.
func (client *Client) readContent(ctx context.Context, request platform.Request) (profileContent, error) {
	userURNs, err := client.selectUsers(ctx, request)
	if err != nil {
		return profileContent{}, err
	}
	var content profileContent
	for _, userURN := range userURNs {
		tracks, err := client.listUserTracks(ctx, userURN)
		if errors.Is(err, platform.ErrNotFound) {
			content.missingProfileErr = transport.NewMissingProfileError(userURN)
			continue
		}
		if err != nil {
			return profileContent{}, err
		}
		playlists, err := client.listReleasePlaylists(ctx, userURN, request.Releases)
		if err != nil {
			return profileContent{}, err
		}
		content.tracks, content.playlists = append(content.tracks, tracks...), append(content.playlists, playlists...)
	}
	foreignTracks := lo.Reject(listTracks(content.playlists), func(item track, _ int) bool { return slices.Contains(userURNs, item.User.URN) })
	content.tracksByURN = lo.KeyBy(slices.Concat(content.tracks, foreignTracks), track.getURN)
	return content, nil
}

// listReleasePlaylists includes an untyped playlist that is named after one of releases.
func (client *Client) listReleasePlaylists(ctx context.Context, userURN string, releases []platform.ReleaseQuery) ([]playlist, error) {
	playlists, err := client.listUserPlaylists(ctx, userURN)
	if err != nil {
		return nil, err
	}
	playlists = lo.Filter(playlists, func(list playlist, _ int) bool {
		return list.isRelease() || slices.ContainsFunc(releases, func(query platform.ReleaseQuery) bool {
			return lo.FromPtr(query.StoredEdition).ID == list.URN || titlematch.IsSameTitle(query.Title, list.Title)
		})
	})
	for index, list := range playlists {
		if playlists[index].Tracks, err = client.listPlaylistTracks(ctx, list); err != nil {
			return nil, err
		}
	}
	return playlists, nil
}

func (client *Client) selectUsers(ctx context.Context, request platform.Request) ([]string, error) {
	if len(request.ProfileIDs) > 0 {
		return request.ProfileIDs, nil
	}
	if userURNs := trackedition.ListProfileIDs(request.ListStoredEditions()...); len(userURNs) > 0 {
		return userURNs, nil
	}
	return client.identifyUser(ctx, request)
}

// identifyUser returns the only user that has both the artist's name and one of the artist's ISRCs.
func (client *Client) identifyUser(ctx context.Context, request platform.Request) ([]string, error) {
	users, err := client.searchUsers(ctx, request.ArtistName)
	if err != nil {
		return nil, err
	}
	users = lo.Filter(users, func(account user, _ int) bool { return model.IsSameText(account.Username, request.ArtistName) })
	if len(users) > maxNamesakeCount {
		return nil, errProfileRequired
	}
	isrcs := lo.FlatMap(request.Releases, func(query platform.ReleaseQuery, _ int) []model.ISRC { return query.ListISRCs() })
	var userURNs []string
	for _, account := range users {
		tracks, err := client.listUserTracks(ctx, account.URN)
		if err != nil {
			return nil, err
		}
		if slices.ContainsFunc(tracks, func(item track) bool { return slices.Contains(isrcs, item.getISRC()) }) {
			userURNs = append(userURNs, account.URN)
		}
	}
	if len(userURNs) != 1 {
		return nil, errProfileRequired
	}
	return userURNs, nil
}

func listTracks(playlists []playlist) []track {
	return lo.FlatMap(playlists, func(list playlist, _ int) []track { return list.Tracks })
}
