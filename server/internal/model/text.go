package model

import (
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Apple Music appends " - Single" or " - EP", and Amazon Music appends " [Explicit]".
var storeSuffixPattern = regexp.MustCompile(`(?i)( - single| - ep| \[explicit\])+$`)

var typographicPunctuation = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// RemoveStoreSuffix returns title without the labels that stores append to it.
func RemoveStoreSuffix(title string) string {
	return storeSuffixPattern.ReplaceAllString(title, "")
}

// NormalizeText returns the comparison key of a title or name. It ignores
// Unicode form, letter case, whitespace, typographic punctuation and store suffixes.
func NormalizeText(text string) string {
	plainText := typographicPunctuation.Replace(norm.NFKC.String(text))
	return cases.Fold().String(RemoveStoreSuffix(strings.Join(strings.Fields(plainText), " ")))
}

// IsSameText reports whether two titles or names have the same comparison key.
func IsSameText(a, b string) bool {
	return a == b || NormalizeText(a) == NormalizeText(b)
}
