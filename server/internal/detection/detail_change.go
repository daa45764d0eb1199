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
func (evaluator *evaluator) applyDetails(release model.Release, previous, listing model.Listing) model.Listing {
	alert := newListingAlert(model.KindDetailsChanged, listing)
	if listing.Baseline == nil {
		listing.State, listing.Baseline = model.ListingLive, new(NewSnapshot(*listing.Edition))
		evaluator.findings.addWithdrawn(alert)
		return listing
	}
	previousChanges := evaluator.listChanges(release, previous)
	listing.Baseline = new(completeBaseline(release, listing))
	changes := evaluator.listChanges(release, listing)

	if len(changes) == 0 {
		listing.State = model.ListingLive
		evaluator.findings.addEnded(alert)
		if len(previousChanges) > 0 {
			evaluator.addEvent(listing, model.ListingEvent{Type: model.EventChangeReverted})
		}
		return listing
	}
	listing.State = model.ListingChanged
	alert.Severity = getChangeSeverity(changes)
	alert.Evidence = withChanges(alert.Evidence, changes)
	evaluator.findings.addPresent(alert)
	if !slices.Equal(changes, previousChanges) {
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventChanged, Changes: changes})
	}
	return listing
}

// listChanges leaves out the differences that another alert already reports.
func (evaluator *evaluator) listChanges(release model.Release, listing model.Listing) []model.FieldChange {
	baseline, snapshot := *listing.Baseline, NewSnapshot(*listing.Edition)
	if evaluator.isMisfiled(*listing.Edition) {
		snapshot.ArtistName = baseline.ArtistName
	}
	if snapshot.TrackCount < baseline.TrackCount &&
		snapshot.TrackCount+countDelistedTakedowns(release, listing) == baseline.TrackCount {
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
	for _, change := range changes {
		if change.Field == model.FieldTitle || change.Field == model.FieldDate {
			return model.SeverityMedium
		}
	}
	return model.SeverityLow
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
