-- +goose Up
-- These count the artist's open, visible alert groups, so that the workspace reads no alerts.
ALTER TABLE artists
    ADD open_alert_count integer NOT NULL DEFAULT 0,
    ADD open_high_alert_count integer NOT NULL DEFAULT 0,
    ADD open_takedown_count integer NOT NULL DEFAULT 0,
    ADD unread_alert_count integer NOT NULL DEFAULT 0;
UPDATE artists SET (open_alert_count, open_high_alert_count, open_takedown_count, unread_alert_count) = (
    SELECT count(*), count(*) FILTER (WHERE severity = 'high'),
           count(*) FILTER (WHERE type = 'takedown'), count(*) FILTER (WHERE read_at IS NULL)
    FROM alert_groups WHERE artist_id = artists.id AND state = 'open' AND alert_count > 0
);

CREATE INDEX releases_cover_idx ON releases (artist_id, original_date DESC, id DESC) WHERE cover_key <> '';

-- Without these, a filter that matches few groups reads all of the account's.
CREATE INDEX alert_groups_type_idx ON alert_groups (account_id, type, (read_at IS NULL), detected_at, id);
CREATE INDEX alert_groups_state_idx ON alert_groups (account_id, state, (read_at IS NULL), detected_at, id);
