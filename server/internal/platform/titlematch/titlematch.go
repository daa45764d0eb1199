// Package titlematch compares titles and credits between the artist's catalog and
// a platform that exposes no identifier for them.
package titlematch

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"stillspin.app/server/internal/model"
)

var (
	featuredArtistPattern  = regexp.MustCompile(` [(\[](feat\.?|ft\.?|featuring|with) [^)\]]*[)\]]| (feat\.|ft\.|featuring) [^(\[-]*`)
	formatLabelPattern     = regexp.MustCompile(`( \((single|ep|explicit)\))+$`)
	artistSeparatorPattern = regexp.MustCompile(`, | (&|x|feat\.|ft\.|featuring) `)
)

// GetKey returns the comparison key of a title. It ignores punctuation, featured artists and
// format labels, which stores write differently: "Song - Live" equals "Song (feat. A) [Live]".
func GetKey(title string) string {
	text := formatLabelPattern.ReplaceAllString(model.NormalizeText(title), "")
	text = featuredArtistPattern.ReplaceAllString(text, " ")
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsPunct(r) })
	return cmp.Or(strings.Join(words, " "), text)
}

// IsSameTitle reports whether two titles have the same key.
func IsSameTitle(a, b string) bool {
	return a == b || GetKey(a) == GetKey(b)
}

// CreditsArtist reports whether credit is artistName, alone or in a list such as "A & B".
// artistName can contain a separator itself.
func CreditsArtist(credit, artistName string) bool {
	return strings.Contains(delimitNames(credit), delimitNames(artistName))
}

// delimitNames converts "A & B" to "\na\nb\n", in which only whole names match.
func delimitNames(credit string) string {
	return "\n" + artistSeparatorPattern.ReplaceAllString(model.NormalizeText(credit), "\n") + "\n"
}

// IsSameTrackList reports whether commonCount tracks are more than half of both
// lists. It tells a single from the album that is named after it.
func IsSameTrackList(commonCount, firstLength, secondLength int) bool {
	return 2*commonCount > max(firstLength, secondLength)
}

// IsSimilarLength is IsSameTrackList for two lists of which only the lengths are known.
func IsSimilarLength(firstLength, secondLength int) bool {
	return IsSameTrackList(min(firstLength, secondLength), firstLength, secondLength)
}
