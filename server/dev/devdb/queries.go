package devdb

import (
	"context"

	"github.com/jackc/pgx/v5"

	"stillspin.app/server/internal/model"
)

// Release is a release of any account, as the dev console lists it.
type Release struct {
	Email            string    `json:"email"`
	ArtistID         string    `json:"artistId"`
	ArtistName       string    `json:"artistName"`
	ID               string    `json:"id"`
	UPC              model.UPC `json:"upc"`
	Title            string    `json:"title"`
	IsAwaitingLaunch bool      `json:"isAwaitingLaunch"`
}

// ListReleases returns every account's releases, by artist and newest first.
func (database *Database) ListReleases(ctx context.Context) ([]Release, error) {
	rows, _ := database.pool.Query(ctx, `
		SELECT email, artist_id, artists.name, releases.id, upc, title, is_awaiting_launch
		FROM releases
		JOIN artists ON artists.id = artist_id
		JOIN accounts ON accounts.id = account_id
		ORDER BY email, artists.name, original_date DESC`)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Release])
}

// SetUpcomingReleaseDate returns model.ErrNotFound when no release with upc awaits its launch.
func (database *Database) SetUpcomingReleaseDate(ctx context.Context, upc model.UPC, date model.ReleaseDate) error {
	result, err := database.pool.Exec(ctx, "UPDATE releases SET original_date = $1 WHERE upc = $2 AND is_awaiting_launch", date, upc)
	if err == nil && result.RowsAffected() == 0 {
		return model.ErrNotFound
	}
	return err
}

// DeleteOutboxEntries discards the notifications that have not been delivered.
func (database *Database) DeleteOutboxEntries(ctx context.Context) error {
	_, err := database.pool.Exec(ctx, "DELETE FROM outbox_entries")
	return err
}

// WaitForDelivery returns when no worker holds a lock on the check's notifications.
func (database *Database) WaitForDelivery(ctx context.Context, checkID string) error {
	_, err := database.pool.Exec(ctx, "SELECT FROM outbox_entries WHERE check_id = $1 FOR SHARE", checkID)
	return err
}

// ListSignedInAccountIDs returns the accounts that have a session.
func (database *Database) ListSignedInAccountIDs(ctx context.Context) ([]string, error) {
	rows, _ := database.pool.Query(ctx, "SELECT DISTINCT account_id FROM sessions")
	return pgx.CollectRows(rows, pgx.RowTo[string])
}
