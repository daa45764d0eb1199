package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) GetWorkspace(ctx context.Context, _ contract.GetWorkspaceRequestObject) (contract.GetWorkspaceResponseObject, error) {
	account, now := getSession(ctx).Account, s.Now()
	artists, err := s.Store.ListArtistSummaries(ctx, account.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetWorkspace200JSONResponse{
		Account: contract.Account{
			ID:                  account.ID,
			Email:               account.Email,
			PlanName:            account.PlanName,
			PlanStatus:          account.GetPlanStatus(now),
			TrialEndsAt:         account.TrialEndsAt,
			DeletionRequestedAt: account.DeletionRequestedAt,
		},
		Prefs:   convertPrefs(account.Prefs),
		Artists: convertItems(artists, func(artist model.ArtistSummary) contract.Artist { return convertArtist(artist, account, now) }),
	}, nil
}

func (s *server) UpdatePrefs(ctx context.Context, request contract.UpdatePrefsRequestObject) (contract.UpdatePrefsResponseObject, error) {
	prefs, err := s.Accounts.UpdatePrefs(ctx, getAccountID(ctx), model.PrefsUpdate{
		EmailAlerts:     request.Body.EmailAlerts,
		PushOn:          request.Body.PushOn,
		Theme:           request.Body.Theme,
		CurrentArtistID: request.Body.CurrentArtistID,
	})
	return contract.UpdatePrefs200JSONResponse(convertPrefs(prefs)), err
}

func (s *server) CreateWebLink(ctx context.Context, request contract.CreateWebLinkRequestObject) (contract.CreateWebLinkResponseObject, error) {
	linkURL, err := s.Auth.CreateWebLink(ctx, getSession(ctx), request.Body.Page, lo.FromPtr(request.Body.ArtistID))
	return contract.CreateWebLink201JSONResponse{URL: linkURL}, err
}

func (s *server) RequestAccountDeletion(ctx context.Context, _ contract.RequestAccountDeletionRequestObject) (contract.RequestAccountDeletionResponseObject, error) {
	return contract.RequestAccountDeletion204Response{}, s.Accounts.RequestDeletion(ctx, getAccountID(ctx))
}

func convertPrefs(prefs model.Prefs) contract.Prefs {
	return contract.Prefs{EmailAlerts: prefs.EmailAlerts, PushOn: prefs.PushOn, Theme: prefs.Theme, CurrentArtistID: prefs.CurrentArtistID}
}
