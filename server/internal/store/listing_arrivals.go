package store

import (
	"context"
	"time"

	"stillspin.app/server/internal/model"
)

const listListingArrivalsSQL = `
SELECT release_id, platform, max(occurred_at) AS occurred_at
FROM listings JOIN listing_events ON listing_id = listings.id
WHERE release_id = ANY(?) AND type IN ?
GROUP BY release_id, platform`

var arrivalEventTypes = []model.ListingEventType{model.EventFirstSeen, model.EventBack, model.EventTrackBack, model.EventMoved}

// ListingArrival is the last time that a listing or one of its tracks became playable.
type ListingArrival struct {
	ReleaseID  string
	Platform   model.PlatformCode
	OccurredAt time.Time
}

// ListListingArrivals returns an arrival for each of the releases' listings that has been live.
func (s *Store) ListListingArrivals(ctx context.Context, releaseIDs []string) ([]ListingArrival, error) {
	var arrivals []ListingArrival
	err := s.db.WithContext(ctx).Raw(listListingArrivalsSQL, formatIDArray(releaseIDs), arrivalEventTypes).Find(&arrivals).Error
	return arrivals, wrapError(err, "list listing arrivals of %d releases", len(releaseIDs))
}
