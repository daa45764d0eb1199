package fakeplatform

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestApply_RestoreUndoesEveryScenario(t *testing.T) {
	for _, scenario := range Scenarios {
		if !scenario.RequiresUPC() {
			continue
		}
		t.Run(string(scenario), func(t *testing.T) {
			platforms := startWithRelease(t)
			published := listArtistAlbums(platforms, model.PlatformSpotify)
			require.NoError(t, platforms.Apply(scenario, AllPlatforms, release.UPC))
			require.NotEqual(t, published, listArtistAlbums(platforms, model.PlatformSpotify))

			require.NoError(t, platforms.Apply(ScenarioRestore, AllPlatforms, release.UPC))

			assert.Equal(t, published, listArtistAlbums(platforms, model.PlatformSpotify))
		})
	}
}

func TestApply_RestoreEndsOutage(t *testing.T) {
	platforms := startWithRelease(t)
	require.NoError(t, platforms.Apply(ScenarioOutage, model.PlatformTidal, ""))
	require.Equal(t, FaultServerError, platforms.servers[model.PlatformTidal].fault.Load())

	require.NoError(t, platforms.Apply(ScenarioRestore, model.PlatformTidal, ""))

	assert.Equal(t, FaultNone, platforms.servers[model.PlatformTidal].fault.Load())
}

func TestApply_ChangesOnlyChosenPlatform(t *testing.T) {
	platforms := startWithRelease(t)

	require.NoError(t, platforms.Apply(ScenarioTakedown, model.PlatformSpotify, release.UPC))

	assert.Empty(t, listArtistAlbums(platforms, model.PlatformSpotify))
	assert.Len(t, listArtistAlbums(platforms, model.PlatformDeezer), 1)
}

func TestApply_WrongCreditAddsSameReleaseOnEachPlatform(t *testing.T) {
	platforms := startWithRelease(t)

	require.NoError(t, platforms.Apply(ScenarioWrongCredit, model.PlatformSpotify, release.UPC))
	require.NoError(t, platforms.Apply(ScenarioWrongCredit, model.PlatformDeezer, release.UPC))

	onSpotify, onDeezer := listArtistAlbums(platforms, model.PlatformSpotify)[1], listArtistAlbums(platforms, model.PlatformDeezer)[1]
	assert.Equal(t, onSpotify.UPC, onDeezer.UPC)
	assert.Equal(t, onSpotify.Title, onDeezer.Title)
	assert.Equal(t, onSpotify.Tracks[0].ISRC, model.NormalizeISRC(string(onDeezer.Tracks[0].ISRC)))
}

func TestApply_RepeatedScenarioAddsOneAlbum(t *testing.T) {
	for _, scenario := range []Scenario{ScenarioWrongCredit, ScenarioMoveMatch, ScenarioMoveMismatch} {
		t.Run(string(scenario), func(t *testing.T) {
			platforms := startWithRelease(t)

			require.NoError(t, platforms.Apply(scenario, AllPlatforms, release.UPC))
			require.NoError(t, platforms.Apply(scenario, AllPlatforms, release.UPC))

			assert.Len(t, listArtistAlbums(platforms, model.PlatformSpotify), 2)
		})
	}
}

func TestApply_RejectsInvalidInput(t *testing.T) {
	platforms := startWithRelease(t)
	single := GenerateRelease(artistName, 2, 1)
	platforms.Publish(single)
	cases := []struct {
		scenario Scenario
		code     model.PlatformCode
		upc      model.UPC
		expected error
	}{
		{"explode", AllPlatforms, release.UPC, ErrUnknownScenario},
		{ScenarioOutage, "radio", "", ErrUnknownPlatform},
		{ScenarioTakedown, AllPlatforms, "", ErrUnknownRelease},
		{ScenarioTakedown, AllPlatforms, "036000291452", ErrUnknownRelease},
		{ScenarioTrackRemoved, AllPlatforms, single.UPC, ErrOnlyTrack},
	}

	for _, testCase := range cases {
		assert.ErrorIs(t, platforms.Apply(testCase.scenario, testCase.code, testCase.upc), testCase.expected)
	}
}
