package model

import "github.com/google/uuid"

// NewID returns a UUID that sorts by creation time, which keeps index inserts local.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}
