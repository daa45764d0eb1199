package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
)

func TestAuthenticate_RefusesOtherAudience(t *testing.T) {
	f := newFixture(t)

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceApp, f.signIn(auth.FlowWebsite)), auth.ErrUnauthorized)
}

func TestAuthenticate_RefusesTokenSignedWithOtherKey(t *testing.T) {
	f := newFixture(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(f.signIn(auth.FlowApp), jwt.MapClaims{})
	require.NoError(t, err)
	token, err := parsed.SignedString([]byte("another key"))
	require.NoError(t, err)

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceApp, token), auth.ErrUnauthorized)
}

func TestAuthenticate_RefusesTokenAfterThirtyIdleDays(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(auth.FlowApp)

	f.advanceClock(30*day + time.Second)

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceApp, token), auth.ErrUnauthorized)
}

func TestAuthenticate_UseRestartsIdlePeriod(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(auth.FlowApp)
	f.advanceClock(30 * day)
	require.NoError(t, f.authenticateToken(auth.AudienceApp, token))

	f.advanceClock(30 * day)

	assert.NoError(t, f.authenticateToken(auth.AudienceApp, token))
}

func TestAuthenticate_RefusesActiveTokenAfterAYear(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(auth.FlowApp)
	for range 13 {
		f.advanceClock(28 * day)
		require.NoError(t, f.authenticateToken(auth.AudienceApp, token))
	}

	f.advanceClock(day)

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceApp, token), auth.ErrUnauthorized)
}

func TestAuthenticate_OnlyReadsRecentlyUsedSession(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(auth.FlowApp)
	f.advanceClock(59 * time.Minute)

	statementCount := f.statements.CountStatements(func() { require.NoError(t, f.authenticateToken(auth.AudienceApp, token)) })

	assert.Equal(t, 1, statementCount)
}

func TestAuthenticate_AppRefusesAccountPendingDeletion(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(auth.FlowApp)

	f.markPendingDeletion()

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceApp, token), auth.ErrUnauthorized)
}
