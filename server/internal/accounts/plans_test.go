package accounts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestStartTrial_LastsFourteenDays(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))

	account := f.getAccount(t)
	assert.Equal(t, model.PlanTrial, account.GetPlanStatus(startTime.Add(14*day-time.Second)))
	assert.Equal(t, model.PlanNone, account.GetPlanStatus(startTime.Add(14*day)))
}

func TestStartTrial_UpdatesOpenApps(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))

	f.events.WaitForEvent(t, f.accountID, model.Event{Topic: model.TopicWorkspace})
}

func TestStartTrial_RefusesSecondTrial(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.StartTrial(t.Context(), f.accountID))
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "", model.PlanNone))

	assert.ErrorIs(t, f.service.StartTrial(t.Context(), f.accountID), model.ErrInvalidState)
}

func TestStartTrial_RefusesAccountWithPlan(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "Label", model.PlanActive))

	assert.ErrorIs(t, f.service.StartTrial(t.Context(), f.accountID), model.ErrInvalidState)
}

func TestSetPlan_KeepsNameWhenNoneIsGiven(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetPlan(t.Context(), "owner@example.test", "Label", model.PlanActive))

	require.NoError(t, f.service.SetPlan(t.Context(), " Owner@Example.test", "", model.PlanPastDue))

	assert.Equal(t, "Label", f.getAccount(t).PlanName)
	assert.Equal(t, model.PlanPastDue, f.getAccount(t).PlanStatus)
}

func TestSetPlan_RejectsUnknownStatus(t *testing.T) {
	f := newFixture(t)

	err := f.service.SetPlan(t.Context(), "owner@example.test", "Label", "paid")

	assert.EqualError(t, err, "status: Choose one of [trial active past_due canceled none].")
}
