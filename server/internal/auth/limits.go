package auth

import (
	"context"
	"net/netip"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	requestWindowDuration = 15 * time.Minute
	addressRequestLimit   = 10

	attemptLimit        = 5
	attemptLockDuration = 60 * time.Second

	failureWindowDuration = 24 * time.Hour
	dailyFailureLimit     = 20

	// ipv6PrefixBitCount is the size of the network that one subscriber controls.
	ipv6PrefixBitCount = 64
)

// Prefixes of rate limit keys.
const (
	clientRequestKeyPrefix  = "client_requests:"
	addressRequestKeyPrefix = "address_requests:"
	codeFailureKeyPrefix    = "code_failures:"
)

func (s *Service) limitClientRequests(ctx context.Context, clientIP string) error {
	return s.limitRequests(ctx, clientRequestKeyPrefix+getClientNetwork(clientIP), s.clientRequestLimit)
}

func (s *Service) limitAddressRequests(ctx context.Context, email string) error {
	return s.limitRequests(ctx, addressRequestKeyPrefix+email, addressRequestLimit)
}

func (s *Service) limitRequests(ctx context.Context, key string, limit int) error {
	window, err := s.store.RecordRateLimitHit(ctx, key, requestWindowDuration, s.now())
	if err != nil {
		return err
	}
	if window.HitCount > limit {
		return &TooManyRequestsError{NextAllowedAt: window.ExpiresAt}
	}
	return nil
}

func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixBitCount).Masked().String()
}

// limitAttempts refuses an attempt while either failure limit is reached. The
// caller holds the code's row lock, here and in recordFailure.
func (s *Service) limitAttempts(ctx context.Context, tx *store.Store, code model.SignInCode) error {
	failures, err := tx.GetRateLimitWindow(ctx, codeFailureKeyPrefix+code.Email, s.now())
	if err != nil {
		return err
	}
	if failures.HitCount >= dailyFailureLimit {
		return &TooManyAttemptsError{NextAllowedAt: failures.ExpiresAt}
	}
	if code.LockedUntil != nil && s.now().Before(*code.LockedUntil) {
		return &TooManyAttemptsError{NextAllowedAt: *code.LockedUntil}
	}
	return nil
}

func (s *Service) recordFailure(ctx context.Context, tx *store.Store, code model.SignInCode) (*WrongCodeError, error) {
	failures, err := tx.RecordRateLimitHit(ctx, codeFailureKeyPrefix+code.Email, failureWindowDuration, s.now())
	if err != nil {
		return nil, err
	}
	code.FailureCount++
	wrongCode := &WrongCodeError{RemainingAttemptCount: min(attemptLimit-code.FailureCount, dailyFailureLimit-failures.HitCount)}
	if code.FailureCount == attemptLimit {
		code.FailureCount = 0
		code.LockedUntil = new(s.now().Add(attemptLockDuration))
		wrongCode.NextAllowedAt = code.LockedUntil
	}
	if failures.HitCount == dailyFailureLimit {
		wrongCode.NextAllowedAt = &failures.ExpiresAt
	}
	return wrongCode, tx.UpdateSignInFailures(ctx, code)
}
