package moves_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/store"
)

func TestStart_FreezesKit(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.deliverNewUPCAndISRCs()
	f.RunChecks(1)

	f.finishMove()

	assert.Equal(t, model.MoveKit{
		Title: "Release 1", ArtistName: "Harbor Lanterns", UPC: f.release.UPC, OriginalDate: "2024-03-15", Recordings: f.release.Recordings(),
	}, f.getProgress().Move.Kit)
}

func TestStart_RefusesSecondActiveMove(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)

	_, err := f.service.Start(t.Context(), f.Artist.AccountID, f.buildRequest(model.MoveReupload))

	assert.ErrorIs(t, err, moves.ErrMoveActive)
}

func TestStart_RefusesExpectedDateThatIsNoDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, model.PlatformSpotify)
	for _, date := range []model.ReleaseDate{"2027-13-45", "2027-03", ""} {
		request := f.buildRequest(model.MoveReupload)
		request.ExpectedDate = date

		_, err := f.service.Start(t.Context(), f.Artist.AccountID, request)

		assert.ErrorAs(t, err, new(*model.ValidationError), date)
	}
}

func TestService_HidesAnotherAccountsMove(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	otherAccountID := f.WithNewAccount("Other Artist").Artist.AccountID

	_, startErr := f.service.Start(t.Context(), otherAccountID, f.buildRequest(model.MoveReupload))
	_, getErr := f.service.Get(t.Context(), otherAccountID, f.moveID)
	_, listErr := f.service.List(t.Context(), otherAccountID, f.Artist.ID, store.PageRequest{})
	_, cancelErr := f.service.Cancel(t.Context(), otherAccountID, f.moveID)

	for _, err := range []error{startErr, getErr, listErr, cancelErr} {
		assert.ErrorIs(t, err, model.ErrNotFound)
	}
	assert.Equal(t, model.MoveWatching, f.getStoredState())
}

func TestService_PublishesStartAndEnd(t *testing.T) {
	t.Parallel()
	f, recorder := newFixture(t, model.PlatformSpotify), eventstest.NewRecorder(t)
	f.service = moves.NewService(f.Store, recorder.Bus, f.Now)

	f.startMove(model.MoveReupload)
	f.cancelMove()

	recorder.WaitForEvent(t, f.Artist.AccountID, model.Event{Topic: "moves", ArtistID: f.Artist.ID})
	recorder.WaitForEvent(t, f.Artist.AccountID, model.Event{Topic: "check", ArtistID: f.Artist.ID})
}

func TestList_OmitsAnotherArtistsMove(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	otherArtist := f.WithNewAccount("Other Artist").Artist

	page, err := f.service.List(t.Context(), otherArtist.AccountID, otherArtist.ID, store.PageRequest{})

	require.NoError(t, err)
	assert.Empty(t, page.Items)
}

func TestList_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.cancelMove()
	f.Clock.Advance(time.Hour)
	f.startMove(model.MoveReupload)

	firstPage, err := f.service.List(t.Context(), f.Artist.AccountID, f.Artist.ID, store.PageRequest{Limit: 1})
	require.NoError(t, err)
	secondPage, err := f.service.List(t.Context(), f.Artist.AccountID, f.Artist.ID, store.PageRequest{Limit: 1, Cursor: firstPage.NextCursor})
	require.NoError(t, err)

	assert.Equal(t, model.MoveWatching, firstPage.Items[0].Move.State)
	assert.Equal(t, model.MoveCanceled, secondPage.Items[0].Move.State)
	assert.Empty(t, secondPage.NextCursor)
}

func TestConfirmPlatform_LeadsToReadyAfterFiveDaysOfOverlap(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.deliverSameCodes()
	f.RunChecks(1)
	require.Equal(t, model.VerdictWaiting, f.getProgress().Verdict)

	f.confirmPlatforms(unverifiablePlatforms...)

	progress := f.getProgress()
	require.Equal(t, model.VerdictOverlapping, progress.Verdict)
	assert.Equal(t, requiredOverlap, progress.ReadyAt.Sub(f.Now()))
	f.Clock.Advance(requiredOverlap)
	f.RunCheckNow()
	assert.Equal(t, model.VerdictReady, f.getProgress().Verdict)
}

func TestConfirmPlatform_UpdatesStoredState(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify, model.PlatformDeezer)

	f.confirmPlatforms(model.PlatformSpotify)

	assert.Equal(t, model.MovePartlyMatched, f.getStoredState())
}

func TestConfirmPlatform_RefusesPlatformThatIsOff(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)

	_, err := f.service.ConfirmPlatform(t.Context(), f.Artist.AccountID, f.moveID, model.PlatformDeezer)

	assert.ErrorIs(t, err, model.ErrInvalidState)
}

func TestRefreshStates_CountsOnlyMonitoredPlatforms(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioMoveMatch, model.PlatformSpotify, f.release)
	f.RunChecks(1)
	require.Equal(t, model.MovePartlyMatched, f.getStoredState())

	f.SetMonitoredPlatforms(model.PlatformSpotify)

	assert.Equal(t, model.MoveMatched, f.getStoredState())
}

func TestRefreshStates_LeavesAnotherArtistsMove(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify, model.PlatformDeezer)
	f.confirmPlatforms(model.PlatformSpotify)

	f.WithNewAccount("Other Artist").SetMonitoredPlatforms(model.PlatformSpotify)

	assert.Equal(t, model.MovePartlyMatched, f.getStoredState())
}
