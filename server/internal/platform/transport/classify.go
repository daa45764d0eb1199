package transport

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

func (client *Client) classifyResponse(response Response) error {
	if client.api.Classify != nil {
		if err := client.api.Classify(response); err != nil {
			return err
		}
	}
	return classifyStatus(response)
}

func classifyStatus(response Response) error {
	status := response.StatusCode
	detail := fmt.Sprintf("HTTP %d", status)
	switch {
	case status == http.StatusOK:
		return nil
	case status == http.StatusNotFound && json.Valid(response.Body):
		// A 404 without JSON can come from a proxy, which knows nothing about the catalog.
		return platform.ErrNotFound
	case status == http.StatusUnauthorized:
		return &Error{Reason: model.ReasonCredentialsRejected, Detail: detail, IsTokenRejected: true}
	case status == http.StatusForbidden:
		return &Error{Reason: model.ReasonCredentialsRejected, Detail: detail}
	case status == http.StatusTooManyRequests:
		return &Error{Reason: model.ReasonRateLimited, Detail: detail, RetryAfter: parseRetryAfter(response.Header)}
	case status >= http.StatusInternalServerError:
		retryAfter := parseRetryAfter(response.Header)
		return &Error{Reason: model.ReasonUnavailable, Detail: detail, IsRetryable: retryAfter == 0, RetryAfter: retryAfter}
	default:
		return &Error{Reason: model.ReasonInvalidResponse, Detail: detail}
	}
}

// parseRetryAfter reads seconds or an HTTP date, and returns 0 for anything else.
func parseRetryAfter(header http.Header) time.Duration {
	value := header.Get("Retry-After")
	if seconds, err := strconv.ParseInt(value, 10, 32); err == nil {
		return max(0, time.Duration(seconds)*time.Second)
	}
	if date, err := http.ParseTime(value); err == nil {
		return max(0, time.Until(date))
	}
	return 0
}
