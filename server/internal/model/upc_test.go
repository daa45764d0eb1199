package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestParseUPC_ReturnsCanonicalForm(t *testing.T) {
	tests := map[string]struct {
		text     string
		expected model.UPC
	}{
		"UPC-A":               {"036000291452", "036000291452"},
		"lost leading zero":   {"36000291452", "036000291452"},
		"padded to 13 digits": {"0036000291452", "036000291452"},
		"padded to 14 digits": {"00036000291452", "036000291452"},
		"spaces and hyphens":  {" 0 36000-29145 2 ", "036000291452"},
		"invisible marks":     {"\u202a036000291452\u202c", "036000291452"},
		"EAN-13":              {"4006381333931", "4006381333931"},
		"EAN-13 padded to 14": {"04006381333931", "4006381333931"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual, err := model.ParseUPC(test.text)

			require.NoError(t, err)
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestParseUPC_RejectsInvalidText(t *testing.T) {
	tests := map[string]error{
		"":               model.ErrUPCFormat,
		"000000000000":   model.ErrUPCFormat,
		"123456789":      model.ErrUPCFormat,
		"14006381333938": model.ErrUPCFormat,
		"3.60003E+10":    model.ErrUPCFormat,
		"036000291453":   model.ErrUPCCheckDigit,
	}
	for text, expectedErr := range tests {
		t.Run(text, func(t *testing.T) {
			_, err := model.ParseUPC(text)

			assert.ErrorIs(t, err, expectedErr)
		})
	}
}

func TestNormalizeUPC_KeepsWrongCheckDigit(t *testing.T) {
	assert.Equal(t, model.UPC("036000291453"), model.NormalizeUPC("00036000291453"))
}
