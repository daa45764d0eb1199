package model

import "time"

// checkOverdueDelay is how late a check can start or finish before users are told.
const checkOverdueDelay = 15 * time.Minute

// ArtistSummary is an artist with the counts that its status needs. The alert
// counts are of alert groups on monitored platforms.
type ArtistSummary struct {
	Artist
	// CoverKey is that of the newest release with a cover.
	CoverKey string
	// CheckingSince is when the artist's unfinished scheduled check was queued.
	CheckingSince      *time.Time
	ReleaseCount       int
	OpenAlertCount     int
	OpenHighAlertCount int
	OpenTakedownCount  int
	UnreadAlertCount   int
	OpenReportCount    int
	ActiveMoveCount    int
}

// IsMonitoring reports whether both the artist's toggle and the plan allow scheduled checks.
func (summary ArtistSummary) IsMonitoring(account Account, now time.Time) bool {
	return summary.MonitoringOn && !account.IsReadOnly(now)
}

// GetStatus returns the artist's status light.
func (summary ArtistSummary) GetStatus(account Account, now time.Time) ArtistStatus {
	return GetArtistStatus(summary.IsMonitoring(account, now), summary.OpenAlertCount, summary.OpenHighAlertCount)
}

// IsCheckOverdue reports whether no scheduler has queued a due check, or no worker
// has finished a queued one.
func (summary ArtistSummary) IsCheckOverdue(account Account, now time.Time) bool {
	isLate := func(since *time.Time) bool { return since != nil && now.Sub(*since) > checkOverdueDelay }
	return summary.IsMonitoring(account, now) && (isLate(summary.NextCheckAt) || isLate(summary.CheckingSince))
}
