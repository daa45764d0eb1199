package detection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestGetCauseKey_IsEqualForOneCause(t *testing.T) {
	buildRemoval := func(releaseID string) model.Alert {
		return model.Alert{Kind: model.KindReleaseRemoved, ReleaseID: &releaseID}
	}
	buildForeign := func(title string) model.Alert {
		return model.Alert{Kind: model.KindForeignRelease, Evidence: model.Evidence{FoundTitle: title}}
	}
	buildRetitle := func(releaseID, title string) model.Alert {
		changes := []model.FieldChange{{Field: model.FieldTitle, After: title}}
		return model.Alert{Kind: model.KindDetailsChanged, ReleaseID: &releaseID, Evidence: model.Evidence{Changes: changes}}
	}
	buildNoShow := func(releaseID string) model.Alert {
		return model.Alert{Kind: model.KindReleaseNoShow, ReleaseID: &releaseID}
	}
	buildMismatch := func(moveID string) model.Alert {
		return model.Alert{Kind: model.KindMoveMismatch, MoveID: &moveID}
	}
	buildTrackTakedown := func(title string) model.Alert {
		return model.Alert{Kind: model.KindTrackUnplayable, Evidence: model.Evidence{Recordings: []model.Recording{{Title: title}}}}
	}
	testCases := map[string]struct {
		first, second model.Alert
		isSameCause   bool
	}{
		"removals of two releases":       {buildRemoval("a"), buildRemoval("b"), true},
		"foreign release without suffix": {buildForeign("Deep Sleep (Deluxe)"), buildForeign("deep sleep"), true},
		"no-shows of two releases":       {buildNoShow("a"), buildNoShow("b"), false},
		"mismatches of two moves":        {buildMismatch("a"), buildMismatch("b"), false},
		"takedowns of two tracks":        {buildTrackTakedown("Landfall"), buildTrackTakedown("Riptide"), false},
		"two foreign releases":           {buildForeign("Deep Sleep"), buildForeign("Rain Sounds"), false},
		"same change of one release":     {buildRetitle("a", "New"), buildRetitle("a", "NEW"), true},
		"other change of one release":    {buildRetitle("a", "New"), buildRetitle("a", "Newer"), false},
		"same change of two releases":    {buildRetitle("a", "New"), buildRetitle("b", "New"), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.isSameCause, detection.GetCauseKey(testCase.first) == detection.GetCauseKey(testCase.second))
		})
	}
}

func TestCanJoinGroup_RequiresOpenGroupAndRecentTakedown(t *testing.T) {
	testCases := map[string]struct {
		kind     model.AlertKind
		state    model.AlertState
		age      time.Duration
		expected bool
	}{
		"takedown in the next check":     {model.KindReleaseRemoved, model.AlertOpen, 73 * time.Minute, true},
		"takedown a day later":           {model.KindReleaseRemoved, model.AlertOpen, 24 * time.Hour, false},
		"market block a day later":       {model.KindMarketBlocked, model.AlertOpen, 24 * time.Hour, false},
		"foreign release a day later":    {model.KindForeignRelease, model.AlertOpen, 24 * time.Hour, true},
		"group that the user has closed": {model.KindReleaseRemoved, model.AlertDismissed, time.Minute, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			group := model.AlertGroup{Kind: testCase.kind, State: testCase.state, DetectedAt: startTime}

			assert.Equal(t, testCase.expected, detection.CanJoinGroup(group, startTime.Add(testCase.age)))
		})
	}
}
