package youtube

import (
	"context"
	"errors"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

var errProfileRequired = transport.NewError(model.ReasonProfileRequired, "lookup needs the ID of the artist's Topic channel")

// findEditions returns the release's live editions other than the stored one. With
// an error the list can be incomplete, and an empty one proves no absence.
func (observer *observer) findEditions(ctx context.Context, query platform.ReleaseQuery, isStoredEditionLive bool) ([]model.Edition, error) {
	if query.StoredEdition == nil {
		return observer.discoverEditions(ctx, query)
	}
	purpose := replacementSearch
	if isStoredEditionLive {
		purpose = discoverySearch
	}
	tracks, err := observer.listCandidateTracks(ctx, query, purpose)
	return observer.matchEditions(tracks, query), err
}

// discoverEditions looks for a release that has never been found. It searches when the
// uploads lack it, because Art Tracks can be filed under a shared or a collaborator's channel.
func (observer *observer) discoverEditions(ctx context.Context, query platform.ReleaseQuery) ([]model.Edition, error) {
	if query.Title == "" {
		return nil, transport.ErrNamesRequired
	}
	uploads, listedChannelIDs, err := observer.listUploads(ctx, observer.channelIDs)
	if editions := observer.matchEditions(uploads, query); len(editions) > 0 || err != nil {
		return editions, err
	}
	results, err := observer.reader.searchTracks(ctx, discoverySearch, observer.request.ArtistName, query.Title)
	if err != nil {
		return nil, err
	}
	editions := observer.matchEditions(slices.Concat(uploads, results), query)
	switch {
	case len(observer.channelIDs) == 0 && len(trackedition.ListProfileIDs(editions...)) > 1:
		// Several artists of this name have a release with this title.
		return nil, errProfileRequired
	case len(editions) > 0:
		return editions, nil
	case len(observer.request.ProfileIDs) == 0:
		return nil, errProfileRequired
	case len(listedChannelIDs) < len(observer.channelIDs):
		return nil, errNoUploads
	default:
		return nil, nil
	}
}

// listCandidateTracks returns the tracks among which a new delivery of the stored
// edition would be. It searches only when no uploads playlist covers that edition's channel.
func (observer *observer) listCandidateTracks(ctx context.Context, query platform.ReleaseQuery, purpose searchPurpose) ([]artTrack, error) {
	storedChannelIDs := trackedition.ListProfileIDs(*query.StoredEdition)
	uploads, listedChannelIDs, err := observer.listUploads(ctx, lo.Union(observer.channelIDs, storedChannelIDs))
	if err != nil || lo.Some(listedChannelIDs, storedChannelIDs) {
		return uploads, err
	}
	results, err := observer.reader.searchTracks(ctx, purpose, observer.request.ArtistName, query.Title)
	return slices.Concat(uploads, results), err
}

// listUploads skips the channels that have no uploads playlist, and names the others.
func (observer *observer) listUploads(ctx context.Context, channelIDs []string) (tracks []artTrack, listedChannelIDs []string, err error) {
	for _, channelID := range channelIDs {
		uploads, err := observer.reader.listUploads(ctx, channelID)
		if errors.Is(err, errNoUploads) {
			continue
		}
		if err != nil {
			return tracks, listedChannelIDs, err
		}
		tracks, listedChannelIDs = append(tracks, uploads...), append(listedChannelIDs, channelID)
	}
	return tracks, listedChannelIDs, nil
}

func (observer *observer) matchEditions(tracks []artTrack, query platform.ReleaseQuery) []model.Edition {
	groups := findMatchingGroups(observer.removeClaimedTracks(tracks), query)
	return lo.FilterMap(groups, func(group []artTrack, _ int) (model.Edition, bool) {
		edition := buildEdition(group, model.Edition{}, observer.request)
		return edition, !observer.isNamesakeSingle(edition)
	})
}

// isNamesakeSingle reports whether one equal title is all that ties an edition on a
// namesake's channel to the artist. That is more often the namesake's own song.
func (observer *observer) isNamesakeSingle(edition model.Edition) bool {
	channelIDs := trackedition.ListProfileIDs(edition)
	return edition.TrackCount == 1 && len(channelIDs) > 0 && len(observer.channelIDs) > 0 && !lo.Some(observer.channelIDs, channelIDs)
}
