package model

// EventTopic names the data that an open app must fetch again.
type EventTopic string

const (
	// TopicCheck covers everything that a check writes: its progress, listings, alerts and moves.
	TopicCheck   EventTopic = "check"
	TopicAlerts  EventTopic = "alerts"
	TopicReports EventTopic = "reports"
	TopicMoves   EventTopic = "moves"
	// TopicWorkspace covers the plan, artists and the catalog.
	TopicWorkspace EventTopic = "workspace"
	TopicPrefs     EventTopic = "prefs"
	TopicPush      EventTopic = "push"
)

// Event is a live update for one account's open apps.
type Event struct {
	Topic    EventTopic `json:"topic"`
	ArtistID string     `json:"artistId,omitempty"`
}
