-- +goose Up
CREATE TYPE alert_severity AS ENUM ('low', 'medium', 'high');
CREATE DOMAIN alert_type AS text CHECK (VALUE IN ('takedown', 'wrong_credit', 'detail_change', 'move_mismatch'));
CREATE DOMAIN alert_state AS text CHECK (VALUE IN ('open', 'resolved', 'dismissed'));

-- The columns from state on summarize the group's alerts, so that a list reads one index.
CREATE TABLE alert_groups (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    cause_key text NOT NULL,
    type alert_type NOT NULL,
    kind text NOT NULL,
    likely_cause text NOT NULL,
    state alert_state NOT NULL DEFAULT 'open',
    severity alert_severity NOT NULL DEFAULT 'low',
    alert_count integer NOT NULL DEFAULT 0,
    release_count integer NOT NULL DEFAULT 0,
    platforms jsonb NOT NULL DEFAULT '[]',
    detected_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    first_alert_id uuid
);
CREATE INDEX alert_groups_account_idx ON alert_groups (account_id, (read_at IS NULL), detected_at, id);
CREATE INDEX alert_groups_artist_idx ON alert_groups (artist_id, (read_at IS NULL), detected_at, id);
CREATE INDEX alert_groups_cause_idx ON alert_groups (artist_id, cause_key);
-- Without these, a filter that matches few groups reads all of the account's.
CREATE INDEX alert_groups_type_idx ON alert_groups (account_id, type, (read_at IS NULL), detected_at, id);
CREATE INDEX alert_groups_state_idx ON alert_groups (account_id, state, (read_at IS NULL), detected_at, id);

CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES alert_groups ON DELETE CASCADE,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    release_id uuid REFERENCES releases ON DELETE CASCADE,
    move_id uuid REFERENCES moves ON DELETE CASCADE,
    type alert_type NOT NULL,
    kind text NOT NULL,
    platform platform_code NOT NULL,
    subject text NOT NULL,
    severity alert_severity NOT NULL,
    state alert_state NOT NULL,
    is_current boolean NOT NULL,
    evidence jsonb NOT NULL,
    detected_at timestamptz NOT NULL,
    read_at timestamptz,
    closed_at timestamptz,
    cause_ended_at timestamptz,
    -- No foreign keys: checks are pruned, alerts are kept.
    raised_by_check_id uuid,
    ended_by_check_id uuid,
    CHECK (state <> 'open' OR is_current),
    CHECK ((state = 'open') = (closed_at IS NULL))
);
CREATE UNIQUE INDEX alerts_problem_idx ON alerts (artist_id, platform, type, subject) WHERE is_current;
CREATE INDEX alerts_artist_idx ON alerts (artist_id, (read_at IS NULL), detected_at, id);
CREATE INDEX alerts_group_idx ON alerts (group_id);
CREATE INDEX alerts_release_idx ON alerts (release_id) WHERE release_id IS NOT NULL;
CREATE INDEX alerts_move_idx ON alerts (move_id) WHERE move_id IS NOT NULL;

CREATE TABLE claimed_recordings (
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    isrc optional_isrc NOT NULL,
    title text NOT NULL,
    claim text NOT NULL CHECK (claim IN ('mine', 'featured')),
    PRIMARY KEY (artist_id, isrc, title)
);
