package api_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func buildMoveCreation(releaseID string) object {
	return object{"releaseId": releaseID, "reason": "distributor_switch", "newDistributorId": "cdbaby", "expectedDate": "2027-01-15"}
}

func (f *fixture) createMove(releaseID string) contract.Move {
	return decodeBody[contract.Move](f.post("/moves", buildMoveCreation(releaseID)))
}

func TestCreateMove_ReturnsKitAndWaitsEverywhere(t *testing.T) {
	f := newFixture(t)

	move := f.createMove(f.release.ID)

	assert.Equal(t, model.MoveKit{
		Title: "Undertow", ArtistName: "Harbor Lanterns", UPC: f.release.UPC, OriginalDate: "2024-03-15", Recordings: f.release.Recordings(),
	}, move.Kit)
	assert.Equal(t, map[model.MovePlatformState]int{"waiting": 8}, lo.CountValues(lo.Values(move.PerPlatform)))
}

func TestCreateMove_RefusesSecondActiveMove(t *testing.T) {
	f := newFixture(t)
	f.createMove(f.release.ID)

	f.post("/moves", buildMoveCreation(f.release.ID)).assertError(409, "move_active")
}

func TestCreateMove_RejectsInvalidValues(t *testing.T) {
	f := newFixture(t)

	for _, overrides := range []object{{"newDistributorId": "unlisted"}, {"expectedDate": "2027-13-45"}} {
		f.post("/moves", lo.Assign(buildMoveCreation(f.release.ID), overrides)).assertError(400, "invalid_request")
	}
}

func TestGetMove_ShowsMismatchWithDifferences(t *testing.T) {
	f := newFixtureOn(t, model.PlatformSpotify)
	f.runCheck()
	moveID := f.createMove(f.release.ID).ID
	f.detectScenario(fakeplatform.ScenarioMoveMismatch, model.PlatformSpotify)

	move := decodeBody[contract.Move](f.get("/moves/" + moveID))

	fields := lo.Map(move.Platforms[0].Differences, func(change model.FieldChange, _ int) model.ChangedField { return change.Field })
	assert.Equal(t, model.VerdictMismatch, move.Verdict)
	assert.Equal(t, []model.ChangedField{"upc", "isrcs"}, fields)
}

func TestListMoves_PagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	first, second := f.createMove(f.release.ID), f.createMove(f.publishRelease("Half Light").ID)

	assert.Equal(t, [][]string{{second.ID}, {first.ID}}, f.listIDsByPage("/artists/"+f.artist.ID+"/moves?limit=1"))
}

func TestConfirmMovePlatform_MatchesThatPlatform(t *testing.T) {
	f := newFixture(t)
	moveID := f.createMove(f.release.ID).ID

	move := decodeBody[contract.Move](f.post("/moves/"+moveID+"/platforms/spotify/confirmation", nil))

	assert.Equal(t, model.MovePartlyMatched, move.State)
	assert.True(t, move.Platforms[0].IsConfirmedByUser)
}

func TestCancelMove_RemovesActiveMoveFromRelease(t *testing.T) {
	f := newFixture(t)
	f.createMove(f.release.ID)

	move := decodeBody[contract.Move](f.post("/moves/"+lo.FromPtr(f.getRelease().ActiveMoveID)+"/cancel", nil))

	assert.Equal(t, model.MoveCanceled, move.State)
	assert.Nil(t, f.getRelease().ActiveMoveID)
}

func TestFinishMove_AdoptsNewDistributor(t *testing.T) {
	f := newFixture(t)
	f.updateArtist(object{"distributorId": "distrokid"})

	f.post("/moves/"+f.createMove(f.release.ID).ID+"/finish", nil).requireSuccess()

	assert.Equal(t, new("cdbaby"), f.getRelease().DistributorID)
}

func TestFinishMove_RefusesEndedMove(t *testing.T) {
	f := newFixture(t)
	moveID := f.createMove(f.release.ID).ID
	f.post("/moves/"+moveID+"/cancel", nil).requireSuccess()

	f.post("/moves/"+moveID+"/finish", nil).assertError(409, "invalid_state")
}
