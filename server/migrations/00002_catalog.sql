-- +goose Up
CREATE TYPE platform_code AS ENUM (
    'spotify', 'apple_music', 'youtube_music', 'amazon_music', 'deezer', 'tidal', 'soundcloud', 'pandora'
);
CREATE DOMAIN release_date AS text CHECK (VALUE ~ '^\d{4}(-\d{2}){0,2}$');
CREATE DOMAIN optional_isrc AS text CHECK (VALUE ~ '^([A-Z]{2}[A-Z0-9]{3}\d{7})?$');

CREATE TABLE artists (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name text NOT NULL CHECK (name <> ''),
    distributor_id text,
    market text NOT NULL CHECK (market ~ '^[A-Z]{2}$'),
    monitoring_on boolean NOT NULL,
    monitored_platforms jsonb NOT NULL CHECK (jsonb_array_length(monitored_platforms) > 0),
    last_check_at timestamptz,
    next_check_at timestamptz,
    confirmation_at timestamptz,
    has_check_failed boolean NOT NULL,
    -- These count the artist's open, visible alert groups, so that the workspace reads no alerts.
    open_alert_count integer NOT NULL DEFAULT 0,
    open_high_alert_count integer NOT NULL DEFAULT 0,
    open_takedown_count integer NOT NULL DEFAULT 0,
    unread_alert_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX artists_account_idx ON artists (account_id);
CREATE INDEX artists_next_check_idx ON artists (next_check_at) WHERE monitoring_on;
CREATE INDEX artists_confirmation_idx ON artists (confirmation_at) WHERE confirmation_at IS NOT NULL;

ALTER TABLE accounts ADD FOREIGN KEY (current_artist_id) REFERENCES artists ON DELETE SET NULL;

CREATE TABLE artist_platforms (
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    platform platform_code NOT NULL,
    profiles jsonb,
    is_profile_set_by_user boolean NOT NULL,
    scanned_editions jsonb,
    scanned_at timestamptz,
    scan_failure_reason text NOT NULL,
    observed_at timestamptz,
    checked_listing_count integer NOT NULL DEFAULT 0,
    absent_listing_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (artist_id, platform)
);
CREATE INDEX artist_platforms_observed_idx ON artist_platforms (platform, observed_at);

CREATE TABLE releases (
    id uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    title text NOT NULL CHECK (title <> ''),
    type text NOT NULL CHECK (type IN ('single', 'ep', 'album')),
    upc text NOT NULL CHECK (upc ~ '^\d{12,13}$'),
    original_date release_date NOT NULL,
    cover_key text NOT NULL,
    distributor_id text,
    is_awaiting_launch boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (artist_id, upc)
);
CREATE INDEX releases_date_idx ON releases (artist_id, original_date DESC, id DESC);
CREATE INDEX releases_cover_idx ON releases (artist_id, original_date DESC, id DESC) WHERE cover_key <> '';

CREATE TABLE tracks (
    id uuid PRIMARY KEY,
    release_id uuid NOT NULL REFERENCES releases ON DELETE CASCADE,
    title text NOT NULL,
    isrc optional_isrc NOT NULL,
    position integer NOT NULL CHECK (position > 0),
    UNIQUE (release_id, position)
);

-- Every check updates every row, so pages keep room for in-place updates.
CREATE TABLE listings (
    id uuid PRIMARY KEY,
    release_id uuid NOT NULL REFERENCES releases ON DELETE CASCADE,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    platform platform_code NOT NULL,
    state text NOT NULL CHECK (state IN ('live', 'missing', 'changed', 'unknown')),
    unknown_reason text NOT NULL,
    stale_at timestamptz,
    last_seen_at timestamptz,
    observed_at timestamptz,
    miss_count integer NOT NULL CHECK (miss_count >= 0),
    first_missed_at timestamptz,
    last_missed_at timestamptz,
    track_misses jsonb,
    is_blocked_in_market boolean NOT NULL,
    is_not_delivered boolean NOT NULL,
    is_awaiting_new_version boolean NOT NULL DEFAULT false,
    edition jsonb,
    baseline jsonb,
    UNIQUE (release_id, platform),
    CHECK (NOT is_not_delivered OR last_seen_at IS NULL)
) WITH (fillfactor = 70);
CREATE INDEX listings_artist_idx ON listings (artist_id, platform);

CREATE TABLE listing_events (
    id uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    type text NOT NULL,
    occurred_at timestamptz NOT NULL,
    changes jsonb,
    recordings jsonb
);
CREATE INDEX listing_events_listing_idx ON listing_events (listing_id, occurred_at DESC, id DESC);
