package catalogfile

import (
	"errors"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"stillspin.app/server/internal/model"
)

var (
	decimalSuffixPattern = regexp.MustCompile(`[.,]00?$`)
	digitGroupsPattern   = regexp.MustCompile(`^[0-9]{1,3}([.,'’][0-9]{3})+$`)
	scientificPattern    = regexp.MustCompile(`^[0-9]([.,][0-9]+)?[Ee]\+?[0-9]+$`)
	// Saving 8.10122E+11 as a number gives 810122000000. One in ten such values has a
	// valid check digit, while about one real barcode in a million has this form.
	roundedPattern = regexp.MustCompile(`^[1-9][0-9]{5}0{5,7}$`)
)

// identifiers holds a row's valid codes and the user text for its invalid ones.
type identifiers struct {
	upc      model.UPC
	isrc     model.ISRC
	problems []string
}

func (codes identifiers) isEmpty() bool {
	return codes.upc == "" && codes.isrc == ""
}

func (current row) readIdentifiers() identifiers {
	upc, upcProblem := readFirstValid(current, fieldUPC, repairUPC)
	isrc, isrcProblem := readFirstValid(current, fieldISRC, repairISRC)
	if isrc == "" && isrcProblem == "" {
		isrc, _ = readFirstValid(current, fieldAssignedISRC, repairISRC)
	}
	return identifiers{upc: upc, isrc: isrc, problems: lo.Compact([]string{upcProblem, isrcProblem})}
}

// readFirstValid returns the first valid code in the columns of field, or else the first problem.
func readFirstValid[Code ~string](current row, field field, repair func(string) (Code, string)) (Code, string) {
	problem := ""
	for _, column := range current.header.columns[field] {
		text := current.getCell(column)
		if isPlaceholder(text) {
			continue
		}
		code, cause := repair(text)
		if code != "" {
			return code, ""
		}
		if problem == "" {
			problem = describeCell(text, column.name, cause)
		}
	}
	return "", problem
}

// repairUPC returns the UPC in text, or user text that completes a sentence about the value.
func repairUPC(text string) (upc model.UPC, cause string) {
	digits := decimalSuffixPattern.ReplaceAllString(removeTextMarkers(text), "")
	if digitGroupsPattern.MatchString(digits) {
		digits = toKey(digits)
	}
	if scientificPattern.MatchString(digits) || roundedPattern.MatchString(digits) {
		return "", "is a UPC that a spreadsheet shortened with scientific notation, which loses digits. " +
			"Use your distributor’s original file, or format the column as text and enter the UPC again."
	}
	upc, err := model.ParseUPC(digits)
	if errors.Is(err, model.ErrUPCCheckDigit) {
		return "", "isn’t a valid UPC: its check digit doesn’t match, so a digit is wrong or missing. Copy it again from your distributor."
	}
	if err != nil {
		return "", "isn’t a UPC, which has 12 or 13 digits. Copy it again from your distributor."
	}
	return upc, ""
}

// repairISRC returns the ISRC in text, or user text that completes a sentence about the value.
func repairISRC(text string) (isrc model.ISRC, cause string) {
	isrc = model.NormalizeISRC(strings.TrimPrefix(removeTextMarkers(text), "ISRC "))
	if isrc == "" {
		return "", "isn’t an ISRC, which has 12 characters like USABC2600001. Copy it again from your distributor."
	}
	return isrc, ""
}

// removeTextMarkers returns a normalized copy of a value written as '0123 or ="0123" to keep its zeros.
func removeTextMarkers(text string) string {
	return strings.Clone(strings.TrimFunc(norm.NFKC.String(text), func(character rune) bool {
		return strings.ContainsRune(`='"‘’“”`, character) || isInvisible(character)
	}))
}
