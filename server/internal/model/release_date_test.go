package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestNormalizeReleaseDate_KeepsPrecision(t *testing.T) {
	for _, text := range []string{"2024", "2024-02", "2024-02-29"} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, model.ReleaseDate(text), model.NormalizeReleaseDate(text))
		})
	}
}

func TestNormalizeReleaseDate_RejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "0000", "0000-00-00", "2023-02-29", "2024-13", "2024-3-5", "15/03/2024", "2024-03-15T00:00:00Z"} {
		t.Run(text, func(t *testing.T) {
			assert.Empty(t, model.NormalizeReleaseDate(text))
		})
	}
}

func TestMatches_ComparesAtCoarserPrecision(t *testing.T) {
	tests := map[model.ReleaseDate]bool{
		"2024-03-15": true, "2024-03": true, "2024": true, "": true,
		"2024-03-16": false, "2024-04": false, "2023": false,
	}
	for other, expected := range tests {
		t.Run(string(other), func(t *testing.T) {
			assert.Equal(t, expected, model.ReleaseDate("2024-03-15").Matches(other))
			assert.Equal(t, expected, other.Matches("2024-03-15"))
		})
	}
}

func TestHasBegunEverywhere_WaitsForLastTimeZone(t *testing.T) {
	date := model.ReleaseDate("2027-01-08")
	noonUTC := time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

	assert.False(t, date.HasBegunEverywhere(noonUTC.Add(-time.Second)))
	assert.True(t, date.HasBegunEverywhere(noonUTC))
}
