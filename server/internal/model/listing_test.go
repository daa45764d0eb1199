package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestGetDisplayState_ReturnsStateAndReason(t *testing.T) {
	pastTime := new(now.Add(-time.Second))
	tests := map[string]struct {
		listing        model.Listing
		isUpcoming     bool
		expectedState  model.ListingState
		expectedReason model.UnknownReason
	}{
		"current result": {
			listing:       model.Listing{State: model.ListingLive, StaleAt: &now},
			expectedState: model.ListingLive,
		},
		"inconclusive lookup keeps the state": {
			listing:       model.Listing{State: model.ListingLive, UnknownReason: model.ReasonTimeout, StaleAt: &now},
			expectedState: model.ListingLive, expectedReason: model.ReasonTimeout,
		},
		"stale after inconclusive lookups": {
			listing:       model.Listing{State: model.ListingLive, UnknownReason: model.ReasonTimeout, StaleAt: pastTime},
			expectedState: model.ListingUnknown, expectedReason: model.ReasonTimeout,
		},
		"stale without lookups": {
			listing:       model.Listing{State: model.ListingLive, StaleAt: pastTime},
			expectedState: model.ListingUnknown, expectedReason: model.ReasonOverdue,
		},
		"platform no longer configured": {
			listing:       model.Listing{State: model.ListingLive, UnknownReason: model.ReasonNotConfigured},
			expectedState: model.ListingUnknown, expectedReason: model.ReasonNotConfigured,
		},
		"not delivered": {
			listing:       model.Listing{State: model.ListingMissing, IsNotDelivered: true, StaleAt: pastTime},
			expectedState: model.ListingNotDelivered,
		},
		"absent before the release date": {
			listing: model.Listing{State: model.ListingMissing}, isUpcoming: true,
			expectedState: model.ListingUpcoming,
		},
		"live before the release date": {
			listing: model.Listing{State: model.ListingLive}, isUpcoming: true,
			expectedState: model.ListingLive,
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			state, reason := test.listing.GetDisplayState(test.isUpcoming, now)

			assert.Equal(t, test.expectedState, state)
			assert.Equal(t, test.expectedReason, reason)
		})
	}
}
