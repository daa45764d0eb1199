package store

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// statementLogger logs slow statements, and all statements at debug level.
type statementLogger struct {
	logger.Interface
}

func newStatementLogger(log *slog.Logger) statementLogger {
	return statementLogger{logger.NewSlogLogger(log, logger.Config{LogLevel: getLogLevel(log), SlowThreshold: slowQueryThreshold})}
}

func getLogLevel(log *slog.Logger) logger.LogLevel {
	if log.Enabled(context.Background(), slog.LevelDebug) {
		return logger.Info
	}
	return logger.Warn
}

// Trace leaves a statement's error to its caller, which knows whether a cancellation or a duplicate is expected.
func (log statementLogger) Trace(ctx context.Context, startTime time.Time, getStatement func() (string, int64), _ error) {
	log.Interface.Trace(ctx, startTime, getStatement, nil)
}

// ParamsFilter keeps bound values, such as addresses and report bodies, out of the log.
func (statementLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
