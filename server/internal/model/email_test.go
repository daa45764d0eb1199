package model_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestParseEmail_TrimsAndLowersCase(t *testing.T) {
	actual, err := model.ParseEmail("  Mara.O'Neil+music@Example.TEST\n")

	require.NoError(t, err)
	assert.Equal(t, "mara.o'neil+music@example.test", actual)
}

func TestParseEmail_IgnoresInvisibleMarksInPastedText(t *testing.T) {
	actual, err := model.ParseEmail("\u202amara@example.test\u202c\u200b")

	require.NoError(t, err)
	assert.Equal(t, "mara@example.test", actual)
}

func TestParseEmail_RejectsAnythingButOneBareAddress(t *testing.T) {
	tests := map[string]string{
		"empty":                "",
		"no at sign":           "mara.example.test",
		"domain without a dot": "mara@example",
		"display name":         "Mara <mara@example.test>",
		"two addresses":        "mara@example.test, jon@example.test",
		"line break":           "mara@example.test\r\nBcc: jon@example.test",
		"too long":             strings.Repeat("a", 250) + "@example.test",
	}
	for name, text := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := model.ParseEmail(text)

			assert.ErrorAs(t, err, new(*model.ValidationError))
		})
	}
}
