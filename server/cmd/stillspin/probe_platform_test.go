package main

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

var probedRelease = fakeplatform.GenerateRelease("Harbor Lanterns", 1, 1)

func startPlatforms(t *testing.T) *fakeplatform.Platforms {
	platforms := fakeplatform.Start()
	t.Cleanup(platforms.Close)
	setVariables(t, platforms.Environment())
	return platforms
}

func runProbe(t *testing.T, code model.PlatformCode, flags ...string) (result map[string]any) {
	arguments := append([]string{"probe-platform", "--platform", string(code), "--upc", string(probedRelease.UPC)}, flags...)
	output, err := runCommand(t.Context(), arguments...)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal([]byte(output), &result))
	return result
}

func TestProbePlatform_PrintsListing(t *testing.T) {
	startPlatforms(t).Publish(probedRelease)

	assert.Subset(t, runProbe(t, model.PlatformSpotify)["listing"], map[string]any{
		"title": "Release 1", "date": "2024-03-15", "trackCount": 1.0, "isrcs": []any{"QZG000001001"},
	})
}

func TestProbePlatform_FindsReleaseOnEveryPlatform(t *testing.T) {
	startPlatforms(t).Publish(probedRelease)
	flagsByPlatform := map[model.PlatformCode][]string{
		model.PlatformYouTubeMusic: {"--artist", "Harbor Lanterns", "--title", "Release 1"},
		model.PlatformPandora:      {"--artist", "Harbor Lanterns", "--title", "Release 1"},
		model.PlatformAmazonMusic:  {"--isrc", "QZG000001001"},
		model.PlatformSoundCloud:   {"--isrc", "QZG000001001", "--profile", "harbor-lanterns"},
	}

	for _, code := range model.AllPlatforms {
		assert.Equal(t, "found", runProbe(t, code, flagsByPlatform[code]...)["outcome"], code)
	}
}

func TestProbePlatform_ReportsAbsence(t *testing.T) {
	startPlatforms(t)

	assert.Equal(t, map[string]any{"outcome": "absent"}, runProbe(t, model.PlatformSpotify))
}

func TestProbePlatform_ReportsRejectedCredentials(t *testing.T) {
	startPlatforms(t).SetFault(model.PlatformSpotify, fakeplatform.FaultUnauthorized)

	assert.Subset(t, runProbe(t, model.PlatformSpotify), map[string]any{"outcome": "inconclusive", "reason": "credentials_rejected"})
}

func TestProbePlatform_ReportsDisabledPlatform(t *testing.T) {
	t.Setenv("DEEZER_ENABLED", "false")

	assert.Subset(t, runProbe(t, model.PlatformDeezer), map[string]any{"outcome": "inconclusive", "reason": "not_configured"})
}

func TestProbePlatform_RejectsInvalidFlag(t *testing.T) {
	for expected, arguments := range map[string][]string{
		`--platform is "napster"`:    {"probe-platform", "--platform", "napster", "--upc", "036000291452"},
		"check digit does not match": {"probe-platform", "--platform", "deezer", "--upc", "036000291453"},
	} {
		_, err := runCommand(t.Context(), arguments...)

		assert.ErrorContains(t, err, expected)
	}
}
