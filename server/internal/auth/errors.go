package auth

import (
	"errors"
	"fmt"
	"time"

	"stillspin.app/server/internal/model"
)

// Reasons for refusing a sign-in or a token.
var (
	ErrUnauthorized    = errors.New("token is missing, expired or revoked")
	ErrAccountNotFound = errors.New("no account has this email address")
	ErrDeletionPending = errors.New("account is pending deletion")
	ErrCodeExpired     = errors.New("code is expired or already used")
	ErrMailUnavailable = errors.New("sign-in code could not be sent")
	ErrPasskeyRejected = errors.New("passkey rejected")
)

// WrongCodeError means that a code did not match and the attempt was counted.
type WrongCodeError struct {
	RemainingAttemptCount int
	// NextAllowedAt is set when no attempt remains.
	NextAllowedAt *time.Time
}

func (err *WrongCodeError) Error() string {
	return fmt.Sprintf("code does not match, %d attempts remain", err.RemainingAttemptCount)
}

// TooManyAttemptsError means that a code was not compared, because too many were wrong.
type TooManyAttemptsError struct {
	NextAllowedAt time.Time
}

func (err *TooManyAttemptsError) Error() string {
	return "too many wrong codes, next attempt allowed at " + err.NextAllowedAt.Format(time.RFC3339)
}

// TooManyRequestsError means that an email or IP address started too many sign-ins.
type TooManyRequestsError struct {
	NextAllowedAt time.Time
}

func (err *TooManyRequestsError) Error() string {
	return "too many sign-in requests, next request allowed at " + err.NextAllowedAt.Format(time.RFC3339)
}

// replaceNotFound returns replacement for a missing row. Any other error is kept,
// so that a database failure never signs a user out.
func replaceNotFound(err, replacement error) error {
	if errors.Is(err, model.ErrNotFound) {
		return replacement
	}
	return err
}
