package moves_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

type moveStep = func(*moveFixture)

func TestMove_RaisesNoOtherAlertInAnyOrderOfSteps(t *testing.T) {
	t.Parallel()
	sameCodes, newUPC, newCodes := (*moveFixture).deliverSameCodes, (*moveFixture).deliverNewUPC, (*moveFixture).deliverNewUPCAndISRCs
	removeOld, finish, cancel := (*moveFixture).removeOldVersion, (*moveFixture).finishMove, (*moveFixture).cancelMove
	testCases := map[string][]moveStep{
		"same codes, old removed, finish": {sameCodes, removeOld, finish},
		"same codes, finish, old removed": {sameCodes, finish, removeOld},
		"same codes, cancel, old removed": {sameCodes, cancel, removeOld},
		"new UPC, old removed, finish":    {newUPC, removeOld, finish},
		"new UPC, finish, old removed":    {newUPC, finish, removeOld},
		"new UPC, old removed, cancel":    {newUPC, removeOld, cancel},
		"finish, new UPC, old removed":    {finish, newUPC, removeOld},
		"new codes, old removed, finish":  {newCodes, removeOld, finish},
		"new codes, finish, old removed":  {newCodes, finish, removeOld},
		"new codes, cancel":               {newCodes, cancel},
	}
	for name, steps := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startDistributorSwitch(t)

			for _, runStep := range steps {
				runStep(f)
				f.RunChecks(1)
				f.Clock.Advance(3 * 7 * 24 * time.Hour)
				f.RunChecks(1)
			}

			for _, alert := range f.ListAlerts() {
				assert.Equal(t, model.KindMoveMismatch, alert.Kind, alert.Platform)
			}
			assert.Equal(t, 8, f.GetCoverage(f.release).LiveCount)
		})
	}
}

func TestFinish_AdoptsDistributorAndIdentifiers(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	delivery := f.GenerateDelivery(1)
	delivery.UPC, delivery.Tracks[2].ISRC = newUPC, "QZNEW2700001"
	f.Platforms.Publish(delivery)
	f.RunChecks(1)

	f.finishMove()

	release := f.GetRelease(f.release)
	assert.Equal(t, new("amuse"), release.DistributorID)
	assert.Equal(t, newUPC, release.UPC)
	assert.Equal(t, delivery.Recordings(), release.Recordings())
}

func TestFinish_KeepsUPCThatAnotherReleaseHasTaken(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.deliverNewUPC()
	f.RunChecks(1)
	duplicate := f.GenerateDelivery(1)
	duplicate.UPC = newUPC
	f.ImportRelease(duplicate)

	f.finishMove()

	assert.Equal(t, f.release.UPC, f.GetRelease(f.release).UPC)
}

func TestFinish_AdoptsUPCThatAnotherArtistAlsoHas(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.deliverNewUPC()
	f.RunChecks(1)
	collaboration := f.GenerateDelivery(1)
	collaboration.UPC = newUPC
	f.WithNewAccount("Other Artist").ImportRelease(collaboration)

	f.finishMove()

	assert.Equal(t, newUPC, f.GetRelease(f.release).UPC)
}

func TestFinish_LaterChecksFollowNewListings(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.deliverSameCodes()
	f.RunChecks(1)

	f.finishMove()
	f.RunChecks(2)

	for _, row := range f.getProgress().Platforms {
		assert.Equal(t, row.NewEdition.ID, f.GetListing(f.release, row.Platform).Edition.ID, row.Platform)
		assert.Equal(t, []model.ListingEventType{"first_seen", "moved"}, f.ListEventTypes(f.release, row.Platform))
	}
}

func TestFinish_TakedownOfNewVersionStillAlerts(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t)
	f.deliverNewUPC()
	f.RunChecks(1)
	f.finishMove()
	f.removeOldVersion()

	f.Apply(fakeplatform.ScenarioTakedown, fakeplatform.AllPlatforms, f.GetRelease(f.release))
	f.RunChecks(2)

	assert.ElementsMatch(t, model.AllPlatforms, lo.Keys(f.GetOpenAlertKinds()))
}

func TestEndingMove_ClosesMismatchAlertsWithoutClaimingAFix(t *testing.T) {
	t.Parallel()
	for name, endMove := range map[string]moveStep{"cancel": (*moveFixture).cancelMove, "finish": (*moveFixture).finishMove} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startDistributorSwitch(t, model.PlatformSpotify, model.PlatformDeezer)
			f.deliverNewUPCAndISRCs()
			f.RunChecks(1)

			endMove(f)

			groups := f.ListAlertGroups()
			require.Len(t, groups, 1)
			assert.Equal(t, model.AlertResolved, groups[0].State)
			assert.Nil(t, groups[0].FirstAlert.CauseEndedAt)
		})
	}
}

func TestFinish_ClosesOnlyDetailChangesOfReplacedVersion(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify, model.PlatformDeezer, model.PlatformTidal)
	otherRelease := f.AddRelease(2)
	f.Apply(fakeplatform.ScenarioMoveMatch, model.PlatformSpotify, f.release)
	f.Apply(fakeplatform.ScenarioMoveMatch, model.PlatformTidal, f.release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, f.release)
	f.Apply(fakeplatform.ScenarioNamesakeProfile, model.PlatformSpotify, f.release)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformDeezer, f.release)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformTidal, otherRelease)
	f.RunChecks(1)

	f.finishMove()

	assert.Equal(t, map[model.PlatformCode][]model.AlertKind{
		"spotify": {"misfiled_release"}, "deezer": {"details_changed"}, "tidal": {"details_changed"},
	}, f.GetOpenAlertKinds())
}

func TestFinish_RefusesEndedMove(t *testing.T) {
	t.Parallel()
	f := startDistributorSwitch(t, model.PlatformSpotify)
	f.cancelMove()

	_, err := f.service.Finish(t.Context(), f.Artist.AccountID, f.moveID)

	assert.ErrorIs(t, err, model.ErrInvalidState)
}
