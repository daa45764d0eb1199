package config

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = []string{
	"PUBLIC_URL=https://stillspin.example",
	"SECRET_KEY=0123456789abcdef0123456789abcdef",
	"SUPPORT_EMAIL=support@stillspin.example",
	"DATABASE_URL=postgres:///stillspin",
	"REDIS_URL=redis://localhost",
	"SMTP_HOST=localhost",
	"MAIL_FROM=alerts@stillspin.example",
	"S3_BUCKET=covers",
	"S3_ACCESS_KEY_ID=key",
	"S3_SECRET_ACCESS_KEY=secret",
}

func loadWithOverride(assignment string) (Config, error) {
	return Load(append(slices.Clone(requiredVariables), assignment))
}

func TestLoad_NamesEveryMissingVariable(t *testing.T) {
	_, err := Load(nil)

	for _, assignment := range requiredVariables {
		name, _, _ := strings.Cut(assignment, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"SECRET_KEY=short",
		"PUBLIC_URL=stillspin.example",
		"PUBLIC_URL=http://stillspin.example",
		"PUBLIC_URL=https://stillspin.example/app",
		"PORT=70000",
		"LOG_LEVEL=loud",
		"CHECK_INTERVAL=60",
		"CHECK_INTERVAL=0s",
		"CONFIRMATION_DELAY=-1m",
		"DATABASE_MAX_CONNECTIONS=0",
		"PLATFORM_WORKER_COUNT=0",
		"USER_WORKER_COUNT=-1",
		"SIGN_IN_CLIENT_REQUEST_LIMIT=0",
		"SPOTIFY_ENABLED=maybe",
	} {
		name, _, _ := strings.Cut(assignment, "=")

		_, err := loadWithOverride(assignment)

		assert.ErrorContains(t, err, name, assignment)
	}
}

func TestLoad_RemovesTrailingSlashFromPublicURL(t *testing.T) {
	config, err := loadWithOverride("PUBLIC_URL=https://stillspin.example/")

	require.NoError(t, err)
	assert.Equal(t, "https://stillspin.example", config.PublicURL)
}

func TestLoad_AcceptsPlainHTTPOnLoopback(t *testing.T) {
	_, err := loadWithOverride("PUBLIC_URL=http://localhost:8080")

	assert.NoError(t, err)
}

func TestEnvExample_ListsEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../../.env.example")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&Config{})
	require.NoError(t, err)

	for _, field := range fields {
		name := field.Key
		if slices.Contains([]string{"BASE_URL", "TOKEN_URL", "REQUESTS_PER_SECOND"}, field.OwnKey) {
			name = "SPOTIFY_" + field.OwnKey
		}
		assert.True(t, strings.Contains(string(example), name+"="), "%s is missing", name)
	}
}
