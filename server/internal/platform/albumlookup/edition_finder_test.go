package albumlookup_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestGetEdition_ReturnsISRCs(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		albumID := fixture.Catalog.FindAlbumsByUPC(fixture.PublishRelease(2).UPC)[0].ID

		edition, err := fixture.Finder().GetEdition(t.Context(), "US", albumID)

		require.NoError(t, err)
		assert.Equal(t, []model.ISRC{"QZG000001001", "QZG000001002"}, edition.ISRCs())
	})
}

func TestGetEdition_ReturnsUnplayableAlbum(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		release := fixture.PublishRelease(1)
		fixture.Apply(fakeplatform.ScenarioTrackUnplayable, release)

		edition, err := fixture.Finder().GetEdition(t.Context(), "US", fixture.Catalog.FindAlbumsByUPC(release.UPC)[0].ID)

		require.NoError(t, err)
		assert.Equal(t, "Release 1", edition.Title)
	})
}

func TestGetEdition_UnknownIDIsNotFound(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		_, err := fixture.Finder().GetEdition(t.Context(), "US", "404")

		assert.ErrorIs(t, err, platform.ErrNotFound)
	})
}

func TestFindEditionsByISRC_ReturnsOnlyLiveEditions(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, fixture *platformtest.Fixture) {
		blockedCopy := lo.Must(fixture.Catalog.GetPublishedAlbum(fixture.PublishRelease(1).UPC))
		blockedCopy.Title, blockedCopy.BlockedCountries = "Blocked Copy", []string{"US"}
		fixture.Catalog.AddAlbum(blockedCopy)

		editions, err := fixture.Finder().FindEditionsByISRC(t.Context(), "US", "QZG000001001")

		require.NoError(t, err)
		assert.Equal(t, []string{"Release 1"}, platformtest.ListTitles(editions))
	})
}
