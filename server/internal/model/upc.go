package model

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
)

// UPC is a release's barcode in canonical form: 12 digits, or more when the
// additional leading digits are not zero. Two canonical values are equal exactly
// when their GTIN-14 forms are. The empty value means "not known".
type UPC string

const (
	upcDigitCount  = 12
	gtinDigitCount = 14
)

var (
	ErrUPCFormat     = errors.New("expected 12 or 13 digits")
	ErrUPCCheckDigit = errors.New("check digit does not match")
)

// A spreadsheet removes up to two leading zeros from a UPC-A, and Spotify pads to 14 digits.
var upcPattern = regexp.MustCompile(`^0?[0-9]{10,13}$`)

// ParseUPC validates a barcode that a user supplied. It accepts spaces, hyphens
// and any zero padding.
func ParseUPC(text string) (UPC, error) {
	digits := removeSeparators(text)
	upc := NormalizeUPC(digits)
	if !upcPattern.MatchString(digits) || upc == "" {
		return "", fmt.Errorf("parse UPC %q: %w", text, ErrUPCFormat)
	}
	gtin := upc.PadTo(gtinDigitCount)
	if AppendCheckDigit(gtin[:gtinDigitCount-1]) != gtin {
		return "", fmt.Errorf("parse UPC %q: %w", text, ErrUPCCheckDigit)
	}
	return upc, nil
}

// NormalizeUPC returns the canonical form of digits without validating them.
// Platforms store whatever a distributor delivered, including wrong check digits.
func NormalizeUPC(digits string) UPC {
	significantDigits := strings.TrimLeft(strings.TrimSpace(digits), "0")
	if significantDigits == "" {
		return ""
	}
	return UPC(UPC(significantDigits).PadTo(upcDigitCount))
}

// PadTo returns the digits with leading zeros up to digitCount.
func (upc UPC) PadTo(digitCount int) string {
	return strings.Repeat("0", max(0, digitCount-len(upc))) + string(upc)
}

// AppendCheckDigit returns digits followed by their GS1 check digit.
func AppendCheckDigit(digits string) string {
	sum := 0
	for index, digit := range digits {
		weight := 1
		if (len(digits)-index)%2 == 1 {
			weight = 3
		}
		sum += int(digit-'0') * weight
	}
	return fmt.Sprintf("%s%d", digits, (10-sum%10)%10)
}
