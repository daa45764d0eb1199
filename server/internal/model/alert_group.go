package model

import "time"

// LikelyCause is the probable reason for a group of takedowns.
type LikelyCause string

const (
	CauseNone LikelyCause = "none"
	// CauseDistributorAccount applies when every release is gone everywhere.
	CauseDistributorAccount LikelyCause = "distributor_account"
	// CauseReleaseClaim applies when some releases are gone everywhere.
	CauseReleaseClaim LikelyCause = "release_claim"
	// CauseDelivery applies when the releases are still live on other platforms.
	CauseDelivery LikelyCause = "delivery"
)

// AlertGroup is the alerts that share one cause. A single alert is a group of one.
type AlertGroup struct {
	ID        string
	AccountID string
	ArtistID  string
	// CauseKey is equal for alerts that belong in one group.
	CauseKey    string
	Type        AlertType
	Kind        AlertKind
	LikelyCause LikelyCause

	// store.RefreshAlertGroups derives the remaining fields from the alerts on
	// monitored platforms. A group with an AlertCount of zero is hidden.
	State        AlertState     `gorm:"->"`
	Severity     Severity       `gorm:"->"`
	AlertCount   int            `gorm:"->"`
	ReleaseCount int            `gorm:"->"`
	Platforms    []PlatformCode `gorm:"->;serializer:json"`
	DetectedAt   time.Time      `gorm:"->"`
	ReadAt       *time.Time     `gorm:"->"`
	FirstAlertID *string        `gorm:"->"`

	FirstAlert *Alert `gorm:"->"`
}
