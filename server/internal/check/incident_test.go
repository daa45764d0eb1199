package check_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

// removeReleasesFromDeezer gives accountCount accounts a live release each, removes those of the
// first affectedCount, and runs a check and its confirmation. It returns the account checked last.
func removeReleasesFromDeezer(t *testing.T, accountCount, affectedCount int) (*checktest.Fixture, model.Release) {
	server := checktest.NewFixture(t)
	accounts := lo.Times(accountCount, func(index int) *checktest.Fixture { return server.WithNewAccount(fmt.Sprintf("Artist %d", index)) })
	releases := lo.Map(accounts, func(account *checktest.Fixture, index int) model.Release {
		account.SetMonitoredPlatforms(model.PlatformDeezer)
		release := account.AddRelease(index + 1)
		account.RunCheckNow()
		return release
	})
	for _, release := range releases[:affectedCount] {
		server.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release)
	}
	server.Clock.Advance(time.Hour)
	for _, account := range slices.Backward(accounts) {
		account.RunCheckNow()
	}
	server.Clock.Advance(11 * time.Minute)
	runDueChecks(t, server)
	return accounts[0], releases[0]
}

func TestIncident_SuppressesTakedownsOnlyWhenMostListingsOfFiveAccountsAreAbsent(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ accountCount, affectedCount, expectedAlertCount int }{
		"five of six":  {6, 5, 0},
		"four of four": {4, 4, 4},
		"four of six":  {6, 4, 4},
		"five of ten":  {10, 5, 5},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			f, _ := removeReleasesFromDeezer(t, testCase.accountCount, testCase.affectedCount)

			assert.Equal(t, testCase.expectedAlertCount, storetest.CountRows(t, f.DatabaseURL, "alerts"))
		})
	}
}

func TestIncident_IsShownToUserAndOperator(t *testing.T) {
	t.Parallel()

	f, release := removeReleasesFromDeezer(t, 5, 5)

	assert.Equal(t, model.ReasonPlatformIncident, f.GetListing(release, model.PlatformDeezer).UnknownReason)
	assert.Contains(t, scrapeMetrics(f), `stillspin_platform_incident_checks_total{platform="deezer"} 5`)
}

func TestIncident_CountsOnlyRecentAbsencesOfOtherAccountsOnThePlatform(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		statement          string
		expectedAlertCount int
	}{
		"within the interval": {"UPDATE artist_platforms SET observed_at = observed_at - interval '1 hour'", 0},
		"before the interval": {"UPDATE artist_platforms SET observed_at = observed_at - interval '2 hours'", 1},
		"other platforms":     {"UPDATE artist_platforms SET absent_listing_count = 0 WHERE platform = 'deezer'", 1},
		"one label's artists": {"UPDATE artists SET account_id = (SELECT id FROM accounts ORDER BY id LIMIT 1)", 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t, model.PlatformDeezer)
			f.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release)
			f.RunChecks(1)
			for index := range 5 {
				f.WithNewAccount(fmt.Sprintf("Artist %d", index))
			}
			storetest.ExecuteSQL(t, f.DatabaseURL, "UPDATE artist_platforms SET checked_listing_count = 1, absent_listing_count = 1, observed_at = $1", f.Now())
			storetest.ExecuteSQL(t, f.DatabaseURL, testCase.statement)
			f.Clock.Advance(time.Minute)

			f.RunCheckNow()

			assert.Len(t, f.ListAlerts(), testCase.expectedAlertCount)
		})
	}
}

func TestIncident_CheckOfOneReleaseAddsNoSample(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Zero(t, storetest.CountRows(t, f.DatabaseURL, "artist_platforms WHERE absent_listing_count > 0"))
}

func TestIncident_IncludesTheCheckThatRevealsIt(t *testing.T) {
	t.Parallel()

	f, release := removeReleasesFromDeezer(t, 5, 5)

	assert.Zero(t, f.GetListing(release, model.PlatformDeezer).Misses.MissCount)
}
