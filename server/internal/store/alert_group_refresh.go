package store

import (
	"context"
	"fmt"
)

// While a group has open alerts, its summary describes only those; otherwise it
// describes all of them. A group without visible alerts gets an alert_count of 0.
// The first alert's cause has ended only if that of every described alert has. It
// gives the group its title, so it is the one with the most unplayable tracks.
const refreshAlertGroupsSQL = `
WITH visible_alerts AS (
    SELECT alerts.id, group_id, release_id, platform, alerts.state, alerts.severity,
           alerts.detected_at, alerts.read_at, cause_ended_at,
           CASE WHEN alerts.kind = 'track_unplayable' THEN jsonb_array_length(evidence -> 'recordings') END AS track_count,
           bool_or(alerts.state = 'open') OVER (PARTITION BY group_id) AS is_group_open
    FROM alert_groups
    JOIN artists ON artists.id = alert_groups.artist_id
    JOIN alerts ON alerts.group_id = alert_groups.id
    WHERE %[1]s AND jsonb_exists(artists.monitored_platforms, alerts.platform::text)
), summaries AS (
    SELECT alert_groups.id,
           count(alerts.id) AS alert_count,
           count(DISTINCT alerts.release_id) AS release_count,
           to_jsonb(array_remove(array_agg(DISTINCT alerts.platform ORDER BY alerts.platform), NULL)) AS platforms,
           coalesce(max(alerts.severity), alert_groups.severity) AS severity,
           coalesce(max(alerts.detected_at), alert_groups.detected_at) AS detected_at,
           CASE WHEN bool_and(alerts.read_at IS NOT NULL) THEN max(alerts.read_at) END AS read_at,
           CASE WHEN bool_or(alerts.state = 'open') THEN 'open'
                WHEN bool_or(alerts.state = 'dismissed') THEN 'dismissed'
                ELSE 'resolved' END AS state,
           (array_agg(alerts.id ORDER BY alerts.cause_ended_at IS NOT NULL, alerts.track_count DESC NULLS LAST,
                                        alerts.platform, alerts.id))[1] AS first_alert_id
    FROM alert_groups
    LEFT JOIN visible_alerts AS alerts
        ON alerts.group_id = alert_groups.id AND (alerts.state = 'open') = alerts.is_group_open
    WHERE %[1]s
    GROUP BY alert_groups.id
)
UPDATE alert_groups
SET alert_count = summaries.alert_count, release_count = summaries.release_count,
    platforms = summaries.platforms, severity = summaries.severity, detected_at = summaries.detected_at,
    read_at = summaries.read_at, state = summaries.state, first_alert_id = summaries.first_alert_id
FROM summaries
WHERE alert_groups.id = summaries.id`

const refreshAlertCountsSQL = `
UPDATE artists SET (open_alert_count, open_high_alert_count, open_takedown_count, unread_alert_count) = (
    SELECT count(*), count(*) FILTER (WHERE severity = 'high'),
           count(*) FILTER (WHERE type = 'takedown'), count(*) FILTER (WHERE read_at IS NULL)
    FROM alert_groups WHERE artist_id = artists.id AND state = 'open' AND alert_count > 0
)
WHERE %s`

// RefreshAlertGroups recomputes the summaries of groupIDs and their artists' alert
// counts. Call it in every transaction that inserts or changes their alerts.
func (s *Store) RefreshAlertGroups(ctx context.Context, groupIDs []string) error {
	if len(groupIDs) == 0 {
		return nil
	}
	const groupCondition = "alert_groups.id = ANY(?)"
	const artistCondition = "artists.id IN (SELECT artist_id FROM alert_groups WHERE " + groupCondition + ")"
	err := s.refreshAlertGroups(ctx, groupCondition, artistCondition, formatIDArray(groupIDs))
	return wrapError(err, "refresh %d alert groups", len(groupIDs))
}

// RefreshArtistAlertGroups recomputes an artist's alert counts and every summary. Call
// it after a change of monitored platforms or the removal of a release.
func (s *Store) RefreshArtistAlertGroups(ctx context.Context, artistID string) error {
	err := s.refreshAlertGroups(ctx, "alert_groups.artist_id = ?", "artists.id = ?", artistID)
	return wrapError(err, "refresh alert groups of artist %s", artistID)
}

// refreshAlertGroups binds value to the single parameter of both conditions.
func (s *Store) refreshAlertGroups(ctx context.Context, groupCondition, artistCondition, value string) error {
	if err := s.db.WithContext(ctx).Exec(fmt.Sprintf(refreshAlertGroupsSQL, groupCondition), value, value).Error; err != nil {
		return err
	}
	return s.db.WithContext(ctx).Exec(fmt.Sprintf(refreshAlertCountsSQL, artistCondition), value).Error
}
