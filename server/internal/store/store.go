// Package store reads and writes PostgreSQL through GORM, with a file per
// resource. A method that serves a user's request takes the account ID and
// returns model.ErrNotFound for another account's rows.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"stillspin.app/server/internal/model"
)

const (
	// insertBatchSize keeps the widest table below PostgreSQL's 65,535 parameters per statement.
	insertBatchSize       = 1000
	connectionMaxIdleTime = 5 * time.Minute
)

// ErrDuplicate means that a write violated a unique constraint.
var ErrDuplicate = gorm.ErrDuplicatedKey

// Store is a connection pool or, inside RunInTransaction, one transaction.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to PostgreSQL and verifies the connection. A log at debug level
// receives every statement, without its parameters.
func Open(databaseURL string, maxConnectionCount int, log *slog.Logger) (*Store, error) {
	dialector := postgres.New(postgres.Config{
		DSN:          databaseURL,
		OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(scanTimesInUTC)},
	})
	db, err := gorm.Open(dialector, &gorm.Config{
		TranslateError:  true,
		CreateBatchSize: insertBatchSize,
		NowFunc:         func() time.Time { return time.Now().UTC() },
		// The caller reports a connection failure in one line.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	db.Logger = newStatementLogger(log)

	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)
	return &Store{db: db, pool: pool}, nil
}

// scanTimesInUTC keeps the server's time zone out of responses.
func scanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close closes the pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping verifies that PostgreSQL is reachable.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// RunInTransaction commits what run does through tx, or rolls it back when run fails.
func (s *Store) RunInTransaction(ctx context.Context, run func(tx *Store) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return run(&Store{db: tx, pool: s.pool})
	})
}

// wrapError prefixes err with the operation and converts a missing row to
// model.ErrNotFound. It returns nil for a nil err.
func wrapError(err error, operationFormat string, args ...any) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = model.ErrNotFound
	}
	return fmt.Errorf("%s: %w", fmt.Sprintf(operationFormat, args...), err)
}

// requireAffectedRow returns the error of an update or delete, or
// model.ErrNotFound when it matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}

// ownedByAccount limits a table with an artist_id column to one account's rows.
func ownedByAccount(accountID string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("artist_id IN (SELECT id FROM artists WHERE account_id = ?)", accountID)
	}
}

// formatIDArray returns UUIDs as one array parameter for "= ANY(?)". GORM expands
// a slice to a parameter per element, and a statement takes at most 65,535.
func formatIDArray(ids []string) string {
	return "{" + strings.Join(ids, ",") + "}"
}
