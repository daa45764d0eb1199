package detection

import (
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// staleDelay is how long past its due time a listing keeps showing its last result.
const staleDelay = 24 * time.Hour

// GetStaleTime returns when a listing that is up to date at now starts to show as unknown.
func GetStaleTime(now time.Time, checkInterval time.Duration) time.Time {
	return now.Add(checkInterval + staleDelay)
}

func (e *evaluator) applyLookup(release model.Release, listing model.Listing, lookup model.Lookup) model.Listing {
	if move, isMoving := e.state.Moves[release.ID]; isMoving {
		listing, lookup = e.applyMove(move, release, listing, lookup)
	} else if listing.IsAwaitingNewVersion {
		lookup = e.substituteLateVersion(release, lookup)
	}

	switch lookup.Outcome {
	case model.OutcomeFound:
		listing = e.applyFound(release, listing, *lookup.Edition)
	case model.OutcomeAbsent:
		listing = e.applyAbsent(release, listing, lookup.IsBlockedInMarket)
	default:
		listing.UnknownReason = lookup.Failure.Reason
		return listing
	}
	listing.ObservedAt = &e.input.ObservedAt
	listing.StaleAt = new(GetStaleTime(e.input.Now, e.input.CheckInterval))
	return listing
}

func (e *evaluator) applyFound(release model.Release, previous model.Listing, edition model.Edition) model.Listing {
	listing := previous
	listing.UnknownReason = ""
	listing.LastSeenAt = &e.input.ObservedAt
	listing.Misses = model.MissStreak{}
	listing.IsBlockedInMarket = false
	listing.IsNotDelivered = false
	listing.Edition = new(keepOmittedDetails(edition, previous.Edition))

	if !previous.HasBeenLive() {
		e.addEvent(listing, model.ListingEvent{Type: model.EventFirstSeen})
	} else if previous.State == model.ListingMissing {
		e.addEvent(listing, model.ListingEvent{Type: model.EventBack})
	}
	if e.isSwitchToNewVersion(previous, edition) {
		listing.Baseline = getNewVersionBaseline(previous, edition)
		listing.IsAwaitingNewVersion = false
		e.addEvent(listing, model.ListingEvent{Type: model.EventMoved})
	}
	// A pre-release page is still being filled in, so nothing is compared with it.
	if previous.HasBeenLive() && release.IsUpcoming(*previous.LastSeenAt) {
		listing.Baseline = nil
	}

	e.findings.addEnded(newListingAlert(model.KindReleaseRemoved, listing))
	if !release.IsUpcoming(e.input.ObservedAt) {
		listing.TrackMisses = e.applyTracks(release, previous, *listing.Edition)
		e.detectMisfiling(listing)
	}
	return e.applyDetails(release, previous, listing)
}

func (e *evaluator) applyAbsent(release model.Release, previous model.Listing, isBlockedInMarket bool) model.Listing {
	listing := previous
	if release.IsUpcoming(e.input.ObservedAt) {
		// A withdrawn pre-release page is no takedown. The no-show rule covers release day.
		listing.LastSeenAt, listing.Baseline = nil, nil
	}
	if wasLive(listing) {
		listing.Misses = e.countMiss(listing.Misses)
		if !listing.Misses.IsConfirmed() {
			listing.State, listing.UnknownReason = model.ListingUnknown, model.ReasonConfirming
			return listing
		}
	}

	listing.State, listing.UnknownReason = model.ListingMissing, ""
	listing.IsBlockedInMarket = isBlockedInMarket
	if !listing.HasBeenLive() {
		return listing
	}
	if previous.State != model.ListingMissing || previous.IsBlockedInMarket != isBlockedInMarket {
		e.addEvent(listing, model.ListingEvent{Type: lo.Ternary(isBlockedInMarket, model.EventBlocked, model.EventMissing)})
	}
	e.findings.addPresent(newTakedownAlert(listing, e.state.Artist.Market))
	return listing
}

// wasLive reports whether the listing has been found and no absence has been confirmed since.
func wasLive(listing model.Listing) bool {
	return listing.HasBeenLive() && listing.State != model.ListingMissing
}

// countMiss ignores a check that was already in progress when the previous miss was
// recorded, because both can have seen the same transient fault.
func (e *evaluator) countMiss(streak model.MissStreak) model.MissStreak {
	if streak.MissCount == 0 {
		streak = model.MissStreak{MissCount: 1, FirstMissedAt: &e.input.Now, LastMissedAt: &e.input.Now}
	} else if streak.IsPending() && e.input.Check.StartedAt.After(*streak.LastMissedAt) {
		streak.MissCount++
		streak.LastMissedAt = &e.input.Now
	}
	e.result.NeedsConfirmation = e.result.NeedsConfirmation || streak.IsPending()
	return streak
}

func newTakedownAlert(listing model.Listing, market string) model.Alert {
	alert := newListingAlert(lo.Ternary(listing.IsBlockedInMarket, model.KindMarketBlocked, model.KindReleaseRemoved), listing)
	alert.Evidence.LastSeenAt = listing.LastSeenAt
	alert.Evidence.FirstMissedAt = listing.Misses.FirstMissedAt
	if listing.IsBlockedInMarket {
		alert.Evidence.Market = market
	}
	return alert
}
