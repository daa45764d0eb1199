package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestParseISRC_ReturnsCanonicalForm(t *testing.T) {
	for _, text := range []string{"ZZA1B2400001", "zza1b2400001", "ZZ-A1B-24-00001", " ZZ A1B 24 00001\n", "ZZ–A1B–24–00001", "\ufeffZZA1B2400001"} {
		t.Run(text, func(t *testing.T) {
			actual, err := model.ParseISRC(text)

			require.NoError(t, err)
			assert.Equal(t, model.ISRC("ZZA1B2400001"), actual)
		})
	}
}

func TestParseISRC_RejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "ZZA1B240000", "ZZA1B24000012", "12A1B2400001", "ZZA1B24000O1"} {
		t.Run(text, func(t *testing.T) {
			_, err := model.ParseISRC(text)

			assert.ErrorIs(t, err, model.ErrISRCFormat)
		})
	}
}
