package catalogimport

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
)

func TestLinkImport_ArtistLinkImportsTheProfilesReleases(t *testing.T) {
	linkPrefixes := map[model.PlatformCode]string{
		model.PlatformSpotify:    "https://open.spotify.com/artist/",
		model.PlatformAppleMusic: "https://music.apple.com/us/artist/harbor-lanterns/",
		model.PlatformDeezer:     "deezer.com/en/artist/",
		model.PlatformTidal:      "https://tidal.com/artist/",
	}
	for code, prefix := range linkPrefixes {
		t.Run(string(code), func(t *testing.T) {
			f := newFixture(t)
			f.PublishRelease(1, 2)
			f.PublishRelease(2, 1)

			f.saveDefaults(t, f.lookUpLink(t, prefix+f.Platforms.GetProfileID(code, catalogtest.ArtistName)))

			assert.ElementsMatch(t, []string{"Release 1", "Release 2"}, f.ListReleaseTitles(t))
		})
	}
}

func TestLinkImport_SetsProfileOnlyAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 1)
	catalogImport := f.lookUpLink(t, f.GetSpotifyLink(catalogtest.ArtistName))
	require.Empty(t, f.ListSpotifyProfileNames(t))

	f.saveDefaults(t, catalogImport)

	assert.Equal(t, []string{"Harbor Lanterns"}, f.ListSpotifyProfileNames(t))
}

func TestLinkImport_FirstAlbumLinkAlsoListsTheRestOfTheProfile(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 1)

	catalogImport := f.lookUpLink(t, f.getAlbumLink(f.PublishRelease(2, 1).UPC))

	assert.Equal(t, map[string]model.ImportWarning{"Release 1": "", "Release 2": ""}, f.getWarningsByTitle(t, catalogImport))
}

func TestLinkImport_LaterAlbumLinkListsOnlyThatAlbum(t *testing.T) {
	f := newFixture(t)
	f.CreateRelease(t, f.PublishRelease(1, 1))

	catalogImport := f.lookUpLink(t, f.getAlbumLink(f.PublishRelease(2, 1).UPC))

	assert.Equal(t, map[string]model.ImportWarning{"Release 2": ""}, f.getWarningsByTitle(t, catalogImport))
}

func TestLinkImport_WarnsAboutGuestAppearance(t *testing.T) {
	f := newFixture(t)
	delivery := fakeplatform.GenerateRelease("Velvet Atlas", 1, 2)
	delivery.Tracks[1].GuestNames = []string{catalogtest.ArtistName}
	f.Platforms.Publish(delivery)

	catalogImport := f.lookUpLink(t, f.GetSpotifyLink(catalogtest.ArtistName))

	assert.Equal(t, map[string]model.ImportWarning{"Release 1": "guest_appearance"}, f.getWarningsByTitle(t, catalogImport))
}

func TestLinkImport_LeavesOutReleaseWithWrongCreditAlert(t *testing.T) {
	f := newFixture(t)
	release := f.CreateRelease(t, f.PublishRelease(1, 1))
	f.RaiseAlert(t, fakeplatform.ScenarioWrongCredit, model.PlatformSpotify, release.UPC)

	f.saveDefaults(t, f.lookUpLink(t, f.GetSpotifyLink(catalogtest.ArtistName)))

	assert.Equal(t, []string{"Release 1"}, f.ListReleaseTitles(t))
}

func TestLinkImport_ImportingOwnReleaseClosesItsWrongCreditAlert(t *testing.T) {
	f := newFixture(t)
	f.CreateRelease(t, f.PublishRelease(1, 1))
	newRelease := f.PublishRelease(2, 1)
	f.RunChecks(t)
	require.Len(t, f.ListOpenAlertGroups(t), 1)

	f.saveDefaults(t, f.lookUpLink(t, f.getAlbumLink(newRelease.UPC)))

	assert.Empty(t, f.ListOpenAlertGroups(t))
}

func TestLinkImport_TellsOutageFromUnknownLink(t *testing.T) {
	f := newFixture(t)
	f.Platforms.SetFault(model.PlatformDeezer, fakeplatform.FaultServerError)
	tests := map[string]string{
		"https://www.deezer.com/album/1": "We couldn’t ask Deezer just now, so nothing was imported.",
		"https://tidal.com/album/1":      "TIDAL has no page at that link, so nothing was imported.",
	}
	for link, expected := range tests {
		t.Run(expected, func(t *testing.T) {
			catalogImport := f.lookUpLink(t, link)

			assert.Equal(t, model.ImportFailed, catalogImport.State)
			assert.Contains(t, catalogImport.Problem, expected)
		})
	}
}

func TestRetry_ReadsFailedLinkAgain(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 1)
	f.Platforms.SetFault(model.PlatformSpotify, fakeplatform.FaultHTMLBody)
	failedImport := f.lookUpLink(t, f.GetSpotifyLink(catalogtest.ArtistName))
	f.Platforms.SetFault(model.PlatformSpotify, fakeplatform.FaultNone)

	require.NoError(t, f.service.Retry(t.Context(), failedImport))

	assert.Len(t, f.getPreview(t, f.processImport(t, failedImport.ID)).Candidates, 1)
}

func TestStartLinkImport_SaysWhatToPasteInstead(t *testing.T) {
	f := newFixture(t)
	tests := map[string]string{
		"https://link.deezer.com/s/abc":                         "Open it in a browser, then paste the full address",
		"https://soundcloud.com/harbor-lanterns":                "Paste a link from one of these: Spotify, Apple Music, Deezer, TIDAL.",
		"https://open.spotify.com/track/0000000000000000000000": "Paste the link to its album or to your artist page.",
	}
	for link, expected := range tests {
		t.Run(link, func(t *testing.T) {
			_, err := f.service.StartLinkImport(t.Context(), f.Artist, link)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func (f fixture) getAlbumLink(upc model.UPC) string {
	return "https://open.spotify.com/album/" + lo.Must(f.Platforms.GetCatalog(model.PlatformSpotify).GetPublishedAlbum(upc)).ID
}
