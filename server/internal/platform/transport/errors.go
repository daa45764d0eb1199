package transport

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"time"

	"stillspin.app/server/internal/model"
)

var queryStringPattern = regexp.MustCompile(`\?[^"]*`)

// Error is a failure that makes a lookup inconclusive.
type Error struct {
	Reason model.UnknownReason
	// Detail is stored and logged. It must not quote a response body or a query
	// string, either of which can contain a credential.
	Detail      string
	IsRetryable bool
	// IsTokenRejected requests one more attempt with a new access token.
	IsTokenRejected bool
	// RetryAfter pauses the platform for all workers once the retries are used up.
	RetryAfter time.Duration
	// isLocal marks a request that this package refused to send, which starts no pause.
	isLocal bool
}

func (err *Error) Error() string {
	return err.Detail
}

// NewError returns an Error that is not retried.
func NewError(reason model.UnknownReason, format string, args ...any) error {
	return &Error{Reason: reason, Detail: fmt.Sprintf(format, args...)}
}

// NewShapeError reports a response that is valid JSON but lacks an expected member.
func NewShapeError(expectedMember string) error {
	return NewError(model.ReasonInvalidResponse, "response lacks %s", expectedMember)
}

// asError returns the Error in err's chain, or the zero value.
func asError(err error) Error {
	if transportError, ok := errors.AsType[*Error](err); ok {
		return *transportError
	}
	return Error{}
}

// convertNetworkError removes URLs and query strings, because net/http quotes them with their API key.
func convertNetworkError(err error) error {
	if transportError, ok := errors.AsType[*Error](err); ok {
		return transportError
	}
	reason := model.ReasonUnavailable
	if networkError, ok := errors.AsType[net.Error](err); ok && networkError.Timeout() {
		reason = model.ReasonTimeout
	}
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	return &Error{Reason: reason, Detail: queryStringPattern.ReplaceAllString(err.Error(), ""), IsRetryable: true}
}
