package albumlookup

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// addOtherEditions returns lookup with the other live editions that could be the release's new version.
func (observer *observer) addOtherEditions(ctx context.Context, query platform.ReleaseQuery, lookup model.Lookup) model.Lookup {
	albums, isComplete := observer.searchEditions(ctx, query)
	lookup.IsEditionSearchComplete = isComplete
	for _, album := range filterLive(albums) {
		method, isMatch := matchAlbum(album, query)
		if isMatch && album.ID != lo.FromPtr(lookup.Edition).ID {
			lookup.OtherEditions = append(lookup.OtherEditions, album.toEdition(method))
		}
	}
	return lookup
}

// searchEditions runs every search even when one fails, and reports whether all were conclusive.
func (observer *observer) searchEditions(ctx context.Context, query platform.ReleaseQuery) (albums []*Album, isComplete bool) {
	profileAlbums := observer.listProfiles(ctx)
	isComplete = profileAlbums.err == nil
	collect := func(results []*Album, err error) {
		albums = append(albums, results...)
		isComplete = isComplete && err == nil
	}

	if query.NewEditionID != "" {
		newVersions, err := observer.getAlbums(ctx, []string{query.NewEditionID})
		if slices.ContainsFunc(newVersions, (*Album).isUnverified) {
			err = errUnverifiable
		}
		collect(newVersions, err)
	}
	collect(observer.getAlbums(ctx, profileAlbums.findIDs(query.Title)))
	for _, barcode := range observer.client.listBarcodes(query.UPC) {
		collect(observer.findByBarcode(ctx, barcode))
	}
	for _, isrc := range query.ListISRCs() {
		collect(observer.findByISRC(ctx, isrc))
	}
	return albums, isComplete
}

// matchAlbum returns the strongest evidence that ties album to the queried release.
func matchAlbum(album *Album, query platform.ReleaseQuery) (method model.MatchMethod, isMatch bool) {
	switch {
	case album.UPC != "" && album.UPC == query.UPC:
		return model.MatchedByUPC, true
	case lo.Some(album.ISRCs(), query.ListISRCs()):
		return model.MatchedByISRC, true
	default:
		return model.MatchedByTitle, model.IsSameText(album.Title, query.Title)
	}
}
