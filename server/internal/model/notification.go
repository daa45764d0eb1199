package model

import "time"

// OutboxKind is what an OutboxEntry delivers.
type OutboxKind string

const (
	OutboxCheckEmail    OutboxKind = "check_email"
	OutboxCheckPush     OutboxKind = "check_push"
	OutboxDeletionEmail OutboxKind = "deletion_email"
)

// OutboxEntry is a notification that has yet to be delivered. It has no
// recipient, so it can only ever reach the account's owner.
type OutboxEntry struct {
	ID        string
	AccountID string
	Kind      OutboxKind
	// ArtistID, CheckID and LaunchedReleaseIDs are unset for OutboxDeletionEmail.
	ArtistID           *string
	CheckID            *string
	LaunchedReleaseIDs []string `gorm:"column:launched_release_ids;serializer:json"`
	FailureCount       int
	NextAttemptAt      time.Time
	CreatedAt          time.Time
}

// Device is an app installation that receives push messages while its session lasts.
type Device struct {
	SessionID    string `gorm:"primaryKey"`
	AccountID    string
	Token        string
	RegisteredAt time.Time
}

// PushMessage waits until its device has displayed it.
type PushMessage struct {
	ID           string
	SessionID    string
	ArtistID     string
	AlertGroupID *string
	ReleaseID    *string
	Title        string
	Body         string
	CreatedAt    time.Time
}
