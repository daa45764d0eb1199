package albumlookup

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// filterByRelease returns the albums that are, or may be, editions of the queried release.
// Without UPCs, a clean edition that shares most ISRCs matches too. So an inexact match
// counts only when there is no exact one and it belongs to no other release.
func (observer *observer) filterByRelease(albums []*Album, query platform.ReleaseQuery) []*Album {
	if observer.client.barcodeFinder != nil {
		return filterByUPC(albums, query.UPC)
	}
	isMatch := func(album *Album) bool { return observer.client.settings.MatchRelease(album, query) }
	isExactMatch := func(album *Album) bool { return isMatch(album) && album.hasISRCs(query.ListISRCs()) }
	hasExactMatch := slices.ContainsFunc(albums, isExactMatch)
	return lo.Filter(albums, func(album *Album, _ int) bool {
		if album.isUnverified() || isExactMatch(album) {
			return true
		}
		return isMatch(album) && !hasExactMatch && !observer.belongsToOtherRelease(album, query)
	})
}

func (observer *observer) belongsToOtherRelease(album *Album, query platform.ReleaseQuery) bool {
	matchesEdition := func(other model.Edition) bool {
		return other.ID != lo.FromPtr(query.StoredEdition).ID && (other.ID == album.ID || album.hasISRCs(other.ISRCs()))
	}
	matchesQuery := func(other platform.ReleaseQuery) bool {
		return other.ReleaseID != query.ReleaseID && album.hasISRCs(other.ListISRCs())
	}
	return slices.ContainsFunc(observer.request.ListClaimedEditions(), matchesEdition) ||
		slices.ContainsFunc(observer.request.Releases, matchesQuery)
}
