package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// StartMovePlatform records what a platform shows of release when a move starts, so that
// neither its listing nor a duplicate on the profile ever counts as the new version.
func StartMovePlatform(release model.Release, listing model.Listing, scannedEditions []model.Edition) model.MovePlatform {
	row := model.MovePlatform{Platform: listing.Platform, State: model.MovePlatformWaiting, IsOldVersionLive: wasLive(listing)}
	duplicates := lo.Filter(scannedEditions, func(edition model.Edition, _ int) bool { return isVersionOf(release, edition) })
	return recordOldEditions(row, listing.Edition, duplicates)
}

func recordOldEditions(row model.MovePlatform, listedEdition *model.Edition, duplicates []model.Edition) model.MovePlatform {
	editionIDs := lo.Map(duplicates, func(edition model.Edition, _ int) string { return edition.ID })
	if listedEdition != nil {
		editionIDs = append(editionIDs, listedEdition.ID)
		row.OldDate = listedEdition.Date
	}
	row.OldEditionIDs = lo.Union(row.OldEditionIDs, editionIDs)
	return row
}

// isVersionOf reports whether edition is a delivery of release. Sharing one
// recording, as a single or a compilation does, is not enough.
func isVersionOf(release model.Release, edition model.Edition) bool {
	if edition.UPC == release.UPC {
		return true
	}
	if len(release.Tracks) == 0 || len(edition.Tracks) == 0 {
		return titlematch.IsSameTitle(release.Title, edition.Title)
	}
	trackCount := max(edition.TrackCount, len(edition.Tracks))
	commonCount := len(pairTracks(release.Tracks, edition.Tracks, hasSameISRC, hasSameTitle))
	return titlematch.IsSameTrackList(commonCount, len(release.Tracks), trackCount) ||
		(trackCount == len(release.Tracks) && titlematch.IsSameTitle(release.Title, edition.Title))
}
