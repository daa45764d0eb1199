package model

import "time"

// AlertType is the category that users filter by.
type AlertType string

const (
	AlertTakedown     AlertType = "takedown"
	AlertWrongCredit  AlertType = "wrong_credit"
	AlertDetailChange AlertType = "detail_change"
	AlertMoveMismatch AlertType = "move_mismatch"
)

// AlertKind is the rule that raised an alert.
type AlertKind string

const (
	KindReleaseRemoved  AlertKind = "release_removed"
	KindMarketBlocked   AlertKind = "market_blocked"
	KindTrackUnplayable AlertKind = "track_unplayable"
	KindReleaseNoShow   AlertKind = "release_no_show"
	// KindForeignRelease is someone else's release on the artist's profile.
	KindForeignRelease AlertKind = "foreign_release"
	// KindMisfiledRelease is the artist's release on someone else's profile.
	KindMisfiledRelease AlertKind = "misfiled_release"
	KindDetailsChanged  AlertKind = "details_changed"
	KindMoveMismatch    AlertKind = "move_mismatch"
)

var alertTypesByKind = map[AlertKind]AlertType{
	KindReleaseRemoved:  AlertTakedown,
	KindMarketBlocked:   AlertTakedown,
	KindTrackUnplayable: AlertTakedown,
	KindReleaseNoShow:   AlertTakedown,
	KindForeignRelease:  AlertWrongCredit,
	KindMisfiledRelease: AlertWrongCredit,
	KindDetailsChanged:  AlertDetailChange,
	KindMoveMismatch:    AlertMoveMismatch,
}

// Type returns the category of the kind.
func (kind AlertKind) Type() AlertType {
	return alertTypesByKind[kind]
}

// Severity decides the colour of the status light.
type Severity string

const (
	SeverityLow    Severity = "low"
	SeverityMedium Severity = "medium"
	SeverityHigh   Severity = "high"
)

// AlertState is open until the user closes the alert or its cause ends.
type AlertState string

const (
	AlertOpen      AlertState = "open"
	AlertResolved  AlertState = "resolved"
	AlertDismissed AlertState = "dismissed"
)

// Alert is one problem on one platform.
type Alert struct {
	ID        string
	GroupID   string
	ArtistID  string
	ReleaseID *string
	MoveID    *string
	Type      AlertType
	Kind      AlertKind
	Platform  PlatformCode
	// Subject distinguishes problems of one type on one platform.
	Subject  string
	Severity Severity
	State    AlertState
	// IsCurrent is true while the alert describes the present facts. A unique index
	// allows one current alert per problem, so a closed one is not raised again.
	IsCurrent  bool
	Evidence   Evidence `gorm:"serializer:json"`
	DetectedAt time.Time
	ReadAt     *time.Time
	ClosedAt   *time.Time
	// CauseEndedAt is when a check saw that the problem is over.
	CauseEndedAt *time.Time
	// RaisedByCheckID and EndedByCheckID select the alerts for a check's email.
	RaisedByCheckID *string
	EndedByCheckID  *string

	Release *Release
}

// Withdraw returns the alert as no longer describing the facts, without claiming
// that its problem is over. A recurrence then raises a new alert.
func (alert Alert) Withdraw(now time.Time) Alert {
	alert.IsCurrent = false
	if alert.State == AlertOpen {
		alert.State, alert.ClosedAt = AlertResolved, &now
	}
	return alert
}
