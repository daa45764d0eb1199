package catalogfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// MaxUPCListBytes limits a pasted list to about 15,000 UPCs.
const MaxUPCListBytes = 200 << 10

const (
	printedDigitCount = 12
	// minCodeLength is the length of a UPC that lost two leading zeros.
	minCodeLength = 10
)

var (
	listSeparatorPattern = regexp.MustCompile(`[,;\t|]`)
	// listMarkerPattern matches a bullet, an item number or a label before a code.
	listMarkerPattern = regexp.MustCompile(`(?i)^\s*([-*•]|[0-9]{1,4}[.)])\s|\b(upc|ean|barcode)s?\b:?`)
)

// ParseUPCList parses UPCs separated by line breaks, commas, semicolons or spaces.
// Each release has only its UPC and Row.
func ParseUPCList(text string) Catalog {
	catalog := Catalog{Releases: []Release{}, RecordingsWithoutUPC: []Recording{}}
	if len(text) > MaxUPCListBytes {
		catalog.Errors = []RowError{{Row: 1, Message: "This list is too long. Paste up to 2,000 UPCs at a time."}}
		return catalog
	}
	var problems problemList
	for index, line := range strings.Split(normalizeLineEndings(text), "\n") {
		for _, code := range splitCodes(line) {
			upc, cause := repairUPC(code)
			if upc == "" {
				problems.add(location{rowNumber: index + 1}, quoteText(code)+" "+cause)
				continue
			}
			catalog.Releases = append(catalog.Releases, Release{UPC: upc, Tracks: []model.Recording{}, Row: index + 1})
		}
	}
	catalog.Releases = lo.UniqBy(catalog.Releases, func(release Release) model.UPC { return release.UPC })
	catalog.Errors = problems.formatErrors(func(source location) string { return fmt.Sprintf("Line %d", source.rowNumber) })
	return catalog
}

func splitCodes(line string) []string {
	var codes []string
	for _, segment := range listSeparatorPattern.Split(listMarkerPattern.ReplaceAllString(line, " "), -1) {
		for words := strings.FieldsFunc(segment, isInvisible); len(words) > 0; {
			wordCount := countCodeWords(words)
			codes = append(codes, strings.Join(words[:wordCount], " "))
			words = words[wordCount:]
		}
	}
	return slices.DeleteFunc(codes, func(code string) bool { return toKey(code) == "" })
}

// countCodeWords returns how many leading words form one item. A space separates
// codes, but also the digit groups of a printed barcode and the words of a title.
func countCodeWords(words []string) int {
	isCode := containsDigit(words[0])
	if isCode && len(words[0]) >= minCodeLength {
		return 1
	}
	length := 0
	for index, word := range words {
		startsNextCode := isCode && (length >= printedDigitCount || len(word) > minCodeLength)
		if containsDigit(word) != isCode || startsNextCode {
			return index
		}
		length += len(toKey(word))
	}
	return len(words)
}

func containsDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}
