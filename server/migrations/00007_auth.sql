-- +goose Up
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- A website session that a web link opened ends with the app session that created the link.
    parent_session_id uuid REFERENCES sessions ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_idx ON sessions (account_id);
CREATE INDEX sessions_parent_idx ON sessions (parent_session_id) WHERE parent_session_id IS NOT NULL;

-- Keyed by address, because a sign-up has no account until its code is verified.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL CHECK (failure_count >= 0),
    locked_until timestamptz
);

CREATE TABLE rate_limit_windows (
    key text PRIMARY KEY,
    hit_count integer NOT NULL CHECK (hit_count > 0),
    expires_at timestamptz NOT NULL
);

CREATE TABLE web_links (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX web_links_session_idx ON web_links (session_id);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name text NOT NULL CHECK (name <> ''),
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX passkeys_account_idx ON passkeys (account_id);

CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY,
    session_data jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
