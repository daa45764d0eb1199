package api_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func (f *fixture) turnDeezerOff() contract.Artist {
	return f.updateArtist(object{"monitoredPlatforms": lo.Without(model.AllPlatforms, model.PlatformDeezer)})
}

func (f *fixture) getOverview() contract.Overview {
	return decodeBody[contract.Overview](f.get("/artists/" + f.artist.ID + "/overview"))
}

func (f *fixture) getDeezerOverview() contract.PlatformOverview {
	return lo.Must(lo.Find(f.getOverview().Platforms, func(row contract.PlatformOverview) bool { return row.Platform == model.PlatformDeezer }))
}

func TestUpdateArtist_MonitoringOffIsGreyWithoutNextCheck(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()

	artist := f.updateArtist(object{"monitoringOn": false})

	assert.Equal(t, model.StatusGrey, artist.Status)
	assert.Nil(t, artist.NextCheckAt)
}

func TestUpdateArtist_TurningOnMakesCheckDue(t *testing.T) {
	tests := map[string]struct{ off, on object }{
		"monitoring": {object{"monitoringOn": false}, object{"monitoringOn": true}},
		"platform":   {object{"monitoredPlatforms": []string{"tidal"}}, object{"monitoredPlatforms": []string{"tidal", "deezer"}}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.runCheck()
			f.updateArtist(test.off)
			f.advanceClock(20 * time.Minute)

			assert.Equal(t, new(f.getTime()), f.updateArtist(test.on).NextCheckAt)
		})
	}
}

func TestUpdateArtist_StoresPlatformsInDisplayOrder(t *testing.T) {
	f := newFixture(t)

	artist := f.updateArtist(object{"monitoredPlatforms": []string{"pandora", "spotify", "deezer"}})

	assert.Equal(t, []model.PlatformCode{"spotify", "deezer", "pandora"}, artist.MonitoredPlatforms)
}

func TestUpdateArtist_InvalidValueChangesNothing(t *testing.T) {
	f := newFixture(t)

	for _, changes := range []object{{"monitoredPlatforms": []string{}}, {"market": "ZZ"}, {"distributorId": "unlisted"}} {
		changes["monitoringOn"] = false
		f.patch("/artists/"+f.artist.ID, changes).assertError(400, "invalid_request")
	}

	assert.True(t, f.getArtist().MonitoringOn)
}

func TestUpdateArtist_PlatformOffHidesItsListingsAndAlerts(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	artist := f.turnDeezerOff()

	assert.Equal(t, model.StatusGreen, artist.Status)
	assert.Empty(t, f.listAlerts(""))
	assert.Empty(t, decodeBody[contract.AlertGroupList](f.get("/alert-groups")).Items)
	assert.Len(t, f.getRelease().Listings, 7)
	assert.Len(t, f.getOverview().Platforms, 7)
}

func TestUpdateArtist_PlatformOnShowsItsAlertsAgain(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)
	f.turnDeezerOff()

	artist := f.updateArtist(object{"monitoredPlatforms": model.AllPlatforms})

	assert.Equal(t, model.StatusRed, artist.Status)
	assert.Equal(t, alert.GroupID, f.getOnlyAlertGroup().ID)
}

func TestUpdateArtist_ResetsFirstMiss(t *testing.T) {
	tests := map[string][]object{
		"platform off and on": {{"monitoredPlatforms": []string{"tidal"}}, {"monitoredPlatforms": model.AllPlatforms}},
		"market change":       {{"market": "DE"}},
	}
	for name, updates := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixtureOn(t, model.PlatformSpotify)
			f.runCheck()
			f.applyScenario(fakeplatform.ScenarioTakedown, model.PlatformSpotify)
			f.runCheck()

			for _, changes := range updates {
				f.updateArtist(changes)
			}

			f.runCheck()
			assert.Empty(t, f.listAlerts(""))
		})
	}
}

func TestUpdateArtist_PlatformToggleRecomputesMove(t *testing.T) {
	f := newFixture(t)
	move := f.createMove(f.release.ID)
	f.post("/moves/"+move.ID+"/platforms/tidal/confirmation", nil).requireSuccess()

	f.updateArtist(object{"monitoredPlatforms": []string{"tidal"}})

	assert.Equal(t, model.MoveMatched, decodeBody[contract.Move](f.get("/moves/"+move.ID)).State)
}

func TestGetArtistOverview_CountsReleasesByAvailability(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
	f.publishRelease("Paper Mountains")
	f.publishRelease("Second Moon", model.PlatformSpotify)
	upcoming := storetest.BuildRelease(f.artist.ID, "Next Spring", 1)
	upcoming.OriginalDate = "2027-04-02"
	require.NoError(t, f.database.CreateReleases(t.Context(), []model.Release{upcoming}))
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	actual := f.getOverview()

	actual.Platforms = nil
	assert.Equal(t, contract.Overview{ReleaseCount: 4, LiveEverywhereCount: 1, MissingSomewhereCount: 2, TakenDownCount: 1, UpcomingCount: 1}, actual)
}

func TestGetArtistOverview_PlatformStatusFollowsChecks(t *testing.T) {
	tests := map[fakeplatform.Scenario]struct {
		status model.ArtistStatus
		reason model.UnknownReason
	}{
		fakeplatform.ScenarioIDReplaced:  {model.StatusGreen, ""},
		fakeplatform.ScenarioTitleChange: {model.StatusAmber, ""},
		fakeplatform.ScenarioTakedown:    {model.StatusRed, ""},
		fakeplatform.ScenarioOutage:      {model.StatusGrey, model.ReasonUnavailable},
	}
	for scenario, expected := range tests {
		t.Run(string(scenario), func(t *testing.T) {
			f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
			f.detectScenario(scenario, model.PlatformDeezer)

			actual := f.getDeezerOverview()

			assert.Equal(t, expected.status, actual.Status)
			assert.Equal(t, expected.reason, lo.FromPtr(actual.UnknownReason))
		})
	}
}

func TestGetArtistOverview_UncheckedPlatformIsGrey(t *testing.T) {
	f := newFixture(t)

	expected := contract.PlatformOverview{Platform: "deezer", Status: "grey", UnknownCount: 1, UnknownReason: new(model.ReasonNotCheckedYet)}
	assert.Equal(t, expected, f.getDeezerOverview())
}

func TestGetArtistOverview_OverduePlatformIsGrey(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()

	f.advanceClock(2 * time.Hour)

	expected := contract.PlatformOverview{Platform: "deezer", Status: "grey", LiveCount: 1, HasProfile: true, UnknownReason: new(model.ReasonOverdue)}
	assert.Equal(t, expected, f.getDeezerOverview())
}

func TestGetArtistOverview_StaleReleaseIsNotLiveEverywhere(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()
	require.Equal(t, 1, f.getOverview().LiveEverywhereCount)

	f.advanceClock(26 * time.Hour)

	assert.Zero(t, f.getOverview().LiveEverywhereCount)
}
