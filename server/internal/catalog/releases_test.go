package catalog_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
)

const unpublishedUPC = "036000291452"

func TestAddRelease_FutureDateAwaitsLaunch(t *testing.T) {
	f := catalogtest.NewFixture(t)
	input := buildInput(fakeplatform.GenerateRelease(catalogtest.ArtistName, 1, 1))
	input.OriginalDate = "2027-02-01"

	require.NoError(t, f.Catalog.AddRelease(t.Context(), f.Artist, input))

	assert.True(t, f.ListReleases(t)[0].IsAwaitingLaunch)
}

func TestAddRelease_PublishesWorkspaceEvent(t *testing.T) {
	f := catalogtest.NewFixture(t)

	require.NoError(t, f.Catalog.AddRelease(t.Context(), f.Artist, buildInput(f.PublishRelease(1, 1))))

	f.Recorder.WaitForEvent(t, f.Account.ID, model.Event{Topic: model.TopicWorkspace, ArtistID: f.Artist.ID})
}

func TestAddRelease_RejectsDuplicateUPC(t *testing.T) {
	f := catalogtest.NewFixture(t)
	_, input := createLiveRelease(t, f, 1)

	err := f.Catalog.AddRelease(t.Context(), f.Artist, input)

	assert.EqualError(t, err, "upc: This artist already has a release with that UPC.")
}

func TestCorrectRelease_RemovalOfPreviousUPCIsNoTakedown(t *testing.T) {
	f := catalogtest.NewFixture(t)
	release, input := createLiveRelease(t, f, 1)
	f.RunCheck(t)
	input.UPC = unpublishedUPC

	require.NoError(t, f.Catalog.CorrectRelease(t.Context(), f.Account.ID, release.ID, input))
	require.NoError(t, f.Platforms.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release.UPC))
	f.RunChecks(t)

	assert.Empty(t, f.ListOpenAlertGroups(t))
}

func TestCorrectRelease_WithdrawsOnlyAlertsDerivedFromTheWrongValue(t *testing.T) {
	changeUPC := func(input *catalog.ReleaseInput) { input.UPC = unpublishedUPC }
	changeTitles := func(input *catalog.ReleaseInput) {
		input.Title, input.Tracks[0].Title, input.Tracks[1].Title = "A", "B", "C"
	}
	replaceTracks := func(input *catalog.ReleaseInput) { input.Tracks = []catalog.TrackInput{{Title: "Other"}} }
	tests := map[string]struct {
		scenario fakeplatform.Scenario
		platform model.PlatformCode
		correct  func(*catalog.ReleaseInput)
		expected model.AlertState
	}{
		"new UPC, takedown matched by UPC":   {fakeplatform.ScenarioTakedown, model.PlatformDeezer, changeUPC, model.AlertResolved},
		"new UPC, takedown matched by title": {fakeplatform.ScenarioTakedown, model.PlatformPandora, changeUPC, model.AlertOpen},
		"new titles, takedown":               {fakeplatform.ScenarioTakedown, model.PlatformDeezer, changeTitles, model.AlertOpen},
		"new titles, unplayable track":       {fakeplatform.ScenarioTrackUnplayable, model.PlatformSpotify, changeTitles, model.AlertOpen},
		"unplayable track removed":           {fakeplatform.ScenarioTrackUnplayable, model.PlatformSpotify, replaceTracks, model.AlertResolved},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := catalogtest.NewFixture(t)
			release, input := createLiveRelease(t, f, 1)
			group := f.RaiseAlert(t, test.scenario, test.platform, release.UPC)
			test.correct(&input)

			require.NoError(t, f.Catalog.CorrectRelease(t.Context(), f.Account.ID, release.ID, input))

			assert.Equal(t, test.expected, f.GetAlertGroup(t, group.ID).State)
		})
	}
}

func TestCorrectRelease_PostponedDateWithdrawsNoShow(t *testing.T) {
	f := catalogtest.NewFixture(t)
	delivery := fakeplatform.GenerateRelease(catalogtest.ArtistName, 1, 1)
	delivery.Date = "2027-01-10"
	release := f.CreateRelease(t, delivery)
	f.AdvanceClock(72 * time.Hour)
	f.RunChecks(t)
	require.Len(t, f.ListOpenAlertGroups(t), 1)
	delivery.Date = "2027-02-01"

	require.NoError(t, f.Catalog.CorrectRelease(t.Context(), f.Account.ID, release.ID, buildInput(delivery)))

	assert.Empty(t, f.ListOpenAlertGroups(t))
}

func TestCorrectRelease_RejectsNewUPCDuringMove(t *testing.T) {
	f := catalogtest.NewFixture(t)
	release, input := createLiveRelease(t, f, 1)
	request := moves.Request{ReleaseID: release.ID, Reason: model.MoveDistributorSwitch, NewDistributorID: "cdbaby", ExpectedDate: "2027-02-01"}
	lo.Must(moves.NewService(f.Store, f.Events, f.Now).Start(t.Context(), f.Account.ID, request))
	input.UPC = unpublishedUPC

	err := f.Catalog.CorrectRelease(t.Context(), f.Account.ID, release.ID, input)

	assert.ErrorContains(t, err, "upc: Finish or cancel this release’s move")
}

func TestRemoveRelease_LeavesGroupWithTheOtherReleases(t *testing.T) {
	f := catalogtest.NewFixture(t)
	first, _ := createLiveRelease(t, f, 1)
	createLiveRelease(t, f, 2)
	f.RunCheck(t)
	for _, release := range f.ListReleases(t) {
		require.NoError(t, f.Platforms.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release.UPC))
	}
	f.RunChecks(t)

	require.NoError(t, f.Catalog.RemoveRelease(t.Context(), f.Account.ID, first.ID))

	groups := f.ListOpenAlertGroups(t)
	require.Len(t, groups, 1)
	assert.Equal(t, 1, groups[0].AlertCount)
	assert.Equal(t, "Release 2", groups[0].FirstAlert.Release.Title)
}

func TestRemoveRelease_DeletesItsCover(t *testing.T) {
	f := catalogtest.NewFixture(t)
	removed, _ := createLiveRelease(t, f, 1)
	kept, _ := createLiveRelease(t, f, 2)

	require.NoError(t, f.Catalog.RemoveRelease(t.Context(), f.Account.ID, removed.ID))

	assert.Equal(t, []string{kept.CoverKey}, f.Storage.ListKeys())
}

func TestRemoveRelease_LastOneStopsScheduledChecks(t *testing.T) {
	f := catalogtest.NewFixture(t)
	release, _ := createLiveRelease(t, f, 1)
	f.RunCheck(t)

	require.NoError(t, f.Catalog.RemoveRelease(t.Context(), f.Account.ID, release.ID))

	assert.Nil(t, f.GetArtistSummary(t).NextCheckAt)
}

func TestRemoveArtist_LeavesNoAlertOrCover(t *testing.T) {
	f := catalogtest.NewFixture(t)
	release, _ := createLiveRelease(t, f, 1)
	f.RaiseAlert(t, fakeplatform.ScenarioTakedown, model.PlatformDeezer, release.UPC)

	require.NoError(t, f.Catalog.RemoveArtist(t.Context(), f.Artist))

	assert.Empty(t, f.ListOpenAlertGroups(t))
	assert.Empty(t, f.Storage.ListKeys())
}

// createLiveRelease also returns the input that leaves the release unchanged.
func createLiveRelease(t *testing.T, f *catalogtest.Fixture, number int) (model.Release, catalog.ReleaseInput) {
	t.Helper()
	delivery := f.PublishRelease(number, 2)
	return f.CreateRelease(t, delivery), buildInput(delivery)
}

func buildInput(delivery fakeplatform.Release) catalog.ReleaseInput {
	return catalog.ReleaseInput{
		Title: delivery.Title, Type: "single", UPC: string(delivery.UPC), OriginalDate: string(delivery.Date),
		Tracks: lo.Map(delivery.Tracks, func(track fakeplatform.Track, _ int) catalog.TrackInput {
			return catalog.TrackInput{Title: track.Title, ISRC: string(track.ISRC)}
		}),
	}
}
