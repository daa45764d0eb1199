package model

import (
	"slices"
	"time"
)

// DefaultMarket is the country in which a new artist's releases must be playable.
const DefaultMarket = "US"

// ArtistStatus is the colour of an artist's status light.
type ArtistStatus string

const (
	StatusGreen ArtistStatus = "green"
	StatusAmber ArtistStatus = "amber"
	StatusRed   ArtistStatus = "red"
	StatusGrey  ArtistStatus = "grey"
)

// Artist is one act in an account, with its monitoring settings and schedule.
type Artist struct {
	ID            string
	AccountID     string
	Name          string
	DistributorID *string
	Market        string
	MonitoringOn  bool
	// MonitoredPlatforms is in the order of AllPlatforms and never empty.
	MonitoredPlatforms []PlatformCode `gorm:"serializer:json"`
	LastCheckAt        *time.Time
	NextCheckAt        *time.Time
	// ConfirmationAt is when the artist's first misses are checked again.
	ConfirmationAt *time.Time
	// HasCheckFailed is true when no platform answered the last scheduled check.
	HasCheckFailed bool
	CreatedAt      time.Time
}

// NewArtist returns an artist that is monitored on every platform. Its first
// import sets NextCheckAt.
func NewArtist(accountID, name string) Artist {
	return Artist{
		ID:                 NewID(),
		AccountID:          accountID,
		Name:               name,
		Market:             DefaultMarket,
		MonitoringOn:       true,
		MonitoredPlatforms: slices.Clone(AllPlatforms),
	}
}

// IsMonitoredOn reports whether the user has the platform turned on.
func (artist Artist) IsMonitoredOn(platform PlatformCode) bool {
	return slices.Contains(artist.MonitoredPlatforms, platform)
}

// ArtistPlatform is an artist's state on one platform. Every artist has one row
// for each of AllPlatforms.
type ArtistPlatform struct {
	ArtistID string       `gorm:"primaryKey"`
	Platform PlatformCode `gorm:"primaryKey"`
	Profiles []Profile    `gorm:"serializer:json"`
	// IsProfileSetByUser stops checks from adopting a profile, also after the user removed one.
	IsProfileSetByUser bool
	// ScannedEditions is the last profile scan, which spares the next one its requests.
	ScannedEditions   []Edition `gorm:"serializer:json"`
	ScannedAt         *time.Time
	ScanFailureReason UnknownReason
	// ObservedAt is when a scheduled check last sent requests to the platform.
	ObservedAt *time.Time
	// Absences is that check's contribution to the platform-wide incident rule.
	Absences AbsenceSample `gorm:"embedded"`
}

// AbsenceSample counts conclusive lookups of listings that were live before them.
type AbsenceSample struct {
	CheckedListingCount int
	AbsentListingCount  int
}

// ProfileIDs returns the ID of each of the artist's profiles.
func (platform ArtistPlatform) ProfileIDs() []string {
	return listProfileIDs(platform.Profiles)
}

// GetArtistStatus returns the light for the given counts of open alerts. Every
// takedown has high severity.
func GetArtistStatus(isMonitoring bool, openCount, openHighCount int) ArtistStatus {
	switch {
	case !isMonitoring:
		return StatusGrey
	case openHighCount > 0:
		return StatusRed
	case openCount > 0:
		return StatusAmber
	default:
		return StatusGreen
	}
}
