package store

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowStatementThreshold = time.Second

// statementLogger logs slow statements, and all statements at debug level.
type statementLogger struct {
	logger.Interface
	log *slog.Logger
}

func newStatementLogger(log *slog.Logger) statementLogger {
	return statementLogger{Interface: logger.NewSlogLogger(log, logger.Config{LogLevel: logger.Warn}), log: log}
}

// Trace replaces GORM's, which formats every statement, logged or not. It leaves a
// statement's error to its caller, which knows whether a cancellation or a duplicate is expected.
func (l statementLogger) Trace(ctx context.Context, startTime time.Time, getStatement func() (string, int64), _ error) {
	duration, level := time.Since(startTime), slog.LevelDebug
	if duration > slowStatementThreshold {
		level = slog.LevelWarn
	}
	if l.log.Enabled(ctx, level) {
		statement, rowCount := getStatement()
		l.log.Log(ctx, level, "SQL executed", "sql", statement, "rowCount", rowCount, "duration", duration)
	}
}

// ParamsFilter keeps bound values, such as addresses and report bodies, out of the log.
func (statementLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
