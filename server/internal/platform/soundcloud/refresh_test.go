package soundcloud_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	storedURN       = "soundcloud:tracks:1"
	storedTrackPath = "/tracks/" + storedURN
)

func TestObserve_AccessIsNeverAMiss(t *testing.T) {
	cases := []struct {
		name, market, members string
		expected              model.Playability
	}{
		{"preview", "US", `"access":"preview"`, model.Playable},
		{"blocked", "US", `"access":"blocked"`, model.PlaybackRestricted},
		{"blocked for a server in another country", "DE", `"access":"blocked"`, model.PlayabilityUnknown},
		{"market in a string of countries", "DE", `"access":"blocked","available_country_codes":"FR, DE"`, model.Playable},
		{"market not in an array of countries", "DE", `"access":"playable","available_country_codes":["US"]`, model.PlaybackRestricted},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			request := newStoredSingleRequest(storedURN)
			request.Market = testCase.market

			edition := platformtest.RequireFound(t, newUploadsFixture(t, formatTrack(1, glass, testCase.members)).LookUp(request))

			assert.Equal(t, testCase.expected, edition.Tracks[0].Playability)
		})
	}
}

func TestObserve_TrackOutsideTheProfileIsAbsentOnlyAfter404(t *testing.T) {
	cases := []struct {
		name     string
		status   int
		body     string
		expected model.Outcome
	}{
		{"track", http.StatusOK, formatTrack(1, glass), model.OutcomeFound},
		{"empty object", http.StatusOK, `{}`, model.OutcomeInconclusive},
		{"403", http.StatusForbidden, `{"code":403}`, model.OutcomeInconclusive},
		{"404 from a proxy", http.StatusNotFound, `<html>`, model.OutcomeInconclusive},
		{"404", http.StatusNotFound, `{"code":404}`, model.OutcomeAbsent},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := newUploadsFixture(t)
			fixture.StubStatus(storedTrackPath, testCase.status, testCase.body)

			assert.Equal(t, testCase.expected, fixture.LookUp(newStoredSingleRequest(storedURN)).Outcome)
		})
	}
}

func TestObserve_StopsRequestingATrackAfterTwo404s(t *testing.T) {
	fixture := newUploadsFixture(t)

	for range 4 {
		platformtest.RequireAbsent(t, fixture.LookUp(newStoredSingleRequest(storedURN)))
	}

	assert.Equal(t, 2, lo.Count(fixture.ListRequestPaths(), storedTrackPath))
}

func TestObserve_TrackOfDeletedProfileIsAbsentOnlyAfter404(t *testing.T) {
	for status, expected := range map[int]model.Outcome{http.StatusNotFound: "absent", http.StatusOK: "found"} {
		t.Run(string(expected), func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.StubStatus(storedTrackPath, status, formatTrack(1, glass))

			assert.Equal(t, expected, fixture.LookUp(newStoredSingleRequest(storedURN)).Outcome)
		})
	}
}

func TestObserve_DeletedProfileProvesNothingAboutUnseenRelease(t *testing.T) {
	lookup := platformtest.NewFixture(t, platformCode).LookUp(newRequest(singleQuery))

	assert.Equal(t, model.ReasonProfileRequired, platformtest.RequireInconclusive(t, lookup).Reason)
}

func TestObserve_ReadsReleaseDateAtItsPrecision(t *testing.T) {
	cases := map[string]model.ReleaseDate{
		`"release_year":2024,"release_month":3,"release_day":5`: "2024-03-05",
		`"release_year":2024,"release_month":10`:                "2024-10",
		`"release_year":2000,"release_month":null`:              "2000",
		`"created_at":"2016/01/12 22:46:33 +0000"`:              "",
	}
	for members, expected := range cases {
		t.Run(members, func(t *testing.T) {
			lookup := newUploadsFixture(t, formatTrack(1, glass, members)).LookUp(newRequest(singleQuery))

			assert.Equal(t, expected, platformtest.RequireFound(t, lookup).Date)
		})
	}
}

func TestObserve_KeepsRequestingATrackAfterSeparate404s(t *testing.T) {
	fixture := newUploadsFixture(t)
	for _, status := range []int{http.StatusNotFound, http.StatusOK, http.StatusNotFound} {
		fixture.StubStatus(storedTrackPath, status, formatTrack(1, glass))
		fixture.LookUp(newStoredSingleRequest(storedURN))
	}
	fixture.Stub(storedTrackPath, formatTrack(1, glass))

	platformtest.RequireFound(t, fixture.LookUp(newStoredSingleRequest(storedURN)))
}

func TestObserve_FollowsNewUploadOfRemovedTrack(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(2, tide), formatTrack(1, glass))
	request := newRequest(albumQuery)
	request.Releases[0].StoredEdition = new(platformtest.RequireFound(t, fixture.LookUp(request)))
	fixture.Stub(tracksPath, formatPage(formatTrack(3, tide), formatTrack(1, glass)))

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, []model.Playability{model.Playable, model.Playable}, platformtest.ListPlayabilities(edition))
}
