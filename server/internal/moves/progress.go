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
	rows := detection.ListVisibleMovePlatforms(artist, move)
	// An ended move is no longer watched, so its overlap stops growing.
	verdict, readyAt := detection.GetMoveVerdict(move.Reason, rows, lo.FromPtrOr(move.EndedAt, now))
	return Progress{
		Move:      move,
		CoverKey:  move.Release.CoverKey,
		Verdict:   verdict,
		ReadyAt:   readyAt,
		IsOverdue: detection.IsMoveOverdue(move, now),
		Platforms: lo.Map(rows, func(row model.MovePlatform, _ int) PlatformProgress {
			return newPlatformProgress(row, move.Release.GetListing(row.Platform), now)
		}),
	}
}

func newPlatformProgress(row model.MovePlatform, listing model.Listing, now time.Time) PlatformProgress {
	progress := PlatformProgress{MovePlatform: row, URL: lo.FromPtr(listing.Edition).URL}
	_, progress.UnknownReason = listing.GetDisplayState(false, now)
	if row.NewEdition != nil {
		progress.URL, progress.Provider = row.NewEdition.URL, row.NewEdition.Provider
	}
	return progress
}
