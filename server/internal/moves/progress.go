package moves

import (
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

// Progress is a move as the user sees it.
type Progress struct {
	Move     model.Move
	CoverKey string
	Verdict  model.MoveVerdict
	// ReadyAt is when model.VerdictOverlapping becomes model.VerdictReady.
	ReadyAt   *time.Time
	IsOverdue bool
	// Platforms holds the monitored platforms to which the release is delivered.
	Platforms []PlatformProgress
}

// PlatformProgress is one platform's row on the move screen.
type PlatformProgress struct {
	model.MovePlatform
	// URL leads to the new version, or to the current listing until that is found.
	URL      string
	Provider string
	// UnknownReason says why the platform could not be checked.
	UnknownReason model.UnknownReason
}

func newProgress(artist model.Artist, move model.Move, now time.Time) Progress {
	// An ended move is no longer watched, so time does not change it.
	evaluationTime := lo.FromPtrOr(move.EndedAt, now)
	rows := detection.ListDisplayedMovePlatforms(artist, move, evaluationTime)
	progress := Progress{Move: move, CoverKey: move.Release.CoverKey, IsOverdue: detection.IsMoveOverdue(move, now)}
	progress.Verdict, progress.ReadyAt = detection.GetMoveVerdict(move.Reason, rows, evaluationTime)
	if move.EndedAt == nil {
		progress.Move.State = detection.GetMoveState(rows)
	}
	for _, row := range rows {
		progress.Platforms = append(progress.Platforms, newPlatformProgress(row, move.Release.GetListing(row.Platform), now))
	}
	return progress
}

func newPlatformProgress(row model.MovePlatform, listing model.Listing, now time.Time) PlatformProgress {
	progress := PlatformProgress{MovePlatform: row, URL: lo.FromPtr(listing.Edition).URL}
	_, progress.UnknownReason = listing.GetDisplayState(false, now)
	if row.NewEdition != nil {
		progress.URL, progress.Provider = row.NewEdition.URL, row.NewEdition.Provider
	}
	return progress
}
