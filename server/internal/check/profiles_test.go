package check_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func newFixtureWithWrongCredit(t *testing.T) *checktest.Fixture {
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, release)
	f.RunChecks(1)
	return f
}

func TestSetProfiles_ReplacementWithdrawsAlerts(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWrongCredit(t)

	f.SetProfiles(model.PlatformSpotify, model.Profile{ID: "other"})

	assert.Equal(t, model.AlertResolved, f.ListAlerts()[0].State)
}

func TestSetProfiles_AdditionKeepsAlerts(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWrongCredit(t)
	ownProfile := model.Profile{ID: f.Platforms.GetProfileID(model.PlatformSpotify, f.Artist.Name)}

	f.SetProfiles(model.PlatformSpotify, model.Profile{ID: "other"}, ownProfile)

	assert.Equal(t, model.AlertOpen, f.ListAlerts()[0].State)
}

func TestSetProfiles_KeepsOtherTypesOfAlert(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	f.RunChecks(1)

	f.SetProfiles(model.PlatformSpotify)

	assert.Equal(t, buildAlertKinds(model.KindDetailsChanged, model.PlatformSpotify), f.GetOpenAlertKinds())
}

func TestSetProfiles_WithdrawsAlertsOfRemovedProfile(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t)
	f.Apply(fakeplatform.ScenarioWrongCredit, fakeplatform.AllPlatforms, release)
	f.RunChecks(1)

	f.SetProfiles(model.PlatformSpotify)
	f.RunChecks(2)

	assert.Equal(t, buildAlertKinds(model.KindForeignRelease, platformsWithoutSpotify...), f.GetOpenAlertKinds())
	assert.Len(t, f.ListAlerts(), 8)
}

func TestSetProfiles_RemovingLastProfileWithdrawsAlertWithExpiredEvidence(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWrongCredit(t)
	storetest.ExecuteSQL(t, f.DatabaseURL, `UPDATE alerts SET evidence = '{"isExpired": true}'`)

	f.SetProfiles(model.PlatformSpotify)

	assert.Equal(t, model.AlertResolved, f.ListAlerts()[0].State)
}
