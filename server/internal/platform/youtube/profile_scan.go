package youtube

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

func (observer *observer) scanProfiles(ctx context.Context, lookups map[string]model.Lookup) *model.ProfileScan {
	var uploads []artTrack
	var firstErr error
	for _, channelID := range observer.request.ProfileIDs {
		tracks, err := observer.reader.listUploads(ctx, channelID)
		uploads, firstErr = append(uploads, tracks...), cmp.Or(firstErr, err)
	}
	if firstErr == nil && len(uploads) == 0 {
		firstErr = transport.ValidateEmptyProfiles(observer.request.ProfileIDs, lookups)
	}

	uploadsByID := lo.KeyBy(uploads, func(track artTrack) string { return track.videoID })
	editions := lo.Filter(trackedition.ListFoundEditions(observer.request.Releases, lookups), func(edition model.Edition, _ int) bool {
		return slices.ContainsFunc(edition.Tracks, func(track model.EditionTrack) bool { return lo.HasKey(uploadsByID, track.ID) })
	})
	otherTracks := lo.WithoutBy(uploads, func(track artTrack) string { return track.videoID }, trackedition.ListTrackIDs(editions...)...)
	for _, group := range groupTracks(otherTracks) {
		if slices.ContainsFunc(group, artTrack.isPlayable) {
			editions = append(editions, buildEdition(group, model.Edition{}, observer.request))
		}
	}
	return &model.ProfileScan{Editions: editions, Failure: transport.ToFailure(firstErr)}
}
