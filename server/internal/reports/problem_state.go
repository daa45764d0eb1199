package reports

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// checkResults holds the listings and alert causes that a set of reports refers to.
type checkResults struct {
	artist              model.Artist
	releasesByID        map[string]model.Release
	causesByGroupID     map[string][]store.AlertCause
	arrivalsByReleaseID map[string][]store.ListingArrival
	now                 time.Time
}

func (results checkResults) getProblemState(report model.Report) model.ProblemState {
	switch report.Kind {
	case model.ReportCopy:
		// A copy is under another artist's name, where no check looks.
		return model.ProblemUnknown
	case model.ReportMissingRelease:
		return results.getMissingReleaseProblem(report)
	default:
		return combineProblemStates(results.listAlertProblems(report))
	}
}

// combineProblemStates says "ended" only when checks saw every part of the problem end.
func combineProblemStates(states []model.ProblemState) model.ProblemState {
	switch {
	case slices.Contains(states, model.ProblemPresent):
		return model.ProblemPresent
	case len(states) == 0 || slices.Contains(states, model.ProblemUnknown):
		return model.ProblemUnknown
	default:
		return model.ProblemEnded
	}
}

func (results checkResults) getMissingReleaseProblem(report model.Report) model.ProblemState {
	state := combineProblemStates(results.listListingProblems(report))
	// A user can report a listing that checks have always found, so a live listing alone shows no fix.
	if state == model.ProblemEnded && !results.hasObservedRecovery(report) {
		return model.ProblemUnknown
	}
	return state
}

func (results checkResults) hasObservedRecovery(report model.Report) bool {
	reportedAt := lo.FromPtrOr(report.SentAt, report.UpdatedAt)
	for _, releaseID := range report.ReleaseIDs {
		for _, arrival := range results.arrivalsByReleaseID[releaseID] {
			if slices.Contains(report.Platforms, arrival.Platform) && arrival.OccurredAt.After(reportedAt) {
				return true
			}
		}
	}
	return slices.Contains(results.listAlertProblems(report), model.ProblemEnded)
}

func (results checkResults) listListingProblems(report model.Report) []model.ProblemState {
	var states []model.ProblemState
	for _, releaseID := range report.ReleaseIDs {
		release := results.releasesByID[releaseID]
		for _, listing := range release.Listings {
			if slices.Contains(report.Platforms, listing.Platform) {
				states = append(states, results.getListingProblem(release, listing))
			}
		}
	}
	return states
}

func (results checkResults) getListingProblem(release model.Release, listing model.Listing) model.ProblemState {
	state, _ := listing.GetDisplayState(release.IsUpcoming(results.now), results.now)
	switch {
	case !results.artist.IsMonitoredOn(listing.Platform):
		return model.ProblemUnknown
	case state == model.ListingMissing:
		return model.ProblemPresent
	case !state.IsLive():
		return model.ProblemUnknown
	case len(listing.ListUnplayableTrackIDs()) > 0:
		return model.ProblemPresent
	default:
		return model.ProblemEnded
	}
}

func (results checkResults) listAlertProblems(report model.Report) []model.ProblemState {
	var states []model.ProblemState
	for _, cause := range results.causesByGroupID[lo.FromPtr(report.AlertGroupID)] {
		if isCauseReported(report, cause) {
			states = append(states, results.getAlertProblem(cause))
		}
	}
	return states
}

// isCauseReported is false for the platforms and releases of a group that the user left out.
func isCauseReported(report model.Report, cause store.AlertCause) bool {
	isReleaseReported := cause.ReleaseID == nil || len(report.ReleaseIDs) == 0 || slices.Contains(report.ReleaseIDs, *cause.ReleaseID)
	return isReleaseReported && slices.Contains(report.Platforms, cause.Platform)
}

func (results checkResults) getAlertProblem(cause store.AlertCause) model.ProblemState {
	switch {
	case !results.artist.IsMonitoredOn(cause.Platform):
		return model.ProblemUnknown
	case cause.IsPresent:
		return model.ProblemPresent
	case cause.HasEnded:
		return model.ProblemEnded
	default:
		return model.ProblemUnknown
	}
}
