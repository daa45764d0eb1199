package titlematch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/platform/titlematch"
)

func TestIsSameTitle_IgnoresOnlyHowStoresWriteATitle(t *testing.T) {
	cases := []struct {
		a, b     string
		expected bool
	}{
		{"Glass - Live", "Glass (Live)", true},
		{"Glass (feat. Juno Park) [Live]", "GLASS - live", true},
		{"Glass ft. Juno Park", "Glass", true},
		{"Glass (Single) (Explicit)", "Glass", true},
		{"Glass", "Glass (Live)", false},
		{"Dance with Me", "Dance", false},
		{"?", "!", false},
		{"硝子", "潮", false},
	}
	for _, testCase := range cases {
		t.Run(testCase.a, func(t *testing.T) {
			assert.Equal(t, testCase.expected, titlematch.IsSameTitle(testCase.a, testCase.b))
		})
	}
}

func TestCreditsArtist_RequiresAWholeName(t *testing.T) {
	cases := map[string]bool{
		"marlowe vane":                 true,
		"Juno Park & Marlowe Vane":     true,
		"Marlowe Vane feat. Juno Park": true,
		"Marlowe Vane Tribute Band":    false,
	}
	for credit, expected := range cases {
		t.Run(credit, func(t *testing.T) {
			assert.Equal(t, expected, titlematch.CreditsArtist(credit, "Marlowe Vane"))
		})
	}
}

func TestCreditsArtist_FindsNameThatContainsASeparator(t *testing.T) {
	assert.True(t, titlematch.CreditsArtist("Salt & Vane, Juno Park", "Salt & Vane"))
}
