package registry_test

import (
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/registry"
)

func newClients(t *testing.T, variables map[string]string) (platform.Clients, error) {
	config, err := env.ParseAsWithOptions[platform.Config](env.Options{Environment: variables})
	require.NoError(t, err)
	return registry.NewClients(config, fakeplatform.NewTransportOptions())
}

func startFakePlatforms(t *testing.T) *fakeplatform.Platforms {
	platforms := fakeplatform.Start()
	t.Cleanup(platforms.Close)
	return platforms
}

func TestNewClients_EnablesNothingByDefault(t *testing.T) {
	clients, err := newClients(t, map[string]string{"SPOTIFY_CLIENT_ID": "id", "SPOTIFY_CLIENT_SECRET": "secret"})

	require.NoError(t, err)
	assert.Empty(t, clients)
}

func TestNewClients_BuildsOnlyEnabledPlatforms(t *testing.T) {
	clients, err := newClients(t, map[string]string{"DEEZER_ENABLED": "true"})

	require.NoError(t, err)
	assert.Equal(t, []model.PlatformCode{model.PlatformDeezer}, lo.Keys(clients))
}

func TestNewClients_NamesEveryMissingCredential(t *testing.T) {
	variables := lo.SliceToMap(model.AllPlatforms, func(code model.PlatformCode) (string, string) {
		return strings.ToUpper(string(code)) + "_ENABLED", "true"
	})

	_, err := newClients(t, variables)

	require.Error(t, err)
	actual := lo.Map(strings.Split(err.Error(), "\n"), func(line string, _ int) string { return strings.Fields(line)[0] })
	assert.Equal(t, []string{
		"SPOTIFY_CLIENT_ID", "SPOTIFY_CLIENT_SECRET",
		"APPLE_MUSIC_TEAM_ID", "APPLE_MUSIC_KEY_ID", "APPLE_MUSIC_PRIVATE_KEY",
		"YOUTUBE_MUSIC_API_KEY",
		"AMAZON_MUSIC_CLIENT_ID", "AMAZON_MUSIC_CLIENT_SECRET", "AMAZON_MUSIC_REFRESH_TOKEN", "AMAZON_MUSIC_SECURITY_PROFILE_ID",
		"TIDAL_CLIENT_ID", "TIDAL_CLIENT_SECRET",
		"SOUNDCLOUD_CLIENT_ID", "SOUNDCLOUD_CLIENT_SECRET",
		"PANDORA_CLIENT_ID", "PANDORA_CLIENT_SECRET",
	}, actual)
}

func TestNewClients_NamesAnInvalidVariable(t *testing.T) {
	validVariables := startFakePlatforms(t).Environment()
	cases := []struct{ name, value, expected string }{
		{"SPOTIFY_BASE_URL", "localhost:9000", "SPOTIFY_BASE_URL is invalid: expected an absolute http or https URL"},
		{"TIDAL_TOKEN_URL", "/token", "TIDAL_TOKEN_URL is invalid: expected an absolute http or https URL"},
		{"PANDORA_REQUESTS_PER_SECOND", "-1", "PANDORA_REQUESTS_PER_SECOND is -1, expected 0 or more"},
		{"YOUTUBE_MUSIC_DAILY_QUOTA", "-5", "YOUTUBE_MUSIC_DAILY_QUOTA is -5, expected 0 or more"},
		{"DEEZER_EGRESS_COUNTRY", "usa", `DEEZER_EGRESS_COUNTRY is "usa", expected an upper-case ISO 3166-1 alpha-2 code`},
		{"APPLE_MUSIC_PRIVATE_KEY", "AuthKey.p8", "APPLE_MUSIC_PRIVATE_KEY is invalid: expected the PEM text of a MusicKit .p8 file"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := newClients(t, lo.Assign(validVariables, map[string]string{testCase.name: testCase.value}))

			assert.EqualError(t, err, testCase.expected)
		})
	}
}
