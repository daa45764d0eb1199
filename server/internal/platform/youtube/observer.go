package youtube

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

// observer holds the state of one Observe call.
type observer struct {
	request platform.Request
	api     *apiCaller
	reader  *trackReader
	// channelIDs are the artist's profile IDs or, without any, the channels of the editions found so far.
	channelIDs []string
	// claimedVideoIDs belong to a release already, so they cannot stand in for another.
	claimedVideoIDs map[string]bool
}

func newObserver(client *Client, request platform.Request) *observer {
	api := &apiCaller{client: client}
	return &observer{
		request:         request,
		api:             api,
		reader:          newTrackReader(api, request.Market),
		channelIDs:      request.ProfileIDs,
		claimedVideoIDs: map[string]bool{},
	}
}

func (observer *observer) observe(ctx context.Context) model.Observation {
	observer.claimEditions(observer.request.ListClaimedEditions()...)
	observer.reader.loadVideos(ctx, trackedition.ListTrackIDs(observer.request.ListStoredEditions()...))

	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range trackedition.SortLongestFirst(observer.request.Releases) {
		observation.Lookups[query.ReleaseID] = observer.lookUpRelease(ctx, query)
	}
	if observer.request.HasProfileToScan() {
		observation.ProfileScan = observer.scanProfiles(ctx, observation.Lookups)
	}
	return observation
}

func (observer *observer) lookUpRelease(ctx context.Context, query platform.ReleaseQuery) model.Lookup {
	storedTracks, err := observer.reader.listTracks(ctx, trackedition.ListTrackIDs(lo.FromPtr(query.StoredEdition)))
	if err != nil {
		return transport.NewInconclusiveLookup(err)
	}
	var editions []model.Edition
	if slices.ContainsFunc(storedTracks, artTrack.isPlayable) {
		editions = append(editions, observer.refreshEdition(ctx, query, storedTracks))
	}
	var searchErr error
	if len(editions) == 0 || query.FindOtherEditions {
		var newEditions []model.Edition
		newEditions, searchErr = observer.findEditions(ctx, query, len(editions) > 0)
		editions = append(editions, newEditions...)
	}
	if searchErr == nil {
		searchErr = observer.validateNewVersion(ctx, query.NewEditionID, editions)
	}
	if len(editions) == 0 && searchErr != nil {
		return transport.NewInconclusiveLookup(searchErr)
	}

	lookup := platform.NewLookup(query, editions, searchErr == nil)
	if lookup.Edition == nil {
		lookup.IsBlockedInMarket = slices.ContainsFunc(storedTracks, artTrack.isBlockedInMarket)
		return lookup
	}
	observer.claimEditions(*lookup.Edition)
	return lookup
}

// validateNewVersion returns an error when editions lack the move's new version although its video still plays.
func (observer *observer) validateNewVersion(ctx context.Context, videoID string, editions []model.Edition) error {
	if videoID == "" || slices.ContainsFunc(editions, func(edition model.Edition) bool { return edition.HasID(videoID) }) {
		return nil
	}
	tracks, err := observer.reader.listTracks(ctx, []string{videoID})
	if slices.ContainsFunc(tracks, artTrack.isPlayable) {
		return transport.NewError(model.ReasonUnverifiable, "search omits the playable video %s", videoID)
	}
	return err
}

func (observer *observer) claimEditions(editions ...model.Edition) {
	for _, videoID := range trackedition.ListTrackIDs(editions...) {
		observer.claimedVideoIDs[videoID] = true
	}
	if len(observer.request.ProfileIDs) == 0 {
		observer.channelIDs = lo.Union(observer.channelIDs, trackedition.ListProfileIDs(editions...))
	}
}

func (observer *observer) removeClaimedTracks(tracks []artTrack) []artTrack {
	tracks = lo.UniqBy(tracks, func(track artTrack) string { return track.videoID })
	return lo.Reject(tracks, func(track artTrack, _ int) bool { return observer.claimedVideoIDs[track.videoID] })
}
