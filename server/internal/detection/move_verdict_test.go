package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

var (
	waitingRow      = model.MovePlatform{State: model.MovePlatformWaiting}
	foundRow        = model.MovePlatform{State: model.MovePlatformFound}
	mismatchRow     = model.MovePlatform{State: model.MovePlatformMismatch}
	warningRow      = model.MovePlatform{State: model.MovePlatformMatched, HasISRCWarning: true}
	unverifiedRow   = model.MovePlatform{State: model.MovePlatformFound, HasISRCWarning: true}
	onlyNewRow      = model.MovePlatform{State: model.MovePlatformMatched, FoundAt: &startTime}
	shortOverlapRow = model.MovePlatform{State: model.MovePlatformMatched, IsOldVersionLive: true, FoundAt: new(startTime.AddDate(0, 0, -4))}
	fullOverlapRow  = model.MovePlatform{State: model.MovePlatformMatched, IsOldVersionLive: true, FoundAt: new(startTime.AddDate(0, 0, -5))}
)

func TestGetMoveState_FollowsPrecedence(t *testing.T) {
	testCases := []struct {
		rows     []model.MovePlatform
		expected model.MoveState
	}{
		{[]model.MovePlatform{fullOverlapRow, mismatchRow}, "mismatch"},
		{[]model.MovePlatform{fullOverlapRow, warningRow}, "matched"},
		{[]model.MovePlatform{fullOverlapRow, foundRow}, "partly_matched"},
		{[]model.MovePlatform{waitingRow, foundRow}, "watching"},
		{nil, "watching"},
	}
	for _, testCase := range testCases {
		assert.Equal(t, testCase.expected, detection.GetMoveState(testCase.rows))
	}
}

func TestGetMoveVerdict_ReturnsFirstThatApplies(t *testing.T) {
	testCases := []struct {
		reason          model.MoveReason
		rows            []model.MovePlatform
		expected        model.MoveVerdict
		expectedReadyAt *time.Time
	}{
		{"distributor_switch", []model.MovePlatform{warningRow, mismatchRow}, "mismatch", nil},
		{"distributor_switch", []model.MovePlatform{waitingRow, warningRow}, "isrc_warning", nil},
		{"distributor_switch", []model.MovePlatform{fullOverlapRow, foundRow}, "waiting", nil},
		{"reupload", []model.MovePlatform{unverifiedRow}, "waiting", nil},
		{"distributor_switch", []model.MovePlatform{onlyNewRow}, "old_version_removed", nil},
		{"distributor_switch", []model.MovePlatform{fullOverlapRow, shortOverlapRow}, "overlapping", new(startTime.AddDate(0, 0, 1))},
		{"distributor_switch", []model.MovePlatform{fullOverlapRow}, "ready", nil},
		{"reupload", []model.MovePlatform{onlyNewRow}, "ready", nil},
		{"reupload", []model.MovePlatform{shortOverlapRow}, "overlapping", new(startTime.AddDate(0, 0, 1))},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.reason)+" "+string(testCase.expected), func(t *testing.T) {
			verdict, readyAt := detection.GetMoveVerdict(testCase.reason, testCase.rows, startTime)

			assert.Equal(t, testCase.expected, verdict)
			assert.Equal(t, testCase.expectedReadyAt, readyAt)
		})
	}
}

func TestIsMoveOverdue_AfterExpectedDayEndedEverywhere(t *testing.T) {
	testCases := map[string]struct {
		move     model.Move
		expected bool
	}{
		"day has ended":       {model.Move{State: model.MoveWatching, ExpectedDate: "2027-02-27"}, true},
		"still on in UTC-12":  {model.Move{State: model.MoveWatching, ExpectedDate: "2027-02-28"}, false},
		"matched everywhere":  {model.Move{State: model.MoveMatched, ExpectedDate: "2027-02-27"}, false},
		"move that has ended": {model.Move{State: model.MoveCanceled, ExpectedDate: "2027-02-27", EndedAt: &startTime}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, detection.IsMoveOverdue(testCase.move, startTime))
		})
	}
}

func TestConfirmMovePlatform_RefusesMismatch(t *testing.T) {
	_, err := detection.ConfirmMovePlatform(mismatchRow, startTime)

	assert.ErrorIs(t, err, model.ErrInvalidState)
}

func TestConfirmMovePlatform_StartsOverlapUnlessVersionWasSeenEarlier(t *testing.T) {
	testCases := map[time.Time]model.MovePlatform{launchTime: waitingRow, startTime: {State: model.MovePlatformFound, FoundAt: &startTime}}
	for expected, row := range testCases {
		t.Run(string(row.State), func(t *testing.T) {
			confirmedRow, err := detection.ConfirmMovePlatform(row, launchTime)

			require.NoError(t, err)
			assert.Equal(t, &expected, confirmedRow.FoundAt)
		})
	}
}
