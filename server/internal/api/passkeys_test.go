package api_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/api/contract"
)

var relyingParty = virtualwebauthn.RelyingParty{ID: "stillspin.example", Origin: "https://stillspin.example"}

func (f *fixture) newAuthenticator() virtualwebauthn.Authenticator {
	return virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{UserHandle: []byte(f.account.ID)})
}

func (f *fixture) registerPasskey() (virtualwebauthn.Credential, contract.Passkey) {
	challenge := decodeBody[contract.PasskeyChallenge](f.post("/passkeys/challenge", nil))
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(f.t, err)
	credential := virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2)
	attestation := virtualwebauthn.CreateAttestationResponse(relyingParty, f.newAuthenticator(), credential, *options)
	registration := object{"challengeId": challenge.ChallengeID, "credential": json.RawMessage(attestation), "name": " Phone "}
	return credential, decodeBody[contract.Passkey](f.post("/passkeys", registration))
}

func (f *fixture) signInWithPasskey(credential virtualwebauthn.Credential) response {
	challenge := decodeBody[contract.PasskeyChallenge](f.newClient().post("/auth/passkey/request", nil))
	options, err := virtualwebauthn.ParseAssertionOptions(string(challenge.Options))
	require.NoError(f.t, err)
	assertion := virtualwebauthn.CreateAssertionResponse(relyingParty, f.newAuthenticator(), credential, *options)
	return f.newClient().post("/auth/passkey/verify", object{"challengeId": challenge.ChallengeID, "credential": json.RawMessage(assertion)})
}

func TestFinishPasskeySignIn_ReturnsWorkingToken(t *testing.T) {
	f := newFixture(t)
	credential, _ := f.registerPasskey()

	f.token = decodeBody[contract.Session](f.signInWithPasskey(credential)).Token

	assert.Equal(t, "owner@example.test", f.getWorkspace().Account.Email)
}

func TestListPasskeys_ShowsNameAndLastUse(t *testing.T) {
	f := newFixture(t)
	credential, passkey := f.registerPasskey()
	f.advanceClock(time.Hour)
	f.signInWithPasskey(credential).requireSuccess()

	actual := decodeBody[contract.PasskeyList](f.get("/passkeys")).Items

	expected := contract.Passkey{ID: passkey.ID, Name: "Phone", CreatedAt: startTime, LastUsedAt: new(startTime.Add(time.Hour))}
	assert.Equal(t, []contract.Passkey{expected}, actual)
}

func TestDeletePasskey_EndsItsSignIns(t *testing.T) {
	f := newFixture(t)
	credential, passkey := f.registerPasskey()

	f.delete("/passkeys/" + passkey.ID).requireSuccess()

	f.signInWithPasskey(credential).assertError(400, "passkey_rejected")
}

func TestFinishPasskeyRegistration_RejectsMalformedCredential(t *testing.T) {
	f := newFixture(t)
	challenge := decodeBody[contract.PasskeyChallenge](f.post("/passkeys/challenge", nil))

	result := f.post("/passkeys", object{"challengeId": challenge.ChallengeID, "credential": object{}, "name": "Phone"})

	result.assertError(400, "passkey_rejected")
}
