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
		s := newSimulator()
		hasBeenLive, missCount := false, 0
		for _, lookup := range drawLookups(t, outcomeLookups) {
			isMiss := lookup.Outcome == model.OutcomeAbsent
			if lookup.Outcome == model.OutcomeFound {
				hasBeenLive, missCount = true, 0
			} else if isMiss {
				missCount++
			}

			result := s.applyInput(s.buildNextInput(lookup))

			require.Len(t, result.Alerts.Raised, lo.Ternary(isMiss && hasBeenLive && missCount == 2, 1, 0))
			require.Equal(t, hasBeenLive && missCount >= 2, lo.Contains(s.describeAlerts(), "open release_removed"))
		}
	})
}

func TestProperty_ProblemHasAtMostOneCurrentAlert(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := newSimulator()
		for _, lookup := range drawLookups(t, allLookups) {
			if rapid.Bool().Draw(t, "dismissesAlerts") {
				s.dismissAlerts()
			}

			s.applyLookups(lookup)

			problems := lo.FilterMap(s.alerts, func(alert model.Alert, _ int) (string, bool) {
				return string(alert.Type) + alert.Subject, alert.IsCurrent || alert.State == model.AlertOpen
			})
			require.Empty(t, lo.FindDuplicates(problems))
		}
	})
}

func TestProperty_InconclusiveLookupChangesOnlyTheReason(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := simulateLookups(drawLookups(t, allLookups)...)
		expectedListing := s.getListing()
		expectedListing.UnknownReason = model.ReasonTimeout

		result := s.applyInput(s.buildNextInput(inconclusiveLookup))

		require.Equal(t, expectedListing, s.getListing())
		require.Zero(t, result.Alerts)
		require.Empty(t, result.Events)
	})
}

func TestProperty_RepeatedJobChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := newSimulator()
		for _, lookup := range drawLookups(t, allLookups) {
			input := s.buildNextInput(lookup)
			firstResult := s.applyInput(input)

			secondResult := s.applyInput(input)

			require.Equal(t, firstResult.Listings, secondResult.Listings)
			require.Zero(t, secondResult.Alerts)
			require.Empty(t, secondResult.Events)
		}
	})
}
