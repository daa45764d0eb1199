package soundcloud

import (
	"encoding/json"
	"net/http"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

const timestampLayout = "2006/01/02 15:04:05 -0700"

// classifyResponse reads the end of a rate limit from the body, where Retry-After can be absent.
func classifyResponse(response transport.Response) error {
	var body rateLimitResponse
	if response.StatusCode != http.StatusTooManyRequests || json.Unmarshal(response.Body, &body) != nil || len(body.Errors) == 0 {
		return nil
	}
	resetTime, err := time.Parse(timestampLayout, body.Errors[0].Meta.ResetTime)
	if err != nil || time.Now().After(resetTime) {
		return nil
	}
	return &transport.Error{Reason: model.ReasonRateLimited, Detail: "HTTP 429", RetryAfter: time.Until(resetTime)}
}
