package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/reports"
)

var internalErrorBody = contract.ErrorBody{Code: contract.ErrorCodeInternalError, Message: "internal error"}

var sentinelErrors = []struct {
	err    error
	status int
	code   contract.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, contract.ErrorCodeInvalidRequest},
	{auth.ErrCodeExpired, http.StatusBadRequest, contract.ErrorCodeCodeExpired},
	{auth.ErrPasskeyRejected, http.StatusBadRequest, contract.ErrorCodePasskeyRejected},
	{auth.ErrUnauthorized, http.StatusUnauthorized, contract.ErrorCodeUnauthorized},
	{auth.ErrDeletionPending, http.StatusForbidden, contract.ErrorCodeDeletionPending},
	{model.ErrReadOnly, http.StatusForbidden, contract.ErrorCodeReadOnly},
	{auth.ErrAccountNotFound, http.StatusNotFound, contract.ErrorCodeAccountNotFound},
	{model.ErrNotFound, http.StatusNotFound, contract.ErrorCodeNotFound},
	{moves.ErrMoveActive, http.StatusConflict, contract.ErrorCodeMoveActive},
	{model.ErrInvalidState, http.StatusConflict, contract.ErrorCodeInvalidState},
	{reports.ErrDeleted, http.StatusGone, contract.ErrorCodeReportDeleted},
	{errRequestTooLarge, http.StatusRequestEntityTooLarge, contract.ErrorCodeRequestTooLarge},
	{reports.ErrIncomplete, http.StatusUnprocessableEntity, contract.ErrorCodeReportIncomplete},
	{auth.ErrMailUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeMailUnavailable},
	{errNotReady, http.StatusServiceUnavailable, contract.ErrorCodeUnavailable},
}

// abortWithError responds with the status and code of err. The cause of a 5xx goes
// to the log only.
func (s *server) abortWithError(c *gin.Context, err error) {
	status, body := classifyError(err)
	body.Message = err.Error()
	if status >= http.StatusInternalServerError {
		body.Message = http.StatusText(status)
		_ = c.Error(err)
	}
	if status == http.StatusTooManyRequests {
		delaySeconds := int(math.Ceil(body.NextAllowedAt.Sub(s.Now()).Seconds()))
		c.Header("Retry-After", strconv.Itoa(max(delaySeconds, 1)))
	}
	c.AbortWithStatusJSON(status, body)
}

func abortInvalidRequest(c *gin.Context, err error) {
	c.AbortWithStatusJSON(http.StatusBadRequest, contract.ErrorBody{Code: contract.ErrorCodeInvalidRequest, Message: err.Error()})
}

func classifyError(err error) (int, contract.ErrorBody) {
	for _, sentinel := range sentinelErrors {
		if errors.Is(err, sentinel.err) {
			return sentinel.status, contract.ErrorBody{Code: sentinel.code}
		}
	}
	if _, ok := errors.AsType[*model.ValidationError](err); ok {
		return http.StatusBadRequest, contract.ErrorBody{Code: contract.ErrorCodeInvalidRequest}
	}
	if wrongCode, ok := errors.AsType[*auth.WrongCodeError](err); ok {
		return http.StatusBadRequest, contract.ErrorBody{
			Code:                  contract.ErrorCodeWrongCode,
			RemainingAttemptCount: &wrongCode.RemainingAttemptCount,
			NextAllowedAt:         wrongCode.NextAllowedAt,
		}
	}
	if running, ok := errors.AsType[*check.RunningError](err); ok {
		return http.StatusConflict, contract.ErrorBody{Code: contract.ErrorCodeCheckRunning, Check: new(convertCheck(running.Check))}
	}
	if limit, ok := errors.AsType[*check.CooldownError](err); ok {
		return http.StatusTooManyRequests, contract.ErrorBody{Code: contract.ErrorCodeCheckedRecently, NextAllowedAt: &limit.NextAllowedAt}
	}
	if limit, ok := errors.AsType[*auth.TooManyAttemptsError](err); ok {
		return http.StatusTooManyRequests, contract.ErrorBody{Code: contract.ErrorCodeTooManyAttempts, NextAllowedAt: &limit.NextAllowedAt}
	}
	if limit, ok := errors.AsType[*auth.TooManyRequestsError](err); ok {
		return http.StatusTooManyRequests, contract.ErrorBody{Code: contract.ErrorCodeTooManyRequests, NextAllowedAt: &limit.NextAllowedAt}
	}
	return http.StatusInternalServerError, internalErrorBody
}
