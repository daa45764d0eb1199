package youtube

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

// errNoUploads means that a channel's Art Tracks cannot be listed, which says nothing about them.
var errNoUploads = transport.NewError(model.ReasonUnverifiable, "no uploads playlist with the artist's Art Tracks")

func classifyResponse(response transport.Response) error {
	var body errorResponse
	if json.Unmarshal(response.Body, &body) != nil || body.Error == nil {
		return nil
	}
	details := slices.Concat(body.Error.Errors, body.Error.Details)
	reasons := lo.Map(details, func(detail errorDetail, _ int) string { return detail.Reason })
	// An exhausted search quota has the status and the reason of a short rate limit.
	isDailyLimit := strings.Contains(body.Error.Message, "per day") ||
		slices.ContainsFunc(details, func(detail errorDetail) bool { return strings.Contains(detail.Metadata.QuotaLimit, "PerDay") })

	switch {
	case isDailyLimit || lo.Some(reasons, []string{"quotaExceeded", "dailyLimitExceeded"}):
		return transport.NewError(model.ReasonQuotaExhausted, "HTTP %d: daily quota exceeded", response.StatusCode)
	case response.StatusCode == http.StatusForbidden && lo.Some(reasons, []string{"rateLimitExceeded", "userRateLimitExceeded"}):
		return transport.NewError(model.ReasonRateLimited, "HTTP 403: rate limit exceeded")
	case lo.Some(reasons, []string{"keyInvalid", "API_KEY_INVALID"}):
		return transport.NewError(model.ReasonCredentialsRejected, "HTTP %d: API key is invalid", response.StatusCode)
	case response.StatusCode == http.StatusOK:
		return transport.NewError(model.ReasonInvalidResponse, "error object inside HTTP 200")
	default:
		return nil
	}
}
