package detection

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// creditConjunctions join the names in an artist credit, and stores choose them freely.
var creditConjunctions = []string{"&", "and", "x", "with", "feat.", "ft.", "featuring"}

// applyDetails compares a found listing with its baseline and sets its state to live or changed.
func (e *evaluator) applyDetails(release model.Release, previous, listing model.Listing) model.Listing {
	var previousChanges []model.FieldChange
	if listing.Baseline != nil && previous.Edition != nil {
		previousChanges = e.listChanges(release, previous)
	}
	listing.Baseline = new(completeBaseline(listing.Baseline, NewSnapshot(*listing.Edition)))
	changes := e.listChanges(release, listing)
	alert := newListingAlert(model.KindDetailsChanged, listing)

	if len(changes) == 0 {
		listing.State = model.ListingLive
		e.findings.addEnded(alert)
		if len(previousChanges) > 0 {
			e.addEvent(listing, model.ListingEvent{Type: model.EventChangeReverted})
		}
		return listing
	}
	listing.State = model.ListingChanged
	alert.Severity = getChangeSeverity(changes)
	alert.Evidence = withChanges(alert.Evidence, changes)
	e.findings.addPresent(alert)
	if !slices.Equal(changes, previousChanges) {
		e.addEvent(listing, model.ListingEvent{Type: model.EventChanged, Changes: changes})
	}
	return listing
}

// listChanges leaves out the differences that another alert already reports.
func (e *evaluator) listChanges(release model.Release, listing model.Listing) []model.FieldChange {
	baseline, snapshot := *listing.Baseline, NewSnapshot(*listing.Edition)
	if e.isMisfiled(*listing.Edition) {
		snapshot.ArtistName = baseline.ArtistName
	}
	if snapshot.TrackCount < baseline.TrackCount && snapshot.TrackCount+countDelistedTakedowns(release, listing) == baseline.TrackCount {
		snapshot.TrackCount = baseline.TrackCount
	}
	return compareSnapshots(baseline, snapshot)
}

// countDelistedTakedowns counts the tracks that became unplayable and then left the track list.
func countDelistedTakedowns(release model.Release, listing model.Listing) int {
	editionTracks := matchTracks(release.Tracks, *listing.Edition)
	return lo.CountBy(listTakenDownTracks(release, listing.TrackMisses), func(track model.Track) bool {
		return !lo.HasKey(editionTracks, track.ID)
	})
}

// compareSnapshots skips a field that snapshot does not show.
func compareSnapshots(baseline, snapshot model.Snapshot) []model.FieldChange {
	var changes []model.FieldChange
	addChange := func(field model.ChangedField, before, after string) {
		changes = append(changes, model.FieldChange{Field: field, Before: before, After: after})
	}
	if snapshot.Title != "" && !model.IsSameText(baseline.Title, snapshot.Title) {
		addChange(model.FieldTitle, baseline.Title, snapshot.Title)
	}
	if !baseline.Date.Matches(snapshot.Date) {
		addChange(model.FieldDate, string(baseline.Date), string(snapshot.Date))
	}
	if snapshot.ArtistName != "" && !isSameCredit(baseline.ArtistName, snapshot.ArtistName) {
		addChange(model.FieldArtistName, baseline.ArtistName, snapshot.ArtistName)
	}
	if snapshot.TrackCount != 0 && snapshot.TrackCount != baseline.TrackCount {
		addChange(model.FieldTrackCount, strconv.Itoa(baseline.TrackCount), strconv.Itoa(snapshot.TrackCount))
	}
	if snapshot.RestrictedTrackCount > baseline.RestrictedTrackCount {
		addChange(model.FieldPlayback, strconv.Itoa(baseline.RestrictedTrackCount), strconv.Itoa(snapshot.RestrictedTrackCount))
	}
	return changes
}

// isSameCredit ignores the order of the names and how they are joined.
func isSameCredit(a, b string) bool {
	listWords := func(credit string) []string {
		words := strings.FieldsFunc(model.NormalizeText(credit), func(r rune) bool { return unicode.IsSpace(r) || r == ',' })
		return lo.Without(words, creditConjunctions...)
	}
	return a == b || lo.ElementsMatch(listWords(a), listWords(b))
}

func getChangeSeverity(changes []model.FieldChange) model.Severity {
	isMajor := slices.ContainsFunc(changes, func(change model.FieldChange) bool {
		return change.Field == model.FieldTitle || change.Field == model.FieldDate
	})
	return lo.Ternary(isMajor, model.SeverityMedium, model.SeverityLow)
}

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
func completeBaseline(baseline *model.Snapshot, snapshot model.Snapshot) model.Snapshot {
	if baseline == nil {
		return snapshot
	}
	return model.Snapshot{
		Title:      cmp.Or(baseline.Title, snapshot.Title),
		Date:       cmp.Or(baseline.Date, snapshot.Date),
		ArtistName: cmp.Or(baseline.ArtistName, snapshot.ArtistName),
		TrackCount: cmp.Or(baseline.TrackCount, snapshot.TrackCount),
		// A lifted restriction is no change, but its return is one.
		RestrictedTrackCount: min(baseline.RestrictedTrackCount, snapshot.RestrictedTrackCount),
	}
}

// keepOmittedDetails fills the fields that the platform stopped showing with their
// last values, so that an omission does not resolve a detail-change alert.
func keepOmittedDetails(edition model.Edition, previous *model.Edition) model.Edition {
	if previous == nil || previous.ID != edition.ID {
		return edition
	}
	edition.Title = cmp.Or(edition.Title, previous.Title)
	edition.Date = cmp.Or(edition.Date, previous.Date)
	edition.ArtistName = cmp.Or(edition.ArtistName, previous.ArtistName)
	edition.TrackCount = cmp.Or(edition.TrackCount, previous.TrackCount)
	return edition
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
