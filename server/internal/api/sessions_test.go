package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// requestWrongCode requests a code and returns a verification with a different one.
func (f *fixture) requestWrongCode() object {
	f.post("/auth/code/request", object{"email": ownerEmail}).requireSuccess()
	wrongCode := "000000"
	if f.inbox.GetNewestCode(ownerEmail) == "000000" {
		wrongCode = "111111"
	}
	return object{"email": ownerEmail, "code": wrongCode}
}

func TestRequestSignInCode_UnknownAddressIsAccountNotFound(t *testing.T) {
	f := newFixture(t)

	f.post("/auth/code/request", object{"email": "stranger@example.test"}).assertError(404, "account_not_found")
}

func TestRequestSignInCode_MalformedAddressIsInvalidRequest(t *testing.T) {
	f := newFixture(t)

	f.post("/auth/code/request", object{"email": "owner.example.test"}).assertError(400, "invalid_request")
}

func TestRequestSignInCode_SMTPFailureIsMailUnavailable(t *testing.T) {
	f := newFixture(t)
	f.inbox.SetAvailable(false)

	f.post("/auth/code/request", object{"email": ownerEmail}).assertError(503, "mail_unavailable")
}

func TestRequestSignInCode_ClientLimitIgnoresUntrustedForwardedAddress(t *testing.T) {
	f := newFixture(t)

	responses := lo.Times(5, func(index int) response {
		request := f.newRequest(http.MethodPost, "/auth/code/request", object{"email": ownerEmail})
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("198.51.100.%d", index+1))
		return f.sendRequest(request)
	})

	responses[4].assertError(429, "too_many_requests")
}

func TestVerifySignInCode_WrongCodeIsNoUnauthorized(t *testing.T) {
	f := newFixture(t)

	body := f.post("/auth/code/verify", f.requestWrongCode()).assertError(400, "wrong_code")

	assert.Equal(t, new(4), body.RemainingAttemptCount)
}

func TestVerifySignInCode_WaitsSixtySecondsAfterFiveWrongCodes(t *testing.T) {
	f := newFixture(t)
	verification := f.requestWrongCode()
	for range 5 {
		f.post("/auth/code/verify", verification).assertError(400, "wrong_code")
	}

	result := f.post("/auth/code/verify", verification)

	assert.Equal(t, new(startTime.Add(time.Minute)), result.assertError(429, "too_many_attempts").NextAllowedAt)
	assert.Equal(t, "60", result.Header().Get("Retry-After"))
}

func TestVerifySignInCode_UsedCodeIsExpired(t *testing.T) {
	f := newFixture(t)

	f.post("/auth/code/verify", object{"email": ownerEmail, "code": f.inbox.GetNewestCode(ownerEmail)}).assertError(400, "code_expired")
}

func TestSignOut_LeavesOtherSessions(t *testing.T) {
	f := newFixture(t)
	secondPhone := f.signIn(ownerEmail)

	f.delete("/auth/session").requireSuccess()

	secondPhone.get("/workspace").requireSuccess()
}
