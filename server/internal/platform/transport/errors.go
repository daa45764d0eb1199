package transport

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// MaxPageCount bounds every paging loop, so that a repeating link cannot hold a worker.
const MaxPageCount = 200

// ErrTooManyPages means that a list had not ended after MaxPageCount pages.
var ErrTooManyPages = NewError(model.ReasonInvalidResponse, "list has more than %d pages", MaxPageCount)

// ErrNamesRequired means that a query has only a UPC, which the platform cannot search for.
var ErrNamesRequired = NewError(model.ReasonUnverifiable, "lookup needs the artist's name and the release's title")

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

// NewMissingProfileError reports that one of the artist's profile IDs is unknown to the platform.
func NewMissingProfileError(profileID string) error {
	return NewError(model.ReasonProfileRequired, "profile %s does not exist", profileID)
}

// ToFailure converts any adapter error to a Failure. It returns nil for nil.
func ToFailure(err error) *model.Failure {
	if err == nil {
		return nil
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return &model.Failure{Reason: model.ReasonTimeout, Detail: err.Error()}
	}
	return &model.Failure{Reason: cmp.Or(asError(err).Reason, model.ReasonUnavailable), Detail: err.Error()}
}

// NewInconclusiveLookup returns the result of a lookup that failed with err.
func NewInconclusiveLookup(err error) model.Lookup {
	return model.Lookup{Outcome: model.OutcomeInconclusive, Failure: ToFailure(err)}
}

// NewFailedObservation returns the result of a request that failed as a whole with err.
func NewFailedObservation(request platform.Request, err error) model.Observation {
	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range request.Releases {
		observation.Lookups[query.ReleaseID] = NewInconclusiveLookup(err)
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = &model.ProfileScan{Failure: ToFailure(err)}
	}
	return observation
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
