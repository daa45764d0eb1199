package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
	"stillspin.app/server/internal/store"
)

func (s *server) ListAlertGroups(ctx context.Context, request contract.ListAlertGroupsRequestObject) (contract.ListAlertGroupsResponseObject, error) {
	params := request.Params
	if params.ArtistID != nil {
		if _, err := s.Store.GetArtist(ctx, getAccountID(ctx), *params.ArtistID); err != nil {
			return nil, err
		}
	}
	filter := store.AlertFilter{ArtistID: lo.FromPtr(params.ArtistID), Type: lo.FromPtr(params.Type), State: lo.FromPtr(params.State)}
	page, err := s.Store.ListAlertGroups(ctx, getAccountID(ctx), filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	groups, err := s.convertAlertGroups(ctx, page.Items)
	return contract.ListAlertGroups200JSONResponse{Items: groups, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, err
}

func (s *server) GetAlertGroup(ctx context.Context, request contract.GetAlertGroupRequestObject) (contract.GetAlertGroupResponseObject, error) {
	group, err := s.getAlertGroup(ctx, request.ID)
	return contract.GetAlertGroup200JSONResponse(group), err
}

func (s *server) UpdateAlertGroup(ctx context.Context, request contract.UpdateAlertGroupRequestObject) (contract.UpdateAlertGroupResponseObject, error) {
	update := convertAlertUpdate(*request.Body)
	update.DetectedUntil = request.Body.DetectedUntil
	if err := s.Triage.UpdateAlertGroup(ctx, getAccountID(ctx), request.ID, update); err != nil {
		return nil, err
	}
	group, err := s.getAlertGroup(ctx, request.ID)
	return contract.UpdateAlertGroup200JSONResponse(group), err
}

func (s *server) getAlertGroup(ctx context.Context, groupID string) (contract.AlertGroup, error) {
	group, err := s.Store.GetAlertGroup(ctx, getAccountID(ctx), groupID)
	if err != nil {
		return contract.AlertGroup{}, err
	}
	groups, err := s.convertAlertGroups(ctx, []model.AlertGroup{group})
	return lo.FirstOrEmpty(groups), err
}

// convertAlertGroups loads the artists' distributors, which the advice names.
func (s *server) convertAlertGroups(ctx context.Context, groups []model.AlertGroup) ([]contract.AlertGroup, error) {
	artistIDs := lo.UniqMap(groups, func(group model.AlertGroup, _ int) string { return group.ArtistID })
	distributorIDs, err := s.Store.GetArtistDistributorIDs(ctx, artistIDs)
	if err != nil {
		return nil, err
	}
	return convertItems(groups, func(group model.AlertGroup) contract.AlertGroup {
		return convertAlertGroup(group, reference.GetGroupDistributorName(group, distributorIDs[group.ArtistID]))
	}), nil
}

func convertAlertGroup(group model.AlertGroup, distributorName string) contract.AlertGroup {
	text := alerttext.DescribeGroup(group)
	return contract.AlertGroup{
		ID:           group.ID,
		ArtistID:     group.ArtistID,
		Type:         group.Type,
		Kind:         group.Kind,
		Severity:     group.Severity,
		State:        group.State,
		Title:        text.Title,
		Summary:      text.Summary,
		Advice:       alerttext.GetAdvice(group, distributorName),
		LikelyCause:  group.LikelyCause,
		AlertCount:   group.AlertCount,
		ReleaseCount: group.ReleaseCount,
		Platforms:    group.Platforms,
		DetectedAt:   group.DetectedAt,
		ReadAt:       group.ReadAt,
		FirstAlert:   convertAlert(*group.FirstAlert),
	}
}
