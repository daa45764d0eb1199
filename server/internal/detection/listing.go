package detection

import (
	"time"

	"stillspin.app/server/internal/model"
)

// staleDelay is how long past its due time a listing keeps showing its last result.
const staleDelay = 24 * time.Hour

// GetStaleTime returns when a listing that is up to date at now starts to show as unknown.
func GetStaleTime(now time.Time, checkInterval time.Duration) time.Time {
	return now.Add(checkInterval + staleDelay)
}

func (evaluator *evaluator) applyLookup(release model.Release, listing model.Listing, lookup model.Lookup) model.Listing {
	if move, isMoving := evaluator.state.Moves[release.ID]; isMoving {
		listing, lookup = evaluator.applyMove(move, release, listing, lookup)
	} else if listing.IsAwaitingNewVersion {
		lookup = evaluator.substituteLateVersion(release, lookup)
	}

	switch lookup.Outcome {
	case model.OutcomeFound:
		listing = evaluator.applyFound(release, listing, *lookup.Edition)
	case model.OutcomeAbsent:
		listing = evaluator.applyAbsent(release, listing, lookup.IsBlockedInMarket)
	default:
		listing.UnknownReason = lookup.Failure.Reason
		return listing
	}
	listing.ObservedAt = &evaluator.input.ObservedAt
	listing.StaleAt = new(GetStaleTime(evaluator.input.Now, evaluator.input.CheckInterval))
	return listing
}

func (evaluator *evaluator) applyFound(release model.Release, previous model.Listing, edition model.Edition) model.Listing {
	listing := previous
	listing.UnknownReason = ""
	listing.LastSeenAt = &evaluator.input.ObservedAt
	listing.Misses = model.MissStreak{}
	listing.IsBlockedInMarket = false
	listing.IsNotDelivered = false
	listing.Edition = new(keepOmittedDetails(edition, previous.Edition))

	if !previous.HasBeenLive() {
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventFirstSeen})
	} else if previous.State == model.ListingMissing {
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventBack})
	}
	if evaluator.isSwitchToNewVersion(previous, edition) {
		listing.Baseline = getNewVersionBaseline(previous, edition)
		listing.IsAwaitingNewVersion = false
		evaluator.addEvent(listing, model.ListingEvent{Type: model.EventMoved})
	}
	// A pre-release page is still being filled in, so nothing is compared with it.
	if previous.HasBeenLive() && release.IsUpcoming(*previous.LastSeenAt) {
		listing.Baseline = nil
	}

	evaluator.findings.addEnded(newListingAlert(model.KindReleaseRemoved, listing))
	if !release.IsUpcoming(evaluator.input.ObservedAt) {
		listing.TrackMisses = evaluator.applyTracks(release, previous, *listing.Edition)
		evaluator.detectMisfiling(listing)
	}
	return evaluator.applyDetails(release, previous, listing)
}

func (evaluator *evaluator) applyAbsent(release model.Release, previous model.Listing, isBlockedInMarket bool) model.Listing {
	listing := previous
	if release.IsUpcoming(evaluator.input.ObservedAt) {
		// A withdrawn pre-release page is no takedown. The no-show rule covers release day.
		listing.LastSeenAt, listing.Baseline, listing.Misses = nil, nil, model.MissStreak{}
	}
	if wasLive(listing) {
		listing.Misses = evaluator.countMiss(listing.Misses)
		if !listing.Misses.IsConfirmed() {
			listing.State, listing.UnknownReason = model.ListingUnknown, model.ReasonConfirming
			return listing
		}
	}

	listing.State, listing.UnknownReason = model.ListingMissing, ""
	// YouTube shows a block only for stored IDs, which its retention rule removes.
	if isEditionExpired := listing.HasBeenLive() && listing.Edition == nil; !isEditionExpired {
		listing.IsBlockedInMarket = isBlockedInMarket
	}
	if !listing.HasBeenLive() {
		return listing
	}
	if previous.State != model.ListingMissing || previous.IsBlockedInMarket != listing.IsBlockedInMarket {
		evaluator.addEvent(listing, newTakedownEvent(listing))
	}
	evaluator.findings.addPresent(newTakedownAlert(listing, evaluator.state.Artist.Market))
	return listing
}

func isLive(listing model.Listing) bool {
	return listing.State.IsLive()
}

// wasLive reports whether the listing has been found and no absence has been confirmed since.
func wasLive(listing model.Listing) bool {
	return listing.HasBeenLive() && listing.State != model.ListingMissing
}

// countMiss ignores a check that was already in progress when the previous miss was
// recorded, because both can have seen the same transient fault.
func (evaluator *evaluator) countMiss(streak model.MissStreak) model.MissStreak {
	if streak.MissCount == 0 {
		streak = model.MissStreak{MissCount: 1, FirstMissedAt: &evaluator.input.Now, LastMissedAt: &evaluator.input.Now}
	} else if streak.IsPending() && evaluator.input.Check.StartedAt.After(*streak.LastMissedAt) {
		streak.MissCount++
		streak.LastMissedAt = &evaluator.input.Now
	}
	if streak.IsPending() {
		evaluator.result.NeedsConfirmation = true
	}
	return streak
}

func newTakedownEvent(listing model.Listing) model.ListingEvent {
	if listing.IsBlockedInMarket {
		return model.ListingEvent{Type: model.EventBlocked}
	}
	return model.ListingEvent{Type: model.EventMissing}
}

func newTakedownAlert(listing model.Listing, market string) model.Alert {
	alert := newListingAlert(model.KindReleaseRemoved, listing)
	alert.Evidence.LastSeenAt = listing.LastSeenAt
	alert.Evidence.FirstMissedAt = listing.Misses.FirstMissedAt
	if listing.IsBlockedInMarket {
		alert.Kind, alert.Evidence.Market = model.KindMarketBlocked, market
	}
	return alert
}
