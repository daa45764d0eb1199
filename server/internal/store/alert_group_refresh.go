package store

import (
	"context"
	"fmt"
)

// While a group has open alerts, its summary describes only those; otherwise it
// describes all of them. A group without visible alerts gets an alert_count of 0.
// The first alert's cause has ended only if that of every described alert has.
const refreshAlertGroupsSQL = `
WITH visible_alerts AS (
    SELECT alerts.id, group_id, release_id, platform, alerts.state, alerts.severity,
           alerts.detected_at, alerts.read_at, cause_ended_at,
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
           (array_agg(alerts.id ORDER BY alerts.cause_ended_at IS NOT NULL, alerts.platform, alerts.id))[1]
               AS first_alert_id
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

// RefreshAlertGroups recomputes the summaries of groupIDs. Call it in every
// transaction that inserts or changes their alerts.
func (s *Store) RefreshAlertGroups(ctx context.Context, groupIDs []string) error {
	if len(groupIDs) == 0 {
		return nil
	}
	err := s.refreshAlertGroups(ctx, "alert_groups.id = ANY(?)", formatIDArray(groupIDs))
	return wrapError(err, "refresh %d alert groups", len(groupIDs))
}

// RefreshArtistAlertGroups recomputes every summary of an artist. Call it after a
// change of monitored platforms or the removal of a release.
func (s *Store) RefreshArtistAlertGroups(ctx context.Context, artistID string) error {
	return wrapError(s.refreshAlertGroups(ctx, "alert_groups.artist_id = ?", artistID), "refresh alert groups of artist %s", artistID)
}

func (s *Store) refreshAlertGroups(ctx context.Context, condition string, value any) error {
	return s.db.WithContext(ctx).Exec(fmt.Sprintf(refreshAlertGroupsSQL, condition), value, value).Error
}
