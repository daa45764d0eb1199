-- +goose Up
CREATE TABLE moves (
    id uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    release_id uuid NOT NULL REFERENCES releases ON DELETE CASCADE,
    reason text NOT NULL CHECK (reason IN ('distributor_switch', 'reupload')),
    old_distributor_id text,
    new_distributor_id text NOT NULL,
    expected_date release_date NOT NULL,
    state text NOT NULL CHECK (state IN ('watching', 'partly_matched', 'matched', 'mismatch', 'canceled', 'done')),
    kit jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    ended_at timestamptz,
    CHECK ((ended_at IS NOT NULL) = (state IN ('canceled', 'done')))
);
CREATE UNIQUE INDEX moves_active_release_idx ON moves (release_id) WHERE ended_at IS NULL;
CREATE INDEX moves_release_idx ON moves (release_id);
CREATE INDEX moves_artist_idx ON moves (artist_id, created_at DESC, id DESC);

CREATE TABLE move_platforms (
    move_id uuid NOT NULL REFERENCES moves ON DELETE CASCADE,
    platform platform_code NOT NULL,
    state text NOT NULL CHECK (state IN ('waiting', 'found', 'matched', 'mismatch')),
    old_edition_ids jsonb,
    old_date text NOT NULL,
    is_old_version_live boolean NOT NULL,
    has_overlapped boolean NOT NULL,
    new_edition jsonb,
    differences jsonb,
    has_isrc_warning boolean NOT NULL,
    is_date_unverifiable boolean NOT NULL,
    is_confirmed_by_user boolean NOT NULL,
    unverified_reason text NOT NULL,
    found_at timestamptz,
    PRIMARY KEY (move_id, platform)
);
