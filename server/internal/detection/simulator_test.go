package detection_test

import (
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

// simulator stores the results of hourly checks of one release on one platform, as the check package does.
type simulator struct {
	state        detection.PlatformState
	capabilities model.Capabilities
	now          time.Time
	checkCount   int
	alerts       []model.Alert
	eventTypes   []model.ListingEventType
}

func newSimulator() *simulator {
	release := buildRelease()
	return &simulator{
		now:          startTime,
		capabilities: model.Capabilities{HasOriginalDate: true},
		state: detection.PlatformState{
			Artist:         model.NewArtist("account", artistProfile.Name),
			ArtistPlatform: model.ArtistPlatform{Platform: model.PlatformSpotify, Profiles: []model.Profile{artistProfile}},
			Releases:       []model.Release{release},
			Listings:       map[string]model.Listing{releaseID: model.NewListing(release, model.PlatformSpotify)},
		},
	}
}

func simulateLookups(lookups ...model.Lookup) *simulator {
	simulator := newSimulator()
	simulator.applyLookups(lookups...)
	return simulator
}

func (simulator *simulator) applyLookups(lookups ...model.Lookup) {
	for _, lookup := range lookups {
		simulator.applyInput(simulator.buildNextInput(lookup))
	}
}

func (simulator *simulator) applyScan(scan model.ProfileScan) {
	input := simulator.buildNextInput(foundLookup)
	input.Observation.ProfileScan = &scan
	simulator.applyInput(input)
}

func (simulator *simulator) scanEditions(editions ...model.Edition) {
	simulator.applyScan(model.ProfileScan{Editions: editions})
}

func (simulator *simulator) buildNextInput(lookup model.Lookup) detection.Input {
	simulator.now = simulator.now.Add(time.Hour)
	simulator.checkCount++
	return detection.Input{
		Observation:   model.Observation{Lookups: map[string]model.Lookup{releaseID: lookup}},
		Capabilities:  simulator.capabilities,
		Check:         model.Check{ID: fmt.Sprintf("check-%d", simulator.checkCount), RequestedBy: model.RequestedBySchedule, StartedAt: simulator.now},
		ObservedAt:    simulator.now,
		Now:           simulator.now,
		CheckInterval: time.Hour,
	}
}

func (simulator *simulator) applyInput(input detection.Input) detection.Result {
	simulator.state.Alerts = lo.Filter(simulator.alerts, func(alert model.Alert, _ int) bool { return alert.IsCurrent })
	result := detection.ApplyObservation(simulator.state, input)
	simulator.state.ArtistPlatform, simulator.state.Listings = result.ArtistPlatform, result.Listings
	copy(simulator.state.Moves[releaseID].Platforms, result.MovePlatforms)
	for _, updated := range result.Alerts.Updated {
		simulator.alerts[slices.IndexFunc(simulator.alerts, func(alert model.Alert) bool { return alert.ID == updated.ID })] = updated
	}
	for _, raised := range result.Alerts.Raised {
		raised.ID = fmt.Sprintf("alert-%d", len(simulator.alerts)+1)
		simulator.alerts = append(simulator.alerts, raised)
	}
	for _, event := range result.Events {
		simulator.eventTypes = append(simulator.eventTypes, event.Type)
	}
	return result
}

func (simulator *simulator) dismissAlerts() {
	for index, alert := range simulator.alerts {
		if alert.State != model.AlertOpen {
			continue
		}
		alert.State = model.AlertDismissed
		if alert.Type == model.AlertDetailChange {
			simulator.state.Listings[releaseID], alert = detection.AcceptDetailChange(simulator.getListing(), alert)
		}
		simulator.alerts[index] = alert
	}
}

func (simulator *simulator) getListing() model.Listing {
	return simulator.state.Listings[releaseID]
}

// describeAlerts returns "<state> <kind>" for each alert, oldest first.
func (simulator *simulator) describeAlerts() []string {
	var descriptions []string
	for _, alert := range simulator.alerts {
		descriptions = append(descriptions, fmt.Sprintf("%s %s", alert.State, alert.Kind))
	}
	return descriptions
}

func startMove(reason model.MoveReason, earlierLookups ...model.Lookup) *simulator {
	simulator := simulateLookups(earlierLookups...)
	release := buildRelease()
	simulator.state.Moves = map[string]model.Move{releaseID: {
		Reason:    reason,
		Kit:       model.MoveKit{UPC: release.UPC, OriginalDate: release.OriginalDate, Recordings: release.Recordings()},
		Platforms: []model.MovePlatform{detection.StartMovePlatform(release, simulator.getListing(), nil)},
	}}
	simulator.getMovePlatform().MoveID = "move"
	return simulator
}

func (simulator *simulator) getMovePlatform() *model.MovePlatform {
	return &simulator.state.Moves[releaseID].Platforms[0]
}

func (simulator *simulator) confirmMovePlatform() {
	*simulator.getMovePlatform() = lo.Must(detection.ConfirmMovePlatform(*simulator.getMovePlatform(), simulator.now))
}

func (simulator *simulator) updateListing(update func(listing *model.Listing)) {
	listing := simulator.getListing()
	update(&listing)
	simulator.state.Listings[releaseID] = listing
}
