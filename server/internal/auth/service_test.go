package auth_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/store/storetest"
)

var signInTables = []string{"sessions", "sign_in_codes", "rate_limit_windows", "web_links", "passkey_challenges"}

func (f *fixture) fillSignInTables() {
	f.createWebLinkToken()
	f.requestCode(auth.FlowApp, email)
	_, err := f.service.BeginPasskeySignIn(f.t.Context(), clientIP)
	require.NoError(f.t, err)
}

func TestPruneExpired_DeletesExpiredRows(t *testing.T) {
	f := newFixture(t)
	f.fillSignInTables()
	f.advanceClock(31 * day)

	require.NoError(t, f.service.PruneExpired(t.Context()))

	for _, table := range signInTables {
		assert.Zero(t, storetest.CountRows(t, f.databaseURL, table), table)
	}
}

func TestPruneExpired_KeepsCurrentRows(t *testing.T) {
	f := newFixture(t)
	f.fillSignInTables()

	require.NoError(t, f.service.PruneExpired(t.Context()))

	for _, table := range signInTables {
		assert.Positive(t, storetest.CountRows(t, f.databaseURL, table), table)
	}
}

func TestNewService_RejectsShortSecret(t *testing.T) {
	config := newConfig()
	config.Secret = "short"

	_, err := auth.NewService(config, auth.Dependencies{})

	assert.EqualError(t, err, "secret has 5 bytes, expected at least 32")
}

func TestNewService_RejectsSHA1Fingerprint(t *testing.T) {
	config := newConfig()
	config.AndroidCertificateFingerprints = []string{strings.Repeat("AB:", 19) + "AB"}

	_, err := auth.NewService(config, auth.Dependencies{})

	assert.Regexp(t, "^ANDROID_CERTIFICATE_FINGERPRINTS .* expected 32 hexadecimal bytes$", err)
}

func TestBuildAppleAssociation_DeclaresPasskeysAndAppLinks(t *testing.T) {
	service, err := auth.NewService(newConfig(), auth.Dependencies{})
	require.NoError(t, err)

	actual, err := json.Marshal(service.BuildAppleAssociation())

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"webcredentials": {"apps": ["TEAM123456.app.stillspin"]},
		"applinks": {"details": [{"appIDs": ["TEAM123456.app.stillspin"], "components": [{"/": "/open/*"}]}]}
	}`, string(actual))
}

func TestBuildAndroidAssociation_DeclaresPasskeysAndAppLinks(t *testing.T) {
	service, err := auth.NewService(newConfig(), auth.Dependencies{})
	require.NoError(t, err)

	actual, err := json.Marshal(service.BuildAndroidAssociation())

	require.NoError(t, err)
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {
			"namespace": "android_app",
			"package_name": "app.stillspin",
			"sha256_cert_fingerprints": ["`+strings.Repeat("AB:", 31)+`0F"]
		}
	}]`, string(actual))
}
