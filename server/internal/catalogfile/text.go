package catalogfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	maxQuotedCharacterCount = 60
	noBreakSpace            = '\u00A0'
)

var (
	placeholderKeys = []string{"", "na", "nan", "none", "null", "tba", "tbc", "tbd", "unknown", "pending", "auto"}

	wordPattern = regexp.MustCompile(`\pL{3}`)
	codePattern = regexp.MustCompile(`[0-9]{5}`)
)

// toKey keeps only letters and digits, in lower case and normal width.
func toKey(text string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKC.String(text))
}

// isPlaceholder reports whether an identifier or date cell means "no value", as "-" and "0000-00-00" do.
func isPlaceholder(text string) bool {
	return slices.Contains(placeholderKeys, strings.TrimLeft(toKey(text), "0"))
}

// isProse reports whether text consists of words and cannot be a mistyped identifier.
func isProse(text string) bool {
	return wordPattern.MatchString(text) && !codePattern.MatchString(text)
}

// isInvisible matches whitespace and the formatting marks that come with text copied from web pages.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// cleanText returns an NFC copy of text without control characters, which PostgreSQL can reject.
func cleanText(text string) string {
	return strings.Clone(norm.NFC.String(strings.Map(func(character rune) rune {
		if character == noBreakSpace {
			return ' '
		}
		if unicode.IsControl(character) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)))
}

// fillText sets target unless it already has a value.
func fillText(target *string, text string) {
	if *target == "" {
		*target = cleanText(text)
	}
}

// quoteText formats a cell for a message, on one line and with a bounded length.
func quoteText(text string) string {
	prefix := fmt.Sprintf("%.*s", maxQuotedCharacterCount, text)
	if len(prefix) < len(text) {
		prefix += "…"
	}
	return "“" + strings.Join(strings.Fields(cleanText(prefix)), " ") + "”"
}
