package model

import (
	"cmp"
	"slices"
	"time"
)

// ConfirmedMissCount is the number of consecutive misses that confirms an absence.
const ConfirmedMissCount = 2

// ListingState is a release's availability on one platform.
type ListingState string

const (
	ListingLive    ListingState = "live"
	ListingMissing ListingState = "missing"
	ListingChanged ListingState = "changed"
	ListingUnknown ListingState = "unknown"
	// ListingUpcoming and ListingNotDelivered are display states and are never stored.
	ListingUpcoming     ListingState = "upcoming"
	ListingNotDelivered ListingState = "not_delivered"
)

// IsLive reports whether the state counts toward N in "live on N of M".
func (state ListingState) IsLive() bool {
	return state == ListingLive || state == ListingChanged
}

// Listing is the stored state of one release on one platform. Every release has
// one row for each of AllPlatforms.
type Listing struct {
	ID        string
	ReleaseID string
	ArtistID  string
	Platform  PlatformCode
	State     ListingState
	// UnknownReason explains ListingUnknown. With another state, it says why the
	// last lookup was inconclusive.
	UnknownReason UnknownReason
	// StaleAt is 24 hours past the due time of the check after the last conclusive one.
	StaleAt    *time.Time
	LastSeenAt *time.Time
	// ObservedAt is when the last conclusive lookup began.
	ObservedAt *time.Time
	Misses     MissStreak `gorm:"embedded"`
	// TrackMisses has an entry for each track that is unplayable while the release is live.
	TrackMisses       []TrackMiss `gorm:"serializer:json"`
	IsBlockedInMarket bool
	IsNotDelivered    bool
	// IsAwaitingNewVersion is true when a move was finished before its new version was seen here.
	IsAwaitingNewVersion bool
	// Edition is the edition last found. It stays after a takedown.
	Edition *Edition `gorm:"serializer:json"`
	// Baseline is what a detail change is compared with.
	Baseline *Snapshot `gorm:"serializer:json"`
}

// MissStreak counts consecutive misses.
type MissStreak struct {
	MissCount     int        `json:"missCount"`
	FirstMissedAt *time.Time `json:"firstMissedAt,omitempty"`
	LastMissedAt  *time.Time `json:"lastMissedAt,omitempty"`
}

// IsConfirmed reports whether the streak is long enough for a takedown.
func (streak MissStreak) IsConfirmed() bool {
	return streak.MissCount >= ConfirmedMissCount
}

// IsPending reports whether the streak has begun and awaits its confirmation.
func (streak MissStreak) IsPending() bool {
	return streak.MissCount > 0 && !streak.IsConfirmed()
}

// TrackMiss is the miss streak of one Track.
type TrackMiss struct {
	TrackID string `json:"trackId"`
	MissStreak
	// LastPlayableAt is nil for a track that was never playable on the platform, which counts no misses.
	LastPlayableAt *time.Time `json:"lastPlayableAt,omitempty"`
}

// Snapshot holds the fields whose change raises an alert.
type Snapshot struct {
	Title                string      `json:"title"`
	Date                 ReleaseDate `json:"date"`
	ArtistName           string      `json:"artistName"`
	TrackCount           int         `json:"trackCount"`
	RestrictedTrackCount int         `json:"restrictedTrackCount,omitempty"`
}

// NewListing returns the listing of a release that has not been checked.
func NewListing(release Release, platform PlatformCode) Listing {
	return Listing{
		ID:            NewID(),
		ReleaseID:     release.ID,
		ArtistID:      release.ArtistID,
		Platform:      platform,
		State:         ListingUnknown,
		UnknownReason: ReasonNotCheckedYet,
	}
}

// HasBeenLive reports whether any check has found the listing.
func (listing Listing) HasBeenLive() bool {
	return listing.LastSeenAt != nil
}

// IsStale reports whether the last conclusive result is too old to be shown at now.
func (listing Listing) IsStale(now time.Time) bool {
	return listing.StaleAt != nil && now.After(*listing.StaleAt)
}

// NeedsConfirmation reports whether the release or one of its tracks has a first miss.
func (listing Listing) NeedsConfirmation() bool {
	hasPendingTrack := slices.ContainsFunc(listing.TrackMisses, TrackMiss.IsPending)
	return listing.Misses.IsPending() || (listing.State.IsLive() && hasPendingTrack)
}

// ListUnplayableTrackIDs returns the tracks of a live listing that are confirmed as
// unplayable or were never playable.
func (listing Listing) ListUnplayableTrackIDs() []string {
	var trackIDs []string
	for _, miss := range listing.TrackMisses {
		if listing.State.IsLive() && (miss.IsConfirmed() || miss.LastPlayableAt == nil) {
			trackIDs = append(trackIDs, miss.TrackID)
		}
	}
	return trackIDs
}

// GetDisplayState returns the state that users see at now, and the reason when
// the last lookup gave no result.
func (listing Listing) GetDisplayState(isUpcoming bool, now time.Time) (ListingState, UnknownReason) {
	switch {
	case listing.IsNotDelivered:
		return ListingNotDelivered, ""
	case listing.UnknownReason == ReasonNotConfigured:
		return ListingUnknown, ReasonNotConfigured
	case isUpcoming && !listing.State.IsLive():
		return ListingUpcoming, ""
	case listing.IsStale(now):
		return ListingUnknown, cmp.Or(listing.UnknownReason, ReasonOverdue)
	default:
		return listing.State, listing.UnknownReason
	}
}
