package api

import (
	"context"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) UpdateArtist(ctx context.Context, request contract.UpdateArtistRequestObject) (contract.UpdateArtistResponseObject, error) {
	account := getSession(ctx).Account
	err := s.Accounts.UpdateArtist(ctx, account.ID, request.ID, accounts.ArtistUpdate{
		DistributorID:      request.Body.DistributorID,
		Market:             request.Body.Market,
		MonitoringOn:       request.Body.MonitoringOn,
		MonitoredPlatforms: request.Body.MonitoredPlatforms,
	})
	if err != nil {
		return nil, err
	}
	artist, err := s.Store.GetArtistSummary(ctx, account.ID, request.ID)
	return contract.UpdateArtist200JSONResponse(convertArtist(artist, account, s.Now())), err
}

func (s *server) GetArtistOverview(ctx context.Context, request contract.GetArtistOverviewRequestObject) (contract.GetArtistOverviewResponseObject, error) {
	account := getSession(ctx).Account
	artist, err := s.Store.GetArtistSummary(ctx, account.ID, request.ID)
	if err != nil {
		return nil, err
	}
	platforms, err := s.Store.ListPlatformSummaries(ctx, artist.Artist)
	if err != nil {
		return nil, err
	}
	releases, err := s.Store.ListReleaseStates(ctx, artist.ID)
	if err != nil {
		return nil, err
	}

	overview := model.BuildOverview(account, artist, platforms, releases, s.Now())
	return contract.GetArtistOverview200JSONResponse{
		ReleaseCount:          overview.ReleaseCount,
		LiveEverywhereCount:   overview.LiveEverywhereCount,
		MissingSomewhereCount: overview.MissingSomewhereCount,
		TakenDownCount:        overview.TakenDownCount,
		UpcomingCount:         overview.UpcomingCount,
		Platforms:             convertItems(overview.Platforms, convertPlatformOverview),
	}, nil
}

func convertArtist(artist model.ArtistSummary, account model.Account, now time.Time) contract.Artist {
	converted := contract.Artist{
		ID:                 artist.ID,
		Name:               artist.Name,
		CoverURL:           getCoverURL(artist.CoverKey),
		DistributorID:      artist.DistributorID,
		Market:             artist.Market,
		MonitoringOn:       artist.MonitoringOn,
		MonitoredPlatforms: artist.MonitoredPlatforms,
		LastCheckAt:        artist.LastCheckAt,
		Status:             artist.GetStatus(account, now),
		IsChecking:         artist.CheckingSince != nil,
		IsCheckOverdue:     artist.IsCheckOverdue(account, now),
		HasCheckFailed:     artist.HasCheckFailed,
		ReleaseCount:       artist.ReleaseCount,
		OpenAlertCount:     artist.OpenAlertCount,
		OpenTakedownCount:  artist.OpenTakedownCount,
		UnreadAlertCount:   artist.UnreadAlertCount,
		OpenReportCount:    artist.OpenReportCount,
		ActiveMoveCount:    artist.ActiveMoveCount,
	}
	if artist.IsMonitoring(account, now) {
		converted.NextCheckAt = artist.NextCheckAt
	}
	return converted
}

func convertPlatformOverview(platform model.PlatformOverview) contract.PlatformOverview {
	return contract.PlatformOverview{
		Platform:          platform.Platform,
		Status:            platform.Status,
		LiveCount:         platform.LiveCount,
		MissingCount:      platform.MissingCount,
		UnknownCount:      platform.UnknownCount,
		UnknownReason:     lo.EmptyableToPtr(platform.UnknownReason),
		HasProfile:        platform.HasProfile,
		ScanFailureReason: lo.EmptyableToPtr(platform.ScanFailureReason),
	}
}
