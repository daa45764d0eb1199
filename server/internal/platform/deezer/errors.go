package deezer

import (
	"encoding/json"
	"fmt"
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

const (
	codeQuotaExceeded    = 4
	codePermissionDenied = 200
	codeInvalidToken     = 300
	codeServiceBusy      = 700
	codeNoData           = 800
	codeAccountRejected  = 901
)

// classifyResponse reads the error object, which Deezer sends with HTTP 200. Only
// codeNoData means "not found"; an HTTP 404 without it does not.
func classifyResponse(response transport.Response) error {
	var body errorResponse
	if err := json.Unmarshal(response.Body, &body); err == nil && body.Error != nil {
		return classifyCode(body.Error.Code)
	}
	if response.StatusCode == http.StatusNotFound {
		return transport.NewError(model.ReasonInvalidResponse, "HTTP 404 without error code %d", codeNoData)
	}
	return nil
}

func classifyCode(code int) error {
	detail := fmt.Sprintf("error code %d", code)
	switch code {
	case codeNoData:
		return platform.ErrNotFound
	case codeQuotaExceeded:
		return &transport.Error{Reason: model.ReasonRateLimited, Detail: detail, IsRetryable: true}
	case codeServiceBusy:
		return &transport.Error{Reason: model.ReasonUnavailable, Detail: detail, IsRetryable: true}
	case codePermissionDenied, codeInvalidToken, codeAccountRejected:
		return &transport.Error{Reason: model.ReasonCredentialsRejected, Detail: detail}
	default:
		return &transport.Error{Reason: model.ReasonInvalidResponse, Detail: detail}
	}
}
