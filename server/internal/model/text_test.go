package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestNormalizeText_ReturnsComparisonKey(t *testing.T) {
	tests := map[string]struct{ text, expected string }{
		"letter case":             {"Low TIDE", "low tide"},
		"whitespace":              {" Low\u00a0 Tide\n", "low tide"},
		"invisible marks":         {"\u200eLow \u200bTide", "low tide"},
		"decomposed accent":       {"Cafe\u0301", "caf\u00e9"},
		"full-width letters":      {"Ｔｉｄｅ", "tide"},
		"typographic punctuation": {"Don’t Go – “Live”", `don't go - "live"`},
		"single suffix":           {"Undertow - Single", "undertow"},
		"several suffixes":        {"Undertow - EP [Explicit]", "undertow"},
		"version is kept":         {"Undertow (Remastered)", "undertow (remastered)"},
		"suffix word in a title":  {"Single", "single"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, model.NormalizeText(test.text))
		})
	}
}
