package youtube

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
)

// refreshEdition returns the current state of a stored edition that is still live.
// remainingTracks are those of its videos that still exist.
func (observer *observer) refreshEdition(ctx context.Context, query platform.ReleaseQuery, remainingTracks []artTrack) model.Edition {
	stored := *query.StoredEdition
	tracks := lo.Map(stored.Tracks, func(storedTrack model.EditionTrack, _ int) artTrack {
		if track, exists := lo.Find(remainingTracks, func(track artTrack) bool { return track.videoID == storedTrack.ID }); exists {
			return track
		}
		return artTrack{
			videoID:     storedTrack.ID,
			title:       storedTrack.Title,
			titleKey:    titlematch.GetKey(storedTrack.Title),
			playability: model.Unplayable,
		}
	})
	if !lo.EveryBy(tracks, artTrack.isPlayable) {
		observer.replaceUnplayableTracks(ctx, query, tracks)
	}
	if len(tracks) < len(query.Recordings) {
		tracks = append(tracks, observer.listLateTracks(ctx, query, tracks)...)
	}
	return buildEdition(tracks, stored, observer.request)
}

func (observer *observer) replaceUnplayableTracks(ctx context.Context, query platform.ReleaseQuery, tracks []artTrack) {
	candidates, err := observer.listCandidateTracks(ctx, query, trackReplacementSearch)
	replacements := observer.indexDeliveryTracks(candidates, *query.StoredEdition)
	for index, track := range tracks {
		if track.isPlayable() {
			continue
		}
		if replacement, isFound := replacements[track.titleKey]; isFound {
			tracks[index] = replacement
			delete(replacements, track.titleKey)
		} else if err != nil {
			tracks[index].playability = model.PlayabilityUnknown
		}
	}
}

// listLateTracks returns the recordings that YouTube generated after the edition was found.
func (observer *observer) listLateTracks(ctx context.Context, query platform.ReleaseQuery, tracks []artTrack) []artTrack {
	// After a failure the edition stays as it is, and the next check looks again.
	uploads, _, _ := observer.listUploads(ctx, observer.channelIDs)
	candidates := observer.indexDeliveryTracks(uploads, *query.StoredEdition)
	knownKeys := lo.Map(tracks, func(track artTrack, _ int) string { return track.titleKey })
	return lo.FilterMap(lo.Without(lo.Uniq(listRecordingKeys(query)), knownKeys...), func(titleKey string, _ int) (artTrack, bool) {
		track, isFound := candidates[titleKey]
		return track, isFound
	})
}

// indexDeliveryTracks returns, by title key, the playable tracks that were delivered as
// part of edition. Another distributor's tracks form a new edition instead.
func (observer *observer) indexDeliveryTracks(tracks []artTrack, edition model.Edition) map[string]artTrack {
	releaseKey := titlematch.GetKey(edition.Title)
	return lo.FilterSliceToMap(observer.removeClaimedTracks(tracks), func(track artTrack) (string, artTrack, bool) {
		isSameDelivery := track.releaseKey == releaseKey && track.provider == edition.Provider && track.date.Matches(edition.Date)
		return track.titleKey, track, isSameDelivery && track.isPlayable()
	})
}
