-- +goose Up
CREATE DOMAIN check_state AS text CHECK (VALUE IN ('queued', 'running', 'done', 'failed'));

CREATE TABLE checks (
    id uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    release_id uuid REFERENCES releases ON DELETE CASCADE,
    requested_by text NOT NULL CHECK (requested_by IN ('schedule', 'user')),
    is_confirmation boolean NOT NULL,
    state check_state NOT NULL,
    started_at timestamptz NOT NULL,
    finished_at timestamptz,
    error text NOT NULL,
    CHECK ((finished_at IS NULL) = (state IN ('queued', 'running')))
);
CREATE UNIQUE INDEX checks_unfinished_release_idx ON checks (release_id) WHERE finished_at IS NULL;
CREATE INDEX checks_unfinished_artist_idx ON checks (artist_id) WHERE finished_at IS NULL;
CREATE INDEX checks_artist_idx ON checks (artist_id);
CREATE INDEX checks_finished_idx ON checks (finished_at);
CREATE INDEX checks_release_idx ON checks (release_id, started_at DESC) WHERE release_id IS NOT NULL;

CREATE TABLE check_platforms (
    check_id uuid NOT NULL REFERENCES checks ON DELETE CASCADE,
    platform platform_code NOT NULL,
    state check_state NOT NULL,
    found_count integer NOT NULL,
    absent_count integer NOT NULL,
    inconclusive_count integer NOT NULL,
    unknown_reason text NOT NULL,
    finished_at timestamptz,
    attempt_count integer NOT NULL,
    lease_expires_at timestamptz NOT NULL,
    PRIMARY KEY (check_id, platform),
    CHECK ((finished_at IS NULL) = (state IN ('queued', 'running')))
);
CREATE INDEX check_platforms_lease_idx ON check_platforms (lease_expires_at) WHERE finished_at IS NULL;
