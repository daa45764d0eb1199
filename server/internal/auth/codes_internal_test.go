package auth

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestGenerateCode_UsesEveryLeadingDigit(t *testing.T) {
	leadingDigits := lo.Times(1000, func(int) byte { return lo.Must(generateCode())[0] })

	assert.ElementsMatch(t, []byte("0123456789"), lo.Uniq(leadingDigits))
}
