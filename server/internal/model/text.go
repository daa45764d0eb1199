package model

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// zeroWidthMarks are the soft hyphen, zero-width space, word joiner and byte order mark.
const zeroWidthMarks = "\u00ad\u200b\u2060\ufeff"

// Apple Music appends " - Single" or " - EP", and Amazon Music appends " [Explicit]".
var storeSuffixPattern = regexp.MustCompile(`(?i)( - single| - ep| \[explicit\])+$`)

var typographicPunctuation = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// RemoveStoreSuffix returns title without the labels that stores append to it.
func RemoveStoreSuffix(title string) string {
	return storeSuffixPattern.ReplaceAllString(title, "")
}

// NormalizeText returns the comparison key of a title or name. It ignores Unicode form,
// letter case, whitespace, invisible marks, typographic punctuation and store suffixes.
func NormalizeText(text string) string {
	plainText := typographicPunctuation.Replace(norm.NFKC.String(removeInvisibleMarks(text)))
	return cases.Fold().String(RemoveStoreSuffix(strings.Join(strings.Fields(plainText), " ")))
}

// IsSameText reports whether two titles or names have the same comparison key.
func IsSameText(a, b string) bool {
	return a == b || NormalizeText(a) == NormalizeText(b)
}

// removeInvisibleMarks removes the formatting characters that web pages and contact
// apps add to copied text. Joiners stay, because they are part of some scripts' spelling.
func removeInvisibleMarks(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Bidi_Control, r) || strings.ContainsRune(zeroWidthMarks, r) {
			return -1
		}
		return r
	}, text)
}
