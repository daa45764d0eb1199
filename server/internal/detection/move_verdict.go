package detection

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// requiredOverlap is how long both versions must be live for the platforms to link their play counts.
const requiredOverlap = 5 * 24 * time.Hour

// ListVisibleMovePlatforms returns the rows that count toward a move: those of monitored
// platforms to which the release is delivered. move.Release has its Listings loaded.
func ListVisibleMovePlatforms(artist model.Artist, move model.Move) []model.MovePlatform {
	return lo.Filter(move.Platforms, func(row model.MovePlatform, _ int) bool {
		return isMonitored(artist, move.Release.GetListing(row.Platform))
	})
}

// ListDisplayedMovePlatforms returns the visible rows as users see them at now. A match
// on a stale listing is waiting again, because the new version may be gone.
func ListDisplayedMovePlatforms(artist model.Artist, move model.Move, now time.Time) []model.MovePlatform {
	rows := ListVisibleMovePlatforms(artist, move)
	for index, row := range rows {
		isMatchedByCheck := row.State == model.MovePlatformMatched && !row.IsConfirmedByUser
		if isMatchedByCheck && move.Release.GetListing(row.Platform).IsStale(now) {
			rows[index].State = model.MovePlatformWaiting
		}
	}
	return rows
}

// GetMoveState summarizes the visible rows of an active move.
func GetMoveState(rows []model.MovePlatform) model.MoveState {
	counts := lo.CountValuesBy(rows, func(row model.MovePlatform) model.MovePlatformState { return row.State })
	switch {
	case counts[model.MovePlatformMismatch] > 0:
		return model.MoveMismatch
	case counts[model.MovePlatformMatched] == 0:
		return model.MoveWatching
	case counts[model.MovePlatformMatched] == len(rows):
		return model.MoveMatched
	default:
		return model.MovePartlyMatched
	}
}

// GetMoveVerdict says whether the old version can be taken down. readyAt is set for VerdictOverlapping.
func GetMoveVerdict(reason model.MoveReason, rows []model.MovePlatform, now time.Time) (verdict model.MoveVerdict, readyAt *time.Time) {
	state := GetMoveState(rows)
	hasISRCWarning := slices.ContainsFunc(rows, func(row model.MovePlatform) bool {
		return row.State == model.MovePlatformMatched && row.HasISRCWarning
	})
	isOldVersionLive := slices.ContainsFunc(rows, func(row model.MovePlatform) bool { return row.IsOldVersionLive })
	switch {
	case state == model.MoveMismatch:
		return model.VerdictMismatch, nil
	case hasISRCWarning:
		return model.VerdictISRCWarning, nil
	case state != model.MoveMatched:
		return model.VerdictWaiting, nil
	case !isOldVersionLive && reason == model.MoveReupload:
		return model.VerdictReady, nil
	case !isOldVersionLive:
		return model.VerdictOldVersionRemoved, nil
	}
	lastFoundRow := lo.LatestBy(rows, func(row model.MovePlatform) time.Time { return *row.FoundAt })
	if overlapEnd := lastFoundRow.FoundAt.Add(requiredOverlap); now.Before(overlapEnd) {
		return model.VerdictOverlapping, &overlapEnd
	}
	return model.VerdictReady, nil
}

// IsMoveOverdue reports whether an active move is unmatched after its expected date has ended in every time zone.
func IsMoveOverdue(move model.Move, now time.Time) bool {
	return move.EndedAt == nil && move.State != model.MoveMatched && move.ExpectedDate.HasBegunEverywhere(now.AddDate(0, 0, -1))
}

// ConfirmMovePlatform records that the user has seen the new version. A later mismatch overrides it.
func ConfirmMovePlatform(row model.MovePlatform, now time.Time) (model.MovePlatform, error) {
	if row.State != model.MovePlatformWaiting && row.State != model.MovePlatformFound {
		return row, fmt.Errorf("confirm %s in state %s: %w", row.Platform, row.State, model.ErrInvalidState)
	}
	row.State, row.UnverifiedReason, row.IsConfirmedByUser = model.MovePlatformMatched, "", true
	row.FoundAt = cmp.Or(row.FoundAt, &now)
	return row, nil
}
