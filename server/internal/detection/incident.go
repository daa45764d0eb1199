package detection

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// minIncidentAccountCount keeps one label's lapsed catalog from looking like a platform's fault.
const minIncidentAccountCount = 5

// SampleAbsences counts the previously live listings that observation checked and those that it missed.
func SampleAbsences(listings map[string]model.Listing, observation model.Observation) model.AbsenceSample {
	var sample model.AbsenceSample
	for releaseID, lookup := range observation.Lookups {
		if !wasLive(listings[releaseID]) || lookup.Outcome == model.OutcomeInconclusive {
			continue
		}
		sample.CheckedListingCount++
		if lookup.Outcome == model.OutcomeAbsent {
			sample.AbsentListingCount++
		}
	}
	return sample
}

// IsPlatformIncident reports whether the absences in a platform's recent checks are the
// platform's fault. affectedAccountCount is the number of accounts that have one.
func IsPlatformIncident(total model.AbsenceSample, affectedAccountCount int) bool {
	return affectedAccountCount >= minIncidentAccountCount && 2*total.AbsentListingCount > total.CheckedListingCount
}

// DiscardAbsences returns observation as it counts during an incident: what the
// platform showed stands, and what it omitted proves nothing.
func DiscardAbsences(observation model.Observation) model.Observation {
	failure := &model.Failure{Reason: model.ReasonPlatformIncident}
	observation.Lookups = lo.MapValues(observation.Lookups, func(lookup model.Lookup, _ string) model.Lookup {
		if lookup.Outcome == model.OutcomeAbsent {
			return model.Lookup{Outcome: model.OutcomeInconclusive, Failure: failure}
		}
		lookup.IsEditionSearchComplete = false
		return lookup
	})
	if observation.ProfileScan != nil {
		observation.ProfileScan = &model.ProfileScan{Editions: observation.ProfileScan.Editions, Failure: failure}
	}
	return observation
}
