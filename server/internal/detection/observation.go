// Package detection holds the monitoring rules as pure functions: stored state and
// an observation give the next state and the alerts. It performs no I/O, reads no
// clock and generates no IDs.
package detection

import (
	"maps"
	"time"

	"stillspin.app/server/internal/model"
)

// Input is an observation with the circumstances of the check that made it.
type Input struct {
	Observation  model.Observation
	Capabilities model.Capabilities
	Check        model.Check
	// ObservedAt is when the first request was sent, and Now is when the result is recorded.
	ObservedAt time.Time
	Now        time.Time
	// CheckInterval is the time until the next scheduled check is due.
	CheckInterval time.Duration
}

// Result is the state after an observation. New alerts and events have no ID yet.
type Result struct {
	ArtistPlatform model.ArtistPlatform
	// Listings has an entry for each of PlatformState.Listings.
	Listings      map[string]model.Listing
	Events        []model.ListingEvent
	MovePlatforms []model.MovePlatform
	Alerts        AlertChanges
	// NeedsConfirmation is true when the observation has a miss that is not confirmed yet.
	NeedsConfirmation bool
}

// evaluator holds the state of one ApplyObservation call.
type evaluator struct {
	state    PlatformState
	input    Input
	result   Result
	findings findings
}

// ApplyObservation runs every rule that concerns a single platform. It does not modify state.
func ApplyObservation(state PlatformState, input Input) Result {
	evaluator := &evaluator{state: state, input: input}
	evaluator.result = Result{ArtistPlatform: state.ArtistPlatform, Listings: maps.Clone(state.Listings)}
	for _, release := range state.Releases {
		lookup, wasLookedUp := input.Observation.Lookups[release.ID]
		listing := state.Listings[release.ID]
		if wasLookedUp && !evaluator.isOlderThan(listing.ObservedAt) {
			evaluator.result.Listings[release.ID] = evaluator.applyLookup(release, listing, lookup)
		}
	}
	if input.Check.IsFull() {
		evaluator.applyProfileScan()
		evaluator.adoptProfiles()
	}
	evaluator.result.Alerts = reconcileAlerts(state.Alerts, evaluator.findings, input.Check.ID, input.Now)
	return evaluator.result
}

// isOlderThan reports whether a later observation was recorded while this one was in progress.
func (evaluator *evaluator) isOlderThan(storedObservedAt *time.Time) bool {
	return storedObservedAt != nil && evaluator.input.ObservedAt.Before(*storedObservedAt)
}

func (evaluator *evaluator) addEvent(listing model.Listing, event model.ListingEvent) {
	event.ListingID = listing.ID
	event.OccurredAt = evaluator.input.Now
	evaluator.result.Events = append(evaluator.result.Events, event)
}
