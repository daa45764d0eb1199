package model

import (
	"strings"
	"time"
)

// ReleaseDate is a calendar date whose length gives its precision: "2024",
// "2024-03" or "2024-03-15". It has no time zone. The empty value means "not known".
type ReleaseDate string

// lastTimeZoneLag is how long after UTC a date begins in UTC-12.
const lastTimeZoneLag = 12 * time.Hour

var releaseDateLayouts = map[int]string{4: "2006", 7: "2006-01", 10: time.DateOnly}

// NormalizeReleaseDate returns text as a date, or the empty value when it is
// invalid or a placeholder such as "0000" or "0000-00-00".
func NormalizeReleaseDate(text string) ReleaseDate {
	date := ReleaseDate(text)
	if date.StartTime().Year() <= 1 {
		return ""
	}
	return date
}

// NewReleaseDate returns the UTC calendar day of instant.
func NewReleaseDate(instant time.Time) ReleaseDate {
	return ReleaseDate(instant.UTC().Format(time.DateOnly))
}

// HasDayPrecision reports whether the date names a day.
func (date ReleaseDate) HasDayPrecision() bool {
	return len(date) == len(time.DateOnly)
}

// Matches compares two dates at the coarser of their precisions. An unknown
// date matches every date.
func (date ReleaseDate) Matches(other ReleaseDate) bool {
	return strings.HasPrefix(string(date), string(other)) || strings.HasPrefix(string(other), string(date))
}

// StartTime returns the first instant of the date in UTC, or the zero time for an unknown date.
func (date ReleaseDate) StartTime() time.Time {
	layout, isKnownLength := releaseDateLayouts[len(date)]
	start, err := time.Parse(layout, string(date))
	if !isKnownLength || err != nil {
		return time.Time{}
	}
	return start
}

// HasBegunEverywhere reports whether the date has begun in every time zone at now.
func (date ReleaseDate) HasBegunEverywhere(now time.Time) bool {
	return !now.Before(date.StartTime().Add(lastTimeZoneLag))
}
