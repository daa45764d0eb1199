package detection

import (
	"cmp"
	"strconv"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// NewSnapshot returns the fields of edition whose change raises an alert.
func NewSnapshot(edition model.Edition) model.Snapshot {
	return model.Snapshot{
		Title:      model.RemoveStoreSuffix(edition.Title),
		Date:       edition.Date,
		ArtistName: edition.ArtistName,
		TrackCount: edition.TrackCount,
		RestrictedTrackCount: lo.CountBy(edition.Tracks, func(track model.EditionTrack) bool {
			return track.Playability == model.PlaybackRestricted
		}),
	}
}

// completeBaseline makes the first value that a platform shows for a field its baseline.
func completeBaseline(release model.Release, listing model.Listing) model.Snapshot {
	baseline, snapshot := *listing.Baseline, NewSnapshot(*listing.Edition)
	baseline.Title = cmp.Or(baseline.Title, snapshot.Title)
	baseline.Date = cmp.Or(baseline.Date, snapshot.Date)
	baseline.ArtistName = cmp.Or(baseline.ArtistName, snapshot.ArtistName)
	baseline.TrackCount = cmp.Or(baseline.TrackCount, snapshot.TrackCount)
	// A lifted restriction is no change, but its return is one.
	baseline.RestrictedTrackCount = min(baseline.RestrictedTrackCount, snapshot.RestrictedTrackCount)
	if listing.Platform == model.PlatformYouTubeMusic {
		// YouTube shows no track count, so the count rises as the release's tracks are found.
		baseline.TrackCount = max(baseline.TrackCount, min(snapshot.TrackCount, len(release.Tracks)))
	}
	return baseline
}

// getNewVersionBaseline returns nil, which makes edition its own baseline, unless edition
// shows the same details as the old version: then an unresolved change is still there.
func getNewVersionBaseline(listing model.Listing, edition model.Edition) *model.Snapshot {
	if listing.Edition != nil && NewSnapshot(*listing.Edition) == NewSnapshot(edition) {
		return listing.Baseline
	}
	return nil
}

// AcceptDetailChange applies the user's closing of a detail-change alert. The baseline
// advances only to the values in that alert, so a later change still raises its own.
func AcceptDetailChange(listing model.Listing, alert model.Alert) (model.Listing, model.Alert) {
	alert.IsCurrent = false
	if listing.State == model.ListingChanged {
		listing.State = model.ListingLive
	}
	if listing.Baseline == nil {
		return listing, alert
	}
	baseline := *listing.Baseline
	for _, change := range alert.Evidence.Changes {
		// compareSnapshots formatted the counts, so they always parse.
		count, _ := strconv.Atoi(change.After)
		switch change.Field {
		case model.FieldTitle:
			baseline.Title = change.After
		case model.FieldDate:
			baseline.Date = model.ReleaseDate(change.After)
		case model.FieldArtistName:
			baseline.ArtistName = change.After
		case model.FieldTrackCount:
			baseline.TrackCount = count
		case model.FieldPlayback:
			baseline.RestrictedTrackCount = count
		case model.FieldUPC, model.FieldISRCs:
		}
	}
	listing.Baseline = &baseline
	return listing, alert
}
