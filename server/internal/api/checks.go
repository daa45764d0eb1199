package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) CreateCheck(ctx context.Context, request contract.CreateCheckRequestObject) (contract.CreateCheckResponseObject, error) {
	check, err := s.Checks.RequestReleaseCheck(ctx, getAccountID(ctx), request.ID)
	return contract.CreateCheck202JSONResponse(convertCheck(check)), err
}

func (s *server) GetCheck(ctx context.Context, request contract.GetCheckRequestObject) (contract.GetCheckResponseObject, error) {
	check, err := s.Store.GetCheck(ctx, getAccountID(ctx), request.ID)
	return contract.GetCheck200JSONResponse(convertCheck(check)), err
}

func convertCheck(check model.Check) contract.Check {
	return contract.Check{
		ID:          check.ID,
		ArtistID:    check.ArtistID,
		ReleaseID:   check.ReleaseID,
		RequestedBy: check.RequestedBy,
		State:       check.State,
		StartedAt:   check.StartedAt,
		FinishedAt:  check.FinishedAt,
		Error:       lo.EmptyableToPtr(check.Error),
		Platforms:   convertItems(check.Platforms, convertCheckPlatform),
	}
}

func convertCheckPlatform(platform model.CheckPlatform) contract.CheckPlatform {
	return contract.CheckPlatform{
		Platform:          platform.Platform,
		State:             platform.State,
		FoundCount:        platform.FoundCount,
		AbsentCount:       platform.AbsentCount,
		InconclusiveCount: platform.InconclusiveCount,
		UnknownReason:     lo.EmptyableToPtr(platform.UnknownReason),
	}
}
