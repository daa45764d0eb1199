package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// candidatePrecedence lets a correct redelivery end a mismatch while the faulty one is still live.
var candidatePrecedence = []model.MovePlatformState{model.MovePlatformMatched, model.MovePlatformMismatch, model.MovePlatformFound}

// selectNewVersion returns the row that describes the best of candidates.
func (evaluator *evaluator) selectNewVersion(
	move model.Move, previous model.MovePlatform, candidates []model.Edition, isOldVersionSeen bool,
) model.MovePlatform {
	if len(candidates) == 0 {
		// The user's confirmation of a platform that kept its ID has no candidate that could disappear.
		if previous.IsConfirmedByUser && previous.NewEdition == nil {
			return previous
		}
		return clearNewVersion(previous)
	}
	// The known version comes first and so wins a tie, which keeps the choice stable between checks.
	known, others := lo.FilterReject(candidates, func(edition model.Edition, _ int) bool {
		return isSameEdition(previous.NewEdition, edition)
	})
	rows := lo.Map(slices.Concat(known, others), func(edition model.Edition, _ int) model.MovePlatform {
		return evaluator.evaluateCandidate(move, previous, edition, isOldVersionSeen)
	})
	row := lo.MinBy(rows, isBetterCandidate)
	// A confirmation covers a wrong profile only if the user was shown it.
	isNewlyMisfiled := row.UnverifiedReason == model.UnverifiedWrongProfile && !evaluator.isMisfiled(lo.FromPtr(previous.NewEdition))
	if row.State == model.MovePlatformFound && previous.IsConfirmedByUser && !isNewlyMisfiled {
		row.State, row.UnverifiedReason, row.IsConfirmedByUser = model.MovePlatformMatched, "", true
	}
	return row
}

func isBetterCandidate(a, b model.MovePlatform) bool {
	if a.State != b.State {
		return slices.Index(candidatePrecedence, a.State) < slices.Index(candidatePrecedence, b.State)
	}
	if a.HasISRCWarning != b.HasISRCWarning {
		return b.HasISRCWarning
	}
	return len(a.Differences) < len(b.Differences)
}

func (evaluator *evaluator) evaluateCandidate(
	move model.Move, previous model.MovePlatform, edition model.Edition, isOldVersionSeen bool,
) model.MovePlatform {
	row := compareWithKit(move.Kit, clearNewVersion(previous), edition, evaluator.input.Capabilities)
	row.HasOverlapped, row.FoundAt = isOldVersionSeen, &evaluator.input.Now
	if isKnownVersion(previous, edition) {
		row.HasOverlapped = row.HasOverlapped || previous.HasOverlapped
		// The overlap that links play counts starts with a correct delivery.
		if !isFaultyDelivery(previous) {
			row.FoundAt = previous.FoundAt
		}
	}

	canBeReplacedID := move.Reason == model.MoveDistributorSwitch && len(row.OldEditionIDs) > 0 && !showsOtherUPC(move.Kit, edition)
	if row.State == model.MovePlatformMatched && canBeReplacedID && !row.HasOverlapped {
		row.State, row.UnverifiedReason = model.MovePlatformFound, model.UnverifiedNeverOverlapped
	}
	// Taking the old version down would leave the artist's own profile without the release.
	if row.State != model.MovePlatformMismatch && evaluator.isMisfiled(edition) {
		row.State, row.UnverifiedReason = model.MovePlatformFound, model.UnverifiedWrongProfile
	}
	return row
}

func isFaultyDelivery(row model.MovePlatform) bool {
	return row.State == model.MovePlatformMismatch || row.HasISRCWarning || row.UnverifiedReason == model.UnverifiedWrongProfile
}

// isKnownVersion treats a matched version as the same one when the platform replaces its ID.
func isKnownVersion(row model.MovePlatform, edition model.Edition) bool {
	hasMatch := row.NewEdition != nil && row.State == model.MovePlatformMatched
	return isSameEdition(row.NewEdition, edition) || (hasMatch && isSameDelivery(*row.NewEdition, edition))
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
