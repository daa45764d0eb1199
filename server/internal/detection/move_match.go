package detection

import (
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// compareWithKit sets the state of row. A match needs an equal UPC or equal ISRCs, and an unchanged date.
func compareWithKit(kit model.MoveKit, row model.MovePlatform, edition model.Edition, capabilities model.Capabilities) model.MovePlatform {
	row.NewEdition = &edition
	row.IsDateUnverifiable = !capabilities.HasOriginalDate || edition.Date == ""
	hasOldDate := row.OldDate != "" && edition.Date.Matches(row.OldDate)
	isDateChanged := !row.IsDateUnverifiable && !hasOldDate && !edition.Date.Matches(kit.OriginalDate)
	isUPCChanged := showsOtherUPC(kit, edition)
	isrcs := compareISRCs(kit.Recordings, edition)

	addDifference := func(field model.ChangedField, expected, found string) {
		row.Differences = append(row.Differences, model.FieldChange{Field: field, Before: expected, After: found})
	}
	if isUPCChanged {
		addDifference(model.FieldUPC, string(kit.UPC), string(edition.UPC))
	}
	if isrcs.isDifferent {
		addDifference(model.FieldISRCs, joinISRCs(isrcs.expected), joinISRCs(edition.ISRCs()))
	}
	if isDateChanged {
		addDifference(model.FieldDate, string(kit.OriginalDate), string(edition.Date))
	}

	hasSameIdentifiers := edition.UPC == kit.UPC || isrcs.isEqual
	hasOtherIdentifiers := isrcs.isDifferent || (isUPCChanged && showsEveryISRC(edition))
	row.HasISRCWarning = hasSameIdentifiers && isrcs.isDifferent
	switch {
	case hasSameIdentifiers && !isDateChanged:
		row.State = model.MovePlatformMatched
	case hasSameIdentifiers || hasOtherIdentifiers:
		row.State = model.MovePlatformMismatch
	default:
		row.State, row.UnverifiedReason = model.MovePlatformFound, model.UnverifiedNoIdentifiers
	}
	return row
}

func showsOtherUPC(kit model.MoveKit, edition model.Edition) bool {
	return edition.UPC != "" && edition.UPC != kit.UPC
}

// isrcComparison is neither equal nor different when codes that one side lacks could explain the difference.
type isrcComparison struct {
	expected    []model.ISRC
	isEqual     bool
	isDifferent bool
}

func compareISRCs(recordings []model.Recording, edition model.Edition) isrcComparison {
	expected := lo.Compact(lo.Map(recordings, func(recording model.Recording, _ int) model.ISRC { return recording.ISRC }))
	if len(expected) == 0 {
		return isrcComparison{}
	}
	missingISRCs, extraISRCs := lo.Difference(expected, edition.ISRCs())
	isEveryISRCKnown := len(expected) == len(recordings)
	return isrcComparison{
		expected:    expected,
		isEqual:     len(missingISRCs) == 0 && len(extraISRCs) == 0,
		isDifferent: (len(missingISRCs) > 0 && showsEveryISRC(edition)) || (len(extraISRCs) > 0 && isEveryISRCKnown),
	}
}

func showsEveryISRC(edition model.Edition) bool {
	return len(edition.ISRCs()) >= max(edition.TrackCount, len(edition.Tracks), 1)
}

func joinISRCs(isrcs []model.ISRC) string {
	return strings.Join(lo.Map(isrcs, func(isrc model.ISRC, _ int) string { return string(isrc) }), ",")
}
