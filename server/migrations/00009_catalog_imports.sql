-- +goose Up
CREATE TABLE catalog_imports (
    id uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('looking_up', 'preview', 'saving', 'done', 'failed')),
    link jsonb,
    is_link_pending boolean NOT NULL,
    profile jsonb,
    is_profile_selected boolean NOT NULL,
    row_errors jsonb,
    problem text NOT NULL,
    due_at timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX catalog_imports_artist_idx ON catalog_imports (artist_id, id DESC);
CREATE INDEX catalog_imports_due_idx ON catalog_imports (due_at) WHERE state IN ('looking_up', 'saving');

CREATE TABLE import_items (
    id uuid PRIMARY KEY,
    import_id uuid NOT NULL REFERENCES catalog_imports ON DELETE CASCADE,
    row_number integer NOT NULL,
    upc text NOT NULL,
    title text NOT NULL,
    artist_name text NOT NULL,
    type text NOT NULL,
    original_date text NOT NULL,
    platform_date text NOT NULL,
    tracks jsonb,
    cover_url text NOT NULL,
    cover_key text NOT NULL,
    outcomes jsonb,
    warning text NOT NULL,
    is_pending boolean NOT NULL,
    is_selected boolean NOT NULL,
    result text NOT NULL
);
CREATE INDEX import_items_import_idx ON import_items (import_id, id);
CREATE UNIQUE INDEX import_items_upc_idx ON import_items (import_id, upc) WHERE upc <> '';
