package devdb

import (
	"context"

	"github.com/jackc/pgx/v5"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakestorage"
)

type storedCover struct {
	Key string
	fakestorage.Object
}

// IsSeeded reports whether seeding reached its last step, which is SavePlatforms.
func (database *Database) IsSeeded(ctx context.Context) (isSeeded bool, err error) {
	err = database.pool.QueryRow(ctx, "SELECT EXISTS (TABLE dev_platforms)").Scan(&isSeeded)
	return isSeeded, err
}

// SavePlatforms stores the fake platforms' catalogs.
func (database *Database) SavePlatforms(ctx context.Context, platforms *fakeplatform.Platforms) error {
	catalogs, err := platforms.Export()
	if err != nil {
		return err
	}
	_, err = database.pool.Exec(ctx,
		"INSERT INTO dev_platforms (catalogs) VALUES ($1) ON CONFLICT (id) DO UPDATE SET catalogs = excluded.catalogs", catalogs)
	return err
}

// LoadPlatforms replaces the fake platforms' catalogs with the stored ones, and ends their faults.
func (database *Database) LoadPlatforms(ctx context.Context, platforms *fakeplatform.Platforms) error {
	var catalogs []byte
	if err := database.pool.QueryRow(ctx, "SELECT catalogs FROM dev_platforms").Scan(&catalogs); err != nil {
		return err
	}
	return platforms.Import(catalogs)
}

// SaveCover stores an uploaded cover. It is the S3 fake's upload hook.
func (database *Database) SaveCover(key string, object fakestorage.Object) error {
	_, err := database.pool.Exec(context.Background(), "INSERT INTO dev_covers VALUES ($1, $2, $3)", key, object.Metadata, object.Content)
	return err
}

// LoadCovers puts the cover of every stored release into storage.
func (database *Database) LoadCovers(ctx context.Context, storage *fakestorage.Storage) error {
	rows, _ := database.pool.Query(ctx, "SELECT * FROM dev_covers WHERE key IN (SELECT cover_key FROM releases)")
	covers, err := pgx.CollectRows(rows, pgx.RowToStructByName[storedCover])
	for _, cover := range covers {
		storage.PutObject(cover.Key, cover.Object)
	}
	return err
}
