package api

import (
	"context"
	"errors"
	"fmt"
	"time"

	"stillspin.app/server/internal/api/contract"
)

const readinessTimeout = 3 * time.Second

var errNotReady = errors.New("not ready")

func (s *server) GetHealth(context.Context, contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	return contract.GetHealth204Response{}, nil
}

func (s *server) GetReadiness(ctx context.Context, _ contract.GetReadinessRequestObject) (contract.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Store.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping PostgreSQL: %w", errNotReady, err)
	}
	if err := s.Redis.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("%w: ping Redis: %w", errNotReady, err)
	}
	return contract.GetReadiness204Response{}, nil
}
