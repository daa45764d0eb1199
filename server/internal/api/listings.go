package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func (s *server) UpdateListing(ctx context.Context, request contract.UpdateListingRequestObject) (contract.UpdateListingResponseObject, error) {
	if err := s.Checks.SetNotDelivered(ctx, getAccountID(ctx), request.ID, request.Platform, request.Body.IsNotDelivered); err != nil {
		return nil, err
	}
	detail, err := s.getReleaseDetail(ctx, request.ID)
	return contract.UpdateListing200JSONResponse(detail), err
}

func (s *server) ListListingEvents(ctx context.Context, request contract.ListListingEventsRequestObject) (contract.ListListingEventsResponseObject, error) {
	pageRequest := newPageRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.Store.ListListingEvents(ctx, getAccountID(ctx), request.ID, request.Platform, pageRequest)
	return contract.ListListingEvents200JSONResponse{
		Items:      convertItems(page.Items, convertListingEvent),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, err
}

func convertListingSummary(displayed model.DisplayedListing) contract.ListingSummary {
	return contract.ListingSummary{
		Platform:             displayed.Listing.Platform,
		State:                displayed.State,
		UnknownReason:        lo.EmptyableToPtr(displayed.UnknownReason),
		UnplayableTrackCount: lo.EmptyableToPtr(len(displayed.Listing.ListUnplayableTrackIDs())),
	}
}

func convertListing(displayed model.DisplayedListing, artist model.Artist) contract.Listing {
	listing, summary := displayed.Listing, convertListingSummary(displayed)
	converted := contract.Listing{
		ID:                   listing.ID,
		ReleaseID:            listing.ReleaseID,
		Platform:             summary.Platform,
		State:                summary.State,
		UnknownReason:        summary.UnknownReason,
		UnplayableTrackCount: summary.UnplayableTrackCount,
		LastSeenAt:           listing.LastSeenAt,
		FirstMissedAt:        listing.Misses.FirstMissedAt,
		HasBeenLive:          listing.HasBeenLive(),
		IsBlockedInMarket:    listing.IsBlockedInMarket,
	}
	if listing.Edition != nil {
		converted.URL = lo.EmptyableToPtr(listing.Edition.URL)
		converted.MatchedBy = lo.EmptyableToPtr(listing.Edition.MatchedBy)
		converted.Snapshot = new(detection.NewSnapshot(*listing.Edition))
	}
	if displayed.UnknownReason == model.ReasonConfirming {
		converted.RecheckAt = artist.ConfirmationAt
	}
	return converted
}

func convertListingEvent(event model.ListingEvent) contract.ListingEvent {
	return contract.ListingEvent{
		ID:         event.ID,
		Type:       event.Type,
		OccurredAt: event.OccurredAt,
		Changes:    lo.EmptyableToPtr(event.Changes),
		Recordings: lo.EmptyableToPtr(event.Recordings),
	}
}
