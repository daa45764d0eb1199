package store

import (
	"context"
	"time"

	"stillspin.app/server/internal/model"
)

// retentionStatements remove, by table, what was last read from @platform before @cutoff.
// States and times are the server's own conclusions and stay.
var retentionStatements = map[string]string{
	"listings": `
UPDATE listings SET edition = NULL, baseline = NULL
WHERE platform = @platform AND edition IS NOT NULL
  AND (least(last_seen_at, observed_at) < @cutoff OR last_seen_at IS NULL AND state = 'missing')`,

	"artist_platforms": `
UPDATE artist_platforms SET scanned_editions = NULL
WHERE platform = @platform AND scanned_editions IS NOT NULL AND (scanned_at IS NULL OR scanned_at < @cutoff)`,

	"listing_events": `
UPDATE listing_events SET changes = NULL FROM listings
WHERE listings.id = listing_id AND platform = @platform AND changes IS NOT NULL AND occurred_at < @cutoff`,

	// Each check that still sees a current alert's subject refreshes its evidence.
	"alerts": `
UPDATE alerts SET evidence = jsonb_strip_nulls(jsonb_build_object(
    'isExpired', true, 'market', evidence->'market',
    'lastSeenAt', evidence->'lastSeenAt', 'firstMissedAt', evidence->'firstMissedAt'
))
WHERE platform = @platform AND detected_at < @cutoff AND NOT jsonb_exists(evidence, 'isExpired')
  AND NOT EXISTS (
    SELECT FROM listings
    WHERE is_current AND (release_id, platform) = (alerts.release_id, alerts.platform) AND last_seen_at >= @cutoff
  ) AND NOT EXISTS (
    SELECT FROM artist_platforms
    WHERE is_current AND kind = 'foreign_release' AND (artist_id, platform) = (alerts.artist_id, alerts.platform) AND scanned_at >= @cutoff
  )`,

	// An active move keeps the old IDs, without which its old version would count as the new one.
	"move_platforms": `
UPDATE move_platforms
SET new_edition = NULL, differences = NULL, old_date = '', old_edition_ids = CASE WHEN ended_at IS NULL THEN old_edition_ids END
FROM moves JOIN listings USING (release_id)
WHERE moves.id = move_id AND move_platforms.platform = @platform AND listings.platform = @platform
  AND least(ended_at, last_seen_at) < @cutoff
  AND (new_edition IS NOT NULL OR old_date <> '' OR ended_at IS NOT NULL AND old_edition_ids IS NOT NULL)`,
}

// ExpirePlatformData removes a platform's catalog data that no check has refreshed since cutoff.
func (s *Store) ExpirePlatformData(ctx context.Context, platform model.PlatformCode, cutoff time.Time) error {
	for table, statement := range retentionStatements {
		if err := s.db.WithContext(ctx).Exec(statement, map[string]any{"platform": platform, "cutoff": cutoff}).Error; err != nil {
			return wrapError(err, "expire %s data in %s", platform, table)
		}
	}
	return nil
}
