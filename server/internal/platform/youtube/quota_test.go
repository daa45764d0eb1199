package youtube_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func newQuotaFixture(t *testing.T, unitCount, searchCount int) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Config.YouTubeMusic.DailyQuota, fixture.Config.YouTubeMusic.DailySearchQuota = unitCount, searchCount
	fixture.RebuildClient()
	return fixture
}

func getMinimumInterval(t *testing.T, fixture *platformtest.Fixture, artistCount int) time.Duration {
	pacer, isPacer := fixture.Client.(platform.QuotaPacer)
	require.True(t, isPacer)
	return pacer.GetMinimumInterval(t.Context(), artistCount)
}

func TestGetMinimumInterval_AssumesEightUnitsBeforeAnyCheck(t *testing.T) {
	fixture := newQuotaFixture(t, 10_000, 100)

	assert.Equal(t, 12*time.Hour, getMinimumInterval(t, fixture, 500))
}

func TestGetMinimumInterval_UsesAverageCostOfScheduledChecks(t *testing.T) {
	fixture := newQuotaFixture(t, 10_000, 100)
	fixture.PublishRelease(50)
	fixture.Scan(fixture.NewRequest())
	fixture.PublishRelease(100)
	fixture.Scan(fixture.NewRequest())

	interval := getMinimumInterval(t, fixture, 500)

	// Checks of 2 and 6 units average 4, and 8,000 units cover four rounds of 500 artists.
	assert.Equal(t, 6*time.Hour, interval.Round(time.Minute))
}

func TestGetMinimumInterval_IgnoresFailedChecks(t *testing.T) {
	fixture := newQuotaFixture(t, 10_000, 100)
	fixture.Platforms.SetFault(platformCode, fakeplatform.FaultHTMLBody)
	fixture.Scan(fixture.NewRequest())

	assert.Equal(t, 12*time.Hour, getMinimumInterval(t, fixture, 500).Round(time.Minute))
}

func TestGetMinimumInterval_LeavesTheReserveToOtherChecks(t *testing.T) {
	fixture := newQuotaFixture(t, 5, 100)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Scan(request)

	assert.Equal(t, 24*time.Hour, getMinimumInterval(t, fixture, 1))
	platformtest.RequireFound(t, fixture.LookUp(request))
}

func TestObserve_SendsNothingOnceTheQuotaIsUsed(t *testing.T) {
	fixture := newQuotaFixture(t, 2, 100)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonQuotaExhausted, failure.Reason)
	assert.Empty(t, fixture.ListRequestPaths())
}

func TestObserve_ClassifiesStatus403ByItsReason(t *testing.T) {
	cases := map[string]model.UnknownReason{
		"quotaExceeded":         model.ReasonQuotaExhausted,
		"userRateLimitExceeded": model.ReasonRateLimited,
		"forbidden":             model.ReasonCredentialsRejected,
	}
	for reason, expected := range cases {
		t.Run(reason, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.StubStatus(videosPath, http.StatusForbidden, `{"error":{"errors":[{"reason":"`+reason+`"}]}}`)

			failure := platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "video1")))

			assert.Equal(t, expected, failure.Reason)
		})
	}
}
