package detection

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// candidatePrecedence lets a correct redelivery end a mismatch while the faulty one is still up.
var candidatePrecedence = []model.MovePlatformState{model.MovePlatformMatched, model.MovePlatformMismatch, model.MovePlatformFound}

// selectNewVersion returns the row that describes the best of candidates.
func (e *evaluator) selectNewVersion(move model.Move, previous model.MovePlatform, candidates []model.Edition, isOldVersionSeen bool) model.MovePlatform {
	if len(candidates) == 0 {
		// The user's confirmation of a platform that kept its ID has no edition that could disappear.
		return lo.Ternary(previous.IsConfirmedByUser && previous.NewEdition == nil, previous, clearNewVersion(previous))
	}
	rows := lo.Map(candidates, func(edition model.Edition, _ int) model.MovePlatform {
		return e.evaluateCandidate(move, previous, edition, isOldVersionSeen)
	})
	return slices.MinFunc(rows, func(a, b model.MovePlatform) int {
		return slices.Compare(rankCandidate(a, previous), rankCandidate(b, previous))
	})
}

// rankCandidate returns sort keys, lowest best. The last one keeps the choice stable between checks.
func rankCandidate(row, previous model.MovePlatform) []int {
	return []int{
		slices.Index(candidatePrecedence, row.State),
		lo.Ternary(row.HasISRCWarning, 1, 0),
		len(row.Differences),
		lo.Ternary(isSameEdition(previous.NewEdition, *row.NewEdition), 0, 1),
	}
}

func clearNewVersion(row model.MovePlatform) model.MovePlatform {
	return model.MovePlatform{
		MoveID:           row.MoveID,
		Platform:         row.Platform,
		State:            model.MovePlatformWaiting,
		OldEditionIDs:    row.OldEditionIDs,
		OldDate:          row.OldDate,
		IsOldVersionLive: row.IsOldVersionLive,
	}
}

func (e *evaluator) evaluateCandidate(move model.Move, previous model.MovePlatform, edition model.Edition, isOldVersionSeen bool) model.MovePlatform {
	row := compareWithKit(move.Kit, clearNewVersion(previous), edition, e.input.Capabilities)
	// A matched version stays the same version when the platform replaces its ID.
	isKnownVersion := isSameEdition(previous.NewEdition, edition) || (previous.NewEdition != nil && previous.State == model.MovePlatformMatched)
	row.HasOverlapped = isOldVersionSeen || (isKnownVersion && previous.HasOverlapped)
	// The overlap that links play counts starts with a correct delivery.
	row.FoundAt = lo.Ternary(isKnownVersion && previous.State != model.MovePlatformMismatch, previous.FoundAt, &e.input.Now)

	canBeReplacedID := move.Reason == model.MoveDistributorSwitch && len(row.OldEditionIDs) > 0 &&
		(edition.UPC == "" || edition.UPC == move.Kit.UPC)
	if row.State == model.MovePlatformMatched && canBeReplacedID && !row.HasOverlapped {
		row.State, row.UnverifiedReason = model.MovePlatformFound, model.UnverifiedNeverOverlapped
	}
	if row.State == model.MovePlatformFound && previous.IsConfirmedByUser {
		row.State, row.UnverifiedReason, row.IsConfirmedByUser = model.MovePlatformMatched, "", true
	}
	return row
}

// compareWithKit requires an equal UPC or equal ISRCs, and an unchanged date.
func compareWithKit(kit model.MoveKit, row model.MovePlatform, edition model.Edition, capabilities model.Capabilities) model.MovePlatform {
	row.NewEdition = &edition
	row.IsDateUnverifiable = !capabilities.HasOriginalDate || edition.Date == ""
	isDateChanged := !row.IsDateUnverifiable && !edition.Date.Matches(kit.OriginalDate) && (row.OldDate == "" || !edition.Date.Matches(row.OldDate))
	isUPCChanged := edition.UPC != "" && edition.UPC != kit.UPC
	isrcs := compareISRCs(kit, edition)

	addDifference := func(isDifferent bool, field model.ChangedField, expected, found string) {
		if isDifferent {
			row.Differences = append(row.Differences, model.FieldChange{Field: field, Before: expected, After: found})
		}
	}
	addDifference(isUPCChanged, model.FieldUPC, string(kit.UPC), string(edition.UPC))
	addDifference(isrcs.isDifferent, model.FieldISRCs, joinISRCs(isrcs.expected), joinISRCs(edition.ISRCs()))
	addDifference(isDateChanged, model.FieldDate, string(kit.OriginalDate), string(edition.Date))

	switch {
	case edition.UPC == kit.UPC || isrcs.isEqual:
		row.State = lo.Ternary(isDateChanged, model.MovePlatformMismatch, model.MovePlatformMatched)
		row.HasISRCWarning = isrcs.isDifferent
	case isrcs.isDifferent || (isUPCChanged && showsEveryISRC(edition)):
		row.State = model.MovePlatformMismatch
	default:
		row.State, row.UnverifiedReason = model.MovePlatformFound, model.UnverifiedNoIdentifiers
	}
	return row
}

// isrcComparison is neither equal nor different when codes that one side lacks could explain the difference.
type isrcComparison struct {
	expected    []model.ISRC
	isEqual     bool
	isDifferent bool
}

func compareISRCs(kit model.MoveKit, edition model.Edition) isrcComparison {
	expected := lo.Compact(lo.Map(kit.Recordings, func(recording model.Recording, _ int) model.ISRC { return recording.ISRC }))
	if len(expected) == 0 {
		return isrcComparison{}
	}
	missingISRCs, extraISRCs := lo.Difference(expected, edition.ISRCs())
	isKitComplete := len(expected) == len(kit.Recordings)
	return isrcComparison{
		expected:    expected,
		isEqual:     len(missingISRCs) == 0 && len(extraISRCs) == 0,
		isDifferent: (len(missingISRCs) > 0 && showsEveryISRC(edition)) || (len(extraISRCs) > 0 && isKitComplete),
	}
}

func showsEveryISRC(edition model.Edition) bool {
	return len(edition.ISRCs()) >= max(edition.TrackCount, len(edition.Tracks), 1)
}

func joinISRCs(isrcs []model.ISRC) string {
	return strings.Join(lo.Map(isrcs, func(isrc model.ISRC, _ int) string { return string(isrc) }), ",")
}
