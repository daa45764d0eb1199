package model

import (
	"encoding/json"
	"time"
)

// ReportKind is the problem that a report describes.
type ReportKind string

const (
	ReportMissingRelease ReportKind = "missing_release"
	ReportCopy           ReportKind = "copy"
	ReportWrongProfile   ReportKind = "wrong_profile"
	ReportWrongDetails   ReportKind = "wrong_details"
)

// ReportState is a report's progress. Only the user sets the last two.
type ReportState string

const (
	ReportDraft      ReportState = "draft"
	ReportReady      ReportState = "ready"
	ReportSentByUser ReportState = "sent_by_user"
	ReportClosed     ReportState = "closed"
)

// DeliveryMethod is how the user sends a report.
type DeliveryMethod string

const (
	DeliveryEmail DeliveryMethod = "email"
	DeliveryForm  DeliveryMethod = "form"
)

// ProblemState is whether checks still see what a report describes.
type ProblemState string

const (
	ProblemPresent ProblemState = "present"
	ProblemEnded   ProblemState = "ended"
	ProblemUnknown ProblemState = "unknown"
)

// Report is a message that the app drafts and the user sends.
type Report struct {
	// ID comes from the client, so that a replayed request creates no duplicate.
	ID           string
	ArtistID     string
	AlertGroupID *string
	Kind         ReportKind
	ReleaseIDs   []string       `gorm:"column:release_ids;serializer:json"`
	Platforms    []PlatformCode `gorm:"serializer:json"`
	Step         int
	State        ReportState
	// Facts is the ReportFacts object of openapi.yaml. Only the app reads it.
	Facts          json.RawMessage `gorm:"serializer:json"`
	DeliveryMethod DeliveryMethod
	Recipient      string
	Subject        string
	Body           string
	IsBodyEdited   bool
	SentAt         *time.Time
	FollowedUpAt   *time.Time
	UpdatedAt      time.Time
}
