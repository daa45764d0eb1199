package youtube

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestCalculateInterval_SpreadsTheRemainingBudget(t *testing.T) {
	cases := []struct {
		name     string
		usage    int
		expected time.Duration
	}{
		{"behind the clock", 1000, 3 * time.Hour},
		{"on the clock", 4000, 3 * time.Hour},
		{"ahead of the clock", 6000, 6 * time.Hour},
		{"almost used", 7999, 24 * time.Hour},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, calculateInterval(1000, 8000, testCase.usage, 12*time.Hour))
		})
	}
}
