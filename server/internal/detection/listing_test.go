package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestApplyObservation_FollowsTwoMissRule(t *testing.T) {
	found, absent, blocked, inconclusive := foundLookup, absentLookup, blockedLookup, inconclusiveLookup
	testCases := map[string]struct {
		lookups        []model.Lookup
		expectedState  model.ListingState
		expectedReason model.UnknownReason
		expectedAlerts []string
	}{
		"found":                       {[]model.Lookup{found}, "live", "", nil},
		"never live":                  {[]model.Lookup{absent, absent}, "missing", "", nil},
		"first miss":                  {[]model.Lookup{found, absent}, "unknown", "confirming", nil},
		"second miss":                 {[]model.Lookup{found, absent, absent}, "missing", "", []string{"open release_removed"}},
		"third miss":                  {[]model.Lookup{found, absent, absent, absent}, "missing", "", []string{"open release_removed"}},
		"hit between misses":          {[]model.Lookup{found, absent, found, absent}, "unknown", "confirming", nil},
		"inconclusive":                {[]model.Lookup{found, inconclusive, inconclusive}, "live", "timeout", nil},
		"inconclusive between misses": {[]model.Lookup{found, absent, inconclusive, absent}, "missing", "", []string{"open release_removed"}},
		"inconclusive after takedown": {[]model.Lookup{found, absent, absent, inconclusive}, "missing", "timeout", []string{"open release_removed"}},
		"back":                        {[]model.Lookup{found, absent, absent, found}, "live", "", []string{"resolved release_removed"}},
		"blocked in market":           {[]model.Lookup{found, blocked, blocked}, "missing", "", []string{"open market_blocked"}},
		"blocked, then removed": {
			[]model.Lookup{found, blocked, blocked, absent}, "missing", "", []string{"resolved market_blocked", "open release_removed"},
		},
		"recurrence": {
			[]model.Lookup{found, absent, absent, found, absent, absent}, "missing", "", []string{"resolved release_removed", "open release_removed"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := simulateLookups(testCase.lookups...)

			assert.Equal(t, testCase.expectedState, simulator.getListing().State)
			assert.Equal(t, testCase.expectedReason, simulator.getListing().UnknownReason)
			assert.Equal(t, testCase.expectedAlerts, simulator.describeAlerts())
		})
	}
}

func TestApplyObservation_DescribesTakedown(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup, absentLookup)

	assert.Equal(t, new(releaseID), simulator.alerts[0].ReleaseID)
	assert.Equal(t, model.SeverityHigh, simulator.alerts[0].Severity)
	assert.Equal(t, model.Evidence{
		URL: "https://example.test/old", LastSeenAt: new(startTime.Add(time.Hour)), FirstMissedAt: new(startTime.Add(2 * time.Hour)),
	}, simulator.alerts[0].Evidence)
}

func TestApplyObservation_MarketBlockNamesTheCountry(t *testing.T) {
	simulator := simulateLookups(foundLookup, blockedLookup, blockedLookup)

	assert.Equal(t, "US", simulator.alerts[0].Evidence.Market)
}

func TestApplyObservation_OnlyAnEndedCauseIsRecordedAsOver(t *testing.T) {
	simulator := simulateLookups(foundLookup, blockedLookup, blockedLookup, absentLookup, foundLookup)

	assert.Nil(t, simulator.alerts[0].EndedByCheckID)
	assert.Equal(t, new("check-5"), simulator.alerts[1].EndedByCheckID)
}

func TestApplyObservation_CheckThatStartedBeforeTheFirstMissDoesNotConfirmIt(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup)
	input := simulator.buildNextInput(absentLookup)
	input.Check.StartedAt = simulator.getListing().Misses.LastMissedAt.Add(-time.Second)

	result := simulator.applyInput(input)

	assert.Empty(t, simulator.alerts)
	assert.True(t, result.NeedsConfirmation)
}

func TestApplyObservation_IgnoresObservationOlderThanTheStoredOne(t *testing.T) {
	simulator := simulateLookups(foundLookup)
	staleInput := simulator.buildNextInput(foundLookup)
	simulator.applyLookups(absentLookup, absentLookup)

	simulator.applyInput(staleInput)

	assert.Equal(t, []string{"open release_removed"}, simulator.describeAlerts())
}

func TestApplyObservation_ListingGoesStaleADayAfterItsLastResultWasDue(t *testing.T) {
	simulator := simulateLookups(foundLookup, inconclusiveLookup)

	assert.Equal(t, startTime.Add(26*time.Hour), *simulator.getListing().StaleAt)
}

func TestApplyObservation_UpcomingReleaseRaisesNothing(t *testing.T) {
	simulator := newSimulator()
	simulator.state.Releases[0].OriginalDate = "2027-04-01"

	simulator.applyLookups(foundLookup, buildChangedLookup(setTitle("Undertow II"), setCredit("Mira Voss", otherProfile)), absentLookup, absentLookup)

	assert.Empty(t, simulator.alerts)
}

func TestApplyObservation_PostponedReleaseKeepsNoPendingMiss(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup)
	simulator.state.Releases[0].OriginalDate = "2027-04-01"

	simulator.applyLookups(absentLookup)

	assert.False(t, simulator.getListing().NeedsConfirmation())
}

func TestApplyObservation_ExpiredEditionDoesNotTurnMarketBlockIntoRemoval(t *testing.T) {
	simulator := simulateLookups(foundLookup, blockedLookup, blockedLookup)
	simulator.updateListing(expireEdition)

	simulator.applyLookups(absentLookup)

	assert.Equal(t, []string{"open market_blocked"}, simulator.describeAlerts())
}

func TestApplyObservation_FoundListingIsNeitherBlockedNorUndelivered(t *testing.T) {
	simulator := simulateLookups(blockedLookup)
	simulator.updateListing(func(listing *model.Listing) { listing.IsNotDelivered = true })

	simulator.applyLookups(foundLookup)

	assert.False(t, simulator.getListing().IsBlockedInMarket)
	assert.False(t, simulator.getListing().IsNotDelivered)
}

func TestApplyObservation_RecordsEachTransitionOnce(t *testing.T) {
	found, absent, blocked := foundLookup, absentLookup, blockedLookup
	retitled, unplayable := buildChangedLookup(setTitle("Undertow II")), buildChangedLookup(setPlayability(0, model.Unplayable))
	testCases := map[string]struct {
		lookups  []model.Lookup
		expected []model.ListingEventType
	}{
		"takedown":         {[]model.Lookup{absent, absent, absent, found}, []model.ListingEventType{"first_seen", "missing", "back"}},
		"block, then gone": {[]model.Lookup{blocked, blocked, absent}, []model.ListingEventType{"first_seen", "blocked", "missing"}},
		"detail change":    {[]model.Lookup{retitled, retitled, found}, []model.ListingEventType{"first_seen", "changed", "change_reverted"}},
		"track takedown":   {[]model.Lookup{unplayable, unplayable, found}, []model.ListingEventType{"first_seen", "track_unplayable", "track_back"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			simulator := simulateLookups(found)

			simulator.applyLookups(testCase.lookups...)

			assert.Equal(t, testCase.expected, simulator.eventTypes)
		})
	}
}

func TestApplyObservation_EventNamesListingAndTime(t *testing.T) {
	simulator := newSimulator()

	result := simulator.applyInput(simulator.buildNextInput(foundLookup))

	assert.Equal(t, []model.ListingEvent{{ListingID: simulator.getListing().ID, Type: "first_seen", OccurredAt: simulator.now}}, result.Events)
}

func TestApplyObservation_NeverLiveListingRecordsMarketBlock(t *testing.T) {
	assert.True(t, simulateLookups(blockedLookup).getListing().IsBlockedInMarket)
}

func TestApplyObservation_ConfirmedStreakStopsCounting(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup, absentLookup, absentLookup)

	assert.Equal(t, model.MissStreak{
		MissCount: 2, FirstMissedAt: new(startTime.Add(2 * time.Hour)), LastMissedAt: new(startTime.Add(3 * time.Hour)),
	}, simulator.getListing().Misses)
}

func TestApplyObservation_SecondMissNeedsNoConfirmation(t *testing.T) {
	simulator := simulateLookups(foundLookup, absentLookup)

	result := simulator.applyInput(simulator.buildNextInput(absentLookup))

	assert.False(t, result.NeedsConfirmation)
}
