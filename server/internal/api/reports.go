package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/reports"
)

func (s *server) ListReports(ctx context.Context, request contract.ListReportsRequestObject) (contract.ListReportsResponseObject, error) {
	page, err := s.Reports.List(ctx, getAccountID(ctx), request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListReports200JSONResponse{
		Items:      convertItems(page.Items, convertReport),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, err
}

func (s *server) GetReport(ctx context.Context, request contract.GetReportRequestObject) (contract.GetReportResponseObject, error) {
	report, err := s.Reports.Get(ctx, getAccountID(ctx), request.ID)
	return contract.GetReport200JSONResponse(convertReport(report)), err
}

func (s *server) CreateReport(ctx context.Context, request contract.CreateReportRequestObject) (contract.CreateReportResponseObject, error) {
	if err := s.Reports.Create(ctx, getAccountID(ctx), convertReportCreation(*request.Body)); err != nil {
		return nil, err
	}
	report, err := s.Reports.Get(ctx, getAccountID(ctx), request.Body.ID)
	return contract.CreateReport201JSONResponse(convertReport(report)), err
}

func (s *server) UpdateReport(ctx context.Context, request contract.UpdateReportRequestObject) (contract.UpdateReportResponseObject, error) {
	if err := s.Reports.Update(ctx, getAccountID(ctx), request.ID, reports.Update(*request.Body)); err != nil {
		return nil, err
	}
	report, err := s.Reports.Get(ctx, getAccountID(ctx), request.ID)
	return contract.UpdateReport200JSONResponse(convertReport(report)), err
}

func (s *server) DeleteReport(ctx context.Context, request contract.DeleteReportRequestObject) (contract.DeleteReportResponseObject, error) {
	return contract.DeleteReport204Response{}, s.Reports.Delete(ctx, getAccountID(ctx), request.ID)
}

func convertReportCreation(creation contract.ReportCreation) reports.Creation {
	return reports.Creation{
		ID:           creation.ID,
		ArtistID:     creation.ArtistID,
		Kind:         creation.Kind,
		AlertGroupID: creation.AlertGroupID,
		Update: reports.Update{
			ReleaseIDs:     creation.ReleaseIDs,
			Platforms:      creation.Platforms,
			Step:           creation.Step,
			State:          creation.State,
			Facts:          creation.Facts,
			DeliveryMethod: creation.DeliveryMethod,
			Recipient:      creation.Recipient,
			Subject:        creation.Subject,
			Body:           creation.Body,
			IsBodyEdited:   creation.IsBodyEdited,
			FollowedUpAt:   creation.FollowedUpAt,
		},
	}
}

func convertReport(report reports.Summary) contract.Report {
	return contract.Report{
		ID:             report.ID,
		ArtistID:       report.ArtistID,
		AlertGroupID:   report.AlertGroupID,
		Kind:           report.Kind,
		ReleaseIDs:     report.ReleaseIDs,
		ReleaseID:      lo.EmptyableToPtr(report.FirstRelease.ID),
		ReleaseTitle:   lo.EmptyableToPtr(report.FirstRelease.Title),
		CoverURL:       getCoverURL(report.FirstRelease.CoverKey),
		Platforms:      report.Platforms,
		Step:           report.Step,
		State:          report.State,
		Facts:          report.Facts,
		DeliveryMethod: report.DeliveryMethod,
		Recipient:      report.Recipient,
		Subject:        report.Subject,
		Body:           report.Body,
		IsBodyEdited:   report.IsBodyEdited,
		ProblemState:   report.ProblemState,
		SentAt:         report.SentAt,
		FollowedUpAt:   report.FollowedUpAt,
		UpdatedAt:      report.UpdatedAt,
	}
}
