package model

import "time"

// ListingEventType names a transition in a listing's history.
type ListingEventType string

const (
	EventFirstSeen       ListingEventType = "first_seen"
	EventChanged         ListingEventType = "changed"
	EventChangeReverted  ListingEventType = "change_reverted"
	EventMissing         ListingEventType = "missing"
	EventBlocked         ListingEventType = "blocked"
	EventBack            ListingEventType = "back"
	EventTrackUnplayable ListingEventType = "track_unplayable"
	EventTrackBack       ListingEventType = "track_back"
	EventMoved           ListingEventType = "moved"
)

// ListingEvent is one transition. A check that changes nothing stores none.
type ListingEvent struct {
	ID         string
	ListingID  string
	Type       ListingEventType
	OccurredAt time.Time
	Changes    []FieldChange `gorm:"serializer:json"`
	Recordings []Recording   `gorm:"serializer:json"`
}
