package auth_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
)

func TestRequestCode_SendsSixDigits(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `^\d{6}$`, f.requestCode(auth.FlowApp, email))
}

func TestRequestCode_RefusesUnknownAddress(t *testing.T) {
	f := newFixture(t)

	err := f.service.RequestCode(t.Context(), auth.FlowApp, "stranger@example.test", clientIP)

	assert.ErrorIs(t, err, auth.ErrAccountNotFound)
	assert.Empty(t, f.mailer.lastCode)
}

func TestRequestCode_ReportsMailFailure(t *testing.T) {
	f := newFixture(t)
	f.mailer.err = errors.New("connection refused")

	assert.ErrorIs(t, f.service.RequestCode(t.Context(), auth.FlowApp, email, clientIP), auth.ErrMailUnavailable)
}

func TestRequestCode_FailedResendKeepsDeliveredCodeValid(t *testing.T) {
	f := newFixture(t)
	deliveredCode := f.requestCode(auth.FlowApp, email)
	f.mailer.err = errors.New("connection refused")

	require.Error(t, f.service.RequestCode(t.Context(), auth.FlowApp, email, clientIP))

	assert.NoError(t, f.verifyCode(deliveredCode))
}

func TestRequestCode_AppRefusesAccountPendingDeletion(t *testing.T) {
	f := newFixture(t)
	f.markPendingDeletion()

	assert.ErrorIs(t, f.service.RequestCode(t.Context(), auth.FlowApp, email, clientIP), auth.ErrDeletionPending)
}

func TestVerifyCode_IgnoresCaseAndSpacesOfAddress(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, " Owner@Example.test ")

	grant, err := f.service.VerifyCode(t.Context(), auth.FlowApp, "OWNER@example.test", code)

	require.NoError(t, err)
	assert.Equal(t, f.account.ID, grant.AccountID)
}

func TestVerifyCode_AcceptsCodeOnce(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)
	require.NoError(t, f.verifyCode(code))

	assert.ErrorIs(t, f.verifyCode(code), auth.ErrCodeExpired)
}

func TestVerifyCode_AcceptsCodeForTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)

	f.advanceClock(10*time.Minute - time.Second)

	assert.NoError(t, f.verifyCode(code))
}

func TestVerifyCode_RefusesCodeAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)

	f.advanceClock(10 * time.Minute)

	assert.ErrorIs(t, f.verifyCode(code), auth.ErrCodeExpired)
}

func TestVerifyCode_AcceptsResentCodeAfterFirstExpired(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowApp, email)
	f.advanceClock(10 * time.Minute)

	assert.NoError(t, f.verifyCode(f.requestCode(auth.FlowApp, email)))
}

func TestVerifyCode_NeedsSecretThatHashedCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowApp, email)
	config := newConfig()
	config.Secret += "rotated"
	otherService, err := auth.NewService(config, auth.Dependencies{Store: f.database, Now: func() time.Time { return f.now }})
	require.NoError(t, err)

	_, err = otherService.VerifyCode(t.Context(), auth.FlowApp, email, code)

	assert.ErrorAs(t, err, new(*auth.WrongCodeError))
}

func TestVerifyCode_AppRefusesAccountPendingDeletion(t *testing.T) {
	f := newFixture(t)
	f.markPendingDeletion()

	assert.ErrorIs(t, f.verifyCode(f.requestCode(auth.FlowWebsite, email)), auth.ErrDeletionPending)
}

func TestVerifyCode_WebsiteAdmitsAccountPendingDeletion(t *testing.T) {
	f := newFixture(t)
	f.markPendingDeletion()

	assert.NoError(t, f.authenticateToken(auth.AudienceWebsite, f.signIn(auth.FlowWebsite)))
}

func TestVerifyCode_SignUpCreatesNoAccountForWrongCode(t *testing.T) {
	f := newFixture(t)
	f.requestCode(auth.FlowSignUp, "new@example.test")

	_, err := f.service.VerifyCode(t.Context(), auth.FlowSignUp, "new@example.test", wrongCode)

	require.ErrorAs(t, err, new(*auth.WrongCodeError))
	_, err = f.database.GetAccountByEmail(t.Context(), "new@example.test")
	assert.ErrorIs(t, err, model.ErrNotFound)
}

func TestVerifyCode_SignUpCreatesAccountWithoutPlan(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowSignUp, "New@example.test")

	grant, err := f.service.VerifyCode(t.Context(), auth.FlowSignUp, "New@example.test", code)

	require.NoError(t, err)
	session, err := f.service.Authenticate(t.Context(), auth.AudienceWebsite, grant.Token)
	require.NoError(t, err)
	assert.Equal(t, "new@example.test", session.Account.Email)
	assert.Equal(t, model.PlanNone, session.Account.PlanStatus)
}

func TestVerifyCode_SignUpSignsExistingAccountIn(t *testing.T) {
	f := newFixture(t)

	grant, err := f.service.VerifyCode(t.Context(), auth.FlowSignUp, email, f.requestCode(auth.FlowSignUp, email))

	require.NoError(t, err)
	assert.Equal(t, f.account.ID, grant.AccountID)
}

func TestVerifyCode_AppCreatesNoAccountFromSignUpCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(auth.FlowSignUp, "new@example.test")

	_, err := f.service.VerifyCode(t.Context(), auth.FlowApp, "new@example.test", code)

	assert.ErrorIs(t, err, auth.ErrAccountNotFound)
}
