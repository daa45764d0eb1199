package platform

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// ListISRCs returns each known ISRC of the release once, in track order.
func (query ReleaseQuery) ListISRCs() []model.ISRC {
	return lo.Compact(lo.UniqMap(query.Recordings, func(recording model.Recording, _ int) model.ISRC { return recording.ISRC }))
}

// ListStoredEditions returns the stored editions of the request's releases.
func (request Request) ListStoredEditions() []model.Edition {
	return lo.FilterMap(request.Releases, func(query ReleaseQuery, _ int) (model.Edition, bool) {
		return lo.FromPtr(query.StoredEdition), query.StoredEdition != nil
	})
}

// ListClaimedEditions returns the editions that belong to one of the artist's releases, some of them twice.
func (request Request) ListClaimedEditions() []model.Edition {
	return append(request.ListStoredEditions(), request.CatalogEditions...)
}

// HasProfileToScan reports whether the observation must include a ProfileScan.
func (request Request) HasProfileToScan() bool {
	return request.ScanProfile && len(request.ProfileIDs) > 0
}

// NewLookup returns the conclusive result for a release whose live editions are
// editions, with the listing first.
func NewLookup(query ReleaseQuery, editions []model.Edition, isSearchComplete bool) model.Lookup {
	lookup := model.Lookup{Outcome: model.OutcomeAbsent, IsEditionSearchComplete: query.FindOtherEditions && isSearchComplete}
	if len(editions) == 0 {
		return lookup
	}
	lookup.Outcome, lookup.Edition = model.OutcomeFound, &editions[0]
	if query.FindOtherEditions {
		lookup.OtherEditions = editions[1:]
	}
	return lookup
}
