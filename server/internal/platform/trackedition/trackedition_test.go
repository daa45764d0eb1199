package trackedition_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/trackedition"
)

func TestSelectValue_ChangesOnlyWhenNoTrackHasTheStoredValue(t *testing.T) {
	cases := []struct {
		name     string
		values   []string
		expected string
	}{
		{"one track keeps it", []string{"new", "new", "stored"}, "stored"},
		{"no track shows a value", []string{"", ""}, "stored"},
		{"every track differs", []string{"other", "new", "new"}, "new"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, trackedition.SelectValue("stored", testCase.values))
		})
	}
}

func TestSelectID_KeepsTheIDOfThePreviousScan(t *testing.T) {
	tracks := []model.EditionTrack{{ID: "first"}, {ID: "second"}}

	assert.Equal(t, "second", trackedition.SelectID(tracks, map[string]model.Edition{"second": {}}))
}
