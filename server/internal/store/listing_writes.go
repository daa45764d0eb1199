package store

import (
	"bytes"
	"context"
	"encoding/json"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// listingTimestamps holds the new values of the columns that a repeated result advances. A zero value is unchanged.
type listingTimestamps struct {
	lastSeenAt, observedAt, staleAt time.Time
}

// GetListing returns a release's listing on platform.
func (s *Store) GetListing(ctx context.Context, releaseID string, platform model.PlatformCode) (model.Listing, error) {
	var listing model.Listing
	err := s.db.WithContext(ctx).Where("release_id = ? AND platform = ?", releaseID, platform).Take(&listing).Error
	return listing, wrapError(err, "get listing of release %s on %s", releaseID, platform)
}

// UpdateListings rewrites listings whole. The caller holds the artist's lock, so all of them exist.
func (s *Store) UpdateListings(ctx context.Context, listings []model.Listing) error {
	return wrapError(overwriteRows(ctx, s, listings), "update %d listings", len(listings))
}

// UpdateChangedListings writes the differences between previous and next, which have the same keys.
// Most checks only advance timestamps; those rows share a statement that leaves their jsonb columns alone.
func (s *Store) UpdateChangedListings(ctx context.Context, previous, next map[string]model.Listing) error {
	var changedListings []model.Listing
	advancedListingIDs := map[listingTimestamps][]string{}
	for key, listing := range next {
		advanced := previous[key]
		timestamps := listingTimestamps{
			lastSeenAt: advanceTimestamp(&advanced.LastSeenAt, listing.LastSeenAt),
			observedAt: advanceTimestamp(&advanced.ObservedAt, listing.ObservedAt),
			staleAt:    advanceTimestamp(&advanced.StaleAt, listing.StaleAt),
		}
		if !hasSameJSON(advanced, listing) {
			changedListings = append(changedListings, listing)
		} else if lo.IsNotEmpty(timestamps) {
			advancedListingIDs[timestamps] = append(advancedListingIDs[timestamps], listing.ID)
		}
	}
	for timestamps, listingIDs := range advancedListingIDs {
		// Updates skips the nil fields of a struct.
		err := s.db.WithContext(ctx).Where("id = ANY(?)", formatIDArray(listingIDs)).Updates(&model.Listing{
			LastSeenAt: lo.EmptyableToPtr(timestamps.lastSeenAt),
			ObservedAt: lo.EmptyableToPtr(timestamps.observedAt),
			StaleAt:    lo.EmptyableToPtr(timestamps.staleAt),
		}).Error
		if err != nil {
			return wrapError(err, "update timestamps of %d listings", len(listingIDs))
		}
	}
	return s.UpdateListings(ctx, changedListings)
}

// PostponeListingStaleness keeps the artist's up-to-date listings on platform from showing as unknown before staleAt.
func (s *Store) PostponeListingStaleness(ctx context.Context, artistID string, platform model.PlatformCode, now, staleAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.Listing{}).
		Where("artist_id = ? AND platform = ? AND unknown_reason = '' AND stale_at >= ?", artistID, platform, now).
		Update("stale_at", staleAt).Error
	return wrapError(err, "postpone staleness of artist %s on %s", artistID, platform)
}

// CreateListingEvents assigns IDs to events and inserts them.
func (s *Store) CreateListingEvents(ctx context.Context, events []model.ListingEvent) error {
	if len(events) == 0 {
		return nil
	}
	for index := range events {
		events[index].ID = model.NewID()
	}
	return wrapError(s.db.WithContext(ctx).Create(events).Error, "create %d listing events", len(events))
}

// advanceTimestamp sets target to value and returns it, or returns the zero time when value is nil or unchanged.
func advanceTimestamp(target **time.Time, value *time.Time) time.Time {
	if value == nil || value.Equal(lo.FromPtr(*target)) {
		return time.Time{}
	}
	*target = value
	return *value
}

// hasSameJSON compares values as jsonb stores them, where an omitted empty slice equals nil.
func hasSameJSON(a, b any) bool {
	return bytes.Equal(lo.Must(json.Marshal(a)), lo.Must(json.Marshal(b)))
}

// overwriteRows updates existing rows through an upsert, which GORM can send in batches.
func overwriteRows[Row any](ctx context.Context, s *Store, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return s.db.WithContext(ctx).Omit(clause.Associations).Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error
}
