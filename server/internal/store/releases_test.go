package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

// createDatedReleases gives a new artist a release for each year, whose cover key is that year.
func createDatedReleases(t *testing.T, database *store.Store, years ...string) (model.Artist, []model.Release) {
	t.Helper()
	account := storetest.CreateAccount(t, database, "owner@example.test")
	artist := storetest.CreateArtist(t, database, account.ID, "Harbor Lanterns")
	releases := make([]model.Release, len(years))
	for index, year := range years {
		releases[index] = storetest.BuildRelease(artist.ID, "Undertow", 1)
		releases[index].OriginalDate, releases[index].CoverKey = model.ReleaseDate(year), year
	}
	require.NoError(t, database.CreateReleases(t.Context(), releases))
	return artist, releases
}

func getCatalogSummary(t *testing.T, database *store.Store, artist model.Artist) (releaseCount int, coverKey string) {
	t.Helper()
	summary, err := database.GetArtistSummary(t.Context(), artist.AccountID, artist.ID)
	require.NoError(t, err)
	return summary.ReleaseCount, summary.CoverKey
}

func TestCreateReleases_AddsUncheckedListingPerPlatform(t *testing.T) {
	database := storetest.NewStore(t)
	account := storetest.CreateAccount(t, database, "owner@example.test")
	artist := storetest.CreateArtist(t, database, account.ID, "Harbor Lanterns")

	created := storetest.CreateRelease(t, database, artist.ID, "Undertow", 2)

	release, err := database.GetRelease(t.Context(), account.ID, created.ID)
	require.NoError(t, err)
	require.Len(t, release.Listings, 8)
	assert.Equal(t, model.ReasonNotCheckedYet, release.Listings[0].UnknownReason)
}

func TestCreateReleases_RefreshesCatalogSummary(t *testing.T) {
	database := storetest.NewStore(t)

	artist, _ := createDatedReleases(t, database, "2021", "2024", "2022")

	releaseCount, coverKey := getCatalogSummary(t, database, artist)
	assert.Equal(t, 3, releaseCount)
	assert.Equal(t, "2024", coverKey)
}

func TestUpdateReleaseDetails_RefreshesCatalogSummary(t *testing.T) {
	database := storetest.NewStore(t)
	artist, releases := createDatedReleases(t, database, "2021", "2024")
	releases[0].OriginalDate = "2025"

	require.NoError(t, database.UpdateReleaseDetails(t.Context(), releases[0]))

	_, coverKey := getCatalogSummary(t, database, artist)
	assert.Equal(t, "2021", coverKey)
}

func TestDeleteRelease_RefreshesCatalogSummary(t *testing.T) {
	database := storetest.NewStore(t)
	artist, releases := createDatedReleases(t, database, "2021")

	require.NoError(t, database.DeleteRelease(t.Context(), releases[0]))

	releaseCount, coverKey := getCatalogSummary(t, database, artist)
	assert.Zero(t, releaseCount)
	assert.Empty(t, coverKey)
}
