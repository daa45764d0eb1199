-- +goose Up
-- These summarize the artist's releases, so that the workspace reads none.
ALTER TABLE artists
    ADD COLUMN release_count integer NOT NULL DEFAULT 0,
    ADD COLUMN cover_key text NOT NULL DEFAULT '';

UPDATE artists SET
    release_count = (SELECT count(*) FROM releases WHERE artist_id = artists.id),
    cover_key = coalesce((
        SELECT cover_key FROM releases WHERE artist_id = artists.id AND cover_key <> ''
        ORDER BY original_date DESC, id DESC LIMIT 1
    ), '');
