package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

var now = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

func TestGetPlanStatus_EndsOnlyTrials(t *testing.T) {
	tests := map[string]struct {
		account  model.Account
		expected model.PlanStatus
	}{
		"running trial":        {model.Account{PlanStatus: model.PlanTrial, TrialEndsAt: new(now.Add(time.Second))}, model.PlanTrial},
		"ended trial":          {model.Account{PlanStatus: model.PlanTrial, TrialEndsAt: &now}, model.PlanNone},
		"plan after its trial": {model.Account{PlanStatus: model.PlanActive, TrialEndsAt: &now}, model.PlanActive},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, test.account.GetPlanStatus(now))
		})
	}
}

func TestIsReadOnly_DependsOnPlanStatus(t *testing.T) {
	tests := map[model.PlanStatus]bool{
		model.PlanTrial: false, model.PlanActive: false, model.PlanPastDue: false,
		model.PlanCanceled: true, model.PlanNone: true,
	}
	for status, expected := range tests {
		t.Run(string(status), func(t *testing.T) {
			account := model.Account{PlanStatus: status, TrialEndsAt: new(now.Add(time.Hour))}

			assert.Equal(t, expected, account.IsReadOnly(now))
		})
	}
}
