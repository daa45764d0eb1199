-- +goose Up
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    plan_name text NOT NULL,
    plan_status text NOT NULL CHECK (plan_status IN ('trial', 'active', 'past_due', 'canceled', 'none')),
    trial_ends_at timestamptz,
    deletion_requested_at timestamptz,
    email_alerts boolean NOT NULL,
    push_on boolean NOT NULL,
    theme text NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    current_artist_id uuid,
    created_at timestamptz NOT NULL,
    CHECK (plan_status <> 'trial' OR trial_ends_at IS NOT NULL)
);
CREATE INDEX accounts_deletion_idx ON accounts (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
CREATE INDEX accounts_current_artist_idx ON accounts (current_artist_id);
