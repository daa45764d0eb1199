package detection_test

import (
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

const releaseID = "undertow"

var (
	startTime     = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	artistProfile = model.Profile{ID: "own", Name: "Harbor Lanterns", URL: "https://example.test/own"}
	otherProfile  = model.Profile{ID: "other", Name: "Mira Voss", URL: "https://example.test/other"}
	sharedProfile = model.Profile{ID: "various", Name: "Various Artists", IsShared: true}

	foundLookup        = buildFoundLookup(buildEdition())
	absentLookup       = model.Lookup{Outcome: model.OutcomeAbsent, IsEditionSearchComplete: true}
	blockedLookup      = model.Lookup{Outcome: model.OutcomeAbsent, IsBlockedInMarket: true}
	inconclusiveLookup = model.Lookup{Outcome: model.OutcomeInconclusive, Failure: &model.Failure{Reason: model.ReasonTimeout}}
)

type editionChange = func(*model.Edition)

func buildRelease() model.Release {
	return model.Release{ID: releaseID, Title: "Undertow", UPC: "400000000015", OriginalDate: "2024-03-15", Tracks: []model.Track{
		{ID: "track-1", Title: "Slack Water", ISRC: "ZZTST2400001"},
		{ID: "track-2", Title: "Riptide (Live)", ISRC: "ZZTST2400002"},
		{ID: "track-3", Title: "Landfall", ISRC: "ZZTST2400003"},
	}}
}

// buildEdition returns buildRelease as a platform shows it, with changes applied.
func buildEdition(changes ...editionChange) model.Edition {
	release := buildRelease()
	edition := model.Edition{
		ID: "old", URL: "https://example.test/old", Title: release.Title, ArtistName: artistProfile.Name, Profiles: []model.Profile{artistProfile},
		UPC: release.UPC, Date: release.OriginalDate, TrackCount: 3, MatchedBy: model.MatchedByUPC,
		Tracks: lo.Map(release.Tracks, func(track model.Track, _ int) model.EditionTrack {
			return model.EditionTrack{ID: "old-" + track.ID, Title: track.Title, ISRC: track.ISRC, Playability: model.Playable}
		}),
	}
	for _, change := range changes {
		change(&edition)
	}
	return edition
}

func setID(editionID string) editionChange {
	return func(edition *model.Edition) { edition.ID = editionID }
}

func setTitle(title string) editionChange {
	return func(edition *model.Edition) { edition.Title = title }
}

func setDate(date model.ReleaseDate) editionChange {
	return func(edition *model.Edition) { edition.Date = date }
}

func setUPC(upc model.UPC) editionChange {
	return func(edition *model.Edition) { edition.UPC = upc }
}

func setCredit(artistName string, profiles ...model.Profile) editionChange {
	return func(edition *model.Edition) { edition.ArtistName, edition.Profiles = artistName, profiles }
}

func setTracks(tracks ...model.EditionTrack) editionChange {
	return func(edition *model.Edition) { edition.Tracks, edition.TrackCount = tracks, len(tracks) }
}

func setISRCs(isrcs ...model.ISRC) editionChange {
	return func(edition *model.Edition) {
		for index, isrc := range isrcs {
			edition.Tracks[index].ISRC = isrc
		}
	}
}

func setPlayability(trackIndex int, playability model.Playability) editionChange {
	return func(edition *model.Edition) { edition.Tracks[trackIndex].Playability = playability }
}

func removeLastTrack(edition *model.Edition) {
	edition.Tracks, edition.TrackCount = edition.Tracks[:2], 2
}

func buildFoundLookup(edition model.Edition, otherEditions ...model.Edition) model.Lookup {
	return model.Lookup{Outcome: model.OutcomeFound, Edition: &edition, OtherEditions: otherEditions, IsEditionSearchComplete: true}
}

func buildChangedLookup(changes ...editionChange) model.Lookup {
	return buildFoundLookup(buildEdition(changes...))
}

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
	s := newSimulator()
	s.applyLookups(lookups...)
	return s
}

func (s *simulator) applyLookups(lookups ...model.Lookup) {
	for _, lookup := range lookups {
		s.applyInput(s.buildNextInput(lookup))
	}
}

func (s *simulator) applyScan(scan model.ProfileScan) {
	input := s.buildNextInput(foundLookup)
	input.Observation.ProfileScan = &scan
	s.applyInput(input)
}

func (s *simulator) scanEditions(editions ...model.Edition) {
	s.applyScan(model.ProfileScan{Editions: editions})
}

func (s *simulator) buildNextInput(lookup model.Lookup) detection.Input {
	s.now = s.now.Add(time.Hour)
	s.checkCount++
	return detection.Input{
		Observation:   model.Observation{Lookups: map[string]model.Lookup{releaseID: lookup}},
		Capabilities:  s.capabilities,
		Check:         model.Check{ID: fmt.Sprintf("check-%d", s.checkCount), RequestedBy: model.RequestedBySchedule, StartedAt: s.now},
		ObservedAt:    s.now,
		Now:           s.now,
		CheckInterval: time.Hour,
	}
}

func (s *simulator) applyInput(input detection.Input) detection.Result {
	s.state.Alerts = lo.Filter(s.alerts, func(alert model.Alert, _ int) bool { return alert.IsCurrent })
	result := detection.ApplyObservation(s.state, input)
	s.state.ArtistPlatform, s.state.Listings = result.ArtistPlatform, result.Listings
	copy(s.state.Moves[releaseID].Platforms, result.MovePlatforms)
	for _, updated := range result.Alerts.Updated {
		s.alerts[slices.IndexFunc(s.alerts, func(alert model.Alert) bool { return alert.ID == updated.ID })] = updated
	}
	for _, raised := range result.Alerts.Raised {
		raised.ID = fmt.Sprintf("alert-%d", len(s.alerts)+1)
		s.alerts = append(s.alerts, raised)
	}
	for _, event := range result.Events {
		s.eventTypes = append(s.eventTypes, event.Type)
	}
	return result
}

func (s *simulator) dismissAlerts() {
	for index, alert := range s.alerts {
		if alert.State != model.AlertOpen {
			continue
		}
		alert.State = model.AlertDismissed
		if alert.Type == model.AlertDetailChange {
			s.state.Listings[releaseID], alert = detection.AcceptDetailChange(s.getListing(), alert)
		}
		s.alerts[index] = alert
	}
}

func (s *simulator) getListing() model.Listing {
	return s.state.Listings[releaseID]
}

// describeAlerts returns "<state> <kind>" for each alert, oldest first.
func (s *simulator) describeAlerts() []string {
	var descriptions []string
	for _, alert := range s.alerts {
		descriptions = append(descriptions, fmt.Sprintf("%s %s", alert.State, alert.Kind))
	}
	return descriptions
}
