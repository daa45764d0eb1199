package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/reference"
)

func (s *server) ListMoves(ctx context.Context, request contract.ListMovesRequestObject) (contract.ListMovesResponseObject, error) {
	page, err := s.Moves.List(ctx, getAccountID(ctx), request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListMoves200JSONResponse{
		Items:      convertItems(page.Items, convertMove),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, err
}

func (s *server) CreateMove(ctx context.Context, request contract.CreateMoveRequestObject) (contract.CreateMoveResponseObject, error) {
	if err := reference.ValidateDistributorID(request.Body.NewDistributorID); err != nil {
		return nil, err
	}
	progress, err := s.Moves.Start(ctx, getAccountID(ctx), moves.Request{
		ReleaseID:        request.Body.ReleaseID,
		Reason:           request.Body.Reason,
		NewDistributorID: request.Body.NewDistributorID,
		ExpectedDate:     request.Body.ExpectedDate,
	})
	return contract.CreateMove201JSONResponse(convertMove(progress)), err
}

func (s *server) GetMove(ctx context.Context, request contract.GetMoveRequestObject) (contract.GetMoveResponseObject, error) {
	progress, err := s.Moves.Get(ctx, getAccountID(ctx), request.ID)
	return contract.GetMove200JSONResponse(convertMove(progress)), err
}

func (s *server) ConfirmMovePlatform(ctx context.Context, request contract.ConfirmMovePlatformRequestObject) (contract.ConfirmMovePlatformResponseObject, error) {
	progress, err := s.Moves.ConfirmPlatform(ctx, getAccountID(ctx), request.ID, request.Platform)
	return contract.ConfirmMovePlatform200JSONResponse(convertMove(progress)), err
}

func (s *server) CancelMove(ctx context.Context, request contract.CancelMoveRequestObject) (contract.CancelMoveResponseObject, error) {
	progress, err := s.Moves.Cancel(ctx, getAccountID(ctx), request.ID)
	return contract.CancelMove200JSONResponse(convertMove(progress)), err
}

func (s *server) FinishMove(ctx context.Context, request contract.FinishMoveRequestObject) (contract.FinishMoveResponseObject, error) {
	progress, err := s.Moves.Finish(ctx, getAccountID(ctx), request.ID)
	return contract.FinishMove200JSONResponse(convertMove(progress)), err
}

func convertMove(progress moves.Progress) contract.Move {
	move := progress.Move
	return contract.Move{
		ID:               move.ID,
		ArtistID:         move.ArtistID,
		ReleaseID:        move.ReleaseID,
		CoverURL:         getCoverURL(progress.CoverKey),
		Reason:           move.Reason,
		OldDistributorID: move.OldDistributorID,
		NewDistributorID: move.NewDistributorID,
		ExpectedDate:     move.ExpectedDate,
		State:            move.State,
		Verdict:          progress.Verdict,
		ReadyAt:          progress.ReadyAt,
		IsOverdue:        progress.IsOverdue,
		Kit:              move.Kit,
		CreatedAt:        move.CreatedAt,
		EndedAt:          move.EndedAt,
		Platforms:        convertItems(progress.Platforms, convertMovePlatform),
		PerPlatform: lo.SliceToMap(progress.Platforms, func(platform moves.PlatformProgress) (string, model.MovePlatformState) {
			return string(platform.Platform), platform.State
		}),
	}
}

func convertMovePlatform(platform moves.PlatformProgress) contract.MovePlatform {
	return contract.MovePlatform{
		Platform:           platform.Platform,
		State:              platform.State,
		URL:                lo.EmptyableToPtr(platform.URL),
		Provider:           lo.EmptyableToPtr(platform.Provider),
		Differences:        lo.CoalesceSliceOrEmpty(platform.Differences),
		HasISRCWarning:     platform.HasISRCWarning,
		IsDateUnverifiable: platform.IsDateUnverifiable,
		IsConfirmedByUser:  platform.IsConfirmedByUser,
		IsOldVersionLive:   platform.IsOldVersionLive,
		UnverifiedReason:   lo.EmptyableToPtr(platform.UnverifiedReason),
		UnknownReason:      lo.EmptyableToPtr(platform.UnknownReason),
		FoundAt:            platform.FoundAt,
	}
}
