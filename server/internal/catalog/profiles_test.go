package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
)

func TestAddProfileLink_StoresEachProfileOnce(t *testing.T) {
	f := catalogtest.NewFixture(t)

	for _, name := range []string{"Harbor Lanterns", "Harbor Lanterns", "Harbor Lanterns Trio"} {
		require.NoError(t, f.Catalog.AddProfileLink(t.Context(), f.Artist, f.GetSpotifyLink(name)))
	}

	assert.Equal(t, []string{"Harbor Lanterns", "Harbor Lanterns Trio"}, f.ListSpotifyProfileNames(t))
}

func TestAddProfileLink_StartsNoCheckBeforeTheFirstImport(t *testing.T) {
	f := catalogtest.NewFixture(t)

	require.NoError(t, f.Catalog.AddProfileLink(t.Context(), f.Artist, f.GetSpotifyLink(catalogtest.ArtistName)))

	assert.Nil(t, f.GetArtistSummary(t).CheckingSince)
}

func TestAddProfileLink_NamesCauseOfRejection(t *testing.T) {
	f := catalogtest.NewFixture(t)
	f.Platforms.SetFault(model.PlatformDeezer, fakeplatform.FaultServerError)
	sharedProfileID := f.Platforms.GetProfileID(model.PlatformTidal, "Various Artists")
	tests := map[string]string{
		"Harbor Lanterns":          "That isn’t a link to an artist or album page.",
		"https://spotify.link/abc": "That’s a short link",
		"https://open.spotify.com/album/0000000000000000000000":  "That link leads to a release.",
		"https://open.spotify.com/artist/0000000000000000000000": "Spotify has no artist at that link.",
		"https://www.deezer.com/artist/1":                        "We couldn’t ask Deezer just now.",
		"https://tidal.com/artist/" + sharedProfileID:            "That page is shared by many artists.",
	}
	for link, expected := range tests {
		t.Run(expected, func(t *testing.T) {
			assert.ErrorContains(t, f.Catalog.AddProfileLink(t.Context(), f.Artist, link), "link: "+expected)
		})
	}
}

func TestRemoveProfile_ClosesItsWrongCreditAlerts(t *testing.T) {
	f := catalogtest.NewFixture(t)
	release, _ := createLiveRelease(t, f, 1)
	f.RaiseAlert(t, fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, release.UPC)
	profileID := f.Platforms.GetProfileID(model.PlatformSpotify, catalogtest.ArtistName)

	require.NoError(t, f.Catalog.RemoveProfile(t.Context(), f.Artist, model.PlatformSpotify, profileID))

	assert.Empty(t, f.ListOpenAlertGroups(t))
}
