package api

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) ListReleases(ctx context.Context, request contract.ListReleasesRequestObject) (contract.ListReleasesResponseObject, error) {
	artist, err := s.Store.GetArtist(ctx, getAccountID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	page, err := s.Store.ListReleases(ctx, artist.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	now := s.Now()
	return contract.ListReleases200JSONResponse{
		Items:      convertItems(page.Items, func(release model.Release) contract.Release { return convertRelease(release, artist, now) }),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, err
}

func (s *server) GetRelease(ctx context.Context, request contract.GetReleaseRequestObject) (contract.GetReleaseResponseObject, error) {
	detail, err := s.getReleaseDetail(ctx, request.ID)
	return contract.GetRelease200JSONResponse(detail), err
}

func (s *server) getReleaseDetail(ctx context.Context, releaseID string) (contract.ReleaseDetail, error) {
	release, err := s.Store.GetRelease(ctx, getAccountID(ctx), releaseID)
	if err != nil {
		return contract.ReleaseDetail{}, err
	}
	artist, err := s.Store.GetArtist(ctx, getAccountID(ctx), release.ArtistID)
	if err != nil {
		return contract.ReleaseDetail{}, err
	}
	lastUserCheck, err := s.Store.FindLastUserCheck(ctx, releaseID)
	if err != nil {
		return contract.ReleaseDetail{}, err
	}

	detail := convertReleaseDetail(release, artist, s.Now())
	if lastUserCheck != nil {
		detail.LastUserCheck = new(convertCheck(*lastUserCheck))
	}
	detail.ActiveMoveID, err = s.Store.FindActiveMoveID(ctx, releaseID)
	return detail, err
}

func convertRelease(release model.Release, artist model.Artist, now time.Time) contract.Release {
	coverage := release.GetCoverage(artist, now)
	return contract.Release{
		ID:             release.ID,
		ArtistID:       release.ArtistID,
		Title:          release.Title,
		Type:           release.Type,
		UPC:            release.UPC,
		OriginalDate:   release.OriginalDate,
		CoverURL:       getCoverURL(release.CoverKey),
		DistributorID:  cmp.Or(release.DistributorID, artist.DistributorID),
		IsUpcoming:     release.IsUpcoming(now),
		LiveCount:      coverage.LiveCount,
		MonitoredCount: coverage.MonitoredCount,
		Coverage:       convertItems(coverage.Listings, convertListingSummary),
		Recordings:     release.Recordings(),
	}
}

func convertReleaseDetail(release model.Release, artist model.Artist, now time.Time) contract.ReleaseDetail {
	summary := convertRelease(release, artist, now)
	listings := release.GetCoverage(artist, now).Listings
	return contract.ReleaseDetail{
		ID:             summary.ID,
		ArtistID:       summary.ArtistID,
		Title:          summary.Title,
		Type:           summary.Type,
		UPC:            summary.UPC,
		OriginalDate:   summary.OriginalDate,
		CoverURL:       summary.CoverURL,
		DistributorID:  summary.DistributorID,
		IsUpcoming:     summary.IsUpcoming,
		LiveCount:      summary.LiveCount,
		MonitoredCount: summary.MonitoredCount,
		Coverage:       summary.Coverage,
		Recordings:     summary.Recordings,
		Tracks:         convertItems(release.Tracks, func(track model.Track) contract.Track { return convertTrack(track, listings) }),
		Listings:       convertItems(listings, func(listing model.DisplayedListing) contract.Listing { return convertListing(listing, artist) }),
	}
}

func convertTrack(track model.Track, listings []model.DisplayedListing) contract.Track {
	return contract.Track{
		ID:       track.ID,
		Title:    track.Title,
		ISRC:     track.ISRC,
		Position: track.Position,
		UnplayableOn: lo.FilterMap(listings, func(displayed model.DisplayedListing, _ int) (model.PlatformCode, bool) {
			return displayed.Listing.Platform, slices.Contains(displayed.Listing.ListUnplayableTrackIDs(), track.ID)
		}),
	}
}

func getCoverURL(coverKey string) *string {
	return lo.EmptyableToPtr(model.GetCoverPath(coverKey))
}
