package catalogfile

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/samber/lo"
)

const maxProblemCount = 100

type location struct {
	sheetName string
	rowNumber int
}

func (source location) String() string {
	if source.sheetName == "" {
		return fmt.Sprintf("Row %d", source.rowNumber)
	}
	return fmt.Sprintf("Row %d of sheet %s", source.rowNumber, quoteText(source.sheetName))
}

type problem struct {
	location location
	text     string
	count    int
}

// problemList collapses identical problems and keeps at most maxProblemCount.
type problemList struct {
	problems     []*problem
	omittedCount int
	firstOmitted location
}

func (list *problemList) add(source location, text string) {
	if existing, isKnown := lo.Find(list.problems, func(item *problem) bool { return item.text == text }); isKnown {
		existing.count++
		return
	}
	if len(list.problems) == maxProblemCount {
		list.firstOmitted = cmp.Or(list.firstOmitted, source)
		list.omittedCount++
		return
	}
	list.problems = append(list.problems, &problem{location: source, text: text, count: 1})
}

func (list *problemList) formatErrors(formatLocation func(location) string) []RowError {
	slices.SortStableFunc(list.problems, func(a, b *problem) int {
		return cmp.Or(cmp.Compare(a.location.sheetName, b.location.sheetName), a.location.rowNumber-b.location.rowNumber)
	})
	rowErrors := make([]RowError, 0, len(list.problems)+1)
	for _, item := range list.problems {
		label := formatLocation(item.location)
		if item.count > 1 {
			label += fmt.Sprintf(" (and %d more)", item.count-1)
		}
		rowErrors = append(rowErrors, RowError{Row: item.location.rowNumber, Message: label + ": " + item.text})
	}
	if list.omittedCount > 0 {
		rowErrors = append(rowErrors, RowError{Row: list.firstOmitted.rowNumber, Message: fmt.Sprintf(
			"Only %d problems are shown. Fix them and import again to see %d more.", maxProblemCount, list.omittedCount)})
	}
	return rowErrors
}

func describeCell(text, columnName, cause string) string {
	return fmt.Sprintf("%s in the %s column %s", quoteText(text), quoteText(columnName), cause)
}
