-- Rows as release 1.0.0 stored them. Never change this file to make a test pass.
DO $$
DECLARE
    -- Each table has its own key space, so one ID serves the first row of all of them.
    row_id uuid := '01a2f7cc-0000-7000-8000-000000000001';
    stored_at timestamptz := '2027-01-08 12:00:00Z';
BEGIN
    INSERT INTO accounts (id, email, plan_name, plan_status, email_alerts, push_on, theme, created_at)
    VALUES (row_id, 'owner@example.test', 'Artist', 'active', true, false, 'system', stored_at);

    INSERT INTO artists (id, account_id, name, market, monitoring_on, monitored_platforms, has_check_failed, created_at)
    VALUES (row_id, row_id, 'Harbor Lanterns', 'US', true, '["deezer"]', false, stored_at);

    INSERT INTO releases (id, artist_id, title, type, upc, original_date, cover_key, is_awaiting_launch, created_at)
    VALUES (row_id, row_id, 'Undertow', 'single', '198704112058', '2025-02-14', 'undertow.jpg', false, stored_at),
           (gen_random_uuid(), row_id, 'Gull Season', 'single', '198704112102', '2026', '', false, stored_at);

    INSERT INTO listings (id, release_id, artist_id, platform, state, unknown_reason, last_seen_at, miss_count,
                          is_blocked_in_market, is_not_delivered, edition, baseline)
    VALUES (row_id, row_id, row_id, 'deezer', 'changed', '', stored_at, 0, false, false,
            '{"id": "78", "url": "https://www.deezer.com/album/78", "date": "2025-02-14", "title": "Undertow (Live)",
              "matchedBy": "isrc", "artistName": "Harbor Lanterns", "trackCount": 1,
              "tracks": [{"id": "79", "isrc": "QZS672400009", "title": "Undertow", "profileIds": ["6"], "playability": "playable"}],
              "profiles": [{"id": "6", "url": "https://www.deezer.com/artist/6", "name": "Harbor Lanterns"}]}',
            '{"date": "2025-02-14", "title": "Undertow", "artistName": "Harbor Lanterns", "trackCount": 1}');

    INSERT INTO alert_groups (id, account_id, artist_id, cause_key, type, kind, likely_cause)
    VALUES (row_id, row_id, row_id, 'details_changed:1', 'detail_change', 'details_changed', 'none');

    INSERT INTO alerts (id, group_id, artist_id, release_id, type, kind, platform, subject, severity, state,
                        is_current, detected_at, evidence)
    VALUES (row_id, row_id, row_id, row_id, 'detail_change', 'details_changed', 'deezer', row_id, 'medium', 'open',
            true, stored_at,
            '{"url": "https://www.deezer.com/album/78", "field": "title", "before": "Undertow", "after": "Undertow (Live)",
              "changes": [{"field": "title", "before": "Undertow", "after": "Undertow (Live)"}]}');

    INSERT INTO moves (id, artist_id, release_id, reason, new_distributor_id, expected_date, state, created_at, kit)
    VALUES (row_id, row_id, row_id, 'distributor_switch', 'cdbaby', '2027-01-13', 'watching', stored_at,
            '{"upc": "198704112058", "title": "Undertow", "artistName": "Harbor Lanterns", "originalDate": "2025-02-14",
              "recordings": [{"isrc": "QZS672400009", "title": "Undertow"}]}');
END $$;
