package api_test

import (
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

// publishRelease imports a release and makes it live on the platforms, or on all when none is given.
func (f *fixture) publishRelease(title string, platforms ...model.PlatformCode) model.Release {
	release := storetest.CreateRelease(f.t, f.database, f.artist.ID, title, 2)
	f.platforms.Publish(fakeplatform.Release{
		UPC: release.UPC, Title: title, ArtistName: f.artist.Name, Date: release.OriginalDate,
		Tracks: lo.Map(release.Tracks, func(track model.Track, _ int) fakeplatform.Track {
			return fakeplatform.Track{Title: track.Title, ISRC: track.ISRC}
		}),
	}, platforms...)
	return release
}

// runCheck advances the clock by a minute and runs a scheduled check of the artist.
func (f *fixture) runCheck() {
	f.t.Helper()
	f.advanceClock(time.Minute)
	_, err := f.dependencies.Checks.RunArtistCheck(f.t.Context(), f.artist.ID)
	require.NoError(f.t, err)
}

func (f *fixture) applyScenario(scenario fakeplatform.Scenario, platform model.PlatformCode) {
	f.t.Helper()
	require.NoError(f.t, f.platforms.Apply(scenario, platform, f.release.UPC))
}

// detectScenario checks the release once before the scenario and twice after it.
func (f *fixture) detectScenario(scenario fakeplatform.Scenario, platform model.PlatformCode) {
	f.t.Helper()
	f.runCheck()
	f.applyScenario(scenario, platform)
	f.runCheck()
	f.runCheck()
}

// insertAlert advances the clock by a minute and stores a takedown of release, without a check.
func (f *fixture) insertAlert(release model.Release, platform model.PlatformCode) model.Alert {
	f.t.Helper()
	f.advanceClock(time.Minute)
	alert := storetest.BuildTakedownAlert(release, platform, f.getTime())
	storetest.CreateAlerts(f.t, f.database, f.account.ID, alert)
	return alert
}

func (f *fixture) insertSecondArtistAlert() model.Alert {
	artist := storetest.CreateArtist(f.t, f.database, f.account.ID, "Velvet Atlas")
	return f.insertAlert(storetest.CreateRelease(f.t, f.database, artist.ID, "Half Light", 1), model.PlatformDeezer)
}

func (f *fixture) setPlanStatus(status model.PlanStatus) {
	f.t.Helper()
	require.NoError(f.t, f.dependencies.Accounts.SetPlan(f.t.Context(), f.account.Email, "", status))
}

func (f *fixture) updateArtist(changes object) contract.Artist {
	return decodeBody[contract.Artist](f.patch("/artists/"+f.artist.ID, changes))
}

func (f *fixture) getWorkspace() contract.Workspace {
	return decodeBody[contract.Workspace](f.get("/workspace"))
}

func (f *fixture) getArtist() contract.Artist {
	return f.getWorkspace().Artists[0]
}

func (f *fixture) getRelease() contract.ReleaseDetail {
	return decodeBody[contract.ReleaseDetail](f.get("/releases/" + f.release.ID))
}

func (f *fixture) getListing(platform model.PlatformCode) contract.Listing {
	return lo.Must(lo.Find(f.getRelease().Listings, func(listing contract.Listing) bool { return listing.Platform == platform }))
}

func (f *fixture) getAlert(alertID string) contract.Alert {
	return decodeBody[contract.Alert](f.get("/alerts/" + alertID))
}

func (f *fixture) listAlerts(query string) []contract.Alert {
	return decodeBody[contract.AlertList](f.get("/artists/" + f.artist.ID + "/alerts?" + query)).Items
}

func (f *fixture) getOnlyAlertGroup() contract.AlertGroup {
	f.t.Helper()
	groups := decodeBody[contract.AlertGroupList](f.get("/alert-groups")).Items
	require.Len(f.t, groups, 1)
	return groups[0]
}
