package devdb

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
)

const lockRetryDelay = 5 * time.Millisecond

// DeleteAllRows empties every table except the migration history.
func (database *Database) DeleteAllRows(ctx context.Context) error {
	tableNames, err := database.listTableNames(ctx)
	if err != nil {
		return err
	}
	_, err = database.session.Exec(ctx, "TRUNCATE "+strings.Join(tableNames, ", "))
	return err
}

// TakeSnapshot copies every table, replacing the previous snapshot.
func (database *Database) TakeSnapshot(ctx context.Context) (err error) {
	if database.snapshotTableNames, err = database.listTableNames(ctx); err != nil {
		return err
	}
	copies := database.formatPerTable("CREATE TEMPORARY TABLE snapshot_%[1]s AS TABLE %[1]s", "; ")
	_, err = database.session.Exec(ctx, "DISCARD TEMPORARY; "+copies)
	return err
}

// RestoreSnapshot returns every table to the snapshot in one transaction.
func (database *Database) RestoreSnapshot(ctx context.Context) error {
	// DELETE is faster than TRUNCATE on small tables. Foreign keys are checked at the
	// end of a statement, so one statement can fill the tables in any order.
	deletions := database.formatPerTable("DELETE FROM %s", "; ")
	insertions := database.formatPerTable("restored_%[1]s AS (INSERT INTO %[1]s TABLE snapshot_%[1]s)", ", ")
	// Retrying instead of waiting for a lock rules out a deadlock with a worker's transaction.
	lock := "LOCK TABLE " + database.formatPerTable("%s", ", ") + " IN EXCLUSIVE MODE NOWAIT"
	for {
		_, err := database.session.Exec(ctx, lock+"; "+deletions+"; WITH "+insertions+" SELECT")
		if !hasErrorCode(err, lockNotAvailableCode) {
			return err
		}
		time.Sleep(lockRetryDelay)
	}
}

func (database *Database) formatPerTable(format, separator string) string {
	parts := lo.Map(database.snapshotTableNames, func(name string, _ int) string { return fmt.Sprintf(format, name) })
	return strings.Join(parts, separator)
}

func (database *Database) listTableNames(ctx context.Context) ([]string, error) {
	rows, _ := database.session.Query(ctx,
		"SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'goose_db_version'")
	return pgx.CollectRows(rows, pgx.RowTo[string])
}
