package detection_test

import (
	"flag"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"stillspin.app/server/internal/model"
)

var (
	outcomeLookups = []model.Lookup{foundLookup, absentLookup, inconclusiveLookup}
	allLookups     = []model.Lookup{
		foundLookup, absentLookup, blockedLookup, inconclusiveLookup,
		buildChangedLookup(setTitle("Undertow II")),
		buildChangedLookup(removeLastTrack),
		buildChangedLookup(setID("replacement")),
		buildChangedLookup(setPlayability(1, model.Unplayable)),
		buildChangedLookup(setPlayability(2, model.Unplayable)),
		buildChangedLookup(setCredit("Harbor Lanterns", namesakeProfile)),
	}
)

// TestMain fixes the seed. Pass -rapid.seed=0 to try random sequences.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "20270301"))
	m.Run()
}

func drawLookups(t *rapid.T, choices []model.Lookup) []model.Lookup {
	return rapid.SliceOfN(rapid.SampledFrom(choices), 5, 40).Draw(t, "lookups")
}

func TestProperty_TakedownIsRaisedExactlyOnSecondConsecutiveMiss(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		simulator := newSimulator()
		hasBeenLive, missCount := false, 0
		for _, lookup := range drawLookups(t, outcomeLookups) {
			isMiss := lookup.Outcome == model.OutcomeAbsent
			if lookup.Outcome == model.OutcomeFound {
				hasBeenLive, missCount = true, 0
			} else if isMiss {
				missCount++
			}

			result := simulator.applyInput(simulator.buildNextInput(lookup))

			require.Equal(t, isMiss && hasBeenLive && missCount == 2, len(result.Alerts.Raised) > 0)
			require.Equal(t, hasBeenLive && missCount >= 2, lo.Contains(simulator.describeAlerts(), "open release_removed"))
		}
	})
}

func TestProperty_ProblemHasAtMostOneCurrentAlert(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		simulator := newSimulator()
		for _, lookup := range drawLookups(t, allLookups) {
			if rapid.Bool().Draw(t, "dismissesAlerts") {
				simulator.dismissAlerts()
			}

			simulator.applyLookups(lookup)

			problems := lo.FilterMap(simulator.alerts, func(alert model.Alert, _ int) (string, bool) {
				return string(alert.Type) + alert.Subject, alert.IsCurrent || alert.State == model.AlertOpen
			})
			require.Empty(t, lo.FindDuplicates(problems))
		}
	})
}

func TestProperty_InconclusiveLookupChangesOnlyTheReason(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		simulator := simulateLookups(drawLookups(t, allLookups)...)
		expectedListing := simulator.getListing()
		expectedListing.UnknownReason = model.ReasonTimeout

		result := simulator.applyInput(simulator.buildNextInput(inconclusiveLookup))

		require.Equal(t, expectedListing, simulator.getListing())
		require.Zero(t, result.Alerts)
		require.Empty(t, result.Events)
	})
}

func TestProperty_RepeatedJobChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		simulator := newSimulator()
		for _, lookup := range drawLookups(t, allLookups) {
			input := simulator.buildNextInput(lookup)
			firstResult := simulator.applyInput(input)

			secondResult := simulator.applyInput(input)

			require.Equal(t, firstResult.Listings, secondResult.Listings)
			require.Zero(t, secondResult.Alerts)
			require.Empty(t, secondResult.Events)
		}
	})
}
