// Package trackedition holds the rules that adapters share when they assemble
// editions from single tracks, as on YouTube Music and SoundCloud.
package trackedition

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// SortLongestFirst orders releases so that an album claims its tracks before a
// single with one of its recordings is looked up.
func SortLongestFirst(releases []platform.ReleaseQuery) []platform.ReleaseQuery {
	return slices.SortedStableFunc(slices.Values(releases), func(a, b platform.ReleaseQuery) int {
		return len(b.Recordings) - len(a.Recordings)
	})
}

// SelectValue derives an edition's field from its tracks' values. It keeps stored
// while any track has it, so that losing one track changes no detail, and
// otherwise returns the most common value.
func SelectValue[Value ~string](stored Value, values []Value) Value {
	values = lo.Compact(values)
	if len(values) == 0 || slices.Contains(values, stored) {
		return stored
	}
	counts := lo.CountValues(values)
	return lo.MaxBy(values, func(a, b Value) bool { return counts[a] > counts[b] })
}

// SelectID returns the track ID that named these tracks in the previous scan, or else the first.
func SelectID(tracks []model.EditionTrack, scannedEditions map[string]model.Edition) string {
	wasScanned := func(track model.EditionTrack) bool { return lo.HasKey(scannedEditions, track.ID) }
	return lo.FindOrElse(tracks, tracks[0], wasScanned).ID
}

// ListTrackIDs returns the IDs of all tracks of editions.
func ListTrackIDs(editions ...model.Edition) []string {
	return lo.FlatMap(editions, func(edition model.Edition, _ int) []string {
		return lo.Map(edition.Tracks, func(track model.EditionTrack, _ int) string { return track.ID })
	})
}

// ListFoundEditions returns each edition in lookups once. A profile scan lists
// them unchanged, so that it groups and names their tracks as the lookups did.
func ListFoundEditions(releases []platform.ReleaseQuery, lookups map[string]model.Lookup) []model.Edition {
	var editions []model.Edition
	for _, query := range releases {
		lookup := lookups[query.ReleaseID]
		if lookup.Edition != nil {
			editions = append(editions, *lookup.Edition)
		}
		editions = append(editions, lookup.OtherEditions...)
	}
	return lo.UniqBy(editions, func(edition model.Edition) string { return edition.ID })
}

// ListProfileIDs returns the profiles of editions, without the shared ones.
func ListProfileIDs(editions ...model.Edition) []string {
	return lo.Uniq(lo.FlatMap(editions, func(edition model.Edition, _ int) []string {
		return lo.FilterMap(edition.Profiles, func(profile model.Profile, _ int) (string, bool) { return profile.ID, !profile.IsShared })
	}))
}
