package reports

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// Summary is a report with what the catalog and the checks say about it.
type Summary struct {
	model.Report
	// FirstRelease is the zero value when the report names none or it was removed.
	FirstRelease model.Release
	ProblemState model.ProblemState
}

// Get returns one of the account's reports.
func (s *Service) Get(ctx context.Context, accountID, reportID string) (Summary, error) {
	report, err := s.store.GetReport(ctx, accountID, reportID)
	if err != nil {
		return Summary{}, err
	}
	artist, err := s.store.GetArtist(ctx, accountID, report.ArtistID)
	if err != nil {
		return Summary{}, err
	}
	summaries, err := s.summarizeReports(ctx, artist, []model.Report{report})
	return lo.FirstOrEmpty(summaries), err
}

// List returns the reports of one of the account's artists, most recently updated first.
func (s *Service) List(ctx context.Context, accountID, artistID string, request store.PageRequest) (store.Page[Summary], error) {
	artist, err := s.store.GetArtist(ctx, accountID, artistID)
	if err != nil {
		return store.Page[Summary]{}, err
	}
	page, err := s.store.ListReports(ctx, artistID, request)
	if err != nil {
		return store.Page[Summary]{}, err
	}
	summaries, err := s.summarizeReports(ctx, artist, page.Items)
	return store.Page[Summary]{Items: summaries, NextCursor: page.NextCursor}, err
}

func (s *Service) summarizeReports(ctx context.Context, artist model.Artist, reports []model.Report) ([]Summary, error) {
	releaseIDs := lo.Uniq(lo.FlatMap(reports, func(report model.Report, _ int) []string { return report.ReleaseIDs }))
	releases, err := s.store.ListReleaseStatesByID(ctx, artist.ID, releaseIDs)
	if err != nil {
		return nil, err
	}
	arrivals, err := s.store.ListListingArrivals(ctx, releaseIDs)
	if err != nil {
		return nil, err
	}
	groupIDs := lo.FilterMap(reports, func(report model.Report, _ int) (string, bool) {
		return lo.FromPtr(report.AlertGroupID), report.AlertGroupID != nil
	})
	causes, err := s.store.ListAlertCauses(ctx, groupIDs)
	if err != nil {
		return nil, err
	}

	results := checkResults{
		artist:              artist,
		releasesByID:        lo.KeyBy(releases, func(release model.Release) string { return release.ID }),
		causesByGroupID:     lo.GroupBy(causes, func(cause store.AlertCause) string { return cause.GroupID }),
		arrivalsByReleaseID: lo.GroupBy(arrivals, func(arrival store.ListingArrival) string { return arrival.ReleaseID }),
		now:                 s.now(),
	}
	return lo.Map(reports, func(report model.Report, _ int) Summary {
		return Summary{
			Report:       report,
			FirstRelease: results.releasesByID[lo.FirstOrEmpty(report.ReleaseIDs)],
			ProblemState: results.getProblemState(report),
		}
	}), nil
}
