package auth_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/store/storetest"
)

func TestVerifyCode_CountsDownRemainingAttempts(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)

	actual := lo.Times(5, func(int) error { return f.verifyCode(wrongCode) })

	assert.Equal(t, []error{
		&auth.WrongCodeError{RemainingAttemptCount: 4},
		&auth.WrongCodeError{RemainingAttemptCount: 3},
		&auth.WrongCodeError{RemainingAttemptCount: 2},
		&auth.WrongCodeError{RemainingAttemptCount: 1},
		&auth.WrongCodeError{RemainingAttemptCount: 0, NextAllowedAt: new(startTime.Add(60 * time.Second))},
	}, actual)
}

func TestVerifyCode_RefusesRightCodeDuringLock(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(5)

	f.advanceClock(59 * time.Second)

	assert.ErrorAs(t, f.verifyCode(code), new(*auth.TooManyAttemptsError))
}

func TestVerifyCode_AcceptsRightCodeAfterLock(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(5)

	f.advanceClock(60 * time.Second)

	assert.NoError(t, f.verifyCode(code))
}

func TestVerifyCode_ResendKeepsLock(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(5)

	code := f.requestCode(auth.FlowApp, email)

	assert.ErrorAs(t, f.verifyCode(code), new(*auth.TooManyAttemptsError))
}

func TestVerifyCode_ResendKeepsFailureCount(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(3)

	f.requestCode(auth.FlowApp, email)

	assert.Equal(t, &auth.WrongCodeError{RemainingAttemptCount: 1}, f.verifyCode(wrongCode))
}

func TestVerifyCode_AllowsFiveMoreAttemptsAfterLock(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(5)

	f.advanceClock(60 * time.Second)

	assert.Equal(t, &auth.WrongCodeError{RemainingAttemptCount: 4}, f.verifyCode(wrongCode))
}

func TestVerifyCode_TwentiethFailureReportsDailyLimit(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.enterWrongCodes(1)
	storetest.ExecuteSQL(t, f.databaseURL, "UPDATE rate_limit_windows SET hit_count = 19 WHERE key LIKE 'code_failures:%'")

	err := f.verifyCode(wrongCode)

	assert.Equal(t, &auth.WrongCodeError{RemainingAttemptCount: 0, NextAllowedAt: new(startTime.Add(day))}, err)
}

func (f *fixture) exhaustDailyFailures() {
	for range 4 {
		f.requestCode(auth.FlowApp, email)
		f.enterWrongCodes(5)
		f.advanceClock(time.Hour)
		require.NoError(f.t, f.service.PruneExpired(f.t.Context()))
	}
}

func TestVerifyCode_AllowsTwentyFailuresADayAcrossResends(t *testing.T) {
	f := newFixture(t)
	f.exhaustDailyFailures()

	err := f.verifyCode(f.requestCode(auth.FlowApp, email))

	var limitErr *auth.TooManyAttemptsError
	require.ErrorAs(t, err, &limitErr)
	assert.Equal(t, startTime.Add(day), limitErr.NextAllowedAt.UTC())
}

func TestVerifyCode_DailyLimitEndsAfterADay(t *testing.T) {
	f := newFixture(t)
	f.exhaustDailyFailures()

	f.now = startTime.Add(day)

	assert.NoError(t, f.verifyCode(f.requestCode(auth.FlowApp, email)))
}

func TestVerifyCode_CountsFiveOfFiftySimultaneousWrongCodes(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)

	errorTypes := parallel.Times(50, func(int) string { return fmt.Sprintf("%T", f.verifyCode(wrongCode)) })

	assert.Equal(t, map[string]int{"*auth.WrongCodeError": 5, "*auth.TooManyAttemptsError": 45}, lo.CountValues(errorTypes))
}

func TestVerifyCode_AcceptsOneOfTenSimultaneousRightCodes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)

	results := parallel.Times(10, func(int) error { return f.verifyCode(code) })

	assert.Equal(t, map[error]int{nil: 1, auth.ErrCodeExpired: 9}, lo.CountValues(results))
}

func TestRequestCode_LimitsAddressAcrossClients(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.requestCode(auth.FlowApp, email)
	}

	err := f.service.RequestCode(t.Context(), auth.FlowApp, email, "192.0.2.2")

	var limitErr *auth.TooManyRequestsError
	require.ErrorAs(t, err, &limitErr)
	assert.Equal(t, startTime.Add(15*time.Minute), limitErr.NextAllowedAt.UTC())
}

func TestRequestCode_AddressLimitEndsWithItsWindow(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.requestCode(auth.FlowApp, email)
	}

	f.advanceClock(15 * time.Minute)

	assert.NoError(t, f.service.RequestCode(t.Context(), auth.FlowApp, email, clientIP))
}

func TestRequestCode_LimitsAddressInLaterWindow(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.advanceClock(15 * time.Minute)
	for range 10 {
		f.requestCode(auth.FlowApp, email)
	}

	err := f.service.RequestCode(t.Context(), auth.FlowApp, email, clientIP)

	assert.ErrorAs(t, err, new(*auth.TooManyRequestsError))
}

func TestBeginPasskeySignIn_LimitsClient(t *testing.T) {
	f := newFixture(t)
	for range 50 {
		lo.Must(f.service.BeginPasskeySignIn(t.Context(), clientIP))
	}

	_, err := f.service.BeginPasskeySignIn(t.Context(), clientIP)

	assert.ErrorAs(t, err, new(*auth.TooManyRequestsError))
}

func TestRequestCode_LimitsClientNetworkAcrossAddresses(t *testing.T) {
	tests := map[string]struct {
		firstIP, secondIP string
		isLimitExpected   bool
	}{
		"same IPv4 address":  {"192.0.2.1", "192.0.2.1", true},
		"other IPv4 address": {"192.0.2.1", "192.0.2.2", false},
		"same IPv6 network":  {"2001:db8::1", "2001:db8::2", true},
		"other IPv6 network": {"2001:db8::1", "2001:db8:0:1::1", false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			for index := range 50 {
				err := f.service.RequestCode(t.Context(), auth.FlowApp, fmt.Sprintf("stranger%d@example.test", index), test.firstIP)
				require.ErrorIs(t, err, auth.ErrAccountNotFound)
			}

			err := f.service.RequestCode(t.Context(), auth.FlowApp, email, test.secondIP)

			assert.Equal(t, test.isLimitExpected, errors.As(err, new(*auth.TooManyRequestsError)))
		})
	}
}
