-- +goose Up
CREATE TABLE outbox_entries (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('check_email', 'check_push', 'deletion_email')),
    artist_id uuid REFERENCES artists ON DELETE CASCADE,
    -- No foreign key: checks are pruned.
    check_id uuid,
    launched_release_ids jsonb,
    failure_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (check_id, kind),
    CHECK (kind = 'deletion_email' OR (artist_id IS NOT NULL AND check_id IS NOT NULL))
);
CREATE INDEX outbox_entries_due_idx ON outbox_entries (kind, next_attempt_at);
CREATE INDEX outbox_entries_account_idx ON outbox_entries (account_id);

CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token text NOT NULL,
    registered_at timestamptz NOT NULL
);
CREATE INDEX devices_account_idx ON devices (account_id);

CREATE TABLE push_messages (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    alert_group_id uuid REFERENCES alert_groups ON DELETE CASCADE,
    release_id uuid REFERENCES releases ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (alert_group_id, session_id)
);
CREATE INDEX push_messages_session_idx ON push_messages (session_id, id);
CREATE INDEX push_messages_release_idx ON push_messages (release_id) WHERE release_id IS NOT NULL;
