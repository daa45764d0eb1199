package model

import "time"

// MoveReason is why a release is delivered again.
type MoveReason string

const (
	MoveDistributorSwitch MoveReason = "distributor_switch"
	MoveReupload          MoveReason = "reupload"
)

// MoveState summarizes a move's platforms until the user ends the move.
type MoveState string

const (
	MoveWatching      MoveState = "watching"
	MovePartlyMatched MoveState = "partly_matched"
	MoveMatched       MoveState = "matched"
	MoveMismatch      MoveState = "mismatch"
	MoveCanceled      MoveState = "canceled"
	MoveDone          MoveState = "done"
)

// MovePlatformState is the new version's state on one platform.
type MovePlatformState string

const (
	MovePlatformWaiting MovePlatformState = "waiting"
	// MovePlatformFound means seen but not verifiable.
	MovePlatformFound    MovePlatformState = "found"
	MovePlatformMatched  MovePlatformState = "matched"
	MovePlatformMismatch MovePlatformState = "mismatch"
)

// UnverifiedReason says why a found version is not matched.
type UnverifiedReason string

const (
	UnverifiedNoIdentifiers UnverifiedReason = "no_identifiers"
	// UnverifiedNeverOverlapped means that the platform may only have replaced the old ID.
	UnverifiedNeverOverlapped UnverifiedReason = "never_overlapped"
	// UnverifiedWrongProfile means that the version is on someone else's profile.
	UnverifiedWrongProfile UnverifiedReason = "wrong_profile"
)

// MoveVerdict answers whether the old version can be taken down. openapi.yaml defines the order.
type MoveVerdict string

const (
	VerdictMismatch          MoveVerdict = "mismatch"
	VerdictISRCWarning       MoveVerdict = "isrc_warning"
	VerdictWaiting           MoveVerdict = "waiting"
	VerdictOldVersionRemoved MoveVerdict = "old_version_removed"
	VerdictOverlapping       MoveVerdict = "overlapping"
	VerdictReady             MoveVerdict = "ready"
)

// Move watches for the new version of one release.
type Move struct {
	ID               string
	ArtistID         string
	ReleaseID        string
	Reason           MoveReason
	OldDistributorID *string
	NewDistributorID string
	ExpectedDate     ReleaseDate
	State            MoveState
	Kit              MoveKit `gorm:"serializer:json"`
	CreatedAt        time.Time
	// EndedAt is nil while the move is active.
	EndedAt *time.Time

	Platforms []MovePlatform
	Release   *Release `gorm:"->"`
}

// MoveKit holds what the new version must keep, frozen when the move starts.
type MoveKit struct {
	Title        string      `json:"title"`
	ArtistName   string      `json:"artistName"`
	UPC          UPC         `json:"upc"`
	OriginalDate ReleaseDate `json:"originalDate"`
	Recordings   []Recording `json:"recordings"`
}

// MovePlatform is a move's state on one platform.
type MovePlatform struct {
	MoveID   string       `gorm:"primaryKey"`
	Platform PlatformCode `gorm:"primaryKey"`
	State    MovePlatformState
	// OldEditionIDs and OldDate are what the platform showed when the move started.
	OldEditionIDs    []string `gorm:"column:old_edition_ids;serializer:json"`
	OldDate          ReleaseDate
	IsOldVersionLive bool
	// HasOverlapped is true once NewEdition has been live beside the old version.
	HasOverlapped      bool
	NewEdition         *Edition      `gorm:"serializer:json"`
	Differences        []FieldChange `gorm:"serializer:json"`
	HasISRCWarning     bool          `gorm:"column:has_isrc_warning"`
	IsDateUnverifiable bool
	IsConfirmedByUser  bool
	UnverifiedReason   UnverifiedReason
	// FoundAt is when the new version was first seen or confirmed.
	FoundAt *time.Time
}
