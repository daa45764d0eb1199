package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestGetStatus_EvaluatesGreyRedAmberGreen(t *testing.T) {
	tests := map[string]struct {
		planStatus               model.PlanStatus
		monitoringOn             bool
		openCount, openHighCount int
		expected                 model.ArtistStatus
	}{
		"monitoring off": {model.PlanActive, false, 1, 1, model.StatusGrey},
		"canceled plan":  {model.PlanCanceled, true, 1, 1, model.StatusGrey},
		"high alert":     {model.PlanActive, true, 2, 1, model.StatusRed},
		"other alerts":   {model.PlanActive, true, 2, 0, model.StatusAmber},
		"no alerts":      {model.PlanPastDue, true, 0, 0, model.StatusGreen},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			summary := model.ArtistSummary{
				Artist: model.Artist{MonitoringOn: test.monitoringOn}, OpenAlertCount: test.openCount, OpenHighAlertCount: test.openHighCount,
			}

			assert.Equal(t, test.expected, summary.GetStatus(model.Account{PlanStatus: test.planStatus}, now))
		})
	}
}

func TestIsCheckOverdue_AllowsFifteenMinutes(t *testing.T) {
	recentTime, oldTime, futureTime := new(now.Add(-15*time.Minute)), new(now.Add(-16*time.Minute)), new(now.Add(time.Hour))
	tests := map[string]struct {
		monitoringOn               bool
		nextCheckAt, checkingSince *time.Time
		expected                   bool
	}{
		"nothing scheduled":     {true, nil, nil, false},
		"due recently":          {true, recentTime, nil, false},
		"never queued":          {true, oldTime, nil, true},
		"queued recently":       {true, futureTime, recentTime, false},
		"queued but unfinished": {true, futureTime, oldTime, true},
		"monitoring off":        {false, oldTime, nil, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			summary := model.ArtistSummary{
				Artist: model.Artist{MonitoringOn: test.monitoringOn, NextCheckAt: test.nextCheckAt}, CheckingSince: test.checkingSince,
			}

			assert.Equal(t, test.expected, summary.IsCheckOverdue(model.Account{PlanStatus: model.PlanActive}, now))
		})
	}
}
