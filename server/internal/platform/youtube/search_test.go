package youtube_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_LimitsSearchesOverThreeChecks(t *testing.T) {
	cases := []struct {
		name, storedVideoID string
		hasUploads          bool
		expectedCount       int
	}{
		{"release never found", "", true, 1},
		{"takedown on a listed channel", "video1", true, 0},
		{"takedown without an uploads playlist", "video1", false, 2},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			if !testCase.hasUploads {
				fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)
			}

			for range 3 {
				platformtest.RequireAbsent(t, fixture.LookUp(newSingleRequest(fixture, testCase.storedVideoID)))
			}

			assert.Equal(t, testCase.expectedCount, countSearches(fixture))
		})
	}
}

func TestObserve_OneCheckMakesAtMostTenDiscoverySearches(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	releases := lo.Times(12, func(index int) fakeplatform.Release {
		return fakeplatform.GenerateRelease(platformtest.ArtistName, index, 1)
	})

	fixture.Observe(fixture.NewRequest(releases...))

	assert.Equal(t, 10, countSearches(fixture))
}

func TestObserve_ExhaustedSearchQuotaDoesNotPauseOtherRequests(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(searchPath, http.StatusTooManyRequests,
		`{"error":{"errors":[{"reason":"rateLimitExceeded"}],"details":[{"metadata":{"quota_limit":"defaultSearchListPerDayPerProject"}}]}}`)

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, "")))

	assert.Equal(t, model.ReasonQuotaExhausted, failure.Reason)
	platformtest.RequireFound(t, fixture.LookUp(fixture.NewRequest(fixture.PublishRelease(1))))
}

func TestObserve_ReservesSearchesForTakedowns(t *testing.T) {
	fixture := newQuotaFixture(t, 10_000, 5)
	releases := lo.Times(6, func(index int) fakeplatform.Release {
		return fakeplatform.GenerateRelease(platformtest.ArtistName, index, 1)
	})
	fixture.Observe(fixture.NewRequest(releases...))
	fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)

	platformtest.RequireAbsent(t, fixture.LookUp(newSingleRequest(fixture, "video1")))
}

func TestObserve_SearchesForOneTrackDoNotDecideATakedown(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(3)
	request := fixture.NewRepeatRequest(release)
	fixture.StubStatus(uploadsPath, http.StatusNotFound, playlistNotFoundBody)
	fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)
	fixture.LookUp(request)
	fixture.LookUp(request)
	fixture.Apply(fakeplatform.ScenarioIDReplaced, release)

	platformtest.RequireFound(t, fixture.LookUp(request))
}
