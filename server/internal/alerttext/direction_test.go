package alerttext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
)

func TestDescribeLaunch_MarksOnlyRightToLeftStart(t *testing.T) {
	expectedTitles := map[string]string{
		"Undertow": "Undertow is live everywhere",
		"ليل":      "\u200eليل is live everywhere",
		"7 לילות":  "\u200e7 לילות is live everywhere",
	}
	for releaseTitle, expectedTitle := range expectedTitles {
		t.Run(releaseTitle, func(t *testing.T) {
			assert.Equal(t, expectedTitle, alerttext.DescribeLaunch(model.Release{Title: releaseTitle}).Title)
		})
	}
}
