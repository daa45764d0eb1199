package model

import "time"

// CheckState is the progress of a check or of one of its platforms.
type CheckState string

const (
	CheckQueued  CheckState = "queued"
	CheckRunning CheckState = "running"
	CheckDone    CheckState = "done"
	CheckFailed  CheckState = "failed"
)

// CheckRequester is what started a check.
type CheckRequester string

const (
	RequestedBySchedule CheckRequester = "schedule"
	RequestedByUser     CheckRequester = "user"
)

// Check is one pass over an artist's monitored platforms.
type Check struct {
	ID       string
	ArtistID string
	// ReleaseID limits a user's check to one release.
	ReleaseID   *string
	RequestedBy CheckRequester
	// IsConfirmation limits a scheduled check to listings with a first miss.
	IsConfirmation bool
	State          CheckState
	// StartedAt is when the check was queued.
	StartedAt  time.Time
	FinishedAt *time.Time
	// Error is text for the user, set when State is CheckFailed.
	Error string

	Platforms []CheckPlatform
}

// IsFull reports whether the check covers the whole catalog and scans the profiles.
func (check Check) IsFull() bool {
	return check.RequestedBy == RequestedBySchedule && !check.IsConfirmation
}

// CheckPlatform is one platform's part of a check. Its state guards the
// transaction that commits that platform's results.
type CheckPlatform struct {
	CheckID           string       `gorm:"primaryKey"`
	Platform          PlatformCode `gorm:"primaryKey"`
	State             CheckState
	FoundCount        int
	AbsentCount       int
	InconclusiveCount int
	UnknownReason     UnknownReason
	FinishedAt        *time.Time
	// AttemptCount is how often a worker has started this part.
	AttemptCount int
	// LeaseExpiresAt is when an unfinished part is enqueued again. Its worker keeps extending it.
	LeaseExpiresAt time.Time
}

// HasAnswer reports whether any lookup on the platform was conclusive.
func (part CheckPlatform) HasAnswer() bool {
	return part.FoundCount+part.AbsentCount > 0
}
