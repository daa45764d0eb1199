package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

func (s *server) ListAlerts(ctx context.Context, request contract.ListAlertsRequestObject) (contract.ListAlertsResponseObject, error) {
	artist, err := s.Store.GetArtist(ctx, getAccountID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	params := request.Params
	if params.GroupID != nil {
		if err := s.Store.RequireAlertGroup(ctx, artist.ID, *params.GroupID); err != nil {
			return nil, err
		}
	}
	filter := store.AlertFilter{GroupID: lo.FromPtr(params.GroupID), Type: lo.FromPtr(params.Type), State: lo.FromPtr(params.State)}
	page, err := s.Store.ListAlerts(ctx, artist, filter, newPageRequest(params.Cursor, params.Limit))
	return contract.ListAlerts200JSONResponse{
		Items:      convertItems(page.Items, convertAlert),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, err
}

func (s *server) GetAlert(ctx context.Context, request contract.GetAlertRequestObject) (contract.GetAlertResponseObject, error) {
	alert, err := s.getAlert(ctx, request.ID)
	return contract.GetAlert200JSONResponse(alert), err
}

func (s *server) UpdateAlert(ctx context.Context, request contract.UpdateAlertRequestObject) (contract.UpdateAlertResponseObject, error) {
	if err := s.Triage.UpdateAlert(ctx, getAccountID(ctx), request.ID, convertAlertUpdate(*request.Body)); err != nil {
		return nil, err
	}
	alert, err := s.getAlert(ctx, request.ID)
	return contract.UpdateAlert200JSONResponse(alert), err
}

func (s *server) MarkAlertsRead(ctx context.Context, request contract.MarkAlertsReadRequestObject) (contract.MarkAlertsReadResponseObject, error) {
	err := s.Triage.MarkAlertsRead(ctx, getAccountID(ctx), triage.BulkReadMark{
		ArtistID:      lo.FromPtr(request.Body.ArtistID),
		ReadAt:        request.Body.ReadAt,
		DetectedUntil: request.Body.DetectedUntil,
	})
	return contract.MarkAlertsRead204Response{}, err
}

func (s *server) getAlert(ctx context.Context, alertID string) (contract.Alert, error) {
	alert, err := s.Store.GetAlert(ctx, getAccountID(ctx), alertID)
	if err != nil {
		return contract.Alert{}, err
	}
	return convertAlert(alert), nil
}

func convertAlertUpdate(update contract.AlertUpdate) triage.Update {
	return triage.Update{State: update.State, Claim: update.Claim, ReadAt: update.ReadAt}
}

func convertAlert(alert model.Alert) contract.Alert {
	text, release := alerttext.DescribeAlert(alert), lo.FromPtr(alert.Release)
	return contract.Alert{
		ID:           alert.ID,
		GroupID:      alert.GroupID,
		ArtistID:     alert.ArtistID,
		ReleaseID:    alert.ReleaseID,
		ReleaseTitle: lo.EmptyableToPtr(release.Title),
		CoverURL:     getCoverURL(release.CoverKey),
		MoveID:       alert.MoveID,
		Type:         alert.Type,
		Kind:         alert.Kind,
		Severity:     alert.Severity,
		State:        alert.State,
		Platform:     alert.Platform,
		Title:        text.Title,
		Summary:      text.Summary,
		DetectedAt:   alert.DetectedAt,
		ReadAt:       alert.ReadAt,
		ClosedAt:     alert.ClosedAt,
		CauseEndedAt: alert.CauseEndedAt,
		Evidence:     alert.Evidence,
	}
}
