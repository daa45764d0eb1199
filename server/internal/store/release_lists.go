package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// listingStateColumns are the columns that model.Coverage needs. The edition and
// baseline documents are most of a row and are left out.
var listingStateColumns = []string{
	"release_id", "platform", "state", "unknown_reason", "stale_at", "last_seen_at", "is_not_delivered", "track_misses",
}

var releaseKeyset = keyset[model.Release]{
	order:             "original_date DESC, id DESC",
	afterKeyCondition: "(original_date, id) < (@Date, @ID)",
	getKey: func(release model.Release) pageKey {
		return pageKey{Date: release.OriginalDate, ID: uuid.MustParse(release.ID)}
	},
}

var listingEventKeyset = keyset[model.ListingEvent]{
	order:             "occurred_at DESC, id DESC",
	afterKeyCondition: "(occurred_at, id) < (@Time, @ID)",
	getKey: func(event model.ListingEvent) pageKey {
		return pageKey{Time: event.OccurredAt, ID: uuid.MustParse(event.ID)}
	},
}

// ListReleases returns an artist's releases, newest first, with their tracks and
// the state columns of their listings.
func (s *Store) ListReleases(ctx context.Context, artistID string, request PageRequest) (Page[model.Release], error) {
	page, err := releaseKeyset.findPage(s.db.WithContext(ctx).Scopes(preloadTracks).Where("artist_id = ?", artistID), request)
	if err != nil {
		return page, wrapError(err, "list releases of artist %s", artistID)
	}
	return page, s.loadListingStates(ctx, page.Items)
}

// ListReleaseStates returns all of an artist's releases, newest first, with the
// state columns of their listings and without tracks.
func (s *Store) ListReleaseStates(ctx context.Context, artistID string) ([]model.Release, error) {
	return s.findReleaseStates(ctx, s.db.Where("artist_id = ?", artistID))
}

// ListReleaseStatesByID is ListReleaseStates for those of releaseIDs that the artist has.
func (s *Store) ListReleaseStatesByID(ctx context.Context, artistID string, releaseIDs []string) ([]model.Release, error) {
	return s.findReleaseStates(ctx, s.db.Where("artist_id = ? AND id = ANY(?)", artistID, formatIDArray(releaseIDs)))
}

func (s *Store) findReleaseStates(ctx context.Context, query *gorm.DB) ([]model.Release, error) {
	var releases []model.Release
	if err := query.WithContext(ctx).Order(releaseKeyset.order).Find(&releases).Error; err != nil {
		return nil, wrapError(err, "list release states")
	}
	return releases, s.loadListingStates(ctx, releases)
}

func (s *Store) loadListingStates(ctx context.Context, releases []model.Release) error {
	releaseIDs := lo.Map(releases, func(release model.Release, _ int) string { return release.ID })
	var listings []model.Listing
	err := s.db.WithContext(ctx).
		Select(listingStateColumns).
		Where("release_id = ANY(?)", formatIDArray(releaseIDs)).
		Order("platform").
		Find(&listings).Error
	if err != nil {
		return wrapError(err, "list listing states of %d releases", len(releases))
	}
	listingsByReleaseID := lo.GroupBy(listings, func(listing model.Listing) string { return listing.ReleaseID })
	for index := range releases {
		releases[index].Listings = listingsByReleaseID[releases[index].ID]
	}
	return nil
}

// ListListingEvents returns the transitions of one of the account's listings, newest first.
func (s *Store) ListListingEvents(
	ctx context.Context, accountID, releaseID string, platform model.PlatformCode, request PageRequest,
) (Page[model.ListingEvent], error) {
	var listing model.Listing
	err := s.db.WithContext(ctx).
		Select("id").
		Scopes(ownedByAccount(accountID)).
		Where("release_id = ? AND platform = ?", releaseID, platform).
		Take(&listing).Error
	if err != nil {
		return Page[model.ListingEvent]{}, wrapError(err, "get listing of release %s on %s", releaseID, platform)
	}
	page, err := listingEventKeyset.findPage(s.db.WithContext(ctx).Where("listing_id = ?", listing.ID), request)
	return page, wrapError(err, "list events of listing %s", listing.ID)
}
