package storetest

import (
	"log/slog"
	"sync/atomic"
	"testing"

	"stillspin.app/server/internal/store"
)

// StatementCounter counts the SQL statements of one store.
type StatementCounter struct {
	count atomic.Int64
}

// OpenCountingStore is OpenStore with a counter of its statements.
func OpenCountingStore(t testing.TB, databaseURL string) (*store.Store, *StatementCounter) {
	t.Helper()
	counter := &StatementCounter{}
	return OpenLoggingStore(t, databaseURL, slog.NewTextHandler(counter, &slog.HandlerOptions{Level: slog.LevelDebug})), counter
}

// Write receives the store's debug log, which has one record per statement.
func (counter *StatementCounter) Write(record []byte) (int, error) {
	counter.count.Add(1)
	return len(record), nil
}

// CountStatements returns the number of statements executed while run runs.
func (counter *StatementCounter) CountStatements(run func()) int {
	countBefore := counter.count.Load()
	run()
	return int(counter.count.Load() - countBefore)
}
