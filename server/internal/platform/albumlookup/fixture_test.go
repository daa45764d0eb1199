package albumlookup_test

import (
	"testing"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func runOnEachPlatform(t *testing.T, test func(t *testing.T, fixture *platformtest.Fixture)) {
	for _, code := range []model.PlatformCode{model.PlatformSpotify, model.PlatformAppleMusic, model.PlatformDeezer, model.PlatformTidal} {
		t.Run(string(code), func(t *testing.T) { test(t, platformtest.NewFixture(t, code)) })
	}
}

func postponeRelease(fixture *platformtest.Fixture, release fakeplatform.Release) {
	fixture.Catalog.UpdateAlbums(release.UPC, func(album *catalog.Album) { album.Date = "2999-01-01" })
}

// getProfileAlbumsPath returns the path of the artist's album list on Spotify.
func getProfileAlbumsPath(fixture *platformtest.Fixture) string {
	return "/v1/artists/" + fixture.ProfileID() + "/albums"
}

// stubAlbumWithoutPlayability makes Spotify omit is_playable when albumID is requested alone.
func stubAlbumWithoutPlayability(fixture *platformtest.Fixture, albumID string) {
	album := `{"id":"` + albumID + `","name":"Tide","tracks":{"items":[{"id":"track"}]}}`
	fixture.Stub("/v1/albums/"+albumID, album)
	fixture.Stub("/v1/albums?ids="+albumID, `{"albums":[`+album+`]}`)
}
