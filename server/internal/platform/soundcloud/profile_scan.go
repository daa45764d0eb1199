package soundcloud

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

func (observer *observer) scanProfiles(lookups map[string]model.Lookup) *model.ProfileScan {
	err := observer.content.missingProfileErr
	if err == nil && len(observer.content.tracks) == 0 {
		err = transport.ValidateEmptyProfiles(observer.request.ProfileIDs, lookups)
	}
	return &model.ProfileScan{Editions: observer.listProfileEditions(lookups), Failure: transport.ToFailure(err)}
}

// listProfileEditions omits other uploads without an ISRC, because artists also post demos and mixes.
func (observer *observer) listProfileEditions(lookups map[string]model.Lookup) []model.Edition {
	editions := lo.Filter(trackedition.ListFoundEditions(observer.request.Releases, lookups), func(edition model.Edition, _ int) bool {
		return lo.Some(trackedition.ListProfileIDs(edition), observer.request.ProfileIDs)
	})
	otherTracks := lo.WithoutBy(observer.content.tracks, track.getURN, trackedition.ListTrackIDs(editions...)...)
	otherTracks = lo.Filter(otherTracks, func(item track, _ int) bool { return item.getISRC() != "" })
	slices.Reverse(otherTracks)

	editionIDs := lo.SliceToMap(otherTracks, func(item track) (string, string) { return item.URN, item.URN })
	for _, list := range observer.content.playlists {
		for _, item := range list.Tracks {
			editionIDs[item.URN] = list.URN
		}
	}
	for _, tracks := range lo.PartitionBy(otherTracks, func(item track) string { return editionIDs[item.URN] }) {
		editions = append(editions, observer.buildEdition(tracks, model.Edition{ID: editionIDs[tracks[0].URN]}))
	}
	return editions
}
