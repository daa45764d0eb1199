package model

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
)

// ISRC identifies a recording: 12 upper-case characters without separators.
// The empty value means "not known".
type ISRC string

// Recording is a track's title and ISRC, independent of any release.
type Recording struct {
	Title string `json:"title"`
	ISRC  ISRC   `json:"isrc"`
}

var ErrISRCFormat = errors.New("expected 2 letters, 3 letters or digits, and 7 digits")

var isrcPattern = regexp.MustCompile(`^[A-Z]{2}[A-Z0-9]{3}[0-9]{7}$`)

// ParseISRC validates text, accepting lower case, spaces and hyphens.
func ParseISRC(text string) (ISRC, error) {
	isrc := NormalizeISRC(text)
	if isrc == "" {
		return "", fmt.Errorf("parse ISRC %q: %w", text, ErrISRCFormat)
	}
	return isrc, nil
}

// NormalizeISRC returns the canonical form of text, or the empty value when
// text is not an ISRC.
func NormalizeISRC(text string) ISRC {
	code := strings.ToUpper(removeSeparators(text))
	if !isrcPattern.MatchString(code) {
		return ""
	}
	return ISRC(code)
}

func removeSeparators(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.Is(unicode.Dash, r) }
	return strings.Join(strings.FieldsFunc(removeInvisibleMarks(text), isSeparator), "")
}
