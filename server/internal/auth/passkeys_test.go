package auth_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/store/storetest"
)

// device is a virtual authenticator with one synced credential.
type device struct {
	relyingParty  virtualwebauthn.RelyingParty
	authenticator virtualwebauthn.Authenticator
	credential    virtualwebauthn.Credential
}

func (f *fixture) newDevice() device {
	return device{
		relyingParty: virtualwebauthn.RelyingParty{ID: "stillspin.example", Origin: "https://stillspin.example"},
		authenticator: virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{
			UserHandle: []byte(f.account.ID), BackupEligible: true, BackupState: true,
		}),
		credential: virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2),
	}
}

func (f *fixture) createAttestation(phone device) (challengeID string, response json.RawMessage) {
	f.t.Helper()
	challenge, err := f.service.BeginPasskeyRegistration(f.t.Context(), f.account)
	require.NoError(f.t, err)
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(f.t, err)
	return challenge.ID, []byte(virtualwebauthn.CreateAttestationResponse(phone.relyingParty, phone.authenticator, phone.credential, *options))
}

func (f *fixture) registerDevice() device {
	f.t.Helper()
	phone := f.newDevice()
	challengeID, response := f.createAttestation(phone)
	_, err := f.service.FinishPasskeyRegistration(f.t.Context(), f.account, "Phone", challengeID, response)
	require.NoError(f.t, err)
	return phone
}

func (f *fixture) createAssertion(phone device) (challengeID string, response json.RawMessage) {
	f.t.Helper()
	challenge, err := f.service.BeginPasskeySignIn(f.t.Context(), clientIP)
	require.NoError(f.t, err)
	options, err := virtualwebauthn.ParseAssertionOptions(string(challenge.Options))
	require.NoError(f.t, err)
	return challenge.ID, []byte(virtualwebauthn.CreateAssertionResponse(phone.relyingParty, phone.authenticator, phone.credential, *options))
}

func (f *fixture) finishSignIn(challengeID string, response json.RawMessage) error {
	_, err := f.service.FinishPasskeySignIn(f.t.Context(), challengeID, response)
	return err
}

func TestFinishPasskeySignIn_AcceptsOnlyOwnOrigins(t *testing.T) {
	tests := map[string]error{
		"https://stillspin.example":                                        nil,
		"android:apk-key-hash:q6urq6urq6urq6urq6urq6urq6urq6urq6urq6urqw8": nil,
		"android:apk-key-hash:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA": auth.ErrPasskeyRejected,
		"https://other.example":                                            auth.ErrPasskeyRejected,
	}
	for origin, expectedErr := range tests {
		t.Run(origin, func(t *testing.T) {
			f := newFixture(t)
			phone := f.registerDevice()
			phone.relyingParty.Origin = origin

			assert.ErrorIs(t, f.finishSignIn(f.createAssertion(phone)), expectedErr)
		})
	}
}

func TestFinishPasskeySignIn_AcceptsChallengeOnce(t *testing.T) {
	f := newFixture(t)
	challengeID, response := f.createAssertion(f.registerDevice())
	require.NoError(t, f.finishSignIn(challengeID, response))

	assert.ErrorIs(t, f.finishSignIn(challengeID, response), auth.ErrPasskeyRejected)
}

func TestFinishPasskeySignIn_RefusesChallengeAfterFiveMinutes(t *testing.T) {
	f := newFixture(t)
	challengeID, response := f.createAssertion(f.registerDevice())

	f.advanceClock(5 * time.Minute)

	assert.ErrorIs(t, f.finishSignIn(challengeID, response), auth.ErrPasskeyRejected)
}

func TestFinishPasskeySignIn_RefusesUnregisteredCredential(t *testing.T) {
	f := newFixture(t)

	assert.ErrorIs(t, f.finishSignIn(f.createAssertion(f.newDevice())), auth.ErrPasskeyRejected)
}

func TestFinishPasskeySignIn_RequiresUserVerification(t *testing.T) {
	f := newFixture(t)
	phone := f.registerDevice()
	phone.authenticator.Options.UserNotVerified = true

	assert.ErrorIs(t, f.finishSignIn(f.createAssertion(phone)), auth.ErrPasskeyRejected)
}

func TestFinishPasskeySignIn_RefusesCounterRegression(t *testing.T) {
	f := newFixture(t)
	phone := f.registerDevice()
	phone.credential.Counter = 7
	require.NoError(t, f.finishSignIn(f.createAssertion(phone)))

	phone.credential.Counter = 6

	assert.ErrorIs(t, f.finishSignIn(f.createAssertion(phone)), auth.ErrPasskeyRejected)
}

func TestFinishPasskeySignIn_RefusesAccountPendingDeletion(t *testing.T) {
	f := newFixture(t)
	phone := f.registerDevice()
	f.markPendingDeletion()

	assert.ErrorIs(t, f.finishSignIn(f.createAssertion(phone)), auth.ErrDeletionPending)
}

func TestBeginPasskeyRegistration_ExcludesRegisteredCredentials(t *testing.T) {
	f := newFixture(t)
	phone := f.registerDevice()

	challenge, err := f.service.BeginPasskeyRegistration(t.Context(), f.account)

	require.NoError(t, err)
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(t, err)
	assert.True(t, phone.credential.IsExcludedForAttestation(*options))
}

func TestFinishPasskeyRegistration_RefusesRegisteredCredential(t *testing.T) {
	f := newFixture(t)
	challengeID, response := f.createAttestation(f.registerDevice())

	_, err := f.service.FinishPasskeyRegistration(t.Context(), f.account, "Phone", challengeID, response)

	assert.ErrorIs(t, err, auth.ErrPasskeyRejected)
}

func TestFinishPasskeyRegistration_RefusesOtherAccountsChallenge(t *testing.T) {
	f := newFixture(t)
	otherAccount := storetest.CreateAccount(t, f.database, "other@example.test")
	challengeID, response := f.createAttestation(f.newDevice())

	_, err := f.service.FinishPasskeyRegistration(t.Context(), otherAccount, "Phone", challengeID, response)

	assert.ErrorIs(t, err, auth.ErrPasskeyRejected)
}
