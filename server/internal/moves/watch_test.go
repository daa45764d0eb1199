package moves_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

func TestCheck_SetsPlatformStatesFromDelivery(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		deliver        func(*moveFixture)
		expectedStates platformStates
	}{
		"only the old version": {func(*moveFixture) {}, buildStates(model.MovePlatformWaiting, model.AllPlatforms...)},
		"same codes":           {(*moveFixture).deliverSameCodes, buildVerifiedStates(model.MovePlatformMatched)},
		"new UPC":              {(*moveFixture).deliverNewUPC, buildVerifiedStates(model.MovePlatformMatched)},
		"new UPC and ISRCs":    {(*moveFixture).deliverNewUPCAndISRCs, buildVerifiedStates(model.MovePlatformMismatch)},
		"replaced ID": {
			func(f *moveFixture) { f.applyEverywhere(fakeplatform.ScenarioIDReplaced) },
			buildStates(model.MovePlatformFound, model.AllPlatforms...),
		},
		"single with one of the recordings": {
			func(f *moveFixture) {
				single := f.GenerateDelivery(1)
				single.UPC, single.Tracks = newUPC, single.Tracks[:1]
				f.Platforms.Publish(single)
			},
			buildStates(model.MovePlatformWaiting, model.AllPlatforms...),
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startDistributorSwitch(t)
			testCase.deliver(f)

			f.RunChecks(2)

			assert.Equal(t, testCase.expectedStates, f.getStates())
		})
	}
}

func TestCheck_DuplicateFromBeforeTheMoveIsNotTheNewVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.deliverSameCodes()
	f.RunChecks(1)
	f.startMove(model.MoveDistributorSwitch)

	f.RunChecks(2)

	assert.Equal(t, buildStates(model.MovePlatformWaiting, model.AllPlatforms...), f.getStates())
}

func TestCheck_ListingFirstSeenAfterTheStartIsNotTheNewVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.release = f.AddRelease(2)
	f.startMove(model.MoveDistributorSwitch)

	f.RunChecks(2)

	assert.Equal(t, buildStates(model.MovePlatformWaiting, model.AllPlatforms...), f.getStates())
}

func TestCheck_MismatchOnOnePlatformRaisesOnlyItsAlert(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.Apply(fakeplatform.ScenarioMoveMismatch, model.PlatformTidal, f.release)

	f.RunChecks(2)

	alerts := f.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, model.AlertMoveMismatch, alerts[0].Type)
	assert.Equal(t, &f.moveID, alerts[0].MoveID)
	assert.Equal(t, model.MoveMismatch, f.getStoredState())
}

func TestCheck_CorrectRedeliveryEndsMismatch(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.deliverNewUPCAndISRCs()
	f.RunChecks(1)
	f.deliverSameCodes()

	f.RunChecks(1)

	assert.Equal(t, buildVerifiedStates(model.MovePlatformMatched), f.getStates())
	assert.Empty(t, f.GetOpenAlertKinds())
}

func TestCheck_ReuploadMatchesListingThatReturns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.applyEverywhere(fakeplatform.ScenarioTakedown)
	f.RunChecks(2)
	f.startMove(model.MoveReupload)
	f.applyEverywhere(fakeplatform.ScenarioRestore)

	f.RunChecks(2)

	assert.Equal(t, buildVerifiedStates(model.MovePlatformMatched), f.getStates())
	assert.Empty(t, f.GetOpenAlertKinds())
}

func TestCheck_OldVersionRemovedTooEarlyIsTakedown(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.removeOldVersion()

	f.RunChecks(2)

	groups := f.ListAlertGroups()
	require.Len(t, groups, 1)
	assert.Equal(t, model.KindReleaseRemoved, groups[0].Kind)
	assert.Equal(t, model.AllPlatforms, groups[0].Platforms)
}
