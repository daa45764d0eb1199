package moves_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
)

const newUPC model.UPC = "700000000016"

type platformStates = map[model.PlatformCode]model.MovePlatformState

// unverifiablePlatforms expose neither UPC nor ISRC.
var unverifiablePlatforms = []model.PlatformCode{model.PlatformYouTubeMusic, model.PlatformPandora}

func buildStates(state model.MovePlatformState, codes ...model.PlatformCode) platformStates {
	return lo.SliceToMap(codes, func(code model.PlatformCode) (model.PlatformCode, model.MovePlatformState) { return code, state })
}

// buildVerifiedStates returns state for the platforms with identifiers, and found for the others.
func buildVerifiedStates(state model.MovePlatformState) platformStates {
	return lo.Assign(buildStates(state, model.AllPlatforms...), buildStates(model.MovePlatformFound, unverifiablePlatforms...))
}

// moveFixture has one release that is live on every monitored platform.
type moveFixture struct {
	*checktest.Fixture
	t       *testing.T
	service *moves.Service
	release model.Release
	moveID  string
}

// newFixture monitors codes, or all platforms when none is given.
func newFixture(t *testing.T, codes ...model.PlatformCode) *moveFixture {
	f, release := checktest.NewLiveFixture(t, codes...)
	return &moveFixture{Fixture: f, t: t, service: moves.NewService(f.Store, f.Events, f.Now), release: release}
}

func startDistributorSwitch(t *testing.T, codes ...model.PlatformCode) *moveFixture {
	f := newFixture(t, codes...)
	f.startMove(model.MoveDistributorSwitch)
	return f
}

func (f *moveFixture) buildRequest(reason model.MoveReason) moves.Request {
	return moves.Request{ReleaseID: f.release.ID, Reason: reason, NewDistributorID: "amuse", ExpectedDate: model.NewReleaseDate(f.Now().AddDate(0, 0, 14))}
}

func (f *moveFixture) startMove(reason model.MoveReason) {
	progress, err := f.service.Start(f.t.Context(), f.Artist.AccountID, f.buildRequest(reason))
	require.NoError(f.t, err)
	f.moveID = progress.Move.ID
}

func (f *moveFixture) confirmPlatforms(codes ...model.PlatformCode) {
	for _, code := range codes {
		_, err := f.service.ConfirmPlatform(f.t.Context(), f.Artist.AccountID, f.moveID, code)
		require.NoError(f.t, err)
	}
}

func (f *moveFixture) finishMove() {
	_, err := f.service.Finish(f.t.Context(), f.Artist.AccountID, f.moveID)
	require.NoError(f.t, err)
}

func (f *moveFixture) cancelMove() {
	_, err := f.service.Cancel(f.t.Context(), f.Artist.AccountID, f.moveID)
	require.NoError(f.t, err)
}

func (f *moveFixture) getProgress() moves.Progress {
	progress, err := f.service.Get(f.t.Context(), f.Artist.AccountID, f.moveID)
	require.NoError(f.t, err)
	return progress
}

func (f *moveFixture) getStoredState() model.MoveState {
	move, err := f.Store.GetMove(f.t.Context(), f.Artist.AccountID, f.moveID)
	require.NoError(f.t, err)
	return move.State
}

func (f *moveFixture) getStates() platformStates {
	return lo.SliceToMap(f.getProgress().Platforms, func(row moves.PlatformProgress) (model.PlatformCode, model.MovePlatformState) {
		return row.Platform, row.State
	})
}

func (f *moveFixture) applyEverywhere(scenario fakeplatform.Scenario) {
	f.Apply(scenario, fakeplatform.AllPlatforms, f.release)
}

func (f *moveFixture) deliverSameCodes() {
	f.applyEverywhere(fakeplatform.ScenarioMoveMatch)
}

func (f *moveFixture) deliverNewUPC() {
	delivery := f.GenerateDelivery(1)
	delivery.UPC, delivery.Provider = newUPC, fakeplatform.MoveProvider
	f.Platforms.Publish(delivery)
}

func (f *moveFixture) deliverNewUPCAndISRCs() {
	f.applyEverywhere(fakeplatform.ScenarioMoveMismatch)
}

func (f *moveFixture) removeOldVersion() {
	f.applyEverywhere(fakeplatform.ScenarioMoveOldRemoved)
}
