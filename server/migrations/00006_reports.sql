-- +goose Up
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    alert_group_id uuid REFERENCES alert_groups ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('missing_release', 'copy', 'wrong_profile', 'wrong_details')),
    release_ids jsonb NOT NULL,
    platforms jsonb NOT NULL,
    step integer NOT NULL CHECK (step BETWEEN 1 AND 4),
    state text NOT NULL CHECK (state IN ('draft', 'ready', 'sent_by_user', 'closed')),
    facts jsonb NOT NULL,
    delivery_method text NOT NULL CHECK (delivery_method IN ('email', 'form')),
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    is_body_edited boolean NOT NULL,
    sent_at timestamptz,
    followed_up_at timestamptz,
    updated_at timestamptz NOT NULL,
    CHECK ((sent_at IS NULL) = (state IN ('draft', 'ready')))
);
CREATE INDEX reports_artist_idx ON reports (artist_id, updated_at DESC, id DESC);
CREATE INDEX reports_alert_group_idx ON reports (alert_group_id) WHERE alert_group_id IS NOT NULL;

-- Tombstones stop a replayed request from restoring a deleted draft.
CREATE TABLE deleted_reports (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    report_id uuid NOT NULL,
    PRIMARY KEY (account_id, report_id)
);
