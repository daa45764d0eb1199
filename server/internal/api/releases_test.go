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

func (f *fixture) listReleases() []contract.Release {
	return decodeBody[contract.ReleaseList](f.get("/artists/" + f.artist.ID + "/releases")).Items
}

func TestListReleases_PagesNewestFirstThroughEqualDates(t *testing.T) {
	f := newFixture(t)
	releases := lo.Map([]model.ReleaseDate{"2019", "2025-06-01", "2024-03-15"}, func(date model.ReleaseDate, _ int) model.Release {
		release := storetest.BuildRelease(f.artist.ID, "Release of "+string(date), 1)
		release.OriginalDate = date
		return release
	})
	require.NoError(t, f.database.CreateReleases(t.Context(), releases))

	actual := f.listIDsByPage("/artists/" + f.artist.ID + "/releases?limit=2")

	assert.Equal(t, [][]string{{releases[1].ID, releases[2].ID}, {f.release.ID, releases[0].ID}}, actual)
}

func TestListReleases_TakedownLeavesSevenOfEight(t *testing.T) {
	f := newFixture(t)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)

	release := f.listReleases()[0]

	assert.Equal(t, 7, release.LiveCount)
	assert.Equal(t, 8, release.MonitoredCount)
	assert.Equal(t, contract.ListingSummary{Platform: "deezer", State: "missing"}, release.Coverage[4])
}

func TestListReleases_FollowsArtistsDistributor(t *testing.T) {
	f := newFixture(t)

	f.updateArtist(object{"distributorId": "cdbaby"})

	assert.Equal(t, new("cdbaby"), f.listReleases()[0].DistributorID)
}

func TestGetRelease_RepeatsEveryFieldOfListRow(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
	f.updateArtist(object{"distributorId": "cdbaby"})
	f.detectScenario(fakeplatform.ScenarioTrackUnplayable, model.PlatformSpotify)

	actual := decodeBody[contract.Release](f.get("/releases/" + f.release.ID))

	assert.Equal(t, f.listReleases()[0], actual)
}

func TestGetRelease_ShowsWhatPlatformLastShowed(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify)
	f.detectScenario(fakeplatform.ScenarioTitleChange, model.PlatformSpotify)

	listing := f.getListing(model.PlatformSpotify)

	assert.Equal(t, model.ListingChanged, listing.State)
	assert.Equal(t, new(f.getTime()), listing.LastSeenAt)
	assert.Contains(t, lo.FromPtr(listing.URL), "https://open.spotify.com/album/")
	assert.Equal(t, &model.Snapshot{Title: "Undertow (Remastered)", Date: "2024-03-15", ArtistName: "Harbor Lanterns", TrackCount: 2}, listing.Snapshot)
}

func TestGetRelease_FirstMissNamesRecheckTime(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()
	f.applyScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)
	f.runCheck()

	listing := f.getListing(model.PlatformDeezer)

	assert.Equal(t, model.ListingUnknown, listing.State)
	assert.Equal(t, new(model.ReasonConfirming), listing.UnknownReason)
	assert.Equal(t, new(f.getTime().Add(10*time.Minute)), listing.RecheckAt)
}

func TestGetRelease_MarksUnplayableTrack(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTrackUnplayable, model.PlatformSpotify)

	release := f.getRelease()

	assert.Empty(t, release.Tracks[0].UnplayableOn)
	assert.Equal(t, []model.PlatformCode{"spotify"}, release.Tracks[1].UnplayableOn)
	assert.Equal(t, new(1), release.Listings[0].UnplayableTrackCount)
}

func TestUpdateListing_NotDeliveredLeavesMonitoredCount(t *testing.T) {
	f := newFixture(t)

	release := decodeBody[contract.ReleaseDetail](f.patch("/releases/"+f.release.ID+"/listings/pandora", object{"isNotDelivered": true}))

	assert.Equal(t, 7, release.MonitoredCount)
	assert.Equal(t, model.ListingNotDelivered, release.Listings[7].State)
}

func TestUpdateListing_UndoesNotDelivered(t *testing.T) {
	f := newFixture(t)
	path := "/releases/" + f.release.ID + "/listings/pandora"
	f.patch(path, object{"isNotDelivered": true}).requireSuccess()

	release := decodeBody[contract.ReleaseDetail](f.patch(path, object{"isNotDelivered": false}))

	assert.Equal(t, 8, release.MonitoredCount)
}

func TestUpdateListing_RefusesListingThatHasBeenLive(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.runCheck()

	f.patch("/releases/"+f.release.ID+"/listings/deezer", object{"isNotDelivered": true}).assertError(409, "invalid_state")
}

func TestListListingEvents_ListsTransitionsNewestFirst(t *testing.T) {
	f := newFixtureOn(t, model.PlatformDeezer)
	f.detectScenario(fakeplatform.ScenarioTakedown, model.PlatformDeezer)
	f.applyScenario(fakeplatform.ScenarioRestore, model.PlatformDeezer)
	f.runCheck()
	path := "/releases/" + f.release.ID + "/listings/deezer/history?limit=2"

	firstPage := decodeBody[contract.ListingEventList](f.get(path))
	secondPage := decodeBody[contract.ListingEventList](f.get(path + "&cursor=" + lo.FromPtr(firstPage.NextCursor)))

	getType := func(event contract.ListingEvent, _ int) model.ListingEventType { return event.Type }
	assert.Equal(t, []model.ListingEventType{"back", "missing"}, lo.Map(firstPage.Items, getType))
	assert.Equal(t, []model.ListingEventType{"first_seen"}, lo.Map(secondPage.Items, getType))
}
